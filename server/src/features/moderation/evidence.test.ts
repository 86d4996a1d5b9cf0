import { routes } from "@meetup/contract";
import sharp from "sharp";
import { expect, test } from "vitest";
import { photoForm, plainPicture, testServer, type TestMember } from "../../../testing";
import { addTrio } from "../../../testing/chats";
import { act, addModerator, matchedPair, report, write } from "../../../testing/safety";
import { DAY } from "../../infrastructure/time";

async function upload(member: TestMember, picture: Buffer) {
  return (await member.call(routes.uploadPhoto, { body: photoForm(picture) })).id;
}

const anotherPicture = () => plainPicture({ background: "#15803d" }).jpeg().toBuffer();
const statusOfPhoto = async (member: TestMember, id: string) =>
  (await member.send(routes.readPhoto, { params: { id } })).status;

test("a report keeps the profile as it was, through an edit and a deletion, until it is decided", async () => {
  const server = await testServer();
  const { ada, ben, moderator } = await matchedPair(server);
  const photoId = ben.profile.photoIds[0]!;
  const id = await report(ada, ben);
  const read = () => moderator.call(routes.readReport, { params: { id } });

  const clean = { displayName: "Angel", bio: "Harmless", photoIds: [await upload(ben, await anotherPicture())] };
  await ben.call(routes.changeProfile, { body: clean });
  await server.runJob("sweep-photos");

  expect(await read()).toMatchObject({
    target: { displayName: "Angel" },
    reportedProfile: { displayName: "Ben", bio: "Plays the tuba.", photos: [{ id: photoId }] },
  });
  expect([await statusOfPhoto(moderator, photoId), await statusOfPhoto(ada, photoId)]).toEqual([200, 404]);

  await ben.call(routes.deleteAccount);
  expect((await read()).reportedProfile).toMatchObject({ displayName: "Deleted user", bio: "Plays the tuba." });
  expect(await statusOfPhoto(moderator, photoId)).toBe(200);
  expect(await act(moderator, id, { action: "suspend" })).toMatchObject({ reportedProfile: null });
  expect(await statusOfPhoto(moderator, photoId)).toBe(404);
});

test("fifty more messages bury nothing: a picked one is shown, and earlier ones are counted and can be read", async () => {
  const server = await testServer();
  const { ada, ben, moderator, conversationId } = await matchedPair(server);
  const filler = Array.from({ length: 50 }, (_, number) => `Nice ${number}`);
  const [threat] = await write(ben, conversationId, "A threat", "Another threat", ...filler);
  const body = { targetId: ben.id, reason: "harassment", conversationId } as const;

  const params = await ada.call(routes.report, { body: { ...body, messageIds: [threat!] } });

  const shown = await moderator.call(routes.readReport, { params });
  expect(shown.evidence.map(({ text }) => text)).toEqual(["A threat", ...filler]);
  expect(shown.evidence.filter(({ picked }) => picked)).toMatchObject([{ id: threat }]);
  expect(shown.earlierMessages).toBe(1);
  const whole = await moderator.call(routes.readReport, { params, query: { earlier: true } });
  expect([whole.evidence[1]!.text, whole.earlierMessages]).toEqual(["Another threat", 0]);
  const ofAnotherChat = { ...body, reason: "spam", messageIds: [crypto.randomUUID()] };
  expect((await ada.refused(routes.report, { body: ofAnotherChat })).fields).toHaveProperty("messageIds");
  expect((await moderator.call(routes.listReports)).items).toHaveLength(1);
});

test("a retried report is filed once and costs once, and gains what was written since", async () => {
  const server = await testServer();
  const { ada, ben, moderator, conversationId } = await matchedPair(server);
  const send = () => report(ada, ben, { reason: "underage", conversationId });
  await write(ben, conversationId, "First");
  const details = { note: "Rude", conversationId };

  const ids = await Promise.all(Array.from({ length: 12 }, () => report(ada, ben, details)));
  await write(ben, conversationId, "Second");
  ids.push(await report(ada, ben, details));

  expect(new Set(ids).size).toBe(1);
  expect((await moderator.call(routes.listReports)).items).toMatchObject([
    { evidence: [{ text: "First" }, { text: "Second" }] },
  ]);
  await ben.call(routes.changeProfile, { body: { bio: "Something new" } });
  expect(await report(ada, ben, details)).not.toBe(ids[0]);
  expect(await send()).toBe(await send());
});

