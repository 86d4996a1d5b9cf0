import { routes } from "@meetup/contract";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { test } from "vitest";
import { sql } from "../server/src/infrastructure/database";
import { plainPicture } from "../server/testing";
import { mark } from "../server/testing/matching";
import {
  addPhotos,
  button,
  expect,
  field,
  fillProfile,
  giveBirthDate,
  heading,
  inspect,
  openPhone,
  testServer,
  words,
  type TestServer,
} from "./testing";

const failOnce = (page: Page, path: string, method?: string) =>
  page.route(path, async function fail(route) {
    if (method && route.request().method() !== method) return route.fallback();
    await route.fulfill({ status: 503 });
    await page.unroute(path, fail);
  });

async function readyMember(server: TestServer) {
  const ada = await server.addMember({ displayName: "Ada", bio: "Saved" });
  await ada.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
  return ada;
}

test("Retry ends with its screen and sends what is there now, and a lost reply still says what happened", async () => {
  const server = await testServer();
  const ada = await readyMember(server);
  const profile = async () => (await ada.call(routes.readAccount)).profile!;
  const page = await openPhone(server, { as: ada, path: "settings" });

  await button(page, /Edit profile/).click();
  await field(page, "Bio (optional)").fill("Discarded");
  await failOnce(page, "**/me/profile");
  await button(page, "Save changes").click();
  await expect(button(page, "Retry")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(heading(page, "Settings")).toBeVisible();
  await expect(button(page, "Retry")).toBeHidden();

  // Another phone's change, of which this one hears nothing.
  await server.db.run(sql`UPDATE profiles SET display_name = 'Adele'`);
  await button(page, /Edit profile/).click();
  expect(await field(page, "Display name").inputValue()).toBe("Adele");
  await server.db.run(sql`UPDATE profiles SET only_people_i_would_see = true`);
  await field(page, "Bio (optional)").fill("Old text");
  await failOnce(page, "**/me/profile");
  await button(page, "Save changes").click();
  await expect(button(page, "Retry")).toBeVisible();
  await field(page, "Bio (optional)").fill("New text");
  await button(page, "Retry").click();
  await expect.poll(profile).toMatchObject({ bio: "New text", displayName: "Adele", onlyPeopleIWouldSee: true });

  await button(page, "Delete account").click();
  await field(page, "Type DELETE to confirm").fill("DELETE");
  await failOnce(page, "**/me", "DELETE");
  await button(page, "Delete my account").click();
  await expect(button(page, "Retry")).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, "Retry")).toBeHidden();
  await profile();

  await button(page, "Delete account").click();
  await field(page, "Type DELETE to confirm").fill("DELETE");
  await page.route("**/me", (route) =>
    route.request().method() === "DELETE" ? route.fetch().then(() => route.abort()) : route.fallback(),
  );
  await button(page, "Delete my account").click();
  await expect(words(page, "Your account has been deleted.")).toBeVisible();
});

test("a hurried thumb marks once and every toggle counts; news waits to be shown; an offline sign-out gets through", async () => {
  const server = await testServer();
  const [ada, eventId, otherId] = [
    await readyMember(server),
    await server.addEvent(),
    await server.addEvent({ title: "Open Mic" }),
  ];
  await mark(ada, otherId);
  await server.db.run(sql`UPDATE events SET status = 'cancelled' WHERE id = ${otherId}`);
  await server.announceEventChanges(otherId);
  const page = await openPhone(server, { as: ada });
  await expect(words(page, "Cancelled: Open Mic")).toBeVisible();
  await inspect(page, "event-news");
  await page.reload();
  await button(page, "Got it").click();
  await expect(words(page, "Cancelled: Open Mic")).toBeHidden();
  expect((await ada.call(routes.listEventNews)).items).toEqual([]);

  await button(page, /Jazz Night/)
    .first()
    .click();
  await page.getByRole("checkbox", { name: "Going" }).dblclick({ delay: 50 });
  await expect(button(page, "People going")).toBeEnabled();
  expect((await ada.call(routes.readEvent, { params: { id: eventId } })).interest).toMatchObject({ kind: "going" });

  await page.goto(`${server.url}/app/settings`);
  let answer!: () => void;
  const answering = new Promise<void>((resolve) => (answer = resolve));
  await page.route("**/me/notifications", (route) => answering.then(() => route.continue()));
  const toggles = ["New match", "New message", "Group message"].map((name) => page.getByRole("switch", { name }));
  for (const toggle of toggles) await toggle.click();
  for (const toggle of toggles) await expect(toggle).not.toBeChecked();
  answer();
  for (const toggle of toggles) await expect(toggle).toBeEnabled();
  expect((await ada.call(routes.readAccount)).notifications).toMatchObject({
    match: false,
    message: false,
    group: false,
  });

  await page.route("**/auth/sign-out", (route) => route.abort());
  await button(page, /^Sign out/).click();
  await expect(button(page, "Sign up")).toBeVisible();
  await ada.call(routes.readAccount);
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.reload();
  await expect.poll(async () => (await ada.send(routes.readAccount)).status).toBe(401);
  await expect.poll(() => page.evaluate(() => localStorage.getItem("endedSessions"))).toBeNull();
});

