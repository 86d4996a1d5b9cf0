import { once } from "node:events";
import { closeCodes, type Message, type ServerFrame } from "@meetup/contract";
import { expect, onTestFinished, test, vi } from "vitest";
import { apiClient, testServer, type TestMember } from "../../../testing";
import { addPair, addTrio, say, wholeHistory } from "../../../testing/chats";
import { createDatabase, startCluster } from "../../../testing/cluster";
import { startServerProcess } from "../../../testing/serverProcess";
import { startTestServer } from "../../../testing/testServer";

const PATIENCE = { timeout: 120_000, interval: 50 };

test("after PostgreSQL crashes and restarts, members are sent away to catch up and chat goes on", async () => {
  const cluster = await startCluster();
  onTestFinished(cluster.stop);
  const server = await startTestServer({ databaseUrl: await createDatabase(cluster.url) });
  onTestFinished(server.stop);
  const { ana, ben, chatId } = await addPair(server);
  const socket = await ana.connect();
  const before = await say(socket, chatId, "Before");
  const closing = once(socket.socket, "close");

  await cluster.crash();
  expect((await closing)[0]).toBe(closeCodes.catchUp);
  await expect(ben.connect()).rejects.toThrow("503");
  await cluster.start();

  const bens = await vi.waitFor(() => ben.connect(), PATIENCE);
  await say(await ana.connect(), chatId, "After");
  expect(await bens.next("message:new")).toMatchObject({ text: "After", position: 2 });
  expect(await wholeHistory(ben, chatId, before.id)).toMatchObject([{ text: "After" }]);
});

const GROUPS = 17;
const MESSAGES_EACH = 200;
const IN_FLIGHT = 4;

/** A client that follows the protocol: resend what was not acknowledged, and catch up with `?after=`. */
function startDevice(member: TestMember, groupId: string, urls: string[], onAcknowledged: () => void) {
  const seen: Message[] = [];
  const unacknowledged = new Set<string>();
  const acknowledged = new Set<string>();
  const faults: unknown[] = [];
  let written = 0;
  let drop = () => {};
  let stopped = false;

  async function useServer(url: string) {
    const api = apiClient(url, member.sessionToken);
    const { socket, frames, send } = await api.connect();
    const closed = new Promise((resolve) => socket.on("close", resolve).on("error", () => undefined));
    const submit = (clientId: string) => send("message:send", { conversationId: groupId, text: clientId, clientId });
    drop = () => socket.terminate();

    function take(message: Message) {
      // A frame may repeat what the catch-up brought, but it may never skip a message.
      if (message.position === seen.length + 1) seen.push(message);
      else if (seen[message.position - 1]?.id !== message.id) faults.push(message);
      if (!message.clientId || !unacknowledged.delete(message.clientId)) return;
      acknowledged.add(message.clientId);
      onAcknowledged();
    }
    function proceed() {
      for (const frame of frames.splice(0) as ServerFrame[]) {
        if (frame.type === "message:new") take(frame.data);
        else faults.push(frame);
      }
      while (written < MESSAGES_EACH && unacknowledged.size < IN_FLIGHT) {
        const clientId = `${member.id} ${written++}`;
        unacknowledged.add(clientId);
        submit(clientId);
      }
    }

    try {
      (await wholeHistory(api, groupId, seen.at(-1)?.id)).forEach(take);
      unacknowledged.forEach(submit);
      socket.on("message", proceed);
      proceed();
      await closed;
    } finally {
      socket.terminate();
    }
  }

  void (async () => {
    for (let attempt = 0; !stopped; attempt++) await useServer(urls[attempt % urls.length]!).catch(() => undefined);
  })();
  onTestFinished(() => void (stopped = true));
  return { groupId, seen, acknowledged, faults, drop: () => drop() };
}

test(
  "over 10,000 messages, with sockets dropping and one of two servers killed, reach every member once and in one order",
  { timeout: 240_000 },
  async () => {
    const setup = await testServer();
    const env = { DATABASE_URL: setup.db.url, DATA_DIR: setup.services.settings.dataDir };
    const [doomed, survivor] = await Promise.all([startServerProcess(env), startServerProcess(env)]);
    onTestFinished(async () => void (await Promise.all([doomed.stop("SIGKILL"), survivor.stop("SIGKILL")])));
    const trios = await Promise.all(Array.from({ length: GROUPS }, () => addTrio(setup)));

    let total = 0;
    const devices = trios.flatMap(({ ana, ben, cleo, groupId }, group) =>
      [ana, ben, cleo].map((member, index) => {
        const urls = (group + index) % 2 ? [doomed.url, survivor.url] : [survivor.url, doomed.url];
        return startDevice(member, groupId, urls, () => {
          if (++total % 50 === 0) devices[(total / 50) % devices.length]!.drop();
          if (total === 4000) void doomed.stop("SIGKILL");
        });
      }),
    );
    await vi.waitUntil(
      () => devices.every(({ seen, faults }) => faults.length > 0 || seen.length >= 3 * MESSAGES_EACH),
      PATIENCE,
    );

    expect(devices.flatMap(({ faults }) => faults)).toEqual([]);
    expect(total).toBe(GROUPS * 3 * MESSAGES_EACH);
    for (const { ana, groupId } of trios) {
      const stored = (await wholeHistory(ana, groupId)).map(({ text }) => text);
      const members = devices.filter((device) => device.groupId === groupId);
      expect(stored.toSorted()).toEqual(members.flatMap(({ acknowledged }) => [...acknowledged]).sort());
      for (const { seen } of members) expect(seen.map(({ text }) => text)).toEqual(stored);
    }
  },
);
