import { publicPages } from "@meetup/contract";
import { expect, test } from "vitest";
import { testServer } from "../../../testing";
import { html } from "./html";

test("every public page opens without an account, and the policies name the operator's address", async () => {
  const server = await testServer({ settings: { contactEmail: "o'neil&co@example.org" } });
  for (const { path, title } of Object.values(publicPages)) {
    const response = await fetch(server.url + path);
    const page = await response.text();
    expect(response.headers.get("content-type")).toBe("text/html; charset=utf-8");
    expect(page).toContain(`<h1>${title}</h1>`);
    if (path !== publicPages.deleteAccount.path) expect(page).toContain("mailto:o&#39;neil&#38;co@example.org");
  }
});

test("values stay text, in lists and nested templates too", () => {
  const typed = `"><b>&`;
  expect(html`<i title="${typed}">${[html`<u>${typed}</u>`, 0, false]}</i>`.markup).toBe(
    `<i title="&#34;&#62;&#60;b&#62;&#38;"><u>&#34;&#62;&#60;b&#62;&#38;</u>0</i>`,
  );
});
