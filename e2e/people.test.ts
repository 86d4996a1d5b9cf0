import { routes } from "@meetup/contract";
import type { Page } from "@playwright/test";
import { test } from "vitest";
import { sql } from "../server/src/infrastructure/database";
import { photoForm, plainPicture } from "../server/testing";
import { addCrowd } from "../server/testing/crowd";
import { decide, mark } from "../server/testing/matching";
import { button, expect, heading, inspect, openPhone, testServer, words } from "./testing";

/** Ada has People going open, at an event with `count` others. */
async function browsing(count: number, options = {}) {
  const server = await testServer();
  const [eventId, ada] = [await server.addEvent(), await server.addMember({ displayName: "Ada" })];
  const others = await Promise.all(
    Array.from({ length: count }, (_, n) => server.addMember({ displayName: `Sample ${n}` })),
  );
  await Promise.all([ada, ...others].map((member) => mark(member, eventId)));
  await ada.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
  const open = () => openPhone(server, { as: ada, path: `events/${eventId}/people`, ...options });
  const stored = async () =>
    Object.fromEntries(
      (
        await server.db.many(
          sql`SELECT display_name, decision FROM swipes JOIN profiles ON user_id = to_user_id WHERE from_user_id = ${ada.id}`,
        )
      ).map(Object.values),
    );
  return { server, eventId, ada, others, open, stored };
}

const topCard = (page: Page) => page.getByTestId("top-card");
const topName = async (page: Page) => (await topCard(page).getByRole("heading").textContent())!.split(",")[0];
const cardLeft = async (page: Page) => Math.round((await topCard(page).boundingBox())!.x);
const START = { x: 195, y: 330 };

/** Each holds the card `points` to the side, and resolves to the way to let go. */
const drags = {
  async mouse(page: Page, points: number) {
    await page.mouse.move(START.x, START.y);
    await page.mouse.down();
    await page.mouse.move(START.x + points, START.y, { steps: 12 });
    return () => page.mouse.up();
  },
  async touch(page: Page, points: number, down = 0) {
    const device = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) => device.send("Input.dispatchTouchEvent", { type, touchPoints });
    await touch("touchStart", START);
    for (let step = 1; step <= 12; step++)
      await touch("touchMove", { x: START.x + (points * step) / 12, y: START.y + (down * step) / 12 });
    return () => touch("touchEnd");
  },
};

test.each(["touch", "mouse"] as const)(
  "by %s, a card follows the drag, springs back from a short one, and is decided by a long one",
  async (input) => {
    const { open, stored } = await browsing(3);
    const page = await open();
    const first = await topName(page);
    const atRest = await cardLeft(page);

    let release = await drags[input](page, 38);
    await expect.poll(() => cardLeft(page)).toBeGreaterThan(atRest + 5);
    await release();
    await expect.poll(() => cardLeft(page)).toBe(atRest);
    expect([await topName(page), await stored()]).toEqual([first, {}]);

    release = await drags[input](page, 170);
    await expect(topCard(page).getByText("Like", { exact: true }).locator("..")).toHaveCSS("opacity", "1");
    if (process.env.SCREENSHOTS) await page.screenshot({ path: "e2e/screenshots/people-drag-390.png" });
    await release();
    await expect.poll(stored).toEqual({ [first]: "like" });

    const second = await topName(page);
    await (
      await drags[input](page, -170)
    )();
    await expect.poll(stored).toEqual({ [first]: "like", [second]: "pass" });
    expect([first, second]).not.toContain(await topName(page));
  },
);