test("a closed report can be found again, and more can follow on it", async () => {
  const server = await testServer();
  const { ada, ben, moderator } = await matchedPair(server);
  const [id, aboutAda] = [await report(ada, ben), await report(ben, ada, { note: "100% made up" })];
  await act(moderator, aboutAda, { action: "dismiss" });
  await server.passTime(1000);
  await act(moderator, id, { action: "hide" });
  const closed = async (q?: string) =>
    (await moderator.call(routes.listReports, { query: { status: "closed", q } })).items.map((found) => found.id);

  expect([await closed(), await closed("0% MADE"), await closed("nobody")]).toEqual([[id, aboutAda], [aboutAda], []]);
  expect((await moderator.call(routes.listRestrictions)).items).toMatchObject([{ reportId: id }]);
  expect((await act(moderator, id, { action: "suspend" })).actions.sort()).toEqual(["hide", "suspend"]);
});

test("a member is told what text was removed, and cannot save it back, not even on a new account", async () => {
  const server = await testServer();
  const { ada, ben, moderator } = await matchedPair(server);
  const id = await report(ada, ben);
  await act(moderator, id, { action: "remove_text", field: "bio" });

  const { removals } = await ben.call(routes.readAccount);
  expect(removals).toMatchObject([{ kind: "bio", text: "Plays the tuba." }]);
  await ada.call(routes.acknowledgeRemoval, { params: removals[0]! });
  expect((await ben.call(routes.readAccount)).removals).toHaveLength(1);
  await ben.call(routes.acknowledgeRemoval, { params: removals[0]! });
  expect((await ben.call(routes.readAccount)).removals).toEqual([]);

  expect((await ben.refused(routes.saveProfile, { body: ben.profile })).fields).toHaveProperty("bio");
  expect((await ben.refused(routes.changeProfile, { body: { bio: "plays  THE tuba!" } })).fields).toHaveProperty("bio");
  await ben.call(routes.changeProfile, { body: { bio: "Plays the flute." } });
  await ada.call(routes.changeProfile, { body: { bio: "Plays the tuba." } });
  await expect(server.addMember({ email: "ben+2@example.org", bio: "Plays the tuba." })).rejects.toThrow("removed");
});

test("a group's name can be removed; its creator is told, and cannot use it again", async () => {
  const server = await testServer();
  const [{ ana, ben, cleo, groupId, eventId }, moderator] = await Promise.all([addTrio(server), addModerator(server)]);
  const cleosPhone = await cleo.connect();

  await act(moderator, await report(cleo, ben, { conversationId: groupId }), {
    action: "remove_text",
    field: "group_name",
  });

  expect(await cleosPhone.next("conversation:changed")).toEqual({ conversationId: groupId });
  expect((await cleo.call(routes.readConversation, { params: { id: groupId } })).name).toBe("Group");
  expect((await ana.call(routes.readAccount)).removals).toMatchObject([{ kind: "group_name", text: "Front row" }]);
  const again = { eventId, name: "Front Row", memberIds: [ben.id, cleo.id] };
  expect((await ana.refused(routes.createGroup, { body: again })).fields).toHaveProperty("name");
});

test("a moderator looks through a week's new photos; one that is removed cannot come back resized", async () => {
  const server = await testServer();
  const { ada, ben, moderator } = await matchedPair(server);
  await server.passTime(7 * DAY);
  const stripe = { input: await plainPicture({ width: 200, height: 800, background: "#111827" }).png().toBuffer() };
  const picture = await plainPicture({ width: 600, height: 800 }).composite([stripe]).jpeg().toBuffer();
  const [photoId, unused] = [await upload(ben, picture), await upload(ben, await anotherPicture())];
  const withPhoto = (id: string) => ({ body: { photoIds: [...ben.profile.photoIds, id] } });
  await ben.call(routes.changeProfile, withPhoto(photoId));

  expect((await moderator.call(routes.listNewPhotos)).items).toMatchObject([{ id: photoId, displayName: "Ben" }]);
  const seen = await Promise.all([photoId, unused, ada.profile.photoIds[0]!].map((id) => statusOfPhoto(moderator, id)));
  expect(seen).toEqual([200, 404, 404]);
  await moderator.call(routes.removeNewPhoto, { params: { id: photoId } });

  expect(await ben.call(routes.readAccount)).toMatchObject({ profile: ben.profile, removals: [{ kind: "photo" }] });
  const resized = await upload(ben, await sharp(picture).resize(450).png().toBuffer());
  expect((await ben.refused(routes.changeProfile, withPhoto(resized))).fields).toHaveProperty("photoIds");
  await ben.call(routes.changeProfile, withPhoto(unused));
});
