import { routes } from "@meetup/contract";
import type { Page } from "@playwright/test";
import { test } from "vitest";
import { sql } from "../server/src/infrastructure/database";
import { decide, mark } from "../server/testing/matching";
import { button, expect, field, heading, inspect, openPhone, testServer, words } from "./testing";

async function twoGoing() {
  const server = await testServer();
  const eventId = await server.addEvent({ starts_at: "2099-01-09T18:00:00Z" });
  const [ada, ben] = await Promise.all(
    ["Ada", "Ben"].map((displayName) => server.addMember({ displayName, bio: "Front row or nothing." })),
  );
  for (const member of [ada, ben]) {
    await mark(member, eventId);
    await member.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
  }
  return { server, eventId, ada, ben, people: `events/${eventId}/people` };
}

const matchModal = (page: Page) => page.getByRole("dialog", { name: "It's a match" });

test("acceptance 5: the second like opens the match on both phones, and both list it", async () => {
  const { server, ada, ben, people } = await twoGoing();
  const [adas, bens] = [
    await openPhone(server, { as: ada, path: people }),
    await openPhone(server, { as: ben, path: people }),
  ];
  await button(bens, "Like").click();
  await expect(heading(bens, "You have seen everyone")).toBeVisible();
  await button(adas, "Like").click();

  for (const [page, other] of [
    [adas, "Ben"],
    [bens, "Ada"],
  ] as const) {
    await expect(matchModal(page)).toContainText(`You and ${other} both want to go to Jazz Night on Friday 9 January`);
    await expect(matchModal(page)).toContainText("Meet in public");
    await expect(matchModal(page).locator("img[src^='blob:']")).toHaveCount(2);
  }
  await inspect(adas, "match");
  await button(bens, "Keep browsing").click();
  await expect(matchModal(bens)).toBeHidden();
  await expect(heading(bens, "People going")).toBeVisible();

  await bens.goto(`${server.url}/app/matches`);
  await expect(button(bens, "Ada, new match")).toBeVisible();
  await button(adas, "Send message").click();
  await expect(heading(adas, "Ben")).toBeVisible();
  await expect(field(adas, "Message")).toBeVisible();
  await adas.goto(`${server.url}/app/matches`);
  await expect(button(adas, "Ben, new match")).toBeVisible();
});

test("acceptance 6: a one-sided like makes no match, and nothing reaches the other phone", async () => {
  const { server, eventId, ada, ben, people } = await twoGoing();
  const heard: string[] = [];
  const prepare = async (page: Page) =>
    page.on("websocket", (socket) =>
      socket.on("framereceived", ({ payload }) => heard.push(JSON.parse(String(payload)).type)),
    );
  const [adas, bens] = [
    await openPhone(server, { as: ada, path: people }),
    await openPhone(server, { as: ben, path: "matches", prepare }),
  ];
  const listening = sql`SELECT FROM presence JOIN notification_prefs USING (user_id) WHERE user_id = ${ben.id} AND push_token <> ''`;
  await expect.poll(() => server.db.many(listening)).toHaveLength(1);

  await button(adas, "Like").click();
  await expect(heading(adas, "You have seen everyone")).toBeVisible();
  // Frames arrive in order, so any about the like would come before this one.
  await server.announce([ben.id], { type: "event:changed", data: { eventId } });
  await expect.poll(() => heard).toContain("event:changed");
  expect(heard.filter((type) => /match|push|conversation/.test(type))).toEqual([]);
  await expect(words(bens, "Ada")).toBeHidden();
  for (const page of [adas, bens]) await expect(matchModal(page)).toBeHidden();
  expect(await server.db.many(sql`SELECT FROM matches`)).toEqual([]);
});

test("a match made while the earlier liker was away is shown once, on whichever phone they open", async () => {
  const { server, eventId, ada, ben } = await twoGoing();
  await decide(ada, "like", ben, eventId);
  await decide(ben, "like", ada, eventId);
  const first = await openPhone(server, { as: ada });
  await expect(matchModal(first)).toContainText("Ben");
  await expect.poll(async () => (await ada.call(routes.listMatches, { query: { unseen: true } })).items).toEqual([]);

  let asked: Promise<unknown> | undefined;
  const prepare = async (page: Page) => void (asked = page.waitForResponse(/matches\?unseen/));
  const second = await openPhone(server, { as: ada, path: "matches", prepare });
  await asked;
  await expect(button(second, "Ben, new match")).toBeVisible();
  await expect(matchModal(second)).toBeHidden();
});

test("a second match waits behind the first one's chat, and no toast repeats either", async () => {
  const { server, eventId, ada, ben } = await twoGoing();
  const cleo = await server.addMember({ displayName: "Cleo" });
  await mark(cleo, eventId);
  for (const other of [ben, cleo]) await decide(ada, "like", other, eventId);
  const page = await openPhone(server, { as: ada, path: "matches" });
  const listening = sql`SELECT FROM presence JOIN notification_prefs USING (user_id) WHERE push_token <> ''`;
  await expect.poll(() => server.db.many(listening)).toHaveLength(1);
  for (const other of [ben, cleo]) await decide(other, "like", ada, eventId);

  await expect(matchModal(page)).toContainText("Ben");
  await button(page, "Send message").dblclick();
  await expect(heading(page, "Ben")).toBeVisible();
  await expect(matchModal(page)).toBeHidden();
  const unseen = async () => (await ada.call(routes.listMatches, { query: { unseen: true } })).items;
  await expect.poll(unseen).toMatchObject([{ person: { id: cleo.id } }]);
  await button(page, "Back").click();
  await expect(matchModal(page)).toContainText("Cleo");
  expect(await page.getByRole("alert").count()).toBe(0);
});

test("a match's profile can tell a friend and unmatch, after which the card does not come back", async () => {
  const { server, eventId, ada, ben, people } = await twoGoing();
  await decide(ben, "like", ada, eventId);
  await decide(ada, "like", ben, eventId);
  const page = await openPhone(server, { as: ada, path: `people/${ben.id}` });
  await button(page, "Keep browsing").click();
  await expect(heading(page, /^Ben, \d+$/)).toBeVisible();
  await inspect(page, "person");

  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await button(page, "More").click();
  await button(page, "Tell a friend").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Ben.*Jazz Night.*9 January 2099, 19:00.*Blue Hall/s);

  await button(page, "More").click();
  await button(page, "Unmatch").click();
  await page.getByRole("dialog", { name: "Unmatch Ben?" }).getByRole("button", { name: "Unmatch" }).click();
  await button(page, "Not now").click();
  expect((await ben.call(routes.listMatches)).items).toEqual([]);
  await page.goto(`${server.url}/app/${people}`);
  await expect(heading(page, "You have seen everyone")).toBeVisible();

  await page.goto(`${server.url}/app/people/${crypto.randomUUID()}`);
  await expect(heading(page, "This profile is not available")).toBeVisible();
});
