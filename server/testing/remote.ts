// Jest cannot load the server, so the app's tests drive real test servers in this process over loopback.
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import { raw } from "../src/infrastructure/database";
import { createDatabase, startCluster } from "./cluster";
import { plainPicture } from "./members";
import { startTestServer, type TestServer } from "./testServer";

const cluster = await startCluster();
const servers = new Map<string, TestServer>();

async function perform({ url, method, args }: { url: string; method: string; args: never[] }) {
  if (method === "start") {
    const started = await startTestServer({ databaseUrl: await createDatabase(cluster.url) });
    servers.set(started.url, started);
    return started.url;
  }
  const server = servers.get(url)!;
  const methods = {
    ...server,
    codeFor: server.mailbox.codeFor,
    query: (text: string) => server.db.many(raw(text)),
    jpegBase64: async () => (await plainPicture().jpeg().toBuffer()).toString("base64"),
  };
  return (methods as unknown as Record<string, (...given: never[]) => unknown>)[method]!(...args);
}

const control = createServer({ keepAliveTimeout: 0 }, (request, response) => {
  json(request)
    .then((call) => perform(call as never))
    .then(
      (result) => response.end(JSON.stringify({ result })),
      (error) => response.end(JSON.stringify({ error: String(error) })),
    );
}).listen(0, "127.0.0.1", () => process.send!(`http://127.0.0.1:${(control.address() as AddressInfo).port}`));

process.on("disconnect", () => {
  void Promise.allSettled([...servers.values()].map((server) => server.stop()))
    .then(cluster.stop)
    .finally(() => process.exit());
});
