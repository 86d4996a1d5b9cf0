import { setTimeout as pause } from "node:timers/promises";
import { bounds, errorReply, type Route, type RouteReply } from "@meetup/contract";
import type { Request } from "../server/testing/accessTable";
import { apiClient } from "../server/testing/client";
import { count, violation } from "./findings";
import type { Site } from "./site";

export function anyOf<Item>(items: readonly Item[]) {
  return items[Math.floor(Math.random() * items.length)]!;
}

export function backOff() {
  return pause(500 + Math.random() * 2000);
}

/** As a load balancer would choose. */
export function anyServer({ servers }: Site) {
  return anyOf(servers.filter(({ up }) => up)) ?? servers[0];
}

/** All requests are sound, so the one clear failure is `unavailable`. */
export function noteRefusal(what: string, code: string | undefined) {
  if (code === "unavailable") count(`${what}: unavailable`);
  else violation(`${what} failed with ${code ?? "a reply that is no error of the API's"}`);
}

/** One try. Resolves to undefined if it failed, which is a violation unless it was refused clearly or cut off by a kill. */
export async function attempt<R extends Route>(site: Site, token: string | undefined, route: R, input?: Request) {
  const server = anyServer(site);
  const { life } = server;
  const what = `${route.method} ${route.path}`;
  const overdue = setTimeout(() => violation(`${what} got no answer before the app gives up`), bounds.requestTimeoutMs);
  try {
    const response = await apiClient(server.url, token).send(route, input);
    const text = await response.text();
    const body: unknown = response.headers.get("content-type")?.includes("json") ? JSON.parse(text) : undefined;
    if (!response.ok) return void noteRefusal(what, errorReply.safeParse(body).data?.error.code);
    count(`${what}: done`);
    return { reply: body as RouteReply<R> };
  } catch (error) {
    if (server.life === life) violation(`${what} broke off on a running server: ${(error as Error).cause ?? error}`);
    else count(`${what}: cut off by the kill`);
  } finally {
    clearTimeout(overdue);
  }
}

/** Tries until it is acknowledged, as a member pressing Retry does. */
export async function insist<R extends Route>(site: Site, token: string, route: R, input?: Request) {
  for (; ; await backOff()) {
    const answer = await attempt(site, token, route, input);
    if (answer) return answer.reply;
  }
}
