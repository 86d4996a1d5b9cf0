import type { Choice } from "../categories";
import { CONCERNS, FIELDS, type Concern, type Field } from "../lexicon";
import type { Reading } from "../reading";
import type { Verdict } from "../verdict";
import { caseFor, type Case } from "./points";
import { isMorningPlay, isMorningShow, poeticLicence } from "./circumstances";

export { operatorFilter } from "./operatorWords";

export type Finding = Pick<Verdict, "hold" | "forAdults">;

const HOLD_AT = 4;
const MORNING_SHOW = { hint: 2.5, points: 2 };
const FOR_ADULTS_AT = -2.5;
/** The most that the rest of a source adds, when all of it is held. */
const SOURCE_POINTS: Record<Concern, number> = { children: 6, sensitive: 7, errand: 5 };
/** Up to this share of held listings, a source is an ordinary mixed one. */
const MIXED_SHARE = 0.2;
/** Imagined outings in each source, so that one or two listings prove little about it. */
const BENEFIT_OF_DOUBT = 2;

const VERDICTS: Record<Concern, string> = {
  children: "It is for children, teenagers or their parents",
  sensitive: "Being seen there could reveal illness, addiction, grief or hardship",
  errand: "It is a meeting, a service or a notice, not an outing in person",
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

/** Weighs each listing's own words, and then how much of the rest of its source is held for the same concern. */
export function findHolds(readings: Reading[], choices: Choice[]): Finding[] {
  const findings = readings.map((reading): Finding => ({
    hold: isMorningPlay(reading)
      ? { kind: "children", reason: `${VERDICTS.children}: it is a play with morning shows and no evening ones.` }
      : null,
  }));
  const licenceOf = (index: number): number =>
    readings[index] ? poeticLicence(readings[index], choices[index]?.chances ?? []) : 0;
  const highest = readings.map(() => 0);
  for (const kind of CONCERNS) {
    const cases = readings.map((reading, index) => {
      const found = caseFor(kind, reading);
      if (
        kind === "children" &&
        found.strongest >= MORNING_SHOW.hint &&
        isMorningShow(reading, choices[index]?.chances ?? [])
      )
        found.points += MORNING_SHOW.points;
      return found;
    });
    const held = cases.filter(({ points }, index) => points >= HOLD_AT && points - licenceOf(index) >= HOLD_AT).length;
    const share = held / (cases.length + BENEFIT_OF_DOUBT);
    const fromSource = SOURCE_POINTS[kind] * Math.max(0, (share - MIXED_SHARE) / (1 - MIXED_SHARE));
    cases.forEach((found, index) => {
      const finding = findings[index];
      if (!finding) return;
      if (kind === "children" && found.points <= FOR_ADULTS_AT) finding.forAdults = true;
      if (found.points + fromSource < HOLD_AT) return;
      const own = found.points - found.fromHost - licenceOf(index);
      // A source's name and its other listings tell the same story, so it counts once.
      const points = own + Math.min(found.fromHost, 0) + Math.max(found.fromHost, fromSource);
      // An errand that is also sensitive is held as sensitive, which other sources cannot outvote.
      if (points < HOLD_AT || points <= (highest[index] ?? 0) || (kind === "errand" && finding.hold)) return;
      highest[index] = points;
      finding.hold = { kind, reason: `${VERDICTS[kind]}: ${groundsOf(found, fromSource)}.` };
      if (own < HOLD_AT) finding.hold.bySource = true;
    });
  }
  return findings;
}
