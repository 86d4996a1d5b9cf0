import { routes } from "@meetup/contract";
import { describe, expect, test } from "vitest";
import { importNow, importScene, NOW, record } from "../../../../testing/importing";
import { freePort } from "../../../../testing/ports";
import { sql } from "../../../infrastructure/database";
import { DAY, HOUR } from "../../../infrastructure/time";
import { importRecords } from "../../importing";

const FRIDAY = record().startsAt;
const SATURDAY = "2030-06-08T19:30:00.000Z";
const quiz = record({ providerId: "quiz", title: "Harbour Quiz", startsAt: "2030-06-20T17:00:00.000Z" });

async function withMarkedEvent() {
  const scene = await importScene();
  await scene.sync("club", [record(), quiz]);
  const { id } = (await scene.list())[0]!;
  await scene.mark(id);
  return { ...scene, id };
}

test("a record becomes an event with every field, and a second import changes nothing", async () => {
  const { sync, list, server } = await importScene();
  const full = record({
    description: "<p>Late &amp; loud</p>",
    addressText: 'Example "Street" 12\\b',
    endsAt: "2030-06-07T21:00:00Z",
    imageUrl: "https://example.org/a.jpg",
  });
  expect((await sync("club", [full, { title: "No date" }])).outcome).toMatchObject({
    skipped: 1,
    changes: { added: 1 },
  });
  const before = await list();
  expect(before).toMatchObject([
    {
      ...{ providerId: "jazz", source: "club", title: "Jazz Night", description: "Late & loud", category: "concert" },
      ...{ startsAt: FRIDAY, endsAt: "2030-06-07T21:00:00.000Z", timeZone: "Europe/Berlin", utcOffsetMinutes: 120 },
      ...{ venueName: "Blue Hall", addressText: full.addressText, lat: 52.52, lng: 13.4, approximate: false },
      ...{ cityId: "berlin", status: "scheduled", listed: true, lastSyncedAt: NOW },
    },
  ]);

  const rowVersions = () => server.db.many(sql`SELECT xmin::text FROM events`);
  const written = await rowVersions();
  expect((await sync("club", [full])).changes).toEqual([]);
  expect(await rowVersions()).toEqual(written);
  expect(await list()).toEqual(before);
});

test("records in memory are imported into the cities that they name", async () => {
  const { server } = await importScene();
  const records = [
    record(),
    record({ providerId: "far", cityId: "tokyo", lat: undefined, lng: undefined, venueName: "Loft" }),
  ];
  await importRecords(server.services, { id: "samples", label: "Samples" }, records);
  expect((await importRecords(server.services, { id: "samples", label: "Samples" }, records)).changes).toEqual([]);
  expect(await server.db.many(sql`SELECT city_id, source FROM events ORDER BY 1`)).toEqual([
    { city_id: "berlin", source: "Samples" },
    { city_id: "tokyo", source: "Samples" },
  ]);
});

describe("an event keeps its id", () => {
  test.each([
    ["time", { startsAt: SATURDAY }],
    ["title", { title: "An Evening of Standards" }],
    ["venue", { venueName: "Red Barn", lat: 52.5 }],
    ["id", { providerId: "new" }],
    ["id and title's spelling", { providerId: "new", title: "JAZZ NIGHT (live)" }],
    ["id and time", { providerId: "new", startsAt: SATURDAY }],
  ])("when its provider changes its %s", async (_, change) => {
    const { sync, list, id } = await withMarkedEvent();
    await sync("club", [record(change), quiz]);
    expect(await list()).toMatchObject([{ id, ...change, interest: { kind: "going" } }, { title: "Harbour Quiz" }]);
  });

  const weekly = (days: number[], time = "18:00") =>
    days
      .map((day) => `2030-06-${String(day).padStart(2, "0")}T${time}:00.000Z`)
      .map((startsAt) => record({ providerId: startsAt, startsAt }));

  test("on each date of a series whose hour or weekday changes", async () => {
    const { sync, list } = await importScene();
    await sync("club", weekly([7, 14, 21]));
    const ids = (await list()).map(({ id }) => id);
    for (const series of [weekly([7, 14, 21], "20:00"), weekly([8, 15, 22])]) {
      expect((await sync("club", series)).outcome).toMatchObject({ changes: { moved: 3 } });
      expect((await list()).map(({ id }) => id)).toEqual(ids);
    }
  });

  test("but a series that loses one date and gains another has moved nothing", async () => {
    const { sync } = await importScene();
    await sync("club", weekly([7, 14, 21]));
    expect((await sync("club", weekly([7, 21, 28]))).changes).toMatchObject([{ kind: "added" }]);
  });
});

