import { expect, test } from "vitest";
import { importNow, importScene } from "../../../../testing/importing";
import { HOUR } from "../../../infrastructure/time";

function calendar(...entries: string[][]) {
  const common = ["UID:jazz", "SUMMARY:Jazz Night", "LOCATION:Blue Hall"];
  const lines = entries.flatMap((entry) => ["BEGIN:VEVENT", ...common, ...entry, "END:VEVENT"]);
  return Buffer.from(["BEGIN:VCALENDAR", "VERSION:2.0", ...lines, "END:VCALENDAR"].join("\r\n"));
}

const berlin = (name: string, time: string) => `${name};TZID=Europe/Berlin:${time}`;

test("a calendar's event keeps its id as it becomes a series, changes its hour and gets an override", async () => {
  const { sync, list } = await importScene();
  const weekly = (hour: number) => [berlin("DTSTART", `20300607T${hour}0000`), "RRULE:FREQ=WEEKLY;COUNT=3"];
  await sync("club", calendar([berlin("DTSTART", "20300607T200000")]), "ical");
  const { id } = (await list())[0]!;
  await sync("club", calendar(weekly(20)), "ical");
  const ids = (await list()).map((event) => event.id);
  expect(ids).toEqual([id, expect.any(String), expect.any(String)]);

  await sync("club", calendar(weekly(21)), "ical");
  const override = [berlin("RECURRENCE-ID", "20300614T210000"), berlin("DTSTART", "20300616T150000")];
  await sync("club", calendar(weekly(21), override), "ical");
  expect((await list()).map((event) => [event.id, event.startsAt])).toEqual([
    [ids[0], "2030-06-07T19:00:00.000Z"],
    [ids[1], "2030-06-16T13:00:00.000Z"],
    [ids[2], "2030-06-21T19:00:00.000Z"],
  ]);
});

test("a page's event keeps its id when its date changes, and is one with a calendar's", async () => {
  const { sync, list } = await importScene();
  const page = (startDate: string) => {
    const event = {
      "@type": "MusicEvent",
      name: "Jazz Night",
      startDate,
      url: "/jazz",
      location: { name: "Blue Hall" },
    };
    return Buffer.from(`<script type="application/ld+json">${JSON.stringify(event)}</script>`);
  };
  await sync("page", page("2030-06-07T20:00"), "jsonld");
  const { id } = (await list())[0]!;
  await sync("page", page("2030-06-09T20:00"), "jsonld");
  await sync("club", calendar([berlin("DTSTART", "20300609T200000")]), "ical");
  expect(await list()).toMatchObject([{ id, startsAt: "2030-06-09T18:00:00.000Z", source: "page, club" }]);
});

test("a marked Ticketmaster event is looked up when a search lacks it, and an empty search unlists no other", async () => {
  const { server, feeds, list, mark, read } = await importScene({ settings: { ticketmasterApiKey: "sample" } });
  const show = (id: string, code = "onsale") => ({
    id,
    name: `Act ${id}`,
    dates: { start: { dateTime: `2030-06-1${id}T18:00:00Z` }, status: { code } },
  });
  const serve = (path: string, reply: object) =>
    feeds.serve(`api/discovery/v2/${path}`, Buffer.from(JSON.stringify(reply)));
  const entry = feeds.entryOf("api", { type: "ticketmaster" });
  serve("events.json", { _embedded: { events: [show("1"), show("2")] }, page: { totalElements: 2 } });
  await importNow(server, entry);
  const { id } = (await list())[0]!;
  await mark(id);

  serve("events.json", { page: { totalElements: 0, totalPages: 0 } });
  serve("events/1", show("1", "postponed"));
  for (let fetches = 0; fetches < 3; fetches++) {
    await importNow(server, entry);
    await server.passTime(12 * HOUR);
  }
  expect(await read(id)).toMatchObject({ status: "scheduled", listed: false });
  expect(await list()).toMatchObject([{ title: "Act 2" }]);
});
