import { decodePage } from "../../fetching/text";
import type { RawRecord, Skipped } from "../eventSource";
import type { FeedContent, FeedContext } from "../feed";
import { parseHtml, sharePictureOf } from "../html";
import { RuleRefusal } from "../ical/repeats";
import { isNamedAsLogo, titlesByPicture, withoutLogo } from "../logos";
import { programmeLinks, type ProgrammeLinks } from "./links";
import { microdataIn } from "./microdata";
import { blocksIn, findEvents, parseBlock } from "./nodes";
import { toPageEvent, type PageEvent } from "./record";
import { scheduledTimes } from "./schedule";

/** What one page gave. `isWhole` is false when it may hold events that could not be read. */
export type Page = {
  url?: string;
  events: PageEvent[];
  skipped: Skipped[];
  isWhole: boolean;
  picture?: string;
  links?: ProgrammeLinks;
};

// Each schedule's work is bounded, but a site can hold very many.
const MOST_SCHEDULED_DATES = 20_000;
const SCHEDULES_TIME_MS = 10_000;

export function hasDate({ start, schedules }: PageEvent): boolean {
  return start !== undefined || schedules.length > 0;
}

/** Whether a list says when and where, so that the event's own page need not be read. */
function isGivenInFull({ start = "", schedules, venueName, address, location, online }: PageEvent): boolean {
  return (start.includes(":") || schedules.length > 0) && [venueName, address, location, online].some(Boolean);
}

function isStated(value: unknown): boolean {
  return Array.isArray(value) ? value.length > 0 : Boolean(value);
}

/** Sites state an event in both forms. JSON-LD is the more careful one, and microdata fills its gaps. */
function joinForms(inJson: PageEvent[], inMicrodata: PageEvent[]): PageEvent[] {
  const keyOf = ({ title, start }: PageEvent): string => `${title}|${start?.slice(0, 10)}`;
  const twins = new Map(inMicrodata.map((event) => [keyOf(event), event]));
  const known = new Set(inJson.map(keyOf));
  const filled = inJson.map((event) => {
    const { start: _, end: __, ...twin } = twins.get(keyOf(event)) ?? event;
    return { ...event, ...twin, ...Object.fromEntries(Object.entries(event).filter(([, value]) => isStated(value))) };
  });
  return [...filled, ...inMicrodata.filter((event) => !known.has(keyOf(event)))];
}

export function parsePage(bytes: Buffer, { charset, url }: FeedContext): Page {
  const text = decodePage(bytes, charset);
  const html = parseHtml(text, url);
  const skipped: Skipped[] = [];
  const blocks = blocksIn(text).map((block, index) => {
    const document = parseBlock(block);
    if (document === undefined && /Event|Festival/.test(block))
      skipped.push({ title: `JSON-LD block ${index + 1}`, cause: "unreadable", reason: "It is not valid JSON." });
    return document;
  });
  const forms = [findEvents(blocks), findEvents(microdataIn(html))];
  const [inJson = [], inMicrodata = []] = forms.map(({ events, resolve }) =>
    events.map((event) => toPageEvent(event, resolve, html.baseUrl)),
  );
  const events = joinForms(inJson, inMicrodata);
  const linksOfThose = (wanted: boolean): string[] =>
    events.flatMap((event) => (isGivenInFull(event) === wanted ? (event.officialUrl ?? []) : []));
  const stated = [...forms.flatMap(({ listedLinks }) => listedLinks), ...linksOfThose(false)];
  const described = linksOfThose(true);
  const links = url ? programmeLinks(html, url, { stated, described, hasEvents: events.some(hasDate) }) : undefined;
  return { url, events, skipped, isWhole: skipped.length === 0 && !html.isCut, picture: sharePictureOf(html), links };
}

