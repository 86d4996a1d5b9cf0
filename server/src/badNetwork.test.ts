// The app's own outboxes and caches, against the real server.
import { setTimeout as pause } from "node:timers/promises";
import { routes, type Decision } from "@meetup/contract";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { testServer, type TestMember } from "../testing";
import { createAppPhone } from "../testing/appPhone";
import { addPair, addTrio, say, wholeHistory } from "../testing/chats";
import { addCrowd } from "../testing/crowd";
import { decide } from "../testing/matching";
import { startTestServer } from "../testing/testServer";
import { startWeakSignal, type Signal } from "../testing/weakSignal";
import { sql } from "./infrastructure/database";
import { MINUTE } from "./infrastructure/time";

const PATIENTLY = { timeout: 45_000, interval: 20 };
const eventually = <Value>(read: () => Value) => expect.poll(read, PATIENTLY);
const texts = (messages: { text: string }[]) => messages.map(({ text }) => text);

async function phoneOf(member: TestMember, serverUrl: () => string, stored?: Record<string, string>) {
  const relay = await startWeakSignal(serverUrl);
  let signal: Signal = "good";
  // Waiting for what will never come passes quickly. A real answer gets time enough for a loaded machine.
  const device = createAppPhone(member, {
    serverUrl: () => relay.url,
    speed: () => (signal === "good" ? 5 : 100),
    stored,
  });
  onTestFinished(() => (device.kill(), relay.stop()));
  const phone = {
    member,
    storage: device.storage,
    app: await device.launch(),
    restart: async () => void (phone.app = await device.launch()),
    async restartMuchLater() {
      const longAgo = `"askedAt":${Date.now() - 11 * MINUTE}`;
      for (const [key, value] of device.storage) device.storage.set(key, value.replace(/"askedAt":\d+/, longAgo));
      await phone.restart();
    },
    setSignal: (next: Signal) => relay.set((signal = next)),
    async withSignal(work: () => Promise<unknown>) {
      const before = signal;
      phone.setSignal("good");
      await work();
      phone.setSignal(before);
    },
  };
  return phone;
}

const anyStep = fc.record({
  who: fc.nat(1),
  chat: fc.nat(1),
  thinksMs: fc.nat(30),
  act: fc.oneof(
    { weight: 7, arbitrary: fc.constant("write" as const) },
    { weight: 6, arbitrary: fc.constantFrom(...(["like", "like", "pass", "pass", "undo"] as const)) },
    { weight: 5, arbitrary: fc.constantFrom<Signal>("good", "good", "silent", "deaf") },
    { weight: 2, arbitrary: fc.constantFrom(...(["restartApp", "restartApp", "openChat", "restartServer"] as const)) },
  ),
});

test.each([1, 2, 3])(
  "seed %i: through silent cuts, lost replies and restarts, every message and swipe is stored once and in order",
  async (seed) => {
    const server = await testServer();
    const { ana, ben, chatId, groupId, eventId } = await addTrio(server);
    const crowd = await addCrowd(server, eventId, 30);
    for (const admirer of crowd.slice(0, 10)) await decide(admirer, "like", ana, eventId);
    const startedAt = new Date();
    let front = await startTestServer({ databaseUrl: server.db.url });
    onTestFinished(() => front.stop());
    const chatIds = [chatId, groupId];
    const players = await Promise.all(
      [ana, ben].map(async (member) => {
        const phone = await phoneOf(member, () => front.url);
        const deck = phone.app.openDeck(eventId);
        await eventually(deck.cardsLeft).toBeGreaterThan(0);
        return { phone, deck, written: [[], []] as string[][], chosen: new Map<string, Decision>() };
      }),
    );

    for (const [step, { who, chat, act, thinksMs }] of fc.sample(anyStep, { seed, numRuns: 120 }).entries()) {
      const player = players[who]!;
      const { phone, deck, written, chosen } = player;
      if (act === "write") {
        phone.app.write(chatIds[chat]!, `Step ${step}`);
        written[chat]!.push(`Step ${step}`);
      } else if (act === "like" || act === "pass") {
        if (deck.cardsLeft() === 0) await phone.withSignal(() => eventually(deck.lookAgain).toBeGreaterThan(0));
        const id = deck.decide(act);
        expect(chosen.has(id), "nobody is dealt again after a choice").toBe(false);
        chosen.set(id, act);
      } else if (act === "undo") {
        chosen.delete(deck.undo()!);
      } else if (act === "openChat") {
        phone.app.openChat(chatIds[chat]!);
      } else if (act === "restartApp") {
        await phone.restart();
        player.deck = phone.app.openDeck(eventId);
      } else if (act === "restartServer") {
        await front.stop();
        front = await startTestServer({ databaseUrl: server.db.url });
      } else {
        phone.setSignal(act);
      }
      await pause(thinksMs);
    }

    for (const { phone } of players) phone.setSignal("good");
    for (const { phone } of players)
      await eventually(() => [phone.app.unsentMessages(), phone.app.unsentSwipes()]).toEqual([[], 0]);
    for (const { phone, written, chosen } of players) {
      const { id } = phone.member;
      for (const [chat, conversationId] of chatIds.entries()) {
        const history = await wholeHistory(phone.member, conversationId);
        expect(texts(history.filter(({ senderId }) => senderId === id))).toEqual(written[chat]);
        await eventually(() => phone.app.messagesIn(conversationId)).toEqual(history);
      }
      const stored = await server.db.many<{ id: string; decision: Decision }>(sql`
        SELECT to_user_id AS id, decision FROM swipes WHERE from_user_id = ${id} AND created_at > ${startedAt}
        ORDER BY created_at, array_position(${[...chosen.keys()]}::uuid[], to_user_id)`);
      expect(stored.map(({ id, decision }) => [id, decision])).toEqual([...chosen]);
      expect(Math.min(chosen.size, written.flat().length), "the run did something").toBeGreaterThan(2);
    }
    const mutual = crowd.slice(0, 10).filter(({ id }) => players[0]!.chosen.get(id) === "like");
    const unseen = await ana.call(routes.listMatches, { query: { unseen: true } });
    expect(unseen.items.map(({ person }) => person.id).sort()).toEqual(mutual.map(({ id }) => id).sort());
  },
  120_000,
);

