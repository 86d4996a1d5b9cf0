import { readFile } from "node:fs/promises";
import { routes } from "@meetup/contract";
import type { Page } from "@playwright/test";
import { test } from "vitest";
import { correct } from "../server/testing/catalogue";
import { sql, type Sql } from "../server/src/infrastructure/database";
import { DAY, HOUR, MINUTE } from "../server/src/infrastructure/time";
import { button, expect, field, heading, inspect, openPhone, signUp, testServer, words } from "./testing";
import { addBerliner, checkbox, kmNorthOfBerlin, radio, storedOffline, tile } from "./testing/events";

// Noon on a Friday in Berlin.
const NOW = "2030-06-07T10:00:00Z";
const after = (ms: number) => new Date(Date.parse(NOW) + ms);
const atNoon = { prepare: (page: Page) => page.clock.setSystemTime(NOW) };
const LONG = "Internationales Straßenmusik- und Kleinkunstfestival der Donaudampfschifffahrtsgesellschaft";

test("the list shows venue times under day headings, and its filters are remembered and easy to clear", async () => {
  const server = await testServer({ now: NOW });
  const ana = await addBerliner(server);
  const jazz = await server.addEvent({ starts_at: after(7 * HOUR), ...kmNorthOfBerlin(10) });
  await server.addEvent({ title: "Lakeside Stage", starts_at: after(8 * HOUR), ...kmNorthOfBerlin(40) });
  await server.addEvent({ title: LONG, venue_name: LONG, category: "festival", starts_at: after(DAY) });
  const undated = { has_time: false, approximate: true, starts_at: "2030-06-20T21:59:00Z" };
  await server.addEvent({ title: "Late Opening", venue_name: "Café Zoë", category: "arts", ...undated });
  await ana.call(routes.markEvent, { params: { id: jazz }, body: { kind: "going" } });
  const page = await openPhone(server, { as: ana, ...atNoon, timezoneId: "America/Los_Angeles" });

  await expect(tile(page, "Jazz Night")).toContainText(/Fri 7 Jun · 19:00.*Blue Hall\s· 10 km.*1 interested.*Going/);
  await expect(tile(page, "Late Opening")).toContainText(/Thu 20 JunLate OpeningCafé Zoë\s· in Berlin/);
  for (const day of ["Tonight", "Tomorrow", "Thursday 20 June"]) await expect(heading(page, day)).toBeVisible();
  await expect(tile(page, "Lakeside Stage")).toBeHidden();
  await inspect(page, "events");

  await button(page, "Filters").click();
  for (let km = 25; km < 45; km += 5) await button(page, "Larger radius").click();
  await radio(page, "Concerts").click();
  await radio(page, "Today").click();
  await inspect(page, "events-filters");
  await button(page, "Show events").click();
  await expect(tile(page, "Lakeside Stage")).toBeVisible();
  await expect(tile(page, "Late Opening")).toBeHidden();

  await page.reload();
  await expect(button(page, "45 km")).toBeVisible();
  await expect(checkbox(page, "Today")).toBeChecked();
  await button(page, "45 km").click();
  await page.getByRole("switch", { name: "With people going" }).click();
  await button(page, "Show events").click();
  await expect(tile(page, "Lakeside Stage")).toBeHidden();
  await expect(tile(page, "Jazz Night")).toBeVisible();
  await inspect(page, "events-filtered");
  for (const name of ["With people going", "Concerts"]) await button(page, `Remove filter: ${name}`).click();
  await checkbox(page, "Today").click();
  await expect(tile(page, "Late Opening")).toBeVisible();

  await button(page, "Search").click();
  await field(page, "Search events").fill("CAFE zoe");
  await expect(tile(page, "Jazz Night")).toBeHidden();
  await expect(tile(page, "Late Opening")).toBeVisible();
});

test("an empty list leads to another city, a wider radius and more dates", async () => {
  const server = await testServer({ now: NOW });
  const ana = await server.addMember();
  await ana.call(routes.saveLocation, { body: { mode: "city", cityId: "hamburg" } });
  await server.addEvent({ starts_at: after(10 * DAY) });
  await server.addEvent({ title: "Lakeside Stage", starts_at: after(HOUR), ...kmNorthOfBerlin(40) });
  const page = await openPhone(server, { as: ana, ...atNoon });

  await expect(words(page, "Nothing is listed within 25 km of Hamburg.")).toBeVisible();
  await button(page, "See Berlin (255 km away)").click();
  await expect(tile(page, "Jazz Night")).toBeVisible();
  await checkbox(page, "Today").click();
  await expect(button(page, "Show this month (1 event)")).toBeVisible();
  await inspect(page, "events-empty");
  await button(page, "Widen to 50 km (1 event)").click();
  await expect(tile(page, "Lakeside Stage")).toBeVisible();
});

