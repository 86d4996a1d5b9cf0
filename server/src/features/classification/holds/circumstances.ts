import type { Category } from "@meetup/contract";
import { SCORED } from "../categories";
import { mentions, type Reading } from "../reading";
import { EVENING, isAt, SHOWTIME } from "./settings";

const SHOWS = (["concert", "comedy", "nightlife", "film"] satisfies Category[]).map((name) => SCORED.indexOf(name));
const ARTS = SCORED.indexOf("arts");
const SHOW_WORDS = ["concert", "music", "comedy", "film", "stage", "nightlife"];
const SHOW_PLACES = ["musicVenue", "bar", "nightclub", "comedyClub", "playhouse", "hall", "cinema"];
const STAGED = ["stage", "playhouse"];
const NOT_A_PLAY = ["making", "lesson", "learning", "visualArt", "exercise", "neighbours", "film", "concert"];
const NOON = 12;

/** How likely a show must seem before it is forgiven anything. An evening hour alone makes any listing seem one. */
function chanceNeeded(reading: Reading): number {
  const [title, tags, text] = reading.passages;
  if ([title, tags, text].some((passage) => mentions(passage, SHOW_WORDS))) return 0.5;
  if (isAt(reading, ["communityHall", "library", "hospital", "aidAgency"])) return 1;
  return isAt(reading, SHOW_PLACES) || mentions(title, ["billing", "onTour"]) ? 0.5 : 0.7;
}

/** A band, a film or a play may be called anything. The later it starts, the more points its words are forgiven. */
export function poeticLicence(reading: Reading, chances: number[]): number {
  const { passages, hours } = reading;
  const arts = chances[ARTS] ?? 0;
  const isStaged = arts > 0.1 && passages.some((passage) => mentions(passage, STAGED));
  const show = SHOWS.reduce((sum, index) => sum + (chances[index] ?? 0), isStaged ? arts : 0);
  const needed = chanceNeeded(reading);
  if (needed === 1 || show <= needed) return 0;
  const hour = hours?.latest ?? EVENING;
  const most = hour >= SHOWTIME ? 4 : hour >= EVENING ? 2.5 : 1;
  return (most * (show - needed)) / (1 - needed);
}

/** What the hour adds to a hint of children, or takes from it. A concert or a film before lunch is seldom for adults. */
export function hourPoints({ hours }: Reading, chances: number[]): number {
  if (!hours) return 0;
  if (hours.latest >= NOON) return hours.earliest >= SHOWTIME ? -0.4 : 0;
  return SHOWS.some((index) => (chances[index] ?? 0) > 0.5) ? 2 : 0.7;
}

/** Theatres play to adults in the evening. A run with morning shows and no evening ones is for children. */
export function isMorningPlay(reading: Reading): boolean {
  const { hours, passages } = reading;
  if (!hours || hours.earliest >= NOON || hours.latest >= EVENING || hours.earliest === hours.latest) return false;
  const [title, , text] = passages;
  return isAt(reading, ["playhouse"]) && !mentions(title, NOT_A_PLAY) && !mentions(text, ["lesson"]);
}
