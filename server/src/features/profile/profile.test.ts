import { readdir } from "node:fs/promises";
import { routes } from "@meetup/contract";
import sharp from "sharp";
import { expect, test } from "vitest";
import { photoForm, plainPicture, testServer, type TestMember } from "../../../testing";
import { DAY } from "../../infrastructure/time";

const upload = async (member: TestMember, bytes?: Buffer, name?: string) =>
  (await member.call(routes.uploadPhoto, { body: photoForm(bytes ?? (await plainPicture().png().toBuffer()), name) }))
    .id;

const fetchPhoto = (member: TestMember, id: string, size?: string) =>
  member.send(routes.readPhoto, { params: { id }, query: { size } });

test("a profile is stored as typed, tidied, with lengths in code points", async () => {
  const server = await testServer();
  const ada = await server.addMember();
  const typed = {
    displayName: "  Ada \n <b>L</b> ",
    bio: `${"🎷".repeat(298)}\r\nx `,
    tags: ["Jazz", " film", "cats"],
  };
  await ada.call(routes.saveProfile, { body: { ...ada.profile, ...typed } });
  expect((await ada.call(routes.readAccount)).profile).toMatchObject({
    displayName: "Ada <b>L</b>",
    bio: `${"🎷".repeat(298)}\nx`,
    tags: ["jazz", "film", "cats"],
  });
});

test("each mistake is named by its field, and the stored profile stays whole", async () => {
  const server = await testServer();
  const [ada, other] = [await server.addMember(), await server.addMember()];
  const mistakes: [string, object][] = [
    ["displayName", { displayName: "A" }],
    ["displayName", { displayName: "\u200b\u200b" }],
    ["displayName", { displayName: "A".repeat(31) }],
    ["bio", { bio: "x".repeat(301) }],
    ["bio", { bio: "a\0b" }],
    ["tags", { tags: ["jazz", "film"] }],
    ["tags", { tags: ["jazz", "jazz", "film"] }],
    ["tags", { tags: ["jazz", "film", "unheard-of"] }],
    ["photoIds", { photoIds: [] }],
    ["photoIds", { photoIds: [await upload(ada), ...other.profile.photoIds] }],
    ["gender", { gender: "robot" }],
    ["minAge", { minAge: 17 }],
    ["maxAge", { minAge: 40, maxAge: 30 }],
  ];
  for (const [field, change] of mistakes) {
    const { status, fields } = await ada.refused(routes.saveProfile, { body: { ...ada.profile, ...change } });
    expect([status, Object.keys(fields ?? {})]).toEqual([400, [field]]);
  }
  expect((await ada.call(routes.readAccount)).profile).toEqual(ada.profile);
});

test("a photo is turned upright, shrunk and stripped of metadata, whatever its file is called", async () => {
  const server = await testServer();
  const ada = await server.addMember();
  const sideways = plainPicture({ width: 3000, height: 2000 })
    .withExif({ IFD0: { Artist: "Ada" } })
    .withMetadata({ orientation: 6 });
  const id = await upload(ada, await sideways.jpeg().toBuffer(), "holiday.txt");

  for (const [size, height] of Object.entries({ large: 1280, medium: 720, small: 240 })) {
    const served = await sharp(await (await fetchPhoto(ada, id, size)).arrayBuffer()).metadata();
    expect(served).toMatchObject({ format: "jpeg", height, width: Math.round((height * 2) / 3) });
    expect([served.exif, served.xmp, served.icc]).toEqual([undefined, undefined, undefined]);
  }
});

