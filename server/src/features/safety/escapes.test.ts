import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { testServer, type TestMember } from "../../../testing";
import { addTrio } from "../../../testing/chats";
import { mark, wholeDeck } from "../../../testing/matching";
import { act, addModerator, block, matchedPair, report, write } from "../../../testing/safety";
import { DAY, MINUTE } from "../../infrastructure/time";

const pastMatchesOf = async (member: TestMember) => (await member.call(routes.listPastMatches)).items;
const rename = (member: TestMember, displayName: string) =>
  member.call(routes.changeProfile, { body: { displayName } });

test("someone who threatens and deletes his account can be reported and blocked, and comes back blocked", async () => {
  const server = await testServer();
  const { ada, ben, moderator, eventId, conversationId } = await matchedPair(server);
  await write(ada, conversationId, "No thanks");
  await write(ben, conversationId, "A threat");
  await ben.call(routes.deleteAccount);

  const [past] = await pastMatchesOf(ada);
  expect(past).toMatchObject({ displayName: "Ben", conversationId, blocked: false });
  const id = await report(ada, { id: past!.targetId }, { conversationId });
  await block(ada, { id: past!.targetId });

  expect(await moderator.call(routes.readReport, { params: { id } })).toMatchObject({
    targetId: null,
    evidence: [
      { text: "No thanks", fromTarget: false },
      { text: "A threat", fromTarget: true, senderName: "Deleted user" },
    ],
  });
  expect(await pastMatchesOf(ada)).toMatchObject([{ blocked: true }]);
  expect((await ada.call(routes.listConversations)).items).toEqual([]);
  const returned = await server.addMember({ email: ben.email });
  await mark(returned, eventId);
  expect(await wholeDeck(returned, eventId)).toEqual([]);
  await act(moderator, id, { action: "suspend" });
  expect(await returned.refused(routes.readAccount)).toMatchObject({ code: "suspended" });
});

test("a form that was opened before the deletion still goes through, for 90 days and only for those who met him", async () => {
  const server = await testServer();
  const { ada, ben, moderator, eventId, conversationId } = await matchedPair(server);
  const cleo = await server.addMember();
  await mark(cleo, eventId);
  expect(await wholeDeck(cleo, eventId)).toContain(ben.id);
  await ben.call(routes.deleteAccount);
  const refusal = (member: TestMember) => member.refused(routes.report, { body: { targetId: ben.id, reason: "spam" } });

  await report(ada, ben, { conversationId });
  await report(cleo, ben);
  await block(cleo, ben);

  expect((await moderator.call(routes.listReports)).items).toHaveLength(2);
  expect(await refusal(moderator)).toMatchObject({ status: 404 });
  expect(await moderator.refused(routes.block, { params: { userId: ben.id } })).toMatchObject({ status: 404 });
  await server.passTime(90 * DAY);
  expect(await refusal(ada)).toMatchObject({ status: 404 });
  expect(await pastMatchesOf(ada)).toEqual([]);
});

test("whoever left a group can report those still in it, with their messages and the group's name", async () => {
  const server = await testServer();
  const [{ ana, ben, cleo, groupId }, moderator] = await Promise.all([addTrio(server), addModerator(server)]);
  await write(ben, groupId, "A threat");
  await cleo.call(routes.leaveGroup, { params: { id: groupId } });

  const listed = await pastMatchesOf(cleo);
  expect(listed.map(({ targetId, displayName }) => [displayName, targetId]).sort()).toEqual([
    ["Ana", ana.id],
    ["Ben", ben.id],
  ]);
  const id = await report(cleo, ben, { conversationId: groupId });
  expect(await moderator.call(routes.readReport, { params: { id } })).toMatchObject({
    groupName: "Front row",
    evidence: [{ text: "A threat" }],
  });
});

