import { routes } from "@meetup/contract";
import type { Page } from "@playwright/test";
import { test } from "vitest";
import { sql } from "../server/src/infrastructure/database";
import { addTrio, wholeHistory } from "../server/testing/chats";
import { button, expect, field, inspect, openPhone, signUp, testServer, words } from "./testing";

const UNSENT_KEPT = /^You were signed out with messages or likes not sent yet/;
const storageOf = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function write(page: Page, text: string) {
  await field(page, "Message").fill(text);
  await button(page, "Send").click();
  await expect(page.getByRole("log")).toContainText(text);
}

test("unsent messages outlive a second tab and an expired session, reach no other member, and go only when asked", async () => {
  const server = await testServer();
  const { ana, ben, cleo, groupId } = await addTrio(server);
  for (const member of [ana, ben]) await member.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
  const stored = async () =>
    (await wholeHistory(cleo, groupId)).map(({ senderName, text }) => `${senderName}: ${text}`);
  let stalled = true;
  const page = await openPhone(server, {
    as: ana,
    path: `chats/${groupId}`,
    prepare: (page) =>
      page.context().routeWebSocket(/socket/, (phone) => {
        const socket = phone.connectToServer();
        phone.onMessage((frame) => (stalled && String(frame).includes("message:send")) || socket.send(frame));
      }),
  });
  const chatUrl = `${server.url}/app/chats/${groupId}`;
  async function expireThenSignIn({ email }: { email: string }) {
    await server.db.run(sql`DELETE FROM sessions WHERE user_id = ${ana.id}`);
    await page.goto(chatUrl);
    await expect(words(page, UNSENT_KEPT)).toBeVisible();
    await inspect(page, "welcome-unsent");
    stalled = false;
    await signUp(page, email, server.mailbox.codeFor);
    await expect(words(page, "Check your e-mail")).toBeHidden();
    await page.goto(chatUrl);
  }

  const tab = await page.context().newPage();
  await tab.goto(chatUrl);
  await expect(field(tab, "Message")).toBeVisible();
  // The server remembers one renewal, so a tab that missed two would sign both out.
  for (let renewal = 0; renewal < 2; renewal++) {
    await server.db.run(sql`UPDATE sessions SET token_expires_at = '2000-01-01' WHERE user_id = ${ana.id}`);
    const tokens = () => page.evaluate(() => localStorage.tokens);
    const before = await tokens();
    await page.reload();
    await expect.poll(tokens).not.toBe(before);
  }
  await Promise.all([
    tab.waitForResponse((response) => response.url().endsWith(`/conversations/${groupId}`) && response.ok()),
    button(tab, "Group members").click(),
  ]);
  await button(tab, "Back").click();

  await write(page, "One");
  await expect(tab.getByRole("log")).toContainText("One");
  await write(tab, "Two");
  await tab.close();
  await write(page, "Three");
  await expireThenSignIn(ana);
  await expect.poll(stored).toEqual(["Ana: One", "Ana: Two", "Ana: Three"]);

  stalled = true;
  await write(page, "Only for Ana to send");
  await expireThenSignIn(ben);
  await write(page, "Four");
  await expect.poll(async () => (await stored()).slice(3)).toEqual(["Ben: Four"]);
  expect(await storageOf(page)).not.toContain("Only for Ana");

  stalled = true;
  await write(page, "Given up");
  await page.goto(`${server.url}/app/settings`);
  const question = page.getByRole("dialog", { name: "Sign out anyway?" });
  await button(page, /^Sign out/).click();
  await button(question, "Cancel").click();
  expect(await storageOf(page)).toContain("Given up");
  await button(page, /^Sign out/).click();
  await button(question, "Sign out").click();
  await expect(button(page, "Sign up")).toBeVisible();
  await expect.poll(() => storageOf(page)).not.toContain("Given up");
  await expect(words(page, UNSENT_KEPT)).toBeHidden();
});
