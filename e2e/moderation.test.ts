import { routes } from "@meetup/contract";
import type { Page } from "@playwright/test";
import { test } from "vitest";
import { mark } from "../server/testing/matching";
import { act, matchedPair, report, write } from "../server/testing/safety";
import { button, expect, field, heading, inspect, openPhone, testServer, words } from "./testing";

async function agree(page: Page, action: string, yes = action) {
  await button(page, action).click();
  await button(page.getByRole("dialog"), yes).click();
}

test("a moderator removes content, suspends from the queue, and lifts the suspension", async () => {
  const server = await testServer();
  const { ada, ben, moderator, eventId, conversationId } = await matchedPair(server);
  const longNamed = await server.addMember({ displayName: "Wolfeschlegelsteinhausenberger" });
  await mark(longNamed, eventId);
  await write(ben, conversationId, "Something rude");
  await write(ada, conversationId, "Please stop");
  await act(moderator, await report(longNamed, ben, { reason: "spam", note: "Sells tickets." }), { action: "warn" });
  await report(ada, ben, {
    conversationId,
    note: "He kept writing after I asked him to stop, on three days in a row.",
  });
  await report(ada, longNamed, { reason: "underage" });

  const page = await openPhone(server, { as: moderator, path: "settings" });
  await button(page, "Moderation queue").click();
  await expect(button(page, /Reported by Ada/)).toHaveText([/Wolfe.*Underage/, /Ben.*Harassment/]);
  await inspect(page, "queue");
  await button(page, /^Ben/).click();
  await expect(words(page, "Something rude")).toBeVisible();
  await expect(words(page, /Spam.*Actioned: warn/)).toBeVisible();
  await expect(page.getByRole("img", { name: "photo 1" })).toHaveJSProperty("naturalWidth", 60);
  await inspect(page, "review");
  await words(page, "Sells tickets.").scrollIntoViewIfNeeded();
  await inspect(page, "review-end");

  await agree(page, "Remove message", "Remove");
  await expect(words(page, /Ben.*Removed/)).toBeVisible();
  await agree(page, "Remove bio", "Remove");
  await expect(button(page, "Remove bio")).toBeHidden();
  await agree(page, "Remove photo 1", "Remove");
  await expect(button(page, "Remove photo 1")).toBeHidden();

  const bensPhone = await openPhone(server, { as: ben, path: "settings" });
  await expect(heading(bensPhone, "A warning from a moderator")).toBeVisible();
  await button(bensPhone, "I understand").click();
  for (const what of ["your message", "your bio", "one of your photos"]) {
    await expect(heading(bensPhone, `A moderator removed ${what}`)).toBeVisible();
    if (what === "your bio") await inspect(bensPhone, "removal");
    await button(bensPhone, "I understand").click();
  }
  await expect.poll(() => ben.call(routes.readAccount)).toMatchObject({ warnings: [], removals: [] });
  await agree(page, "Suspend");
  await expect(heading(bensPhone, "This account is suspended")).toBeVisible();

  await button(page, /^Wolfe/).click();
  await agree(page, "Hide");
  await expect(heading(page, "No open reports")).toBeVisible();
  await button(page, "Dismiss message").click();
  await inspect(page, "queue-empty");
  await button(page, "Back").click();
  await button(page, "Hidden and suspended").click();
  await expect(button(page, "Reinstate Ben")).toBeVisible();
  await inspect(page, "restrictions");
  await button(page, "See report Ben").click();
  await expect(words(page, "Please stop")).toBeVisible();
  await button(page, "Back").click();
  await agree(page, "Reinstate Ben", "Reinstate");
  await expect(button(page, "Reinstate Ben")).toBeHidden();
  expect((await moderator.call(routes.listRestrictions)).items).toMatchObject([{ userId: longNamed.id }]);
});

test("a moderator finds a closed report with its copy and earlier messages, and removes a new photo", async () => {
  const server = await testServer();
  const { ada, ben, moderator, conversationId } = await matchedPair(server);
  const [threat] = await write(ben, conversationId, "A threat", "An older insult", ...Array<string>(50).fill("Hello?"));
  const body = { targetId: ben.id, reason: "harassment", conversationId, messageIds: [threat!] } as const;
  await act(moderator, (await ada.call(routes.report, { body })).id, { action: "warn" });
  await ben.call(routes.changeProfile, { body: { bio: "Harmless." } });

  const page = await openPhone(server, { as: moderator, path: "settings" });
  await button(page, "Closed reports").click();
  await field(page, "Search reports").fill("nobody");
  await expect(heading(page, "No such report")).toBeVisible();
  await field(page, "Search reports").fill("ben");
  await expect(button(page, /^Ben.*Actioned: warn/)).toBeVisible();
  await inspect(page, "closed-reports");
  await button(page, /^Ben/).click();
  await expect(words(page, "Picked by the reporter")).toBeVisible();
  await inspect(page, "review-picked");
  await button(page, "Show 1 earlier message").click();
  await expect(words(page, "An older insult")).toBeVisible();
  await words(page, "Plays the tuba.").scrollIntoViewIfNeeded();
  await inspect(page, "review-copy");
  await agree(page, "Hide");
  await expect(button(page, /^Ben.*Member hidden/)).toBeVisible();

  await button(page, "Back").click();
  await button(page, "New photos").click();
  await expect(page.getByRole("img", { name: "photo of Ada" })).toHaveJSProperty("naturalWidth", 60);
  await inspect(page, "new-photos");
  await agree(page, "Remove photo of Ada", "Remove");
  await expect(button(page, "Remove photo of Ada")).toBeHidden();
  expect((await ada.call(routes.readAccount)).removals).toMatchObject([{ kind: "photo" }]);
});

test("a member is told at once of a warning, a review and a removed photo, and has no queue", async () => {
  const server = await testServer();
  const { ada, ben, moderator } = await matchedPair(server);
  const page = await openPhone(server, { as: ben, path: "settings" });
  await expect(button(page, "Safety tips")).toBeVisible();
  await expect(button(page, "Moderation queue")).toBeHidden();

  const reportId = await report(ada, ben);
  await act(moderator, reportId, { action: "warn" });
  const warning = heading(page, "A warning from a moderator");
  await expect(warning).toBeVisible();
  await inspect(page, "warning");
  await page.keyboard.press("Escape");
  await expect(warning).toBeVisible();
  await page.reload();
  await button(page, "I understand").click();
  await expect.poll(async () => (await ben.call(routes.readAccount)).warnings).toEqual([]);

  await act(moderator, reportId, { action: "remove_photo", photoId: ben.profile.photoIds[0]! });
  await expect(heading(page, "A moderator removed one of your photos")).toBeVisible();
  await button(page, "I understand").click();
  const underage = await report(ada, ben, { reason: "underage" });
  await expect(words(page, "Your account is under review")).toBeVisible();
  await expect(warning).toBeHidden();
  await inspect(page, "account-notices");
  await act(moderator, underage, { action: "dismiss" });
  await expect(words(page, "Your account is under review")).toBeHidden();
  await button(page, "Add a photo").click();
  await expect(heading(page, "Edit profile")).toBeVisible();

  await page.goto(`${server.url}/app/moderation`);
  await expect(words(page, "This is for moderators only.")).toBeVisible();
});