test("what is no whole JPEG or PNG within the limits is refused by name", async () => {
  const server = await testServer();
  const ada = await server.addMember();
  const jpeg = await plainPicture({ width: 600, height: 600 }).jpeg().toBuffer();
  const refusals: [Buffer, number, string][] = [
    [await plainPicture().webp().toBuffer(), 415, "JPEG or a PNG"],
    [Buffer.from("<svg xmlns='http://www.w3.org/2000/svg'/>"), 415, "JPEG or a PNG"],
    [jpeg.subarray(0, jpeg.length / 2), 400, "damaged"],
    [Buffer.concat([jpeg], 10 * 2 ** 20 + 1), 413, "10 MB"],
    [await plainPicture({ width: 8000, height: 6251 }).png().toBuffer(), 413, "50 megapixels"],
  ];
  for (const [bytes, status, words] of refusals) {
    expect(await ada.refused(routes.uploadPhoto, { body: photoForm(bytes) })).toMatchObject({
      status,
      fields: { photo: expect.stringContaining(words) },
    });
  }
  expect((await ada.refused(routes.uploadPhoto, { body: {} })).fields).toHaveProperty("photo");
});

test("others get a photo only while it is in the profile and they were dealt its card", async () => {
  const server = await testServer();
  const [ada, ben, id] = [await server.addMember(), await server.addMember(), await server.addEvent()];
  const [first, second] = [ada.profile.photoIds[0]!, await upload(ada)];
  const seenByBen = () => Promise.all([first, second].map(async (photo) => (await fetchPhoto(ben, photo)).status));
  expect(await seenByBen()).toEqual([404, 404]);

  for (const member of [ada, ben]) await member.call(routes.markEvent, { params: { id }, body: { kind: "going" } });
  await ben.call(routes.listPeople, { params: { id } });
  expect(await seenByBen()).toEqual([200, 404]);
  await ada.call(routes.saveProfile, { body: { ...ada.profile, photoIds: [second] } });
  expect(await seenByBen()).toEqual([404, 200]);
});

test("replaced photos, and uploads that no profile took within a day, leave the file store", async () => {
  const server = await testServer();
  const ada = await server.addMember();
  const [kept, abandoned] = [await upload(ada), await upload(ada)];
  await ada.call(routes.saveProfile, { body: { ...ada.profile, photoIds: [kept] } });
  async function storedAfterSweep() {
    await server.runJob("sweep-photos");
    const files = await readdir(server.services.settings.dataDir, { recursive: true });
    return new Set(files.flatMap((file) => /([\w-]{36})-\w+\.jpg$/.exec(file)?.[1] ?? []));
  }

  expect(await storedAfterSweep()).toEqual(new Set([kept, abandoned]));
  await server.passTime(DAY + 1000);
  expect(await storedAfterSweep()).toEqual(new Set([kept]));
});

test("a phone with an old copy undoes no hiding: a change touches only its fields, and a save keeps the switch", async () => {
  const ada = await (await testServer()).addMember({ gender: "woman", minAge: 30 });
  await ada.call(routes.changeProfile, { body: { onlyPeopleIWouldSee: true, showMe: "women" } });

  const changed = await ada.call(routes.changeProfile, { body: { bio: "New" } });

  expect(changed).toEqual({ ...ada.profile, bio: "New", onlyPeopleIWouldSee: true, showMe: "women" });
  expect((await ada.refused(routes.changeProfile, { body: { maxAge: 25 } })).fields).toHaveProperty("maxAge");
  const withoutTheSwitch = { ...changed, onlyPeopleIWouldSee: undefined };
  expect(await ada.call(routes.saveProfile, { body: withoutTheSwitch })).toEqual(changed);
});

test("what is transparent in a PNG turns white", async () => {
  const ada = await (await testServer()).addMember();
  const clear = sharp({ create: { width: 40, height: 40, channels: 4, background: { r: 0, g: 0, b: 0, alpha: 0 } } });
  const params = await ada.call(routes.uploadPhoto, { body: photoForm(await clear.png().toBuffer()) });
  const served = Buffer.from(await (await ada.send(routes.readPhoto, { params })).arrayBuffer());
  expect(Math.min(...(await sharp(served).raw().toBuffer()))).toBe(255);
});
