import { listedEvent, routes, type EventFilters } from "@meetup/contract";
import { describe, expect, test } from "vitest";
import { testServer, type TestMember, type TestServer } from "../../../testing";
import { sql } from "../../infrastructure/database";
import { DAY, HOUR, MINUTE } from "../../infrastructure/time";

const NOW = "2030-06-05T10:00:00.000Z";
const after = (ms: number) => new Date(Date.parse(NOW) + ms);
const kmNorthOfBerlin = (km: number) => ({ lat: 52.5244 + km / 111.195, lng: 13.4105 });

async function memberIn(server: TestServer, cityId: string) {
  const member = await server.addMember();
  await member.call(routes.saveLocation, { body: { mode: "city", cityId } });
  return member;
}

async function inBerlin() {
  const server = await testServer({ now: NOW });
  return { server, member: await memberIn(server, "berlin") };
}

async function titles(member: TestMember, query: EventFilters = {}) {
  return (await member.call(routes.listEvents, { query })).items.map(({ title }) => title);
}

test("the radius keeps the event at 10 km and leaves out the one at 40", async () => {
  const { server, member } = await inBerlin();
  await server.addEvent({ title: "Near", ...kmNorthOfBerlin(10) });
  await server.addEvent({ title: "Far", ...kmNorthOfBerlin(40), starts_at: after(2 * DAY) });

  const { items } = await member.call(routes.listEvents);
  expect(items).toMatchObject([{ title: "Near", distanceKm: expect.closeTo(10, 2), cityName: "Berlin" }]);
  expect(await titles(member, { radiusKm: 50 })).toEqual(["Near", "Far"]);
  await member.call(routes.saveLocation, { body: { mode: "city", radiusKm: 41 } });
  expect(await titles(member)).toEqual(["Near", "Far"]);
});

test("only upcoming, scheduled and listed events appear, and the provider's image address does not", async () => {
  const { server, member } = await inBerlin();
  const id = await server.addEvent({ title: "Now", starts_at: after(0), image_url: "https://example.org/a.jpg" });
  await server.addEvent({ starts_at: after(-1) });
  await server.addEvent({ status: "cancelled" });
  await server.addEvent({ listed: false });
  await server.addEvent({ taken_down: true });

  const { items } = await member.call(routes.listEvents);
  expect(items).toMatchObject([{ title: "Now", imageUrl: `/events/${id}/image`, interest: null }]);
  expect(JSON.stringify(items)).not.toContain("a.jpg");
});

test("date range, category and people filters narrow the list, alone and together", async () => {
  const { server, member } = await inBerlin();
  await server.addEvent({ title: "Tonight", starts_at: "2030-06-05T21:59:00Z", has_time: false });
  await server.addEvent({ title: "Midnight", starts_at: "2030-06-05T22:00:00Z", category: "film" });
  await server.addEvent({ title: "Day 8", starts_at: after(7 * DAY + MINUTE), interested_count: 2 });
  await server.addEvent({ title: "Day 31", starts_at: after(30 * DAY + MINUTE), category: "film" });

  expect(await titles(member, { range: "today" })).toEqual(["Tonight"]);
  expect(await titles(member, { range: "week" })).toEqual(["Tonight", "Midnight"]);
  expect(await titles(member, { range: "month" })).toEqual(["Tonight", "Midnight", "Day 8"]);
  expect(await titles(member, { category: "film" })).toEqual(["Midnight", "Day 31"]);
  expect(await titles(member, { category: "film", range: "month" })).toEqual(["Midnight"]);
  expect(await titles(member, { withPeople: true })).toEqual(["Day 8"]);
  expect(await titles(member, { withPeople: false })).toHaveLength(4);
});

