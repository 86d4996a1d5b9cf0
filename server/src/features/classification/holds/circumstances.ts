import type { Category } from "@meetup/contract";
import { SCORED } from "../categories";
import type { Setting } from "../lexicon";
import { mentions, type Reading } from "../reading";

const SHOWS = (["concert", "comedy", "nightlife", "film"] satisfies Category[]).map((name) => SCORED.indexOf(name));
const ARTS = SCORED.indexOf("arts");
const HOMELY = ["communityHall", "library"];
const SHOW_WORDS = ["concert", "music", "comedy", "film", "stage", "nightlife"];
const STAGED = ["stage", "playhouse"];
const NOT_A_PLAY = ["making", "lesson", "learning", "visualArt", "exercise", "neighbours", "film", "concert"];

/** A band, a film or a play may be called anything. The later it starts, the more points its words are forgiven. */
export function poeticLicence({ passages, hours }: Reading, chances: number[]): number {
  const [title, tags, text, venue, host] = passages;
  // In a church hall or a library, an evening hour alone is no sign of a show.
  const isHomely = mentions(venue, HOMELY) || mentions(host, HOMELY);
  if (isHomely && ![title, tags, text].some((passage) => mentions(passage, SHOW_WORDS))) return 0;
  const arts = chances[ARTS] ?? 0;
  const isStaged = arts > 0.1 && passages.some((passage) => mentions(passage, STAGED));
  const show = SHOWS.reduce((sum, index) => sum + (chances[index] ?? 0), isStaged ? arts : 0);
  const most = hours === null ? 2.5 : hours.latest >= 19 ? 4 : hours.latest >= 17 ? 2.5 : 1;
  return most * Math.max(0, (show - 0.5) * 2);
}

/** A concert or a film before lunch is seldom for adults, so a hint of children is enough. */
export function isMorningShow({ hours }: Reading, chances: number[]): boolean {
  return hours !== null && hours.latest < 12 && SHOWS.some((index) => (chances[index] ?? 0) > 0.5);
}

export function settingOf({ passages: [, , , venue, host], hours, hasPlace }: Reading): Setting | null {
  const isLibrary = mentions(venue, ["library"]) || mentions(host, ["library"]);
  if (isLibrary && hasPlace && (hours?.latest ?? 0) < 17) return "libraryByDay";
  return hasPlace ? null : "nowhere";
}

/** Theatres play to adults in the evening. A run with morning shows and no evening ones is for children. */
export function isMorningPlay({ passages: [title, , text, venue, host], hours }: Reading): boolean {
  if (!hours || hours.earliest >= 12 || hours.latest >= 17 || hours.earliest === hours.latest) return false;
  const atPlayhouse = mentions(venue, ["playhouse"]) || mentions(host, ["playhouse"]);
  return atPlayhouse && !mentions(title, NOT_A_PLAY) && !mentions(text, ["lesson"]);
}