test("a message waits behind one that is stuck, and says so", async () => {
  const server = await testServer();
  const { ana, ben, chatId } = await addPair(server);
  const { app, setSignal } = await phoneOf(ana, () => server.url);
  await eventually(app.chats).toHaveLength(1);

  setSignal("silent");
  app.write(chatId, "A");
  await eventually(app.unsentMessages).toMatchObject([{ stuck: true }]);
  app.write(chatId, "B");
  setSignal("good");

  await eventually(app.unsentMessages).toEqual([]);
  expect(texts(await wholeHistory(ben, chatId))).toEqual(["A", "B"]);
});

test("an old message waits for Retry, with those after it, unless it turns out to have arrived", async () => {
  const server = await testServer();
  const { ana, ben, chatId, groupId } = await addTrio(server);
  const phone = await phoneOf(ana, () => server.url);
  phone.app.write(groupId, "Connected");
  await eventually(phone.app.unsentMessages).toEqual([]);
  phone.setSignal("deaf");
  phone.app.write(groupId, "Arrived");
  await eventually(() => wholeHistory(ben, groupId)).toHaveLength(2);
  phone.setSignal("silent");
  phone.app.write(chatId, "Old");
  await eventually(phone.app.unsentMessages).toMatchObject([{ stuck: true }, { stuck: true }]);

  await phone.restartMuchLater();
  phone.setSignal("good");
  phone.app.write(chatId, "New");

  await eventually(phone.app.unsentMessages).toMatchObject([
    { text: "Old", failure: expect.stringContaining("Not sent") },
    { text: "New" },
  ]);
  expect(await wholeHistory(ben, chatId)).toEqual([]);
  phone.app.retry(chatId);
  await eventually(async () => texts(await wholeHistory(ben, chatId))).toEqual(["Old", "New"]);
});

test("a message for a chat that closed while the app was away is said not to be sent, and leaves the phone", async () => {
  const server = await testServer();
  const { ana, ben, chatId, match } = await addPair(server);
  const phone = await phoneOf(ana, () => server.url);
  phone.setSignal("silent");
  phone.app.write(chatId, "Too late");
  await ben.call(routes.unmatch, { params: { id: match.id } });
  await phone.restartMuchLater();
  phone.setSignal("good");

  await eventually(phone.app.toast).toContain("Your message was not sent.");
  expect([...phone.storage.values()].join()).not.toContain("Too late");
});

test("likes outlive the app, and one whose reply was lost still brings its match", async () => {
  const server = await testServer();
  const { ana, eventId } = await addPair(server);
  const crowd = await addCrowd(server, eventId, 4);
  for (const admirer of crowd) await decide(admirer, "like", ana, eventId);
  const phone = await phoneOf(ana, () => server.url);
  const deck = phone.app.openDeck(eventId);
  await eventually(deck.cardsLeft).toBe(4);

  phone.setSignal("deaf");
  const liked = crowd.map(() => deck.decide("like"));
  await eventually(async () => (await ana.call(routes.listMatches)).items).toHaveLength(2);
  await phone.restart();
  phone.setSignal("good");

  await eventually(() => phone.app.newMatches().map(({ person }) => person.id)).toEqual(liked);
});

