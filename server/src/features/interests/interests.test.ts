import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { testServer } from "../../../testing";
import { mark } from "../../../testing/matching";
import { sql } from "../../infrastructure/database";
import { DAY, HOUR } from "../../infrastructure/time";

const going = (id: string) => ({ params: { id }, body: { kind: "going" } });

test("acceptance 4: People going opens with a mark, and closes without it", async () => {
  const server = await testServer();
  const [ada, id] = [await server.addMember(), await server.addEvent()];
  const closed = { status: 403, code: "interest_required" };
  expect(await ada.refused(routes.listPeople, { params: { id } })).toMatchObject(closed);
  await mark(ada, id, { kind: "interested" });
  expect(await ada.call(routes.listPeople, { params: { id } })).toMatchObject({ items: [] });
  await ada.call(routes.unmarkEvent, { params: { id } });
  await ada.call(routes.unmarkEvent, { params: { id } });
  expect(await ada.refused(routes.listPeople, { params: { id } })).toMatchObject(closed);
});

test("changing the kind keeps the choice to hide", async () => {
  const server = await testServer();
  const [ada, id] = [await server.addMember(), await server.addEvent()];
  await mark(ada, id, { kind: "interested", hidden: true });
  expect(await mark(ada, id, { kind: "going" })).toEqual({ kind: "going", hidden: true });
  expect(await mark(ada, id, { hidden: false })).toEqual({ kind: "going", hidden: false });
});

test("a mark that is removed and made again keeps its hiding, until the member says otherwise", async () => {
  const server = await testServer();
  const [ada, id, other] = [await server.addMember(), await server.addEvent(), await server.addEvent()];
  const remake = async (body = {}) => {
    await ada.call(routes.unmarkEvent, { params: { id } });
    return (await mark(ada, id, body)).hidden;
  };
  await mark(ada, id, { hidden: true });
  expect([await remake(), await remake(), (await mark(ada, other)).hidden]).toEqual([true, true, false]);
  expect([await remake({ hidden: false }), await remake()]).toEqual([false, false]);
});

test("an event takes marks until a day after its start, unless it is cancelled or taken down", async () => {
  const server = await testServer({ now: "2030-06-01T12:00:00Z" });
  const ada = await server.addMember();
  const begun = await server.addEvent({ starts_at: "2030-05-31T13:00:00Z", listed: false });
  await mark(ada, begun);
  await server.passTime(HOUR);

  const codeFor = async (id: string) => (await ada.refused(routes.markEvent, going(id))).code;
  expect(await codeFor(begun)).toBe("event_past");
  expect(await codeFor(await server.addEvent({ status: "cancelled" }))).toBe("event_cancelled");
  expect(await codeFor(await server.addEvent({ taken_down: true }))).toBe("not_found");
  expect(await codeFor(crypto.randomUUID())).toBe("not_found");
  await ada.call(routes.unmarkEvent, { params: { id: begun } });
  expect(await server.db.many(sql`SELECT FROM event_interests`)).toEqual([]);
});

test("the 51st new mark of a day is refused, while existing marks can still be changed; a new account gains nothing", async () => {
  const server = await testServer();
  const ada = await server.addMember({ email: "ada@example.org" });
  const later = { starts_at: new Date(Date.now() + 10 * DAY) };
  const [last, ...ids] = await Promise.all(Array.from({ length: 51 }, () => server.addEvent(later)));
  for (const id of ids) await mark(ada, id);

  expect(await ada.refused(routes.markEvent, going(last))).toMatchObject({
    status: 429,
    message: expect.stringContaining("50"),
  });
  expect(await mark(ada, ids[0], { hidden: true })).toMatchObject({ hidden: true });
  await ada.call(routes.deleteAccount);
  const again = await server.addMember({ email: "ada+new@example.org" });
  expect(await again.refused(routes.markEvent, going(last))).toMatchObject({ status: 429 });
  await server.passTime(DAY);
  expect(await mark(again, last)).toMatchObject({ kind: "going" });
});

test("a member under review or without a photo is neither counted nor let into the deck", async () => {
  const server = await testServer();
  const [ada, id] = [await server.addMember(), await server.addEvent()];
  await mark(ada, id);
  const countAndAccess = async () => [
    (await ada.call(routes.readEvent, { params: { id } })).interestedCount,
    (await ada.send(routes.listPeople, { params: { id } })).status,
  ];
  await server.db.run(sql`UPDATE users SET under_review = true`);
  expect(await countAndAccess()).toEqual([0, 403]);
  await server.db.run(sql`UPDATE users SET under_review = false`);
  expect(await countAndAccess()).toEqual([1, 200]);
  await server.db.run(sql`UPDATE profiles SET photo_ids = '{}'`);
  expect(await countAndAccess()).toEqual([0, 403]);
});
