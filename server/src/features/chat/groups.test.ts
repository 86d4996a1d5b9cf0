import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { testServer, type TestMember } from "../../../testing";
import { addPair, addTrio, allowPush, caughtUp, framesOf, say, wholeHistory } from "../../../testing/chats";
import { mark, matchUp } from "../../../testing/matching";
import { sql } from "../../infrastructure/database";

async function groupIdsOf(member: TestMember) {
  return (await member.call(routes.listConversations)).items.flatMap(({ id, type }) => (type === "group" ? id : []));
}

test("three members talk in a group, which lives on when its creator leaves", async () => {
  const server = await testServer();
  const { ana, ben, cleo, groupId } = await addTrio(server);
  const [anas, bens, cleos] = await Promise.all([ana.connect(), ben.connect(), cleo.connect()]);
  const params = { id: groupId };
  await say(bens, groupId, "Doors at eight");
  expect(await cleos.next("message:new")).toMatchObject({ senderName: "Ben" });
  expect(await cleo.call(routes.readConversation, { params })).toMatchObject({
    name: "Front row",
    memberCount: 3,
    person: null,
  });

  await ana.call(routes.leaveGroup, { params });
  await ana.call(routes.leaveGroup, { params });

  expect(await anas.next("conversation:closed")).toEqual({ conversationId: groupId });
  expect(await bens.next("conversation:changed")).toEqual({ conversationId: groupId });
  await say(cleos, groupId, "Just us");
  anas.send("message:send", { conversationId: groupId, text: "Back" });
  expect(await anas.next("error")).toMatchObject({ code: "conversation_closed" });
  await caughtUp(server, ana, anas);
  expect(framesOf(anas, "message:new")).toMatchObject([{ text: "Doors at eight" }]);
  expect(await groupIdsOf(ana)).toEqual([]);
  expect(await ben.call(routes.readConversation, { params })).toMatchObject({
    members: [{ id: cleo.id }],
    readOnly: false,
  });
});

test("only matches who are going, and not hiding, can be picked", async () => {
  const server = await testServer();
  const { ana, ben, eventId, chatId } = await addPair(server);
  const [interested, unmatched, hiding] = await Promise.all([
    server.addMember(),
    server.addMember(),
    server.addMember(),
  ]);
  await matchUp(ana, interested, eventId);
  await mark(interested, eventId, { kind: "interested" });
  await mark(unmatched, eventId);
  await matchUp(ana, hiding, await server.addEvent());
  await mark(hiding, eventId, { hidden: true });

  expect((await ana.call(routes.listGroupCandidates, { params: { id: eventId } })).items).toMatchObject([
    { id: ben.id },
  ]);
  const answers = [];
  for (const id of [interested.id, unmatched.id, hiding.id, ana.id, crypto.randomUUID()]) {
    answers.push(await ana.refused(routes.createGroup, { body: { eventId, name: "Us", memberIds: [ben.id, id] } }));
  }
  expect(answers[0]).toMatchObject({ status: 403, fields: { memberIds: expect.any(String) } });
  expect(answers).toEqual(Array(5).fill(answers[0]));
  expect(await groupIdsOf(ben)).toEqual([]);
  expect(await ana.refused(routes.leaveGroup, { params: { id: chatId } })).toMatchObject({ code: "conflict" });
});

test("a group needs a name, 2 to 9 others, a creator who is going and an event that is on", async () => {
  const server = await testServer();
  const { ana, ben, cleo, eventId } = await addTrio(server);
  const valid = { eventId, name: "Second row", memberIds: [ben.id, cleo.id] };
  const refused = (change: object) => ana.refused(routes.createGroup, { body: { ...valid, ...change } });

  expect((await refused({ name: "  " })).fields).toHaveProperty("name");
  for (const memberIds of [[ben.id], [ben.id, ben.id], Array.from({ length: 10 }, () => crypto.randomUUID())]) {
    expect(await refused({ memberIds })).toMatchObject({ status: 400, fields: { memberIds: expect.any(String) } });
  }
  expect(await refused({ eventId: crypto.randomUUID() })).toMatchObject({ code: "not_found" });
  await mark(ana, eventId, { kind: "interested" });
  expect(await refused({})).toMatchObject({ code: "interest_required" });
  await server.db.run(sql`UPDATE events SET status = 'cancelled'`);
  expect(await refused({})).toMatchObject({ code: "event_cancelled" });
});

