import { routes } from "@meetup/contract";
import { test } from "vitest";
import { typeScale } from "../mobile/src/constants/tokens";
import { decide, mark } from "../server/testing/matching";
import { button, expect, field, heading, inspect, openPhone, testServer, words } from "./testing";
import { enlargeText, TEXT_SCALE } from "./testing/largeText";

test("at twice the text size, a member gets from the list to a match and a message", async () => {
  const server = await testServer();
  const eventId = await server.addEvent({ title: "Late Night Jazz at the Old Power Station" });
  const [ada, ben] = await Promise.all(
    ["Ada", "Benedict"].map((displayName) => server.addMember({ displayName, bio: "Front row or nothing." })),
  );
  await ada.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
  await mark(ben, eventId);
  const page = await openPhone(server, { as: ada, prepare: enlargeText });

  await expect(heading(page, "Events")).toHaveCSS("font-size", `${typeScale.title.fontSize * TEXT_SCALE}px`);
  await expect(button(page, /Late Night Jazz/)).toBeVisible();
  await inspect(page, "large-events");
  await button(page, /Late Night Jazz/).click();
  await page.getByRole("checkbox", { name: "Interested" }).click();
  await button(page, "Mark as Interested").click();
  await expect(button(page, "People going")).toBeEnabled();
  await inspect(page, "large-event");
  await decide(ben, "like", ada, eventId);
  await button(page, "People going").click();
  await expect(button(page, "Like")).toBeVisible();
  await inspect(page, "large-people");
  await button(page, "Like").click();
  await expect(button(page, "Send message")).toBeVisible();
  await inspect(page, "large-match");
  await button(page, "Send message").click();
  await field(page, "Message").fill("See you by the stage");
  await button(page, "Send").click();
  await expect(words(page, "See you by the stage")).toBeVisible();
  await inspect(page, "large-chat");

  for (const [path, title] of [
    ["matches", /^Matches/],
    ["settings", "Settings"],
    ["profile", "Edit profile"],
  ] as const) {
    await page.goto(`${server.url}/app/${path}`);
    await expect(heading(page, title)).toBeVisible();
    await inspect(page, `large-${path}`);
  }
});
