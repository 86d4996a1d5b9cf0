import type { Listing } from "../../catalogue";
import { streetKey } from "../../likeness";

const MEDIUM =
  "online|virtual(?:ly)?|zoom|webinar|live ?stream(?:ed)?|google meet|(?:microsoft|ms) teams|webex|en ligne|en línea";
const FILLER =
  "event|meeting|only|via|on|call|program(?:me)?|session|class|video|conference|teams|telephonic|link|room|platform";
const ONLY_MEDIUM = `(?:(?:via|on|live) )?(?:${MEDIUM})(?:[^\\w()[\\]]{1,3}(?:${MEDIUM}|${FILLER})){0,4}`;

/** A place that is nothing but a way to join from home. */
export const ONLINE_PLACE = new RegExp(
  `^\\W*(?:(?:${ONLY_MEDIUM})(?: \\((?:${ONLY_MEDIUM})\\))?|video ?conference|teleconference|remote)\\W*$`,
  "i",
);

const ANY_MEDIUM = /online|virtual|zoom|webinar|stream|webex|google meet|t teams|en l[ií][gn]/i;
const IN_PERSON =
  /hybrid|in[- ]person|\b(?:also|or|and) (?:available |streamed |join )?(?:online|virtually|(?:on|via) zoom)/i;
// The word stands apart from the name: "Zoom: Tax Chat", "Poetry Group (online)".
const MARKED = new RegExp(
  `^\\W*${ONLY_MEDIUM} ?(?:[:|\\])*]|[-–—] )|[([]${ONLY_MEDIUM}[)\\]]|(?:[:|]| [-–—]) ?${ONLY_MEDIUM}\\W*$|\\b(?:on|via|over) zoom\\b|\\bwebinar\\b`,
  "i",
);
// "Virtual Book Club", but neither a band's name nor a talk on online dating.
const GATHERING =
  /\b(?:virtual(?:es)?|online|zoom)(?! (?:reality|dating|safety|security|privacy|shopping|banking|marketing|business|scams?|resources?|lens)\b) (?:\S+ ){0,3}?(?:talk|class|course|workshop|meeting|meetup|session|event|club|group|lecture|seminar|tour|discussion|training|program(?:me)?|series|chat|fair|conference|summit|forum|panel|hours?|meditation|yoga|trivia|networking|dating|screening|orientation|open house|q&a|charla|taller)s?\b/i;
const SAYS_SO =
  /\bthis (?:is an? )?(?:free |live )?(?:virtual|online|zoom)(?:[- ]only)? (?:event|program|class|workshop|session|meeting|talk)|\bthis (?:event|program|class|workshop|session|meeting|talk) (?:is|will be|takes place|will take place) (?:held |hosted |offered )?(?:online|virtual|(?:on|via)\s+zoom)/i;
const JOINS_BY_LINK =
  /\b(?:on|via|over)\s+zoom\b|\bzoom link\b|\b(?:held|meets?|meeting|hosted) (?:online|virtually)\b/i;

type Evidence = Pick<Listing, "title" | "description" | "genres" | "venueName" | "addressText" | "precision">;

/** Whether a listing's words say that it is online only. The less of a place it has, the less it takes. */
export function soundsOnline({ title, description, genres, venueName, addressText, precision }: Evidence): boolean {
  const hasDoor = precision === "exact" || streetKey(addressText) !== "";
  const isLabelled = !hasDoor && genres.some((genre) => ONLINE_PLACE.test(genre));
  const isDescribed = hasDoor ? SAYS_SO.test(description) : ANY_MEDIUM.test(description);
  if ((!isLabelled && !isDescribed && !ANY_MEDIUM.test(title)) || IN_PERSON.test(title)) return false;
  const isHybrid = [description, ...genres].some((text) => IN_PERSON.test(text));
  if (MARKED.test(title)) return !(hasDoor && isHybrid);
  if (isHybrid) return false;
  if (SAYS_SO.test(description)) return true;
  if (hasDoor) return false;
  // A band on tour has a stage to play on.
  const isGathering = GATHERING.test(venueName ? title.replace(/\btour\b/i, "") : title);
  return isGathering || (!venueName && (isLabelled || JOINS_BY_LINK.test(description)));
}
