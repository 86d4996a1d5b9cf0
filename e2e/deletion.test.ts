import { readFile } from "node:fs/promises";
import { publicPages, routes } from "@meetup/contract";
import { test } from "vitest";
import { matchedPair } from "../server/testing/safety";
import { button, expect, field, heading, inspect, openPhone, signUp, testServer, words } from "./testing";

test("acceptance 12: typing DELETE lands on Welcome, and the same address starts again empty", async () => {
  const server = await testServer();
  const { ada } = await matchedPair(server);
  const page = await openPhone(server, { as: ada, path: "settings" });

  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Download my data").click()]);
  expect(JSON.parse(await readFile(await download.path(), "utf8"))).toMatchObject({ email: ada.email, matches: [{}] });
  await button(page, "Delete account").scrollIntoViewIfNeeded();
  await inspect(page, "settings-end");

  await button(page, "Delete account").click();
  await field(page, "Type DELETE to confirm").fill("DELET");
  await expect(button(page, "Delete my account")).toBeDisabled();
  await field(page, "Type DELETE to confirm").fill("DELETE");
  await inspect(page, "delete-account");
  await button(page, "Delete my account").click();

  await expect(button(page, "Sign up")).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/ada@|sessionToken|Ben/);
  await signUp(page, ada.email, server.mailbox.codeFor);
  await expect(heading(page, "Your date of birth")).toBeVisible();
  expect(await (await server.addAccount(ada.email)).call(routes.exportAccount)).toMatchObject({
    profile: null,
    matches: [],
  });
});

test("the public pages read well on a phone, and one deletes an account without the app", async () => {
  const server = await testServer();
  const ada = await server.addMember({ email: "ada@example.org" });
  const page = await openPhone(server);
  await page.goto(server.url + publicPages.contact.path);
  for (const { path, title } of Object.values(publicPages)) {
    await page.getByRole("navigation").getByRole("link", { name: title }).click();
    await expect(heading(page, title)).toBeVisible();
    await inspect(page, `page${path.replace("/", "-")}`);
  }

  await field(page, "E-mail address").fill("Ada@example.org");
  await button(page, "Send me a code").click();
  await field(page, "Type DELETE to confirm").fill("delete");
  await field(page, "Code").fill("12");
  await button(page, "Delete my account").click();
  await expect(page.getByRole("alert")).toHaveText("Enter the 6-digit code.");
  await inspect(page, "page-delete-code");
  await field(page, "Code").fill(server.mailbox.codeFor(ada.email));
  await button(page, "Delete my account").click();

  await expect(words(page, "Your account has been deleted.")).toBeVisible();
  expect(await ada.refused(routes.readAccount)).toMatchObject({ status: 401 });
});
