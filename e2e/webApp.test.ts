import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer, request } from "node:http";
import type { AddressInfo } from "node:net";
import { gzipSync } from "node:zlib";
import { devices, type Page } from "@playwright/test";
import sharp from "sharp";
import { onTestFinished, test } from "vitest";
import { packagePath } from "../server/src/infrastructure/paths";
import { say } from "../server/testing/chats";
import { matchUp } from "../server/testing/matching";
import { button, expect, field, heading, inspect, openPhone, testServer, words } from "./testing";
import { addBerliner, storedOffline } from "./testing/events";

const built = (name: string) => readFile(packagePath(`mobile/dist/web/${name}`), "utf8");

/** The operator's proxy, whose server can be down, or on a new release. */
async function startProxy(serverUrl: string) {
  const [page, worker] = await Promise.all([built("index.html"), built("worker.js")]);
  const nextRelease: Record<string, [type: string, text: string]> = {
    "/app/worker.js": ["text/javascript", worker.replace(/revision:"\w+"/g, 'revision:"next"')],
    page: ["text/html", page.replace("<title>", "<title>Next ")],
  };
  const state = { server: "up" as "up" | "down" | "unreachable" | "upgraded" };
  const proxy = createServer((incoming, reply) => {
    const { method, headers, url: path = "" } = incoming;
    if (state.server === "unreachable") return void incoming.socket.destroy();
    if (state.server === "down") return void reply.writeHead(502).end();
    const changed = nextRelease[/^\/app\/([^.]*|index\.html.*)$/.test(path) ? "page" : path];
    if (state.server === "upgraded" && changed)
      return void reply.writeHead(200, { "content-type": changed[0] }).end(changed[1]);
    const passed = request(serverUrl + path, { method, headers }, (answer) =>
      answer.pipe(reply.writeHead(answer.statusCode!, answer.headers)),
    );
    incoming.pipe(passed.on("error", () => reply.destroy()));
  }).listen(0, "127.0.0.1");
  onTestFinished(() => void proxy.close().closeAllConnections());
  await once(proxy, "listening");
  return Object.assign(state, { url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}` });
}

function cachedPaths(page: Page) {
  return page.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => url.replace(location.origin, ""));
  });
}

const stored = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test("the web app starts with no server, takes a release at its next start, and keeps nothing past sign-out", async () => {
  const server = await testServer();
  const [ana, ben] = [await addBerliner(server), await server.addMember({ displayName: "Ben" })];
  const eventId = await server.addEvent();
  const { conversationId } = await matchUp(ana, ben, eventId);
  await say(await ben.connect(), conversationId, "By the cloakroom");
  const proxy = await startProxy(server.url);
  const page = await openPhone(proxy, { as: ana, serviceWorkers: "allow", path: `chats/${conversationId}` });
  await expect(words(page, "By the cloakroom")).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await storedOffline(page, "Example Street 12", "transcript");
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Network.clearBrowserCache");

  proxy.server = "unreachable";
  await page.goto(`${proxy.url}/app/events/${eventId}`);
  await expect(words(page, /Example Street 12/)).toBeVisible();
  await expect(words(page, /^Offline/)).toBeVisible();
  proxy.server = "down";
  await page.goto(`${proxy.url}/app/chats/${conversationId}`);
  await expect(words(page, "By the cloakroom")).toBeVisible();

  proxy.server = "upgraded";
  await field(page, "Message").fill("Half a thou");
  await page.evaluate(async () => {
    const takenOver = new Promise((done) => navigator.serviceWorker.addEventListener("controllerchange", done));
    await (await navigator.serviceWorker.ready).update();
    await takenOver;
  });
  await expect(field(page, "Message")).toHaveValue("Half a thou");
  await expect(page).toHaveTitle("Event Meetup");
  proxy.server = "unreachable";
  await page.reload();
  await expect(page).toHaveTitle("Next Event Meetup");

  // With the server in reach, even the start that first meets a release runs it.
  proxy.server = "up";
  await page.goto(`${proxy.url}/app/settings`);
  await expect(page).toHaveTitle("Event Meetup");

  await button(page, /^Sign out/).click();
  await expect(button(page, "Sign up")).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(/cloakroom|Ben|Jazz|Half a/);
  for (const path of await cachedPaths(page)) expect(path).toMatch(/^\/app\/.+\.(html|js|ttf|ico|png|webmanifest)\b/);
});

test("the first list needs under 500 kB, the app can be installed, and Settings says how", async () => {
  const server = await testServer();
  await server.addEvent();
  const page = await openPhone(server, { as: await addBerliner(server), userAgent: devices["iPhone 15"].userAgent });
  await expect(words(page, "Jazz Night").first()).toBeVisible();
  const first = await page.evaluate(() => [...document.querySelectorAll("script[defer]")].map((tag) => tag.src));
  const fonts = await page.evaluate(async () => {
    await document.fonts.ready;
    return performance.getEntriesByType("resource").flatMap(({ name }) => (name.endsWith(".ttf") ? [name] : []));
  });
  const files = await Promise.all([...first, ...fonts].map(async (url) => (await fetch(url)).arrayBuffer()));
  expect(first).toHaveLength(1);
  expect(files.reduce((sum, bytes) => sum + gzipSync(bytes).length, 0)).toBeLessThan(500_000);

  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send("Page.getAppManifest");
  expect(errors).toEqual([]);
  const manifest = JSON.parse(data!);
  expect(manifest).toMatchObject({ start_url: "/app/", display: "standalone" });
  for (const { src, sizes } of manifest.icons) {
    const { width, height } = await sharp(await (await fetch(`${server.url}/app/${src}`)).arrayBuffer()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
  const { installabilityErrors } = await devTools.send("Page.getInstallabilityErrors");
  expect(installabilityErrors.map(({ errorId }) => errorId).filter((id) => id !== "in-incognito")).toEqual([]);

  await page.getByRole("tab", { name: "Settings" }).click();
  await button(page, /^Add to home screen/).click();
  await expect(heading(page, "Add to home screen")).toBeVisible();
  await expect(words(page, /In Safari, tap Share/)).toBeVisible();
  await inspect(page, "add-to-home-screen");
  await button(page, "Got it").click();

  await page.evaluate(() => {
    const prompt = () => dispatchEvent(new Event("appinstalled"));
    dispatchEvent(Object.assign(new Event("beforeinstallprompt"), { prompt }));
  });
  await button(page, /^Add to home screen/).click();
  await expect(button(page, /^Add to home screen/)).toBeHidden();
});