test("today ends at the midnight of the city, or of the position", async () => {
  const server = await testServer({ now: NOW });
  const tokyo = { lat: 35.69, lng: 139.69, city_id: "tokyo", time_zone: "Asia/Tokyo" };
  await server.addEvent({ ...tokyo, title: "Late", starts_at: "2030-06-05T14:59:00Z" });
  await server.addEvent({ ...tokyo, title: "Small hours", starts_at: "2030-06-05T15:00:00Z" });
  const member = await memberIn(server, "tokyo");
  expect(await titles(member, { range: "today" })).toEqual(["Late"]);

  await member.call(routes.saveLocation, { body: { mode: "device", lat: 35.7, lng: 139.7, cityId: "berlin" } });
  expect(await titles(member, { range: "today" })).toEqual(["Late"]);
});

test("search reads title and venue, ignoring case, accents, punctuation and word order", async () => {
  const { server, member } = await inBerlin();
  await server.addEvent({ title: "Björk: 100% Live", venue_name: "Große Halle" });
  await server.addEvent({ title: "東京の夜", venue_name: "Café Zoë" });

  for (const q of ["BJORK", " björk  live ", "grosse", "halle bjo", "100%"]) {
    expect(await titles(member, { q }), q).toEqual(["Björk: 100% Live"]);
  }
  for (const q of ["cafe zoe", "東京"]) expect(await titles(member, { q }), q).toEqual(["東京の夜"]);
  for (const q of ["%", "_", "\\", "bjork cafe", "' OR true --"]) expect(await titles(member, { q }), q).toEqual([]);
  expect(await titles(member, { q: "  " })).toHaveLength(2);
});

test("search reads descriptions, organisers and sources' labels, in any form of a word", async () => {
  const { server, member } = await inBerlin();
  await server.addEvent({ title: "Ridge Hike", description: "Bring water." });
  await server.addEvent({
    title: "Picnic",
    description: "We hiked here once. A public park.",
    source: "Single Walkers",
  });
  await server.addEvent({ title: "Oktoberfest", organiser: "Friends of the Lido", starts_at: after(2 * DAY) });

  const found = async (q: string) => (await titles(member, { q })).sort();
  expect(await found("hiking")).toEqual(["Picnic", "Ridge Hike"]);
  expect(await found("singles")).toEqual(["Picnic"]);
  for (const q of ["lido", "fest", "the friend", "okto"]) expect(await found(q), q).toEqual(["Oktoberfest"]);
  for (const q of ["pub", "idge", "hiking lido"]) expect(await found(q), q).toEqual([]);
});

