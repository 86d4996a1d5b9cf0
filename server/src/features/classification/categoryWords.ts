import { category, type Category } from "@meetup/contract";
import { foldText } from "../../infrastructure/text";

// In order: a "comedy festival" is comedy, a "jazz festival" a festival, and a "jazz brunch" a concert.
const WORDS: [Category, string][] = [
  ["comedy", "comedy|comedian|stand ?up|improv|kabarett|comedia"],
  ["film", "film|movie|cinema|screening|kino|cine"],
  ["festival", "festival|fest|carnival|parade|street fair"],
  ["nightlife", "nightlife|club ?night|clubbing|dj|rave|disco|karaoke|dance party|burlesque|drag|techno|dancing|dance electronic"],
  ["concert", "concert|konzert|concierto|music|musik|musique|musica|gig|jazz|blues|orchestra|symphony|choir|recital|quartet|open mic|band"],
  ["sports", "sport|athletic|football|soccer|basketball|baseball|softball|volleyball|hockey|tennis|rugby|cricket|marathon|run club|yoga|pilates|fitness|hike|cycling|swim|climbing"],
  ["arts", "art|artist|theatre|theater|musical|opera|ballet|dance|museum|gallery|exhibition|ausstellung|poetry|literary|lesung|painting|craft fair"],
  ["food", "food|drink|wine|beer|tasting|dinner|brunch|supper|cocktail|culinary|cooking|dining|bbq"],
  ["community", "community|civic|social|meetup|meeting|networking|volunteer|volunteering|workshop|lecture|talk|seminar|conference|education|educational|business|game|quiz|trivia|market|book club|repair cafe"],
]; // prettier-ignore

const PATTERNS = WORDS.map(([name, words]): [Category, RegExp] => [name, new RegExp(`\\b(?:${words})s?\\b`)]);

/** The category that some words suggest, or null. */
export function categoryIn(text: string): Category | null {
  const folded = foldText(text);
  const own = category.options.find((name) => name === folded);
  return own ?? PATTERNS.find(([, pattern]) => pattern.test(folded))?.[0] ?? null;
}
