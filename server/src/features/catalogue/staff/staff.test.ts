import { routes } from "@meetup/contract";
import { describe, expect, test } from "vitest";
import type { TestMember, TestServer } from "../../../../testing";
import { correct, merge, revise, undo } from "../../../../testing/catalogue";
import { importScene, record } from "../../../../testing/importing";
import { decide, mark, matchUp, wholeDeck } from "../../../../testing/matching";
import { sql } from "../../../infrastructure/database";
import { DAY } from "../../../infrastructure/time";
import { eraseEvent, joinVenues, placeVenue, setListed, setTakenDown, subjectsOfEvent } from "..";

const THURSDAY = "2030-06-06T18:00:00.000Z";
const FRIDAY = record().startsAt;
const SATURDAY = "2030-06-08T18:00:00.000Z";

const read = (member: TestMember, id: string) => member.call(routes.readEvent, { params: { id } });
const newsOf = (server: TestServer, member: TestMember) =>
  server.db.many(sql`SELECT event_id FROM event_news WHERE user_id = ${member.id}`);
const addMembers = (server: TestServer, count: number) =>
  Promise.all(Array.from({ length: count }, () => server.addMember()));

async function thursdayAndSaturday() {
  const scene = await importScene();
  await scene.sync("club", [record({ startsAt: THURSDAY })]);
  await scene.sync("guide", [record({ title: "Late Quartet", startsAt: SATURDAY, description: "Four players." })]);
  const [thursday, saturday] = (await scene.list()).map(({ id }) => id);
  return { ...scene, thursday, saturday };
}

test("a correction lies over every import and merge, and dropping it shows the source's newest word", async () => {
  const { server, sync, read, thursday, saturday } = await thursdayAndSaturday();
  await correct(server, saturday, { title: "The Quartet", category: "arts" });
  await sync("guide", [record({ title: "Late Quartet II", startsAt: SATURDAY })]);
  expect(await read(saturday)).toMatchObject({ title: "The Quartet", category: "arts" });

  await merge(server, saturday, thursday);
  expect(await read(thursday)).toMatchObject({ title: "The Quartet", startsAt: THURSDAY });
  await undo(server, saturday);
  expect((await read(thursday)).title).toBe("Jazz Night");
  await correct(server, saturday, { title: null });
  expect(await read(saturday)).toMatchObject({ title: "Late Quartet II", category: "arts" });
});

test("a merge tells only those whose evening changed, and every old id and link works", async () => {
  const { server, thursday, saturday } = await thursdayAndSaturday();
  const [ana, ben, cem] = await addMembers(server, 3);
  await mark(ana, thursday);
  await matchUp(ben, cem, saturday);
  await matchUp(ben, ana, thursday);
  const { calendarUrl } = await read(cem, saturday);
  await merge(server, saturday, thursday);

  expect(await read(ana, saturday)).toMatchObject({ id: thursday, description: "Four players.", movedFrom: null });
  expect((await read(ben, saturday)).movedFrom).toBeNull();
  expect((await read(cem, saturday)).movedFrom).toMatchObject({ startsAt: SATURDAY });
  expect([await newsOf(server, ana), await newsOf(server, cem)]).toEqual([[], [{ event_id: thursday }]]);
  expect(await (await fetch(server.url + calendarUrl)).text()).toMatch(
    new RegExp(`UID:${saturday}@.*SEQUENCE:1\r\n.*DTSTART:20300606T180000Z`, "s"),
  );
  const group = await ben.call(routes.createGroup, {
    body: { eventId: saturday, name: "Front row", memberIds: [ana.id, cem.id] },
  });
  expect((await ben.call(routes.readConversation, { params: group })).eventId).toBe(thursday);
});

test("undoing a merge returns what was made before it, leaves what is newer, and ends no match or chat", async () => {
  const { server, list, thursday, saturday } = await thursdayAndSaturday();
  const [ana, ben, cem, both, late, shy] = await addMembers(server, 6);
  const early = await matchUp(ana, ben, saturday);
  await matchUp(ana, cem, saturday);
  const group = await ana.call(routes.createGroup, {
    body: { eventId: saturday, name: "Front row", memberIds: [ben.id, cem.id] },
  });
  await mark(both, thursday, { kind: "interested", hidden: true });
  await mark(both, saturday);
  await mark(shy, saturday);
  await decide(shy, "pass", ben, saturday);
  await merge(server, saturday, thursday);
  const newer = await matchUp(late, ben, thursday);
  await mark(shy, thursday, { hidden: true });
  await undo(server, saturday);

  const marks = async (member: TestMember) =>
    (await member.call(routes.listOwnEvents)).items.map(({ id, interest, movedFrom }) => [id, interest, movedFrom]);
  expect(await marks(ana)).toEqual([[saturday, { kind: "going", hidden: false }, null]]);
  expect(await marks(late)).toEqual([[thursday, { kind: "going", hidden: false }, null]]);
  expect(await marks(shy)).toEqual([[saturday, { kind: "going", hidden: true }, null]]);
  expect(await marks(both)).toEqual([
    [thursday, { kind: "interested", hidden: true }, null],
    [saturday, { kind: "going", hidden: true }, null],
  ]);
  expect((await list()).map(({ interestedCount }) => interestedCount)).toEqual([1, 3]);
  const matches = (await ben.call(routes.listMatches)).items.map(({ id, eventId }) => [id, eventId]);
  expect(Object.fromEntries(matches)).toEqual({ [early.id]: saturday, [newer.id]: thursday });
  expect((await ben.call(routes.readConversation, { params: group })).eventId).toBe(saturday);
  expect(await server.db.many(sql`SELECT event_id FROM swipes WHERE decision = 'pass'`)).toEqual([
    { event_id: saturday },
  ]);
});

