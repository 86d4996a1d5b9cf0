import { routes } from "@meetup/contract";
import { expect, test, vi } from "vitest";
import { recordPresence } from ".";
import { testServer, type TestServer } from "../../../testing";
import { merge } from "../../../testing/catalogue";
import { addPair, addTrio, allowPush, caughtUp, framesOf, say } from "../../../testing/chats";
import { decide, mark, matchUp } from "../../../testing/matching";
import { sql } from "../../infrastructure/database";
import { MINUTE } from "../../infrastructure/time";

const now = "2030-01-01T12:00:00Z";

async function sweepAfter(server: TestServer, minutes: number) {
  await server.passTime(minutes * MINUTE);
  await server.runJob("send-mail");
}

function subjectsFor(server: TestServer, { email }: { email: string }) {
  return server.mailbox.to(email).map(({ subject }) => subject);
}

test("the toggles are saved, and the token stays until it is replaced or cleared", async () => {
  const server = await testServer();
  const member = await server.addMember();
  const toggles = { match: false, message: true, group: false, eventReminder: true };
  await allowPush(member);

  expect(await member.call(routes.saveNotifications, { body: toggles })).toEqual({ ...toggles, pushToken: "local" });
  await member.call(routes.saveNotifications, { body: { ...toggles, pushToken: null } });
  expect((await member.call(routes.readAccount)).notifications).toEqual({ ...toggles, pushToken: null });
  expect((await member.refused(routes.saveNotifications, { body: { ...toggles, group: "no" } })).fields).toHaveProperty(
    "group",
  );
});

test.each(["none", "match", "message", "group", "eventReminder"])(
  "with the %s toggle off, every other kind of push arrives",
  async (off) => {
    const server = await testServer();
    const [{ ana, ben, cleo, chatId, groupId, eventId }, dev] = await Promise.all([
      addTrio(server),
      server.addMember({ displayName: "Dev" }),
    ]);
    await Promise.all([allowPush(ben, { [off]: false }), allowPush(ana)]);
    const [anas, bens, cleos] = await Promise.all([ana.connect(), ben.connect(), cleo.connect()]);

    const match = await matchUp(ben, dev, eventId);
    await say(anas, chatId, "Hi");
    await say(anas, groupId, "🎷".repeat(200));
    await server.db.run(sql`UPDATE events SET status = 'cancelled'`);
    await server.announceEventChanges(eventId);

    await Promise.all([caughtUp(server, ana, anas), caughtUp(server, ben, bens), caughtUp(server, cleo, cleos)]);
    const pushes = [
      { kind: "match", title: "New match", body: expect.stringContaining("Dev"), conversationId: match.conversationId },
      { kind: "message", title: "Ana", body: "Hi", conversationId: chatId },
      { kind: "group", title: "Front row", body: `Ana: ${"🎷".repeat(120)}…`, conversationId: groupId },
      { kind: "eventReminder", title: "Jazz Night", body: "This event has been cancelled.", eventId },
    ];
    expect(framesOf(bens, "push")).toEqual(pushes.filter(({ kind }) => kind !== off));
    expect(framesOf(bens, "message:new")).toHaveLength(2);
    expect(framesOf(bens, "event:changed")).toEqual([{ eventId }]);
    // Ana wrote the messages, and Cleo has registered no token.
    expect(framesOf(anas, "push")).toMatchObject([{ kind: "eventReminder" }]);
    expect(framesOf(cleos, "push")).toEqual([]);
  },
);

test("an away member gets one mail a chat until they read it, with no name or text", async () => {
  const server = await testServer({ now });
  const { ana, ben, chatId, groupId } = await addTrio(server);
  const socket = await ana.connect();

  await say(socket, chatId, "Secret plan");
  await sweepAfter(server, 1);
  const last = await say(socket, chatId, "Another secret");
  await say(socket, groupId, "Group secret");
  await sweepAfter(server, 90);
  expect(subjectsFor(server, ben)).toEqual(["You have an unread message", "You have unread group messages"]);

  await ben.call(routes.markRead, { params: { id: chatId }, body: { messageId: last.id } });
  await say(socket, chatId, "Third secret");
  await sweepAfter(server, 1);
  expect(subjectsFor(server, ben)).toHaveLength(3);
  for (const { text } of server.mailbox.mails) expect(text).not.toMatch(/secret|\bAna\b|Front row|Jazz Night/i);
  expect(server.logLines.join()).not.toMatch(/secret|@example/i);
});

test("a connected member gets no mail, until they have gone and left a message unread", async () => {
  const server = await testServer({ now });
  const { ana, ben, chatId } = await addPair(server);
  await ben.connect();
  await vi.waitUntil(() => server.db.maybe(sql`SELECT FROM presence WHERE user_id = ${ben.id}`), 30_000);
  await say(await ana.connect(), chatId, "Hi");

  await sweepAfter(server, 1);
  expect(subjectsFor(server, ben)).toEqual([]);
  await sweepAfter(server, 2);
  expect(subjectsFor(server, ben)).toEqual(["You have an unread message"]);
});

test("a match and a changed event are mailed once, unless the member was shown them or turned them off", async () => {
  const server = await testServer({ now });
  const [away, back, off, liker, eventId] = await Promise.all([
    server.addMember(),
    server.addMember(),
    server.addMember(),
    server.addMember(),
    server.addEvent(),
  ]);
  await allowPush(off, { match: false, eventReminder: false });
  for (const member of [away, back, off]) await matchUp(member, liker, eventId);
  await server.announceEventChanges(eventId);
  await server.passTime(MINUTE);
  await recordPresence(server.db, [back.id], server.services.clock());
  const [news] = (await back.call(routes.listEventNews)).items;
  await back.call(routes.dismissEventNews, { params: { id: news!.id } });

  await sweepAfter(server, 5);
  await sweepAfter(server, 90);

  expect(subjectsFor(server, away).sort()).toEqual(["One of your events has changed", "You have a new match"]);
  expect(subjectsFor(server, liker)).toEqual(["One of your events has changed"]);
  expect([...subjectsFor(server, back), ...subjectsFor(server, off)]).toEqual([]);
  expect(await server.db.many(sql`SELECT FROM mail_queue`)).toEqual([]);
});

