import { execFile } from "node:child_process";
import { Readable } from "node:stream";
import { createGzip } from "node:zlib";
import { expect, test } from "vitest";
import { cliArguments } from "../../testing/serverProcess";
import { loopbackServer, scratchFile } from "../../testing/sources";

const feed = JSON.stringify([
  {
    providerId: "x9",
    title: "Jazz Night",
    startsAt: "2030-06-07T18:00:00Z",
    venueName: "Blue Hall",
    status: "cancelled",
  },
  { title: "Parking: Jazz Night", startsAt: "2030-06-07" },
]);

function preview(target: string, ...more: string[]) {
  const args = [
    ...cliArguments(),
    "preview",
    target,
    "--type",
    "json",
    "--city",
    "berlin",
    "--now",
    "2030-06-03",
    ...more,
  ];
  return new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile(process.execPath, args, { env: { NODE_OPTIONS: "--max-old-space-size=192" } }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test("shows a file's events in local time, and its skips, with no database", async () => {
  const { stdout } = await preview(await scratchFile("feed.json", feed));
  expect(stdout).toContain("2030-06-07 20:00  CANCELLED: Jazz Night (concert)");
  expect(stdout).toContain("Skipped 1: It is parking, not an event.\n  Parking: Jazz Night");
  expect(stdout).toContain("1 event, 1 skipped. 1 placed only by city");
});

test("prints an address's events as JSON", async () => {
  const { stdout } = await preview(await loopbackServer((_, response) => response.end(feed)), "--json");
  expect(JSON.parse(stdout)).toMatchObject({
    events: [{ title: "Jazz Night", startsAt: "2030-06-07T18:00:00.000Z", status: "cancelled", approximate: true }],
    skipped: [{ title: "Parking: Jazz Night", reason: "It is parking, not an event." }],
  });
});

test("a feed that unpacks without end is refused at its limit, under the memory cap", async () => {
  const blanks = Buffer.alloc(1 << 20, " ");
  const url = await loopbackServer((_, response) => {
    const endless = new Readable({ read: () => endless.push(blanks) });
    endless.pipe(createGzip()).pipe(response.writeHead(200, { "content-encoding": "gzip" }));
  });
  expect(await preview(url)).toMatchObject({ code: 1, stderr: expect.stringContaining("limit of 50 MB") });
});

test("fails with the cause and no stack", async () => {
  const file = await scratchFile("feed.json", feed);
  expect(await preview(file, "--city", "San Francisco")).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^--city: .*"san-francisco".*\n$/),
  });
  expect(await preview(file, "--type", "ical")).toMatchObject({
    code: 1,
    stderr: "The feed is not iCalendar. Check its address and type.\n",
  });
});
