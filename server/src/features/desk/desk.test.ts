import { bounds, routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { deskScene } from "../../../testing/desk";
import { record } from "../../../testing/importing";
import { mark as markAs, matchUp } from "../../../testing/matching";
import { write } from "../../../testing/safety";
import { DAY } from "../../infrastructure/time";

const on = (day: number, more = {}) => record({ providerId: `d${day}`, startsAt: `2030-06-${day}T18:00:00Z`, ...more });
const UNPLACED = { lat: undefined, lng: undefined };

test("the queue offers doubles and odd times, marked ones first, and never what staff parted or dismissed", async () => {
  const { server, sync, list, mark, staff, patch, logged } = await deskScene();
  const tasks = async () => (await staff.call(routes.listDeskTasks)).items;
  const reviewed = async () => (await server.runJob("review-events"), tasks());
  const early = (day: number) => on(day, { title: "Brass Band", startsAt: `2030-06-${day}T08:00` });
  const lateShow = on(20, { title: "Marlow Quartet", startsAt: "2030-06-20T20:00:00Z" });
  await sync("club", [early(10), early(11), early(12), on(20, { title: "Marlow Quartet" })]);
  await sync("guide", [lateShow]);
  const [first, , , kept, gone] = (await list()).map(({ id }) => id);
  await mark(gone);
  expect((await reviewed()).map(({ kind }) => kind)).toEqual(["double", "time", "time", "time"]);

  await patch(first, { startsAt: "2030-06-10 07:00" });
  await staff.call(routes.mergeEvent, { params: { id: gone }, body: { intoId: kept } });
  expect([await tasks(), await reviewed()].map((left) => left.map(({ kind }) => kind))).toEqual(
    Array(2).fill(["time", "time"]),
  );
  await staff.call(routes.undoMerge, { params: { id: gone } });
  await staff.call(routes.closeDeskTask, { params: (await reviewed())[0] });
  await sync("club", [early(10), early(11), early(12), early(13), on(20, { title: "Marlow Quartet" })]);
  expect([await reviewed(), await list()]).toMatchObject([[], { length: 6 }]);
  expect(await logged()).toEqual(["correct_event", "merge_events", "undo_merge", "close_time"]);
});

test("flags join the queue with no name, hide nothing, follow a merge, and are few a day", async () => {
  const { server, sync, ids, staff, member } = await deskScene();
  await sync("club", [on(10), on(11)]);
  const [id, intoId] = await ids();
  const flag = { params: { id }, body: { reason: "wrong", note: "It is on Monday." } } as const;
  for (let count = 0; count < bounds.flagsPerDay; count++) await member.call(routes.flagEvent, flag);
  expect((await member.refused(routes.flagEvent, flag)).code).toBe("rate_limited");
  await (await server.addMember()).call(routes.flagEvent, { params: { id }, body: { reason: "doubled" } });
  expect(await ids()).toEqual([id, intoId]);
  expect((await member.call(routes.exportAccount)).flags).toMatchObject([flag.body]);

  await staff.call(routes.mergeEvent, { params: { id }, body: { intoId } });
  await server.runJob("review-events");
  const { items } = await staff.call(routes.listDeskTasks);
  expect(items).toMatchObject([{ kind: "flag", event: { id: intoId }, flags: { length: 2 } }]);
  expect(JSON.stringify(items)).not.toContain(member.id);
  await member.call(routes.deleteAccount);
  expect((await staff.call(routes.listDeskTasks)).items[0].flags).toMatchObject([{ reason: "doubled" }]);
  await staff.call(routes.closeDeskTask, { params: items[0] });
  expect((await staff.call(routes.listDeskTasks)).items).toEqual([]);
});

test("a show, a venue or a source is held and listed from any of its events, and held ones give their reasons", async () => {
  const { sync, list, staff, open, patch } = await deskScene();
  const feed = [on(10), on(11), on(12, { title: "Toddler Rhyme Time", venueName: "Reading Room", lat: 52.55 })];
  await sync("club", feed);
  const held = async (q?: string) => (await staff.call(routes.listHeldEvents, { query: { q } })).items;
  const [story] = await held();
  expect(story).toMatchObject({ title: "Toddler Rhyme Time", reason: expect.stringMatching(/\w+ \w+/) });
  const { id, rules } = await open((await list())[0].id);
  expect(rules.map(({ scope, name }) => `${scope} ${name}`)).toEqual([
    "show Jazz Night",
    "venue Blue Hall",
    "source club",
  ]);

  for (const [index, rule] of rules.entries()) {
    await staff.call(routes.saveRule, { body: { ...rule, listed: false } });
    await sync("club", [...feed, on(13)]);
    expect([await list(), (await open(id)).rules[index].listed]).toEqual([[], false]);
    expect(await held("jazz")).toMatchObject(Array(3).fill({ reason: `Staff hold this ${rule.scope}.` }));
    const shows = await staff.call(routes.listHeldEvents, { query: { q: "jazz", byShow: true } });
    expect(shows.items).toMatchObject([{ id, dates: 3 }]);
    expect((await staff.call(routes.listSources)).items[0].rule).toBe(rule.scope === "source" ? false : null);
    await staff.call(routes.saveRule, { body: { ...rule, listed: null } });
  }
  await patch(story.id, { listed: true });
  expect([await held(), await list()]).toMatchObject([[], { length: 4 }]);
  expect(
    (await staff.refused(routes.saveRule, { body: { scope: "source", id: "nobody", listed: false } })).status,
  ).toBe(404);
});

test("venues with no place come first, are placed by a town or coordinates, and take in other spellings", async () => {
  const { sync, list, staff } = await deskScene();
  const feed = [
    on(10),
    on(11),
    on(12, { venueName: "Café Mühle", ...UNPLACED }),
    on(13, { venueName: "Mill", ...UNPLACED }),
  ];
  await sync("club", feed);
  const venues = async (q?: string) => (await staff.call(routes.listVenues, { query: { q } })).items;
  const [cafe, mill, hall] = await venues();
  expect([hall, await venues("muhle caf")]).toMatchObject([{ name: "Blue Hall", upcoming: 2 }, [{ id: cafe.id }]]);

  const [{ name, lat, lng }] = (await staff.call(routes.listNearbyTowns, { params: cafe, query: { q: "potsd" } }))
    .items;
  await staff.call(routes.placeVenue, { params: cafe, body: { position: { lat, lng, town: name } } });
  expect(await staff.call(routes.readVenue, { params: cafe })).toMatchObject({ town: "Potsdam", approximate: true });
  await staff.call(routes.placeVenue, { params: cafe, body: { position: { lat: 52.45, lng: 13.3 } } });
  await staff.call(routes.joinVenue, { params: mill, body: { intoId: cafe.id } });
  await sync("club", [...feed, on(14, { venueName: "Mill", ...UNPLACED })]);
  expect((await list()).slice(2)).toMatchObject(Array(3).fill({ lat: 52.45, approximate: false }));
  expect(await staff.call(routes.readVenue, { params: cafe })).toMatchObject({ upcoming: 3, spellings: { length: 2 } });
});

test("figures count by week at once, keep the past after a deletion, and are not moved by merges", async () => {
  const { server, sync, ids, staff, member, mark } = await deskScene();
  await sync("club", [on(20), on(21), on(22)]);
  const [id, twinId, lonelyId] = await ids();
  await mark(id);
  await mark(lonelyId);
  await server.addAccount();
  await server.runJob("settle-figures");
  await server.passTime(7 * DAY);
  const [ana, ben] = [await server.addMember(), await server.addMember()];
  await write(ana, (await matchUp(ana, ben, id)).conversationId, "Hello", "Again");
  await markAs(ana, twinId);
  await staff.call(routes.mergeEvent, { params: { id: twinId }, body: { intoId: id } });
  await staff.call(routes.undoMerge, { params: { id: twinId } });
  expect(await staff.call(routes.readFigures)).toMatchObject({ members: 4, signUps: 5, marks: 5, matches: 1 });

  await server.runJob("settle-figures");
  await member.call(routes.deleteAccount);
  await server.runJob("settle-figures");
  const { members, weeks } = await staff.call(routes.readFigures);
  expect([members, ...weeks.slice(-2)]).toEqual([
    3,
    { week: "2030-06-03", signUps: 3, profiles: 2, marks: 2, marksWithPeople: 1, matches: 0, firstMessages: 0 },
    { week: "2030-06-10", signUps: 2, profiles: 2, marks: 3, marksWithPeople: 2, matches: 1, firstMessages: 1 },
  ]);
});

test("a member who was told of two events that then merge has one notice, and dismisses it once", async () => {
  const { sync, ids, mark, patch, staff, member, news } = await deskScene();
  await sync("club", [on(10), on(11)]);
  const [id, intoId] = await ids();
  for (const one of [id, intoId]) {
    await mark(one);
    await patch(one, { startsAt: "2030-06-12 21:00" });
  }
  await staff.call(routes.mergeEvent, { params: { id }, body: { intoId } });
  expect(await news()).toMatchObject([{ event: { id: intoId } }]);
  await member.call(routes.dismissEventNews, { params: (await news())[0] });
  expect(await news()).toEqual([]);
});
