import { routes } from "@meetup/contract";
import type { Page } from "@playwright/test";
import { onTestFinished, test } from "vitest";
import { OPENING, prepareCity } from "../server/testing/city";
import {
  button,
  expect,
  field,
  fillProfile,
  giveBirthDate,
  heading,
  inspect,
  openPhone,
  signUp,
  words,
} from "./testing";
import { checkbox } from "./testing/events";

const IN_AMERICA = {
  locale: "en-US",
  timezoneId: "America/New_York",
  permissions: ["clipboard-read", "clipboard-write"],
  prepare: (page: Page) => page.clock.setSystemTime(OPENING),
};

const picks = (page: Page) => page.getByTestId("pick");
const tiles = (page: Page) => page.getByTestId("event-tile").filter({ visible: true });

async function markAndOpenDeck(page: Page) {
  await checkbox(page, "Interested").click();
  await button(page, "Mark as Interested").click();
  await button(page, "People going").click();
}

test("members who follow the screens meet each other, and a shared link leads a visitor to their deck", async () => {
  const city = await prepareCity(1);
  const server = await city.open();
  onTestFinished(server.stop);
  async function newMember(displayName: string, tags: string[]) {
    const member = await server.addMember({ displayName, tags });
    await member.call(routes.saveLocation, { body: { mode: "city", cityId: city.cityId } });
    return openPhone(server, { as: member, ...IN_AMERICA });
  }

  const ada = await newMember("Ada", ["folk", "books", "wine"]);
  await expect(picks(ada)).toHaveCount(10);
  await expect(button(ada, "16 mi")).toBeVisible();
  await inspect(ada, "city-events");
  await button(ada, "Choose a day").click();
  await expect(heading(ada, "Choose a day")).toBeVisible();
  await inspect(ada, "city-month");
  await checkbox(ada, "Friday, August 28").last().click();
  await expect(heading(ada, "Choose a day")).toBeHidden();
  await checkbox(ada, "Evenings").click();
  await expect(tiles(ada).first()).toContainText(/Fri, Aug 28 · 5:\d\d PM/);
  await inspect(ada, "city-friday");
  await picks(ada).first().click();
  await inspect(ada, "city-event");
  await markAndOpenDeck(ada);
  await expect(heading(ada, "You are the first here")).toBeVisible();
  await expect(tiles(ada).first()).toBeVisible();
  await inspect(ada, "city-first");
  await button(ada, "Share").click();
  await expect(words(ada, "Link copied.")).toBeVisible();
  const [sentence, link] = (await ada.evaluate(() => navigator.clipboard.readText())).split("\n");
  expect(sentence).toMatch(/^Want to come to .+ on Friday, August 28, \d+:\d\d PM\?$/);

  // Other tastes, and no filter.
  const ben = await newMember("Ben", ["hiking", "comedy", "dogs"]);
  await picks(ben).first().click();
  await markAndOpenDeck(ben);
  await expect(words(ben, /^Ada, \d+/)).toBeVisible();
  await button(ben, "Pass").click();
  await expect(heading(ben, "You have seen everyone")).toBeVisible();
  await tiles(ben).first().click();
  await expect(heading(ben, "You are the first here")).toBeVisible();

  const visitor = await openPhone(server, IN_AMERICA);
  await visitor.goto(`${server.url}/city/${city.cityId}`);
  await inspect(visitor, "page-city");
  await visitor.goto(link);
  const title = await visitor.getByRole("heading", { level: 1 }).innerText();
  await inspect(visitor, "page-event");
  await visitor.getByRole("link", { name: "Join and see who is going" }).click();
  await expect(words(visitor, title)).toBeVisible();
  await inspect(visitor, "welcome-invited");
  await signUp(visitor, "cleo@example.org", server.mailbox.codeFor);
  await expect(visitor.getByRole("textbox").first().and(field(visitor, "Month"))).toBeVisible();
  await giveBirthDate(visitor, 3, 4, 1995);
  await expect(words(visitor, "April 3, 1995")).toBeVisible();
  await button(visitor, "Yes, I am 31").click();
  await fillProfile(visitor, "Cleo");
  await button(visitor, "Save profile").click();
  await button(visitor, "Keep location off").click();
  await expect(heading(visitor, title)).toBeVisible();
  await server.passTime(1000);
  await markAndOpenDeck(visitor);
  await expect(words(visitor, /^(Ada|Ben), \d+/).first()).toBeVisible();

  await button(ada, "Back").click();
  await button(ada, "Back").click();
  await button(ada, /^Your events/).click();
  await expect(tiles(ada)).toContainText("1 new person");
  await inspect(ada, "city-own-events");
}, 300_000);
