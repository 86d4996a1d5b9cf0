import type { RawRecord } from "../eventSource";
import { numberOf, statusOf } from "../json";
import { textIn, unescaped, type Component } from "./document";
import { labelsOf } from "./labels";

const LINK = /https?:\/\/[^\s"'<>;]*[^\s"'<>;.,)]/;
const IMAGE_FILE = /\.(?:jpe?g|png|webp|gif|avif)(?:$|\?)/i;
const NOT_AN_EVENT_PAGE = /\.ics\b|icalendar\.aspx|[?&]ical=|zoom\.us|meet\.google|teams\.microsoft/i;

/** Luma and CivicPlus put the event's page on the description's first line, and Campus Labs uses it as the UID. */
function pageOf(event: Component, description = ""): string | undefined {
  const opening = description.trimStart().slice(0, 500).split("\n", 1)[0] ?? "";
  const inOpening = LINK.exec(opening)?.[0];
  const alone = ["uid", "location"].map((name) => /^https?:\/\/\S+$/.exec(textIn(event, name) ?? "")?.[0]);
  const links = [textIn(event, "url"), inOpening && opening.trimEnd().endsWith(inOpening) ? inOpening : "", ...alone];
  return links.find((link) => link && !NOT_AN_EVENT_PAGE.test(link));
}

function imageOf(event: Component): string | undefined {
  for (const [name, properties] of event) {
    if (name !== "attach" && !name.includes("image")) continue;
    for (const { value, parameters } of properties) {
      // All-in-One lists several sizes, smallest first.
      const link = unescaped(value.slice(0, 4000))
        .split(";")
        .findLast((part) => part.startsWith("http"));
      const isImage = name !== "attach" || parameters.fmttype?.startsWith("image/") || IMAGE_FILE.test(value);
      // Google's attachments are pages on Drive, whatever their type says.
      if (link && isImage && !link.includes("//drive.google.com/")) return link;
    }
  }
  return undefined;
}

function positionOf(event: Component): Pick<RawRecord, "lat" | "lng"> {
  const written = textIn(event, "geo") ?? textIn(event, "x-apple-structured-location")?.replace(/^.*geo:/s, "") ?? "";
  const [lat, lng] = written.split(written.includes(";") ? ";" : ",");
  return { lat: numberOf(lat), lng: numberOf(lng) };
}

/** All that an entry says apart from when it is. */
export function detailsOf(event: Component): Omit<RawRecord, "providerId"> {
  const description = textIn(event, "description") ?? textIn(event, "x-alt-desc");
  return {
    title: textIn(event, "summary") ?? "",
    status: statusOf(textIn(event, "status")),
    description,
    ...labelsOf(event),
    location: textIn(event, "location"),
    ...positionOf(event),
    imageUrl: imageOf(event),
    officialUrl: pageOf(event, description),
  };
}
