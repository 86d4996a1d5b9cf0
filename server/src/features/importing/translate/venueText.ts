import { memoized } from "../../../infrastructure/memo";
import { areasCalled } from "../../cities";
import { plainLine } from "./plainText";
import { ONLINE_PLACE } from "./online";

export type VenueText = { venueName: string; addressText: string; online: boolean };

const LINK = /\b(?:https?:\/\/|www\.)\S+|[\w.+-]{1,64}@[\w-]+\.[a-z.]{2,}|\b[\w-]{1,63}\.(?:com|org|net|gl|ly)\/\S*/gi;
const MEETING_LINK =
  /\b(?:zoom\.us|meet\.google\.com|teams\.(?:microsoft|live)\.com|webex\.com|meet\.jit\.si|twitch\.tv)\b/i;
// Ways to say "no place yet".
const NO_PLACE =
  /^\W*(?:(?:(?:exact |secret )?(?:location|venue|address|details)s?:? )?(?:tb[acd]|to be (?:announced|confirmed|determined)|will be (?:sent|shared|announced|provided|e-?mailed)\b.*)|(?:please )?(?:see|check|refer to) (?:the |our |event )*(?:description|details|website|page|below|link|listing)\b.*|(?:register|rsvp|sign (?:in|up)|log ?in) (?:to|for) .*|(?:\w+ )?(?:available|provided|shared|sent) (?:upon|after|on|with) .*|general use|(?:upcoming |all )?events|n\/a|none|null|undefined|unknown|(?:no |default )?(?:location|venue)(?: name)?|-?\d+\.\d{3,})\W*$/i;
const LONGEST_NAME = 100;
const LONGEST_MARKUP = 2000;
const PLAIN = /^[\p{L}\d]+(?:,? [\p{L}\d]+)*$/u;

const tidied = memoized((given): string => {
  const text = given.length < 400 && PLAIN.test(given) ? given : plainLine(given, 400, ", ").replace(LINK, "");
  const seen = new Set<string>();
  return text
    .replace(/\( ?\)/g, "")
    .split(",")
    .map((part) => part.replace(/^[-–@:|/ ]+|[-–@:|/ ]+$/g, ""))
    .filter((part, index, parts) => {
      // Some feeds add the town and region to an address that already ends in them. New York is both.
      const folded = part.toLowerCase();
      const isNew =
        !seen.has(folded) || (index === parts.length - 1 && part === parts[index - 1] && areasCalled(folded));
      seen.add(folded).add(/^[a-z]{2}(?= \w?\d)/.exec(folded)?.[0] ?? folded);
      return part && isNew && !NO_PLACE.test(part);
    })
    .join(", ");
});

function tidy(given = ""): string {
  return tidied(given.slice(0, LONGEST_MARKUP));
}

const STREET =
  /^\d+\w?(?:[-–/]\d+)? \S+ \S|^\d+ (?:broadway|rue)\b|(?:stra(?:ß|ss)e|str\.|weg|platz|allee|damm|gasse|straat|gatan) \d/i;
const RUNS_INTO_STREET =
  /^(\D{3,}) (\d{1,5} (?:[\w.']+ ){1,3}(?:st|street|ave|avenue|rd|road|dr|drive|blvd|lane|way)\b.*)/i;

/** Parts "Name, address", "Name - address", "Name @ address", "Name: address" and "Name (address)". */
function splitLocation(location: string): [name: string, address: string] {
  const [, name = location, rest = "", bracketed] =
    /^(.+?)(?:(?:,| [-–@]|:) [/| ]*(.+)| \((\d.+)\)$)/.exec(location) ?? [];
  const isStreet = STREET.test(name) && !(/^\d+ /.test(name) && /^\d+ \D+ /.test(rest));
  if (isStreet || /^[A-Z]{2}(?:,? \d{5}|$)/.test(rest)) return ["", location];
  const [, ownName, street] = RUNS_INTO_STREET.exec(name) ?? [];
  if (ownName && street && !/[(]/.test(ownName) && !/^\d+ /.test(rest))
    return [ownName, [street, rest].filter(Boolean).join(", ")];
  return [name, bracketed ?? rest];
}

/** The name and address that a record gives, as members should read them. */
export function readVenueText(venueName?: string, address?: string, location?: string): VenueText {
  const [name, addressText] =
    venueName === undefined ? splitLocation(tidy(location ?? address)) : [tidy(venueName), tidy(address)];
  // With a street address too, people can go there.
  const hasStreet = /\d+ \p{L}|\p{L} \d/u.test(addressText);
  if (ONLINE_PLACE.test(name) || (!name && MEETING_LINK.test(`${venueName} ${address} ${location}`)))
    return { venueName: "", addressText, online: !hasStreet };
  const online = !hasStreet && addressText.split(", ").some((part) => ONLINE_PLACE.test(part));
  // A paragraph typed into the field is directions.
  if (name.length > LONGEST_NAME) return { venueName: "", addressText: tidy(`${name},${addressText}`), online };
  return { venueName: name, addressText: addressText === name && venueName ? "" : addressText, online };
}

const LOCATION_LINE =
  /(?:^|\n|>)[ *_]*(?:📍[ *_]*(?:[\p{L} ]{1,20}[*_]*:)?|(?:location|where|venue|address)[ *_]*:)[ *_]*([^\n<]{3,120})(?=$|\n|<)/iu;
const PROSE =
  /\b(?:we|we'll|you|your|our|will|please|is|are|if|time|details|location|know|how|what|when|getting|directions|parking|info|about)\b|\d ?[ap]m\b/i;

/** The place that a description gives on a line of its own, for a feed that has no field for it. */
export function statedLocation(description = ""): string | undefined {
  const line = LOCATION_LINE.exec(description.slice(0, 5000))?.[1]?.replace(/[ *_]+$/, "");
  return line && /^[\p{Lu}\d[]/u.test(line) && !PROSE.test(line) ? line : undefined;
}
