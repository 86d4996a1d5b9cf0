import { once } from "node:events";
import { connect } from "node:net";
import { bounds, routes } from "@meetup/contract";
import { afterAll, afterEach, beforeAll, expect, test } from "vitest";
import { apiClient, photoForm, plainPicture } from "../testing";
import { matchUp } from "../testing/matching";
import { peakMegabytes, startServerProcess } from "../testing/serverProcess";
import { startTestServer, type TestServer } from "../testing/testServer";

const MB = 1024 * 1024;
const HEAP_CAP_MB = 192;
// Buffers and image decoding live outside the heap, so the whole process is watched as well.
const GROWTH_CAP_MB = 150;
const FLOOD_MB = 400;

let seeding: TestServer;
let server: Awaited<ReturnType<typeof startServerProcess>>;
let peakAtStart: number;

beforeAll(async () => {
  seeding = await startTestServer();
  server = await startServerProcess({
    DATABASE_URL: seeding.db.url,
    DATA_DIR: seeding.services.settings.dataDir,
    SMTP_URL: seeding.mailbox.url,
    NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}`,
  });
  peakAtStart = await peakMegabytes(server.pid);
});

afterEach(async () => {
  await apiClient(server.url).call(routes.health);
  expect((await peakMegabytes(server.pid)) - peakAtStart).toBeLessThan(GROWTH_CAP_MB);
});

afterAll(async () => {
  const exitCode = await server.stop();
  await seeding.stop();
  // Nothing that was refused may hold up a graceful stop.
  expect(exitCode).toBe(0);
});

/** Ada calls the capped process, and has a match there. */
async function addCaller() {
  const [ada, ben, eventId] = await Promise.all([seeding.addMember(), seeding.addMember(), seeding.addEvent()]);
  const { conversationId } = await matchUp(ada, ben, eventId);
  return { ...apiClient(server.url, ada.sessionToken), token: ada.sessionToken, ben, eventId, conversationId };
}

/** Sends a body of no declared length until the server answers, and resolves to the answer's status line. */
async function flood(path: string, token: string, type: string, opening: string) {
  const socket = connect(Number(server.port), "127.0.0.1");
  let answer = "";
  const answered = new Promise((resolve) =>
    socket.on("data", (bytes) => resolve((answer += bytes))).on("close", resolve),
  );
  socket.on("error", () => undefined);
  const write = (text: string) => Promise.race([new Promise((resolve) => socket.write(text, resolve)), answered]);
  const chunk = (text: string) =>
    write(`${text.length.toString(16)}\r\n${text}\r\n`).then(() => new Promise(setImmediate));

  await write(`POST ${path} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${token}\r\n`);
  await write(`Content-Type: ${type}\r\nTransfer-Encoding: chunked\r\n\r\n`);
  await chunk(opening);
  let sentMegabytes = 0;
  for (; !answer && socket.writable && sentMegabytes < FLOOD_MB; sentMegabytes += 1 / 16)
    await chunk("x".repeat(MB / 16));
  expect(sentMegabytes).toBeLessThan(FLOOD_MB);
  await answered;
  socket.destroy();
  return answer.split("\r\n")[0];
}

test("a JSON body past 64 KB is refused, also when it never ends", async () => {
  const ada = await addCaller();
  const body = (bytes: number) => ({ body: { email: "x".repeat(bytes - '{"email":""}'.length) } });
  expect(await ada.refused(routes.requestCode, body(bounds.bodyBytes))).toMatchObject({ status: 400 });
  expect(await ada.refused(routes.requestCode, body(bounds.bodyBytes + 1))).toMatchObject({
    status: 413,
    message: expect.stringContaining("64 KB"),
  });
  // The server hangs up after this answer, and the reset may overtake it.
  expect(await flood(routes.report.path, ada.token, "application/json", '{"note":"')).toMatch(/413|^$/);
});

test("a socket frame past 64 KB closes the socket as too big, and stores nothing", async () => {
  const ada = await addCaller();
  for (const bytes of [bounds.bodyBytes, 100 * MB]) {
    const device = await ada.connect();
    device.socket.on("error", () => undefined);
    device.send("message:send", { conversationId: ada.conversationId, text: "Hi", padding: "x".repeat(bytes) });
    expect(await new Promise((resolve) => device.socket.on("close", resolve))).toBe(1009);
  }
  expect((await ada.call(routes.listMessages, { params: { id: ada.conversationId } })).items).toEqual([]);
});

test("a photo past 10 MB or 50 megapixels is refused", async () => {
  const ada = await addCaller();
  const jpeg = await plainPicture().jpeg().toBuffer();
  const padded = (bytes: number) => ({ body: photoForm(Buffer.concat([jpeg], bytes)) });
  await ada.call(routes.uploadPhoto, padded(bounds.photoBytes));
  expect(await ada.refused(routes.uploadPhoto, padded(bounds.photoBytes + 1))).toMatchObject({
    status: 413,
    message: expect.stringContaining("10 MB"),
  });
  const opening = '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
  expect(await flood(routes.uploadPhoto.path, ada.token, "multipart/form-data; boundary=b", opening)).toContain("413");

  const huge = await plainPicture({ width: 10_000, height: 5001 }).png().toBuffer();
  expect(await ada.refused(routes.uploadPhoto, { body: photoForm(huge) })).toMatchObject({
    status: 413,
    message: expect.stringContaining("50 megapixels"),
  });
});

/** Makes one call more than the limit, all at once, and expects exactly one refusal, which names the limit. */
async function expectLimit(limit: number, call: (index: number) => Promise<Response>) {
  const responses = await Promise.all(Array.from({ length: limit + 1 }, (_, index) => call(index)));
  const refusals = await Promise.all(responses.filter(({ ok }) => !ok).map((response) => response.json()));
  expect(refusals).toEqual([{ error: { code: "rate_limited", message: expect.stringContaining(String(limit)) } }]);
}

test("the 301st swipe of a minute is refused", async () => {
  const { send, eventId } = await addCaller();
  await expectLimit(bounds.swipesPerMinute, () =>
    send(routes.swipe, { params: { id: eventId }, body: { toUserId: crypto.randomUUID(), decision: "pass" } }),
  );
});

test("a new mark past the limit of a day is refused, and not stored", async () => {
  const ada = apiClient(server.url, (await seeding.addMember()).sessionToken);
  const events = await Promise.all(Array.from({ length: bounds.marksPerDay + 1 }, () => seeding.addEvent()));
  await expectLimit(bounds.marksPerDay, (index) =>
    ada.send(routes.markEvent, { params: { id: events[index] }, body: { kind: "going" } }),
  );
  expect((await ada.call(routes.exportAccount)).interests).toHaveLength(bounds.marksPerDay);
});

test("the 11th report of a day is refused", async () => {
  const { send, ben } = await addCaller();
  await expectLimit(bounds.reportsPerDay, (index) =>
    send(routes.report, { body: { targetId: ben.id, reason: "spam", note: `Message ${index}` } }),
  );
});

test("the 301st message of a minute is refused, and the 300 before it are stored", async () => {
  const ada = await addCaller();
  const device = await ada.connect();
  for (let index = 0; index <= bounds.messagesPerMinute; index++) {
    device.send("message:send", {
      conversationId: ada.conversationId,
      text: "x".repeat(bounds.messageText),
      clientId: `${index}`,
    });
  }
  expect(await device.next("error")).toEqual({
    code: "rate_limited",
    message: expect.stringContaining("300"),
    clientId: "300",
  });
  while (device.frames.length <= bounds.messagesPerMinute) await once(device.socket, "message");
  expect((await ada.call(routes.exportAccount)).messages).toHaveLength(bounds.messagesPerMinute);
  device.socket.close();
});
