import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { testServer } from "../../../testing";
import { sql } from "../../infrastructure/database";

const POSITION = { lat: 52.516275, lng: 13.377704 };

test("a position is rounded before it is stored, and never logged", async () => {
  const server = await testServer();
  const member = await server.addMember();
  expect((await member.call(routes.readAccount)).location).toBeNull();

  await member.call(routes.saveLocation, { body: { mode: "device", ...POSITION } });
  await member.call(routes.listEvents);
  expect(await server.db.many(sql`SELECT lat, lng FROM location_settings`)).toEqual([{ lat: 52.52, lng: 13.38 }]);
  expect((await member.call(routes.readAccount)).location).toMatchObject({ mode: "device", lat: 52.52, radiusKm: 25 });
  expect(server.logLines.join().replace(/"time":"[^"]+"/g, "")).not.toMatch(/52\.5|13\.3/);
});

test.for(["city", "off"] as const)("in %s the database holds no position, even when one is sent", async (mode) => {
  const server = await testServer();
  const member = await server.addMember();
  for (const sent of [{}, POSITION]) {
    await member.call(routes.saveLocation, { body: { mode: "device", ...POSITION } });
    await member.call(routes.saveLocation, { body: { mode, cityId: "lisbon", ...sent } });
    expect(await server.db.many(sql`SELECT lat, lng FROM location_settings`)).toEqual([{ lat: null, lng: null }]);
  }
});

test("what is left out stays, and null clears it", async () => {
  const member = await (await testServer()).addMember();
  await member.call(routes.saveLocation, { body: { mode: "device", ...POSITION, cityId: "lisbon", radiusKm: 60 } });
  expect(await member.call(routes.saveLocation, { body: { mode: "device" } })).toMatchObject({
    lat: 52.52,
    city: { name: "Lisbon", country: "Portugal" },
    radiusKm: 60,
  });
  expect(await member.call(routes.saveLocation, { body: { mode: "off", cityId: null } })).toMatchObject({
    city: null,
    radiusKm: 60,
  });
});

test("bad settings are refused by field and change nothing", async () => {
  const member = await (await testServer()).addMember();
  const saved = await member.call(routes.saveLocation, { body: { mode: "city", cityId: "lisbon" } });
  const cases = {
    mode: { mode: "always" },
    lat: { mode: "device", lat: 91, lng: 0 },
    lng: { mode: "device", lat: 10 },
    cityId: { mode: "city", cityId: "atlantis-under-sea" },
    radiusKm: { mode: "city", radiusKm: 4 },
  };
  for (const [field, body] of Object.entries(cases)) {
    const { status, fields } = await member.refused(routes.saveLocation, { body });
    expect([status, Object.keys(fields!)]).toEqual([400, [field]]);
  }
  expect((await member.call(routes.readAccount)).location).toEqual(saved);
});

test("a phone that changes only the radius, position or city never turns device location back on", async () => {
  const member = await (await testServer()).addMember();
  const save = (body: object) => member.call(routes.saveLocation, { body });
  expect((await member.refused(routes.saveLocation, { body: { radiusKm: 50 } })).fields).toHaveProperty("mode");
  await save({ mode: "device", ...POSITION });
  expect(await save({ lat: 48.14, lng: 11.58 })).toMatchObject({ mode: "device", lat: 48.14 });
  expect(await save({ cityId: "tokyo" })).toMatchObject({ mode: "city", lat: null, cityId: "tokyo" });
  const otherPhone = await member.connect();

  await save({ mode: "off" });

  await otherPhone.next("account:changed");
  expect(await save({ radiusKm: 50, ...POSITION })).toMatchObject({ mode: "off", lat: null, radiusKm: 50 });
  expect(await save({ cityId: "lisbon" })).toMatchObject({ mode: "off", cityId: "lisbon" });
});
