import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { testServer } from "../../../testing";
import { decide, mark, matchUp, wholeDeck } from "../../../testing/matching";
import { act, block, matchedPair, report, write } from "../../../testing/safety";
import { DAY } from "../../infrastructure/time";

test("a report reaches the queue with the messages as they were, and its target hears nothing", async () => {
  const server = await testServer();
  const { ada, ben, moderator, conversationId } = await matchedPair(server);
  await write(ada, conversationId, "Hello");
  await write(ben, conversationId, "Something rude");
  const before = await ben.call(routes.exportAccount);

  const id = await report(ada, ben, { note: " He was rude.\r\nTwice. ", conversationId });

  expect(await ben.call(routes.exportAccount)).toEqual(before);
  await write(ben, conversationId, "Written later");
  expect((await moderator.call(routes.listReports)).items).toMatchObject([
    {
      id,
      status: "open",
      reason: "harassment",
      note: "He was rude.\nTwice.",
      reporterId: ada.id,
      reporter: { displayName: "Ada" },
      targetId: ben.id,
      target: {
        displayName: "Ben",
        bio: "Plays the tuba.",
        standing: "active",
        photos: [{ url: ben.profile.photos[0] }],
      },
      evidence: [
        { senderName: "Ada", text: "Hello", fromTarget: false },
        { senderName: "Ben", text: "Something rude", fromTarget: true, removed: false },
      ],
    },
  ]);
});

test("evidence from a group is only the two members' last 50 messages each, up to when the reporter left", async () => {
  const server = await testServer();
  const { ada, ben, moderator, eventId } = await matchedPair(server);
  const cleo = await server.addMember();
  await matchUp(ada, cleo, eventId);
  const group = await ada.call(routes.createGroup, { body: { eventId, name: "Trio", memberIds: [ben.id, cleo.id] } });
  await write(ben, group.id, "Early and rude");
  await write(ada, group.id, "From a bystander");
  const replies = Array.from({ length: 51 }, (_, place) => `Reply ${place}`);
  await write(cleo, group.id, ...replies);
  await cleo.call(routes.leaveGroup, { params: group });
  await server.passTime(1000);
  await write(ben, group.id, "After she left");

  const id = await report(cleo, ben, { conversationId: group.id });

  const { evidence } = await moderator.call(routes.readReport, { params: { id } });
  expect(evidence.map(({ text }) => text)).toEqual(["Early and rude", ...replies.slice(1)]);
});

test("only someone whom the reporter could have seen can be reported, and only with a chat of the two", async () => {
  const server = await testServer();
  const { ada, ben, eventId, conversationId } = await matchedPair(server);
  const [elsewhere, hiding, shown, passed] = await Promise.all([
    server.addMember(),
    server.addMember(),
    server.addMember(),
    server.addMember(),
  ]);
  await Promise.all([mark(hiding, eventId, { hidden: true }), mark(shown, eventId), mark(passed, eventId)]);
  await decide(ada, "pass", passed, eventId);
  await passed.call(routes.unmarkEvent, { params: { id: eventId } });
  await block(shown, ada);
  await block(ada, elsewhere);
  const refusal = (targetId: string, more = {}) =>
    ada.refused(routes.report, { body: { targetId, reason: "spam", ...more } });

  const ofNobody = await refusal(crypto.randomUUID());
  expect(ofNobody.status).toBe(404);
  expect(await refusal(elsewhere.id)).toEqual(ofNobody);
  expect(await refusal(hiding.id)).toEqual(ofNobody);
  expect(await refusal(ada.id)).toMatchObject({ status: 400 });
  expect((await refusal(shown.id, { conversationId })).fields).toHaveProperty("conversationId");
  expect((await refusal(ben.id, { note: "x".repeat(501) })).fields).toHaveProperty("note");
  await report(ada, shown, { note: "🎷".repeat(500) });
  await report(ada, passed);
});

