import { resolve } from "node:path";
import { previewEvents, type PreviewedEvent } from "../features/catalogue";
import { cityById } from "../features/cities";
import { parseTime, readSource, writeTime, type Skipped, type SourceEntry } from "../features/importing";
import { fileUnder } from "../infrastructure/memo";
import { MINUTE } from "../infrastructure/time";
import { commonVariables, readEnvironment } from "./environment";
import { CommandFailure } from "./failure";
import { counted } from "./importReports";
import { asCommandFailure, entryFromFlags, type SourceOptions } from "./sourceOptions";

export type PreviewOptions = SourceOptions & { type: string; now?: string; json?: boolean };

function entryFor(target: string, options: PreviewOptions): SourceEntry {
  const where = /^\s*[a-z]+:\/\//i.test(target) ? { url: target } : { path: resolve(target) };
  return entryFromFlags(options, { id: "preview", label: "Preview", type: options.type, ...where });
}

function presentTime(given: string | undefined): Date {
  if (given === undefined) return new Date();
  const time = parseTime(given.trim());
  if (!time) throw new CommandFailure("--now: use a time like 2027-06-01T12:00:00Z");
  return new Date(time.wallMs - (time.offsetMinutes ?? 0) * MINUTE);
}

/** On the venue's clock, and always of one width. */
export function localStart({ startsAt, utcOffsetMinutes, hasTime }: PreviewedEvent): string {
  return writeTime(startsAt + utcOffsetMinutes * MINUTE, hasTime)
    .slice(0, 16)
    .replace("T", " ")
    .padEnd(16);
}

function describeEvent(event: PreviewedEvent): string {
  const position = event.approximate
    ? `somewhere in ${cityById(event.cityId)?.name}`
    : `${event.lat.toFixed(4)}, ${event.lng.toFixed(4)}`;
  const place = [event.venueName, event.addressText].filter(Boolean).join(", ") || "No venue";
  const notes = [
    event.category,
    ...(event.otherProviderIds.length > 0 ? [`listed ${event.otherProviderIds.length + 1} times`] : []),
  ];
  return [
    `${localStart(event)}  ${event.status === "cancelled" ? "CANCELLED: " : ""}${event.title} (${notes.join(", ")})`,
    `${place} (${position}; ${event.timeZone})`,
    event.officialUrl || "No link: set pageUrl",
  ].join(`\n${" ".repeat(18)}`);
}

function describeSkips(skipped: Skipped[]): string[] {
  const byReason = new Map<string, string[]>();
  for (const { reason, title } of skipped) fileUnder(byReason, reason, title || "(no title)");
  return [...byReason].map(([reason, titles]) =>
    [`Skipped ${titles.length}: ${reason}`, ...new Set(titles)].join("\n  "),
  );
}

function asJson({ startsAt, endsAt, ...event }: PreviewedEvent): object {
  return { ...event, startsAt: new Date(startsAt), endsAt: endsAt === null ? null : new Date(endsAt) };
}

export async function preview(target: string, options: PreviewOptions): Promise<void> {
  const { TICKETMASTER_API_KEY } = readEnvironment(commonVariables.pick({ TICKETMASTER_API_KEY: true }));
  const entry = entryFor(target, options);
  const { cleaned, warnings } = await readSource({
    entry,
    now: presentTime(options.now),
    settings: { ticketmasterApiKey: TICKETMASTER_API_KEY },
  }).catch(asCommandFailure);
  const { events, held } = previewEvents(cleaned?.events.toSorted((a, b) => a.startsAt - b.startsAt) ?? [], entry);
  const skipped = [...(cleaned?.skipped ?? []), ...held];
  for (const warning of warnings) console.error(`Warning: ${warning}`);
  if (options.json) return console.log(JSON.stringify({ events: events.map(asJson), skipped }, null, 2));

  const vague = events.filter(({ approximate }) => approximate).length;
  const hint = vague > 0 ? ` ${vague} placed only by city: set defaultVenue or venues in the sources file.` : "";
  const summary = `${counted(events.length, "event")}, ${skipped.length} skipped.${hint}`;
  console.log([...events.map(describeEvent), ...describeSkips(skipped), summary].join("\n\n"));
}