test("a long profile scrolls, and its photos turn by a tap but not by a drag", async () => {
  const { eventId, server, open, stored } = await browsing(0);
  const tags = [
    "jazz",
    "film",
    "winter-sports",
    "board-games",
    "alcohol-free",
    "photography",
    "volunteering",
    "architecture",
    "street-food",
    "video-games",
  ];
  const other = await server.addMember();
  const photoIds: string[] = [];
  for (const background of ["#fde68a", "#bbf7d0", "#fbcfe8"]) {
    photoIds.push(
      (await other.call(routes.uploadPhoto, { body: photoForm(await plainPicture({ background }).jpeg().toBuffer()) }))
        .id,
    );
  }
  const bio = "New in town. Front row or nothing, and I know where to eat afterwards. ".repeat(4);
  await other.call(routes.saveProfile, {
    body: { ...other.profile, displayName: "Maximiliane-Alexandrina Sample", bio, tags, photoIds },
  });
  await mark(other, eventId, { kind: "interested" });
  const page = await open();
  const photo = (place: number) => page.getByRole("img", { name: `photo ${place} of 3` });

  await expect(words(page, "2 shared interests")).toBeVisible();
  await expect(page.getByRole("listitem", { name: /shared$/ })).toHaveText(["Jazz", "Film"]);
  await inspect(page, "people-long");
  await button(page, "Next photo").tap();
  await expect(photo(2)).toBeVisible();
  await (
    await drags.mouse(page, 38)
  )();
  await expect.poll(() => cardLeft(page)).toBe(16);
  await expect(photo(2)).toBeVisible();
  await button(page, "Previous photo").click();
  await expect(photo(1)).toBeVisible();

  await expect(words(page, "Video games")).not.toBeInViewport();
  await (
    await drags.touch(page, 0, -300)
  )();
  await expect(words(page, "Video games")).toBeInViewport();
  expect(await stored()).toEqual({});
});

test("with reduced motion, the keyboard likes, passes and undoes, and the first use is explained once", async () => {
  const { open, stored } = await browsing(2, { reducedMotion: "reduce" });
  const page = await open();
  await expect(words(page, "Likes are private")).toBeVisible();
  await expect(words(page, /pass hides someone for 30 days/)).toBeVisible();
  await inspect(page, "people-first");
  await button(page, "Got it").click();
  await page.reload();
  const first = await topName(page);
  await expect(page.getByRole("heading", { level: 2 })).toHaveCount(1);
  await expect(button(page, "Undo last pass")).toBeDisabled();
  await inspect(page, "people");
  await expect(words(page, "Likes are private")).toBeHidden();

  await button(page, "Pass").press("Enter");
  await expect.poll(stored).toEqual({ [first]: "pass" });
  await button(page, "Undo last pass").press("Enter");
  await expect.poll(stored).toEqual({});
  expect(await topName(page)).toBe(first);
  await button(page, "Like").press("Enter");
  const second = await topName(page);
  await button(page, "Pass").press("Enter");
  await expect(heading(page, "You have seen everyone")).toBeVisible();
  await expect.poll(stored).toEqual({ [first]: "like", [second]: "pass" });
  await inspect(page, "people-all-seen");
  await button(page, "Undo last pass").click();
  expect(await topName(page)).toBe(second);
});

test("no swipe waits for the network, across pages, and each is stored once", async () => {
  const { open, stored } = await browsing(45);
  const page = await open();
  let answer!: () => void;
  const answering = new Promise<void>((resolve) => (answer = resolve));
  await page.route("**/swipes", (request) => answering.then(() => request.continue()));
  await expect(page.locator("img[alt*='photo 1 of'][src^='blob:']")).toHaveCount(2);

  const made: Record<string, string> = {};
  for (let card = 0; card < 45; card++) {
    const choice = card % 3 ? "Pass" : "Like";
    made[await topName(page)] = choice.toLowerCase();
    await button(page, choice).press("Enter");
  }
  expect([Object.keys(made).length, await stored()]).toEqual([45, {}]);
  answer();
  await expect(heading(page, "You have seen everyone")).toBeVisible();
  await expect.poll(stored).toEqual(made);
});

test("choices that cannot be sent are said to be waiting, and go in order after a restart", async () => {
  const { open, stored } = await browsing(3);
  const page = await open();
  const first = await topName(page);
  await page.route("**/swipes", (request) => request.fulfill({ status: 503 }));
  await button(page, "Like").click();
  const second = await topName(page);
  for (const name of ["Pass", "Undo last pass", "Like"]) await button(page, name).click();
  await expect(words(page, "4 choices are not sent yet.")).toBeVisible();
  await inspect(page, "people-unsent");

  await page.reload();
  expect([first, second]).not.toContain(await topName(page));
  expect(await stored()).toEqual({});
  await page.unrouteAll();
  await expect.poll(stored).toEqual({ [first]: "like", [second]: "like" });
  await expect(words(page, "not sent yet")).toBeHidden();
});

