import type { Category } from "@meetup/contract";
import { SCORED } from "./categories/features";
import type { Guess } from "./categories/guess";
import { CONCERNS, FIELDS, type Concern, type Field } from "./lexicon";
import type { Passage, Reading, StatedAges } from "./reading";
import type { Hold } from "./verdict";

/** The points for one concern, and the strongest thing that spoke for it. */
type Case = { points: number; confirming: number; strongest: number; field: number; words: string };

const HOLD_AT = 4;
const AGE_POINTS: Record<StatedAges["group"], number[]> = {
  minors: [9, 7, 5.5, 0, 5],
  fromChildhood: [3.5, 2.5, 2, 0, 0],
  adults: [-7, -4.5, -4.5, 0, -3],
};
/** The most that the rest of a source adds, when all of it is held. */
const SOURCE_POINTS: Record<Concern, number> = { children: 5, sensitive: 7, errand: 4.5 };
const SHOWS = (["concert", "comedy", "nightlife", "film"] satisfies Category[]).map((name) => SCORED.indexOf(name));
const ARTS = SCORED.indexOf("arts");

const VERDICTS: Record<Concern, string> = {
  children: "It is for children, teenagers or their parents",
  sensitive: "Being seen there could reveal illness, addiction, grief or hardship",
  errand: "It is a meeting, a service or a notice, not an outing",
};
const WITNESSES: Record<Field, string> = {
  title: "its title",
  tags: "its category or audience",
  text: "its description",
  venue: "its venue's name",
  host: "its source's or organiser's name",
};

/** The strongest counts whole and the rest half, up to as much again: many weak words are no strong one. */
const together = (strongest: number, sum: number): number => strongest + Math.min((sum - strongest) / 2, strongest);

function weighPassage(found: Case, concern: Concern, { phrases, ages }: Passage, field: number): void {
  let [most, sum, mostAgainst, sumAgainst, confirming] = [0, 0, 0, 0, 0];
  const count = (points: number, words: string): void => {
    if (points > found.strongest) Object.assign(found, { strongest: points, field, words });
    if (points > 0) [most, sum] = [Math.max(most, points), sum + points];
    else [mostAgainst, sumAgainst] = [Math.max(mostAgainst, -points), sumAgainst - points];
  };
  for (const { text, stakes } of phrases) {
    const stake = stakes[concern];
    if (!stake) continue;
    count(stake.points[field] ?? 0, text);
    confirming = Math.max(confirming, stake.confirming[field] ?? 0);
  }
  if (concern === "children") for (const { group, text } of ages) count(AGE_POINTS[group][field] ?? 0, text);
  found.points += together(most, sum) - together(mostAgainst, sumAgainst);
  found.confirming += confirming;
}

/** A band, a film or a play may be called anything. The later it starts, the less its words are taken literally. */
function poeticLicence({ passages, hour }: Reading, { chances }: Guess): number {
  const isStaged = passages.some(({ phrases }) =>
    phrases.some(({ cues }) => cues.some(({ name }) => name === "stage")),
  );
  const show = SHOWS.reduce((sum, index) => sum + (chances[index] ?? 0), isStaged ? (chances[ARTS] ?? 0) : 0);
  const most = hour === null ? 2.5 : hour >= 19 || hour < 4 ? 4 : hour >= 17 ? 2.5 : 1;
  return most * Math.max(0, (show - 0.5) * 2);
}

const WORTH_CONFIRMING = 2;

function caseFor(concern: Concern, reading: Reading, licence: number): Case {
  const found: Case = { points: -licence, confirming: 0, strongest: 0, field: 0, words: "" };
  reading.passages.forEach((passage, field) => weighPassage(found, concern, passage, field));
  if (found.strongest >= WORTH_CONFIRMING) found.points += Math.min(found.confirming, WORTH_CONFIRMING);
  return found;
}

function reasonFor(concern: Concern, { strongest, field, words }: Case, fromSource: number): string {
  const why =
    fromSource > strongest ? "so is much else in its source" : `${WITNESSES[FIELDS[field] ?? "title"]} says "${words}"`;
  return `${VERDICTS[concern]}: ${why}.`;
}

const MIXED_SHARE = 0.2;
const FEW = 2;

/** Weighs each listing's own words, and then how much of the rest of its source is held for the same concern. */
export function findHolds(readings: Reading[], guesses: Guess[]): (Hold | null)[] {
  const holds: (Hold | null)[] = readings.map(() => null);
  const licences = readings.map((reading, index) => (guesses[index] ? poeticLicence(reading, guesses[index]) : 0));
  const best = readings.map(() => HOLD_AT - 1e-9);
  for (const kind of CONCERNS) {
    const cases = readings.map((reading, index) => caseFor(kind, reading, licences[index] ?? 0));
    const share = cases.filter(({ points }) => points >= HOLD_AT).length / (cases.length + FEW);
    const fromSource = SOURCE_POINTS[kind] * Math.max(0, (share - MIXED_SHARE) / (1 - MIXED_SHARE));
    cases.forEach((found, index) => {
      const points = found.points + fromSource;
      // An errand that is also sensitive is held as sensitive, which other sources cannot outvote.
      if (points <= (best[index] ?? 0) || (kind === "errand" && holds[index])) return;
      best[index] = points;
      holds[index] = { kind, reason: reasonFor(kind, found, fromSource) };
    });
  }
  return holds;
}