test("those who marked a moved event are told and see the old time, and a new description tells nobody", async () => {
  const { sync, read, member, server, id } = await withMarkedEvent();
  const socket = await member.connect();
  const bystander = await (await server.addMember()).connect();
  await server.passTime(HOUR);
  await sync("club", [record({ description: "Now with a bar." }), quiz]);
  await sync("club", [record({ startsAt: SATURDAY }), quiz]);

  expect(await socket.next("event:changed")).toEqual({ eventId: id });
  expect(await read(id)).toMatchObject({ startsAt: SATURDAY, movedFrom: { startsAt: FRIDAY } });
  expect([...socket.frames, ...bystander.frames].filter(({ type }) => type === "event:changed")).toHaveLength(1);
});

test.each([
  ["status", { status: "cancelled" }],
  ["title", { title: "CANCELLED: Jazz Night" }],
  ["status, with the date gone", { status: "cancelled", startsAt: undefined }],
])("a cancellation by %s is announced, and can be taken back", async (_, change) => {
  const { sync, read, list, member, id } = await withMarkedEvent();
  const socket = await member.connect();
  await sync("club", [record(change), quiz]);
  expect(await socket.next("event:changed")).toEqual({ eventId: id });
  expect(await read(id)).toMatchObject({ status: "cancelled", title: "Jazz Night", startsAt: FRIDAY });
  expect(await list()).toHaveLength(1);

  expect((await sync("club", [record(), quiz])).changes).toMatchObject([{ kind: "restored", eventId: id }]);
  expect(await socket.next("event:changed")).toEqual({ eventId: id });
  expect((await list())[0]).toMatchObject({ id, status: "scheduled" });
});

test("a postponed event leaves the list at once, and returns with its marks even after its first date", async () => {
  const { sync, read, list, server, id } = await withMarkedEvent();
  await sync("club", [record({ status: "postponed" }), quiz]);
  expect(await read(id)).toMatchObject({ status: "scheduled", listed: false });

  await server.passTime(10 * DAY);
  await server.runJob("end-past-events");
  await sync("club", [record({ startsAt: "2030-06-18T18:00:00Z" }), quiz]);
  expect((await list())[0]).toMatchObject({ id, interest: { kind: "going" } });
});

test.each([
  ["is put off beyond the horizon", { startsAt: "2032-01-01T18:00:00Z" }],
  ["is postponed while its copy stays on", { status: "postponed" }, record({ providerId: "resale" })],
])("an event that %s leaves the list at once", async (_, change, ...copies) => {
  const { sync, read, list, id } = await withMarkedEvent();
  await sync("club", [record(), ...copies, quiz]);
  await sync("club", [record(change), ...copies, quiz]);
  expect(await read(id)).toMatchObject({ status: "scheduled", listed: false });
  expect(await list()).toHaveLength(1);
});

describe("absence", () => {
  test("unlists after three complete fetches over 24 hours, and is never a cancellation", async () => {
    const { sync, read, list, server, member, id } = await withMarkedEvent();
    const socket = await member.connect();
    for (const wait of [HOUR, HOUR, HOUR, 22 * HOUR - 1]) {
      expect((await sync("club", [quiz])).changes).toEqual([]);
      await server.passTime(wait);
    }
    expect((await sync("club", [quiz])).changes).toMatchObject([{ kind: "unlisted" }]);
    expect(await socket.next("event:changed")).toEqual({ eventId: id });
    expect(await read(id)).toMatchObject({ status: "scheduled", listed: false, lastSyncedAt: NOW });

    await sync("club", [record(), quiz]);
    expect((await list())[0]).toMatchObject({ id, listed: true });
  });

  test("needs the third fetch however long two took, and a return starts the count again", async () => {
    const { sync, read, server, id } = await withMarkedEvent();
    for (const feed of [[quiz], [quiz], [record(), quiz], [quiz], [quiz]]) {
      await sync("club", feed);
      await server.passTime(13 * HOUR);
    }
    expect((await read(id)).listed).toBe(true);
    await sync("club", [quiz]);
    expect((await read(id)).listed).toBe(false);
  });

  test("means nothing for an event that has begun, or whose record is garbled", async () => {
    const { sync, server } = await importScene();
    const tonight = record({ providerId: "tonight", startsAt: "2030-06-03T11:00:00Z" });
    await sync("club", [record(), quiz, tonight]);
    for (let fetches = 0; fetches < 4; fetches++) {
      await sync("club", [record({ startsAt: "soon" }), quiz]);
      await server.passTime(12 * HOUR);
    }
    expect(await server.db.many(sql`SELECT FROM events WHERE listed`)).toHaveLength(3);
  });

  test.each<[string, Parameters<Awaited<ReturnType<typeof importScene>>["sync"]>[1], RegExp]>([
    ["fails", (response) => response.writeHead(500).end(), /500/],
    ["is cut off", Buffer.from(JSON.stringify([quiz, record()]).slice(0, -30)), /cut off/],
    ["is suddenly empty", [], /suddenly empty/],
    ["holds only rubbish", [{ name: "Jazz Night" }], /suddenly empty/],
  ])("from a fetch that %s changes nothing, however often", async (_, feed, cause) => {
    const { sync, list, server } = await withMarkedEvent();
    const before = await list();
    for (let fetches = 0; fetches < 4; fetches++) {
      await server.passTime(12 * HOUR);
      expect((await sync("club", feed)).outcome).toEqual({ result: "failed", cause: expect.stringMatching(cause) });
    }
    expect(await list()).toEqual(before);
  });
});