test("asking twice for the same group makes one, and its members hear of it", async () => {
  const server = await testServer();
  const { ana, ben, cleo, eventId } = await addTrio(server);
  const socket = await cleo.connect();
  const body = { eventId, name: "Second row", memberIds: [cleo.id, ben.id] };

  const [one, two] = await Promise.all([
    ana.call(routes.createGroup, { body }),
    ana.call(routes.createGroup, { body }),
  ]);

  expect(two).toEqual(one);
  expect(await socket.next("conversation:changed")).toEqual({ conversationId: one.id });
  expect(await groupIdsOf(cleo)).toHaveLength(2);
});

test.each(["creator", "guest"])("when the %s blocks the other, the guest leaves the group", async (blocker) => {
  const server = await testServer();
  const { ana, ben, cleo, groupId } = await addTrio(server);
  const [from, to] = blocker === "creator" ? [ana, ben] : [ben, ana];

  await from.call(routes.block, { params: { userId: to.id } });

  expect(await Promise.all([ana, ben, cleo].map(groupIdsOf))).toEqual([[groupId], [], [groupId]]);
});

test("in a third person's group a block hides each from the other, and only the blocker is told", async () => {
  const server = await testServer();
  const { ana, ben, cleo, groupId } = await addTrio(server);
  await Promise.all([allowPush(ben), allowPush(cleo)]);
  await ben.call(routes.block, { params: { userId: cleo.id } });
  const [anas, bens, cleos] = await Promise.all([ana.connect(), ben.connect(), cleo.connect()]);

  const first = await say(anas, groupId, "From Ana");
  await say(bens, groupId, "From Ben");
  await say(cleos, groupId, "From Cleo");

  for (const [member, socket, own, blockedNames] of [
    [ben, bens, "From Ben", ["Cleo"]],
    [cleo, cleos, "From Cleo", []],
  ] as const) {
    await caughtUp(server, member, socket);
    expect(framesOf(socket, "message:new")).toMatchObject([{ text: "From Ana" }, { text: own }]);
    expect(framesOf(socket, "push")).toMatchObject([{ body: "Ana: From Ana" }]);
    expect(await wholeHistory(member, groupId, first.id)).toMatchObject([{ text: own }]);
    expect(await member.call(routes.readConversation, { params: { id: groupId } })).toMatchObject({
      members: [{ id: ana.id }],
      memberCount: 2,
      unreadCount: 1,
      lastMessage: { text: own },
      blockedNames,
    });
  }
  expect(await wholeHistory(ana, groupId)).toHaveLength(3);
});

test("a suspended member and their messages vanish from a group, and a deleted one's stay as Deleted user", async () => {
  const server = await testServer();
  const { ana, ben, cleo, groupId } = await addTrio(server);
  await say(await ben.connect(), groupId, "From Ben");
  await say(await cleo.connect(), groupId, "From Cleo");

  await server.db.run(sql`UPDATE users SET status = 'suspended' WHERE id = ${ben.id}`);
  await cleo.call(routes.deleteAccount);

  expect(await wholeHistory(ana, groupId)).toMatchObject([{ senderName: "Deleted user", text: "From Cleo" }]);
  expect(await ana.call(routes.readConversation, { params: { id: groupId } })).toMatchObject({
    members: [],
    unreadCount: 1,
  });
});

test.each(["blocker", "blocked"])("a block still hides the %s member's messages once they are deleted", async (who) => {
  const server = await testServer();
  const { ana, ben, cleo, groupId } = await addTrio(server);
  await ben.call(routes.block, { params: { userId: cleo.id } });
  const [gone, remaining] = who === "blocker" ? [ben, cleo] : [cleo, ben];
  await say(await gone.connect(), groupId, "I am by the bar");

  await gone.call(routes.deleteAccount);

  expect(await wholeHistory(remaining, groupId)).toEqual([]);
  expect(await remaining.call(routes.readConversation, { params: { id: groupId } })).toMatchObject({
    lastMessage: null,
    unreadCount: 0,
  });
  expect(await wholeHistory(ana, groupId)).toMatchObject([{ senderName: "Deleted user" }]);
});

