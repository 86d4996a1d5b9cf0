import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { merge } from "../../../testing/catalogue";
import { importScene, record } from "../../../testing/importing";
import { matchUp } from "../../../testing/matching";
import { sql } from "../../infrastructure/database";
import { DAY } from "../../infrastructure/time";

test("past events are deleted, but those that members refer to keep their title, date and venue", async () => {
  const { server, sync, list, mark, read, member } = await importScene();
  const titles = ["Marked Gig", "Matched Gig", "Cancelled Gig", "Zebra Gig", "Twin Gig"];
  const feed = titles.map((title, index) =>
    record({
      providerId: `id${index}`,
      title,
      startsAt: `2030-06-07T1${2 * index}:00:00.000Z`,
      description: "Zebra words.",
      imageUrl: "https://example.org/zebra.jpg",
      officialUrl: "https://example.org/zebra",
    }),
  );
  await sync("club", feed);
  const [marked, matched, cancelled, , twin] = (await list()).map(({ id }) => id);
  await Promise.all([mark(marked), mark(cancelled)]);
  await merge(server, twin, marked);
  const other = await server.addMember();
  await matchUp(member, other, matched);
  for (const one of [member, other]) await one.call(routes.unmarkEvent, { params: { id: matched } });
  await sync("club", feed.with(2, { ...feed[2], status: "cancelled" }));

  await server.passTime(7 * DAY);
  await server.runJob("end-past-events");
  expect(await read(twin)).toMatchObject({
    ...{ id: marked, title: "Marked Gig", startsAt: feed[0].startsAt, venueName: "Blue Hall" },
    ...{ status: "past", description: "", imageUrl: null },
  });
  expect((await read(cancelled)).status).toBe("cancelled");
  expect((await member.call(routes.listMatches)).items).toMatchObject([{ event: { title: "Matched Gig" } }]);
  const dump = async () => (await server.db.one(sql`SELECT database_to_xml(true, false, '')::text AS text`)).text;
  expect(await dump()).not.toMatch(/zebra/i);

  await member.call(routes.unmarkEvent, { params: { id: marked } });
  await server.runJob("forget-unneeded-events");
  expect(await dump()).not.toMatch(/Marked Gig|Twin Gig/);
});

test("every reference to an event either keeps the event or goes with it", async () => {
  const { server } = await importScene();
  const keeping = await server.db.many(sql`
    SELECT conrelid::regclass::text AS name FROM pg_constraint
    WHERE confrelid = 'events'::regclass AND confdeltype NOT IN ('c', 'n') ORDER BY 1`);
  // Each of these has a follower, which also moves its rows on a merge.
  expect(keeping.map(({ name }) => name)).toEqual(["conversations", "event_interests", "matches", "swipes"]);
});

test("a source that has really emptied unlists its events in the end", async () => {
  const { server, sync, list } = await importScene();
  await sync("club", [record({ startsAt: "2030-07-01T18:00:00Z" })]);
  const listed = [];
  for (let fetches = 0; fetches < 8; fetches++) {
    await server.passTime(DAY / 2);
    await sync("club", []);
    listed.push((await list()).length);
  }
  expect(listed).toEqual([1, 1, 1, 1, 1, 1, 0, 0]);
});
