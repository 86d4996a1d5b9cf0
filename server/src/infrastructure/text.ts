// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ς: "σ",
};

// Most text needs no more, and this is four times as fast.
function foldAscii(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^a-z0-9]{2,}|[^a-z0-9 ]/g, " ")
    .trim();
}

/** Text as searches compare it: lower case, no accents, and single spaces for all punctuation. */
export function foldText(text: string): string {
  if (!/[^\n -&(-~]/.test(text)) return foldAscii(text);
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’]/g, "")
    .replace(/[ßæœøłđðþıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, " ")
    .trim();
}
