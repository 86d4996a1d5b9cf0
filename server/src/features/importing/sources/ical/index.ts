import { DAY } from "../../../../infrastructure/time";
import { cityById } from "../../../cities";
import { HORIZON_DAYS, importWindow } from "../../translate/horizon";
import { fileUnder } from "../../../../infrastructure/memo";
import { SourceFailure, type RawRecord, type Skipped } from "../eventSource";
import type { FeedReader } from "../feed";
import { parseCalendar, textIn, type Component } from "./document";
import { RuleRefusal } from "./repeats";
import { currentEvents, sequenceOf } from "./revisions";
import { seriesRecords, singleRecord, type SeriesContent, type SeriesContext } from "./series";
import { settleZones } from "./settleZones";
import { zoneNamed } from "./zones";

// Each rule's work is bounded, but a feed can hold very many rules.
const MOST_REPEATED_DATES = 200_000;
const RULES_TIME_MS = 10_000;

function repeats(event: Component): boolean {
  return event.has("dtstart") && (event.has("rrule") || event.has("rdate"));
}

function contentOf(uid: string, entries: Component[], context: SeriesContext): SeriesContent[] {
  const revisions = entries.toSorted((a, b) => sequenceOf(a) - sequenceOf(b));
  const overrides = revisions.filter((event) => event.has("recurrence-id"));
  const events = currentEvents(
    uid,
    revisions.filter((event) => !event.has("recurrence-id")),
  );
  if (events.length === 0) return [seriesRecords(uid, undefined, overrides, context)];
  const owner = events.find(({ event }) => repeats(event)) ?? events.findLast(({ isNewest }) => isNewest);
  return events.map(({ id, event }) => {
    const own = event === owner?.event ? overrides : [];
    return repeats(event) || own.length > 0
      ? seriesRecords(id, event, own, context)
      : { records: [singleRecord(id, event)], removed: [] };
  });
}

/** Meetup stops at 10 entries and The Events Calendar at 30. From any producer, a round number suggests a cap. */
function looksCapped(entries: number): boolean {
  return entries > 0 && (entries % 10 === 0 || entries % 25 === 0);
}

export const readCalendar: FeedReader = (bytes, { now, entry, charset }) => {
  const calendar = parseCalendar(bytes, charset);
  const { header, events } = calendar;
  const { from, until } = importWindow(now);
  const context: SeriesContext = {
    span: { from: from - DAY, until: until + DAY },
    cityZone: cityById(entry.cityId)?.timeZone ?? "UTC",
    calendarZone: zoneNamed(textIn(header, "x-wr-timezone") ?? "") ?? undefined,
    localTimes: entry.localTimes,
  };

  // A Meetup calendar is one group's. Another calendar's name may be a listing site's, or just "Events".
  const group = textIn(header, "prodid")?.includes("//Meetup") ? textIn(header, "x-wr-calname") : undefined;

  const unknownZones = settleZones(calendar, context.cityZone, now);
  const byUid = new Map<string, Component[]>();
  for (const event of events) {
    fileUnder(
      byUid,
      textIn(event, "uid") ?? [textIn(event, "summary"), textIn(event, "dtstart"), textIn(event, "location")].join("|"),
      event,
    );
  }

  const records: RawRecord[] = [];
  const skipped: Skipped[] = [];
  let rulesMs = 0;
  for (const [uid, entries] of byUid) {
    const title = entries.map((event) => textIn(event, "summary")).find(Boolean) ?? "";
    if (entries.every((event) => /^(?:PRIVATE|CONFIDENTIAL)$/i.test(textIn(event, "class") ?? ""))) {
      skipped.push({ providerId: uid, title, cause: "placeholder", reason: "It is marked private." });
      continue;
    }
    const began = performance.now();
    try {
      const content = contentOf(uid, entries, context);
      const found = content.flatMap((one) => one.records);
      for (const record of found) records.push(group ? { ...record, organiser: record.organiser ?? group } : record);
      for (const { removed } of content) skipped.push(...removed);
      if (found.length === 0)
        skipped.push({ title, cause: "past", reason: `Its series has no date in the next ${HORIZON_DAYS} days.` });
    } catch (error) {
      if (!(error instanceof RuleRefusal)) throw error;
      skipped.push({ title, cause: "unreadable", reason: error.message });
    }
    if (entries.some(repeats)) rulesMs += performance.now() - began;
    if (rulesMs > RULES_TIME_MS || records.length - events.length > MOST_REPEATED_DATES)
      throw new SourceFailure(
        `The calendar's repeat rules give over ${MOST_REPEATED_DATES} dates, or take too long to work out.`,
      );
  }

  const warnings = unknownZones
    .slice(0, 5)
    .map((name) => `The zone ${JSON.stringify(name.slice(0, 60))} is unknown, so its times are read as the venue's.`);
  return { records, skipped, extent: looksCapped(events.length) ? "capped" : "whole", warnings };
};
