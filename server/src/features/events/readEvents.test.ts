import { routes } from "@meetup/contract";
import ICAL from "ical.js";
import { expect, test } from "vitest";
import { testServer, type TestMember } from "../../../testing";
import { correct } from "../../../testing/catalogue";
import { sql } from "../../infrastructure/database";
import { DAY, HOUR } from "../../infrastructure/time";

const NOW = "2030-06-05T10:00:00.000Z";
const after = (ms: number) => new Date(Date.parse(NOW) + ms);
const read = (member: TestMember, id: string) => member.call(routes.readEvent, { params: { id } });
const mark = (member: TestMember, id: string) =>
  member.call(routes.markEvent, { params: { id }, body: { kind: "going" } });

test("an event shows the member's own mark and nobody else's, and a distance only from a known place", async () => {
  const server = await testServer({ now: NOW });
  const [ana, ben, id] = await Promise.all([server.addMember(), server.addMember(), server.addEvent()]);
  await ana.call(routes.saveLocation, { body: { mode: "city", cityId: "potsdam" } });
  await mark(ana, id);

  expect(await read(ana, id)).toMatchObject({
    interest: { kind: "going", hidden: false },
    interestedCount: 1,
    distanceKm: expect.closeTo(27, 0),
    shareUrl: `${server.url}/e/${id}`,
  });
  expect(await read(ben, id)).toMatchObject({ interest: null, interestedCount: 1, distanceKm: null });
  expect((await ben.refused(routes.readEvent, { params: { id: crypto.randomUUID() } })).status).toBe(404);
  expect((await ben.refused(routes.readEvent, { params: { id: "e1" } })).status).toBe(400);
});

test("an event that was taken down stays only with those who marked it, as unlisted", async () => {
  const server = await testServer({ now: NOW });
  const [ana, ben, id] = await Promise.all([server.addMember(), server.addMember(), server.addEvent()]);
  await mark(ana, id);
  await server.db.run(sql`UPDATE events SET taken_down = true`);

  const { listed, calendarUrl } = await read(ana, id);
  expect(listed).toBe(false);
  expect((await ben.refused(routes.readEvent, { params: { id } })).status).toBe(404);
  expect((await fetch(server.url + calendarUrl)).status).toBe(404);
});

test("each member is told of a move from the plan that they marked", async () => {
  const server = await testServer({ now: NOW });
  const [early, late, id] = await Promise.all([server.addMember(), server.addMember(), server.addEvent()]);
  await mark(early, id);
  await correct(server, id, { title: "Jazz Night II" });
  expect((await read(early, id)).movedFrom).toBeNull();

  await correct(server, id, { start: { startsAt: after(3 * DAY).getTime(), hasTime: true } });
  await mark(late, id);
  expect((await read(late, id)).movedFrom).toBeNull();
  await correct(server, id, { venueName: "Red Hall" });
  expect((await read(early, id)).movedFrom).toMatchObject({
    startsAt: after(DAY).toISOString(),
    venueName: "Blue Hall",
  });
  expect((await read(late, id)).movedFrom).toMatchObject({ startsAt: after(3 * DAY).toISOString() });

  await correct(server, id, { venueName: null });
  expect((await read(late, id)).movedFrom).toBeNull();

  const formerStarts = async () => {
    await server.runJob("forget-event-moves");
    return server.db.many(sql`SELECT FROM event_moves`);
  };
  expect(await formerStarts()).toHaveLength(1);
  expect((await read(early, id)).movedFrom).not.toBeNull();
  await server.passTime(4 * DAY);
  expect(await formerStarts()).toHaveLength(0);
});

test("own events put what is under way or coming first, cancelled or not, and then the past", async () => {
  const server = await testServer({ now: NOW });
  const member = await server.addMember();
  const hours = { "Long ago": 1, Yesterday: 20, Begun: 47, Tonight: 56, Cancelled: 72 };
  for (const [title, hour] of Object.entries(hours)) {
    await mark(member, await server.addEvent({ title, starts_at: after(hour * HOUR) }));
  }
  await server.passTime(DAY);
  for (let day = 10; day < 58; day++) {
    await mark(member, await server.addEvent({ title: "Later", starts_at: after(day * DAY) }));
  }
  await server.addEvent({ title: "Not marked" });
  await server.db.run(sql`UPDATE events SET status = 'cancelled' WHERE title = 'Cancelled'`);
  await server.passTime(DAY);

  const first = await member.call(routes.listOwnEvents);
  const second = await member.call(routes.listOwnEvents, { query: { cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ title, status }) => `${title}: ${status}`)).toEqual([
    "Begun: scheduled",
    "Tonight: scheduled",
    "Cancelled: cancelled",
    ...Array(48).fill("Later: scheduled"),
    "Yesterday: past",
    "Long ago: past",
  ]);
  expect(second.nextCursor).toBeNull();
});

test("the calendar file keeps a provider's text as text, and opens only with its key", async () => {
  const server = await testServer({ now: NOW });
  const member = await server.addMember();
  const title = `Jazz; soul, ${"é".repeat(80)}\rEND:VEVENT`;
  const timed = await read(member, await server.addEvent({ title }));
  const dated = await read(
    member,
    await server.addEvent({ has_time: false, starts_at: "2030-07-01T06:59:00Z", time_zone: "America/Los_Angeles" }),
  );

  const response = await fetch(server.url + timed.calendarUrl);
  expect(response.headers.get("content-type")).toBe("text/calendar; charset=utf-8");
  const [entry, ...others] = ICAL.Component.fromString(await response.text()).getAllSubcomponents("vevent");
  const { summary, location, startDate, duration } = new ICAL.Event(entry);
  expect([summary, location, startDate.toJSDate(), duration.hours, others]).toEqual([
    title.replace("\r", "\n"),
    "Blue Hall, Example Street 12, Berlin",
    after(DAY),
    2,
    [],
  ]);
  expect(await (await fetch(server.url + dated.calendarUrl)).text()).toContain(
    "DTSTART;VALUE=DATE:20300630\r\nDTEND;VALUE=DATE:20300701",
  );
  expect((await fetch(server.url + timed.calendarUrl.replace(timed.id, dated.id))).status).toBe(401);
});
