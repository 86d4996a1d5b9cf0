import { routes } from "@meetup/contract";
import type { Page } from "@playwright/test";
import { test } from "vitest";
import { sql } from "../server/src/infrastructure/database";
import { button, expect, field, heading, inspect, openPhone, testServer, words, type TestServer } from "./testing";
import { addBerliner, radio, storedOffline, tile } from "./testing/events";

const LISBON = { latitude: 38.71667, longitude: -9.13333 };
const BERLIN = { latitude: 52.516275, longitude: 13.377704 };

async function twoCities() {
  const server = await testServer();
  await server.addEvent();
  await server.addEvent({
    title: "Fado Evening",
    lat: 38.72,
    lng: -9.14,
    city_id: "lisbon",
    time_zone: "Europe/Lisbon",
  });
  return server;
}

const stored = (server: TestServer) => server.db.one(sql`SELECT mode, lat, lng FROM location_settings`);
const returnToApp = (page: Page) =>
  page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });

function countReads(page: Page) {
  return page.addInitScript(() => {
    for (const name of ["getCurrentPosition", "watchPosition"] as const) {
      const real = navigator.geolocation[name].bind(navigator.geolocation);
      navigator.geolocation[name] = (...args: Parameters<typeof real>) => {
        sessionStorage.reads = Number(sessionStorage.reads ?? 0) + 1;
        return real(...args) as never;
      };
    }
  });
}
const reads = (page: Page) => page.evaluate(() => Number(sessionStorage.reads ?? 0));

test("denying location leads to the city picker, and a city lists its events", async () => {
  const server = await twoCities();
  const page = await openPhone(server, { as: await server.addMember(), permissions: [] });
  await expect(heading(page, "See what is on near you")).toBeVisible();
  await inspect(page, "location-prompt");
  await button(page, "Allow location").click();

  await expect(heading(page, "Choose a city")).toBeVisible();
  await expect(words(page, "Location is not allowed")).toBeVisible();
  await inspect(page, "city-picker-denied");
  await field(page, "Search cities").fill("portland");
  await expect(button(page, "Portland Maine, United States")).toBeVisible();
  await expect(words(page, "GeoNames")).toBeVisible();
  await inspect(page, "city-picker");
  await field(page, "Search cities").fill("Lisboa");
  await button(page, "Lisbon Portugal").click();
  await expect(tile(page, "Fado Evening")).toBeVisible();
  await expect(tile(page, "Jazz Night")).toBeHidden();

  await radio(page, "Lisbon").click();
  await field(page, "Search cities").fill("Berlni");
  await button(page, "Berlin Germany").click();
  await expect(tile(page, "Jazz Night")).toBeVisible();
  await page.reload();
  await radio(page, "Berlin").click();
  await expect(heading(page, "Recent")).toBeVisible();
  await expect(button(page, "Lisbon Portugal")).toBeVisible();
});

test("a traveller's rounded position follows them, and a revoked permission erases it", async () => {
  const server = await twoCities();
  const sent: string[] = [];
  const page = await openPhone(server, {
    as: await server.addMember(),
    permissions: ["geolocation"],
    geolocation: BERLIN,
    prepare: async (page) => page.on("request", (request) => sent.push(`${request.url()} ${request.postData()}`)),
  });
  await button(page, "Allow location").click();
  await expect(tile(page, "Jazz Night")).toBeVisible();
  await expect(radio(page, "Near me")).toBeChecked();
  expect(await stored(server)).toEqual({ mode: "device", lat: 52.52, lng: 13.38 });
  const withPosition = new Set(sent.filter((request) => request.includes("52.5")));
  withPosition.delete(`${server.url}/me/location {"lat":52.52,"lng":13.38}`);
  expect([...withPosition]).toEqual([`${server.url}/me/location {"mode":"device","lat":52.52,"lng":13.38}`]);

  await page.context().setGeolocation(LISBON);
  await returnToApp(page);
  await expect(tile(page, "Fado Evening")).toBeVisible();

  await page.context().clearPermissions();
  await returnToApp(page);
  await expect(heading(page, "Choose a city")).toBeVisible();
  await expect(words(page, "Location is no longer allowed")).toBeVisible();
  expect(await stored(server)).toEqual({ mode: "city", lat: null, lng: null });
});