test("someone who unmatched, blocked or left is listed by name, event and times, and can be reported", async () => {
  const server = await testServer();
  const { ada, ben, moderator, eventId, matchId, conversationId } = await matchedPair(server);
  const [cleo, dev] = await Promise.all([server.addMember(), server.addMember()]);
  await matchUp(ada, cleo, eventId);
  await matchUp(ada, dev, eventId);
  const group = await ada.call(routes.createGroup, { body: { eventId, name: "Trio", memberIds: [cleo.id, dev.id] } });
  await write(ben, conversationId, "Parting shot");
  expect((await ada.call(routes.listPastMatches)).items).toEqual([]);

  await ben.call(routes.unmatch, { params: { id: matchId } });
  await block(ben, ada);
  await ben.call(routes.unmarkEvent, { params: { id: eventId } });
  await dev.call(routes.leaveGroup, { params: group });

  const { items } = await ada.call(routes.listPastMatches);
  const when = {
    event: expect.objectContaining({ title: "Jazz Night" }),
    createdAt: expect.any(String),
    endedAt: expect.any(String),
    blocked: false,
  };
  expect(items).toEqual([
    { targetId: dev.id, displayName: "Sample", conversationId: group.id, inGroup: true, ...when },
    { targetId: ben.id, displayName: "Ben", conversationId, inGroup: false, ...when },
  ]);
  const id = await report(ada, ben, { conversationId });
  expect((await moderator.call(routes.readReport, { params: { id } })).evidence).toMatchObject([
    { text: "Parting shot" },
  ]);
});

test("the eleventh report of a day is refused, even when they are sent at once, and hides nobody", async () => {
  const server = await testServer();
  const { ada, ben, moderator } = await matchedPair(server);
  const send = (reason: string) =>
    ada.send(routes.report, { body: { targetId: ben.id, reason, note: crypto.randomUUID() } });

  const answers = await Promise.all(Array.from({ length: 12 }, () => send("spam")));

  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(10).fill(200), 429, 429]);
  expect((await send("underage")).status).toBe(429);
  expect((await ben.call(routes.readAccount)).underReview).toBe(false);
  expect((await moderator.call(routes.listReports)).items).toHaveLength(10);
  await server.passTime(DAY);
  await report(ada, ben);
});

test("an underage report heads the queue and hides its target until every such report is reviewed", async () => {
  const server = await testServer();
  const { ada, ben, moderator, eventId } = await matchedPair(server);
  const cleo = await server.addMember();
  await mark(cleo, eventId);
  const bensPhone = await ben.connect();
  const older = await report(ben, ada);

  const first = await report(ada, ben, { reason: "underage" });
  const second = await report(cleo, ben, { reason: "underage" });

  await bensPhone.next("account:changed");
  expect((await ben.call(routes.readAccount)).underReview).toBe(true);
  expect((await ada.call(routes.listMatches)).items).toEqual([]);
  expect((await moderator.call(routes.listReports)).items.map(({ id }) => id)).toEqual([first, second, older]);

  await act(moderator, first, { action: "dismiss" });
  expect(await act(moderator, second, { action: "remove_text", field: "bio" })).toMatchObject({ status: "open" });
  expect(await wholeDeck(cleo, eventId)).toEqual([ada.id]);
  await act(moderator, second, { action: "dismiss" });
  expect(await wholeDeck(cleo, eventId)).toContain(ben.id);
  expect((await ada.call(routes.listMatches)).items).toHaveLength(1);

  expect(await ada.refused(routes.report, { body: { targetId: ben.id, reason: "underage" } })).toMatchObject({
    code: "conflict",
  });
  await report(ada, ben, { reason: "spam" });
  expect((await ben.call(routes.readAccount)).underReview).toBe(false);
});

test("a report does not tell a blocked member which events the blocker marked afterwards", async () => {
  const server = await testServer();
  const [blocker, blocked, eventId] = await Promise.all([server.addMember(), server.addMember(), server.addEvent()]);
  await block(blocker, blocked);
  await server.passTime(1000);
  await mark(blocked, eventId);
  const refusal = () => blocked.refused(routes.report, { body: { targetId: blocker.id, reason: "underage" } });
  const whileAway = await refusal();

  await mark(blocker, eventId);

  expect(await refusal()).toEqual(whileAway);
});
