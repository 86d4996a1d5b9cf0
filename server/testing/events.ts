import { join, raw, sql } from "../src/infrastructure/database";
import type { Services } from "../src/infrastructure/services";
import { searchText } from "../src/infrastructure/searchText";
import { DAY, shifted } from "../src/infrastructure/time";
import { utcOffsetMinutes } from "../src/infrastructure/zones";

/** Stores an event and its listing directly: by default tomorrow in the centre of Berlin. `columns` are those of the table. */
export async function addEvent({ db, clock }: Services, columns: Record<string, unknown> = {}) {
  const given = {
    provider_id: crypto.randomUUID(),
    source: "Test feed",
    organiser: "",
    title: "Jazz Night",
    description: "A late quartet set.",
    category: "concert",
    starts_at: shifted(clock(), DAY),
    has_time: true,
    time_zone: "Europe/Berlin",
    venue_name: "Blue Hall",
    address_text: "Example Street 12, Berlin",
    lat: 52.52,
    lng: 13.41,
    approximate: false,
    city_id: "berlin",
    official_url: "https://example.org/jazz",
    status: "scheduled",
    last_synced_at: clock(),
    ...columns,
  };
  const row = {
    ...given,
    utc_offset_minutes: utcOffsetMinutes(given.time_zone, new Date(given.starts_at).getTime()),
    search_text: searchText({ ...given, venueName: given.venue_name }),
  };
  const stored = await db.one<Record<string, never>>(sql`
    INSERT INTO events (${raw(Object.keys(row).join())}) VALUES (${join(Object.values(row))}) RETURNING *`);
  const said = {
    ...Object.fromEntries(
      Object.entries(stored).map(([column, value]) => [
        column.replace(/_(.)/g, (_, next) => next.toUpperCase()),
        value,
      ]),
    ),
    ...{ startsAt: Date.parse(stored.starts_at), endsAt: stored.ends_at && Date.parse(stored.ends_at) },
    ...{ precision: stored.approximate ? "town" : "exact", otherProviderIds: [], genres: [], audience: [] },
  };
  const hold = stored.hold_reason && { kind: "errand", reason: stored.hold_reason };
  await db.run(sql`
    INSERT INTO listings (id, source_id, label, arrival, provider_ids, fingerprint, status, presence, said, inferred, revisions)
    VALUES (${stored.id}, ${stored.id}, ${given.source}, 0, ${[given.provider_id]}, '', ${given.status.replace("past", "scheduled")},
      ${stored.listed ? "present" : "dropped"}, ${said}, ${{ category: given.category, confidence: 1, hold, ownVenue: false }},
      ${{ time: 0, place: 0, status: 0 }})`);
  return stored.id as string;
}
