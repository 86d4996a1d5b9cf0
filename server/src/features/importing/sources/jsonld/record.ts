import { webLink } from "../../translate/links";
import { parseDuration, parseTime, writeTime } from "../../translate/times";
import type { RawRecord } from "../eventSource";
import { isObject, numberOf, statusOf, textOf, textsOf, type JsonObject } from "../json";
import { namesOf, typesOf, valuesOf, wordsOf, type FoundEvent, type Resolve } from "./nodes";
import { asIsoTime } from "./typedTimes";

/** An event as its page states it. Its schedules become dates later, as those depend on the day. */
export type PageEvent = Omit<RawRecord, "providerId"> & { schedules: JsonObject[] };

const MOST_SCHEDULES = 100;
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
    lat: numberOf(wordsOf(point, "latitude")),
    lng: numberOf(wordsOf(point, "longitude")),
  };
}

function endOf(node: JsonObject, start = ""): string | undefined {
  const [time, length] = [parseTime(start), parseDuration(wordsOf(node, "duration"))];
  const offset = /(?:Z|[+-][\d:.]+)$/i.exec(start)?.[0] ?? "";
  return (
    asIsoTime(wordsOf(node, "endDate")) ??
    (time?.hasTime && length ? writeTime(time.wallMs + length, true) + offset : undefined)
  );
}

function audienceOf(node: JsonObject, resolve: Resolve): string[] {
  const ranges = valuesOf(node, "audience")
    .map(resolve)
    .filter(isObject)
    .flatMap((audience) => {
      const [least, most] = ["Min", "Max"].map(
        (end) => wordsOf(audience, `suggested${end}Age`) ?? wordsOf(audience, `required${end}Age`),
      );
      return (least ?? most) ? `${least ?? 0}-${most ?? ""}` : [];
    });
  const ages = [...textsOf(valuesOf(node, "typicalAgeRange")), ...ranges].map((range) =>
    /^\d/.test(range) ? `ages ${range.replace(/-$/, "+")}` : range,
  );
  return [
    ...(typesOf(node).includes("ChildrensEvent") ? ["children"] : []),
    ...namesOf(node, "audience", resolve),
    ...ages,
  ];
}

/** Only what a schedule can say, so that it can be kept between runs. */
function schedulesOf(node: JsonObject, resolve: Resolve): JsonObject[] {
  const plain = (value: unknown): unknown =>
    isObject(value) ? textOf(value["@value"] ?? value["@id"] ?? value.name) : textOf(value);
  return valuesOf(node, "eventSchedule")
    .map(resolve)
    .filter(isObject)
    .slice(0, MOST_SCHEDULES)
    .map((schedule) =>
      Object.fromEntries(Object.keys(schedule).map((name) => [name, valuesOf(schedule, name).map(plain)])),
    );
}

export function toPageEvent({ node: own, host }: FoundEvent, resolve: Resolve, baseUrl?: string): PageEvent {
  const isPart = host?.subEvent !== undefined;
  const node = isPart
    ? { ...host, "@id": undefined, startDate: undefined, endDate: undefined, eventSchedule: undefined, ...own }
    : own;
  const named = valuesOf(node, "location").map(resolve);
  const locations = named.length === 0 && host && !isPart && host.address ? [host] : named;
  const physical = locations.find((location) => !isObject(location) || !typesOf(location).includes("VirtualLocation"));
  const title = wordsOf(node, "name") ?? "";
  const start = asIsoTime(wordsOf(node, "startDate"), wordsOf(node, "startTime") ?? wordsOf(node, "doorTime"));
  const [offer] = valuesOf(node, "offers");
  const officialUrl = wordsOf(node, "url") ?? (isObject(offer) ? wordsOf(offer, "url") : undefined);
  const saysOnline = ["eventAttendanceMode", "eventStatus"].some((name) => wordsOf(node, name)?.includes("Online"));
  const [image] = valuesOf(node, "image").map(resolve);
  // schema.org's types are the site's choice from a short list: one cinema calls its films visual arts.
  const kind = typesOf(node)
    .join(" ")
    .replace(/Event\b/g, "")
    .replace(/(?<=[a-z])(?=[A-Z])/g, " ");
  const works = [
    node,
    ...["workPerformed", "workFeatured", "workPresented", "performer"].flatMap((name) =>
      valuesOf(node, name).map(resolve),
    ),
  ];
  const genres = [
    ...(/Music|Comedy|Screening|Sports|Theater|Festival/.test(kind) ? [kind] : []),
    ...works.filter(isObject).flatMap((work) => namesOf(work, "genre", resolve)),
    ...namesOf(node, "keywords", resolve).flatMap((keywords) => textsOf(keywords.split(","))),
  ];
  const imageUrl = isObject(image) ? (wordsOf(image, "url") ?? wordsOf(image, "contentUrl")) : textOf(image);
  return {
    title,
    start,
    end: endOf(node, start),
    doubtfulOffset: true,
    status: statusOf(wordsOf(node, "eventStatus")),
    description: wordsOf(node, "description"),
    genres,
    weakGenre: kind,
    audience: audienceOf(node, resolve),
    organiser: namesOf(node, "organizer", resolve)[0],
    ...placeOf(physical, resolve),
    online: saysOnline || (locations.length > 0 && physical === undefined),
    imageUrl: webLink(imageUrl, baseUrl) ?? imageUrl,
    officialUrl: webLink(officialUrl, baseUrl) ?? officialUrl,
    schedules: schedulesOf(node, resolve),
  };
}
