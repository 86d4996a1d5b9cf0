import { routes } from "@meetup/contract";
import type { Page } from "@playwright/test";
import { test } from "vitest";
import { importNow, importScene, record } from "../server/testing/importing";
import { plainPicture } from "../server/testing/members";
import { addModerator } from "../server/testing/safety";
import { button, expect, field, heading, inspect, openPhone, words } from "./testing";

const NOWHERE = { lat: undefined, lng: undefined };
const on = (day: number, title: string, more = {}) =>
  record({ providerId: `${title} ${day}`, title, startsAt: `2030-06-${day}T20:00`, ...more });

const CLUB = [
  on(10, "Brass Band", { startsAt: "2030-06-10T08:00" }),
  on(11, "Marlow Quartet"),
  on(12, "Sales Seminar Party"),
  on(13, "Toddler Rhyme Time", { venueName: "Reading Room", lat: 52.55 }),
  on(14, "Barn Dance", { venueName: "Old Mill", ...NOWHERE }),
  on(15, "Harvest Supper", { venueName: "Kornhaus", ...NOWHERE }),
];
const GUIDE = [on(11, "Marlow Quartet", { startsAt: "2030-06-11T22:00" })];

const back = (page: Page) => button(page, "Back").click();
const agree = (page: Page, yes: string) => button(page.getByRole("dialog"), yes).click();
const radio = (page: Page, group: string, name: string) =>
  page.getByRole("radiogroup", { name: group }).getByRole("radio", { name, exact: true });