test("scrolling loads page after page to the last event, and the list waits unchanged behind it", async () => {
  const server = await testServer({ now: NOW });
  for (let n = 1; n <= 110; n++) await server.addEvent({ title: `Set ${n}.`, starts_at: after(n * 3 * HOUR) });
  const page = await openPhone(server, { as: await addBerliner(server), ...atNoon });
  await tile(page, "Set 1.").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2500);
    await expect(tile(page, "Set 110.")).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 60_000 });

  await tile(page, "Set 110.").click();
  await expect(page.getByText("A late quartet set")).toBeVisible();
  expect(await page.getByTestId("event-tile").count()).toBeLessThan(25);
  await button(page, "Back").click();
  await expect(tile(page, "Set 110.")).toBeInViewport();
});

test("People going opens only after a mark, and the first mark says who will see it", async () => {
  const server = await testServer({ now: NOW });
  const ana = await addBerliner(server);
  const id = await server.addEvent({ starts_at: after(7 * HOUR), last_synced_at: after(-150 * MINUTE) });
  const interest = async () => (await ana.call(routes.readEvent, { params: { id } })).interest;
  const page = await openPhone(server, { as: ana, ...atNoon });
  await tile(page, "Jazz Night").click();

  await expect(button(page, "People going")).toBeDisabled();
  for (const text of ["Friday 7 June, 19:00", "From Test feed, checked 2 h ago.", "Meet in public"]) {
    await expect(words(page, text)).toBeVisible();
  }
  await inspect(page, "event");
  const hiding = page.getByRole("switch", { name: "Only people I like here can see me" });
  await checkbox(page, "Interested").click();
  await expect(heading(page, "Who will see you here")).toBeVisible();
  await hiding.last().click();
  await inspect(page, "event-first-mark");
  expect(await interest()).toBeNull();
  await button(page, "Mark as Interested").click();
  await expect(button(page, "People going")).toBeEnabled();
  expect(await interest()).toEqual({ kind: "interested", hidden: true });

  await checkbox(page, "Going").click();
  await expect(checkbox(page, "Going")).toBeChecked();
  await checkbox(page, "Going").dblclick();
  await expect.poll(interest).toBeNull();
  await expect(hiding).toBeChecked();
  await checkbox(page, "Going").dblclick();
  await button(page, "Mark as Going").click();
  await expect.poll(interest).toEqual({ kind: "going", hidden: true });
  await hiding.click();
  await expect.poll(interest).toEqual({ kind: "going", hidden: false });
  await inspect(page, "event-going");
  await button(page, "People going").click();
  await expect(heading(page, "You are the first here")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Back").click();
  await expect(tile(page, "Jazz Night")).toContainText(/1 interested.*Going/);

  await tile(page, "Jazz Night").click();
  await checkbox(page, "Going").click();
  await expect(checkbox(page, "Going")).not.toBeChecked();
  await expect(button(page, "People going")).toBeDisabled();
  expect(await interest()).toBeNull();
});

test("banners follow a move, an unlisting and a cancellation live, and Your events keeps the event", async () => {
  const server = await testServer({ now: NOW });
  const ana = await addBerliner(server);
  const id = await server.addEvent({ starts_at: after(DAY) });
  const begun = await server.addEvent({ title: "Morning Market", category: "food", starts_at: after(-2 * HOUR) });
  for (const marked of [id, begun])
    await ana.call(routes.markEvent, { params: { id: marked }, body: { kind: "going" } });
  const page = await openPhone(server, { as: ana, path: `events/${id}`, ...atNoon });
  await expect(button(page, "People going")).toBeEnabled();
  async function importChange(change: Sql) {
    await server.db.run(sql`UPDATE events SET ${change} WHERE id = ${id}`);
    await server.announceEventChanges(id);
  }

  await correct(server, id, { start: { startsAt: after(2 * DAY).getTime(), hasTime: true }, venueName: "Red Hall" });
  await expect(words(page, "The time was Saturday 8 June, 12:00. The place was Blue Hall")).toBeVisible();
  await inspect(page, "event-moved");
  await importChange(sql`listed = false`);
  await expect(words(page, "This event is no longer listed")).toBeVisible();
  await expect(button(page, "People going")).toBeEnabled();
  await importChange(sql`status = 'cancelled'`);
  await expect(words(page, "This event was cancelled")).toBeVisible();
  await expect(button(page, "People going")).toBeDisabled();

  await button(page, "Back").click();
  await button(page, "Your events").click();
  await expect(tile(page, "Morning Market")).toContainText("Started");
  await expect(tile(page, "Jazz Night")).toContainText("Cancelled");
  await inspect(page, "own-events");

  await server.db.run(sql`UPDATE events SET hold_reason = 'errand' WHERE id = ${begun}`);
  await server.announceEventChanges(begun);
  await expect(tile(page, "Morning Market")).toContainText("No longer listed");
  await tile(page, "Morning Market").click();
  await expect(button(page, "Remove from Your events")).toBeEnabled();
  for (const name of ["People going", "Share", /Add to calendar/]) await expect(button(page, name)).toBeHidden();
  await inspect(page, "event-withdrawn");
});

test("an event leads to the calendar, maps and its page, and its address opens it after sign-in", async () => {
  const server = await testServer({ now: NOW });
  const [ana, ben] = [await addBerliner(server), await addBerliner(server)];
  const id = await server.addEvent({ description: "Book early (https://example.org/tickets)." });
  const unsafe = await server.addEvent({ title: LONG, official_url: "javascript:alert(1)" });
  const page = await openPhone(server, {
    as: ana,
    path: `events/${id}`,
    permissions: ["clipboard-read", "clipboard-write"],
  });

  const [download] = await Promise.all([page.waitForEvent("download"), button(page, /Add to calendar/).click()]);
  expect(download.suggestedFilename()).toMatch(/\.ics$/);
  expect(await readFile(await download.path(), "utf8")).toContain("SUMMARY:Jazz Night");

  await page.evaluate(() => (window.open = (url) => ((sessionStorage.opened = url), null)));
  await button(page, /Open in maps/).click();
  await expect(words(page, "Address copied. Paste it into any map.")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("Blue Hall, Example Street 12, Berlin");
  await page.evaluate(() => Object.defineProperty(navigator, "userAgent", { value: "Android" }));
  await button(page, /Open in maps/).click();
  expect(decodeURIComponent(await page.evaluate(() => sessionStorage.opened))).toBe(
    "geo:0,0?q=Blue Hall, Example Street 12, Berlin",
  );
  await page.getByRole("link", { name: "Official page" }).click();
  expect(await page.evaluate(() => sessionStorage.opened)).toBe("https://example.org/jazz");

  await page.getByRole("link", { name: "https://example.org/tickets" }).click();
  expect(await page.evaluate(() => sessionStorage.opened)).toBe("https://example.org/tickets");

  const friend = await openPhone(server, { path: `events/${id}` });
  await signUp(friend, ben.email, server.mailbox.codeFor);
  await expect(heading(friend, "Jazz Night")).toBeVisible();

  await page.goto(`${server.url}/app/events/${unsafe}`);
  await expect(words(page, "Confirm details with the organiser")).toBeVisible();
  await expect(words(page, "Official page")).toBeHidden();
  await inspect(page, "event-long");
  await page.goto(`${server.url}/app/events/${crypto.randomUUID()}`);
  await button(page, "See other events").click();
  await expect(tile(page, "Jazz Night")).toBeVisible();
});

test("a failed Refresh says so, and a filter changed as the network drops leaves the last saved list", async () => {
  const server = await testServer({ now: NOW });
  await server.addEvent({ starts_at: after(DAY) });
  const page = await openPhone(server, { as: await addBerliner(server), ...atNoon });
  await storedOffline(page, "Jazz Night");

  const isList = ({ pathname }: URL) => pathname === "/events";
  await page.route(isList, (route) => route.fulfill({ status: 503 }));
  await button(page, "Refresh").click();
  await expect(button(page, "Retry")).toBeVisible();
  await page.unroute(isList);
  await expect(tile(page, "Jazz Night")).toBeVisible();

  await page.route(
    (url) => !url.pathname.startsWith("/app"),
    (route) => route.abort(),
  );
  await checkbox(page, "Evenings").click();
  await page.reload();
  await expect(tile(page, "Jazz Night")).toBeVisible();
  await expect(checkbox(page, "Evenings")).not.toBeChecked();

  // A signal that drops packets and refuses nothing, with the app's deadlines cut short.
  await page.route(
    (url) => !url.pathname.startsWith("/app"),
    () => undefined,
  );
  await page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      this.timeout /= 10;
      send.call(this, body);
    };
  });
  await page.reload();
  await expect(tile(page, "Jazz Night")).toBeVisible();
  await expect(words(page, /^Offline/)).toBeVisible();
});
