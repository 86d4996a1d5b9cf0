import type { ServerResponse } from "node:http";
import { inspect } from "node:util";
import { describe, expect, test } from "vitest";
import { entryWith, loopbackServer, now, readWith } from "../../../../../testing/sources";
import { HOUR, shifted } from "../../../../infrastructure/time";
import type { Fetched, FetchRequest, SourceFailure } from "../eventSource";
import { readSavedReply, ticketmasterSource } from ".";

const KEY = "sample-key-0123456789";
const SECOND_EXACT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ$/;

const show = (id: string, startMs = now.getTime() + 100 * HOUR) => ({
  id,
  type: "event",
  name: `Show ${id}`,
  url: `https://example.org/${id}`,
  dates: { start: { dateTime: new Date(startMs).toISOString().replace(".000", "") } as Record<string, unknown> },
});

type Fault = (response: ServerResponse) => void;
const reply =
  (status: number, body: object, headers = {}): Fault =>
  (response) =>
    void response.writeHead(status, headers).end(JSON.stringify(body));
const gatewayFault = (errorcode: string) => ({ fault: { faultstring: `Identifier : ${KEY}`, detail: { errorcode } } });
const overQuota = gatewayFault("policies.ratelimit.QuotaViolation");

/** The Discovery API's documented rules, on a clock that only the source's pauses move. */
async function discoveryApi(
  events: ReturnType<typeof show>[],
  { faults = [] as (Fault | null)[], inclusive = true, key = KEY, timeoutMs = 60_000 } = {},
) {
  const calls: { url: URL; atMs: number }[] = [];
  let clockMs = 0;

  function answer({ pathname, searchParams }: URL): Fault {
    const refuse = (status: number, code: string) => reply(status, { errors: [{ code }] });
    if (searchParams.get("apikey") !== KEY) return reply(401, gatewayFault("oauth.v2.InvalidApiKey"));
    if (calls.filter(({ atMs }) => atMs > clockMs - 1000).length > 5) return refuse(400, "DIS9999");
    if (pathname !== "/discovery/v2/events.json") {
      const event = events.find(({ id }) => pathname === `/discovery/v2/events/${id}`);
      return event ? reply(200, event) : refuse(404, "DIS1004");
    }
    const [from, until] = [searchParams.get("startDateTime")!, searchParams.get("endDateTime")!];
    const [size, page] = [Number(searchParams.get("size") ?? 20), Number(searchParams.get("page"))];
    if (!SECOND_EXACT.test(from) || !SECOND_EXACT.test(until)) return refuse(400, "DIS1015");
    if (size > 200) return refuse(400, "DIS1036");
    if (size * page >= 1000) return refuse(400, "DIS1035");
    const found = events.filter(({ dates }) => {
      const start = dates.start.dateTime as string;
      return inclusive ? start >= from && start <= until : start > from && start < until;
    });
    // Only the order by id is the same from one page to the next.
    if (searchParams.get("sort") !== "id,asc" && page % 2) found.reverse();
    const onPage = found.slice(size * page, size * (page + 1));
    return reply(200, {
      ...(onPage.length > 0 && { _embedded: { events: onPage } }),
      page: { totalElements: found.length },
    });
  }

  const url = await loopbackServer((request, response) => {
    calls.push({ url: new URL(request.url!, "http://127.0.0.1"), atMs: clockMs });
    (faults.shift() ?? answer(calls.at(-1)!.url))(response);
  });
  const source = ticketmasterSource(
    entryWith({ type: "ticketmaster", url, radiusKm: 30 }),
    key,
    { timeoutMs },
    async (ms) => (clockMs += ms),
  );
  const fetch = (request: Partial<FetchRequest> = {}) => source.fetch({ now, ...request }) as Promise<Fetched>;
  async function failure(request?: Partial<FetchRequest>) {
    const error = (await fetch(request).catch((thrown) => thrown)) as SourceFailure;
    expect(error).toBeInstanceOf(Error);
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain(key);
    return error;
  }
  return { calls, fetch, failure };
}

describe("searching", () => {
  test.each([true, false])("reads past the paging limit inside the rate (inclusive bounds: %s)", async (inclusive) => {
    const events = Array.from({ length: 2600 }, (_, index) => show(`e${index}`, now.getTime() + index * 3 * HOUR));
    const api = await discoveryApi(events, { inclusive });
    const { records, extent } = await api.fetch();
    expect(records.map(({ providerId }) => providerId).sort()).toEqual(events.map(({ id }) => id).sort());
    expect(extent).toBe("whole");
    expect(Object.fromEntries(api.calls[0]!.url.searchParams)).toMatchObject({
      geoPoint: expect.stringMatching(/^u33d/),
      radius: "30",
      unit: "km",
      locale: "*",
    });
  });

  test("more events in one second than can be paged make a partial fetch", async () => {
    const api = await discoveryApi(Array.from({ length: 1001 }, (_, index) => show(`e${index}`)));
    const { records, extent } = await api.fetch();
    expect([records.length, extent]).toEqual([1000, "partial"]);
  });

  test("an empty result is no failure", async () => {
    expect(await (await discoveryApi([])).fetch()).toMatchObject({ records: [], extent: "whole" });
  });

  test("only marked events that dropped out are looked up", async () => {
    const postponed = { ...show("later"), dates: { start: { dateTBA: true }, status: { code: "postponed" } } };
    const api = await discoveryApi([show("here"), postponed]);
    const { records, extent } = await api.fetch({ markedIds: ["here", "later", "gone"] });
    expect([records, extent]).toMatchObject([
      [{ providerId: "here" }, { providerId: "later", status: "postponed" }],
      "whole",
    ]);
    expect(api.calls.map(({ url }) => url.pathname.split("/").at(-1))).toEqual(["events.json", "later", "gone"]);
  });

  test("a failed look-up keeps the search's events, but proves no absence", async () => {
    const api = await discoveryApi([show("here")], { faults: [null, ...Array(4).fill(reply(500, {}))] });
    expect(await api.fetch({ markedIds: ["gone"] })).toMatchObject({ records: [{}], extent: "partial" });
  });
});

