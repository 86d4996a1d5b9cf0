import { once } from "node:events";
import { get, type IncomingMessage } from "node:http";
import { text } from "node:stream/consumers";
import { errorReply } from "@meetup/contract";
import { expect, test } from "vitest";
import { testServer } from "../server/testing";

// `fetch` would tidy the path before sending it.
async function getAsTyped(url: string, path: string, headers = {}) {
  const [response] = (await once(get(url, { path, headers }), "response")) as [IncomingMessage];
  return { status: response.statusCode!, headers: response.headers, body: await text(response) };
}

test("every screen's address gives the app's page, which is revalidated, and a script that is kept", async () => {
  const { url } = await testServer();
  for (const path of ["/", "/app"]) expect((await getAsTyped(url, path)).headers.location).toBe("/app/");
  const page = await getAsTyped(url, "/app/");
  expect(page).toMatchObject({ status: 200, headers: { "cache-control": "public, max-age=0" } });
  expect((await getAsTyped(url, `/app/events/${crypto.randomUUID()}?from=a.friend`)).body).toBe(page.body);

  const script = /<script src="([^"]+)"/.exec(page.body)![1]!;
  expect((await getAsTyped(url, script, { "accept-encoding": "gzip, br" })).headers).toMatchObject({
    "content-type": expect.stringContaining("javascript"),
    "content-encoding": "br",
    "cache-control": expect.stringContaining("immutable"),
    vary: expect.stringMatching(/accept-encoding/i),
  });
});

test("a missing file or an odd path gets a plain 4xx that names no folder and is not kept", async () => {
  const { url, logLines } = await testServer();
  const paths = [
    "missing.js",
    `missing-${"0".repeat(32)}.js`,
    "index.html/inside.js",
    "../../package.json",
    "%2e%2e/%2e%2e/package.json",
    "..%2f..%2fpackage.json",
    "..\\..\\package.json",
    "/package.json",
    "index.html%00.js",
    "%zz.js",
    ".env",
    `${"long".repeat(200)}.js`,
  ];
  for (const path of paths) {
    for (const encoding of ["identity", "gzip, br"]) {
      const { status, headers, body } = await getAsTyped(url, `/app/${path}`, { "accept-encoding": encoding });
      expect.soft([400, 403, 404], path).toContain(status);
      expect.soft(headers["cache-control"], path).toBe("no-store");
      expect.soft(headers["content-encoding"], path).toBeUndefined();
      expect.soft(errorReply.parse(JSON.parse(body)).error.message, path).not.toContain("dist");
    }
  }
  expect(logLines.join()).not.toContain("request failed");
});
