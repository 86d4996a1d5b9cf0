import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { testServer } from "../../../testing";
import { decide, mark, matchUp, wholeDeck } from "../../../testing/matching";
import { block, matchedPair, unblock } from "../../../testing/safety";

test("a block ends the match and hides each from the other, and only the blocker has a trace of it", async () => {
  const server = await testServer();
  const { ada, ben, conversationId } = await matchedPair(server);
  const otherEvent = await server.addEvent();
  await Promise.all([mark(ada, otherEvent), mark(ben, otherEvent)]);
  const bensPhone = await ben.connect();

  await block(ada, ben);
  await block(ada, ben);

  expect(await bensPhone.next("conversation:closed")).toEqual({ conversationId });
  for (const [viewer, other] of [
    [ada, ben],
    [ben, ada],
  ] as const) {
    expect((await viewer.call(routes.listMatches)).items).toEqual([]);
    expect((await viewer.call(routes.listConversations)).items).toEqual([]);
    expect(await wholeDeck(viewer, otherEvent)).toEqual([]);
    expect(await viewer.refused(routes.readPhoto, { params: { id: other.profile.photoIds[0] } })).toMatchObject({
      status: 404,
    });
  }
  expect((await ada.call(routes.listBlocks)).items).toEqual([{ id: ben.id, displayName: "Ben" }]);
  expect((await ben.call(routes.listBlocks)).items).toEqual([]);
  expect(bensPhone.frames.map(({ type }) => type)).toEqual(["conversation:closed"]);
});

test("unblocking restores no match or like, and does not lift the other's block", async () => {
  const server = await testServer();
  const { ada, ben } = await matchedPair(server);
  const otherEvent = await server.addEvent();
  await Promise.all([mark(ada, otherEvent), mark(ben, otherEvent), block(ada, ben), block(ben, ada)]);

  await unblock(ada, ben);
  expect((await ada.call(routes.listBlocks)).items).toEqual([]);
  expect(await wholeDeck(ada, otherEvent)).toEqual([]);

  await unblock(ben, ada);
  expect(await wholeDeck(ada, otherEvent)).toEqual([ben.id]);
  expect((await ada.call(routes.listMatches)).items).toEqual([]);
  expect(await decide(ada, "like", ben, otherEvent)).toBeNull();
});

test("after a block, each leaves the groups that the other created", async () => {
  const server = await testServer();
  const { ada, ben, eventId } = await matchedPair(server);
  const cleo = await server.addMember();
  await matchUp(ada, cleo, eventId);
  await matchUp(ben, cleo, eventId);
  await ada.call(routes.createGroup, { body: { eventId, name: "Ada's", memberIds: [ben.id, cleo.id] } });
  await ben.call(routes.createGroup, { body: { eventId, name: "Ben's", memberIds: [ada.id, cleo.id] } });

  await block(ada, ben);

  const groupsOf = async (member: typeof ada) =>
    (await member.call(routes.listConversations)).items.flatMap(({ type, name }) => (type === "group" ? name : []));
  expect(await groupsOf(ada)).toEqual(["Ada's"]);
  expect(await groupsOf(ben)).toEqual(["Ben's"]);
});

test("a block covers the person's +tag accounts, old and new, without listing them", async () => {
  const server = await testServer();
  const { ada, ben, eventId } = await matchedPair(server);
  const older = await server.addMember({ email: "ben+older@example.org", displayName: "Benjamin" });
  await matchUp(ada, older, eventId);

  await block(ada, ben);
  const newer = await server.addMember({ email: "ben+newer@example.org" });
  await mark(newer, eventId);

  expect((await ada.call(routes.listMatches)).items).toEqual([]);
  expect(await wholeDeck(ada, eventId)).toEqual([]);
  expect(await wholeDeck(newer, eventId)).not.toContain(ada.id);
  expect((await ada.call(routes.listBlocks)).items).toEqual([{ id: ben.id, displayName: "Ben" }]);

  await unblock(ada, ben);
  expect(await wholeDeck(ada, eventId)).toEqual([newer.id]);
});

test("a block outlives the blocked account, and can still be lifted", async () => {
  const server = await testServer();
  const { ada, ben, eventId } = await matchedPair(server);
  await block(ada, ben);
  await ben.call(routes.deleteAccount);
  const returned = await server.addMember({ email: ben.email, displayName: "Someone New" });
  await mark(returned, eventId);

  expect(await wholeDeck(ada, eventId)).toEqual([]);
  const [listed] = (await ada.call(routes.listBlocks)).items;
  expect(listed!.displayName).toBe("Deleted user");
  expect([ben.id, returned.id]).not.toContain(listed!.id);

  await unblock(ada, listed!);
  expect(await wholeDeck(ada, eventId)).toEqual([returned.id]);
});

test("a sign-up that races a block is blocked all the same", async () => {
  const server = await testServer();
  const { ada, eventId } = await matchedPair(server);
  for (let round = 0; round < 8; round++) {
    const first = await server.addAccount(`person${round}@example.org`);
    const [second] = await Promise.all([
      server.addMember({ email: `person${round}+2@example.org` }),
      block(ada, first),
    ]);
    await mark(second, eventId);
  }
  expect(await wholeDeck(ada, eventId)).toEqual([]);
});

test("blocking oneself or nobody is refused, and the list pages", async () => {
  const server = await testServer();
  const ada = await server.addMember();
  expect(await ada.refused(routes.block, { params: { userId: ada.id } })).toMatchObject({ status: 400 });
  expect(await ada.refused(routes.block, { params: { userId: crypto.randomUUID() } })).toMatchObject({ status: 404 });

  for (let count = 0; count < 101; count++) await block(ada, await server.addAccount());
  const first = await ada.call(routes.listBlocks);
  const second = await ada.call(routes.listBlocks, { query: { cursor: first.nextCursor! } });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(101);
  expect(second.nextCursor).toBeNull();
  expect(await ada.refused(routes.listBlocks, { query: { cursor: "-1" } })).toMatchObject({ status: 400 });
});
