import type { Skipped } from "../sources/eventSource";

const CANCELLED =
  "(?:event )?cancell?ed|abgesagt|entfällt|fällt aus|annulée?|cancelad[oa]|annullat[oa]|afgelast|geannuleerd|inställd|aflyst|avlyst|odwołan[eya]";
const POSTPONED = "(?:event )?postponed|verschoben|reportée?|aplazad[oa]|rinviat[oa]|uitgesteld";

/** The word must stand apart from the name: "Cancelled Plans" is a band, and "Getting Cancelled" a show. */
function noticePatterns(words: string): RegExp[] {
  return [
    new RegExp(`^[^\\p{L}\\p{N}]*(?:${words})(?: ?(?:[:|/–—.!*)\\]]|- )[-:|/–—.!*)\\] ]*| -|$)`, "iu"),
    new RegExp(`^(?:${words.toUpperCase()}) (?=.*\\p{Ll})`, "u"),
    new RegExp(` ?(?:[-–—|] ?)?(?:[(\\[]|\\*+) ?(?:${words})(?!\\p{L})[^()\\[\\]*]*(?:[)\\]]|\\*+)`, "iu"),
    new RegExp(` ?[-–—|:] ?(?:${words}) (?:due|because|until|to|wegen) .*$`, "iu"),
    new RegExp(
      `(?<!\\b(?:not|never|get|gets|getting|got|be|being|nicht))(?: is| has been| wurde| ist)?(?: ?[-–—|:,] ?| )(?:${words})[.!]*$`,
      "iu",
    ),
  ];
}

const ANY_NOTICE = new RegExp(`${CANCELLED}|${POSTPONED}`, "i");
const NOTICES = [
  ...noticePatterns(CANCELLED).map((pattern) => ({ pattern, status: "cancelled" as const })),
  ...noticePatterns(POSTPONED).map((pattern) => ({ pattern, status: "postponed" as const })),
];

/** Parts a title from a notice in it, so that the event is still known by its name. */
export function readNotice(title: string): { title: string; status?: "cancelled" | "postponed" } {
  const notice = ANY_NOTICE.test(title) && NOTICES.find(({ pattern }) => pattern.test(title));
  return notice ? { title: title.replace(notice.pattern, "").trim() || title, status: notice.status } : { title };
}

type Unwanted = Pick<Skipped, "cause" | "reason"> & { pattern: RegExp };

const UNWANTED: Unwanted[] = [
  {
    cause: "add_on",
    reason: "It is parking, not an event.",
    pattern:
      /^parking(?: ?[-–:|]| for | at )|\bparking (?:pass|permit|only|voucher|ticket)|\b(?:vip|premium|premier|preferred|reserved|valet|event) parking\b|^parkwhiz|(?<!\b(?:free|no|with|and|&))(?:^|[ (])parking\)?$/i,
  },
  {
    cause: "add_on",
    reason: "It is a suite or premium seating, not an event.",
    pattern:
      /\bsuites? (?:pass|rental|ticket|package|only|seat|\/ loge)|[-–|(] ?(?:(?:luxury|private|vip) )?suites?\)?$|^suites?:|\bpremium (?:space|seat)|\b(?:box|logen)[ -]seat/i,
  },
  {
    cause: "add_on",
    reason: "It is a pass or an extra, not an event.",
    pattern:
      /\b(?:season|day|weekend|annual|festival|rv|camping|vip|club|lounge|fast|shuttle|flex)[ -]pass(?:es)?\b|\bseason tickets?\b|\b(?:vip|hotel|hospitality) (?:upgrade|package)|\bnot an? (?:concert|event|show) ticket|\bgift (?:card|voucher|certificate)s?$|\bmembership (?:registration|renewal)/i,
  },
  {
    cause: "placeholder",
    reason: "It is a calendar's filler, a closure or a private booking.",
    pattern:
      /^(?:free|busy|tentative|private|reserved|booked|blocked|untitled|no title|tb[acd]|empty slot|available|closed|geschlossen)$|^closed(?: ?[-–:(]| for | today)|\b(?:room|winery|office|library|museum|cent(?:er|re)|venue|bar|lab|shop|is|are) closed\b|\bgeschlossen[!)]*(?:$|:)|\bprivate (?:event|party|hire|booking|function|rental)\b/i,
  },
];

/** Why a title is not that of an event to go to, if it is not. */
export function whyUnwanted(title: string): Pick<Skipped, "cause" | "reason"> | undefined {
  const found = UNWANTED.find(({ pattern }) => pattern.test(title));
  return found && { cause: found.cause, reason: found.reason };
}

export function soundsOnline(title: string): boolean {
  const online =
    /\bwebinar\b|\bvirtual(?:es)?\b(?! reality)|\b(?:on|via) zoom\b|^online ?[-–:|]|[-–:|([] ?online(?: only| event)?[)\]]?(?:$|(?<=[)\]]))/i;
  return online.test(title) && !/hybrid|in[- ]person/i.test(title);
}