test("two deleted members of one group are told apart, in the list and in the evidence", async () => {
  const server = await testServer();
  const [{ ana, ben, cleo, groupId }, moderator] = await Promise.all([addTrio(server), addModerator(server)]);
  await write(ana, groupId, "From Ana");
  await write(ben, groupId, "From Ben");
  await Promise.all([ana.call(routes.deleteAccount), ben.call(routes.deleteAccount)]);

  const { targetId } = (await pastMatchesOf(cleo)).find(({ displayName }) => displayName === "Ben")!;
  const id = await report(cleo, { id: targetId }, { conversationId: groupId });

  expect((await moderator.call(routes.readReport, { params: { id } })).evidence).toMatchObject([{ text: "From Ben" }]);
});

test("blocking a deleted member takes his messages out of a group, for the blocker alone", async () => {
  const server = await testServer();
  const { ana, ben, cleo, groupId } = await addTrio(server);
  const read = (member: TestMember) => member.call(routes.listMessages, { params: { id: groupId } });
  await write(ben, groupId, "A threat");
  await ben.call(routes.deleteAccount);
  const before = await read(cleo);

  await block(cleo, ben);

  const after = await read(cleo);
  expect(after.items).toEqual([]);
  expect(after.version).not.toBe(before.version);
  expect((await read(ana)).items).toMatchObject([{ text: "A threat" }]);
});

test("a name that is chosen after contact ended reaches nobody", async () => {
  const server = await testServer();
  const { ana, ben, cleo, groupId, match } = await addTrio(server);
  await rename(ben, "Benny");
  await server.passTime(MINUTE);
  await block(cleo, ben);
  await ben.call(routes.leaveGroup, { params: { id: groupId } });
  await ben.call(routes.unmatch, { params: { id: match.id } });
  await server.passTime(MINUTE);

  await rename(ben, "I know where you live");
  await block(ana, ben);

  for (const member of [ana, cleo]) {
    const names = [...(await pastMatchesOf(member)), ...(await member.call(routes.listBlocks)).items];
    expect(new Set(names.map(({ displayName }) => displayName))).toEqual(new Set(["Benny"]));
  }
  await ben.call(routes.deleteAccount);
  expect(await pastMatchesOf(cleo)).toMatchObject([{ displayName: "Benny" }]);
});

test("a group's notice about a blocked member keeps the name that the blocker saw", async () => {
  const server = await testServer();
  const { ben, cleo, groupId } = await addTrio(server);
  await block(cleo, ben);
  await rename(ben, "Unblock me");
  expect((await cleo.call(routes.readConversation, { params: { id: groupId } })).blockedNames).toEqual(["Ben"]);
});

test.each(["hide", "underage"] as const)("%s follows the person to a +tag and past a deletion", async (kind) => {
  const server = await testServer();
  const { ada, ben, moderator, eventId } = await matchedPair(server);
  const older = await server.addMember({ email: "ben+older@example.org" });
  const warned = await report(ada, ben, { reason: "spam" });
  await act(moderator, warned, { action: "warn" });
  const id = await report(ada, ben, { reason: kind === "hide" ? "harassment" : "underage" });
  if (kind === "hide") await act(moderator, id, { action: "hide" });

  await ben.call(routes.deleteAccount);
  const returned = await server.addMember({ email: ben.email });
  await Promise.all([mark(older, eventId), mark(returned, eventId)]);

  expect(await wholeDeck(ada, eventId)).toEqual([]);
  expect(await returned.call(routes.readAccount)).toMatchObject({ underReview: true, warnings: [{ reason: "spam" }] });
  const next = await moderator.call(routes.readReport, { params: { id: await report(ada, returned) } });
  expect(next.warningCount).toBe(1);
  expect(next.earlierReports.map((earlier) => earlier.id).sort()).toEqual([id, warned].sort());
  const [hide] = (await moderator.call(routes.listRestrictions)).items;
  await (hide ? moderator.call(routes.liftRestriction, { params: hide }) : act(moderator, id, { action: "dismiss" }));
  expect((await wholeDeck(ada, eventId)).sort()).toEqual([older.id, returned.id].sort());
});
