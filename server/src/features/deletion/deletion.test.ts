import { once } from "node:events";
import { readdir, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { photoForm, plainPicture, testServer, type TestServer } from "../../../testing";
import { decide, mark, matchUp } from "../../../testing/matching";
import { act, block, liftAll, matchedPair, report, suspend, trySignIn, write } from "../../../testing/safety";
import { raw, sql } from "../../infrastructure/database";
import { DAY } from "../../infrastructure/time";
import { identityOf } from "../members";

/** The tables in which any row holds the text. */
async function tablesHolding({ db }: TestServer, text: string) {
  const tables = await db.many<{ name: string }>(sql`
    SELECT relid::regclass::text AS name FROM pg_stat_user_tables ORDER BY 1`);
  const found = [];
  for (const { name } of tables) {
    if (await db.maybe(sql`SELECT FROM ${raw(name)} t WHERE strpos(t::text, ${text}) > 0 LIMIT 1`)) found.push(name);
  }
  return found;
}

async function storedFiles({ services }: TestServer) {
  return (await readdir(services.settings.dataDir, { recursive: true })).join("\n");
}

test("after a deletion no table or file holds anything of the member, but what is kept on purpose", async () => {
  const server = await testServer();
  const { ada, ben, moderator, eventId } = await matchedPair(server);
  const email = "zenobia@example.org";
  const zenobia = await server.addMember({
    email,
    displayName: "Zenobia",
    bio: "Collects theremins",
    birthDate: "1987-03-29",
  });
  const [admirer, passed, blocker] = await Promise.all([server.addMember(), server.addMember(), server.addMember()]);
  await Promise.all([admirer, passed, blocker].map((member) => mark(member, eventId)));
  const { conversationId } = await matchUp(ada, zenobia, eventId);
  await matchUp(zenobia, ben, eventId);
  await zenobia.call(routes.createGroup, { body: { eventId, name: "Trio", memberIds: [ada.id, ben.id] } });
  await zenobia.call(routes.saveLocation, { body: { mode: "device", lat: 48.37, lng: 10.89 } });
  const toggles = { match: true, message: true, group: true, eventReminder: true };
  await zenobia.call(routes.saveNotifications, { body: { ...toggles, pushToken: "her-push-token" } });
  const unused = await zenobia.call(routes.uploadPhoto, { body: photoForm(await plainPicture().png().toBuffer()) });
  await write(zenobia, conversationId, "Her own words");
  await write(ada, conversationId, "Unread by her");
  await decide(admirer, "like", zenobia, eventId);
  await decide(zenobia, "pass", passed, eventId);
  await block(zenobia, passed);
  await block(blocker, zenobia);
  await report(zenobia, ben);
  const open = await report(ada, zenobia, { conversationId });
  const decided = await report(ben, zenobia);
  await act(moderator, decided, { action: "warn" });
  await act(moderator, decided, { action: "hide" });
  await server.stranger.call(routes.requestCode, { body: { email } });

  const { keyedHash } = server.services;
  const photoIds = [...zenobia.profile.photoIds, unused.id];
  const traces = [zenobia.id, email, "Zenobia", "theremins", "1987-03-29", "19870329", "48.37,10.89", "her-push-token"];
  traces.push(keyedHash("address", email), ...photoIds);
  for (const trace of traces) expect(await tablesHolding(server, trace), trace).not.toEqual([]);
  for (const photoId of photoIds) expect(await storedFiles(server)).toContain(photoId);

  await zenobia.call(routes.deleteAccount);

  // An open report keeps the bio and photos that it copied, and those who met her keep her name for 90 days.
  expect(await tablesHolding(server, "theremins")).toEqual(["reports"]);
  await act(moderator, open, { action: "dismiss" });
  await server.runJob("sweep-photos");
  for (const trace of traces) {
    expect(await tablesHolding(server, trace), trace).toEqual(trace === "Zenobia" ? ["former_contacts"] : []);
  }
  for (const photoId of photoIds) expect(await storedFiles(server)).not.toContain(photoId);
  const identity = identityOf(keyedHash, email);
  expect(await tablesHolding(server, identity)).toEqual([
    "allowances",
    "blocked_identities",
    "former_members",
    "reports",
    "restrictions",
    "warnings",
  ]);
  expect(await tablesHolding(server, "Her own words")).toEqual(["messages", "report_evidence"]);

  await server.passTime(90 * DAY - 60_000);
  await server.runJob("purge-reports");
  expect(await tablesHolding(server, "Her own words")).toContain("report_evidence");
  await server.passTime(60_000);
  await server.runJob("purge-reports");
  await server.runJob("forget-allowances");
  await server.runJob("forget-former-members");
  expect(await tablesHolding(server, "Zenobia")).toEqual([]);
  expect(await server.db.many(sql`SELECT id FROM reports`)).toEqual([]);
  expect(await tablesHolding(server, identity)).toEqual(["blocked_identities", "restrictions", "warnings"]);
  expect(await tablesHolding(server, "Her own words")).toEqual(["messages"]);
});

test("deletion ends tokens and sockets, leaves the chat to read, and the address starts again empty", async () => {
  const server = await testServer();
  const { ada, ben, conversationId } = await matchedPair(server);
  await write(ben, conversationId, "Goodbye");
  const [adasPhone, bensPhone] = await Promise.all([ada.connect(), ben.connect()]);
  const closed = once(bensPhone.socket, "close");

  await ben.call(routes.deleteAccount);

  await closed;
  expect(await ben.refused(routes.readAccount)).toMatchObject({ status: 401 });
  expect(await ben.refused(routes.refreshSession, { body: ben })).toMatchObject({ status: 401 });
  expect(await adasPhone.next("conversation:changed")).toEqual({ conversationId });
  expect((await ada.call(routes.listMatches)).items).toEqual([]);
  expect((await ada.call(routes.listConversations)).items).toMatchObject([
    {
      name: "Deleted user",
      readOnly: true,
      lastMessage: { text: "Goodbye", senderId: null, senderName: "Deleted user" },
    },
  ]);
  const returned = await server.addAccount(ben.email);
  expect(returned.id).not.toBe(ben.id);
  expect(await returned.call(routes.exportAccount)).toMatchObject({
    birthDate: null,
    profile: null,
    matches: [],
    messages: [],
  });
});

test("a chat goes with its last member, even when both delete at once", async () => {
  const server = await testServer();
  const { ada, ben, conversationId } = await matchedPair(server);
  await write(ben, conversationId, "Goodbye");

  await Promise.all([ada.call(routes.deleteAccount), ben.call(routes.deleteAccount)]);

  expect(await tablesHolding(server, conversationId)).toEqual([]);
  expect(await server.db.many(sql`SELECT id FROM matches`)).toEqual([]);
});

test("photo files that a deletion could not remove go with the next sweep", async () => {
  const server = await testServer();
  const ben = await server.addMember();
  const folder = join(server.services.settings.dataDir, "photos");
  // With a file in the folder's place, the deletion stops where a crash after its commit would.
  await rename(folder, `${folder}-away`);
  await writeFile(folder, "");
  await ben.call(routes.deleteAccount);
  await rm(folder);
  await rename(`${folder}-away`, folder);
  expect(await storedFiles(server)).toContain(ben.profile.photoIds[0]);

  await server.runJob("sweep-photos");

  expect(await storedFiles(server)).not.toContain(".jpg");
});

test("a deleted account can be suspended from an open report, and that suspension can be lifted", async () => {
  const server = await testServer();
  const { ada, ben, moderator } = await matchedPair(server);
  const id = await report(ada, ben);
  await ben.call(routes.deleteAccount);
  const returned = await server.addMember({ email: ben.email });
  expect((await moderator.call(routes.listReports)).items).toMatchObject([{ id, targetId: null, target: null }]);
  await act(moderator, id, { action: "warn" });
  expect((await returned.call(routes.readAccount)).warnings).toHaveLength(1);

  await act(moderator, id, { action: "suspend" });

  expect(await returned.refused(routes.readAccount)).toMatchObject({ code: "suspended" });
  await liftAll(moderator);
  expect(await trySignIn(server, ben.email)).toBe("signed in");
});

test("the web page deletes a suspended account by e-mailed code, and the suspension stays", async () => {
  const server = await testServer();
  const { ben, moderator } = await matchedPair(server);
  await suspend(server, moderator, ben);
  const post = async (path: string, fields: Record<string, string>) => {
    const response = await fetch(`${server.url}/delete-account${path}`, {
      method: "POST",
      body: new URLSearchParams(fields),
    });
    return { status: response.status, page: await response.text() };
  };
  const email = " Ben@Example.org";

  const unreadable = await post("", { email: `"><b>` });
  expect(unreadable).toEqual({ status: 400, page: expect.stringContaining(`value="&#34;&#62;&#60;b&#62;"`) });
  const unknown = await post("", { email: "nobody@example.org" });
  expect((await post("", { email })).page.replaceAll(email, "nobody@example.org")).toBe(unknown.page);
  const code = server.mailbox.codeFor(email);
  expect(await post("/confirm", { email, code, word: "keep" })).toMatchObject({ status: 400 });
  expect(
    await post("/confirm", { email, code: code === "000000" ? "111111" : "000000", word: "DELETE" }),
  ).toMatchObject({ status: 401 });
  expect(await tablesHolding(server, ben.email)).toEqual(["users"]);

  expect((await post("/confirm", { email, code, word: "DELETE " })).page).toContain("has been deleted");

  expect(await tablesHolding(server, ben.id)).toEqual([]);
  expect(await trySignIn(server, ben.email)).toBe("suspended");
});

test("the export holds what the member did, and nothing that others did", async () => {
  const server = await testServer();
  const { ada, ben, eventId, conversationId } = await matchedPair(server);
  const other = await server.addMember({ displayName: "Cleo" });
  await mark(other, eventId);
  await write(ada, conversationId, "Mine");
  await write(ben, conversationId, "Not mine");
  await report(ada, ben, { note: "My note", conversationId });
  const before = await ada.call(routes.exportAccount);

  await decide(other, "like", ada, eventId);
  await report(other, ada, { note: "Their note" });
  await block(other, ada);

  expect(await ada.call(routes.exportAccount)).toEqual(before);
  expect(before).toMatchObject({
    email: ada.email,
    birthDate: "1995-05-05",
    profile: { displayName: "Ada" },
    interests: [{ eventTitle: "Jazz Night", kind: "going" }],
    swipes: [{ toUserId: ben.id, decision: "like" }],
    matches: [{ eventId }],
    messages: [{ text: "Mine" }],
    reports: [{ note: "My note" }],
  });
  expect(JSON.stringify(before)).not.toContain("Not mine");
  const shown = await ada.send(routes.readPhoto, { params: { id: ada.profile.photoIds[0] } });
  expect(before.photoFiles.map(({ base64 }) => base64)).toEqual([
    Buffer.from(await shown.arrayBuffer()).toString("base64"),
  ]);
  await rm(join(server.services.settings.dataDir, "photos"), { recursive: true });
  expect(await ada.call(routes.exportAccount)).toEqual({ ...before, photoFiles: [] });
});

test("an account can be deleted at every step of onboarding, with its address and uploads", async () => {
  const server = await testServer();
  const [fresh, adult] = [await server.addAccount(), await server.addAccount()];
  await adult.call(routes.confirmAge, { body: { birthDate: "1995-05-05", acceptTerms: true } });
  await adult.call(routes.uploadPhoto, { body: photoForm(await plainPicture().jpeg().toBuffer()) });

  for (const account of [fresh, adult]) {
    await account.call(routes.deleteAccount);
    expect(await tablesHolding(server, account.email)).toEqual([]);
  }
  expect(await storedFiles(server)).not.toContain(".jpg");
});

test("an underage report that is purged unreviewed leaves a hide that a moderator can lift", async () => {
  const server = await testServer();
  const { ada, ben, moderator } = await matchedPair(server);
  await report(ada, ben, { reason: "underage" });
  await ada.call(routes.deleteAccount);
  await server.passTime(90 * DAY);

  await server.runJob("purge-reports");

  expect((await ben.call(routes.readAccount)).underReview).toBe(true);
  await liftAll(moderator);
  expect((await ben.call(routes.readAccount)).underReview).toBe(false);
});