test("a listing that never had an event of its own gets one, and no import joins the two again", async () => {
  const { server, sync, list, mark } = await importScene();
  await sync("club", [record()]);
  await sync("guide", [record({ providerId: "g1" })]);
  const { id } = (await list())[0];
  await mark(id);
  const partId = await undo(server, id);
  await sync("guide", [record({ providerId: "g2", description: "Edited." })]);
  await sync("club", [record({ description: "Edited too." })]);
  expect(Object.fromEntries((await list()).map((event) => [event.id, [event.source, event.interestedCount]]))).toEqual({
    [id]: ["club", 1],
    [partId]: ["guide", 0],
  });
  await expect(undo(server, id)).rejects.toThrow("no merge to undo");
});

test("a twin that was taken down takes the live event with it, and those who marked that are told", async () => {
  const { server, sync, list, thursday, saturday } = await thursdayAndSaturday();
  const [ana, ben] = await addMembers(server, 2);
  await Promise.all([mark(ana, thursday), mark(ben, thursday)]);
  expect(await wholeDeck(ana, thursday)).toEqual([ben.id]);
  await revise(server, (draft) => setTakenDown(draft, saturday, true));
  await sync("guide", [record({ startsAt: THURSDAY })]);

  expect(await list()).toEqual([]);
  expect(await newsOf(server, ana)).toEqual([{ event_id: thursday }]);
  expect((await ana.refused(routes.listPeople, { params: { id: thursday } })).status).toBe(404);
  expect((await ana.refused(routes.readPerson, { params: { id: ben.id } })).status).toBe(404);
});

test("erasing leaves none of a provider's text in the database, and no import or command brings it back", async () => {
  const { server, sync, list, mark, read } = await importScene();
  const secret = record({
    title: "Zebra Gala",
    description: "Zebra words.",
    venueName: "Zebra's Flat",
    addressText: "Zebra Street 3",
    imageUrl: "https://example.org/zebra.jpg",
  });
  await sync("club", [secret]);
  await sync("guide", [{ ...secret, startsAt: SATURDAY }]);
  const [id, twinId] = (await list()).map((event) => event.id);
  await mark(id);
  await merge(server, twinId, id);
  await revise(server, (draft) => eraseEvent(draft, id));

  await sync("club", [{ ...secret, title: "Zebra Gala, renamed", startsAt: THURSDAY }]);
  await sync("diary", [{ ...secret, providerId: "other" }]);
  await undo(server, twinId);
  await expect(revise(server, (draft) => setTakenDown(draft, id, false))).rejects.toThrow("for good");
  expect(await list()).toEqual([]);
  expect(await read(id)).toMatchObject({ title: "Removed event", description: "", imageUrl: null, listed: false });
  const dump = await server.db.one(sql`SELECT database_to_xml(true, false, '')::text AS text`);
  expect(dump.text).toContain("Removed event");
  expect(dump.text).not.toMatch(/zebra/i);
});

test("an erasure does not freeze another venue's event of the same name and day", async () => {
  const { server, sync, list, read } = await importScene();
  const elsewhere = record({ venueName: "Red Barn", lat: 52.45, lng: 13.2 });
  await sync("club", [record()]);
  const { id } = (await list())[0]!;
  await sync("barn", [elsewhere]);
  await revise(server, (draft) => eraseEvent(draft, id));
  const other = (await list())[0]!;
  await sync("barn", [{ ...elsewhere, status: "cancelled" }]);
  expect(await read(other.id)).toMatchObject({ status: "cancelled" });
});