/** A page's picture is its event's only if it is about one show, and the site gives that picture to nothing else. */
function withPagePictures(pages: Page[]): PageEvent[] {
  const subjects = pages.map(({ url = "", events, picture }) => {
    const [title, ...others] = new Set(events.filter(hasDate).map((event) => event.title));
    const isOneShow = title !== undefined && others.length === 0;
    return { title: isOneShow ? title : url, imageUrl: picture, isOneShow, events };
  });
  const titles = titlesByPicture(subjects);
  return subjects.flatMap(({ imageUrl, isOneShow, events }) => {
    const isOwn = imageUrl && isOneShow && titles.get(imageUrl)?.size === 1 && !isNamedAsLogo(imageUrl);
    return isOwn ? events.map((event) => ({ ...event, imageUrl: event.imageUrl ?? imageUrl })) : events;
  });
}

/** Drops what a list says of an event whose own page says it in full. `events` are the pages', in their order. */
function withoutPreviews(pages: Page[], events: PageEvent[]): PageEvent[] {
  const isOnList = pages.flatMap((page) => page.events.map(() => page.links !== undefined));
  const keyOf = ({ officialUrl }: PageEvent, start?: string): string => `${officialUrl}|${start?.slice(0, 10)}`;
  const known = new Set(
    events.flatMap((event, index) => (isOnList[index] ? [] : [keyOf(event), keyOf(event, event.start)])),
  );
  return events.filter((event, index) => !isOnList[index] || !known.has(keyOf(event, event.start)));
}

function datesOf(events: PageEvent[], now: Date): Pick<FeedContent, "records" | "skipped"> {
  const records: RawRecord[] = [];
  const skipped: Skipped[] = [];
  const endsAt = performance.now() + SCHEDULES_TIME_MS;
  for (const { schedules, ...event } of events) {
    const record = { ...event, providerId: "" };
    try {
      if (schedules.length > 0 && (records.length > MOST_SCHEDULED_DATES || performance.now() > endsAt))
        throw new RuleRefusal("The site's schedules give too many dates.");
      const dates =
        schedules.length > 0 ? schedules.flatMap((schedule) => scheduledTimes(schedule, record, now)) : [{}];
      if (dates.length === 0)
        skipped.push({ title: event.title, cause: "past", reason: "Its schedule has no date to come." });
      for (const times of dates) records.push({ ...record, ...times });
    } catch (error) {
      if (!(error instanceof RuleRefusal)) throw error;
      skipped.push({ title: event.title, cause: "unreadable", reason: error.message });
    }
  }
  // Several dates can share one page, and a listing page can be the link of two acts at one time.
  for (const record of records) record.providerId = `${record.officialUrl ?? record.title}|${record.start ?? ""}`;
  const titles = new Map(records.map(({ providerId, title }) => [providerId, title]));
  const shared = new Set(
    records.filter(({ providerId, title }) => titles.get(providerId) !== title).map(({ providerId }) => providerId),
  );
  for (const record of records) if (shared.has(record.providerId)) record.providerId += `|${record.title}`;
  return { records, skipped };
}

/** The records of a site's pages together. Where two state the same event, the later page counts. */
export function joinPages(pages: Page[], now: Date): FeedContent {
  const events = withoutPreviews(pages, withPagePictures(pages));
  const dates = datesOf(events, now);
  const skipped = [...pages.flatMap((page) => page.skipped), ...dates.skipped];
  const isEmpty = events.length + skipped.length === 0;
  const isWhole = pages.every((page) => page.isWhole) && dates.skipped.every(({ cause }) => cause === "past");
  return {
    records: withoutLogo(dates.records),
    skipped,
    // A site shows only the next few events.
    extent: isWhole ? "capped" : "partial",
    warnings: isEmpty ? ["The page holds no schema.org events. Those that a script adds later cannot be read."] : [],
  };
}

/** Reads the schema.org events of one saved page. */
export function readPage(bytes: Buffer, context: FeedContext): FeedContent {
  return joinPages([parsePage(bytes, context)], context.now);
}
