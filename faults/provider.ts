import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { DAY } from "../server/src/infrastructure/time";

/** A `json` feed on loopback. While it stalls, it sends the first byte of each reply and no more. */
export async function startProvider(id: string, { stalling = false } = {}) {
  const titles: string[] = [];
  const firstStart = Date.now() + 2 * DAY;
  const server = createServer((_, response) => {
    provider.requests++;
    if (provider.stalling) return void response.write("[");
    const records = titles.map((title, index) => ({
      providerId: title,
      title,
      startsAt: new Date(firstStart + index * DAY).toISOString(),
      venueName: `${id} hall`,
      lat: 52.5,
      lng: 13.4,
      officialUrl: `https://example.org/${id}/${index}`,
    }));
    response.end(JSON.stringify(records));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  const provider = {
    stalling,
    requests: 0,
    titles,
    entry: { id, type: "json", label: id, url, cityId: "berlin", everyMinutes: 1 },
    stop: () => server.close().closeAllConnections(),
  };
  return provider;
}
