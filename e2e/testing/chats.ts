import { routes } from "@meetup/contract";
import type { Page } from "@playwright/test";
import { sql } from "../../server/src/infrastructure/database";
import type { TestMember, TestServer } from "../../server/testing";
import { button, expect, field, openPhone } from "./phone";

export const LONG_NAME = "Maximiliana Wolkenstein-Sample";

export async function phoneOf(
  server: TestServer,
  as: TestMember,
  path: string,
  prepare?: (page: Page) => Promise<unknown>,
) {
  await as.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
  const page = await openPhone(server, { as, path, prepare });
  // The socket is open and the push token saved.
  await expect.poll(() => server.db.maybe(sql`SELECT FROM presence WHERE user_id = ${as.id}`)).toBeTruthy();
  await expect.poll(async () => (await as.call(routes.readAccount)).notifications.pushToken).toBeTruthy();
  return page;
}

export const log = (page: Page) => page.getByRole("log");
export const bubble = (page: Page, text: string) => log(page).getByText(text, { exact: true });

export async function write(page: Page, text: string) {
  await field(page, "Message").fill(text);
  await button(page, "Send").click();
}
