import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { routes } from "@meetup/contract";
import sharp from "sharp";
import { expect, test } from "vitest";
import { photoForm, plainPicture } from "../../../testing/members";
import { revise } from "../../../testing/catalogue";
import { deskScene } from "../../../testing/desk";
import { record } from "../../../testing/importing";
import { DAY } from "../../infrastructure/time";
import { eraseEvent } from "../catalogue";

const WALK = { title: "Lantern Walk", startsAt: "2030-06-08 20:00", venueName: "Old Pier", cityId: "berlin", category: "community" } as const; // prettier-ignore

test("a correction is read in the venue's zone, outlives imports, tells of a real move only, and can be dropped", async () => {
  const { sync, ids, mark, read, patch, news, logged } = await deskScene();
  await sync("club", [record({ endsAt: "2030-06-07T21:00:00Z" })]);
  const [id] = await ids();
  await mark(id);
  await patch(id, { title: "Jazz &amp; <b>Soul</b>", venueName: "The Blue Hall", category: "arts", endsAt: "" });
  expect(await news()).toEqual([]);

  const moved = await patch(id, { startsAt: "2030-06-07T21:30" });
  expect(moved).toMatchObject({ localStart: "2030-06-07T21:30", listings: [{ label: "club", title: "Jazz Night" }] });
  expect(Object.keys(moved.corrected)).toEqual(["title", "startsAt", "endsAt", "venueName", "category"]);
  await sync("club", [record({ title: "Jazz Night II" })]);
  expect(await read(id)).toMatchObject({
    ...{ title: "Jazz & Soul", startsAt: "2030-06-07T19:30:00.000Z", endsAt: null, category: "arts" },
    ...{ lat: 52.52, approximate: false, movedFrom: { startsAt: record().startsAt } },
  });
  expect(await news()).toHaveLength(1);

  await patch(id, { title: null, startsAt: null });
  expect(await read(id)).toMatchObject({ title: "Jazz Night II", startsAt: record().startsAt, category: "arts" });
  expect(await logged()).toEqual(Array(3).fill("correct_event"));
});

test("a corrected place is found as an import would find it, and dropping it brings the sources' back", async () => {
  const { sync, ids, read, patch } = await deskScene();
  const barn = record({
    providerId: "b",
    title: "Folk",
    startsAt: "2030-06-09T18:00Z",
    venueName: "Red Barn",
    lat: 52.6,
  });
  await sync("club", [record({ addressText: "12 Main Street" }), barn]);
  const [id] = await ids();
  const home = { lat: 52.52, lng: 13.4, approximate: false, timeZone: "Europe/Berlin" };

  expect(await patch(id, { addressText: "12 Main St, Berlin" })).toMatchObject(home);
  expect(await patch(id, { venueName: "Red Barn", addressText: "" })).toMatchObject({ lat: 52.6, approximate: false });
  await patch(id, { venueName: "Mill", addressText: "Mühlenweg 3, Potsdam" });
  expect(await read(id)).toMatchObject({ cityName: "Potsdam", approximate: true });
  expect(await patch(id, { lat: 52.39, lng: 13.06 })).toMatchObject({
    lat: 52.39,
    town: "Potsdam",
    approximate: false,
  });
  expect(await patch(id, { lat: null, addressText: "", cityId: "london", startsAt: "2030-06-07 20:00" })).toMatchObject(
    {
      ...{ cityId: "london", timeZone: "Europe/London", startsAt: "2030-06-07T19:00:00.000Z" },
    },
  );
  expect(await patch(id, { venueName: null, addressText: null, cityId: null })).toMatchObject(home);
});

test("bad input is refused by its field, and nothing of it is saved", async () => {
  const { sync, ids, staff, open, logged } = await deskScene();
  await sync("club", [record()]);
  const [id] = await ids();
  const cases = [
    [{ title: "<br>" }, "title"],
    [{ startsAt: "next friday" }, "startsAt"],
    [{ startsAt: "2029-06-07T20:00" }, "startsAt"],
    [{ startsAt: "2032-06-07T20:00" }, "startsAt"],
    [{ endsAt: "2030-06-07T19:00" }, "endsAt"],
    [{ timeZone: "Mars/Olympus" }, "timeZone"],
    [{ cityId: "atlantis-x" }, "cityId"],
    [{ lat: 52 }, "lat"],
    [{ lat: 0, lng: 0 }, "lat"],
    [{ officialUrl: "javascript:alert(1)" }, "officialUrl"],
    [{ imageUrl: "poster:../../secret" }, "imageUrl"],
    [{ posterId: crypto.randomUUID() }, "posterId"],
  ] as const;
  for (const [bad, field] of cases) {
    const changed = await staff.refused(routes.correctEvent, { params: { id }, body: { organiser: "Us", ...bad } });
    const added = await staff.refused(routes.addEvent, { body: { ...WALK, ...bad } });
    expect(
      [changed, added].map(({ fields }) => Object.keys(fields ?? {})),
      JSON.stringify(bad),
    ).toEqual([[field], [field]]);
  }
  expect([(await open(id)).corrected, await ids(), await logged()]).toEqual([{}, [id], []]);
});

