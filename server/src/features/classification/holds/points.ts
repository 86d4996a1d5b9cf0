import { concernBit, FIELDS, type Concern } from "../lexicon";
import { mentions, type Passage, type Reading, type StatedAges } from "../reading";
import { SETTINGS } from "./settings";

/** The points for one concern, and the strongest words that spoke for it. */
export type Case = {
  points: number;
  fromHost: number;
  strongest: number;
  field: number;
  words: string;
};

const [TAGS, TEXT, HOST] = [FIELDS.indexOf("tags"), FIELDS.indexOf("text"), FIELDS.indexOf("host")];
const AGE_POINTS: Record<StatedAges["group"], number[]> = {
  minors: [9, 7, 5.5, 0, 5],
  fromChildhood: [3.5, 2.5, 2, 0, 0],
  adults: [-7, -4.5, -4.5, 0, -3],
};
/** An editor who ticks many boxes means each of them less. */
const MANY_TAGS = { words: 14, trust: 0.55 };
/** A short description has no room for asides. */
const FEW_WORDS = { words: 30, trust: 1.35 };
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

function trustIn({ words }: Passage, field: number): number {
  if (field === TAGS && words.length > MANY_TAGS.words) return MANY_TAGS.trust;
  return field === TEXT && words.length <= FEW_WORDS.words ? FEW_WORDS.trust : 1;
}

/** Adds one passage's points to the case. */
function weigh(found: Case, concern: Concern, reading: Reading, passage: Passage, field: number): void {
  const { phrases, ages } = passage;
  const pro = new Side();
  const contra = new Side();
  const trust = trustIn(passage, field);
  for (const { text, stakes } of phrases)
    for (const stake of stakes[concern]) {
      const points = stake.points[field] ?? 0;
      if (points === 0 || (stake.onlyIn && !SETTINGS[stake.onlyIn](reading))) continue;
      (points > 0 ? pro : contra).add(Math.abs(points), text);
    }
  for (const { group, text } of concern === "children" ? ages : []) {
    const points = AGE_POINTS[group][field] ?? 0;
    (points > 0 ? pro : contra).add(Math.abs(points), text);
  }
  // "Children, Teens, Adults" is for everyone, however many kinds of child it names.
  const namesAdults = field === TAGS && contra.most >= NAMES_ADULTS;
  const isMixed = concern === "children" && pro.most > 0 && (namesAdults || mentions(passage, ["ticketTerms"]));
  const points = isMixed ? MIXED_AUDIENCE : trust * pro.total - Math.max(trust, 1) * contra.total;
  if (!isMixed && trust * pro.most > found.strongest) {
    found.strongest = trust * pro.most;
    found.field = field;
    found.words = pro.words;
  }
  found.points += points;
  if (field === HOST) found.fromHost = points;
}

/** What bears a hint out: "kids" beside an activity, or in a library. */
function confirmation(concern: Concern, { passages }: Reading): number {
  let points = 0;
  passages.forEach(({ phrases }, field) => {
    let most = 0;
    for (const { cues } of phrases)
      for (const { confirms } of cues) most = Math.max(most, confirms?.[concern]?.[field] ?? 0);
    points += most;
  });
  return Math.min(points, WORTH_CONFIRMING);
}

export function caseFor(concern: Concern, reading: Reading): Case {
  const found: Case = { points: 0, fromHost: 0, strongest: 0, field: 0, words: "" };
  const bit = concernBit(concern);
  for (let field = 0; field < FIELDS.length; field++) {
    const passage = reading.passages[field];
    if (passage && passage.concerns & bit) weigh(found, concern, reading, passage, field);
  }
  if (found.strongest >= WORTH_CONFIRMING) found.points += confirmation(concern, reading);
  return found;
}
