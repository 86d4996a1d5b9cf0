// Installs the package as docs/operating.md says, on an empty machine's folders, and runs `demo` and `serve` from it.
// Then it backs up, loses the machine's data, and restores. It installs `npm pack`'s tarball, or with --git this
// checkout's last commit, which takes minutes more.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { routes } from "@meetup/contract";
import { apiClient } from "../server/testing/client";
import { startCluster } from "../server/testing/cluster";
import { startDemoProcess } from "../server/testing/demoProcess";
import { startMailbox } from "../server/testing/mailbox";
import { photoForm, plainPicture } from "../server/testing/members";
import { freePort } from "../server/testing/ports";
import { startServerProcess } from "../server/testing/serverProcess";
import { emptyMachine } from "./documented-commands";
import { root, run } from "./run.mjs";

const folder = await mkdtemp(join(tmpdir(), "meetup-install-"));

async function packageSource(): Promise<string> {
  if (process.argv.includes("--git")) return `git+${pathToFileURL(root).href}`;
  run("npm", ["pack", "--ignore-scripts", "--silent", "--pack-destination", folder]);
  return join(folder, String((await readdir(folder))[0]));
}

/** Resolves to the operator's session token. */
async function checkServing(url: string, codeFor: (email: string) => string | Promise<string>): Promise<string> {
  const page = await (await fetch(url)).text();
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(async ([, path]) =>
    (await fetch(url + path)).text(),
  );
  assert.match((await Promise.all(scripts)).join(), /Good nights out/);

  const email = "operator@example.org";
  await apiClient(url).call(routes.requestCode, { body: { email } });
  const { sessionToken } = await apiClient(url).call(routes.verifyCode, {
    body: { email, code: await codeFor(email) },
  });
  const cities = await apiClient(url, sessionToken).call(routes.searchCities, { query: { q: "münchen" } });
  assert.equal(cities.items[0]?.id, "munich");
  return sessionToken;
}

/** Resolves to its address. */
async function addPhoto(url: string, token: string): Promise<string> {
  const client = apiClient(url, token);
  await client.call(routes.confirmAge, { body: { birthDate: "1990-01-01", acceptTerms: true } });
  const photo = await client.call(routes.uploadPhoto, { body: photoForm(await plainPicture().jpeg().toBuffer()) });
  const profile = { displayName: "Sample", bio: "", photoIds: [photo.id], tags: ["jazz", "film", "coffee"] };
  await client.call(routes.saveProfile, { body: { ...profile, showMe: "everyone" } });
  return photo.url;
}

const source = await packageSource();
const [cluster, mailbox, port] = await Promise.all([startCluster(), startMailbox(), freePort()]);
try {
  const machine = await emptyMachine(folder, cluster);
  const url = `http://127.0.0.1:${port}`;
  await machine.install(source, { PORT: String(port), PUBLIC_URL: url, SMTP_URL: mailbox.url });
  const installed = await readdir(join(folder, "opt/meetup/node_modules"));
  assert.ok(!installed.includes("expo"), "An install must not bring Expo.");
  machine.shell(machine.commands.start);
  const { program, args, env } = await machine.unit("meetup.service");
  assert.deepEqual(args, ["serve"]);

  const demo = await startDemoProcess([program], { DATA_DIR: join(folder, "demo") });
  await checkServing(demo.url, demo.codeFor).finally(demo.stop);

  async function whileServing<Result>(work: () => Promise<Result>): Promise<Result> {
    const server = await startServerProcess(env, { program });
    return work().finally(server.stop);
  }
  const { token, photoUrl } = await whileServing(async () => {
    const token = await checkServing(url, mailbox.codeFor);
    machine.shell(machine.commands.backUp);
    const photoUrl = await addPhoto(url, token);
    const nightly = await machine.unit("meetup-backup.service");
    execFileSync(nightly.program, nightly.args, { env: nightly.env });
    return { token, photoUrl };
  });

  assert.throws(() => machine.shell("meetup restore 2>/dev/null"), "A restore must not touch a database in use.");
  machine.shell(`
    rm -r /var/lib/meetup
    runuser -u postgres -- dropdb meetup
    runuser -u postgres -- createdb --owner meetup meetup`);
  machine.shell(machine.commands.restore);
  await whileServing(async () => {
    const photo = await fetch(url + photoUrl, { headers: { authorization: `Bearer ${token}` } });
    assert.equal(photo.status, 200);
  });
} finally {
  await Promise.all([cluster.stop(), mailbox.stop()]);
}
await rm(folder, { recursive: true });
console.log("The installed package runs demo and serve, and its backup restores.");
