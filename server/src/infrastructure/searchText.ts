import { stemmer } from "stemmer";
import { memoized } from "./memo";
import { foldText } from "./text";

// Left out of descriptions and searches alike: every event has them.
const FILLER = new Set(
  "a an and are as at be by for from has have in is it of on or our that the this to we will with you your".split(" "),
);
const DESCRIPTION_READ = 2000;
// Each count of words is another prepared statement.
const MOST_TERMS = 8;
const LONGEST_WORD = 30;
// From this length a word is often a compound, as "Oktoberfest" is, and is also found by its later parts.
const COMPOUND_LENGTH = 10;
const SHORTEST_PART = 4;
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;

/** The one spelling of all forms of an English word. The mark keeps it from being found by its first letters. */
export const wordRoot = memoized((word: string): string => `~${stemmer(word)}`);

export function wordsOf(text: string): string[] {
  const folded = foldText(text);
  return folded ? folded.split(" ") : [];
}

function shortened(word: string): string {
  return word.length > LONGEST_WORD ? [...word].slice(0, LONGEST_WORD).join("") : word;
}

const waysIntoName = memoized((word: string): string[] => {
  const letters = [...word];
  const shortest = UNSPACED_SCRIPT.test(word) ? 1 : letters.length >= COMPOUND_LENGTH ? SHORTEST_PART : letters.length;
  const endings = letters.slice(shortest - 1).map((_, from) => letters.slice(from, from + LONGEST_WORD).join(""));
  return [...endings, wordRoot(shortened(word))];
});

type Searchable = { title: string; venueName: string; organiser: string; source: string; description: string };

/**
 * The `search_text` of an event: each word once, with single spaces between. Its names are found by how a word begins
 * and by any form of it. The description and the sources' labels, which name clubs and groups, are found by whole words.
 */
export function searchText({ title, venueName, organiser, source, description }: Searchable): string {
  const entries = new Set<string>();
  for (const word of wordsOf(`${title} ${venueName} ${organiser}`)) {
    for (const entry of waysIntoName(word)) entries.add(entry);
  }
  for (const word of wordsOf(`${source} ${description.slice(0, DESCRIPTION_READ)}`)) {
    if (word.length <= LONGEST_WORD && !FILLER.has(word)) entries.add(wordRoot(word));
  }
  return [...entries].join(" ");
}

/** A word of a search. It finds a `search_text` with an entry that begins with `start`, or that is `root`. */
export type SearchTerm = { start: string; root: string };

/** A search with no letter or digit finds nothing, as no entry holds a `?`. */
export function searchTerms(typed: string): SearchTerm[] {
  const words = [...new Set(wordsOf(typed).map(shortened))];
  const telling = words.filter((word) => !FILLER.has(word));
  const sought = [telling, words].find((list) => list.length > 0) ?? ["?"];
  return sought.slice(0, MOST_TERMS).map((word) => ({ start: word, root: wordRoot(word) }));
}
