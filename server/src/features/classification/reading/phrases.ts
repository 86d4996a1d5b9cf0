import { CONCERNS, FIELDS, type Concern, type Cue } from "../lexicon";
import { hashedWords } from "./words";

/** What a phrase counts towards one concern, by field. */
type Stake = { points: number[]; confirming: number[] };

export type Phrase = { text: string; length: number; cues: Cue[]; stakes: Record<Concern, Stake | null> };

type Branch = { phrase?: Phrase; next?: Map<number, Branch> };

function spellings(pattern: string): string[] {
  const singular = pattern
    .split(/\s+/)
    .reduce((starts, choice) => starts.flatMap((start) => choice.split("/").map((word) => `${start} ${word}`)), [""]);
  return singular.flatMap((text) => [text.trim(), ...(/[a-z][a-rt-z]$/.test(text) ? [`${text.trim()}s`] : [])]);
}

/** A phrase that belongs to two cues counts once. */
function weightiest(one: readonly number[] = [], other: readonly number[] = []): number[] {
  return FIELDS.map((_, field) => {
    const [first, second] = [one[field] ?? 0, other[field] ?? 0];
    return Math.abs(second) > Math.abs(first) ? second : first;
  });
}

function add(root: Branch, text: string, cue: Cue): void {
  const words = hashedWords(text);
  let branch = root;
  for (const word of words) {
    const next = (branch.next ??= new Map<number, Branch>());
    branch = next.get(word) ?? {};
    next.set(word, branch);
  }
  branch.phrase ??= { text, length: words.length, cues: [], stakes: { children: null, sensitive: null, errand: null } };
  const { cues, stakes } = branch.phrase;
  if (cues.includes(cue)) return;
  cues.push(cue);
  for (const concern of CONCERNS)
    if (cue[concern] ?? cue.confirms?.[concern])
      stakes[concern] = {
        points: weightiest(stakes[concern]?.points, cue[concern]),
        confirming: weightiest(stakes[concern]?.confirming, cue.confirms?.[concern]),
      };
}

/** Finds the cues' phrases among hashed words, each once, leaving out any that lies inside a longer one. */
export function phraseFinder(cues: Cue[]): (words: number[]) => Phrase[] {
  const root: Branch = {};
  for (const cue of cues)
    for (const pattern of cue.phrases.split(",")) for (const text of spellings(pattern.trim())) add(root, text, cue);

  return (words) => {
    const found: Phrase[] = [];
    let covered = 0;
    for (let start = 0; start < words.length; start++) {
      let longest: Phrase | undefined;
      let branch: Branch | undefined = root;
      for (let at = start; branch && at < words.length; at++) {
        branch = branch.next?.get(words[at] ?? 0);
        longest = branch?.phrase ?? longest;
      }
      if (!longest || start + longest.length <= covered) continue;
      covered = start + longest.length;
      if (!found.includes(longest)) found.push(longest);
    }
    return found;
  };
}
