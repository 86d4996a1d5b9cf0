import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from "obscenity";
import type * as z from "zod";

// Neither slurs nor explicit, or mostly something else: scat is jazz, and a tit a bird.
const TOLERATED = new Set(["abo", "arse", "bastard", "bollocks", "piss", "prick", "scat", "sex", "turd"]);

// The library finds its words inside others too, as in Fukuoka and Dickinson. Only these may stand around one.
const BEFORE = /^(|mother|bull|dumb|dip|cyber|e)$/i;
const AFTER =
  /^([gmt]?(ing|ed|ers?|y|ies)|[dgsz]|e?s|g?ots?|e|os?|ion|io|ity|(head|hole|face|s?ucker|bag|star|shot)s?)?$/i;
const NEVER_INNOCENT = /fuck|(?<!s)nigger|faggot|masturbat|ejaculat|cocksuck/i;

// With a capital, these are names of people and places.
const NAMES =
  /^(Anal|Ass[eoy]r?|B[ií]ch|Booby|Cock(s|er)?|Cum(mings?)?|Dicke?[rsy]?|Dykes?|Fage?r?|Fu|Fuk[eo]?|Hooker|Kike|Negro|Nig|Pussy|Raper|Semen|Wanke)$/;
const NOT_BEFORE_A_NAME = /\b(my|your|ur|his|a|big|suck|eat|you)\s+$/i;
const INNOCENT =
  /\b(cum laude|[a-z]anal|tit for tat|kung[ -]fu|(blue|great|coal) tits?|cocker spaniels?|chink (of|in)|bad[ -]ass|kick[ -]ass)\b/gi;

const LETTERS_AT_END = /[\p{L}\p{M}]*$/u;
const LETTERS_AT_START = /^[\p{L}\p{M}]*/u;

let matcher: RegExpMatcher | undefined;

function buildMatcher(): RegExpMatcher {
  const words = new DataSet<{ originalWord: string }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => TOLERATED.has(metadata?.originalWord ?? ""));
  return new RegExpMatcher({ ...words.build(), ...englishRecommendedTransformers });
}

/** Whether text holds an English slur or explicit word, also when spelt with digits or look-alike letters. */
export function isOffensive(given: string): boolean {
  const text = given.replace(/\p{Default_Ignorable_Code_Point}/gu, "").replace(INNOCENT, " ");
  if (NEVER_INNOCENT.test(text)) return true;
  matcher ??= buildMatcher();
  return matcher.getAllMatches(text).some(({ startIndex, endIndex }) => {
    const [head, found] = [text.slice(0, startIndex), text.slice(startIndex, endIndex + 1)];
    const before = LETTERS_AT_END.exec(head.slice(-20))?.[0] ?? "";
    const after = LETTERS_AT_START.exec(text.slice(endIndex + 1))?.[0] ?? "";
    // A letter that only repeats the last one draws the word out.
    const ending = [...after].every((letter) => letter === found.at(-1)) ? "" : after;
    if (!/\p{L}/u.test(found) || !BEFORE.test(before) || !AFTER.test(ending)) return false;
    return !NAMES.test(before + found + after) || NOT_BEFORE_A_NAME.test(head.slice(-20));
  });
}

export function inoffensive(what: string, text: z.ZodString): z.ZodString {
  return text.refine((value) => !isOffensive(value), {
    error: `${what} cannot hold slurs or explicit words.`,
    // Text that is too long is not searched.
    when: ({ issues }) => issues.length === 0,
  });
}
