import { DataSet, englishDataset, englishRecommendedTransformers, parseRawPattern, RegExpMatcher } from "obscenity";
import type * as z from "zod";

// Neither slurs nor explicit, or mostly something else: scat is jazz, and a tit a bird.
const TOLERATED = new Set(["abo", "arse", "bastard", "bollocks", "piss", "prick", "scat", "sex", "turd"]);
// What the library lacks. It reads a doubled "z" as one.
const ADDED = "beaner coon gook jiz milf paki raghead rimjob shemale spic towelhead wetback".split(" ");

// The library finds its words inside others too, as in Fukuoka and Dickinson. Only these may stand around one.
const BEFORE = /^(|mother|bull|dumb|dip|cyber|big|hot|cum|x+|e)$/i;
const AFTER =
  /^([gmt]?(ing|ed|ers?|y|ies)|[dgsz]|e?s|g?ots?|e|os?|ion|io|ity|(head|hole|face|s?ucker|bag|star|shot|eater|lover|queen|ass)s?|x+)?$/i;
const NEVER_INNOCENT = /fuck|(?<!s)nigger|faggot|masturbat|ejaculat|cocksuck/i;

// With a capital, these are names of people and places.
const NAMES =
  /^(Ass[eoy]r?|B[ií]ch|Bitche|Cocker|Cummings?|Dicke?[rsy]?|Fager?|Fu|Fuk[eo]?|Hooker|Kike|Paki|Semen|Wanke)$/;
// These need a second word with a capital, as in Van Dyke: a phone gives every sentence's first word one.
const PARTS_OF_NAMES = /^(Anal|Booby|Cocks?|Coons?|Cum|Dykes?|Gook|Negro|Pussy|Raper)$/;
const NOT_BEFORE_A_NAME = /\b(my|your|ur|his|a|big|huge|hard|wet|nice|dirty|filthy|stupid|suck|eat|you)\s+$/i;
const NOT_AFTER_A_NAME = /^\s+(pics?|sex|(lov|eat|suck)(ers?|ing))\b/i;
const INNOCENT =
  /\b(cum laude|-cum-|[a-z]anal|tit for tat|kung[ -]fu|(blue|great|coal) tits?|cocker spaniels?|maine coons?|spic and span|chink (of|in)|bad[ -]ass|kick[ -]ass)\b/gi;
const SPELT_OUT = /\b(?![ai] )([a-z][ ._-]){3,}[a-z]\b/gi;

const LETTERS_AT_END = /[\p{L}\p{M}]*$/u;
const LETTERS_AT_START = /^[\p{L}\p{M}]*/u;

let matcher: RegExpMatcher | undefined;

function buildMatcher(): RegExpMatcher {
  const words = new DataSet<{ originalWord: string }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => TOLERATED.has(metadata?.originalWord ?? ""));
  for (const word of ADDED) words.addPhrase((phrase) => phrase.addPattern(parseRawPattern(`|${word}[s]|`)));
  return new RegExpMatcher({ ...words.build(), ...englishRecommendedTransformers });
}

function readsAsName(before: string, word: string, after: string): boolean {
  if (NOT_BEFORE_A_NAME.test(before) || NOT_AFTER_A_NAME.test(after)) return false;
  const besideACapital = /\p{Lu}\p{Ll}+[ -]$/u.test(before) || /^[ -]\p{Lu}\p{Ll}/u.test(after);
  return NAMES.test(word) || (PARTS_OF_NAMES.test(word) && besideACapital);
}

/** Whether text holds an English slur or explicit word, also when spaced out or spelt with digits or look-alike letters. */
export function isOffensive(given: string): boolean {
  const text = given
    .replace(/\p{Default_Ignorable_Code_Point}/gu, "")
    .replace(SPELT_OUT, (letters) => letters.replace(/[ ._-]/g, ""))
    .replace(INNOCENT, " ");
  if (NEVER_INNOCENT.test(text)) return true;
  matcher ??= buildMatcher();
  return matcher.getAllMatches(text).some(({ startIndex, endIndex }) => {
    const [head, found] = [text.slice(0, startIndex), text.slice(startIndex, endIndex + 1)];
    const before = LETTERS_AT_END.exec(head.slice(-20))?.[0] ?? "";
    const after = LETTERS_AT_START.exec(text.slice(endIndex + 1))?.[0] ?? "";
    // A letter that only repeats the last one draws the word out.
    const ending = [...after].every((letter) => letter === found.at(-1)) ? "" : after;
    if (!/\p{L}/u.test(found) || !BEFORE.test(before) || !AFTER.test(ending)) return false;
    const tail = text.slice(endIndex + 1 + after.length);
    return !readsAsName(head.slice(-30, head.length - before.length), before + found + after, tail);
  });
}

export function inoffensive(what: string, text: z.ZodString): z.ZodString {
  return text.refine((value) => !isOffensive(value), {
    error: `${what} cannot hold slurs or explicit words.`,
    // Text that is too long is not searched.
    when: ({ issues }) => issues.length === 0,
  });
}
