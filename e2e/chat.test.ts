import { routes } from "@meetup/contract";
import type { Page, WebSocketRoute } from "@playwright/test";
import { test } from "vitest";
import { sql } from "../server/src/infrastructure/database";
import { DAY } from "../server/src/infrastructure/time";
import { addPair, say, wholeHistory } from "../server/testing/chats";
import { matchUp } from "../server/testing/matching";
import { act, addModerator } from "../server/testing/safety";
import { button, expect, field, heading, inspect, testServer, words } from "./testing";
import { bubble, log, LONG_NAME, phoneOf, write } from "./testing/chats";

async function choose(page: Page, item: string) {
  await button(page, "More").click();
  await page.getByRole("dialog").getByRole("button", { name: item }).click();
}

test("a message reaches the other browser with a push, unless the toggle is off, and unmatching closes the chat", async () => {
  const server = await testServer();
  const { ana, ben, chatId } = await addPair(server);
  const [anas, bens] = await Promise.all([phoneOf(server, ana, "matches"), phoneOf(server, ben, "matches")]);
  await button(anas, "Ben, new match").click();
  await expect(words(anas, "Meet in public")).toBeVisible();
  await inspect(anas, "chat-new");

  await write(anas, "Hi");
  await expect(bens.getByRole("alert")).toContainText("Ana: Hi");
  await button(bens, "Dismiss message").click();
  await expect(button(bens, /^Ana, 1 unread, Jazz Night, Hi, \d\d:\d\d$/)).toBeVisible();

  await bens.getByRole("tab", { name: "Settings" }).click();
  await bens.getByRole("switch", { name: "New message" }).click();
  await expect(bens.getByRole("switch", { name: "New message" })).not.toBeChecked();
  await inspect(bens, "settings-notifications");
  await bens.getByRole("tab", { name: "Matches" }).click();
  await write(anas, "<b>Still there?</b>");
  await button(bens, /^Ana, 2 unread/).click();
  await expect(bubble(bens, "<b>Still there?</b>")).toBeVisible();
  expect(await bens.getByRole("alert").count()).toBe(0);

  await field(bens, "Message").fill("Yes");
  await field(bens, "Message").press("Enter");
  await expect(bubble(anas, "Yes")).toBeVisible();
  expect(await anas.getByRole("alert").count()).toBe(0);
  await expect.poll(async () => (await ben.call(routes.listConversations)).items[0]?.unreadCount).toBe(0);

  await choose(anas, "Unmatch");
  await anas.getByRole("dialog", { name: "Unmatch Ben?" }).getByRole("button", { name: "Unmatch" }).click();
  await button(anas, "Not now").click();
  await expect(heading(anas, "No matches yet")).toBeVisible();
  await inspect(anas, "inbox-empty");
  await expect(heading(bens, "This chat is closed")).toBeVisible();
  await inspect(bens, "chat-closed");
  await button(bens, "Go to your chats").click();
  await expect(heading(bens, "No matches yet")).toBeVisible();
  expect(await ben.refused(routes.readConversation, { params: { id: chatId } })).toMatchObject({ status: 409 });
});

test("three browsers talk in a group, where a block hides two from each other and one leaves", async () => {
  const server = await testServer();
  const [{ ana, ben, eventId }, cleo] = await Promise.all([
    addPair(server),
    server.addMember({ displayName: LONG_NAME }),
  ]);
  await matchUp(ana, cleo, eventId);
  const [anas, bens, cleos] = await Promise.all([
    phoneOf(server, ana, `events/${eventId}`),
    phoneOf(server, ben, "matches"),
    phoneOf(server, cleo, "matches"),
  ]);

  await button(anas, "Create group chat").click();
  await anas.getByRole("checkbox", { name: /^Ben/ }).click();
  await button(anas, "Create group").click();
  await expect(words(anas, "Choose 2 to 9 people.")).toBeVisible();
  await expect(words(anas, "The group's name cannot be empty.")).toBeVisible();
  await inspect(anas, "group-new");
  await field(anas, "Group name").fill("Front row");
  await anas.getByRole("checkbox", { name: LONG_NAME }).click();
  await button(anas, "Create group").click();
  await expect(heading(anas, "Front row")).toBeVisible();
  await expect(bens.getByRole("alert")).toContainText("Ana added you to this group");
  for (const page of [bens, cleos]) {
    await button(page, "Dismiss message").click();
    await button(page, /^Front row, 1 unread, 3 members, Ana added you/).click();
  }
  await write(anas, "Doors at eight");
  await write(cleos, `See you there: https://example.org/${"long".repeat(20)}`);
  for (const page of [anas, bens, cleos])
    await expect(log(page).getByText(/Doors at eight|See you there/)).toHaveCount(2);
  await inspect(bens, "group-chat");

  await choose(bens, "Members");
  await expect(button(bens, "More for Ana")).toBeVisible();
  await expect(words(bens, /^You$/)).toBeVisible();
  await inspect(bens, "group-members");
  await button(bens, `More for ${LONG_NAME}`).click();
  await button(bens, "Block").click();
  await bens
    .getByRole("dialog", { name: /^Block/ })
    .getByRole("button", { name: "Block" })
    .click();
  await expect(words(bens, "Someone you blocked is in this group")).toBeVisible();
  await expect(log(bens).getByText("See you there")).toBeHidden();
  await button(bens, "Dismiss message").click();
  await inspect(bens, "group-blocked");

  await button(bens, "Leave group").click();
  await button(bens, "Leave").click();
  await expect(button(bens, "Ana, new match")).toBeVisible();
  await expect(button(bens, /^Front row/)).toBeHidden();
  await expect(bubble(anas, "Ben left the group")).toBeVisible();
  await inspect(anas, "group-left");
  await choose(anas, "Members");
  await expect(button(anas, /^More for/)).toHaveCount(1);
});

