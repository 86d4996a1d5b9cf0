import { once } from "node:events";
import { appEvents, photoSize, routes, type ErrorReply } from "@meetup/contract";
import sharp from "sharp";
import { expect, test } from "vitest";
import { testServer } from "../testing";
import { CALLERS, outcomeFor, PAGE_STATUSES, routeRows, socketRows, type Caller } from "../testing/accessTable";
import { block, suspend } from "../testing/safety";
import { ADA, ownFacts, setScene, type Scene } from "../testing/scene";
import { productFeatures } from "./features";
import { confirmAge } from "./features/account";
import { setRole } from "./features/members";
import type { Feature } from "./infrastructure/feature";

async function become(caller: Caller, { server, ada, ben, moderator }: Scene) {
  if (caller === "stranger") {
    return { client: server.stranger, own: { email: "new@example.org", profile: ben.profile, refreshToken: "none" } };
  }
  let client: Awaited<ReturnType<typeof server.addAccount>> = ben;
  if (caller === "noAge" || caller === "noProfile") client = await server.addAccount();
  if (caller === "unrelated") client = await server.addMember();
  const own = await ownFacts(server, client);
  if (caller === "noProfile") await confirmAge(server.services, client.id, "1995-05-05");
  if (caller === "blocked") await block(ada, ben);
  if (caller === "suspended") await suspend(server, moderator, ben);
  if (caller === "deleted") await ben.call(routes.deleteAccount);
  if (caller === "moderator") await setRole(server.db, ben.email, "moderator");
  return { client, own };
}

type Client = Awaited<ReturnType<typeof become>>["client"];

async function trySocket(client: Client, type: string, data: object) {
  try {
    const device = await client.connect();
    device.send(type, data);
    await once(device.socket, "message");
    device.socket.close();
    const answer = device.frames[0]!;
    return { outcome: answer.type === "error" ? answer.data.code : "ok", text: JSON.stringify(answer) };
  } catch (error) {
    // A refused handshake shows only its status.
    return { outcome: /\b40[13]\b/.exec(String(error))?.[0], text: "" };
  }
}

const HANDSHAKE_STATUS: Record<string, string> = {
  unauthenticated: "401",
  suspended: "403",
  onboarding_required: "403",
};

function adasView({ ada }: Scene) {
  return Promise.all([
    ada.call(routes.exportAccount),
    ada.call(routes.listMatches),
    ada.call(routes.listConversations),
  ]);
}

test.for(CALLERS)("every route and socket event answers %s as the table says, and leaks nothing", async (caller) => {
  const scene = await setScene(await testServer());
  const { server, ada } = scene;
  const { client, own } = await become(caller, scene);
  const welcome = caller === "match" || caller === "moderator";
  const adaBefore = await adasView(scene);
  const replies: Record<string, string> = {};

  for (const [type, row] of Object.entries(socketRows(scene))) {
    const { outcome, text } = await trySocket(client, type, row[1]);
    const expected = outcomeFor(caller, row);
    expect.soft(outcome, type).toBe(HANDSHAKE_STATUS[expected] ?? expected);
    replies[type] = text;
  }
  for (const [name, row] of Object.entries(routeRows(scene, own))) {
    // Deleting oneself is the one thing that an unwelcome caller may change for Ada.
    if (name === "deleteAccount" && !welcome) expect(await adasView(scene)).toEqual(adaBefore);
    const response = await client.send(routes[name as keyof typeof routes], row[1]);
    const text = (replies[name] = await response.text());
    expect.soft(response.ok ? "ok" : (JSON.parse(text) as ErrorReply).error.code, name).toBe(outcomeFor(caller, row));
  }

  const position = new RegExp(`(?<![\\d:])(${Object.values(ADA.position).join("|").replaceAll(".", "\\.")})(?!\\d)`);
  const code = new RegExp(`(?<![\\w.-])(?<!"pid":)${server.mailbox.codeFor(own.email)}(?![\\w-])`);
  const secrets = [ADA.email, ADA.birthDate, position, ADA.pushToken, ada.sessionToken, ada.refreshToken, code];
  for (const [name, text] of Object.entries(replies)) {
    for (const secret of secrets) expect.soft(text, name).not.toMatch(secret);
    // Someone whom Ada blocked keeps the name that they last saw, so that they can tell whom they report.
    for (const shared of [ADA.bio, ADA.message, ...(name === "listPastMatches" ? [] : [ADA.displayName])])
      if (!welcome) expect.soft(text, name).not.toContain(shared);
  }
  if (welcome) expect(replies.listMessages).toContain(ADA.message);

  const log = server.logLines.join("");
  expect(log).toContain(routes.verifyCode.path);
  const tokens = [own.refreshToken, scene.ben.sessionToken, ...(replies.verifyCode!.match(/[\w-]{43}/g) ?? [])];
  for (const secret of [...secrets, ...tokens, "@example.org", "1995-05-05", ADA.message, "Hello from the table"]) {
    expect.soft(log).not.toMatch(secret);
  }
});

test("everything that the server answers has a row", async () => {
  const served = new Set<string>();
  const watcher: Feature = {
    extend: (app) =>
      void app.addHook("onRoute", ({ method, url }) => void (method !== "HEAD" && served.add(`${method} ${url}`))),
  };
  const scene = await setScene(await testServer({ features: [watcher, ...productFeatures] }));
  const rows = Object.keys(routeRows(scene, await ownFacts(scene.server, scene.ben))) as (keyof typeof routes)[];

  const routesWithRows = rows.map((name) => `${routes[name].method} ${routes[name].path}`);
  const webBuild = "GET /app/*";
  expect([...served].sort()).toEqual([...routesWithRows, ...Object.keys(PAGE_STATUSES), webBuild].sort());
  expect(rows.sort()).toEqual(Object.keys(routes).sort());
  expect(Object.keys(socketRows(scene)).sort()).toEqual(Object.keys(appEvents).sort());
  for (const [page, status] of Object.entries(PAGE_STATUSES)) {
    const [method, path] = page.split(" ");
    expect((await fetch(scene.server.url + path, { method, redirect: "manual" })).status, page).toBe(status);
  }
});

test("no size of a served photo has the metadata of its upload", async () => {
  const { ben, ids, picture } = await setScene(await testServer());
  expect(await sharp(picture).metadata()).toMatchObject({ exif: expect.any(Buffer), icc: expect.any(Buffer) });
  for (const size of photoSize.options) {
    const response = await ben.send(routes.readPhoto, { params: { id: ids.photoId }, query: { size } });
    const { format, exif, icc, xmp, iptc, comments } = await sharp(await response.arrayBuffer()).metadata();
    expect({ format, exif, icc, xmp, iptc, comments }).toEqual({ format: "jpeg" });
  }
});
