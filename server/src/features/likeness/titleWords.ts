import { foldText } from "../../infrastructure/text";

function wordSet(list: string): Set<string> {
  return new Set(list.split(" "));
}

// Words that one listing adds and another leaves out.
const NOISE = wordSet(
  "the a an and of in at on with w v vs versus feat ft featuring presents present live tour concert tickets sold out der die das und le la les el",
);
// Words that make another event of the same name.
const DISTINGUISHING = wordSet(
  "afterparty after pre preparty aftershow early late matinee workshop masterclass class rehearsal soundcheck greet tribute kids junior women womens men mens beginner beginners advanced ii iii iv",
);
// A sequel or a session, but not a year.
const PART_NUMBER = /^(?!20\d\d$)\d+$/;
// Words of titles that many venues use on one night.
const COMMONPLACE = wordSet(
  "open mic night quiz pub trivia karaoke happy hour music comedy yoga bingo party brunch game games board meetup social market farmers halloween christmas new years eve monday tuesday wednesday thursday friday saturday sunday",
);

export type TitleWords = {
  words: Set<string>;
  /** One bit for each word, so that most pairs are told apart without a look at the words. */
  bits: number;
};

function wordsIn(text: string): Set<string> {
  const all = foldText(text).split(" ");
  // A last letter is no article: "Group A".
  const telling = all.filter((word, index) => !NOISE.has(word) || (word.length === 1 && index === all.length - 1));
  return new Set(telling.length > 0 ? telling : all[0] ? all : [text]);
}

function bitOf(word: string): number {
  let hash = 0;
  for (let index = 0; index < word.length; index++) hash = (hash * 31 + word.charCodeAt(index)) | 0;
  return 1 << (Math.imul(hash, 0x9e3779b1) >>> 27);
}

export function titleWords(title: string): TitleWords {
  const words = wordsIn(title.replace(/\b(?:18|19|21)\+/g, ""));
  let bits = 0;
  for (const word of words) bits |= bitOf(word);
  return { words, bits };
}

export function isWithin(few: Set<string>, many: Set<string>): boolean {
  for (const word of few) if (!many.has(word)) return false;
  return true;
}

export function isCommonplace({ words }: TitleWords): boolean {
  return isWithin(words, COMMONPLACE);
}

/** Whether the longer title is the shorter one with a tour's name, a support act or a sponsor added. */
export function extendsTitle(short: TitleWords, long: TitleWords, longTitle: string): boolean {
  if (!isWithin(short.words, long.words)) return false;
  const added = [...long.words].filter((word) => !short.words.has(word));
  if (added.some((word) => DISTINGUISHING.has(word) || PART_NUMBER.test(word))) return false;
  if (added.length === 0 || short.words.size > 1) return true;
  // One word proves little, unless it stands alone: "Cam - The Slow Down Tour", but not "Cam Cole".
  const parts = longTitle.split(/[:|(+,]| [-–—@] | (?:with|w\/|feat\.?|ft\.?|at|live|presents) /i);
  return parts.some((part) => isWithin(wordsIn(part), short.words));
}

/** The same for every date of one show. */
export function showTitleKey(title: string): string {
  return [...titleWords(title).words].join(" ");
}
