import { unescape as percentDecoded } from "node:querystring";
import type { RawRecord } from "../eventSource";
import { textIn, unescaped, type Component } from "./document";

const AUDIENCE_FIELD = /\bages?\b|audience|\bgrades?\b/i;
const GENRE_FIELD = /\b(?:event|program(?:me)?|activity) (?:type|categor)|^(?:categor|genre|topic|tag)/i;
const ORGANISER_FIELD = /^(?:organi[sz](?:er|ation)|host(?:ed by)?|presented by|sponsor)$/i;
// Most calendars have no field for the audience, and put it among the categories.
const AUDIENCE_WORD =
  /\b(?:ages?|adults?|seniors?|teens?|teenagers?|tweens?|youth|kids?|child(?:ren)?|bab(?:y|ies)|infants?|toddlers?|pre-?school(?:ers)?|famil(?:y|ies)|grades?|k-\d+|(?:home|middle |high |elementary )school)\b|\b\d\d ?\+/i;
const NO_NAME = /@|^(?:organi[sz]er|admin(?:istrator)?|unknown|calendar|events?|luma event)$/i;

/** A comma before a space is part of a name, escaped or not: "Performances, shows, and films". */
function listIn(event: Component, name: string): string[] {
  return (event.get(name) ?? []).flatMap(({ value }) => value.split(/(?<!\\),(?! )|\|/).map(unescaped));
}

/** Trumba's own fields. Those of type `number` only name the form that the event was typed into. */
function customFields(event: Component, name: RegExp): string[] {
  return (event.get("x-trumba-customfield") ?? [])
    .filter(({ parameters }) => name.test(parameters.name ?? "") && parameters.type !== "number")
    .flatMap(({ value }) => unescaped(value).split(/,(?! )/));
}

function organiserOf(event: Component): string | undefined {
  const names = [
    // The Events Calendar encodes the name as if for a URL.
    percentDecoded(event.get("organizer")?.[0]?.parameters.cn ?? ""),
    textIn(event, "x-hosts"),
    ...customFields(event, ORGANISER_FIELD),
  ];
  return names.find((name) => name && !NO_NAME.test(name.trim()));
}

/** What kind of event an entry is, for whom and by whom, in the provider's words. */
export function labelsOf(event: Component): Pick<RawRecord, "genres" | "audience" | "organiser"> {
  const tags = ["categories", "x-tags", "x-livewhale-tags"].flatMap((name) => listIn(event, name));
  const genres = [...new Set([...customFields(event, GENRE_FIELD), ...tags])];
  const audience = [
    ...customFields(event, AUDIENCE_FIELD),
    ...[...event.keys()].filter((name) => name.includes("audience")).flatMap((name) => listIn(event, name)),
    ...genres.filter((genre) => AUDIENCE_WORD.test(genre)),
  ];
  return { genres, audience: [...new Set(audience)], organiser: organiserOf(event) };
}
