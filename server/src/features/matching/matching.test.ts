import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { testServer, WAITING_AT_LOCKS } from "../../../testing";
import { merge } from "../../../testing/catalogue";
import { addCrowd } from "../../../testing/crowd";
import { decide, mark, matchUp, wholeDeck } from "../../../testing/matching";
import { sql } from "../../infrastructure/database";
import { DAY, MINUTE } from "../../infrastructure/time";

async function twoAtAnEvent() {
  const server = await testServer();
  const [eventId, ada, ben] = await Promise.all([
    server.addEvent(),
    server.addMember({ displayName: "Ada" }),
    server.addMember({ displayName: "Ben", tags: ["jazz", "dogs", "wine"] }),
  ]);
  await Promise.all([mark(ada, eventId), mark(ben, eventId)]);
  return { server, eventId, ada, ben };
}

const matchesOf = async (member, query = {}) => (await member.call(routes.listMatches, { query })).items;

test("a mutual like makes one match, which both hear of and both list", async () => {
  const { eventId, ada, ben } = await twoAtAnEvent();
  const [adaSocket, benSocket] = await Promise.all([ada.connect(), ben.connect()]);
  expect(await wholeDeck(ada, eventId)).toEqual([ben.id]);
  expect(await decide(ben, "like", ada, eventId)).toBeNull();
  const match = (await decide(ada, "like", ben, eventId))!;

  expect(match).toMatchObject({
    eventId,
    event: { title: "Jazz Night" },
    person: { id: ben.id, sharedTags: ["jazz"] },
  });
  expect(await adaSocket.next("match:new")).toEqual(match);
  const bensMatch = await benSocket.next("match:new");
  expect(bensMatch).toMatchObject({ id: match.id, conversationId: match.conversationId, person: { id: ada.id } });
  expect(await matchesOf(ada)).toEqual([match]);
  expect(await matchesOf(ben)).toEqual([bensMatch]);
});

test("unmatching closes the chat for both, and the two never meet again on that event", async () => {
  const { eventId, ada, ben } = await twoAtAnEvent();
  const { id, conversationId } = await matchUp(ada, ben, eventId);
  const sockets = await Promise.all([ada.connect(), ben.connect()]);
  await ada.call(routes.unmatch, { params: { id } });

  for (const socket of sockets) expect(await socket.next("conversation:closed")).toEqual({ conversationId });
  for (const member of [ada, ben]) {
    expect(await matchesOf(member)).toEqual([]);
    expect(await wholeDeck(member, eventId)).toEqual([]);
  }
  await decide(ada, "like", ben, eventId);
  expect(await decide(ben, "like", ada, eventId)).toBeNull();
});

test("on another event, an unmatched pair needs two new likes, and a repeated unmatch leaves those alone", async () => {
  const { server, eventId, ada, ben } = await twoAtAnEvent();
  const first = await matchUp(ada, ben, eventId);
  await ben.call(routes.unmatch, { params: { id: first.id } });
  const nextEvent = await server.addEvent();
  await Promise.all([mark(ada, nextEvent), mark(ben, nextEvent)]);

  expect(await decide(ada, "like", ben, nextEvent)).toBeNull();
  await ben.call(routes.unmatch, { params: { id: first.id } });
  const second = (await decide(ben, "like", ada, nextEvent))!;
  await ada.call(routes.unmatch, { params: { id: first.id } });
  expect(second.conversationId).not.toBe(first.conversationId);
  expect(await matchesOf(ben)).toEqual([second]);
});

