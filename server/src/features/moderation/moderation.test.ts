import { execFile } from "node:child_process";
import { once } from "node:events";
import { promisify } from "node:util";
import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { photoForm, plainPicture, testServer } from "../../../testing";
import { mark, wholeDeck } from "../../../testing/matching";
import { act, addModerator, liftAll, matchedPair, report, trySignIn, write } from "../../../testing/safety";
import { cliArguments } from "../../../testing/serverProcess";
import { sql } from "../../infrastructure/database";
import { DAY, MINUTE } from "../../infrastructure/time";
import { readPhotoFile } from "../profile";

test("a warning waits for its member to acknowledge it, and shows in the next report", async () => {
  const server = await testServer();
  const { ada, ben, moderator } = await matchedPair(server);
  const id = await report(ada, ben);

  await Promise.all([act(moderator, id, { action: "warn" }), act(moderator, id, { action: "warn" })]);

  expect((await moderator.call(routes.listReports)).items).toEqual([]);
  const { warnings } = await ben.call(routes.readAccount);
  expect(warnings).toEqual([{ id: expect.any(String), reason: "harassment", createdAt: expect.any(String) }]);
  const params = { id: warnings[0]!.id };
  expect(await ada.refused(routes.acknowledgeWarning, { params })).toMatchObject({ status: 404 });
  await ben.call(routes.acknowledgeWarning, { params });
  expect((await ben.call(routes.readAccount)).warnings).toEqual([]);

  await report(ada, ben, { reason: "spam" });
  const [next] = (await moderator.call(routes.listReports)).items;
  expect(next!.earlierReports).toMatchObject([{ id, status: "actioned", actions: ["warn"] }]);
});

test("a decided report cannot be dismissed, and a dismissed one takes no action", async () => {
  const server = await testServer();
  const { ada, ben, moderator } = await matchedPair(server);
  const [warned, dismissed] = [await report(ada, ben), await report(ada, ben, { reason: "spam" })];
  await act(moderator, warned, { action: "warn" });
  await act(moderator, dismissed, { action: "dismiss" });
  const refusal = (id: string, body: object) => moderator.refused(routes.actOnReport, { params: { id }, body });

  expect(await refusal(warned, { action: "dismiss" })).toMatchObject({ status: 409 });
  expect(await refusal(dismissed, { action: "suspend" })).toMatchObject({ status: 409 });
  expect((await refusal(warned, { action: "ban" })).fields).toHaveProperty("action");
  expect((await refusal(warned, { action: "remove_text" })).fields).toHaveProperty("field");
});

test("a hide lasts until it is lifted, and every action is logged", async () => {
  const server = await testServer();
  const { ada, ben, moderator } = await matchedPair(server);

  await act(moderator, await report(ada, ben, { reason: "underage" }), { action: "hide" });
  await act(moderator, await report(ada, ben), { action: "dismiss" });

  expect((await ben.call(routes.readAccount)).underReview).toBe(true);
  expect((await ada.call(routes.listConversations)).items).toEqual([]);
  expect((await moderator.call(routes.listRestrictions)).items).toMatchObject([{ kind: "hide", displayName: "Ben" }]);
  await liftAll(moderator);
  expect((await ada.call(routes.listConversations)).items).toHaveLength(1);
  expect(await server.db.many(sql`SELECT moderator_id, action, target_id FROM moderation_log ORDER BY id`)).toEqual(
    ["hide", "dismiss", "lift_hide"].map((action) => ({ moderator_id: moderator.id, action, target_id: ben.id })),
  );
});

test("a suspension ends every account of the identity on every server, and lifting it revives no token", async () => {
  const server = await testServer();
  const second = await testServer({ databaseUrl: server.db.url });
  const { ada, ben, moderator, eventId } = await matchedPair(server);
  const alias = await second.addMember({ email: "ben+again@example.org" });
  await mark(alias, eventId);
  const sockets = await Promise.all([ben.connect(), alias.connect()]);
  const closed = Promise.all(sockets.map(({ socket }) => once(socket, "close")));

  await act(moderator, await report(ada, ben), { action: "suspend" });

  await closed;
  for (const { refused, refreshToken } of [ben, alias]) {
    expect(await refused(routes.readAccount)).toMatchObject({ status: 403, code: "suspended" });
    expect(await refused(routes.refreshSession, { body: { refreshToken } })).toMatchObject({ code: "suspended" });
  }
  expect(await trySignIn(server, ben.email)).toBe("suspended");
  expect(await trySignIn(server, "ben+new@example.org")).toBe("suspended");
  expect(await wholeDeck(ada, eventId)).toEqual([]);
  expect((await ada.call(routes.listConversations)).items).toEqual([]);

  await liftAll(moderator);

  for (const { refused, refreshToken } of [ben, alias]) {
    expect(await refused(routes.readAccount)).toMatchObject({ status: 401 });
    expect(await refused(routes.refreshSession, { body: { refreshToken } })).toMatchObject({ status: 401 });
  }
  expect(await trySignIn(server, ben.email)).toBe("signed in");
  expect((await ada.call(routes.listConversations)).items).toHaveLength(1);
});

