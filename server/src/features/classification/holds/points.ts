import { concernBit, FIELDS, type Concern } from "../lexicon";
import { mentions, type Passage, type Reading, type StatedAges } from "../reading";
import { settingOf } from "./circumstances";

/** The points for one concern, and the strongest words that spoke for it. */
export type Case = {
  points: number;
  confirming: number;
  fromHost: number;
  strongest: number;
  field: number;
  words: string;
};

const [TAGS, HOST] = [FIELDS.indexOf("tags"), FIELDS.indexOf("host")];
const AGE_POINTS: Record<StatedAges["group"], number[]> = {
  minors: [9, 7, 5.5, 0, 5],
  fromChildhood: [3.5, 2.5, 2, 0, 0],
  adults: [-7, -4.5, -4.5, 0, -3],
};
/** An editor who ticks many boxes means each of them less. */
const MANY_TAGS = { words: 14, trust: 0.55 };
const NAMES_ADULTS = 4;
const MIXED_AUDIENCE = 1;
const WORTH_CONFIRMING = 2;

/** Points on one side of a question. The strongest counts whole and the rest half, up to as much again. */
class Side {
  most = 0;
  sum = 0;
  words = "";

  add(points: number, words: string): void {
    this.sum += points;
    if (points <= this.most) return;
    this.most = points;
    this.words = words;
  }

  get total(): number {
    return this.most + Math.min((this.sum - this.most) / 2, this.most);
  }
}

/** Adds one passage's points to the case. */
function weigh(found: Case, concern: Concern, reading: Reading, passage: Passage, field: number): void {
  const { phrases, ages, words } = passage;
  const [pro, contra] = [new Side(), new Side()];
  const trust = field === TAGS && words.length > MANY_TAGS.words ? MANY_TAGS.trust : 1;
  let confirming = 0;
  for (const { text, stakes } of phrases)
    for (const stake of stakes[concern]) {
      if (stake.onlyIn && stake.onlyIn !== settingOf(reading)) continue;
      const points = stake.points[field] ?? 0;
      (points > 0 ? pro : contra).add(Math.abs(points), text);
      confirming = Math.max(confirming, stake.confirming[field] ?? 0);
    }
  for (const { group, text } of concern === "children" ? ages : []) {
    const points = AGE_POINTS[group][field] ?? 0;
    (points > 0 ? pro : contra).add(Math.abs(points), text);
  }
  // "Children, Teens, Adults" is for everyone, however many kinds of child it names.
  const namesAdults = field === TAGS && contra.most >= NAMES_ADULTS;
  const isMixed = concern === "children" && pro.most > 0 && (namesAdults || mentions(passage, ["ticketTerms"]));
  const points = isMixed ? MIXED_AUDIENCE : trust * pro.total - contra.total;
  if (!isMixed && trust * pro.most > found.strongest)
    Object.assign(found, { strongest: trust * pro.most, field, words: pro.words });
  found.points += points;
  found.confirming += confirming;
  if (field === HOST) found.fromHost = points;
}

export function caseFor(concern: Concern, reading: Reading): Case {
  const found: Case = { points: 0, confirming: 0, fromHost: 0, strongest: 0, field: 0, words: "" };
  const bit = concernBit(concern);
  for (let field = 0; field < FIELDS.length; field++) {
    const passage = reading.passages[field];
    if (passage && (passage.concerns & bit || passage.ages.length > 0)) weigh(found, concern, reading, passage, field);
  }
  if (found.strongest >= WORTH_CONFIRMING) found.points += Math.min(found.confirming, WORTH_CONFIRMING);
  return found;
}
