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

const STARRED_NOTICE = new RegExp(`\\*{1,9} ?((?:${CANCELLED}|${POSTPONED})[^*]{0,80})\\*+`, "i");

export function withNoticeInBrackets(title: string): string {
  return title.replace(STARRED_NOTICE, " ($1) ");
}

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
      /\bsuites? (?:pass|rental|ticket|package|only|seat|\/ loge)|[-–|(] ?(?:luxury|private|vip|executive) suites?\)?$|\b(?:vs?|versus)\b.*[-–|(] ?suites?\)?$|^suites:|\bpremium (?:space|seat)|\b(?:box|logen)[ -]seat/i,
  },
  {
    cause: "add_on",
    reason: "It is a pass or an extra, not an event.",
    pattern:
      /\b(?:season|day|weekend|annual|festival|rv|camping|vip|club|lounge|fast|shuttle|flex)[ -]pass(?:es)?\b|\bseason tickets?\b|\b(?:vip|hotel|hospitality) (?:upgrade|package)|\bnot an? (?:concert|event|show) ticket|\bgift (?:card|voucher|certificate)s?$|\bmembership (?:registration|renewal)/i,
  },
  {
    cause: "placeholder",
    reason: "It is a calendar's filler.",
    pattern:
      /^(?:free|busy|tentative|private|reserved|booked|blocked|untitled(?: event)?|\(?no title\)?|new event|event title|tb[acd]|empty slot|available|null|undefined)$/i,
  },
];

const ANY_UNWANTED = new RegExp(UNWANTED.map(({ pattern }) => pattern.source).join("|"), "i");
const LINK = /[-–|:( ]*(?:https?:\/\/|www\.)\S+/gi;

/** A link in a title cannot be opened, and a title that is only a link is none. */
export function withoutLinks(title: string): string {
  return title.includes(".") ? title.replace(LINK, "").replace(/^[-–|: ]+/, "") : title;
}

/** Why a title is not that of an event to go to, if it is not. */
export function whyUnwanted(title: string): Pick<Skipped, "cause" | "reason"> | undefined {
  const found = ANY_UNWANTED.test(title) ? UNWANTED.find(({ pattern }) => pattern.test(title)) : undefined;
  return found && { cause: found.cause, reason: found.reason };
}
