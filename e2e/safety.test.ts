import { routes } from "@meetup/contract";
import type { Page } from "@playwright/test";
import { test } from "vitest";
import { addCrowd } from "../server/testing/crowd";
import { mark, matchUp, wholeDeck } from "../server/testing/matching";
import { matchedPair, report, write } from "../server/testing/safety";
import { button, expect, field, heading, inspect, openPhone, testServer, words } from "./testing";

async function choose(page: Page, item: string, menu = "More") {
  await button(page, menu).click();
  await button(page, item).click();
}

async function agree(page: Page, question: string, yes: string) {
  await button(page.getByRole("dialog", { name: question }), yes).click();
}

async function sendReport(page: Page, reason: string) {
  await page.getByRole("radio", { name: reason }).click();
  await button(page, "Send report").click();
  await expect(heading(page, "Report sent")).toBeVisible();
}

test("acceptance 10: a blocked match vanishes from chats, cards and groups, and is in the Blocked list", async () => {
  const server = await testServer();
  const { ada, ben, eventId } = await matchedPair(server);
  const [cleo, otherEvent] = await Promise.all([server.addMember({ displayName: "Cleo" }), server.addEvent()]);
  await matchUp(ben, cleo, eventId);
  await ben.call(routes.createGroup, { body: { eventId, name: "Front row", memberIds: [ada.id, cleo.id] } });
  await Promise.all([mark(ada, otherEvent), mark(ben, otherEvent)]);
  const page = await openPhone(server, { as: ada, path: "matches" });
  await expect(button(page, /^Front row/)).toBeVisible();

  await button(page, "Ben, new match").click();
  await choose(page, "Block");
  await expect(heading(page, "Block Ben?")).toBeVisible();
  await inspect(page, "block-question");
  await agree(page, "Block Ben?", "Block");

  await expect(words(page, "You blocked Ben.")).toBeVisible();
  await expect(heading(page, "Matches and chats")).toBeVisible();
  await expect(button(page, /^(Ben|Front row)/)).toHaveCount(0);
  const dealt = page.waitForResponse(new RegExp(`[0-9]/events/${otherEvent}/people`));
  await page.goto(`${server.url}/app/events/${otherEvent}/people`);
  expect(await (await dealt).json()).toMatchObject({ items: [] });

  await page.goto(`${server.url}/app/settings`);
  await button(page, "Blocked").click();
  await expect(button(page, "Unblock Ben")).toBeVisible();
  await inspect(page, "blocked");
  await button(page, "Unblock Ben").click();
  await agree(page, "Unblock Ben?", "Unblock");
  await expect(heading(page, "Nobody is blocked")).toBeVisible();
  await inspect(page, "blocked-empty");
  expect((await ada.call(routes.listMatches)).items).toEqual([]);
});

test("acceptance 11: a harassment report survives a failed send, is open in the queue, and offers to block", async () => {
  const server = await testServer();
  const { ada, ben, moderator, conversationId } = await matchedPair(server);
  await write(ben, conversationId, "Something rude");
  const page = await openPhone(server, { as: ada, path: `chats/${conversationId}` });

  await choose(page, "Report");
  await expect(button(page, "Send report")).toBeDisabled();
  await page.getByRole("radio", { name: "Harassment" }).click();
  await field(page, "Note (optional)").fill("x".repeat(501));
  await expect(button(page, "Send report")).toBeDisabled();
  await expect(words(page, "The note can have at most 500 characters.")).toBeVisible();
  await field(page, "Note (optional)").fill("He will not stop.");
  await page.route("**/reports", (route) => route.fulfill({ status: 503 }), { times: 1 });
  await inspect(page, "report");
  await button(page, "Send report").click();
  await button(page, "Retry").click();
  await expect(heading(page, "Report sent")).toBeVisible();
  await inspect(page, "report-sent");
  await button(page, "Block Ben").click();
  await expect(words(page, "You blocked Ben.")).toBeVisible();

  const queue = await openPhone(server, { as: moderator, path: "moderation" });
  await button(queue, /^Ben.*Reported by Ada.*Harassment Open He will not stop/).click();
  await expect(words(queue, "Something rude")).toBeVisible();
});

test("a double tap on Send report does not skip the offer to block", async () => {
  const server = await testServer();
  const { ada, conversationId } = await matchedPair(server);
  const page = await openPhone(server, {
    as: ada,
    path: `chats/${conversationId}`,
    prepare: (page) => page.clock.install(),
  });
  await choose(page, "Report");
  await page.getByRole("radio", { name: "Harassment" }).click();
  await button(page, "Send report").hover();
  const tap = () => page.mouse.down().then(() => page.mouse.up());

  // The page's clock stands almost still between the taps, however slow the machine is.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await tap();
  await expect.poll(() => page.clock.runFor(1).then(() => heading(page, "Report sent").isVisible())).toBe(true);
  await tap();
  await page.clock.runFor(1000);
  await page.clock.resume();
  await expect(button(page, "Block Ben")).toBeVisible();

  // The same spot does leave, once it is a tap of its own.
  await tap();
  await expect(heading(page, "Report sent")).toBeHidden();
});