test.each(["like", "pass"] as const)(
  "a one-sided %s shows in nothing that the other person can ask or hear",
  async (decision) => {
    const { server, eventId, ada, ben } = await twoAtAnEvent();
    const toggles = { match: true, message: true, group: true, eventReminder: true };
    await ben.call(routes.saveNotifications, { body: { ...toggles, pushToken: "token" } });
    const socket = await ben.connect();
    const params = { id: eventId };
    const everything = () =>
      Promise.all([
        ben.call(routes.listPeople, { params }),
        ben.call(routes.readEvent, { params }),
        ben.call(routes.readPerson, { params: { id: ada.id } }),
        ben.call(routes.readAccount),
        ben.call(routes.listMatches),
        ben.call(routes.listConversations),
        ben.call(routes.exportAccount).then((data) => ({ ...data, exportedAt: null })),
      ]);
    await ben.call(routes.listPeople, { params });
    const before = await everything();

    await decide(ada, decision, ben, eventId);
    expect(await everything()).toEqual(before);
    // Frames arrive in order, so any about the swipe would come before this one.
    await server.announce([ben.id], { type: "event:changed", data: { eventId } });
    await socket.next("event:changed");
    expect(socket.frames.map(({ type }) => type)).toEqual(["event:changed"]);
    expect(await server.db.many(sql`SELECT FROM mail_queue`)).toEqual([]);
  },
);

test("a resent like answers with the same match, and a changed mind changes nothing", async () => {
  const { server, eventId, ada, ben } = await twoAtAnEvent();
  const match = await matchUp(ada, ben, eventId);
  expect(await decide(ben, "like", ada, eventId)).toEqual(match);
  expect(await decide(ben, "pass", ada, eventId)).toBeNull();
  expect(await matchesOf(ben)).toEqual([match]);
  expect(await server.db.many(sql`SELECT decision FROM swipes`)).toEqual([{ decision: "like" }, { decision: "like" }]);
});

test("a correction replaces a swipe whose reply was lost, but never a match", async () => {
  const { eventId, ada, ben } = await twoAtAnEvent();
  const correct = async (member, other, decision) =>
    (
      await member.call(routes.swipe, {
        params: { id: eventId },
        body: { toUserId: other.id, decision, correction: true },
      })
    ).match;
  await decide(ada, "like", ben, eventId);
  await correct(ada, ben, "pass");
  expect(await decide(ben, "like", ada, eventId)).toBeNull();

  const match = await correct(ada, ben, "like");
  await correct(ada, ben, "pass");
  expect(await matchesOf(ada)).toEqual([match]);
  expect(await correct(ada, ben, "like")).toEqual(match);
});

test("a match is unseen for each member, until one of their devices has shown it", async () => {
  const { server, eventId, ada, ben } = await twoAtAnEvent();
  await decide(ada, "like", ben, eventId);
  const params = { id: (await decide(ben, "like", ada, eventId))!.id };
  expect(await matchesOf(ben, { unseen: true })).toMatchObject([params]);
  await ben.call(routes.markMatchSeen, { params });
  expect(await matchesOf(ben, { unseen: true })).toEqual([]);
  expect(await matchesOf(ada, { unseen: true })).toMatchObject([params]);
  await ada.call(routes.markMatchSeen, { params });
  expect(await matchesOf(ada, { unseen: true })).toEqual([]);

  const stranger = await server.addMember();
  expect(await stranger.refused(routes.markMatchSeen, { params })).toMatchObject({ status: 404 });
  expect(await stranger.refused(routes.unmatch, { params })).toMatchObject({ status: 404 });
  expect(await matchesOf(ada)).toHaveLength(1);
});

test("matches come in pages, each once, even when all were made in the same instant", async () => {
  // All of them wait for one member's lock.
  const server = await testServer({ ...WAITING_AT_LOCKS, now: "2030-06-01T12:00:00Z" });
  const eventId = await server.addEvent();
  const [ada, ...others] = await addCrowd(server, eventId, 56);
  await Promise.all(others.map((other) => matchUp(ada, other, eventId)));
  const first = await ada.call(routes.listMatches);
  await ada.call(routes.unmatch, { params: { id: first.items.at(-1)!.id } });
  const second = await ada.call(routes.listMatches, { query: { cursor: first.nextCursor! } });

  expect([first.items.length, second.nextCursor]).toEqual([50, null]);
  expect([...first.items, ...second.items].map(({ person }) => person.id).sort()).toEqual(
    others.map(({ id }) => id).sort(),
  );
  expect(await ada.refused(routes.listMatches, { query: { cursor: "x" } })).toMatchObject({
    fields: { cursor: expect.any(String) },
  });
});