describe("failing", () => {
  const cutOff: Fault = (response) =>
    void response.writeHead(200, { "content-length": 99 }).write("{", () => response.destroy());
  const passing: [string, Fault, string][] = [
    ["a 429", reply(429, overQuota), "keeps answering 429"],
    ["a 503", reply(503, {}), "keeps answering 503"],
    ["a cut-off reply", cutOff, "cut off"],
  ];

  test.each(passing)("%s is tried again after longer and longer pauses", async (_, fault) => {
    const api = await discoveryApi([show("a")], { faults: [fault, fault] });
    expect((await api.fetch()).records).toHaveLength(1);
    expect(api.calls.map(({ atMs }) => atMs)).toEqual([0, 1250, 5500]);
  });

  test.each(passing)("%s that lasts fails the fetch, even on a later page", async (_, fault, message) => {
    const events = Array.from({ length: 201 }, (_, index) => show(`e${index}`));
    const api = await discoveryApi(events, { faults: [null, ...Array(4).fill(fault)] });
    expect((await api.failure()).message).toContain(message);
  });

  test("a stall ends at the deadline", async () => {
    const api = await discoveryApi([], { faults: Array(4).fill(() => {}), timeoutMs: 100 });
    expect((await api.failure()).message).toContain("No whole reply");
  });

  test("a wrong key is named and not tried again", async () => {
    const api = await discoveryApi([], { key: "another-key" });
    expect([(await api.failure()).message, api.calls.length]).toEqual([
      expect.stringContaining("TICKETMASTER_API_KEY"),
      1,
    ]);
  });

  test.each<Fault>([
    (response) => void response.end(`<html>${KEY}`),
    reply(200, { note: KEY }),
    reply(400, gatewayFault(KEY)),
  ])(
    "strange reply %# is a failure that does not repeat the key",
    async (fault) => void (await (await discoveryApi([], { faults: [fault] })).failure()),
  );

  test("a spent quota is remembered until its reset", async () => {
    const headers = { "rate-limit-available": "0", "rate-limit-reset": String(now.getTime() + 5 * HOUR) };
    const api = await discoveryApi([show("a")], { faults: [reply(429, overQuota, headers)] });
    const { state, message } = await api.failure();
    expect(message).toBe("Ticketmaster's quota is spent until 2030-06-03T15:00:00.000Z.");
    await api.failure({ state, now: shifted(now, 4 * HOUR) });
    expect(api.calls).toHaveLength(1);
    expect((await api.fetch({ state, now: shifted(now, 5 * HOUR) })).records).toHaveLength(1);
  });

  test("the day's calls are counted without the provider's help", async () => {
    const api = await discoveryApi([]);
    const { state } = await api.fetch({ state: { day: "2030-06-03", calls: 4999 } });
    expect((await api.failure({ state })).message).toContain("quota of 5000");
    expect((await api.fetch({ state, now: shifted(now, 24 * HOUR) })).state.calls).toBe(1);
  });
});

describe("a reply", () => {
  const read = (given: object) =>
    readWith(readSavedReply, JSON.stringify({ ...show("a"), ...given }), { type: "ticketmaster" });
  const withStatus = (code: string) => ({ dates: { ...show("a").dates, status: { code } } });
  const image = (url: string, ratio: string, width: number, fallback = false) => ({
    url: `https://example.org/${url}`,
    ratio,
    width,
    fallback,
  });
  const venue = { name: "Arena", timezone: "America/Chicago", location: { latitude: "41.88", longitude: "-87.63" } };

  test.each<[object, object]>([
    [withStatus("canceled"), { status: "cancelled" }],
    [withStatus("cancelled"), { status: "cancelled" }],
    [withStatus("offsale"), { status: "scheduled" }],
    [
      { dates: { start: { localDate: "2030-06-07", timeTBA: true } }, _embedded: { venues: [venue] } },
      { hasTime: false, startsAt: Date.parse("2030-06-08T04:59Z"), lat: 41.88 },
    ],
    [{ classifications: [{ segment: { name: "Film" }, genre: { name: "Comedy" } }] }, { category: "film" }],
    [{ classifications: [{ segment: { name: "Arts & Theatre" }, genre: { name: "Comedy" } }] }, { category: "comedy" }],
    [
      { images: [image("stock", "16_9", 1024, true), image("tiny", "16_9", 100), image("best", "16_9", 1136)] },
      { imageUrl: "https://example.org/best" },
    ],
  ])("%j gives %o", (given, expected) => expect(read(given).events).toMatchObject([expected]));

  test("a suite's copy of a game is skipped, but not a show at a hotel", () => {
    const _embedded = { venues: [{ name: "Garden Suites" }] };
    expect(read({ _embedded, url: undefined }).skipped).toMatchObject([{ cause: "add_on" }]);
    expect(read({ _embedded }).events).toHaveLength(1);
  });
});
