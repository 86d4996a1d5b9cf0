import type { RawRecord } from "../sources/eventSource";
import { plainLine } from "./plainText";

export type VenueText = { venueName: string; addressText: string; online: boolean };

const LINK = /\bhttps?:\/\/\S+/gi;
const MEETING_LINK =
  /\b(?:zoom\.us|meet\.google\.com|teams\.(?:microsoft|live)\.com|webex\.com|meet\.jit\.si|twitch\.tv)\b/i;
const ONLINE =
  /^(?:(?:via|on) )?(?:online|virtual(?:ly)?|zoom|webinar|live ?stream|google meet|(?:microsoft|ms) teams|webex|en ligne|en línea)(?:\W+(?:event|meeting|only|via|on|call|webinar|online|virtual|zoom|teams|telephonic|link))*\W*$/i;
// Template fields that a site left unfilled, and ways to say "no place yet".
const UNFILLED = /#_[A-Z]+|\{\{[^{}]*\}\}/g;
const NO_PLACE =
  /^(?:(?:location |venue )?(?:tb[acd]|to be (?:announced|confirmed|determined))|general use|n\/a|none|null|undefined|unknown)$/i;

function tidy(given: string | undefined): string {
  const parts = plainLine(given, 400, ", ")
    .replace(LINK, "")
    .replace(UNFILLED, "")
    .replace(/\( ?\)/g, "")
    .split(",");
  return parts
    .map((part) => part.replace(/^[-–@: ]+|[-–@: ]+$/g, ""))
    .filter((part) => part && !NO_PLACE.test(part))
    .join(", ");
}

const STREET =
  /^\d+\w?(?:[-–/]\d+)? \S+ \S|^\d+ (?:broadway|rue)\b|(?:stra(?:ß|ss)e|str\.|weg|platz|allee|damm|gasse|straat|gatan) \d/i;

/** Parts "Name, address", "Name - address", "Name @ address", "Name: address" and "Name (address)". */
function splitLocation(location: string): [name: string, address: string] {
  const [, name = location, rest = "", bracketed] = /^(.+?)(?:(?:,| [-–@]|:) (.+)| \((\d.+)\)$)/.exec(location) ?? [];
  const isAddress = STREET.test(name) || /^[A-Z]{2}$/.test(name) || /^[A-Z]{2}(?:,? \d{5}|$)/.test(rest);
  return isAddress ? ["", location] : [name, bracketed ?? rest];
}

/** The name and address that a record gives, as members should read them. */
export function readVenueText({ venueName, address, location }: RawRecord): VenueText {
  const [name, addressText] =
    venueName === undefined ? splitLocation(tidy(location ?? address)) : [tidy(venueName), tidy(address)];
  const saysOnline = ONLINE.test(name) || (!name && MEETING_LINK.test(`${venueName} ${address} ${location}`));
  // With a street address too, people can go there.
  if (saysOnline) return { venueName: "", addressText, online: !/\d+ \p{L}|\p{L} \d/u.test(addressText) };
  return { venueName: name, addressText: addressText === name ? "" : addressText, online: false };
}