test("what a chat held, and what its row previews, stays readable online and off, less what a block hides", async () => {
  const server = await testServer();
  const { ana, ben, cleo, chatId, groupId } = await addTrio(server);
  const [bens, cleos] = await Promise.all([ben.connect(), cleo.connect()]);
  const phone = await phoneOf(ana, () => server.url);
  const inGroup = () => texts(phone.app.messagesIn(groupId));
  await say(cleos, groupId, "From Cleo");
  await eventually(inGroup).toHaveLength(1);
  for (let count = 0; count < 60; count++) await say(bens, groupId, `Message ${count}`);
  await say(bens, chatId, "Never opened");
  await eventually(() => phone.storage.get("cache")).toMatch(
    /(?=.*"messages":[^\]]*Never opened)(?=.*"messages":[^\]]*Message 59)/,
  );

  phone.setSignal("silent");
  await phone.restart();
  expect([inGroup().length, texts(phone.app.messagesIn(chatId))]).toEqual([61, ["Never opened"]]);

  phone.setSignal("good");
  phone.app.openChat(groupId);
  await say(bens, groupId, "Later");
  await cleo.call(routes.leaveGroup, { params: { id: groupId } });
  await eventually(() => [inGroup().length, phone.app.isIdle()]).toEqual([62, true]);
  await ana.call(routes.block, { params: { userId: cleo.id } });
  await phone.restart();
  phone.app.openChat(groupId);
  await eventually(() => [inGroup()[0], inGroup().length]).toEqual(["Message 0", 61]);
});

test("the first release's storage is fetched afresh, and keeps its unsent messages and drafts", async () => {
  const server = await testServer();
  const { ana, ben, chatId } = await addPair(server);
  const arrived = await say(await ana.connect(), chatId, "Only its reply was lost");
  const failure = "Not sent. Check your connection.";
  const unsent = [arrived, { clientId: "a", text: "First" }, { clientId: "b", text: "Second" }].map(
    ({ clientId, text }) => ({ clientId, conversationId: chatId, text, failure }),
  );
  const transcript = { queryKey: ["transcript", chatId], queryHash: JSON.stringify(["transcript", chatId]) };
  const state = { data: { messages: [], hasEarlier: false }, status: "success", dataUpdatedAt: Date.now() };
  const phone = await phoneOf(ana, () => server.url, {
    outbox: JSON.stringify({ state: { drafts: { [chatId]: "Half a thought" }, unsent }, version: 0 }),
    cache: JSON.stringify({
      buster: "0.1.0",
      timestamp: Date.now(),
      clientState: { mutations: [], queries: [{ ...transcript, state }] },
    }),
  });

  await eventually(() => texts(phone.app.messagesIn(chatId))).toEqual([arrived.text]);
  await phone.restart();
  await eventually(() => texts(phone.app.unsentMessages())).toEqual(["First", "Second"]);
  expect(phone.app.draftIn(chatId)).toBe("Half a thought");
  expect(await wholeHistory(ben, chatId)).toHaveLength(1);
  phone.app.retry(chatId);
  await eventually(async () => texts(await wholeHistory(ben, chatId))).toEqual([arrived.text, "First", "Second"]);
});

test("what another member left in a restored phone's storage is never sent", async () => {
  const server = await testServer();
  const { ana, ben, chatId } = await addPair(server);
  const anas = await phoneOf(ana, () => server.url);
  anas.setSignal("silent");
  anas.app.write(chatId, "From Ana");
  const left = [...anas.storage].filter(([, value]) => value.includes("From Ana"));
  expect(left).toHaveLength(1);

  const bens = await phoneOf(ben, () => server.url, Object.fromEntries(left));
  expect(bens.storage.has(left[0]![0])).toBe(false);
  await eventually(bens.app.chats).toHaveLength(1);
  bens.app.write(chatId, "From Ben");
  await eventually(async () => texts(await wholeHistory(ben, chatId))).toEqual(["From Ben"]);
});

test("a swipe that the server refuses holds up no other", async () => {
  const server = await testServer();
  const { ana, eventId } = await addPair(server);
  const [other] = await addCrowd(server, eventId, 1);
  await decide(other!, "like", ana, eventId);
  const { app } = await phoneOf(ana, () => server.url);

  app.like(await server.addEvent({ status: "cancelled" }), other!.id);
  app.like(eventId, other!.id);

  await eventually(() => [app.unsentSwipes(), app.newMatches().length]).toEqual([0, 1]);
});

test("a pass or an undo that reaches the server late, after what followed it, changes nothing", async () => {
  const server = await testServer();
  const { ana, eventId } = await addPair(server);
  const [other] = await addCrowd(server, eventId, 1);
  const phone = await phoneOf(ana, () => server.url);
  const deck = phone.app.openDeck(eventId);
  await eventually(deck.cardsLeft).toBe(1);
  const stored = () =>
    server.db.many(sql`SELECT decision FROM swipes WHERE from_user_id = ${ana.id} AND to_user_id = ${other!.id}`);

  deck.decide("pass");
  const clientId = JSON.parse(phone.storage.get("lastPass")!).state.pass.id;
  deck.undo();
  await eventually(phone.app.unsentSwipes).toBe(0);
  await ana.call(routes.swipe, { params: { id: eventId }, body: { toUserId: other!.id, decision: "pass", clientId } });
  expect(await stored()).toEqual([]);

  deck.decide("pass");
  await eventually(phone.app.unsentSwipes).toBe(0);
  await ana.call(routes.undoPass, { params: { id: other!.id }, query: { clientId } });
  expect(await stored()).toEqual([{ decision: "pass" }]);
});
