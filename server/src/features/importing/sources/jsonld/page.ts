import { webLink } from "../../translate/links";
import { parseDuration, parseTime, writeTime } from "../../translate/times";
import type { RawRecord, Skipped } from "../eventSource";
import type { FeedContent } from "../feed";
import { isObject, numberOf, statusOf, textOf, type JsonObject } from "../json";
import { blocksIn, findEvents, parseBlock, typesOf, valuesOf, wordsOf, type FoundEvent } from "./nodes";

type Resolve = (value: unknown) => unknown;

const ADDRESS_PARTS = ["streetAddress", "addressLocality", "addressRegion", "postalCode", "addressCountry"];

function placeOf(location: unknown, resolve: Resolve): Partial<RawRecord> {
  if (!isObject(location)) return { location: textOf(location) };
  const address = typesOf(location).includes("PostalAddress") ? location : resolve(valuesOf(location, "address")[0]);
  const [geo] = valuesOf(location, "geo").map(resolve);
  const point = isObject(geo) ? geo : location;
  return {
    venueName: wordsOf(location, "name"),
    address: isObject(address)
      ? ADDRESS_PARTS.flatMap((part) => wordsOf(address, part) ?? []).join(", ")
      : textOf(address),
    lat: numberOf(point.latitude),
    lng: numberOf(point.longitude),
  };
}

function endOf(node: JsonObject, start = ""): string | undefined {
  const [time, length] = [parseTime(start), parseDuration(wordsOf(node, "duration"))];
  const offset = /(?:Z|[+-][\d:.]+)$/i.exec(start)?.[0] ?? "";
  return (
    wordsOf(node, "endDate") ?? (time?.hasTime && length ? writeTime(time.wallMs + length, true) + offset : undefined)
  );
}

function toRecord({ node: own, host }: FoundEvent, resolve: Resolve): RawRecord {
  const isPart = host?.subEvent !== undefined;
  const node = isPart ? { ...host, "@id": undefined, startDate: undefined, endDate: undefined, ...own } : own;
  const named = valuesOf(node, "location").map(resolve);
  const locations = named.length === 0 && host && !isPart && host.address ? [host] : named;
  const physical = locations.find((location) => !isObject(location) || !typesOf(location).includes("VirtualLocation"));
  const title = wordsOf(node, "name") ?? "";
  const start = wordsOf(node, "startDate");
  const [offer] = valuesOf(node, "offers");
  const officialUrl = wordsOf(node, "url") ?? (isObject(offer) ? wordsOf(offer, "url") : undefined);
  const saysOnline = ["eventAttendanceMode", "eventStatus"].some((name) => wordsOf(node, name)?.includes("Online"));
  const [image] = valuesOf(node, "image").map(resolve);
  // schema.org's types are the site's choice from a short list: one cinema calls its films visual arts.
  const kind = typesOf(node)
    .join(" ")
    .replace(/Event\b/g, "")
    .replace(/(?<=[a-z])(?=[A-Z])/g, " ");
  return {
    // Several dates can share one page.
    providerId: `${webLink(officialUrl) ?? officialUrl ?? title}|${start ?? ""}`,
    title,
    start,
    end: endOf(node, start),
    doubtfulOffset: true,
    status: statusOf(wordsOf(node, "eventStatus")),
    description: wordsOf(node, "description"),
    genres: /Music|Comedy|Screening|Sports|Theater|Festival/.test(kind) ? [kind] : undefined,
    weakGenre: kind,
    ...placeOf(physical, resolve),
    online: saysOnline || (locations.length > 0 && physical === undefined),
    imageUrl: isObject(image) ? (wordsOf(image, "url") ?? wordsOf(image, "contentUrl")) : textOf(image),
    officialUrl,
  };
}

/** Reads the schema.org events of a page. */
export function readPage(bytes: Buffer): FeedContent {
  const skipped: Skipped[] = [];
  const documents = blocksIn(new TextDecoder().decode(bytes)).map((block, index) => {
    const document = parseBlock(block);
    if (document === undefined && /Event|Festival/.test(block))
      skipped.push({ title: `JSON-LD block ${index + 1}`, cause: "unreadable", reason: "It is not valid JSON." });
    return document;
  });
  const { events, byId } = findEvents(documents);
  const resolve: Resolve = (value) => (isObject(value) && !value.name && byId.get(value["@id"])) || value;
  const records = events.map((event) => toRecord(event, resolve));

  // A listing page can be the link of two acts at one time.
  const titles = new Map(records.map(({ providerId, title }) => [providerId, title]));
  const shared = new Set(
    records.filter(({ providerId, title }) => titles.get(providerId) !== title).map(({ providerId }) => providerId),
  );
  for (const record of records) if (shared.has(record.providerId)) record.providerId += `|${record.title}`;

  const isEmpty = records.length + skipped.length === 0;
  const warnings = isEmpty
    ? ["The page holds no schema.org events. Those that a script adds later cannot be read."]
    : [];
  // A page shows only the next few events.
  return { records, skipped, extent: skipped.length > 0 || isEmpty ? "partial" : "capped", warnings };
}
