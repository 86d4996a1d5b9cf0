import type { Choice } from "../categories";
import { CONCERNS, FIELDS, type Concern, type Field } from "../lexicon";
import type { Reading } from "../reading";
import type { Hold } from "../verdict";
import { isAboutAPastime } from "./settings";
import { caseFor, type Case } from "./points";
import { hourPoints, isMorningPlay, poeticLicence } from "./circumstances";

export { operatorFilter } from "./operatorWords";

export type Finding = { hold: Hold | null; forAdults: boolean };

/** A listing weighed by its own words. `chances` are those of its categories. */
type Weighed = { reading: Reading; chances: number[]; cases: Record<Concern, Case> };

const HOLD_AT = 4;
/** The hour is heard only on words of this strength. */
const HINT = { from: 2.5, below: 5 };
const FOR_ADULTS_AT = -2.5;
/** The most that the rest of a source adds, when all of it is held. */
const SOURCE_POINTS: Record<Concern, number> = { children: 6, sensitive: 7, errand: 7 };
/** Up to this share of held listings, a source is an ordinary mixed one. */
const MIXED_SHARE = 0.2;
/** Imagined outings in each source, so that one or two listings prove little about it. */
const BENEFIT_OF_DOUBT = 2;

const VERDICTS: Record<Concern, string> = {
  children: "It is for children, teenagers or their parents",
  sensitive: "Being seen there could reveal illness, addiction, grief or hardship",
  errand: "It is a meeting, a service or a notice, not an outing in person",
};
const MORNING_PLAY: Hold = {
  kind: "children",
  reason: `${VERDICTS.children}: it is a play with morning shows and no evening ones.`,
};
const WITNESSES: Record<Field, string> = {
  title: "its title",
  tags: "its category or audience",
  text: "its description",
  venue: "its venue's name",
  host: "its source's or organiser's name",
};

function groundsOf({ strongest, field, words }: Case, fromSource: number): string {
  return fromSource > strongest
    ? "that is so for much of its source"
    : `${WITNESSES[FIELDS[field] ?? "title"]} says "${words}"`;
}

/** What the rest of a source adds to each of its listings, by the share that their own words hold. */
function sourcePoints(concern: Concern, weighed: Weighed[]): number {
  const held = weighed.filter(({ reading, chances, cases }) => {
    const { points } = cases[concern];
    return points >= HOLD_AT && points - poeticLicence(reading, chances) >= HOLD_AT;
  }).length;
  const share = held / (weighed.length + BENEFIT_OF_DOUBT);
  return SOURCE_POINTS[concern] * Math.max(0, (share - MIXED_SHARE) / (1 - MIXED_SHARE));
}

function weighAlone(reading: Reading, chances: number[]): Weighed {
  const children = caseFor("children", reading);
  if (children.strongest >= HINT.from && children.strongest < HINT.below)
    children.points += hourPoints(reading, chances);
  const cases = { children, sensitive: caseFor("sensitive", reading), errand: caseFor("errand", reading) };
  return { reading, chances, cases };
}

function holdFor({ reading, chances, cases }: Weighed, fromSource: Record<Concern, number>): Hold | null {
  let hold: Hold | null = isMorningPlay(reading) ? MORNING_PLAY : null;
  let highest = 0;
  for (const kind of CONCERNS) {
    const found = cases[kind];
    if (found.points + fromSource[kind] < HOLD_AT) continue;
    // A town's calendar of meetings has its parade too.
    const company = kind === "errand" && isAboutAPastime(reading) ? fromSource.errand / 2 : fromSource[kind];
    const own = found.points - found.fromHost - poeticLicence(reading, chances);
    // A source's name and its other listings tell the same story, so it counts once.
    const points = own + Math.min(found.fromHost, 0) + Math.max(found.fromHost, company);
    // An errand that is also sensitive is held as sensitive, which other sources cannot outvote.
    if (points < HOLD_AT || points <= highest || (kind === "errand" && hold)) continue;
    highest = points;
    hold = { kind, reason: `${VERDICTS[kind]}: ${groundsOf(found, company)}.` };
    if (own < HOLD_AT) hold.bySource = true;
  }
  return hold;
}

/** Weighs each listing's own words, and then how much of the rest of its source is held for the same concern. */
export function findHolds(readings: Reading[], choices: Choice[]): Finding[] {
  const weighed = readings.map((reading, index) => weighAlone(reading, choices[index]?.chances ?? []));
  const fromSource = {
    children: sourcePoints("children", weighed),
    sensitive: sourcePoints("sensitive", weighed),
    errand: sourcePoints("errand", weighed),
  };
  return weighed.map((one) => ({
    hold: holdFor(one, fromSource),
    forAdults: one.cases.children.points <= FOR_ADULTS_AT,
  }));
}
