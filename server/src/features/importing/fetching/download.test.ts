import { gzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { loopbackServer } from "../../../../testing/sources";
import { download } from "./download";

const ALLOWED = { allowedAddresses: ["127.0.0.1"] };

async function site() {
  const asked: string[] = [];
  const origin = await loopbackServer(({ url }, response) => {
    asked.push(url!);
    const hops = Number(/^\/hop\/(\d+)/.exec(url!)?.[1]);
    if (hops > 0) response.writeHead(302, { location: `/hop/${hops - 1}` }).end();
    else if (url === "/to-ftp") response.writeHead(302, { location: `ftp://${new URL(origin).host}/` }).end();
    else if (url === "/packed")
      response.writeHead(200, { "content-encoding": "gzip" }).end(gzipSync(Buffer.alloc(51 << 20)));
    else if (url === "/packed-cut")
      response.writeHead(200, { "content-encoding": "gzip" }).end(gzipSync("hello ".repeat(999)).subarray(0, 30));
    else if (url === "/cut") response.writeHead(200, { "content-length": 100 }).write("half", () => response.destroy());
    else if (url === "/stall") response.write("half");
    else if (url !== "/silent") response.end("hello");
  });
  return { origin, asked };
}

test("a private address is fetched only when the operator wrote it", async () => {
  const { origin, asked } = await site();
  for (const host of ["127.0.0.1", "localhost", "2130706433"])
    await expect(download(origin.replace("127.0.0.1", host))).rejects.toThrow("private network");
  expect(asked).toEqual([]);
  expect(String((await download(origin, { configured: true })).body)).toBe("hello");
});

test("a redirect never leads to a private address, even from a configured one", async () => {
  const { origin, asked } = await site();
  await expect(download(`${origin}/hop/1`, { configured: true })).rejects.toThrow("private network");
  expect(asked).toEqual(["/hop/1"]);
});

test("five redirects are followed, and the last address is told", async () => {
  const { origin } = await site();
  expect(await download(`${origin}/hop/5`, ALLOWED)).toMatchObject({ status: 200, url: `${origin}/hop/0` });
});

test.each([
  ["/hop/6", "More than 5 redirects."],
  ["/to-ftp", "The address is not an http or https one."],
  ["/packed", "The reply is larger than the limit of 50 MB."],
  ["/cut", "The reply was cut off."],
  ["/packed-cut", "The reply was cut off."],
])("%s fails with: %s", async (path, message) => {
  await expect(download((await site()).origin + path, ALLOWED)).rejects.toMatchObject({ message });
});

test.each(["/stall", "/silent"])("%s ends at the deadline", async (path) => {
  await expect(download((await site()).origin + path, { ...ALLOWED, timeoutMs: 200 })).rejects.toThrow(
    "No whole reply within",
  );
});