test("a card and a group member's profile can be reported and blocked; past the limit, underage goes as other", async () => {
  const server = await testServer();
  const { ada, ben, moderator, eventId } = await matchedPair(server);
  const [cleo, dev] = await Promise.all([
    server.addMember({ displayName: "Cleo" }),
    server.addMember({ displayName: "Dev" }),
  ]);
  await Promise.all([matchUp(ada, cleo, eventId), mark(dev, eventId)]);
  const group = await ada.call(routes.createGroup, { body: { eventId, name: "Trio", memberIds: [ben.id, cleo.id] } });
  await write(cleo, group.id, "Buy my tickets");
  const elsewhere = await server.addEvent();
  const [others] = await Promise.all([addCrowd(server, elsewhere, 2), mark(ada, elsewhere)]);
  const page = await openPhone(server, { as: ada, path: `events/${eventId}/people` });

  await expect(heading(page, /^Dev/)).toBeVisible();
  await choose(page, "Report");
  await sendReport(page, "Fake profile");
  await button(page, "Not now").click();
  await choose(page, "Block");
  await agree(page, "Block Dev?", "Block");
  await expect(heading(page, /^Dev/)).toBeHidden();

  await page.goto(`${server.url}/app/chats/${group.id}`);
  await button(page, "Group members").click();
  await choose(page, "View profile", "More for Cleo");
  await expect(heading(page, "Profile")).toBeVisible();
  await choose(page, "Report");
  await Promise.all(others.map((other) => report(ada, other, { reason: "underage" })));
  await page.getByRole("radio", { name: "Underage" }).click();
  await button(page, "Send report").click();
  await expect(words(page, "You can report at most 2 people a day as underage.")).toBeVisible();
  await inspect(page, "report-as-other");
  await agree(page, "Send it as “Other”?", "Send as Other");
  await button(page, "Not now").click();
  await button(page, "Back").click();
  await choose(page, "Block", "More for Cleo");
  await agree(page, "Block Cleo?", "Block");
  await expect(words(page, "You blocked Cleo.")).toBeVisible();
  await expect(words(page, "Buy my tickets")).toHaveCount(0);

  expect((await moderator.call(routes.listReports)).items).toMatchObject([
    { reason: "underage" },
    { reason: "underage" },
    { targetId: dev.id, reason: "fake_profile", evidence: [] },
    { targetId: cleo.id, reason: "other", note: "May be underage.", evidence: [{ text: "Buy my tickets" }] },
  ]);
});

test("an unmatch offers to block, and the other can still report and block him after he deletes his account", async () => {
  const server = await testServer();
  const { ada, ben, moderator, conversationId } = await matchedPair(server);
  const bensPhone = await openPhone(server, { as: ben, path: `chats/${conversationId}` });
  await choose(bensPhone, "Unmatch");
  await agree(bensPhone, "Unmatch Ada?", "Unmatch");
  await agree(bensPhone, "Block Ada too?", "Block");
  await expect(words(bensPhone, "You blocked Ada.")).toBeVisible();
  await ben.call(routes.deleteAccount);

  const page = await openPhone(server, { as: ada, path: "settings" });
  await button(page, "Safety tips").click();
  await expect(heading(page, "Meet in public")).toBeVisible();
  await inspect(page, "safety-tips");
  await button(page, "Back").click();
  await button(page, "Report a past match").click();
  await expect(heading(page, "Ben")).toBeVisible();
  await expect(words(page, "Jazz Night")).toBeVisible();
  await inspect(page, "past-matches");
  await button(page, "Report Ben").click();
  await page.context().setOffline(true);
  await page.getByRole("radio", { name: "Other" }).click();
  await expect(button(page, "Send report")).toBeDisabled();
  await page.context().setOffline(false);
  await sendReport(page, "Other");

  await button(page, "Not now").click();
  await button(page, "Block Ben").click();
  await agree(page, "Block Ben?", "Block");
  await expect(button(page, "Blocked Ben")).toBeDisabled();
  expect((await moderator.call(routes.listReports)).items).toMatchObject([{ targetId: null, conversationId }]);
});

test("a member who has seen the day's people is told so plainly", async () => {
  const server = await testServer();
  const { ada, eventId } = await matchedPair(server);
  await addCrowd(server, eventId, 600);
  await wholeDeck(ada, eventId);
  const another = await server.addEvent();
  await Promise.all([addCrowd(server, another, 1), mark(ada, another)]);

  const page = await openPhone(server, { as: ada, path: `events/${another}/people` });

  await expect(heading(page, "That is all for today")).toBeVisible();
  await expect(words(page, "600 new people a day")).toBeVisible();
  await inspect(page, "people-limit");
});
