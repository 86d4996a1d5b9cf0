import { routes } from "@meetup/contract";
import type { Page } from "@playwright/test";
import { expect } from "./phone";
import type { TestServer } from "../../server/testing";

export const tile = (page: Page, title: string) =>
  page.getByRole("button", { name: title }).and(page.getByTestId("event-tile"));
export const radio = (page: Page, name: string | RegExp) => page.getByRole("radio", { name });
export const checkbox = (page: Page, name: string) => page.getByRole("checkbox", { name, exact: true });

export const kmNorthOfBerlin = (km: number) => ({ lat: 52.5244 + km / 111.195, lng: 13.4105 });

export async function addBerliner(server: TestServer) {
  const member = await server.addMember();
  await member.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
  return member;
}

/** Waits until the phone's storage holds each text, since the cache is written a moment after it changes. */
export async function storedOffline(page: Page, ...texts: string[]) {
  for (const text of texts) await expect.poll(() => page.evaluate(() => localStorage.cache)).toContain(text);
}
