import fc from "fast-check";
import { expect, test } from "vitest";
import { testServer } from "../../../testing";
import { sql } from "../../infrastructure/database";
import { distanceKm, type Point } from "../../infrastructure/geo";
import { DAY, HOUR, MINUTE } from "../../infrastructure/time";
import { periodOf } from "./period";
import { firstAnswers } from "./search";

const RADIANS = Math.PI / 180;
const between = (min: number, max: number) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);

/** The point `km` from `from` along a bearing, by vectors, which stay exact at the poles. */
function travel(from: Point, bearing: number, km: number): Point {
  const [lat, lng, angle] = [from.lat * RADIANS, from.lng * RADIANS, km / 6371];
  const [north, east] = [Math.cos(bearing * RADIANS) * Math.sin(angle), Math.sin(bearing * RADIANS) * Math.sin(angle)];
  const outward = Math.cos(lat) * Math.cos(angle) - Math.sin(lat) * north;
  const z = Math.sin(lat) * Math.cos(angle) + Math.cos(lat) * north;
  const [x, y] = [outward * Math.cos(lng) - east * Math.sin(lng), outward * Math.sin(lng) + east * Math.cos(lng)];
  return { lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS, lng: Math.atan2(y, x) / RADIANS };
}

const eitherSide = (near: fc.Arbitrary<number>) => fc.tuple(near, fc.constantFrom(1, -1)).map(([n, sign]) => n * sign);
const places = {
  anywhere: fc.record({ lat: between(-90, 90), lng: between(-180, 180) }),
  "at the date line": fc.record({ lat: between(-80, 80), lng: eitherSide(between(179, 180)) }),
  "near the poles": fc.record({ lat: eitherSide(between(88.5, 90)), lng: between(-180, 180) }),
  "on the grid's corners": fc.record({
    lat: fc.constantFrom(-90, 0, 52.5, 89.75, 90),
    lng: fc.constantFrom(-180, 0, 13.25, 180),
  }),
};

test.for(Object.entries(places))("the indexed query finds what plain haversine finds, %s", async ([, anchors]) => {
  const { db, addEvent, services } = await testServer();
  const model = await addEvent({ listed: false });
  const scatter = fc.array(fc.tuple(between(0, 360), between(0, 2)), { minLength: 60, maxLength: 60 });

  const agrees = fc.asyncProperty(
    anchors,
    fc.integer({ min: 5, max: 100 }),
    scatter,
    async (anchor, radiusKm, trips) => {
      const scattered = trips.map(([bearing, share]) => travel(anchor, bearing, share * radiusKm));
      const onGridLines = scattered.map(({ lat, lng }) => ({
        lat: Math.round(lat * 4) / 4,
        lng: Math.round(lng * 4) / 4,
      }));
      // A centimetre inside and outside the edge, all the way round.
      const rim = [-1e-5, 1e-5].flatMap((off) =>
        Array.from({ length: 36 }, (_, n) => travel(anchor, n * 10, radiusKm + off)),
      );
      const points = [anchor, ...scattered, ...onGridLines, ...rim].filter(
        (point) => Math.abs(distanceKm(anchor, point) - radiusKm) > 1e-7,
      );
      await db.run(sql`DELETE FROM events WHERE id <> ${model}`);
      const stored = await db.many<Point & { id: string; startsAt: string }>(sql`
      INSERT INTO events (provider_id, source, title, description, category, starts_at, has_time, time_zone,
        utc_offset_minutes, venue_name, address_text, lat, lng, approximate, city_id, official_url, search_text,
        status, last_synced_at)
      SELECT provider_id, source, title, description, category, starts_at + (n * 37 % 23) * interval '1 hour',
        has_time, time_zone, utc_offset_minutes, venue_name, address_text, point.lat, point.lng, approximate,
        city_id, official_url, search_text, status, last_synced_at
      FROM events, unnest(${points.map(({ lat }) => lat)}::float8[], ${points.map(({ lng }) => lng)}::float8[])
        WITH ORDINALITY point (lat, lng, n)
      RETURNING id, lat, lng, starts_at AS "startsAt"`);
      const expected = stored
        .filter((event) => distanceKm(anchor, event) <= radiusKm)
        .map(({ startsAt, id }) => `${startsAt} ${id}`)
        .sort();
      expect(expected.length).toBeGreaterThan(36);

      const search = { anchor: { ...anchor, timeZone: "UTC" }, now: services.clock(), filters: { radiusKm } };
      for (const count of [5, 1000]) {
        const found = await db.many<{ id: string; starts_at: string }>(firstAnswers(search, count));
        expect(found.map(({ starts_at, id }) => `${starts_at} ${id}`)).toEqual(expected.slice(0, count));
      }
    },
  );
  await fc.assert(agrees, { seed: 3, numRuns: 30 });
});

const endOfToday = (timeZone: string, now: Date) => periodOf({ range: "today" }, timeZone, now).until!;

test("today ends at the first instant of the next date, in any zone and across its clock changes", () => {
  // These change at 02:00, at midnight, by half an hour, or lie on either side of the date line.
  const zones = ["Europe/Berlin", "America/New_York", "America/Santiago", "America/Havana", "Asia/Beirut",
    "Australia/Lord_Howe", "Pacific/Chatham", "Pacific/Kiritimati", "Pacific/Pago_Pago", "Asia/Kathmandu"]; // prettier-ignore
  const lengthsOfDay = new Set<number>();
  for (const timeZone of zones) {
    const dates = new Intl.DateTimeFormat("sv", { timeZone });
    const clocks = new Intl.DateTimeFormat("sv", { timeZone, timeStyle: "short" });
    const days = Array.from({ length: 365 }, (_, day) => Date.UTC(2030, 0, 1 + day));
    const changes = days.filter((day) => clocks.format(day) !== clocks.format(day + DAY));
    const instants = fc
      .tuple(fc.constantFrom(days[100]!, ...changes), fc.integer({ min: -24 * 4, max: 48 * 4 }))
      .map(([day, quarters]) => day + quarters * 15 * MINUTE);

    const endsWithTheDate = fc.property(instants, (now) => {
      let expected = now;
      while (dates.format(expected) === dates.format(now)) expected += 15 * MINUTE;
      const end = endOfToday(timeZone, new Date(now));
      expect(end).toEqual(new Date(expected));
      lengthsOfDay.add((endOfToday(timeZone, end).getTime() - expected) / HOUR);
    });
    fc.assert(endsWithTheDate, { seed: 3, numRuns: 120 });
  }
  expect([...lengthsOfDay].sort()).toEqual([23, 23.5, 24, 24.5, 25]);
});
