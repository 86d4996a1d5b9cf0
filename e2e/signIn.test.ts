import { routes } from "@meetup/contract";
import { test } from "vitest";
import { sql } from "../server/src/infrastructure/database";
import { HOUR } from "../server/src/infrastructure/time";
import {
  button,
  expect,
  field,
  giveBirthDate,
  heading,
  inspect,
  openPhone,
  signUp,
  testServer,
  words,
} from "./testing";

test("acceptance 1: a 17-year-old is refused and signed out, and stays refused", async () => {
  const server = await testServer();
  const page = await openPhone(server);
  await expect(button(page, "Sign up")).toBeVisible();
  await inspect(page, "welcome");
  await signUp(page, "teen@example.org", server.mailbox.codeFor);

  await expect(heading(page, "Your date of birth")).toBeVisible();
  await giveBirthDate(page, 31, 2, 2000);
  await expect(words(page, "Enter a real date of birth.")).toBeVisible();
  await inspect(page, "age");

  await giveBirthDate(page, 1, 1, new Date().getUTCFullYear() - 17);
  await expect(heading(page, "Are you 17?")).toBeVisible();
  await inspect(page, "age-question");
  await button(page, "Yes, I am 17").click();
  await expect(heading(page, "This app is for adults")).toBeVisible();
  await inspect(page, "age-refused");
  expect(await page.evaluate(() => localStorage.getItem("tokens"))).toBeNull();

  await button(page, "Back to start").click();
  await signUp(page, "teen+again@example.org", server.mailbox.codeFor);
  await expect(heading(page, "This app is for adults")).toBeVisible();
});

test("a bad address and a wrong code are named beside their fields", async () => {
  const server = await testServer();
  const page = await openPhone(server);
  await button(page, "Sign in").click();
  await field(page, "E-mail address").fill("ada.example.org");
  await button(page, "Send code").click();
  await expect(words(page, "Enter an e-mail address")).toBeVisible();
  await inspect(page, "email");

  await field(page, "E-mail address").fill(" Ada@Example.org ");
  await button(page, "Send code").click();
  await expect(heading(page, "Check your e-mail")).toBeVisible();
  const code = server.mailbox.codeFor("ada@example.org");
  await field(page, "6-digit code").fill(code === "000000" ? "111111" : "000000");
  await expect(words(page, "That code is not right")).toBeVisible();
  await inspect(page, "code");
  await field(page, "6-digit code").fill(code);
  await expect(heading(page, "Your date of birth")).toBeVisible();
});

/** The browser keeps a request's deadline itself, where no fake clock reaches. */
function hurryNextDeadline() {
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    XMLHttpRequest.prototype.send = send;
    document.body.dataset.hurried = String(this.timeout);
    this.timeout /= 30;
    this.send(body);
  };
}

test("a 5xx and the 15 s timeout each show a retry toast and keep the input", async () => {
  const server = await testServer();
  const page = await openPhone(server);
  await button(page, "Sign up").click();
  await field(page, "E-mail address").fill("ada@example.org");

  await page.route("**/auth/code", (route) => route.fulfill({ status: 502, body: "Bad gateway" }), { times: 1 });
  await button(page, "Send code").click();
  await expect(words(page, "The service is briefly unavailable.")).toBeVisible();
  await inspect(page, "retry-toast");

  await page.route("**/auth/code", () => undefined, { times: 1 });
  await page.evaluate(hurryNextDeadline);
  await button(page, "Retry").click();
  await expect(words(page, "The server took too long to answer.")).toBeVisible({ timeout: 10_000 });
  expect(await page.evaluate(() => document.body.dataset.hurried)).toBe("15000");
  await expect(field(page, "E-mail address")).toHaveValue("ada@example.org");

  await button(page, "Retry").click();
  await expect(heading(page, "Check your e-mail")).toBeVisible();
});

test("an expired token is renewed unseen, and a suspension signs out", async () => {
  const server = await testServer();
  const ada = await server.addAccount();
  await server.passTime(2 * HOUR, { expireSessions: true });
  expect((await ada.refused(routes.readAccount)).status).toBe(401);
  const page = await openPhone(server, { as: ada });
  await expect(heading(page, "Your date of birth")).toBeVisible();

  await server.db.run(sql`UPDATE users SET status = 'suspended'`);
  await page.reload();
  await expect(heading(page, "This account is suspended")).toBeVisible();
  await inspect(page, "suspended");
  expect(await page.evaluate(() => localStorage.getItem("tokens"))).toBeNull();
});
