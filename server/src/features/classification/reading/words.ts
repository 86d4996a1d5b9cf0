import { foldText } from "../../../infrastructure/text";

const LAST_LATIN = 0x24f;
const BETWEEN_WORDS = 0;
const UNSPOKEN = 1;
const SEED = 0x811c9dc5 | 0;

/** Each Latin character's plain lower-case letter or digit. */
const LETTERS = Uint8Array.from({ length: LAST_LATIN + 1 }, (_, code) => {
  const plain = /^[a-z0-9]/.exec(foldText(String.fromCharCode(code)))?.[0];
  return plain ? plain.charCodeAt(0) : code === 0x27 ? UNSPOKEN : BETWEEN_WORDS;
});

const isUnspoken = (code: number): boolean => code === 0x2019 || (code >= 0x300 && code <= 0x36f);

/**
 * Adds a text's words to `words` as 30-bit hashes (FNV-1a), ignoring case, accents and apostrophes. Making no strings
 * keeps it fast, and lets weights be stored without the words that they were learnt from.
 */
export function hashedWords(text: string, words: number[] = []): number[] {
  let hash = SEED;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    const letter = code <= LAST_LATIN ? (LETTERS[code] ?? BETWEEN_WORDS) : isUnspoken(code) ? UNSPOKEN : BETWEEN_WORDS;
    if (letter > UNSPOKEN) hash = Math.imul(hash ^ letter, 0x01000193);
    else if (letter === BETWEEN_WORDS && hash !== SEED) {
      words.push(hash >>> 2);
      hash = SEED;
    }
  }
  if (hash !== SEED) words.push(hash >>> 2);
  return words;
}
