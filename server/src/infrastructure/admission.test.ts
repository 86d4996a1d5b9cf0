import { EventEmitter } from "node:events";
import { routes } from "@meetup/contract";
import type pg from "pg";
import { afterEach, expect, test, vi } from "vitest";
import { testServer } from "../../testing";
import { ADMISSION, createAdmission } from "./admission";

afterEach(() => void vi.useRealTimers());

/** A pool that finishes one piece of work every `workMs`, on a simulated clock. */
function simulate(workMs: number) {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval", "setImmediate", "performance"] });
  const backlog: (() => void)[] = [];
  const pool = Object.defineProperty(new EventEmitter(), "waitingCount", { get: () => backlog.length });
  const admission = createAdmission(pool as pg.Pool);
  const [servedAfter, refusedAfter]: [number[], number[]] = [[], []];
  setInterval(() => {
    backlog.shift()?.();
    pool.emit("acquire");
  }, workMs);
  function arrive(isGone = () => false) {
    const since = performance.now();
    admission.enter({
      start: () => backlog.push(() => servedAfter.push(performance.now() - since)),
      refuse: () => refusedAfter.push(performance.now() - since),
      isGone,
    });
  }
  function offer(timesCapacity: number, seconds: number) {
    for (let ms = 0; ms < seconds * 1000; ms += workMs) {
      for (let arrivals = 0; arrivals < timesCapacity; arrivals++) arrive();
      vi.advanceTimersByTime(workMs);
    }
  }
  return { arrive, offer, servedAfter, refusedAfter };
}

test.each([1, 5])(
  "at three times a capacity of one in %i ms, that capacity is served in time and the rest refused quickly",
  (workMs) => {
    const { arrive, offer, servedAfter, refusedAfter } = simulate(workMs);
    offer(3, 20);
    const capacity = 20_000 / workMs;
    expect(servedAfter.filter((ms) => ms < 3000).length).toBeGreaterThan(0.95 * capacity);
    expect(refusedAfter.length).toBeGreaterThan(1.8 * capacity);
    expect(Math.max(...refusedAfter)).toBeLessThan(3000);

    vi.advanceTimersByTime(5000);
    expect(servedAfter.length + refusedAfter.length).toBe(3 * capacity);
    servedAfter.length = 0;
    arrive();
    vi.advanceTimersByTime(workMs);
    expect(servedAfter).toHaveLength(1);
  },
);

test.each([
  { size: 5000, workMs: 2 },
  { size: 300, workMs: 35 },
])("a burst of $size, at $workMs ms each, is served whole, with others arriving meanwhile", ({ size, workMs }) => {
  const { arrive, servedAfter, refusedAfter } = simulate(workMs);
  for (let arrivals = 0; arrivals < size; arrivals++) arrive();
  for (let others = 0; others < size / 10; others++) {
    vi.advanceTimersByTime(10 * workMs);
    arrive();
  }
  vi.advanceTimersByTime(size * workMs);
  expect([servedAfter.length, refusedAfter.length]).toEqual([size + size / 10, 0]);
});

test("a crowd in which each waits for their answer before asking again is served in order, however slow the machine", () => {
  const { arrive, offer, servedAfter, refusedAfter } = simulate(20);
  for (let arrivals = 0; arrivals < 300; arrivals++) arrive();
  offer(1, 60);
  expect(refusedAfter).toEqual([]);
  expect(Math.max(...servedAfter)).toBeLessThanOrEqual(301 * 20);
});

test("while connections keep being accepted, their requests queue where they can be counted", async () => {
  const admission = createAdmission(Object.assign(new EventEmitter(), { waitingCount: 0 }) as pg.Pool);
  vi.spyOn(performance, "now").mockReturnValue(1000);
  const start = vi.fn();
  for (let round = 0; round < 30; round++) {
    admission.onConnection();
    admission.enter({ start, refuse: () => undefined, isGone: () => false });
    await new Promise(setImmediate);
  }
  expect(start).toHaveBeenCalledTimes(1);
  await vi.waitFor(() => expect(start).toHaveBeenCalledTimes(30), 30_000);
});

test("nothing is done for a caller who has left, and nobody waits past the deadline", () => {
  const { arrive, servedAfter, refusedAfter } = simulate(1000);
  for (let arrivals = 0; arrivals < ADMISSION.poolBacklog; arrivals++) arrive();
  for (let arrivals = 0; arrivals < 50; arrivals++) arrive(() => true);
  for (let arrivals = 0; arrivals < 50; arrivals++) arrive();
  vi.advanceTimersByTime(60_000);
  expect(servedAfter.length + refusedAfter.length).toBe(ADMISSION.poolBacklog + 50);
  expect(Math.max(...refusedAfter)).toBeLessThan(ADMISSION.longestWaitMs + 100);
});

test("a request that is turned away gets the API's 503 with Retry-After, and no line of its own in the log", async () => {
  const server = await testServer();
  const member = await server.addMember();
  vi.spyOn(server.requestDb.pool, "waitingCount", "get").mockReturnValue(ADMISSION.poolBacklog);
  vi.spyOn(ADMISSION, "longestWaitMs", "get").mockReturnValue(0);

  const response = await member.send(routes.readAccount);
  await expect(member.connect()).rejects.toThrow("503");
  await member.call(routes.health);

  expect([response.status, await response.json()]).toMatchObject([503, { error: { code: "unavailable" } }]);
  expect(Object.fromEntries(response.headers)).toMatchObject({ "retry-after": "2", "cache-control": "no-store" });
  await expect.poll(() => server.logLines.join(), { timeout: 30_000 }).toContain('"refused":1,"msg":"overloaded"');
  expect(server.logLines.join()).not.toContain('"route":"/me"');
});
