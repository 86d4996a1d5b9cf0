import { existsSync } from "node:fs";
import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { connect } from "node:net";
import { join } from "node:path";
import { routes } from "@meetup/contract";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import { apiClient, photoForm, plainPicture, testServer, type TestMember, type TestServer } from "../../../testing";
import { addCrowd } from "../../../testing/crowd";
import { servedProcess } from "../../../testing/operator";
import { peakMegabytes } from "../../../testing/serverProcess";
import { sql } from "../../infrastructure/database";
import { HOUR } from "../../infrastructure/time";

const MB = 1024 * 1024;
const PATIENTLY = { timeout: 45_000, interval: 100 };

const smallPhoto = async () => ({ body: photoForm(await plainPicture().jpeg().toBuffer()) });

function fileOf({ services }: TestServer, { profile }: TestMember) {
  const photoId = profile.photos[0]!.split("/").at(-1)!;
  return { photoId, path: join(services.settings.dataDir, "photos", photoId.slice(0, 2), `${photoId}-large.jpg`) };
}

test("a broken photo folder gives a clear 503 that costs no allowance, and a lost file is a 404", async () => {
  const server = await testServer();
  const ada = await server.addMember();
  const { photoId, path } = fileOf(server, ada);
  await rm(path);
  expect(await ada.refused(routes.readPhoto, { params: { id: photoId }, query: { size: "large" } })).toMatchObject({
    status: 404,
  });
  expect((await ada.call(routes.exportAccount)).photoFiles).toEqual([]);

  for (const name of ["photos", "uploads"]) {
    const folder = join(server.services.settings.dataDir, name);
    await rm(folder, { recursive: true, force: true });
    await writeFile(folder, "");
    expect(await ada.refused(routes.uploadPhoto, await smallPhoto())).toMatchObject({
      code: "unavailable",
      message: expect.stringContaining("cannot store"),
    });
  }
  expect(await server.db.many(sql`SELECT spent FROM allowances WHERE key LIKE 'photos:%'`)).toEqual([{ spent: 1 }]);
});

test("the sweeps go on past a file that cannot be removed, and clear what a dead server left", async () => {
  const server = await testServer();
  const [ada, ben] = [await server.addMember(), await server.addMember()];
  const [stuck, other] = [fileOf(server, ada), fileOf(server, ben)];
  await rm(stuck.path);
  await mkdir(stuck.path);

  for (const member of [ada, ben]) await member.call(routes.deleteAccount);

  expect(existsSync(other.path)).toBe(false);
  expect(await server.db.many(sql`SELECT id FROM photos`)).toEqual([{ id: stuck.photoId }]);

  const uploads = join(server.services.settings.dataDir, "uploads");
  await server.runJob("sweep-uploads");
  await writeFile(join(uploads, "half"), "");
  await server.runJob("sweep-uploads");
  expect(await readdir(uploads)).toHaveLength(1);
  await server.passTime(2 * HOUR);
  await server.runJob("sweep-uploads");
  expect(await readdir(uploads)).toEqual([]);
});

/** A server process, members to call it, and the most memory that it has added since its first photo. */
async function watchedServer(members: number) {
  const beside = await testServer();
  const { dataDir } = beside.services.settings;
  const crowd = await addCrowd(beside, await beside.addEvent(), members + 1);
  const server = await servedProcess({ DATABASE_URL: beside.db.url, DATA_DIR: dataDir });
  const [bystander, ...callers] = crowd.map(({ sessionToken }) => ({
    sessionToken,
    ...apiClient(server.url, sessionToken),
  }));
  await bystander!.call(routes.uploadPhoto, await smallPhoto());
  const before = await peakMegabytes(server.pid);
  return {
    server,
    callers,
    bystander: bystander!,
    receiving: async () => (await readdir(join(dataDir, "uploads"))).length,
    addedMegabytes: async () => (await peakMegabytes(server.pid)) - before,
  };
}

const onLinux = test.runIf(existsSync("/proc/self/status"));

onLinux("80 stalled uploads add under 200 MB, hold up nobody, and leave nothing behind", async () => {
  const { server, callers, bystander, receiving, addedMegabytes } = await watchedServer(14);
  const part = '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
  const most = Buffer.alloc(4 * MB);
  const stalled = await Promise.all(
    Array.from({ length: 80 }, async (_, n) => {
      const socket = connect(Number(server.port), "127.0.0.1").on("error", () => undefined);
      onTestFinished(() => void socket.destroy());
      const token = callers[Math.floor(n / 6)]!.sessionToken;
      socket.write(`POST /me/photos HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${token}\r\n`);
      socket.write(`Content-Type: multipart/form-data; boundary=b\r\nContent-Length: ${10 * MB}\r\n\r\n${part}`);
      await new Promise((written) => socket.write(most, written));
      return socket;
    }),
  );
  await expect.poll(receiving, PATIENTLY).toBe(80);

  await bystander.call(routes.uploadPhoto, await smallPhoto());
  expect(await callers[0]!.refused(routes.uploadPhoto, await smallPhoto())).toMatchObject({
    status: 429,
    message: expect.stringContaining("6 photo uploads at once"),
  });
  for (const socket of stalled) socket.end();
  await expect.poll(receiving, PATIENTLY).toBe(0);
  await callers[0]!.call(routes.uploadPhoto, await smallPhoto());
  expect(await addedMegabytes()).toBeLessThan(200);
});

onLinux("interlaced pictures of 49 megapixels are opened apart from the server, while small ones pass", async () => {
  const { callers, bystander, receiving, addedMegabytes } = await watchedServer(4);
  const interlaced = (channels: 3 | 4) =>
    sharp({ create: { width: 7000, height: 7000, channels, background: "#93c5fd" } })
      .png({ progressive: true, compressionLevel: 1 })
      .toBuffer();
  const [opaque, transparent, small] = await Promise.all([interlaced(3), interlaced(4), smallPhoto()]);

  const large = callers.map((caller) => caller.send(routes.uploadPhoto, { body: photoForm(opaque) }));
  await expect.poll(receiving, { ...PATIENTLY, interval: 10 }).toBeGreaterThan(2);
  await bystander.call(routes.uploadPhoto, small);
  expect(await receiving()).toBeGreaterThan(0);

  const statuses = (await Promise.all(large)).map(({ status }) => status);
  // On a slow machine the last ones wait too long, and are told to come back.
  expect(statuses).toContain(200);
  expect(statuses.filter((status) => status !== 200 && status !== 503)).toEqual([]);
  expect(await bystander.refused(routes.uploadPhoto, { body: photoForm(transparent) })).toMatchObject({
    status: 413,
  });
  expect(await addedMegabytes()).toBeLessThan(200);
});