test("of two moderators who edit at once, neither overwrites the other unseen", async () => {
  const { sync, ids, staff, open, patch } = await deskScene();
  await sync("club", [record()]);
  const [id] = await ids();
  const { corrected: seen, venueId } = await open(id);
  const tries = await Promise.allSettled([patch(id, { title: "One", seen }), patch(id, { title: "Two", seen })]);
  expect(tries.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  const first = await patch(id, { organiser: "Us", seen });
  await patch(id, { title: first.title, seen });

  await patch(id, { organiser: null });
  const late = await staff.refused(routes.correctEvent, {
    params: { id },
    body: { organiser: "We", seen: first.corrected },
  });
  expect(late).toMatchObject({ code: "conflict", fields: { organiser: expect.any(String) } });

  const rule = { scope: "show", id, seen: null } as const;
  await staff.call(routes.saveRule, { body: { ...rule, listed: false } });
  expect((await staff.refused(routes.saveRule, { body: { ...rule, listed: true } })).code).toBe("conflict");
  const placing = (lat: number) => ({ params: { id: venueId! }, body: { position: { lat, lng: 13.4 }, seen: null } });
  await staff.call(routes.placeVenue, placing(52.5));
  expect((await staff.refused(routes.placeVenue, placing(52.6))).code).toBe("conflict");
});

test("an added event is listed whatever it is called, heads the picks, is added once, and joins a source's twin", async () => {
  const { server, sync, list, staff, member } = await deskScene();
  await sync("club", [record()]);
  const body = { ...WALK, title: "Toddler Rhyme Time for Grown-ups", featured: true };
  const { id } = await staff.call(routes.addEvent, { body });
  expect(await staff.call(routes.addEvent, { body })).toEqual({ id });
  expect((await member.call(routes.listPicks)).items[0]).toMatchObject({ id, startsAt: "2030-06-08T18:00:00.000Z" });

  await sync("club", [record(), record({ ...body, providerId: "twin", lat: undefined, lng: undefined })]);
  await server.runJob("retire-sources");
  expect((await list()).find((event) => event.id === id)).toMatchObject({ source: "our team, club", listed: true });
});

test("a poster is judged by its bytes, loses its metadata, shows on the public page, and goes with its event", async () => {
  const { server, staff, member, read, patch } = await deskScene();
  const upload = async (bytes: Buffer) => (await staff.call(routes.uploadPoster, { body: photoForm(bytes) })).id;
  const picture = await plainPicture({ width: 2000, height: 1000 })
    .withExif({ IFD0: { Make: "Camera" } })
    .jpeg()
    .toBuffer();
  const svg = photoForm(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'));
  expect((await staff.refused(routes.uploadPoster, { body: svg })).code).toBe("unsupported_type");

  const { id } = await staff.call(routes.addEvent, { body: { ...WALK, posterId: await upload(picture) } });
  const served = Buffer.from(await (await member.send(routes.readEventImage, { params: { id } })).arrayBuffer());
  const { width, exif } = await sharp(served).metadata();
  expect({ width, exif }).toEqual({ width: 1280 });
  expect(Buffer.from(await (await fetch(`${server.url}/e/${id}/picture.jpg`)).arrayBuffer())).toEqual(served);

  const { imageUrl } = await read(id);
  const posterId = await upload(picture);
  await patch(id, { posterId });
  expect((await read(id)).imageUrl).not.toBe(imageUrl);
  const swept = async () => {
    await server.runJob("sweep-event-images");
    return readdir(join(server.services.settings.dataDir, "posters"));
  };
  expect(await swept()).toHaveLength(2);
  await server.passTime(DAY);
  expect(await swept()).toEqual([`${posterId}.jpg`]);
  await revise(server, (draft) => eraseEvent(draft, id));
  expect(await swept()).toEqual([]);
});