describe("holding", () => {
  const date = (day: number, more = {}) =>
    record({ providerId: `d${day}`, startsAt: `2030-06-${day}T18:00:00Z`, ...more });

  test.each([
    ["show", ["Folk Club", "Far Gig"]],
    ["venue", ["Far Gig"]],
    ["source", []],
  ] as const)("a whole %s covers dates to come, and the word on one event comes first", async (scope, left) => {
    const { server, sync, list } = await importScene();
    const others = [date(12, { title: "Folk Club" }), date(13, { title: "Far Gig", venueName: "Red Barn", lat: 52.6 })];
    await sync("club", [date(10), ...others]);
    const { id } = (await list())[0];
    const set = (listed: boolean | null) =>
      revise(server, async (draft) => setListed(draft, scope, await subjectsOfEvent(draft, scope, id), listed));
    const titles = async () => (await list()).map(({ title }) => title);

    await set(false);
    expect((await sync("club", [date(10), ...others, date(17)])).changes).toMatchObject([
      { kind: "held", reason: `Staff hold this ${scope}.` },
    ]);
    expect(await titles()).toEqual(left);
    await correct(server, id, { listed: true });
    expect(await titles()).toEqual(["Jazz Night", ...left]);
    await set(null);
    expect(await titles()).toHaveLength(4);
  });

  test("a marked event closes its deck, tells its members and keeps their match", async () => {
    const { server, thursday } = await thursdayAndSaturday();
    const [ana, ben] = await addMembers(server, 2);
    await matchUp(ana, ben, thursday);
    await correct(server, thursday, { listed: false });
    expect((await read(ana, thursday)).listed).toBe(false);
    expect(await newsOf(server, ana)).toHaveLength(1);
    expect((await ana.refused(routes.listPeople, { params: { id: thursday } })).status).toBe(404);
    expect((await ana.call(routes.listMatches)).items).toHaveLength(1);
  });
});

test("a venue is placed once, for all its spellings and their later events, and that is no move", async () => {
  const { server, sync, list, mark, read, member } = await importScene();
  const at = (venueName: string, day: number) =>
    record({ providerId: `d${day}`, startsAt: `2030-06-${day}T18:00:00Z`, venueName, lat: undefined, lng: undefined });
  const feed = [at("Blue Hall", 10), at("The Blue Hall", 11), at("Azure Rooms", 12)];
  await sync("club", feed);
  const { id } = (await list())[0];
  await mark(id);
  const [hall, sameHall, rooms] = (await server.db.many(sql`SELECT venue_id FROM events ORDER BY starts_at`)).map(
    (row) => row.venue_id,
  );
  expect(sameHall).toBe(hall);

  const position = { lat: 52.45, lng: 13.5, precision: "exact", cityId: "berlin", town: "Berlin" } as const;
  await revise(server, (draft) => placeVenue(draft, hall, position));
  await revise(server, (draft) => joinVenues(draft, rooms, hall));
  await sync("club", [...feed, at("Azure Rooms", 13)]);
  expect(await list()).toMatchObject(Array(4).fill({ lat: 52.45, lng: 13.5, approximate: false }));
  expect([(await read(id)).movedFrom, await newsOf(server, member)]).toEqual([null, []]);

  await revise(server, (draft) => placeVenue(draft, hall, null));
  expect(await list()).toMatchObject(Array(4).fill({ approximate: true }));
});

test.each([
  ["an article", { venueName: "The Blue Hall" }, false],
  ["a short street", { addressText: "12 Main St" }, false],
  ["a postcode", { addressText: "12 Main Street, 10115 Berlin" }, false],
  ["a lost address", { addressText: undefined }, false],
  ["a lost hour", { startsAt: "2030-06-07" }, false],
  ["a position 200 m off", { lat: 52.522 }, false],
  ["a position 5 km off", { lat: 52.565 }, true],
  ["another door", { addressText: "80 Main Street" }, true],
  ["another venue", { venueName: "Red Barn" }, true],
  ["another hour", { startsAt: "2030-06-07T19:00:00Z" }, true],
])("banner, notice and calendar file agree on %s", async (_, change, isMove) => {
  const { server, sync, list, mark, read, member } = await importScene();
  const listing = record({ addressText: "12 Main Street" });
  await sync("club", [listing]);
  const { id } = (await list())[0];
  await mark(id);
  await sync("club", [{ ...listing, ...change }]);
  const { movedFrom, calendarUrl } = await read(id);
  const calendar = await (await fetch(server.url + calendarUrl)).text();
  const mails = await server.db.many(sql`SELECT FROM mail_queue WHERE user_id = ${member.id}`);
  expect([movedFrom !== null, (await newsOf(server, member)).length > 0, mails.length > 0]).toEqual(
    Array(3).fill(isMove),
  );
  expect(calendar).toContain(`SEQUENCE:${Number(isMove)}`);
});

test("a date that staff corrected is not brought back by the source that still gives the wrong one", async () => {
  const { server, sync, list } = await importScene();
  await sync("club", [record({ startsAt: "2030-06-20T18:00:00Z" })]);
  await correct(server, (await list())[0].id, { start: { startsAt: Date.parse(FRIDAY), hasTime: true } });
  await server.passTime(8 * DAY);
  await server.runJob("end-past-events");
  await sync("club", [record({ startsAt: "2030-06-20T18:00:00Z", description: "Edited." })]);
  expect(await list()).toEqual([]);
});
