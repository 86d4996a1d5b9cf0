import { memoized } from "../../infrastructure/memo";
import { foldText } from "../../infrastructure/text";
import { wordSet } from "./words";

/** Cut short, so that a plural or a title that a feed truncated still agrees. */
function stem(word: string): string {
  if (word.length > 7) return word.slice(0, word.length === 8 && word.endsWith("s") ? -1 : 7);
  return word.length > 3 && word.endsWith("s") && !word.endsWith("ss") ? word.slice(0, -1) : word;
}

function stems(list: string): Set<string> {
  return new Set([...wordSet(list)].map(stem));
}

// Words that one listing adds and another leaves out.
const NOISE = wordSet(`the a an and n of in at on with w x v vs versus feat ft featuring presents present presented live
  tour concert tickets annual der die das und le la les el`);
// Words that make another event of the same name.
export const DISTINGUISHING =
  stems(`afterparty after pre preparty preshow aftershow early late matinee workshop masterclass
  class rehearsal soundcheck greet tribute kids junior teen youth beginner intermediate advanced volunteer
  audition tailgate vip jv ii iii iv`);
// What many venues put on at one hour, under any brand.
export const PASTIMES = stems(`trivia quiz karaoke bingo yoga pilates zumba mic storytime meditation brunch happy
  knitting chess mahjong worship service conversation`);
// Words that tell no event from another.
export const COMMONPLACE = new Set([
  ...PASTIMES,
  ...stems(`open night evening morning day pub hour music comedy jazz party game board meetup social market farmers book
  club group class workshop show series session jam dance dj free weekly monthly community family story time watch run
  walk drag movie film summer fall winter spring halloween christmas new years eve monday tuesday wednesday thursday
  friday saturday sunday patio special event guest friends band north america world opening reception
  town city council meeting`),
]);

const MONTH =
  "(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)";
// Dates, clock times, prices and age limits, which the listing's other fields give.
const FIGURES = new RegExp(
  `\\b${MONTH}\\.? \\d\\d?(?:st|nd|rd|th)?\\b(?:,? 20\\d\\d)?|\\b\\d\\d?(?:st|nd|rd|th)? ${MONTH}\\b(?: 20\\d\\d)?|\\b\\d\\d?/\\d\\d?(?:/\\d+)?\\b|\\b\\d\\d?(?::\\d\\d)? ?[ap]m\\b|[$€£]\\d+|\\b(?:1[689]|21)\\+|\\b\\d+(?:st|nd|rd|th) annual\\b`,
  "gi",
);
const ASIDES =
  /\b(?:sold[ -]out|an (?:intimate )?evening with|(?:very )?special guests?|all ages|low tickets|new date|rescheduled|\d\d and (?:over|up))\b|\((?:[a-z]{1,5}\.){1,2}\)/gi;
const PREFIX = /\b(bi|semi|pre|co|non)-(?=\p{L}{3})/giu;
// The first group parts the acts of a bill; the rest part a title from its subtitle.
const BREAK =
  /( w\/ ?| (?:w|with|feat\.?|ft\.?|featuring|x|\+) | ?\/+ ?|[,;] )|[:|()[\]"“”•~]|[-–—] | [-–—@]| (?:at|live|presents?) /i;
const TOUR =
  /\b(?:tour|touring|tournee|anniversary|years of|album|release|celebrat\w+|(?:presented|hosted|sponsored) by)\b/i;
const SIMPLE = /^[A-Za-z]+(?: [A-Za-z]+)*$/;

// Most titles are a few plain words, with nothing to take out or part.
const IS_ONE_PART =
  /^(?:(?!(?:w|with|feat|ft|featuring|x|at|live|presents?|sold|special|all|low|new|rescheduled)\b)[a-z]+(?: |$))+$/i;

export type TitlePart = { words: string[]; role: "name" | "support" | "tour" };
/** `words` holds each stem once. */
export type TitleWords = { words: string[]; parts: TitlePart[]; namesTour: boolean };

export function stemsIn(text: string): string[] {
  const all = (SIMPLE.test(text) ? text.toLowerCase() : foldText(text)).split(" ");
  const found: string[] = [];
  all.forEach((word, index) => {
    // A last letter is no article: "Group A".
    const counts = !NOISE.has(word) || (word.length === 1 && index > 0 && index === all.length - 1);
    if (word && counts) found.push(stem(word));
  });
  return found;
}

/** Whether it names a tour or a support act, as a concert does that is played once a night. */
export function isBill({ parts }: TitleWords): boolean {
  return parts.some(({ role }) => role !== "name");
}

export const titleWords = memoized((title): TitleWords => {
  const pieces = IS_ONE_PART.test(title)
    ? [title]
    : (/\d/.test(title) ? title.replace(FIGURES, " ") : title).replace(ASIDES, " ").replace(PREFIX, "$1").split(BREAK);
  const parts: TitlePart[] = [];
  const words: string[] = [];
  for (let index = 0; index < pieces.length; index += 2) {
    const piece = pieces[index] ?? "";
    const found = stemsIn(piece);
    if (found.length === 0) continue;
    const role = parts.length === 0 ? "name" : TOUR.test(piece) ? "tour" : pieces[index - 1] ? "support" : "name";
    parts.push({ words: found, role });
    for (const word of found) if (!words.includes(word)) words.push(word);
  }
  if (words.length > 0) return { words, parts, namesTour: /\btour\b|\b20\d\d$/i.test(title) };
  const whole = [foldText(title) || title];
  return { words: whole, parts: [{ words: whole, role: "name" }], namesTour: false };
});

/** The same for every date of one show, whatever date, tour or "night 2" its title adds. */
export function showTitleKey(title: string): string {
  const { words, parts } = titleWords(title.replace(/\b(?:night|day|week|show) #?(?:\d\d?|one|two|three)\b/gi, " "));
  const named = parts.filter(({ role }) => role !== "tour").flatMap((part) => part.words);
  return (named.every((word) => COMMONPLACE.has(word)) ? words : [...new Set(named)]).join(" ");
}