test("sign-up: an 18th birthday in Auckland, a corrected date, awkward pictures, a restart and a way out", async () => {
  // It is already the 10th in Auckland.
  const now = "2031-03-09T12:30:00Z";
  const server = await testServer({ now });
  const ada = await server.addAccount();
  const prepare = (page: Page) => page.clock.setSystemTime(now);
  const page = await openPhone(server, { as: ada, timezoneId: "Pacific/Auckland", prepare });
  await failOnce(page, "**/me/birth-date");
  await giveBirthDate(page, 10, 3, 1959);
  await button(page, "Yes, I am 72").click();
  await expect(button(page, "Retry")).toBeVisible();
  await field(page, "Year").fill("2013");
  await button(page, "Retry").click();
  await button(page, "Yes, I am 18").click();
  await expect(heading(page, "Your profile")).toBeVisible();
  expect((await ada.call(routes.readAccount)).birthDate).toBe("2013-03-10");

  await button(page, "Save profile").click();
  await expect(words(page, /^Your name/).first()).toBeVisible();
  await fillProfile(page, "Ada");
  await expect(words(page, /^Your name|Add at least one photo/)).toHaveCount(0);

  const clear = { width: 600, height: 600, channels: 4, background: "#0000" } as const;
  const buffers = [
    Buffer.from("Not a picture"),
    await sharp({ create: clear }).png().toBuffer(),
    await plainPicture().png().toBuffer(),
  ];
  let answer!: () => void;
  const answering = new Promise<void>((resolve) => (answer = resolve));
  await page.route("**/me/photos", (route) => answering.then(() => route.continue()));
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Add photo").click()]);
  await chooser.setFiles(buffers.map((buffer, index) => ({ name: `${index}.png`, mimeType: "image/png", buffer })));
  await expect(words(page, "One file was left out.")).toBeVisible();
  await expect(page.getByRole("progressbar", { name: /^Uploading photo/ })).toHaveCount(2);
  await inspect(page, "profile-uploading");
  answer();
  await expect(button(page, /^Remove photo/)).toHaveCount(3);

  await page.reload();
  await expect(field(page, "Display name")).toHaveValue("Ada");
  await expect(button(page, /^Remove photo/)).toHaveCount(3);
  await button(page, "Save profile").click();
  await expect(heading(page, "Location")).toBeVisible();
  const id = (await ada.call(routes.readAccount)).profile!.photoIds[1]!;
  const served = await (await ada.send(routes.readPhoto, { params: { id } })).arrayBuffer();
  expect((await sharp(served).stats()).channels[0]!.min).toBeGreaterThan(240);

  await button(page, "Delete account").click();
  await field(page, "Type DELETE to confirm").fill("DELETE");
  await button(page, "Delete my account").click();
  await expect(words(page, "Your account has been deleted.")).toBeVisible();
});

test("leaving during an upload asks first, and the limit on codes leaves a way to the code's field", async () => {
  const server = await testServer();
  const ada = await readyMember(server);
  const page = await openPhone(server, { as: ada, path: "settings" });
  await page.route("**/me/photos", () => undefined);
  await button(page, /Edit profile/).click();
  await addPhotos(page, "#fde68a");
  await expect(page.getByRole("progressbar", { name: "Uploading photo 2" })).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await button(page, /^Sign out/).click();

  const body = { email: ada.email };
  while ((await server.stranger.send(routes.requestCode, { body })).ok);
  await button(page, "Sign in").click();
  await field(page, "E-mail address").fill(ada.email);
  await button(page, "Send code").click();
  await expect(button(page, "Enter the code I have")).toBeVisible();
  await inspect(page, "email-limited");
  await button(page, "Enter the code I have").click();
  await field(page, "6-digit code").fill(server.mailbox.codeFor(ada.email));
  await expect(page.getByRole("tab", { name: "Events" })).toBeVisible();
});
