import { once } from "node:events";
import { readFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { bounds, routes, SOCKET_PATH } from "@meetup/contract";
import got from "got";
import { expect, onTestFinished, test, vi } from "vitest";
import { WebSocket } from "ws";
import { testServer } from "../../testing";
import { startCaddy } from "../../testing/caddy";
import { photoForm, plainPicture } from "../../testing/members";
import { runCommand } from "../../testing/operator";
import { freePort } from "../../testing/ports";
import { serveSettings } from "../../testing/serverProcess";
import { sql } from "../infrastructure/database";

const OTHER_KEY = "another key, of 32 or more characters";

async function behindCaddy(trustedProxies: string[], edit?: (file: string) => string) {
  const server = await testServer({ settings: { trustedProxies } });
  const member = await server.addMember();
  const [{ port }, proxyPort] = [new URL(server.url), await freePort()];
  const { authorityFile } = await startCaddy(proxyPort, port, edit);
  const url = `https://localhost:${proxyPort}`;
  const https = { certificateAuthority: await readFile(authorityFile) };
  await vi.waitFor(() => got(url + routes.health.path, { https }), { timeout: 30_000 });
  const env = {
    ...(await serveSettings(port)),
    ...{ PUBLIC_URL: url, DATABASE_URL: server.db.url, DATA_DIR: server.services.settings.dataDir },
    ...{ NODE_EXTRA_CA_CERTS: authorityFile },
  };
  return { server, member, url, https, env };
}

test("the shipped Caddy file carries the socket and a 10 MB photo over TLS, and the check passes", async () => {
  const { server, member, url, https, env } = await behindCaddy(["127.0.0.1"]);
  const headers = { authorization: `Bearer ${member.sessionToken}` };
  const socket = new WebSocket(url + SOCKET_PATH, { headers, ca: https.certificateAuthority });
  onTestFinished(() => socket.terminate());
  await once(socket, "open");
  const [[frame]] = await Promise.all([
    once(socket, "message"),
    server.announce([member.id], { type: "pong", data: {} }),
  ]);
  expect(JSON.parse(String(frame)).type).toBe("pong");

  const picture = Buffer.concat([await plainPicture().jpeg().toBuffer()], bounds.photoBytes);
  const upload = await got.post(url + routes.uploadPhoto.path, { https, headers, body: photoForm(picture) }).json();
  expect(upload).toMatchObject({ id: expect.any(String) });

  const { status, stdout } = await runCommand(["check"], { ...env, SMTP_URL: server.mailbox.url });
  expect(stdout.match(/^ok/gm), stdout).toHaveLength(7);
  expect([status, server.mailbox.to("help@example.org").length]).toEqual([0, 1]);
});

test("the check names every fault of an installation in one run", async () => {
  const dropUpgrades = (file: string) => file.replace(/reverse_proxy .*/, "request_header -Upgrade\n$&");
  const { env } = await behindCaddy([], dropUpgrades);
  await rm(join(env.DATA_DIR, "photos"), { recursive: true });
  const { status, stdout } = await runCommand(["check"], env);
  expect(status).toBe(1);
  expect(stdout.trim().split("\n")).toEqual(
    [
      /^ok +database/,
      /^ok +key/,
      /^FAILED mail .*SMTP_URL/,
      /^FAILED photos +1 of 1 photos are not in/,
      /^ok +server/,
      /^FAILED socket .*WebSocket upgrades/,
      /^FAILED caller .*127.0.0.1.*TRUSTED_PROXIES/,
    ].map((line) => expect.stringMatching(line)),
  );
});

test.each([
  ["has recorded its key", sql`SELECT`],
  ["is from before keys were recorded", sql`DELETE FROM installation`],
])("`serve` refuses another SECRET_KEY on a database that %s", async (_, prepare) => {
  const server = await testServer();
  await server.addMember();
  await server.db.run(prepare);
  const { dataDir } = server.services.settings;
  const env = { ...(await serveSettings("0")), DATABASE_URL: server.db.url, DATA_DIR: dataDir, SECRET_KEY: OTHER_KEY };
  expect(await runCommand(["serve"], env)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^SECRET_KEY is not the key that this database was made with/),
  });
  expect((await (await testServer({ databaseUrl: server.db.url })).stranger.call(routes.health)).status).toBe("ok");
});