test(
  "a moderator does each desk job on a phone, it outlives an import, and a member sees it",
  { timeout: 300_000 },
  async () => {
    const { server, feeds, member, sync, list, mark } = await importScene();
    await sync("club", CLUB);
    await sync("guide", GUIDE);
    await importNow(server, feeds.entryOf("dead"));
    const staff = await addModerator(server);
    await staff.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
    const [brass, , lateQuartet, seminar] = await list();
    await Promise.all([mark(brass.id), mark(lateQuartet.id)]);
    const prepare = (page: Page) => page.clock.setSystemTime(server.services.clock());

    const phone = await openPhone(server, { as: member, path: `events/${seminar.id}`, prepare });
    await button(phone, "Flag this event").click();
    await expect(button(phone, "Manage event")).toBeHidden();
    await phone.getByRole("radio", { name: "It does not belong here" }).click();
    await field(phone, "Note (optional)").fill("It is a sales pitch.");
    await inspect(phone, "desk-flag");
    await button(phone, "Send").click();
    await expect(words(phone, /Our team will take a look/)).toBeVisible();
    await server.runJob("review-events");

    const desk = await openPhone(server, { as: staff, path: "settings", prepare });
    await button(desk, "Events to check").click();
    await expect(words(desk, /^(Odd time|Likely double|Flagged)$/)).toHaveText([
      "Odd time",
      "Likely double",
      "Flagged",
    ]);
    await inspect(desk, "desk-queue");

    // Correcting, with a slip, a second moderator, and a correction that is dropped again.
    await button(desk, "Correct").click();
    await field(desk, "Start time").fill("late");
    await field(desk, "Title").fill("Big Brass Band");
    await button(desk, "Save corrections").click();
    await expect(words(desk, /Write it like/)).toBeVisible();
    await field(desk, "Start time").fill("8pm");
    await staff.call(routes.correctEvent, { params: brass, body: { title: "Brass Banned", organiser: "Nobody" } });
    await button(desk, "Save corrections").click();
    await expect(words(desk, /Another moderator has just changed this/)).toBeVisible();
    await expect(words(desk, "Staff: Brass Banned")).toBeVisible();
    await expect(words(desk, /club: Mon 10 Jun 2030 · 08:00/)).toBeVisible();
    await inspect(desk, "desk-correct");
    await button(desk, "Drop the corrected organiser").click();
    await expect(field(desk, "Organiser")).toHaveValue("");
    await button(desk, "Save corrections").click();

    // Merging from the queue, undoing it, and merging by search.
    await button(desk, "Merge").click();
    await expect(button(desk, "Merge, and keep these details")).toHaveCount(2);
    await inspect(desk, "desk-merge");
    await button(desk, "Merge, and keep these details").first().click();
    await expect(words(desk, /^(Odd time|Likely double|Flagged)$/)).toHaveText(["Flagged"]);

    // Holding a show from a member's flag.
    await expect(words(desk, /It is a sales pitch/)).toBeVisible();
    await button(desk, "Open").click();
    await radio(desk, "Every date of this show", "Hold").click();
    await agree(desk, "Hold all");
    await expect(words(desk, "Staff hold this show.")).toBeVisible();
    await inspect(desk, "desk-event");
    await back(desk);
    await expect(heading(desk, "Nothing to check")).toBeVisible();
    await back(desk);

    await button(desk, "Held events").click();
    await expect(button(desk, /Sales Seminar Party.*Staff hold this show/s)).toBeVisible();
    await inspect(desk, "desk-held");
    await button(desk, /^Toddler Rhyme Time/).click();
    await radio(desk, "This date", "List").click();
    await expect(words(desk, "As members see it")).toBeVisible();
    await back(desk);
    await back(desk);

    await button(desk, "Venues").click();
    await expect(button(desk, /No exact place/)).toHaveCount(2);
    await inspect(desk, "desk-venues");
    await button(desk, /^Old Mill/).click();
    await field(desk, "Or choose its town").fill("Potsdam");
    await button(desk, /^Potsdam/)
      .first()
      .click();
    await expect(words(desk, /Placed by staff somewhere in Potsdam/)).toBeVisible();
    await field(desk, "Coordinates").fill("by the river");
    await button(desk, "Place it here").click();
    await expect(words(desk, /Paste two numbers/)).toBeVisible();
    await field(desk, "Coordinates").fill("52.47, 13.35");
    await button(desk, "Place it here").click();
    await button(desk, "Join another spelling").click();
    await button(desk, /^Kornhaus/).click();
    await agree(desk, "Join them");
    await expect(words(desk, /2 listed events.*52\.47, 13\.35/s)).toBeVisible();
    await inspect(desk, "desk-venue");
    await back(desk);
    await back(desk);

    await button(desk, "Sources").click();
    await expect(button(desk, /listed/)).toHaveText([/^dead.*Failing/s, /^club.*Last success/s, /^guide/]);
    await button(desk, /^guide/).click();
    await expect(radio(desk, "Everything from guide", "Automatic")).toBeChecked();
    await inspect(desk, "desk-sources");
    await back(desk);

    await button(desk, "Figures").click();
    await radio(desk, "By week", "Marks").click();
    await expect(heading(desk, "Marks: 2 in all")).toBeVisible();
    await inspect(desk, "desk-figures");
    await back(desk);

    await button(desk, "Add an event").click();
    await field(desk, "Title").fill("Lantern Walk");
    await button(desk, "Add event").click();
    await expect(words(desk, "The start cannot be empty.")).toBeVisible();
    await expect(words(desk, "Not saved. Check the start, category.")).toBeVisible();
    await inspect(desk, "desk-add");
    await field(desk, "Start date").fill("2030-06-16");
    await field(desk, "Start time").fill("21:00");
    await field(desk, "Venue").fill("Old Mill");
    await radio(desk, "Category", "Community").click();
    const [chooser] = await Promise.all([desk.waitForEvent("filechooser"), button(desk, "Choose a poster").click()]);
    await chooser.setFiles({
      name: "poster.png",
      mimeType: "image/png",
      buffer: await plainPicture().png().toBuffer(),
    });
    await expect(desk.getByRole("img", { name: "The new poster" })).toBeVisible();
    await desk.getByRole("switch", { name: /Feature it/ }).click();
    await button(desk, "Add event").click();
    await expect(heading(desk, "Lantern Walk")).toBeVisible();
    await inspect(desk, "desk-added");

    // From the event's own screen: undoing the merge, and merging again by search.
    await desk.goto(`${server.url}/app/events/${lateQuartet.id}`);
    await button(desk, "Manage event").click();
    await button(desk, "Undo this merge").click();
    await agree(desk, "Undo merge");
    await expect(button(desk, "Undo this merge")).toBeHidden();
    expect((await list()).filter(({ title }) => title === "Marlow Quartet")).toHaveLength(2);
    await button(desk, "Merge with another event").click();
    await button(desk, /^Marlow Quartet/).click();
    await button(desk, "Merge, and keep these details").first().click();
    await expect(button(desk, "Undo this merge")).toBeVisible();

    const edited = (feed: object[]) => feed.map((one) => ({ ...one, description: "Edited." }));
    await sync(
      "club",
      edited([...CLUB, on(19, "Sales Seminar Party"), on(20, "Cider Night", { venueName: "Kornhaus", ...NOWHERE })]),
    );
    await sync("guide", edited(GUIDE));

    const atTheMill = { lat: 52.47, approximate: false };
    expect(await list()).toMatchObject([
      { title: "Big Brass Band", startsAt: "2030-06-10T18:00:00.000Z", organiser: "", description: "Edited." },
      { title: "Marlow Quartet", interest: { kind: "going" } },
      { title: "Toddler Rhyme Time" },
      { title: "Barn Dance", ...atTheMill },
      { title: "Harvest Supper", ...atTheMill },
      { title: "Lantern Walk", ...atTheMill },
      { title: "Cider Night", ...atTheMill },
    ]);
    await phone.goto(`${server.url}/app/`);
    await expect(button(phone, /Big Brass Band/).first()).toContainText("20:00");
    await expect(words(phone, "Sales Seminar Party")).toBeHidden();
    const firstPick = button(phone, /Lantern Walk|Barn Dance|Toddler|Harvest|Cider/).first();
    await expect(firstPick).toContainText("Lantern Walk");
    await expect(firstPick.locator("img")).toHaveJSProperty("naturalWidth", 60);
    await inspect(phone, "desk-result");
  },
);