test("a listed group names its members and creator, less those whom a block hides", async () => {
  const server = await testServer();
  const { ana, ben, cleo, groupId } = await addTrio(server);
  const asSeenBy = async (member: TestMember) =>
    (await member.call(routes.listConversations)).items.find(({ id }) => id === groupId);
  expect(await asSeenBy(cleo)).toMatchObject({ createdBy: ana.id, memberIds: [ana.id, ben.id, cleo.id].sort() });

  await ben.call(routes.block, { params: { userId: cleo.id } });

  expect(await asSeenBy(cleo)).toMatchObject({ memberIds: [ana.id, cleo.id].sort() });
});

test("those who are added are told by whom, and everyone is told who left, but never of a block", async () => {
  const server = await testServer();
  const [{ ana, ben, eventId }, cleo] = await Promise.all([addPair(server), server.addMember({ displayName: "Cleo" })]);
  await Promise.all([matchUp(ana, cleo, eventId), allowPush(ben), allowPush(cleo, { group: false })]);
  const [bens, cleos] = await Promise.all([ben.connect(), cleo.connect()]);
  const params = await ana.call(routes.createGroup, { body: { eventId, name: "Trio", memberIds: [ben.id, cleo.id] } });
  const seenBy = (member: TestMember) => member.call(routes.readConversation, { params });

  await Promise.all([caughtUp(server, ben, bens), caughtUp(server, cleo, cleos)]);
  expect(framesOf(bens, "push")).toMatchObject([
    { kind: "group", title: "Trio", body: "Ana added you to this group." },
  ]);
  expect(framesOf(cleos, "push")).toEqual([]);
  expect([await seenBy(ana), await seenBy(ben)]).toMatchObject([
    { opened: true },
    { opened: false, creatorName: "Ana" },
  ]);
  await ben.call(routes.markRead, { params, body: {} });
  expect(await seenBy(ben)).toMatchObject({ opened: true, departures: [] });

  await cleo.call(routes.block, { params: { userId: ben.id } });
  await cleo.call(routes.leaveGroup, { params });
  expect((await seenBy(ana)).departures).toMatchObject([{ id: cleo.id, displayName: "Cleo" }]);
  expect((await seenBy(ben)).departures).toEqual([]);
});

test("a chat's version changes with what its old messages would show, and with nothing else", async () => {
  const server = await testServer();
  const { ana, ben, cleo, groupId } = await addTrio(server);
  const params = { id: groupId };
  let known = "";
  const hasChanged = async () => known !== (known = (await ben.call(routes.listMessages, { params })).version);
  await hasChanged();

  await say(await cleo.connect(), groupId, "Hello");
  await cleo.call(routes.leaveGroup, { params });
  expect(await hasChanged()).toBe(false);
  for (const change of [
    () => ben.call(routes.block, { params: { userId: cleo.id } }),
    () => ben.call(routes.unblock, { params: { userId: cleo.id } }),
    () => server.db.run(sql`UPDATE messages SET text = 'Removed'`),
    () => ana.call(routes.changeProfile, { body: { displayName: "Anna" } }),
    () => cleo.call(routes.deleteAccount),
  ]) {
    await change();
    expect(await hasChanged(), String(change)).toBe(true);
  }
});

test("when a member who lost their last photo adds one, their chats are told to open again", async () => {
  const server = await testServer();
  const { ana, ben, chatId } = await addPair(server);
  await server.db.run(sql`UPDATE profiles SET photo_ids = '{}' WHERE user_id = ${ben.id}`);
  const anas = await ana.connect();
  expect(await ana.refused(routes.readConversation, { params: { id: chatId } })).toMatchObject({ status: 409 });

  await ben.call(routes.changeProfile, { body: { photoIds: ben.profile.photoIds } });

  expect(await anas.next("conversation:changed")).toEqual({ conversationId: chatId });
  expect(await ana.call(routes.readConversation, { params: { id: chatId } })).toMatchObject({ name: "Ben" });
});