test("in city and off the app never reads the position, and Settings says what is stored", async () => {
  const server = await twoCities();
  const options = { permissions: ["geolocation"], geolocation: LISBON, prepare: countReads };
  const page = await openPhone(server, { as: await addBerliner(server), ...options });
  await expect(tile(page, "Jazz Night")).toBeVisible();
  await returnToApp(page);
  await page.getByRole("tab", { name: "Settings" }).click();
  await button(page, /Location mode/).click();
  await expect(words(page, "No position. Your chosen city, Berlin.")).toBeVisible();
  await radio(page, /^Off/).click();
  await expect(radio(page, /^Off/)).toBeChecked();
  await storedOffline(page, '"mode":"off"');

  await page.goto(`${server.url}/app/`);
  await expect(tile(page, "Jazz Night")).toBeVisible();
  await returnToApp(page);
  await radio(page, "Near me").click();
  await button(page, "Keep it off").click();
  expect(await reads(page)).toBe(0);
  expect(await stored(server)).toEqual({ mode: "off", lat: null, lng: null });

  await radio(page, "Near me").click();
  await button(page, "Use my location").click();
  await expect(tile(page, "Fado Evening")).toBeVisible();
  expect(await reads(page)).toBeGreaterThan(0);
  await page.getByRole("tab", { name: "Settings" }).click();
  await button(page, /Location mode/).click();
  await expect(words(page, "rounded to about 1 km (38.72, -9.13)")).toBeVisible();
  await inspect(page, "location-mode");
  await radio(page, /^City only/).click();
  await expect.poll(() => stored(server)).toEqual({ mode: "city", lat: null, lng: null });
});

test("two phones follow each other's choices, and one that missed a choice does not undo it", async () => {
  const server = await twoCities();
  const ana = await addBerliner(server);
  await ana.call(routes.saveLocation, { body: { mode: "device", lat: 52.52, lng: 13.38 } });
  const first = await openPhone(server, { as: ana, permissions: ["geolocation"], geolocation: BERLIN });
  await expect(tile(first, "Jazz Night")).toBeVisible();
  const second = await openPhone(server, { as: await server.addAccount(ana.email) });
  await expect(tile(second, "Jazz Night")).toBeVisible();
  await expect(button(second, "Dismiss")).toBeVisible();
  await inspect(second, "location-second-phone");
  expect(await stored(server)).toEqual({ mode: "device", lat: 52.52, lng: 13.38 });

  await ana.call(routes.saveLocation, { body: { cityId: "lisbon" } });
  await expect(radio(first, /Lisbon/)).toBeChecked();
  await expect(tile(first, "Fado Evening")).toBeVisible();
  await expect(tile(first, "Jazz Night")).toBeHidden();
  await inspect(first, "location-other-phone-picked");

  await radio(first, "Near me").click();
  await expect(tile(second, "Jazz Night")).toBeVisible();
  // With no announcement, as when its socket was down.
  await server.db.run(sql`UPDATE location_settings SET mode = 'off', lat = NULL, lng = NULL`);
  await button(first, "Filters").click();
  await button(first, "Larger radius").click();
  await button(first, "Show events").click();
  await expect.poll(async () => (await ana.call(routes.readAccount)).location?.radiusKm).toBe(30);
  await expect(tile(first, "Fado Evening")).toBeVisible();
  await expect(radio(first, /Lisbon/)).toBeChecked();
  expect(await stored(server)).toEqual({ mode: "off", lat: null, lng: null });
});

test("with location off and no city, Events asks for one, and picking it leaves location off", async () => {
  const server = await twoCities();
  const ana = await server.addMember();
  const page = await openPhone(server, { as: ana });
  await button(page, "Keep location off").click();
  await expect(heading(page, "Choose a city to see events")).toBeVisible();
  await inspect(page, "events-no-city");
  await button(page, "Choose a city").click();
  await field(page, "Search cities").fill("berlin");
  await button(page, "Berlin Germany").click();
  await expect(tile(page, "Jazz Night")).toBeVisible();
  expect((await ana.call(routes.readAccount)).location).toMatchObject({ mode: "off", cityId: "berlin" });
});

test("with no fix in ten seconds the city stays, with a way to try again", async () => {
  const server = await twoCities();
  const page = await openPhone(server, {
    as: await addBerliner(server),
    permissions: ["geolocation"],
    geolocation: LISBON,
    prepare: (page) => page.clock.install(),
  });
  await expect(tile(page, "Jazz Night")).toBeVisible();
  await page.evaluate(() => (navigator.geolocation.getCurrentPosition = () => void (sessionStorage.asked = "yes")));
  await radio(page, "Near me").click();
  await page.waitForFunction(() => sessionStorage.asked);
  await page.clock.fastForward(10_000);
  await expect(words(page, "Could not find your position")).toBeVisible();
  await expect(radio(page, "Berlin")).toBeChecked();
  await inspect(page, "events-no-fix");

  await page.evaluate(() => Reflect.deleteProperty(navigator.geolocation, "getCurrentPosition"));
  await button(page, "Try again").click();
  await expect(tile(page, "Fado Evening")).toBeVisible();
});
