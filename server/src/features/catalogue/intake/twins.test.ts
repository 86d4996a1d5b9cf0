import { routes } from "@meetup/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import type { TestMember } from "../../../../testing";
import { revise } from "../../../../testing/catalogue";
import { importNow, importScene, record } from "../../../../testing/importing";
import { sql } from "../../../infrastructure/database";
import { HOUR } from "../../../infrastructure/time";
import { setTakenDown } from "..";

const FRIDAY = record().startsAt;
const SATURDAY = "2030-06-08T18:00:00.000Z";
const quiz = record({ providerId: "quiz", title: "Harbour Quiz", startsAt: "2030-06-20T17:00:00.000Z" });

async function inTwoSources() {
  const scene = await importScene();
  await scene.sync("club", [record()]);
  await scene.sync("guide", [record({ providerId: "g1" })]);
  return { ...scene, id: (await scene.list())[0]!.id };
}

test("two sources give one event with both labels, and each fills the other's gaps", async () => {
  const { sync, list } = await importScene();
  await sync("club", [
    record({ startsAt: "2030-06-07", lat: undefined, lng: undefined, category: undefined, title: "Mira Voss" }),
  ]);
  const { id } = (await list())[0]!;
  await sync("guide", [record({ providerId: "g1", title: "MIRA VOSS live", description: "A quartet." })]);
  expect(await list()).toMatchObject([
    { id, source: "club, guide", title: "Mira Voss", description: "A quartet.", category: "concert" },
  ]);
  expect(await list()).toMatchObject([{ startsAt: FRIDAY, hasTime: true, lat: 52.52, approximate: false }]);
});

test("an address that a second source adds is no move", async () => {
  const { sync, list, read, mark } = await importScene();
  await sync("club", [record()]);
  const { id } = (await list())[0]!;
  await mark(id);
  const second = record({ venueName: "The Blue Hall", addressText: "Example Street 12" });
  expect((await sync("guide", [second])).changes).toMatchObject([{ kind: "merged" }]);
  expect(await read(id)).toMatchObject({ venueName: "Blue Hall", addressText: "Example Street 12", movedFrom: null });
});

test("two showings and two acts stay apart, each with its own twin", async () => {
  const { sync, list } = await importScene();
  const evening = (prefix: string) => [
    record({ providerId: `${prefix}1` }),
    record({ providerId: `${prefix}2`, startsAt: "2030-06-07T18:45:00Z" }),
    record({ providerId: `${prefix}3`, startsAt: "2030-06-07T19:00:00Z", title: "Mira Voss" }),
  ];
  await sync("diary", [record({ startsAt: "2030-06-07" })]);
  await sync("club", evening("c"));
  await sync("guide", evening("g").reverse());
  expect((await list()).map(({ source }) => source)).toEqual(["club, guide", "diary, club, guide", "club, guide"]);
});

test("the source that last changed the time is believed, and a stale one cannot change it back", async () => {
  const { sync, list, id } = await inTwoSources();
  await sync("guide", [record({ providerId: "g1", startsAt: SATURDAY })]);
  await sync("club", [record({ description: "Edited, but still on the old day.", venueName: "Red Barn" })]);
  expect(await list()).toMatchObject([{ id, startsAt: SATURDAY, venueName: "Red Barn", source: "club, guide" }]);
  expect((await sync("club", [record({ startsAt: SATURDAY, venueName: "Red Barn" })])).changes).toMatchObject([
    { kind: "updated" },
  ]);
});

test("one source's cancellation holds against another's silence, until there is a new date", async () => {
  const { sync, read, id } = await inTwoSources();
  await sync("guide", [record({ providerId: "g1", status: "cancelled" })]);
  await sync("club", [record({ startsAt: "2030-06-07T18:30:00Z" })]);
  await sync("diary", [record({ startsAt: "2030-06-07T18:30:00Z" })]);
  expect(await read(id)).toMatchObject({ status: "cancelled", source: "club, guide, diary" });
  await sync("club", [record({ startsAt: SATURDAY })]);
  expect(await read(id)).toMatchObject({ status: "scheduled", startsAt: SATURDAY });
});

test("an event that one source drops loses that label and stays listed", async () => {
  const { sync, read, server, id } = await inTwoSources();
  for (let fetches = 0; fetches < 3; fetches++) {
    await sync("club", [quiz]);
    await server.passTime(12 * HOUR);
  }
  expect(await read(id)).toMatchObject({ listed: true, source: "guide", providerId: "g1" });
});

test("when a source tells two of its ids apart, the leading one keeps the event", async () => {
  const { sync, list } = await importScene();
  await sync("club", [record({ providerId: "a" }), record({ providerId: "b" })]);
  const { id } = (await list())[0]!;
  await sync("club", [record({ providerId: "b", startsAt: "2030-06-07T14:00:00Z" }), record({ providerId: "a" })]);
  expect(await list()).toMatchObject([{ providerId: "b" }, { providerId: "a", id, startsAt: FRIDAY }]);
});

