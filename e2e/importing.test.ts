import { test } from "vitest";
import { requestJob } from "../server/src/infrastructure/schedule";
import { DAY, MINUTE, shifted, utcDate } from "../server/src/infrastructure/time";
import { plainPicture } from "../server/testing";
import { importScene, record } from "../server/testing/importing";
import { expect, heading, inspect, openPhone, words } from "./testing";

// The importer's process starts from source, which takes a while on a busy machine.
const imported = expect.configure({ timeout: 60_000 });

test("a feed changes, the schedule runs, and a member who marked the event sees it moved, then cancelled", async () => {
  const { server, feeds, member, list, mark } = await importScene({ now: undefined, scheduled: true });
  const day = utcDate(shifted(new Date(), 5 * DAY));
  async function publish(change: object) {
    feeds.serve("club", [record({ startsAt: `${day}T20:00`, imageUrl: feeds.urlOf("poster"), ...change })]);
    await feeds.list(feeds.entryOf("club", { label: "Blue Hall programme", everyMinutes: 1 }));
    await server.passTime(MINUTE);
    // Stands in for the wait until the next full minute.
    await requestJob(server.db, "import-events");
  }
  feeds.serve("poster", await plainPicture({ width: 1600, height: 900 }).png().toBuffer());
  await publish({});
  await imported.poll(list).toHaveLength(1);
  const { id } = (await list())[0]!;
  await mark(id);

  const page = await openPhone(server, { as: member, path: `events/${id}` });
  await expect(heading(page, "Jazz Night")).toBeVisible();
  await expect(words(page, /Blue Hall programme/)).toBeVisible();
  await expect(page.locator("img[src^='blob:']").filter({ visible: true })).toHaveCount(1);

  const moved = { startsAt: `${day}T21:30`, venueName: "Red Barn" };
  await publish(moved);
  await imported(words(page, "This event has moved")).toBeVisible();
  await expect(words(page, /The time was .*20:00\. The place was Blue Hall\./)).toBeVisible();
  await expect(words(page, /21:30/)).toBeVisible();
  await expect(words(page, "Red Barn")).toBeVisible();
  // The notification would cover the banner.
  expect(await words(page, /Check the time and place/).count()).toBe(0);
  await inspect(page, "imported-event-moved");

  await publish({ ...moved, status: "cancelled" });
  await imported(words(page, "This event was cancelled")).toBeVisible();
  await inspect(page, "imported-event-cancelled");
});
