import { routes } from "@meetup/contract";
import { test } from "vitest";
import { sql } from "../server/src/infrastructure/database";
import { addTrio, say } from "../server/testing/chats";
import { matchUp } from "../server/testing/matching";
import { block } from "../server/testing/safety";
import { button, expect, field, heading, inspect, openPhone, testServer, words } from "./testing";
import { bubble, log, LONG_NAME, phoneOf, write } from "./testing/chats";
import { storedOffline } from "./testing/events";

test("a chat with many stored messages of uneven height and a failed one opens at its end, also when most have gone", async () => {
  const server = await testServer();
  const { ana, ben, cleo, groupId } = await addTrio(server);
  await ben.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
  const [anas, cleos] = await Promise.all([ana.connect(), cleo.connect()]);
  await say(anas, groupId, "Doors at eight");
  const page = await openPhone(server, { as: ben, path: `chats/${groupId}` });
  const message = (text: string) => log(page).getByText(text);
  await expect(message("Doors at eight")).toBeVisible();
  for (let count = 1; count <= 70; count++)
    await say(cleos, groupId, `Line ${count}. ${"la ".repeat((count % 7) * 30)}`);
  await expect(message("Line 70.")).toBeInViewport();

  await server.db.run(sql`UPDATE users SET under_review = true WHERE id = ${ben.id}`);
  await field(page, "Message").fill("Did not go");
  await button(page, "Send").click();
  await expect(button(page, "Retry")).toBeVisible();
  await server.db.run(sql`UPDATE users SET under_review = false`);
  await storedOffline(page, "Line 1.", "Line 70.");
  await page.reload();
  await expect(button(page, "Retry")).toBeInViewport();

  await page.goto("about:blank");
  await block(ben, cleo);
  await page.goto(`${server.url}/app/chats/${groupId}`);
  await expect(message("Doors at eight")).toBeInViewport();
  await expect(words(page, /^Line \d+/)).toHaveCount(0);
  await expect(button(page, "Retry")).toBeInViewport();
});

test("someone leaving a group keeps its reader in their place", async () => {
  const server = await testServer();
  const { ana, ben, cleo, groupId } = await addTrio(server);
  const bens = await ben.connect();
  for (let count = 1; count <= 55; count++) await say(bens, groupId, `Line ${count}`);
  const page = await phoneOf(server, ana, `chats/${groupId}`);
  await button(page, "Earlier messages").click();
  await expect(button(page, "Earlier messages")).toBeHidden();
  await bubble(page, "Line 2").scrollIntoViewIfNeeded();
  await expect(bubble(page, "Line 2")).toBeInViewport();

  const refetched = page.waitForResponse(/messages\?after/);
  await cleo.call(routes.leaveGroup, { params: { id: groupId } });
  await refetched;
  await say(bens, groupId, "Just us");
  await expect(button(page, "1 new message")).toBeVisible();
  await expect(bubble(page, "Line 2")).toBeInViewport();
  await button(page, "1 new message").click();
  await expect(bubble(page, "Cleo left the group")).toBeInViewport();
});

test("a long chat opens at its end, pages back, reads offline and outlives its event and its other member", async () => {
  const server = await testServer();
  const [{ ana, ben, cleo, chatId, groupId, eventId }, dev] = await Promise.all([
    addTrio(server),
    server.addMember({ displayName: LONG_NAME }),
  ]);
  const bens = await ben.connect();
  for (let count = 1; count <= 60; count++) await say(bens, chatId, `Line ${count}`);
  await say(await cleo.connect(), groupId, "Who is bringing gloves? It will be cold in the queue.");
  await matchUp(ana, dev, eventId);
  await server.db.run(sql`UPDATE events SET status = 'cancelled'`);
  const page = await phoneOf(server, ana, "matches");
  await expect(button(page, /^Front row, 1 unread/)).toBeVisible();
  await inspect(page, "inbox");

  await button(page, /^Ben, 60 unread/).click();
  await expect(bubble(page, "Line 60")).toBeInViewport();
  await expect(words(page, "This event has been cancelled")).toBeVisible();
  await say(bens, chatId, "Line 61");
  await expect(bubble(page, "Line 61")).toBeInViewport();
  await button(page, "Earlier messages").click();
  await expect(bubble(page, "Line 10")).toBeVisible();
  await say(bens, chatId, "Line 62");
  await expect(button(page, "1 new message")).toBeVisible();
  await inspect(page, "chat-new-below");
  const unread = async () => (await ana.call(routes.readConversation, { params: { id: chatId } })).unreadCount;
  expect(await unread()).toBe(1);
  await button(page, "1 new message").click();
  await expect(bubble(page, "Line 62")).toBeInViewport();
  await expect.poll(unread).toBe(0);
  await write(page, "Caught up");
  await expect(bubble(page, "Caught up")).toBeInViewport();
  await field(page, "Message").fill("A draft");

  await expect.poll(() => page.evaluate(() => localStorage.getItem("cache"))).toMatch(/"Line 1".*Line 59.*Caught up/);
  await page.route(
    (url) => !url.pathname.startsWith("/app"),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(words(page, "Offline")).toBeVisible();
  await expect(bubble(page, "Caught up")).toBeInViewport();
  await expect(field(page, "Message")).toHaveValue("A draft");
  await expect(button(page, "Send")).toBeDisabled();
  await inspect(page, "chat-offline");
  for (let count = 1; count <= 30; count++) await say(bens, chatId, `Missed ${count}`);
  await page.unrouteAll();
  await expect(button(page, "Send")).toBeEnabled();
  await expect(bubble(page, "Missed 30")).toBeInViewport();
  await expect.poll(unread).toBe(0);

  await ben.call(routes.deleteAccount);
  await expect(heading(page, "Deleted user")).toBeVisible();
  await expect(field(page, "Message")).toBeHidden();
  await inspect(page, "chat-deleted");

  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Settings" }).click();
  await button(page, /^Sign out/).click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/A draft|Line 5/);
});