test.each(["club", "guide"])("a merge with an event of %s keeps all that members did on both", async (second) => {
  const { server, sync, list } = await importScene();
  const misdated = record({ providerId: "other", startsAt: SATURDAY });
  const publish = (other: object) => sync(second, second === "club" ? [record(), other] : [other]);
  await sync("club", [record()]);
  await publish(misdated);
  const [friday, saturday] = (await list()).map(({ id }) => id) as [string, string];

  const [ana, ben, cem, dana, eli, fay] = (await Promise.all(Array.from({ length: 6 }, () => server.addMember()))) as [
    TestMember, TestMember, TestMember, TestMember, TestMember, TestMember,
  ]; // prettier-ignore
  const mark = (member: TestMember, id: string, hidden = false) =>
    member.call(routes.markEvent, { params: { id }, body: { kind: "going", hidden } });
  const like = async (from: TestMember, to: TestMember, id = friday) =>
    (await from.call(routes.swipe, { params: { id }, body: { toUserId: to.id, decision: "like" } })).match;
  const pair = async (one: TestMember, other: TestMember) => (await like(one, other), (await like(other, one))!);
  for (const member of [ana, ben, cem, dana, eli]) await mark(member, friday);
  await mark(fay, friday, true);
  await mark(fay, saturday);
  await pair(ana, ben);
  await pair(ana, cem);
  await ana.call(routes.unmatch, { params: { id: (await pair(ana, dana)).id } });
  await like(eli, ana);
  await ana.call(routes.createGroup, { body: { eventId: friday, name: "Front row", memberIds: [ben.id, cem.id] } });
  const socket = await fay.connect();

  await publish({ ...misdated, startsAt: FRIDAY });

  const [merged, ...others] = await list();
  expect(others).toEqual([]);
  expect(merged).toMatchObject({ startsAt: FRIDAY, interestedCount: 5 });
  expect(await socket.next("event:changed")).toEqual({ eventId: merged!.id });
  for (const id of [friday, saturday]) {
    expect(await fay.call(routes.readEvent, { params: { id } })).toMatchObject({
      id: merged!.id,
      interest: { hidden: true },
    });
    expect((await ana.call(routes.listPeople, { params: { id } })).items.map((card) => card.id)).toEqual([eli.id]);
  }
  expect(await like(ana, eli, friday)).toMatchObject({ eventId: merged!.id });
  expect((await ana.call(routes.listMatches)).items.map(({ eventId }) => eventId)).toEqual(Array(3).fill(merged!.id));
  expect(await server.db.many(sql`SELECT event_id FROM conversations WHERE type = 'group'`)).toEqual([
    { event_id: merged!.id },
  ]);
  await ben.call(routes.unmarkEvent, { params: { id: friday } });
  await cem.call(routes.unmarkEvent, { params: { id: saturday } });
  expect((await list())[0]!.interestedCount).toBe(3);
});

test("an event that was taken down stays down through changes, other sources and merges", async () => {
  const { server, sync, list } = await importScene();
  await sync("club", [record()]);
  await sync("guide", [record({ startsAt: SATURDAY })]);
  const { id } = (await list())[0]!;
  await revise(server, (draft) => setTakenDown(draft, id, true));
  await sync("club", [record({ providerId: "new", description: "Changed." })]);
  await sync("guide", [record()]);
  await sync("diary", [record()]);
  expect(await list()).toEqual([]);
  expect(await revise(server, (draft) => setTakenDown(draft, id, false))).toBe("Jazz Night");
  expect(await list()).toHaveLength(1);
});

test("however sources overlap, repeat and race, each real event is stored once with all its labels", async () => {
  const { server, feeds } = await importScene();
  // Over more than a month, so that both ways of finding neighbours are used.
  const real = (n: number) => ({
    title: `Act ${n}`,
    startsAt: new Date(Date.parse(FRIDAY) + n * 25 * HOUR).toISOString(),
  });
  const programme = fc.uniqueArray(fc.nat(59), { minLength: 1, maxLength: 60, size: "max" });
  await fc.assert(
    fc.asyncProperty(fc.array(programme, { minLength: 2, maxLength: 5 }), fc.boolean(), async (sources, racing) => {
      await server.db.run(sql`DELETE FROM events; DELETE FROM listings; DELETE FROM import_sources`);
      const entries = sources.map((acts, index) => {
        const records = acts.map((n) => record({ providerId: `${index}-${n}`, ...real(n) }));
        feeds.serve(`s${index}`, [...records, { ...records[0], providerId: "copy" }]);
        return feeds.entryOf(`s${index}`);
      });
      await Promise.all(racing ? entries.map((entry) => importNow(server, entry)) : [importNow(server, ...entries)]);

      const stored = await server.db.many<{ title: string; source: string }>(sql`SELECT title, source FROM events`);
      const expected = [...new Set(sources.flat())].map(
        (n) => `Act ${n}: ${sources.flatMap((acts, index) => (acts.includes(n) ? `s${index}` : []))}`,
      );
      expect(stored.map(({ title, source }) => `${title}: ${source.split(", ").sort()}`).sort()).toEqual(
        expected.sort(),
      );
    }),
    { seed: 4, numRuns: 15 },
  );
});
