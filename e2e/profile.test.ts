import { routes } from "@meetup/contract";
import type { Page } from "@playwright/test";
import { test } from "vitest";
import {
  addPhotos,
  button,
  expect,
  field,
  fillProfile,
  heading,
  inspect,
  openPhone,
  testServer,
  words,
  type TestMember,
} from "./testing";

const photos = (page: Page) => button(page, /^Remove photo/);
const savedProfile = async (member: Pick<TestMember, "call">) => (await member.call(routes.readAccount)).profile!;

async function setUpProfile() {
  const server = await testServer();
  const ada = await server.addAccount();
  await ada.call(routes.confirmAge, { body: { birthDate: "1990-01-01", acceptTerms: true } });
  const page = await openPhone(server, { as: ada });
  await expect(heading(page, "Your profile")).toBeVisible();
  return { ada, page };
}

async function openSettings() {
  const server = await testServer();
  await server.addEvent();
  const ada = await server.addMember({ displayName: "Ada", email: "ada@example.org" });
  await ada.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
  const page = await openPhone(server, { as: ada });
  await expect(words(page, "Jazz Night")).toBeVisible();
  await page.getByLabel("Settings", { exact: true }).click();
  return { ada, page };
}

test("setup names each mistake, and saves once they are mended", async () => {
  const { ada, page } = await setUpProfile();
  await inspect(page, "profile-empty");
  await field(page, "Display name").fill("A");
  await field(page, "Bio (optional)").fill("x".repeat(301));
  await field(page, "Youngest age").fill("17");
  await button(page, "Save profile").click();
  for (const mistake of [/Add at least one photo/, /^Your name/, /^Your bio/, /an age from 18/, /Choose 3 to 10/])
    await expect(words(page, mistake).first()).toBeVisible();
  await inspect(page, "profile-mistakes");

  await fillProfile(page, "  Ada  ");
  await field(page, "Bio (optional)").fill("Front row or nothing.");
  await field(page, "Youngest age").fill("25");
  await button(page, "Save profile").click();
  await expect(button(page, "Allow location")).toBeVisible();
  expect(await savedProfile(ada)).toMatchObject({
    displayName: "Ada",
    bio: "Front row or nothing.",
    minAge: 25,
    photoIds: [expect.any(String)],
  });
});

test("a failed upload and a failed save keep the input, and Retry finishes each", async () => {
  const { ada, page } = await setUpProfile();
  const failOnce = (path: string) => page.route(path, (route) => route.fulfill({ status: 503 }), { times: 1 });
  await fillProfile(page, "Ada");

  await failOnce("**/me/photos");
  await addPhotos(page, "#fecaca", "#bbf7d0");
  await button(page, "Retry").click();
  await expect(photos(page)).toHaveCount(3);

  await failOnce("**/me/profile");
  await button(page, "Save profile").click();
  await expect(words(page, "The service is briefly unavailable.")).toBeVisible();
  await expect(field(page, "Display name")).toHaveValue("Ada");
  await inspect(page, "profile-failed-save");
  await button(page, "Retry").click();
  await expect(button(page, "Allow location")).toBeVisible();
  expect((await savedProfile(ada)).photoIds).toHaveLength(3);
});

test("Edit profile takes up to six photos, reorders and removes them, and needs one", async () => {
  const { ada, page } = await openSettings();
  await button(page, /Edit profile/).click();
  await addPhotos(page, "#fde68a", "#fecaca", "#bbf7d0", "#ddd6fe", "#fed7aa", "#a5f3fc");
  await expect(words(page, "A profile has at most 6 photos.")).toBeVisible();
  await expect(photos(page)).toHaveCount(6);
  await expect(button(page, "Add photo")).toHaveCount(0);
  await field(page, "Display name").fill("Ada Maximiliane Featherstonhau");
  await inspect(page, "profile-six-photos");
  await button(page, "Save changes").click();
  await expect(button(page, /Featherstonhau.*Edit profile/)).toBeVisible();
  const [first, , third, ...others] = (await savedProfile(ada)).photoIds;
  expect(first).toBe(ada.profile.photoIds[0]);

  await button(page, /Edit profile/).click();
  await button(page, "Remove photo 2").click();
  await button(page, "Make photo 2 the main one").click();
  await button(page, "Save changes").click();
  await expect(heading(page, "Settings")).toBeVisible();
  expect((await savedProfile(ada)).photoIds).toEqual([third, first, ...others]);

  await button(page, /Edit profile/).click();
  for (let place = 5; place > 0; place--) await button(page, `Remove photo ${place}`).click();
  await button(page, "Save changes").click();
  await expect(words(page, "Add at least one photo.").first()).toBeVisible();
  expect((await savedProfile(ada)).photoIds).toHaveLength(5);
});

test("leaving with unsaved changes asks first", async () => {
  const { ada, page } = await openSettings();
  await button(page, /Edit profile/).click();
  await field(page, "Bio (optional)").fill("Half a thought");
  await button(page, "Back").click();
  await expect(heading(page, "Discard your changes?")).toBeVisible();
  await inspect(page, "profile-discard");
  await button(page, "Keep editing").click();
  await expect(field(page, "Bio (optional)")).toHaveValue("Half a thought");

  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(heading(page, "Settings")).toBeVisible();
  expect((await savedProfile(ada)).bio).toBe("");

  await button(page, /Edit profile/).click();
  await expect(field(page, "Bio (optional)")).toHaveValue("");
  await button(page, "Back").click();
  await expect(heading(page, "Settings")).toBeVisible();
});

test("signing out leaves nothing of the member on the phone, and ends the session", async () => {
  const { ada, page } = await openSettings();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain("Jazz Night");
  const told = page.waitForResponse("**/auth/sign-out");
  await button(page, /Sign out/).click();
  await expect(button(page, "Sign up")).toBeVisible();
  await expect.poll(stored).not.toMatch(new RegExp(`Ada|Jazz Night|Token|${ada.email}|${ada.id}`));
  await told;
  expect((await ada.refused(routes.readAccount)).status).toBe(401);

  await page.reload();
  await expect(button(page, "Sign up")).toBeVisible();
});

test("a returning member sees events before any request has finished", async () => {
  const { page } = await openSettings();
  await expect.poll(() => page.evaluate(() => localStorage.getItem("cache"))).toContain("Jazz Night");
  const unanswered: string[] = [];
  await page.route(
    ({ pathname }) => !pathname.startsWith("/app/"),
    (route) => void unanswered.push(new URL(route.request().url()).pathname),
  );
  await page.routeWebSocket("**/socket", () => undefined);
  await page.goto(new URL("/app/", page.url()).href);

  await expect(words(page, "Jazz Night")).toBeVisible();
  await expect.poll(() => unanswered).toContain("/events");
});
