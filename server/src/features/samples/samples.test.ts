import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { addSamples, samplesFeature } from ".";
import { productFeatures } from "..";
import { testServer } from "../../../testing";
import { sql } from "../../infrastructure/database";
import { DAY } from "../../infrastructure/time";

test("sample events fill 25 cities on five continents, and move on with the days while marked ones stay put", async () => {
  const server = await testServer({ now: "2027-03-20T09:00:00Z", features: [...productFeatures, samplesFeature] });
  await addSamples(server.services);
  const places = await server.db.many<{ time_zone: string }>(sql`SELECT DISTINCT city_id, time_zone FROM events`);
  expect(places.length).toBeGreaterThanOrEqual(25);
  expect(new Set(places.map(({ time_zone }) => time_zone.split("/")[0])).size).toBeGreaterThanOrEqual(5);

  expect(await server.db.many(sql`SELECT DISTINCT title, hold_reason FROM events WHERE withdrawn`)).toEqual([]);

  const ada = await server.addMember();
  await ada.call(routes.saveLocation, { body: { mode: "city", cityId: "nairobi" } });
  const before = (await ada.call(routes.listEvents)).items;
  expect(new Set(before.map(({ source }) => source))).toEqual(new Set(["Sample events"]));
  expect(new Set(before.map(({ category }) => category)).size).toBeGreaterThanOrEqual(8);

  const last = before.at(-1)!;
  await server.passTime(10 * DAY);
  await addSamples(server.services);
  const after = (await ada.call(routes.listEvents)).items;
  expect(after.find(({ id }) => id === last.id)?.startsAt).toBe(last.startsAt);
  expect(after).toHaveLength(before.length);
  expect(after.every(({ interestedCount }) => interestedCount >= 3)).toBe(true);
});

test.each(["everyone", "women", "men", "nonbinary"] as const)(
  "a newcomer who seeks %s finds a sample to match",
  async (showMe) => {
    const server = await testServer({ features: [...productFeatures, samplesFeature] });
    await addSamples(server.services);
    const ada = await server.addMember({ showMe });
    await ada.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
    const params = { id: (await ada.call(routes.listEvents)).items[0]!.id };
    await ada.call(routes.markEvent, { params, body: { kind: "interested" } });

    for (const card of (await ada.call(routes.listPeople, { params })).items) {
      expect(card.displayName).toMatch(/^Sample /);
      await ada.call(routes.swipe, { params, body: { toUserId: card.id, decision: "like" } });
    }
    expect((await ada.call(routes.listMatches)).items).not.toEqual([]);
  },
);
