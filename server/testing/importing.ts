import { createHash } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { routes } from "@meetup/contract";
import { onTestFinished } from "vitest";
import { testServer, type TestServer } from ".";
import { importSources } from "../src/features/importing/running/importSources";
import type { SourceReport } from "../src/features/importing/running/outcome";
import { sourceEntry } from "../src/features/importing/sources/entry";
import type { TestServerOptions } from "./testServer";

export const NOW = "2030-06-03T10:00:00.000Z";

/** A record of the `json` source: by default on the Friday after `NOW`. */
export function record(given: Record<string, unknown> = {}) {
  return {
    providerId: "jazz",
    title: "Jazz Night",
    category: "concert",
    startsAt: "2030-06-07T18:00:00.000Z",
    venueName: "Blue Hall",
    lat: 52.52,
    lng: 13.4,
    officialUrl: "https://example.org/jazz",
    ...given,
  };
}

type Served = object[] | Buffer | ((response: ServerResponse) => void);

/** A loopback server of feeds and images, with ETags, and a sources file that lists its feeds. */
export async function feedHost() {
  const documents = new Map<string, Served>();
  const requests: { name: string; status: number }[] = [];
  const server = createServer((request, response) => {
    const name = request.url!.slice(1).split("?")[0]!;
    const served = documents.get(name) ?? (() => response.writeHead(404).end());
    if (typeof served === "function") served(response);
    else {
      const body = Buffer.isBuffer(served) ? served : JSON.stringify(served);
      const etag = `"${createHash("sha256").update(body).digest("hex")}"`;
      if (request.headers["if-none-match"] === etag) response.writeHead(304).end();
      else response.writeHead(200, { etag }).end(body);
    }
    requests.push({ name, status: response.statusCode });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const folder = await mkdtemp(join(tmpdir(), "meetup-sources-"));
  onTestFinished(async () => {
    server.close().closeAllConnections();
    await rm(folder, { recursive: true });
  });

  const urlOf = (name: string) => `http://127.0.0.1:${(server.address() as AddressInfo).port}/${name}`;
  const entryOf = (id: string, more = {}) => ({
    id,
    type: "json",
    label: id,
    url: urlOf(id),
    cityId: "berlin",
    ...more,
  });
  const sourcesFile = join(folder, "sources.json");
  const list = (...entries: object[]) => writeFile(sourcesFile, JSON.stringify(entries));
  await list();
  return {
    requests,
    urlOf,
    entryOf,
    sourcesFile,
    list,
    serve: (name: string, served: Served) => documents.set(name, served),
  };
}

/** Imports as the `import` command does, on the server's clock. */
export async function importNow(server: TestServer, ...entries: object[]) {
  const { ticketmasterApiKey } = server.services.settings;
  const reports: SourceReport[] = [];
  await importSources(
    {
      db: server.db,
      clock: server.services.clock,
      settings: { ticketmasterApiKey },
      onReport: (report) => reports.push(report),
    },
    entries.map((entry) => sourceEntry.parse(entry)),
  );
  return reports;
}

/** A server at `NOW`, its feeds, and a member in Berlin. */
export async function importScene(options: TestServerOptions = {}) {
  const feeds = await feedHost();
  const settings = { sourcesFile: feeds.sourcesFile, allowedFeedAddresses: ["127.0.0.1"], ...options.settings };
  const server = await testServer({ now: NOW, ...options, settings });
  const member = await server.addMember();
  await member.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
  return {
    server,
    feeds,
    member,
    /** Serves a source's feed and imports it. */
    async sync(id: string, served: Served, type = "json") {
      feeds.serve(id, served);
      return (await importNow(server, feeds.entryOf(id, { type })))[0]!;
    },
    list: async () => (await member.call(routes.listEvents)).items,
    read: (id: string) => member.call(routes.readEvent, { params: { id } }),
    mark: (id: string) => member.call(routes.markEvent, { params: { id }, body: { kind: "going" } }),
  };
}