test("a bad swipe names its field, and one on a stranger answers as any other", async () => {
  const { server, eventId, ada, ben } = await twoAtAnEvent();
  const refusal = (body) => ada.refused(routes.swipe, { params: { id: eventId }, body });
  expect(await refusal({ toUserId: ben.id, decision: "maybe" })).toMatchObject({
    status: 400,
    fields: { decision: "The decision is like or pass." },
  });
  expect(await refusal({ toUserId: "ben", decision: "like" })).toMatchObject({
    status: 400,
    fields: { toUserId: expect.any(String) },
  });
  expect(await refusal({ toUserId: ada.id, decision: "like" })).toMatchObject({
    status: 400,
    fields: { toUserId: expect.any(String) },
  });
  expect(await decide(ada, "like", { id: crypto.randomUUID() }, eventId)).toBeNull();
  expect(await decide(ada, "like", await server.addMember(), eventId)).toBeNull();
  expect(await server.db.many(sql`SELECT FROM swipes`)).toEqual([]);
});

test("the 301st swipe of a minute is refused and not stored", async () => {
  const server = await testServer({ now: "2030-06-01T12:00:00Z" });
  const eventId = await server.addEvent();
  const [ada, ben, cleo] = await addCrowd(server, eventId, 3);
  for (let swipes = 0; swipes < 300; swipes++) await decide(ada, "pass", ben, eventId);
  const oneMore = { params: { id: eventId }, body: { toUserId: cleo.id, decision: "like" } };
  expect(await ada.refused(routes.swipe, oneMore)).toMatchObject({
    status: 429,
    message: expect.stringContaining("300"),
  });
  expect(await wholeDeck(ada, eventId)).toEqual([cleo.id]);
  await server.passTime(MINUTE);
  await decide(ada, "like", cleo, eventId);
  expect(await wholeDeck(ada, eventId)).toEqual([]);
});

test("a pass lapses after exactly 30 days, and is then forgotten", async () => {
  const server = await testServer({ now: "2030-06-01T12:00:00Z" });
  const eventId = await server.addEvent({ starts_at: "2030-09-01T12:00:00Z" });
  const [ada, ben] = await addCrowd(server, eventId, 2);
  await decide(ada, "pass", ben, eventId);
  await decide(ben, "like", ada, eventId);
  await server.passTime(30 * DAY - 1);
  await server.runJob("forget-lapsed-passes");
  expect(await wholeDeck(ada, eventId)).toEqual([]);
  await server.passTime(1);
  expect(await wholeDeck(ada, eventId)).toEqual([ben.id]);
  await server.runJob("forget-lapsed-passes");
  expect(await server.db.many(sql`SELECT decision FROM swipes`)).toEqual([{ decision: "like" }]);
});

test("a merge moves marks, likes, matches and unmatches, and hiding wins", async () => {
  const server = await testServer();
  const [copy, kept] = [await server.addEvent(), await server.addEvent()];
  const [ada, ben, cleo, dev] = await addCrowd(server, copy, 4);
  const match = await matchUp(ada, ben, copy);
  await ada.call(routes.unmatch, { params: { id: (await matchUp(ada, cleo, copy)).id } });
  await mark(dev, copy, { hidden: true });
  await decide(dev, "like", ben, copy);
  await mark(dev, kept, { kind: "interested" });
  await merge(server, copy, kept);

  expect(await matchesOf(ada)).toMatchObject([{ id: match.id, eventId: kept }]);
  expect(await ada.call(routes.readConversation, { params: { id: match.conversationId } })).toMatchObject({
    eventId: kept,
  });
  expect(await wholeDeck(ada, kept)).toEqual([]);
  expect((await wholeDeck(ben, kept)).sort()).toEqual([cleo.id, dev.id].sort());
  expect(await dev.call(routes.readEvent, { params: { id: kept } })).toMatchObject({
    interest: { kind: "going", hidden: true },
    interestedCount: 3,
  });
  expect(await server.db.one(sql`SELECT interested_count FROM events WHERE id = ${copy}`)).toEqual({
    interested_count: 0,
  });
});