test("news of an event outlasts a visit, and an old dismissal, until it is shown", async () => {
  const server = await testServer({ now });
  const [ada, ben, eventId] = await Promise.all([server.addMember(), server.addMember(), server.addEvent()]);
  await Promise.all([mark(ada, eventId), mark(ben, eventId)]);
  const newsOf = async (member: typeof ada) => (await member.call(routes.listEventNews)).items;
  await server.announceEventChanges(eventId);
  const [moved] = await newsOf(ada);
  expect(moved).toMatchObject({ change: "changed", event: { id: eventId, title: "Jazz Night" } });

  await server.db.run(sql`UPDATE events SET status = 'cancelled'`);
  await server.announceEventChanges(eventId);
  await server.passTime(MINUTE);
  await recordPresence(server.db, [ada.id], server.services.clock());
  await ada.call(routes.dismissEventNews, { params: { id: moved!.id } });
  await ben.call(routes.unmarkEvent, { params: { id: eventId } });
  await sweepAfter(server, 5);

  const [cancelled, ...others] = await newsOf(ada);
  expect([cancelled?.change, others]).toEqual(["cancelled", []]);
  expect(subjectsFor(server, ada)).toEqual(["One of your events has changed"]);
  expect([await newsOf(ben), subjectsFor(server, ben)]).toEqual([[], []]);
  await ben.call(routes.dismissEventNews, { params: { id: cancelled!.id } });
  expect(await newsOf(ada)).toHaveLength(1);
  await ada.call(routes.dismissEventNews, { params: { id: cancelled!.id } });
  expect(await newsOf(ada)).toEqual([]);
});

test("a one-sided like, and a chat that closed before the sweep, send nothing", async () => {
  const server = await testServer({ now });
  const [{ ana, ben, chatId, match, eventId }, cleo] = await Promise.all([addPair(server), server.addMember()]);
  await mark(cleo, eventId);
  await decide(ana, "like", cleo, eventId);
  await say(await ana.connect(), chatId, "Hi");
  await ben.call(routes.unmatch, { params: { id: match.id } });

  await sweepAfter(server, 5);

  expect(server.mailbox.mails).toEqual([]);
});

test("mail waits while the mail server is down, and two servers then send it once", async () => {
  const server = await testServer({ now });
  const others = await Promise.all([1, 2].map(() => testServer({ now, databaseUrl: server.db.url })));
  const { ana } = await addPair(server);
  await server.mailbox.stop();
  await sweepAfter(server, 0);

  await Promise.all(others.map((other) => sweepAfter(other, 1)));

  expect(others.flatMap((other) => subjectsFor(other, ana))).toEqual(["You have a new match"]);
});

test("the unsubscribe link changes nothing when opened, and turns its own toggle off on a POST", async () => {
  const server = await testServer({ now });
  const { ana, ben } = await addPair(server);
  await sweepAfter(server, 0);
  const mail = server.mailbox.to(ana.email)[0]!;
  const link = /Unsubscribe: (\S+)/.exec(mail.text!)![1]!;
  const toggles = async () => (await ana.call(routes.readAccount)).notifications;
  const post = (url: string, body: URLSearchParams | FormData) => fetch(url, { method: "POST", body });
  const oneClick = new URLSearchParams({ "List-Unsubscribe": "One-Click" });
  const headers = mail.headerLines.map(({ line }) => line.replace(/\s+/g, " "));
  expect(headers).toEqual(
    expect.arrayContaining([`List-Unsubscribe: <${link}>`, `List-Unsubscribe-Post: ${oneClick}`]),
  );

  expect(await (await fetch(link)).text()).toContain('<form method="post">');
  for (const altered of [link.replace(ana.id, ben.id), link.replace("kind=match", "kind=group"), link.slice(0, -1)]) {
    expect((await post(altered, oneClick)).status).toBe(400);
  }
  expect(await toggles()).toMatchObject({ match: true, group: true });

  const multipart = new FormData();
  multipart.set("List-Unsubscribe", "One-Click");
  for (const body of [oneClick, multipart]) expect((await post(link, body)).status).toBe(200);
  expect(await toggles()).toMatchObject({ match: false, message: true, group: true, eventReminder: true });
});

test("a message that arrives just as the one before it is read is still mailed", async () => {
  const server = await testServer({ now });
  const { ana, ben, chatId } = await addPair(server);
  const socket = await ana.connect();
  const read = await say(socket, chatId, "First");
  await say(socket, chatId, "Second");

  await ben.call(routes.markRead, { params: { id: chatId }, body: { messageId: read.id } });

  await sweepAfter(server, 5);
  expect(subjectsFor(server, ben)).toEqual(["You have an unread message"]);
});

test("waiting mail about an event that is then merged still goes out", async () => {
  const server = await testServer({ now });
  const [member, mergedId, keptId] = await Promise.all([server.addMember(), server.addEvent(), server.addEvent()]);
  await mark(member, mergedId);
  await server.announceEventChanges(mergedId);
  await merge(server, mergedId, keptId);

  await sweepAfter(server, 5);

  expect(subjectsFor(server, member)).toEqual(["One of your events has changed"]);
});
