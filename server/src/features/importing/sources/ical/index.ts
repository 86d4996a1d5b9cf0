import { DAY } from "../../../../infrastructure/time";
import { cityById } from "../../../cities";
import { HORIZON_DAYS, importWindow } from "../../translate/horizon";
import { fileUnder } from "../../../../infrastructure/memo";
import { SourceFailure, type RawRecord, type Skipped } from "../eventSource";
import type { FeedReader } from "../feed";
import { parseCalendar, textIn, type Component } from "./document";
import { RuleRefusal } from "./repeats";
import { seriesRecords, singleRecord, type SeriesContext } from "./series";
import { zoneNamed } from "./zones";

// Each rule's work is bounded, but a feed can hold very many rules.
const MOST_REPEATED_DATES = 200_000;
const RULES_TIME_MS = 10_000;

function sequenceOf(event: Component): number {
  return Number(textIn(event, "sequence")) || 0;
}

function repeats(event: Component): boolean {
  return event.has("dtstart") && (event.has("rrule") || event.has("rdate"));
}

/** A UID's entries: later revisions replace earlier ones, and equal revisions are separate events that share it. */
function recordsOf(uid: string, entries: Component[], context: SeriesContext): RawRecord[] {
  const revisions = entries.toSorted((a, b) => sequenceOf(a) - sequenceOf(b));
  const overrides = revisions.filter((event) => event.has("recurrence-id"));
  const plain = revisions.filter((event) => !event.has("recurrence-id"));
  const newest = plain.at(-1);
  const current = newest ? plain.filter((event) => sequenceOf(event) === sequenceOf(newest)) : [];
  const owner = current.find(repeats) ?? newest;
  const records = current.flatMap((event) => {
    const own = event === owner ? overrides : [];
    const id = current.length > 1 ? [uid, textIn(event, "dtstart"), textIn(event, "summary")].join("|") : uid;
    return repeats(event) || own.length > 0 ? seriesRecords(id, event, own, context) : [singleRecord(id, event)];
  });
  return newest ? records : seriesRecords(uid, undefined, overrides, context);
}

/** Meetup stops at 10 entries and The Events Calendar at 30. From any producer, a round number suggests a cap. */
function looksCapped(entries: number): boolean {
  return entries > 0 && (entries % 10 === 0 || entries % 25 === 0);
}

export const readCalendar: FeedReader = (bytes, { now, entry, charset }) => {
  const { header, events } = parseCalendar(bytes, charset);
  const { from, until } = importWindow(now);
  const context: SeriesContext = {
    span: { from: from - DAY, until: until + DAY },
    cityZone: cityById(entry.cityId)?.timeZone ?? "UTC",
    calendarZone: zoneNamed(textIn(header, "x-wr-timezone") ?? "") ?? undefined,
    localTimes: entry.localTimes,
  };

  // A Meetup calendar is one group's. Another calendar's name may be a listing site's, or just "Events".
  const group = textIn(header, "prodid")?.includes("//Meetup") ? textIn(header, "x-wr-calname") : undefined;

  const byUid = new Map<string, Component[]>();
  const unknownZones = new Set<string>();
  for (const event of events) {
    fileUnder(
      byUid,
      textIn(event, "uid") ?? [textIn(event, "summary"), textIn(event, "dtstart"), textIn(event, "location")].join("|"),
      event,
    );
    const tzid = event.get("dtstart")?.[0]?.parameters.tzid;
    if (tzid && !zoneNamed(tzid)) unknownZones.add(JSON.stringify(tzid.slice(0, 60)));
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
      const found = recordsOf(uid, entries, context);
      for (const record of found) records.push({ ...record, organiser: record.organiser ?? group });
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

  const warnings = [...unknownZones]
    .slice(0, 5)
    .map((name) => `The zone ${name} is unknown, so its times are read as the venue's.`);
  return { records, skipped, extent: looksCapped(events.length) ? "capped" : "whole", warnings };
};
