import { AxeBuilder } from "@axe-core/playwright";
import type { Tokens } from "@meetup/contract";
import {
  chromium,
  expect as playwrightExpect,
  type Browser,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import { onTestFailed, onTestFinished } from "vitest";
import { findChromium } from "../../scripts/programs.mjs";
import { packagePath } from "../../server/src/infrastructure/paths";
import { enlargeText } from "./largeText";

export const expect = playwrightExpect.configure({ timeout: 20_000 });

let browser: Promise<Browser> | undefined;

export async function closeBrowser() {
  await (await browser)?.close();
  browser = undefined;
}

const PHONE = {
  viewport: { width: 390, height: 780 },
  hasTouch: true,
  locale: "en-IE",
  timezoneId: "Europe/Berlin",
};

type PhoneOptions = BrowserContextOptions & {
  /** Starts signed in, as a member of the test server. */
  as?: Tokens;
  /** Below `/app/`. */
  path?: string;
  /** Runs before the app loads. */
  prepare?: (page: Page) => Promise<unknown>;
};

/** The web build in a phone-sized browser of its own. The test fails if the page throws or breaks the content policy. */
export async function openPhone(server: { url: string }, { as, path = "", prepare, ...options }: PhoneOptions = {}) {
  // With no graphics card, Chromium would emulate one.
  browser ??= chromium.launch({ executablePath: findChromium(), args: ["--disable-gpu"] });
  const tokens = as && [
    { name: "tokens", value: JSON.stringify({ sessionToken: as.sessionToken, refreshToken: as.refreshToken }) },
  ];
  const context = await (
    await browser
  ).newContext({
    ...PHONE,
    // It would download the whole app again for each test. webApp.test.ts allows it.
    serviceWorkers: "block",
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage: tokens ?? [] }] },
    ...options,
  });
  context.setDefaultTimeout(20_000);
  const page = await context.newPage();
  const faults: string[] = [];
  page.on("pageerror", (error) => faults.push(error.message));
  page.on("console", (line) => line.text().includes("Content Security Policy") && faults.push(line.text()));
  let lastSight = "";
  onTestFinished(async () => {
    lastSight = await page
      .locator("body")
      .ariaSnapshot()
      .catch(() => "");
    await context.close();
    expect(faults).toEqual([]);
  });
  onTestFailed(() => console.error(`The screen was:\n${lastSight}`));
  if (process.env.LARGE_TEXT) await enlargeText(page);
  await prepare?.(page);
  await page.goto(`${server.url}/app/${path}`);
  return page;
}

/** Screens below the top one stay in the page, so these look only at what is visible. */
export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
export const field = (page: Page, name: string | RegExp) => page.getByRole("textbox", { name, exact: true });
export const heading = (page: Page, name: string | RegExp) => page.getByRole("heading", { name, exact: true });
export const words = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

/**
 * Checks the screen at 320 and 390 points wide: axe finds nothing serious, and nothing sticks out sideways.
 * With SCREENSHOTS set, it also saves both to e2e/screenshots.
 */
export async function inspect(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  const before = page.viewportSize()!;
  for (const viewport of [{ width: 320, height: 568 }, before]) {
    await page.setViewportSize(viewport);
    await expect.poll(() => page.evaluate(overflowingText), { message: `${name} at ${viewport.width}` }).toEqual([]);
    if (process.env.SCREENSHOTS) {
      // Only for the picture: sheets and lists take a moment to settle after a resize.
      await page.waitForTimeout(400);
      await page.screenshot({ path: packagePath(`e2e/screenshots/${name}-${viewport.width}.png`) });
    }
  }
  await expect.poll(() => seriousFaults(page), { message: name }).toEqual([]);
}

async function seriousFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
}

function overflowingText() {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll("div[dir], h1, h2, input, textarea")]
    .filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
    .filter(
      (element) => element.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(element.parentElement),
    )
    .map((element) => element.outerHTML.slice(0, 200));
}