test("common and rare words page alike, also when they stand deep in a long description", async () => {
  const { server, member } = await inBerlin();
  const padding = Array.from({ length: 150 }, (_, n) => `word${n}`).join(" ");
  for (let n = 0; n < 120; n++) {
    const description = `${n % 2 ? padding : ""} lanterns ${n % 2 ? "fireworks" : ""}`;
    await server.addEvent({ title: `${n}`, description, starts_at: after(n * HOUR), ...kmNorthOfBerlin(n / 5) });
  }
  async function everyPage(q: string) {
    const numbers: number[] = [];
    let cursor: string | undefined;
    do {
      const page = await member.call(routes.listEvents, { query: { q, cursor } });
      numbers.push(...page.items.map(({ title }) => Number(title)));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return numbers;
  }
  expect(await everyPage("lantern")).toEqual(Array.from({ length: 120 }, (_, n) => n));
  expect(await everyPage("firework")).toEqual(Array.from({ length: 60 }, (_, n) => 2 * n + 1));
});

test("an event that is placed only by its town is said to be there", async () => {
  const { server, member } = await inBerlin();
  await server.addEvent({ approximate: true, town: "Teltow" });
  expect((await member.call(routes.listEvents)).items).toMatchObject([{ cityName: "Teltow", cityId: "berlin" }]);
});

test("a day, the weekend and evenings follow the local clock", async () => {
  const { server, member } = await inBerlin();
  const local = {
    "Fri noon": "07T12:00", "Fri five": "07T17:00", "Sat 00:30": "08T00:30", "Sun late": "09T23:30", "Mon 00:00": "10T00:00",
  }; // prettier-ignore
  for (const [title, time] of Object.entries(local))
    await server.addEvent({ title, starts_at: `2030-06-${time}+02:00` });
  await server.addEvent({ title: "Sat untimed", has_time: false, starts_at: "2030-06-08T23:59+02:00" });

  expect(await titles(member, { day: "2030-06-08" })).toEqual(["Sat 00:30", "Sat untimed"]);
  expect(await titles(member, { range: "weekend" })).toEqual(["Fri five", "Sat 00:30", "Sat untimed", "Sun late"]);
  expect(await titles(member, { evenings: true })).toEqual(["Fri five", "Sun late"]);
  for (const day of ["0001-01-01", "2030-06-04", "9999-12-31"]) expect(await titles(member, { day })).toEqual([]);
  expect(await member.refused(routes.listEvents, { query: { day: "2030-02-30" } })).toMatchObject({ status: 400 });
  await server.passTime(4 * DAY);
  expect(await titles(member, { range: "weekend" })).toEqual(["Sun late"]);
});

test("the list has every date of a show, each knows the others, and `brief` drops the details", async () => {
  const { server, member } = await inBerlin();
  const date = (days: number, more = {}) =>
    server.addEvent({ show_key: "jazz", starts_at: after(days * DAY), ...more });
  const [first, second, third] = [await date(1), await date(2), await date(3)];
  await Promise.all([date(-0.5), date(4, { status: "cancelled" }), date(5, { hold_reason: "errand" })]);
  const alone = await server.addEvent({ starts_at: after(9 * DAY) });

  const datesOf = async (id: string) => (await member.call(routes.listEventDates, { params: { id } })).items;
  expect(await datesOf(second)).toMatchObject([{ id: first, toMeet: 0 }, { id: third }]);
  expect(await datesOf(alone)).toEqual([]);
  const [whole, brief] = await Promise.all(
    [false, true].map((brief) => member.call(routes.listEvents, { query: { brief } })),
  );
  expect(whole.items.map((item) => listedEvent.parse(item).id)).toEqual([first, second, third, alone]);
  expect(whole.items).toMatchObject(brief.items);
  expect(brief.items[0]).not.toHaveProperty("description");
});

test("bad filters are refused by name, and so is a list with nowhere to look", async () => {
  const { server, member } = await inBerlin();
  const bad = { radiusKm: 101, range: "year", category: "opera", withPeople: "perhaps", q: "\0", cursor: "abc.def" };
  for (const [field, value] of Object.entries(bad)) {
    const refusal = await member.refused(routes.listEvents, { query: { [field]: value } });
    expect([refusal.status, Object.keys(refusal.fields!)]).toEqual([400, [field]]);
  }
  const nowhere = await server.addMember();
  expect(await nowhere.refused(routes.listEvents)).toMatchObject({ code: "city_required" });
  await nowhere.call(routes.saveLocation, { body: { mode: "off" } });
  expect(await nowhere.refused(routes.listEvents)).toMatchObject({ code: "city_required" });
});

describe("paging", () => {
  async function withEvents(count: number) {
    const { server, member } = await inBerlin();
    const ids: string[] = [];
    // In sevens at one time, so that pages end inside a tie.
    for (let n = 0; n < count; n++) {
      ids.push(
        await server.addEvent({ starts_at: after(DAY + Math.floor(n / 7) * HOUR), ...kmNorthOfBerlin((n % 41) - 20) }),
      );
    }
    return { server, member, ids };
  }

  async function scroll(member: TestMember, betweenPages: (seen: string[]) => Promise<unknown>) {
    const seen: string[] = [];
    for (let cursor: string | undefined; ;) {
      const { items, nextCursor } = await member.call(routes.listEvents, { query: { cursor } });
      expect(items).toHaveLength(nextCursor ? 50 : Math.min(50, items.length));
      seen.push(...items.map(({ id }) => id));
      if (!nextCursor) return seen;
      cursor = nextCursor;
      await betweenPages(seen);
    }
  }

  const moveTo = (id: string, time: Date) => sql`UPDATE events SET starts_at = ${time} WHERE id = ${id}`;

  test("a list that fills its last page exactly ends there", async () => {
    const { member, ids } = await withEvents(100);
    let turns = 0;
    expect((await scroll(member, async () => turns++)).sort()).toEqual(ids.sort());
    expect(turns).toBe(1);
  });

  test("events that are added or cross the cursor between pages are neither repeated nor skipped", async () => {
    const { server, member, ids } = await withEvents(180);
    const seen = await scroll(member, async (soFar) => {
      const unseen = ids.filter((id) => !soFar.includes(id));
      await server.db.run(moveTo(soFar[0]!, after(20 * DAY + soFar.length)));
      await server.db.run(moveTo(soFar.at(-1)!, after(21 * DAY)));
      await server.db.run(moveTo(unseen[0]!, after(HOUR)));
      await server.db.run(moveTo(unseen.at(-1)!, after(HOUR + soFar.length)));
      await server.addEvent({ starts_at: after(2 * HOUR) });
      ids.push(await server.addEvent({ starts_at: after(10 * DAY + soFar.length) }));
    });
    expect(seen.sort()).toEqual(ids.sort());
  });

  test("so are those of an import that began before the first page and commits after it", async () => {
    const { server, member, ids } = await withEvents(80);
    const slowImport = await server.db.pool.connect();
    await slowImport.query("BEGIN");
    await slowImport.query(moveTo(ids[0]!, after(20 * DAY)));
    await slowImport.query(moveTo(ids[79]!, after(HOUR)));
    await server.db.run(moveTo(ids[1]!, after(21 * DAY)));

    const seen = await scroll(member, () => slowImport.query("COMMIT")).finally(() => slowImport.release());
    expect(seen.sort()).toEqual(ids.sort());
  });
});

describe("suggestions", () => {
  test("each filter is loosened by the smallest step that finds something", async () => {
    const { server, member } = await inBerlin();
    await server.addEvent({ starts_at: after(HOUR), ...kmNorthOfBerlin(70) });
    await server.addEvent({ starts_at: after(20 * DAY) });
    await server.addEvent({ starts_at: after(HOUR), category: "film" });
    await server.addEvent({ starts_at: after(HOUR), category: "food" });

    expect(await member.call(routes.suggestEvents, { query: { range: "today", category: "concert" } })).toEqual({
      searches: [
        { loosens: "radiusKm", filters: { range: "today", category: "concert", radiusKm: 100 }, found: 1 },
        { loosens: "range", filters: { range: "month", category: "concert", radiusKm: 25 }, found: 1 },
        { loosens: "category", filters: { range: "today", radiusKm: 25 }, found: 2 },
      ],
      cities: [],
    });
    const hopeless = await member.call(routes.suggestEvents, { query: { q: "polka", withPeople: true } });
    expect(hopeless.searches).toEqual([{ loosens: "everything", filters: { radiusKm: 25 }, found: 3 }]);
  });

  test("an empty area is offered the nearest cities with upcoming events, suburbs as their city", async () => {
    const server = await testServer({ now: NOW });
    const member = await memberIn(server, "hamburg");
    expect(await member.call(routes.suggestEvents)).toEqual({ searches: [], cities: [] });

    await server.addEvent();
    await server.addEvent({ city_id: "potsdam", lat: 52.4, lng: 13.07 });
    await server.addEvent({ city_id: "bremen", lat: 53.08, lng: 8.81, starts_at: after(-HOUR) });
    await server.addEvent({ city_id: "sydney", lat: -33.87, lng: 151.21 });
    await server.addEvent({ city_id: "lisbon", lat: 38.72, lng: -9.13 });
    await server.addEvent({ city_id: "tokyo", lat: 35.69, lng: 139.69 });

    const { cities } = await member.call(routes.suggestEvents);
    expect(cities.map(({ id }) => id)).toEqual(["berlin", "lisbon", "tokyo"]);
    expect(cities[0]!.distanceKm).toBeCloseTo(255, -1);
  });
});
