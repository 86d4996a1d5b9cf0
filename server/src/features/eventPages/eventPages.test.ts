import { category, routes } from "@meetup/contract";
import sharp from "sharp";
import { expect, test } from "vitest";
import { testServer } from "../../../testing";
import { addCrowd } from "../../../testing/crowd";

const NOW = "2030-06-05T10:00:00Z";
const textAt = async (url: string) => (await (await fetch(url)).text()).replace(/\s+/g, " ");
const previewTag = (page: string, name: string) =>
  new RegExp(`property="og:${name}" content="([^"]*)"`).exec(page)?.[1];

test("a shared link shows the event, a band and a way to join, and nothing of any member", async () => {
  const server = await testServer({ now: NOW });
  const id = await server.addEvent({ starts_at: "2030-06-07T17:00:00Z" });
  const [member] = await addCrowd(server, id, 2);
  const { shareUrl } = await member.call(routes.readEvent, { params: { id } });
  expect(await textAt(shareUrl)).not.toContain("interested");

  await addCrowd(server, id, 5);
  const page = await textAt(shareUrl);
  expect(previewTag(page, "title")).toBe("Jazz Night");
  expect(previewTag(page, "description")).toBe("Friday 7 June · 19:00 · Blue Hall, Berlin · 5+ people are interested");
  expect(page).toContain(`href="/app/events/${id}"`);
  expect(page).not.toMatch(new RegExp(`Sample|${member.id}`));
  expect(await server.stranger.call(routes.readPublicEvent, { params: { id } })).toMatchObject({ interestedBand: 5 });
  const picture = await (await fetch(previewTag(page, "image")!)).arrayBuffer();
  expect(await sharp(picture).metadata()).toMatchObject({ format: "jpeg", width: 1200 });
});

test("every category has a picture, and an American event has an American date", async () => {
  const server = await testServer({ now: NOW });
  const inBoston = { city_id: "boston", time_zone: "America/New_York", starts_at: "2030-06-07T23:00:00Z" };
  for (const name of category.options) {
    const page = await textAt(`${server.url}/e/${await server.addEvent({ category: name, ...inBoston })}`);
    expect(page).toContain("Friday, June 7 · 7:00 PM");
    expect((await fetch(previewTag(page, "image")!)).headers.get("content-type")).toBe("image/jpeg");
  }
});

test("a provider's text stays text on both pages", async () => {
  const server = await testServer({ now: NOW });
  const hostile = `"><script>alert(1)</script>`;
  const columns = ["title", "description", "venue_name", "organiser", "source"].map((name) => [name, hostile]);
  const id = await server.addEvent({ ...Object.fromEntries(columns), official_url: "javascript:alert(1)" });
  for (const path of [`/e/${id}`, "/city/berlin"]) {
    const page = await textAt(server.url + path);
    expect(page).toContain("&#60;script&#62;");
    expect(page).not.toMatch(/<script|javascript:/);
  }
});

test("a city's page has this week's picks; held and taken-down events have no page, picture or place on it", async () => {
  const server = await testServer({ now: NOW });
  const shown = await server.addEvent();
  await server.addEvent({ starts_at: "2030-06-20T17:00:00Z" });
  const gone = [await server.addEvent({ hold_reason: "errand" }), await server.addEvent({ taken_down: true })];
  const cancelled = await server.addEvent({ status: "cancelled" });

  expect((await textAt(`${server.url}/city/berlin`)).match(/(?<=href="\/e\/)[^"]+/g)).toEqual([shown]);
  const paths = gone.flatMap((id) => [`/e/${id}`, `/e/${id}/picture.jpg`, `/events/${id}/public`]);
  for (const path of [...paths, "/e/nonsense", "/city/no-such-place"]) {
    expect((await fetch(server.url + path)).status, path).toBe(404);
  }
  const page = await textAt(`${server.url}/e/${cancelled}`);
  expect([page.includes("was cancelled"), page.includes("Join and see")]).toEqual([true, false]);
});
