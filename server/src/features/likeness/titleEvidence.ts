import type { Comparable } from "./comparable";
import { COMMONPLACE, DISTINGUISHING, PASTIMES, stemsIn, type TitlePart, type TitleWords } from "./titleWords";
import { isWithin, shared } from "./words";

export type TitleEvidence = {
  fit:
    | "same"
    /** One adds a tour's name, a support act or a sponsor. */
    | "extends"
    /** Each adds something to one act, or most of their words agree. */
    | "overlaps"
    /** They share a word that tells, and little else. */
    | "touches"
    /** They open alike, and then each names an act of its own. */
    | "siblings"
    | "different";
  /** How many of the shared words tell this event from others. */
  telling: number;
};

const DIFFERENT: TitleEvidence = { fit: "different", telling: 0 };
// A quiz or a class that runs in many venues at once has a name of its own too.
const LONGEST_BRAND_WORDS = 3;
const YEAR = /^(?:19|20)\d\d$/;
const SERIAL = /^(?:\d+|[a-z])$/;

function tellingOf(words: string[]): string[] {
  return words.filter((word) => !COMMONPLACE.has(word) && !YEAR.test(word));
}

/** The words that one title has and the other lacks, in parts of this role. */
function added(title: TitleWords, other: TitleWords, role: TitlePart["role"]): string[] {
  const own = title.parts.flatMap((part) => (part.role === role ? part.words : []));
  return own.filter((word) => !other.words.includes(word));
}

/** Whether a word that one adds makes it another event: an after-party, a sequel, a class for beginners. */
export function setsApart(title: TitleWords, other: TitleWords): boolean {
  // A team's schedule leaves out whose sport it is where that goes without saying.
  const isOnlyFor = (sex: string, one: TitleWords, rest: TitleWords): boolean =>
    one.words.includes(sex) && !rest.words.includes(sex);
  if (isOnlyFor("men", title, other) && isOnlyFor("women", other, title)) return true;
  return title.parts.some(({ role, words }) => {
    const extra = words.filter((word) => !other.words.includes(word));
    const last = extra.at(-1) ?? "";
    const isSequel = extra.length === 1 && words.length > 1 && last === words.at(-1) && /^\d\d?$/.test(last);
    // "Night 1" alone only counts the dates of a run.
    if (isSequel && tellingOf(words).length > 1) return true;
    if (role === "tour" || (role === "support" && words.length > 1)) return false;
    // "Late Night Radio" may be a band's name, but "Late Show" is a showing's.
    const ownWords = tellingOf(extra).filter((word) => !DISTINGUISHING.has(word));
    const isOwnName = ownWords.length > 1 && extra.length === words.length;
    return extra.some((word) => word === "afterpa" || (DISTINGUISHING.has(word) && !isOwnName));
  });
}

function hasSubtitle({ parts }: TitleWords): boolean {
  return parts.some(({ role }, index) => index > 0 && role === "name");
}

/** Whether the words are an act of the title: all of one of its parts, or what it begins with before a tour's name. */
function billsAlone(title: TitleWords, act: string[], ofPlace: string[]): boolean {
  const isSpare = (word: string): boolean => COMMONPLACE.has(word) || YEAR.test(word) || ofPlace.includes(word);
  if (title.namesTour && isWithin(title.words.slice(0, act.length), act)) return true;
  return title.parts.some(
    ({ words, role }) =>
      isWithin(act, words) && (role === "tour" || words.every((word) => act.includes(word) || isSpare(word))),
  );
}

/** Words of the venue or town say nothing of which event it is: "Cam at Blue Hall". */
function placeWords(a: Comparable, b: Comparable): string[] {
  return stemsIn(`${a.venueName} ${b.venueName} ${a.town ?? ""}`);
}

/** "Night Owls Fair" and "Nightowls Fair". */
function joinsUp(one: string[], other: string[]): boolean {
  return one.length + other.length === 3 && one.join("").slice(0, 7) === other.join("").slice(0, 7);
}

