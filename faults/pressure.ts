import { fork } from "node:child_process";
import { once } from "node:events";
import { setTimeout as pause } from "node:timers/promises";
import { routes, type Route } from "@meetup/contract";
import pg from "pg";
import type { Request } from "../server/testing/accessTable";
import { apiClient } from "../server/testing/client";
import { announce, expectThat, within } from "./findings";
import type { Site } from "./site";
import type { Town } from "./town";
import type { Answer, TrafficOrder } from "./traffic";

type Server = Site["servers"][number];

const IN_TIME_MS = 3000;
const [CAPACITY_SECONDS, OVERLOAD_SECONDS] = [5, 20];

async function timed({ url }: Server, token: string | undefined, route: Route, input?: Request) {
  const since = performance.now();
  const response = await apiClient(url, token).send(route, input);
  await response.text();
  return { status: response.status, ms: Math.round(performance.now() - since) };
}

/** The same call from each of 80 members at once. */
function fromEighty(server: Server, { members }: Town, route: Route, input?: Request) {
  return Promise.all(members.slice(0, 80).map(({ sessionToken }) => timed(server, sessionToken, route, input)));
}

function expectAnswers(what: string, answers: { status: number; ms: number }[], status: number, withinMs: number) {
  const slowest = Math.max(...answers.map(({ ms }) => ms));
  const right = answers.filter((answer) => answer.status === status).length;
  expectThat(
    right === answers.length && slowest < withinMs,
    `${what}: ${right} of ${answers.length} got ${status}, the slowest in ${slowest} ms (at most ${withinMs})`,
  );
}

/** Starts a file of this folder as a process that answers each message with one. */
function startProcess(file: string) {
  const child = fork(new URL(file, import.meta.url), { execArgv: ["--import", "tsx"] });
  return {
    async ask<Reply>(message: object | string) {
      child.send(message);
      return (await once(child, "message"))[0] as Reply;
    },
    stop: () => child.disconnect(),
  };
}

function sendTraffic(order: TrafficOrder) {
  const traffic = startProcess("traffic.ts");
  return traffic.ask<Answer[]>(order).finally(traffic.stop);
}

export async function overload({ servers: [server] }: Site, town: Town) {
  const order = {
    port: Number(new URL(server.url).port),
    path: routes.listEvents.path,
    tokens: town.members.map(({ sessionToken }) => sessionToken),
  };
  const measure = async () => (await sendTraffic({ ...order, seconds: CAPACITY_SECONDS })).length / CAPACITY_SECONDS;
  // The first round warms the server up.
  const capacity = await measure().then(measure);

  announce(`FAULT: a server that can list events ${Math.round(capacity)} times a second is asked three times as often`);
  const answers = await sendTraffic({ ...order, seconds: OVERLOAD_SECONDS, perSecond: 3 * capacity });
  const served = answers.filter(({ status, ms }) => status === 200 && ms < IN_TIME_MS).length;
  const share = served / (capacity * OVERLOAD_SECONDS);
  expectThat(share >= 0.8, `${Math.round(share * 100)}% of its capacity was served within 3 s (at least 80%)`);
  const rest = answers.filter(({ status }) => status !== 200);
  const waits = rest.map(({ ms }) => Math.round(ms)).sort((a, b) => a - b);
  const [median, p99] = [0.5, 0.99].map((part) => waits[Math.floor(waits.length * part)] ?? 0);
  const clear = rest.filter(({ status, hasRetryAfter }) => status === 503 && hasRetryAfter).length;
  expectThat(
    clear === rest.length && p99! < IN_TIME_MS,
    `${clear} of the other ${rest.length} got 503 with Retry-After, half in ${median} ms and 99% in ${p99} ms`,
  );
  const last = Math.max(...answers.map(({ ms }, n) => ms + (n * 1000) / (3 * capacity))) - OVERLOAD_SECONDS * 1000;
  expectThat(last < 5000, `the last answer came ${Math.round(last)} ms after the overload ended (at most 5000)`);
  await pause(5000 - last);
  expectAnswers("reads 5 s after", await fromEighty(server, town, routes.listEvents), 200, IN_TIME_MS);
}

export async function lockedRow({ databaseUrl, servers: [server] }: Site, town: Town) {
  const holder = new pg.Client(databaseUrl);
  await holder.connect();
  const party = { params: { id: town.partyId } };
  const mark = () => fromEighty(server, town, routes.markEvent, { ...party, body: { kind: "going" } });

  announce("FAULT: an import changes the party's row and does not commit");
  await holder.query("BEGIN");
  await holder.query("UPDATE events SET title = title WHERE id = $1", [town.partyId]);
  // Hiding and showing both change the event's count.
  for (const hidden of [true, false]) {
    const answer = await timed(server, town.absent[0]!.sessionToken, routes.markEvent, {
      ...party,
      body: { kind: "going", hidden },
    });
    expectAnswers("a mark on it", [answer], 200, 1000);
  }

  announce("FAULT: the party's row is locked outright, and 80 members mark it");
  await holder.query("SELECT FROM events WHERE id = $1 FOR UPDATE", [town.partyId]);
  const waiting = mark();
  await pause(2000);
  expectAnswers("unrelated reads", await fromEighty(server, town, routes.listConversations), 200, IN_TIME_MS);
  expectAnswers("health", [await timed(server, undefined, routes.health)], 200, 2000);
  expectAnswers("the waiting marks", await waiting, 503, 15_000);
  await holder.end();
  expectAnswers("the same marks afterwards", await mark(), 200, 15_000);
}

export async function silentDatabase({ databaseUrl, servers: [, server] }: Site, town: Town) {
  const link = startProcess("link.ts");
  await server.restart({ DATABASE_URL: await link.ask<string>(databaseUrl) });
  await fromEighty(server, town, routes.listConversations);

  announce("FAULT: every database connection of a server goes silent");
  await link.ask("silence");
  const isServing = async () =>
    (await fromEighty(server, town, routes.listConversations)).every(({ status }) => status === 200);
  const [health] = await Promise.all([
    timed(server, undefined, routes.health),
    within(
      15,
      "its connections were replaced",
      async () => (await timed(server, undefined, routes.health)).status === 200,
    ),
  ]);
  await within(30, "it serves everyone again", isServing);
  expectAnswers("health meanwhile", [health], 503, 2000);
  await server.restart();
  link.stop();
}