test("on a bad signal nothing is lost or shown twice, even once the token has expired", async () => {
  const server = await testServer();
  const { ana, ben, chatId } = await addPair(server);
  const bens = await ben.connect();
  await say(bens, chatId, "First");
  let current: WebSocketRoute | undefined;
  let deaf = false;
  const page = await phoneOf(server, ana, `chats/${chatId}`, (phone) =>
    phone.routeWebSocket(/socket/, (route) => {
      current = route;
      route.connectToServer().onMessage((frame) => deaf || route.send(frame));
    }),
  );
  await expect(bubble(page, "First")).toBeVisible();

  deaf = true;
  await write(page, "Is this on?");
  await expect.poll(() => wholeHistory(ben, chatId)).toHaveLength(2);
  await say(bens, chatId, "Missed");
  await expect(bubble(page, "Sending…")).toBeVisible();
  await server.passTime(DAY, { expireSessions: true });
  deaf = false;
  await current!.close();

  await expect(bubble(page, "Missed")).toBeVisible();
  await expect(bubble(page, "Sending…")).toBeHidden();
  await expect(bubble(page, "Is this on?")).toHaveCount(1);
  await write(page, "Back");
  await expect
    .poll(() => server.db.many(sql`SELECT text FROM messages ORDER BY position`))
    .toEqual(["First", "Is this on?", "Missed", "Back"].map((text) => ({ text })));
});

test("a refused message keeps its text and can be retried, and bad text is named beside the input", async () => {
  const server = await testServer();
  const { ana, ben, chatId } = await addPair(server);
  const page = await phoneOf(server, ana, `chats/${chatId}`);
  await write(page, "   ");
  await expect(words(page, "A message cannot be empty.")).toBeVisible();
  await write(page, "word ".repeat(401));
  await expect(words(page, "A message can have at most 2000 characters.")).toBeVisible();
  await expect(field(page, "Message")).toHaveValue("word ".repeat(401));
  await inspect(page, "chat-too-long");

  await server.db.run(sql`UPDATE users SET under_review = true WHERE id = ${ana.id}`);
  await write(page, "Hello");
  await expect(words(page, "You cannot chat while your profile is hidden")).toBeVisible();
  await inspect(page, "chat-failed");
  await server.db.run(sql`UPDATE users SET under_review = false`);
  await page.reload();
  await button(page, "Retry").click();

  await expect.poll(() => wholeHistory(ben, chatId)).toMatchObject([{ text: "Hello" }]);
  await expect(button(page, "Retry")).toBeHidden();
  await expect(bubble(page, "Hello")).toHaveCount(1);
});

test("a stuck message marks its chat's row, an offensive one is folded, and a paused chat comes back by itself", async () => {
  const server = await testServer();
  const [{ ana, ben, chatId }, moderator] = await Promise.all([addPair(server), addModerator(server)]);
  let cut = false;
  let current: WebSocketRoute | undefined;
  const page = await phoneOf(server, ana, "matches", (phone) =>
    phone.routeWebSocket(/socket/, (route) => {
      current = route;
      const toServer = route.connectToServer();
      route.onMessage((frame) => {
        const { type, data } = JSON.parse(String(frame));
        if (!cut || type !== "message:send") return toServer.send(frame);
        route.send(
          JSON.stringify({ type: "error", data: { code: "unavailable", message: "", clientId: data.clientId } }),
        );
      });
    }),
  );
  await button(page, "Ben, new match").click();
  cut = true;
  await field(page, "Message").fill("First");
  await button(page, "Send").dblclick();
  await write(page, "Second");
  await expect(bubble(page, "Not sent yet. Trying again…")).toBeVisible();
  await expect(words(page, "cannot be empty")).toBeHidden();
  await inspect(page, "chat-stuck");
  await button(page, "Back").click();
  await expect(button(page, /^Ben, .*Not sent: First/)).toBeVisible();
  await inspect(page, "inbox-stuck");
  cut = false;
  await current!.close();
  await button(page, /^Ben, .*You: Second/).click();
  expect(await wholeHistory(ben, chatId)).toMatchObject([{ text: "First" }, { text: "Second" }]);

  await say(await ben.connect(), chatId, "Fuck you");
  await expect(bubble(page, "This message may be offensive")).toBeVisible();
  await expect(page.getByText("Fuck you")).toHaveCount(0);
  await inspect(page, "chat-folded");
  await button(page, "Show message").click();
  await expect(bubble(page, "Fuck you")).toBeVisible();
  await button(page, "Report").click();
  await expect(heading(page, "Report Ben")).toBeVisible();
  await button(page, "Back").click();

  const { id: messageId } = await say(await ben.connect(), chatId, "I am 16");
  await choose(page, "Flag a message");
  await expect(words(page, "Tap Report under the message")).toBeVisible();
  await expect(button(page, "Report")).toHaveCount(2);
  await inspect(page, "chat-picking");
  await bubble(page, "I am 16").locator("../..").getByRole("button", { name: "Report" }).click();
  await page.getByRole("radio", { name: /^Underage/ }).click();
  const filed = page.waitForResponse("**/reports");
  await button(page, "Send report").click();
  expect((await filed).request().postDataJSON()).toMatchObject({ messageIds: [messageId] });
  const { id: reportId } = await (await filed).json();
  await button(page, "Not now").click();
  await expect(heading(page, "This chat is not available")).toBeVisible();
  await inspect(page, "chat-paused");
  await act(moderator, reportId, { action: "dismiss" });
  await expect(bubble(page, "Second")).toBeVisible();
});