/** For titles that share `core`, while each has words that the other lacks. */
function fitOfOverlap(one: TitleWords, other: TitleWords, core: string[], ofPlace: string[]): TitleEvidence["fit"] {
  const both = [[one, other], [other, one]] as const; // prettier-ignore
  const additions = (role: TitlePart["role"]): string[][] =>
    both.map(([title, rest]) => added(title, rest, role).filter((word) => !ofPlace.includes(word)));
  const names = additions("name");
  if (joinsUp(names[0] ?? [], names[1] ?? [])) return "same";
  if (names.every((words) => words.some((word) => SERIAL.test(word)))) return "different";

  const act = tellingOf(core);
  const fewestOwn = Math.min(...names.map((words) => tellingOf(words).length));
  // "Trivia Night" and "Tuesday Trivia".
  if (act.length === 0) return fewestOwn === 0 && core.some((word) => PASTIMES.has(word)) ? "overlaps" : "different";
  // "Riverside Series: Owls" and "Riverside Series: Larks".
  if (hasSubtitle(one) && hasSubtitle(other) && names.every((words) => words.length > 0))
    return both.every(([title]) => shared(title.parts[0]?.words ?? [], core).length > 0) ? "siblings" : "touches";

  const isAct = act.length > 1 || both.every(([title]) => billsAlone(title, act, ofPlace));
  if (isAct && fewestOwn === 0) {
    const addsName = names.flat().some((word) => !YEAR.test(word));
    return addsName || additions("support").every((words) => words.length > 0) ? "overlaps" : "extends";
  }
  const sameLead = both.some(([title, rest]) => billsAlone(rest, title.parts[0]?.words ?? [], ofPlace));
  const mostlyAgree =
    act.length > 2 && fewestOwn < 2 && core.length >= 0.7 * Math.min(one.words.length, other.words.length);
  return (act.length > 1 && sameLead) || mostlyAgree ? "overlaps" : "touches";
}

export function weighTitles(one: TitleWords, other: TitleWords, a: Comparable, b: Comparable): TitleEvidence {
  const common = shared(one.words, other.words);
  if (common.length === 0) return DIFFERENT;
  const brand = common.some((word) => PASTIMES.has(word)) ? LONGEST_BRAND_WORDS : 0;
  const telling = Math.max(0, tellingOf(common).length - brand);
  if (common.length === one.words.length && common.length === other.words.length) return { fit: "same", telling };
  if (setsApart(one, other) || setsApart(other, one)) return DIFFERENT;

  const ofPlace = placeWords(a, b);
  const [short, long] = one.words.length <= other.words.length ? [one, other] : [other, one];
  if (common.length < short.words.length) {
    const core = common.filter((word) => !ofPlace.includes(word));
    const fit = fitOfOverlap(one, other, core, ofPlace);
    if (fit !== "touches") return { fit, telling };
    // Words from the middle of both titles are more often a neighbourhood's or a sponsor's than the event's.
    const areAName =
      one.words[0] === other.words[0] ||
      one.parts.concat(other.parts).some(({ words }) => isWithin(core, words) && isWithin(words, core));
    return { fit, telling: Math.min(telling, areAName ? tellingOf(core).length : 1) };
  }
  // One word proves little, unless it stands alone: "Cam - The Slow Down Tour", but not "Cam Cole".
  return { fit: common.length > 1 || billsAlone(long, common, ofPlace) ? "extends" : "touches", telling };
}

/** Whether one listing's description bills the act that the other gives as its title. */
export function isBilledIn(title: TitleWords, listing: Comparable): boolean {
  const ignored = placeWords(listing, listing);
  const act = title.parts[0]?.words ?? [];
  if (tellingOf(act).filter((word) => !ignored.includes(word)).length < 2) return false;
  return ` ${stemsIn(listing.description?.slice(0, 600) ?? "").join(" ")} `.includes(` ${act.join(" ")} `);
}
