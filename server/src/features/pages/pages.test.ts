import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { publicPages, routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { testServer } from "../../../testing";
import { scratchFolder } from "../../../testing/operator";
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

test("the operator's name and legal texts replace ours, with no restart", async () => {
  const legalDir = await scratchFolder();
  const server = await testServer({ settings: { serviceName: "Plus <One>", legalDir } });
  const read = async (path: string) => (await fetch(server.url + path)).text();
  await server.stranger.call(routes.requestCode, { body: { email: "new@example.org" } });
  expect(server.mailbox.mails[0].subject).toContain("your Plus <One> code");
  for (const path of ["/child-safety", "/city/berlin", `/e/${await server.addEvent()}`]) {
    expect(await read(path)).toContain("Plus &#60;One&#62;");
    expect(await read(path)).not.toContain("Event Meetup");
  }

  await writeFile(join(legalDir, "Terms.MD"), "\uFEFF## Our rules\r\n\r\nBe kind. <script>");
  expect(await read("/terms")).toContain("<h2>Our rules</h2>\n<p>Be kind. &lt;script&gt;</p>");
  expect(await read("/privacy")).toContain("We store what the service needs.");
});
