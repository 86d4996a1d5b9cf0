import type { Page } from "@playwright/test";
import { plainPicture } from "../../server/testing";
import { button, expect, field, heading } from "./phone";

export async function signUp(page: Page, email: string, codeFor: (email: string) => string | Promise<string>) {
  await button(page, "Sign up").click();
  await field(page, "E-mail address").fill(email);
  await button(page, "Send code").click();
  await expect(heading(page, "Check your e-mail")).toBeVisible();
  await field(page, "6-digit code").fill(await codeFor(email));
}

export async function giveBirthDate(page: Page, day: number, month: number, year: number) {
  await field(page, "Day").fill(String(day));
  await field(page, "Month").fill(String(month));
  await field(page, "Year").fill(String(year));
  await page.getByRole("checkbox", { name: /I accept the terms/ }).check();
  await button(page, "Continue").click();
}

export async function addPhotos(page: Page, ...backgrounds: string[]) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Add photo").click()]);
  const pictures = await Promise.all(backgrounds.map((background) => plainPicture({ background }).png().toBuffer()));
  await chooser.setFiles(pictures.map((buffer, place) => ({ name: `${place}.png`, mimeType: "image/png", buffer })));
}

export async function fillProfile(page: Page, name: string) {
  await addPhotos(page, "#fde68a");
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await field(page, "Display name").fill(name);
  for (const tag of ["Jazz", "Film", "Coffee"]) await page.getByRole("checkbox", { name: tag, exact: true }).check();
}