test("a moderator sees a member's older photos only after a report, and removing the last hides them until they add one", async () => {
  const server = await testServer();
  const { ada, ben, moderator } = await matchedPair(server);
  const photoId = ben.profile.photoIds[0]!;
  const look = async () => (await moderator.send(routes.readPhoto, { params: { id: photoId } })).status;
  await server.passTime(7 * DAY);
  expect(await look()).toBe(404);
  const id = await report(ada, ben, { reason: "inappropriate_photos" });
  expect(await look()).toBe(200);
  const anothersPhoto = { action: "remove_photo", photoId: ada.profile.photoIds[0] };
  expect(await moderator.refused(routes.actOnReport, { params: { id }, body: anothersPhoto })).toMatchObject({
    status: 404,
  });

  expect(await act(moderator, id, { action: "remove_photo", photoId })).toMatchObject({ target: { photos: [] } });

  await expect(readPhotoFile(server.services.settings.dataDir, photoId, "large")).rejects.toThrow("no such photo");
  expect((await ada.call(routes.listMatches)).items).toEqual([]);
  expect(await ben.refused(routes.saveProfile, { body: ben.profile })).toMatchObject({ status: 400 });
  const added = await ben.call(routes.uploadPhoto, {
    body: photoForm(await plainPicture({ background: "#15803d" }).jpeg().toBuffer()),
  });
  await ben.call(routes.saveProfile, { body: { ...ben.profile, photoIds: [added.id] } });
  expect((await ada.call(routes.listMatches)).items).toHaveLength(1);
});

test("a bio, a name and a reported message can be removed, and no other message", async () => {
  const server = await testServer();
  const { ada, ben, moderator, conversationId } = await matchedPair(server);
  const [rude] = await write(ben, conversationId, "Something rude");
  const [reply] = await write(ada, conversationId, "Stop");
  const id = await report(ada, ben, { conversationId });
  const [later] = await write(ben, conversationId, "Sorry");

  for (const messageId of [reply, later]) {
    const body = { action: "remove_text", field: "message", messageId };
    expect(await moderator.refused(routes.actOnReport, { params: { id }, body })).toMatchObject({ status: 404 });
  }
  await act(moderator, id, { action: "remove_text", field: "bio" });
  await act(moderator, id, { action: "remove_text", field: "name" });
  const { evidence } = await act(moderator, id, { action: "remove_text", field: "message", messageId: rude! });

  expect(evidence[0]).toMatchObject({ text: "Something rude", removed: true });
  const { profile, removals } = await ben.call(routes.readAccount);
  expect(profile).toMatchObject({ displayName: "Member", bio: "" });
  expect(removals.map(({ text }) => text).sort()).toEqual(["Ben", "Plays the tuba.", "Something rude"]);
  const { items } = await ada.call(routes.listMessages, { params: { id: conversationId } });
  expect(items.map(({ text }) => text)).toEqual(["[Removed by a moderator]", "Stop", "Sorry"]);
  expect(await moderator.refused(routes.listMessages, { params: { id: conversationId } })).toMatchObject({
    status: 404,
  });
});

test("a moderator neither sees nor decides a case about themselves", async () => {
  const server = await testServer();
  const { ada, moderator, eventId } = await matchedPair(server);
  const colleague = await addModerator(server);
  await mark(moderator, eventId);
  const params = { id: await report(ada, moderator) };

  expect((await moderator.call(routes.listReports)).items).toEqual([]);
  expect(await moderator.refused(routes.readReport, { params })).toMatchObject({ status: 404 });
  expect(await moderator.refused(routes.actOnReport, { params, body: { action: "dismiss" } })).toMatchObject({
    status: 404,
  });

  await act(colleague, params.id, { action: "hide" });
  const [hide] = (await colleague.call(routes.listRestrictions)).items;
  expect(await moderator.refused(routes.liftRestriction, { params: hide })).toMatchObject({ status: 404 });
});

test("moderators are mailed about new reports at most every 15 minutes, and daily while any waits", async () => {
  const server = await testServer();
  const { ada, ben, moderator } = await matchedPair(server);
  const subjectsAfter = async (ms: number) => {
    await server.passTime(ms);
    await server.runJob("mail-moderators");
    await server.runJob("send-mail");
    const mails = server.mailbox.mails.splice(0).filter(({ subject }) => subject?.includes("waiting"));
    return mails.map(({ recipient, subject }) => `${recipient}: ${subject}`);
  };

  expect(await subjectsAfter(0)).toEqual([]);
  await report(ada, ben);
  expect(await subjectsAfter(0)).toEqual([`${moderator.email}: 1 report is waiting`]);
  await server.passTime(MINUTE);
  await report(ben, ada);
  expect(await subjectsAfter(MINUTE)).toEqual([]);
  expect(await subjectsAfter(15 * MINUTE)).toEqual([`${moderator.email}: 2 reports are waiting`]);
  expect(await subjectsAfter(60 * MINUTE)).toEqual([]);
  expect(await subjectsAfter(DAY)).toHaveLength(1);
});

test("the moderator command gives and takes the role with only DATABASE_URL, and says what to do without an account", async () => {
  const server = await testServer();
  const ada = await server.addMember({ email: "ada@example.org" });
  const run = (...args: string[]) =>
    promisify(execFile)(process.execPath, [...cliArguments(), "moderator", ...args], {
      env: { DATABASE_URL: server.db.url },
    });

  await run("add", " Ada@Example.org ");
  expect((await ada.call(routes.listReports)).items).toEqual([]);
  await run("remove", ada.email);
  expect(await ada.refused(routes.listReports)).toMatchObject({ code: "forbidden" });
  await expect(run("add", "nobody@example.org")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("sign up"),
  });
});
