import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished, test } from "vitest";
import { startDemoProcess } from "../server/testing/demoProcess";
import { freePort } from "../server/testing/ports";
import { cliArguments } from "../server/testing/serverProcess";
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

const IN_BERLIN = { permissions: ["geolocation"], geolocation: { latitude: 52.52, longitude: 13.4 } };
const PROGRAM = [process.execPath, ...cliArguments(true)];

test("in the built demo a newcomer gets from Welcome to a match and a chat, which outlast a restart", async () => {
  const env = { DATA_DIR: await mkdtemp(join(tmpdir(), "meetup-demo-")), PORT: String(await freePort()) };
  let demo = await startDemoProcess(PROGRAM, env);
  onTestFinished(async () => {
    await demo.stop();
    await rm(env.DATA_DIR, { recursive: true });
  });
  const rival = startDemoProcess(PROGRAM, { DATA_DIR: env.DATA_DIR }).catch(String);

  const page = await openPhone(demo, IN_BERLIN);
  await signUp(page, "you@example.org", demo.codeFor);
  await giveBirthDate(page, 1, 1, new Date().getUTCFullYear() - 30);
  await button(page, "Yes, I am 30").click();
  await fillProfile(page, "Newcomer");
  await button(page, "Save profile").click();
  await button(page, "Allow location").click();

  const firstEvent = button(page, /interested/).first();
  await expect(firstEvent).toBeVisible();
  await inspect(page, "demo-events");
  await firstEvent.click();
  await expect(words(page, /Sample events/)).toBeVisible();
  await page.getByText("Going", { exact: true }).click();
  await button(page, "Mark as Going").click();
  await expect(button(page, "People going")).toBeEnabled();
  await inspect(page, "demo-event");
  await button(page, "People going").click();
  await button(page, "Got it").click();
  await expect(heading(page, /^Sample [A-L], \d\d$/)).toBeVisible();
  await inspect(page, "demo-people");

  for (let matched = false; !matched;) {
    const [reply] = await Promise.all([page.waitForResponse(/swipes$/), button(page, "Like").click()]);
    matched = (await reply.json()).match !== null;
  }
  await expect(heading(page, "It's a match")).toBeVisible();
  await inspect(page, "demo-match");
  await button(page, "Send message").click();
  await field(page, "Message").fill("See you there?");
  await button(page, "Send").click();
  await expect(words(page, "See you there?")).toBeVisible();
  await expect(words(page, "Sending")).toBeHidden();
  await inspect(page, "demo-chat");

  expect(await rival).toContain("Another demo is using");
  expect(await demo.stop()).toBe(0);
  expect(demo.printed.join("\n")).not.toContain('"level"');

  demo = await startDemoProcess(PROGRAM, env);
  const otherDevice = await openPhone(demo, IN_BERLIN);
  await signUp(otherDevice, "you@example.org", demo.codeFor);
  await otherDevice.getByRole("tab", { name: /Matches/ }).click();
  await expect(words(otherDevice, "See you there?")).toBeVisible();
  await inspect(otherDevice, "demo-inbox");
});
