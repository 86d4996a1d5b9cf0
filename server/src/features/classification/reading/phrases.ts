import { concernBit, CONCERNS, FIELDS, type Concern, type Cue, type Setting } from "../lexicon";
import { hashedWords } from "./words";

/** What a phrase counts towards one concern, by field. */
type Stake = { points: number[]; onlyIn: Setting | undefined };

/** `concerns` has the bit of each concern in which it has a stake. */
export type Phrase = { text: string; length: number; cues: Cue[]; concerns: number; stakes: Record<Concern, Stake[]> };

/** A word that no text has, put on both sides of a title. */
const TITLE_EDGE = "zzedgezz";
export const EDGE = hashedWords(TITLE_EDGE)[0] ?? 0;

const SIEVE = 0xffff;

type Branch = { phrase: Phrase | undefined; next: Map<number, Branch> | undefined };

const newBranch = (): Branch => ({ phrase: undefined, next: undefined });

function spellings(pattern: string): string[] {
  const choices = pattern.split(/\s+/).map((choice) => choice.split("/"));
  const texts = choices.reduce((starts, words) => starts.flatMap((start) => words.map((word) => `${start} ${word}`)));
  // An ampersand is no word, so "song & dance" is read as "song dance". Two letters take no s: "NAs" is a name.
  return texts
    .flatMap((text) => (text.includes(" and ") ? [text, text.replace(" and ", " ")] : text))
    .flatMap((text) => (/.[a-z][a-rt-z]$/.test(text) ? [text, `${text}s`] : text));
}

/** A phrase that belongs to two cues counts once. */
function weightiest(one: readonly number[], other: readonly number[] = []): number[] {
  return FIELDS.map((_, field) => {
    const [first, second] = [one[field] ?? 0, other[field] ?? 0];
    return Math.abs(second) > Math.abs(first) ? second : first;
  });
}

function add(root: Branch, text: string, cue: Cue): void {
  const words = hashedWords(text.replace("^", TITLE_EDGE).replace("$", TITLE_EDGE));
  let branch = root;
  for (const word of words) {
    const next = (branch.next ??= new Map<number, Branch>());
    branch = next.get(word) ?? newBranch();
    next.set(word, branch);
  }
  branch.phrase ??= {
    text: text.replace(/[$^]/g, "").trim(),
    // The title's end is left out, so that "guided tour" masks "tour $".
    length: words.length - Number(text.endsWith("$")),
    cues: [],
    concerns: 0,
    stakes: { children: [], sensitive: [], errand: [] },
  };
  const { cues, stakes } = branch.phrase;
  if (cues.includes(cue)) return;
  cues.push(cue);
  for (const concern of CONCERNS) {
    if (!cue[concern]) continue;
    const earlier = stakes[concern].find(({ onlyIn }) => onlyIn === cue.onlyIn);
    const stake = earlier ?? { points: [], onlyIn: cue.onlyIn };
    stake.points = weightiest(stake.points, cue[concern]);
    branch.phrase.concerns |= concernBit(concern);
    if (!earlier) stakes[concern].push(stake);
  }
}

/** Finds the cues' phrases among hashed words, each once, leaving out any that lies inside a longer one. */
export function phraseFinder(cues: Cue[]): (words: number[]) => Phrase[] {
  const root = newBranch();
  for (const cue of cues)
    for (const pattern of cue.phrases.split(",")) for (const text of spellings(pattern.trim())) add(root, text, cue);
  // Most words open no phrase, and this tells so faster than the map can.
  const mayOpen = new Uint8Array(SIEVE + 1);
  for (const word of root.next?.keys() ?? []) mayOpen[word & SIEVE] = 1;

  return (words) => {
    const found: Phrase[] = [];
    let covered = 0;
    for (let start = 0; start < words.length; start++) {
      if (!mayOpen[(words[start] ?? 0) & SIEVE]) continue;
      let longest: Phrase | undefined;
      let branch: Branch | undefined = root;
      for (let at = start; branch && at < words.length; at++) {
        branch = branch.next?.get(words[at] ?? 0);
        longest = branch?.phrase ?? longest;
      }
      if (!longest || start + longest.length <= covered) continue;
      // "Mini golf" masks "^ mini", which began a word earlier only because of the title's edge.
      if (start === 1 && words[0] === EDGE) found.length = 0;
      covered = start + longest.length;
      if (!found.includes(longest)) found.push(longest);
    }
    return found;
  };
}