test("a double tap decides on one card, and Undo outlives the deck's screen", async () => {
  const { open, stored, eventId, server } = await browsing(3);
  const page = await open();
  const first = await topName(page);
  await button(page, "Like").dblclick();
  const second = await topName(page);
  await button(page, "Pass").dblclick();
  await expect.poll(stored).toEqual({ [first]: "like", [second]: "pass" });

  await page.goto(`${server.url}/app/events/${eventId}`);
  await button(page, "People going").click();
  expect([first, second]).not.toContain(await topName(page));
  await button(page, "Undo last pass").click();
  expect(await topName(page)).toBe(second);
  await expect.poll(stored).toEqual({ [first]: "like" });
});

test("offline the card stays but cannot be decided on, and a cancelled event closes the deck", async () => {
  const { server, eventId, ada, open, stored } = await browsing(2);
  const page = await open();
  const first = await topName(page);
  await page.context().setOffline(true);
  await expect(button(page, "Like")).toBeDisabled();
  await (
    await drags.mouse(page, 170)
  )();
  await inspect(page, "people-offline");
  await page.context().setOffline(false);
  await expect(button(page, "Like")).toBeEnabled();
  expect(await topName(page)).toBe(first);

  await server.db.run(sql`UPDATE events SET status = 'cancelled'`);
  // The socket may still be connecting again.
  await expect(async () => {
    await server.announce([ada.id], { type: "event:changed", data: { eventId } });
    await expect(words(page, "This event has been cancelled.")).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });
  await inspect(page, "people-closed");
  expect(await stored()).toEqual({});
});

test("blocking from a card's menu takes the card away", async () => {
  const { open, ada } = await browsing(2);
  const page = await open();
  const first = await topName(page);
  await button(page, "More").click();
  await expect(button(page, "Report")).toBeVisible();
  await inspect(page, "people-menu");
  await button(page, "Block").click();
  await page
    .getByRole("dialog", { name: `Block ${first}?` })
    .getByRole("button", { name: "Block" })
    .click();
  await expect.poll(() => topName(page)).not.toBe(first);
  expect((await ada.call(routes.listBlocks)).items).toMatchObject([{ displayName: first }]);
});

test("an empty deck says why, offers busier events, and finds those who came since", async () => {
  const { server, eventId, ada, open } = await browsing(0);
  await ada.call(routes.saveProfile, { body: { ...ada.profile, showMe: "women" } });
  await addCrowd(server, await server.addEvent({ title: "Open Mic" }), 1);
  await addCrowd(server, await server.addEvent({ title: "Food Market" }), 4);
  await addCrowd(server, await server.addEvent({ title: "Far Away", lat: 48.85, lng: 2.35, city_id: "paris" }), 9);
  await server.addEvent({ title: "Empty Hall" });
  const page = await open();
  await expect(heading(page, "You are the first here")).toBeVisible();
  await expect(page.getByTestId("event-tile").filter({ visible: true })).toHaveText([/Food Market/, /Open Mic/]);
  await inspect(page, "people-nobody");

  const ben = await server.addMember({ displayName: "Ben", gender: "man" });
  await mark(ben, eventId);
  await decide(ben, "like", ada, eventId);
  await button(page, "Look again").click();
  await expect(heading(page, "Nobody fits your preferences")).toBeVisible();
  await inspect(page, "people-preferences");
  await button(page, "Change preferences").click();
  await page.getByRole("radio", { name: "Everyone" }).click();
  await button(page, "Save changes").click();
  expect(await topName(page)).toBe("Ben");
  await button(page, "Like").click();
  await expect(heading(page, "It's a match")).toBeVisible();
});