test("a 304 counts as a sync of the events that the feed holds, and of no others", async () => {
  const { sync, list, server, feeds } = await withMarkedEvent();
  await server.passTime(HOUR);
  await sync("club", [quiz]);
  await server.passTime(HOUR);
  await sync("club", (response) => response.writeHead(503).end());
  expect((await sync("club", [quiz])).outcome).toMatchObject({ result: "unchanged", events: 1 });
  expect(feeds.requests.map(({ status }) => status)).toEqual([200, 200, 503, 304]);
  expect((await list()).map(({ lastSyncedAt }) => lastSyncedAt)).toEqual([NOW, "2030-06-03T12:00:00.000Z"]);
});

test("an event is past 24 hours after it starts, with no sources too, and a reused id starts afresh", async () => {
  const { sync, list, server, member, id } = await withMarkedEvent();
  const unsourced = await server.addEvent({ starts_at: FRIDAY });
  const pastIds = async () => {
    await server.runJob("end-past-events");
    return (await server.db.many<{ id: string }>(sql`SELECT id FROM events WHERE status = 'past'`)).map(
      (row) => row.id,
    );
  };
  await server.passTime(Date.parse(FRIDAY) + DAY - 1 - Date.parse(NOW));
  expect(await pastIds()).toEqual([]);
  await server.passTime(1);
  expect((await pastIds()).sort()).toEqual([id, unsourced].sort());

  await sync("club", [record({ startsAt: "2030-06-14T18:00:00Z" }), quiz]);
  expect((await list())[0]).toMatchObject({ title: "Jazz Night", interest: null });
  expect((await member.call(routes.listOwnEvents)).items).toMatchObject([{ id, status: "past", startsAt: FRIDAY }]);
});

describe("a venue without coordinates", () => {
  const unplaced = { ...quiz, lat: undefined, lng: undefined, venueName: "The Blue Hall" };

  test.each([
    ["before", ["placed", "unplaced"]],
    ["after", ["unplaced", "placed"]],
  ])("takes them from an event imported %s it, which moves nothing", async (_, order) => {
    const { sync, list } = await importScene();
    for (const id of order) await sync(id, [id === "placed" ? record() : unplaced]);
    expect((await list())[1]).toMatchObject({ title: "Harbour Quiz", lat: 52.52, lng: 13.4, approximate: false });
    expect((await sync("unplaced", [{ ...unplaced, description: "Teams of four." }])).changes).toMatchObject([
      { kind: "updated" },
    ]);
    expect((await list())[1]).toMatchObject({ lat: 52.52, approximate: false });
  });

  test("takes them when only its source's label names it", async () => {
    const { sync, list, server, feeds } = await importScene();
    await sync("guide", [record({ venueName: "Ivy's Hall" })]);
    feeds.serve("own", [{ ...unplaced, venueName: undefined }]);
    await importNow(server, feeds.entryOf("own", { label: "Ivy&#039;s Hall" }));
    expect((await list())[1]).toMatchObject({ source: "Ivy's Hall", venueName: "", lat: 52.52, approximate: false });
  });

  test.each([
    ["two places have its name", [record(), record({ providerId: "b", title: "Folk Club", lat: 52.45 })]],
    ["its namesake is in another city", [record({ lat: 53.55, lng: 10 })]],
  ])("stays approximate when %s", async (_, others) => {
    const { sync, list } = await importScene();
    await sync("unplaced", [unplaced]);
    await sync("placed", others);
    expect((await list()).at(-1)).toMatchObject({ title: "Harbour Quiz", approximate: true });
  });
});

test("a twin's hour for a midnight is no move, and a morning slip loses however often it is copied", async () => {
  const { sync, list, read, mark } = await importScene();
  await sync("diary", [record({ startsAt: "2030-06-07T00:00" })]);
  const { id } = (await list())[0]!;
  await mark(id);
  await sync("club", [record()]);
  expect(await read(id)).toMatchObject({ startsAt: record().startsAt, movedFrom: null });
  for (const source of ["guide", "paper"]) await sync(source, [record({ startsAt: "2030-06-07T08:00" })]);
  expect(await list()).toMatchObject([{ id, startsAt: record().startsAt }]);
});

test("a site that refuses the connection is a failed source, and the others are imported", async () => {
  const { server, feeds, list } = await importScene();
  feeds.serve("club", [record()]);
  const dead = feeds.entryOf("dead", { url: `http://127.0.0.1:${await freePort()}/feed` });
  const reports = await importNow(server, dead, feeds.entryOf("club"));
  expect(reports.find(({ sourceId }) => sourceId === "dead")?.outcome).toMatchObject({ result: "failed" });
  expect(await list()).toHaveLength(1);
});
