import { FIELDS, type Concern, type Setting } from "../lexicon";
import type { Passage, Reading, StatedAges } from "../reading";

/** The points for one concern, and the strongest words that spoke for it. */
export type Case = { points: number; fromHost: number; strongest: number; field: number; words: string };

const [TAGS, HOST] = [FIELDS.indexOf("tags"), FIELDS.indexOf("host")];
const AGE_POINTS: Record<StatedAges["group"], number[]> = {
  minors: [9, 7, 5.5, 0, 5],
  fromChildhood: [3.5, 2.5, 2, 0, 0],
  adults: [-7, -4.5, -4.5, 0, -3],
};
/** An editor who ticks many boxes means each of them less. */
const MANY_TAGS = { words: 14, trust: 0.55 };
const MIXED_AUDIENCE = 1;
const WORTH_CONFIRMING = 2;

/** The strongest counts whole and the rest half, up to as much again: many weak words are no strong one. */
const together = (strongest: number, sum: number): number => strongest + Math.min((sum - strongest) / 2, strongest);

/** Adds a passage's points to the case, and returns those that only confirm. */
function weigh(
  found: Case,
  concern: Concern,
  { phrases, ages, words }: Passage,
  field: number,
  setting: Setting | null,
): number {
  let strongestWords = "";
  let most = 0, sum = 0, mostAgainst = 0, sumAgainst = 0, confirming = 0; // prettier-ignore
  const trust = field === TAGS && words.length > MANY_TAGS.words ? MANY_TAGS.trust : 1;
  const count = (points: number, text: string): void => {
    if (points < 0) {
      mostAgainst = Math.max(mostAgainst, -points);
      sumAgainst -= points;
      return;
    }
    if (points * trust > most) strongestWords = text;
    most = Math.max(most, points * trust);
    sum += points * trust;
  };
  for (const { text, stakes } of phrases)
    for (const stake of stakes[concern]) {
      if (stake.onlyIn && stake.onlyIn !== setting) continue;
      count(stake.points[field] ?? 0, text);
      confirming = Math.max(confirming, stake.confirming[field] ?? 0);
    }
  if (concern === "children") for (const { group, text } of ages) count(AGE_POINTS[group][field] ?? 0, text);
  // "Children, Teens, Adults" is for everyone, however many kinds of child it names.
  const isMixed = concern === "children" && field === TAGS && most > 0 && mostAgainst >= 4;
  const points = isMixed ? MIXED_AUDIENCE : together(most, sum) - together(mostAgainst, sumAgainst);
  if (!isMixed && most > found.strongest) Object.assign(found, { strongest: most, field, words: strongestWords });
  found.points += points;
  if (field === HOST) found.fromHost = points;
  return confirming;
}

export function caseFor(concern: Concern, { passages }: Reading, setting: Setting | null): Case {
  const found: Case = { points: 0, fromHost: 0, strongest: 0, field: 0, words: "" };
  let confirming = 0;
  passages.forEach((passage, field) => {
    if (passage.phrases.length > 0) confirming += weigh(found, concern, passage, field, setting);
  });
  if (found.strongest >= WORTH_CONFIRMING) found.points += Math.min(confirming, WORTH_CONFIRMING);
  return found;
}
