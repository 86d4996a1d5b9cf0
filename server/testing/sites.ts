import { hash } from "node:crypto";
import type { ServerResponse } from "node:http";
import { loopbackServer } from "./sources";

type Served = string | Buffer | object | ((response: ServerResponse) => void);

/** A site on loopback, with ETags. A key is a path with its query, or without if any will do. Edit `pages` freely. */
export async function loopbackSite(pages: Record<string, Served> = {}) {
  const requests: { path: string; status: number }[] = [];
  const origin = await loopbackServer(({ url = "", headers }, response) => {
    const served = pages[url] ?? pages[url.split("?")[0]!];
    if (served === undefined) response.writeHead(404).end();
    else if (typeof served === "function") served(response);
    else {
      const body = typeof served === "string" || Buffer.isBuffer(served) ? served : JSON.stringify(served);
      const etag = `"${hash("sha256", body)}"`;
      if (headers["if-none-match"] === etag) response.writeHead(304).end();
      else response.writeHead(200, { etag }).end(body);
    }
    requests.push({ path: url, status: response.statusCode });
  });
  /** The paths that were asked for since the last call. */
  const takeAsked = () => requests.splice(0).map(({ path }) => path);
  return { origin, pages, requests, takeAsked };
}

export function eventData(name: string, startDate: string, more: object = {}) {
  const location = { "@type": "Place", name: "Blue Hall", address: "Uferweg 5, Berlin" };
  const event = { "@type": "MusicEvent", name, startDate, location, ...more };
  return `<script type="application/ld+json">${JSON.stringify(event)}</script>`;
}

export function linksTo(...paths: string[]) {
  return paths.map((path) => `<a href="${path}">Details</a>`).join("\n");
}

export function calendarOf(events: [title: string, start: string][], head = "") {
  const entries = events.map(
    ([title, start]) =>
      `BEGIN:VEVENT\r\nUID:${title}${start}\r\nSUMMARY:${title}\r\nDTSTART:${start.replace(/[-:]/g, "")}00\r\nEND:VEVENT\r\n`,
  );
  return `BEGIN:VCALENDAR\r\n${head && `${head}\r\n`}${entries.join("")}END:VCALENDAR\r\n`;
}

/** An event as The Events Calendar's REST API gives it. */
export function restEvent(id: number, title: string, start: string, more: object = {}) {
  const venue = { venue: "Blue Hall", address: "Uferweg 5", city: "Berlin", geo_lat: 52.52, geo_lng: 13.4 };
  const times = { start_date: `${start.replace("T", " ")}:00`, timezone: "Europe/Berlin", all_day: false };
  return { id, title, ...times, url: `/event/${id}/`, image: false, venue, organizer: [], ...more };
}

/** An event as a Squarespace page's JSON gives it, at a venue that never moved the template's map. */
export function squarespaceEvent(id: string, title: string, start: string, more: object = {}) {
  const location = { mapLat: 40.7207559, mapLng: -74.0007613, markerLat: 40.7207559, markerLng: -74.0007613 };
  return { id, title, startDate: Date.parse(start) + 588, fullUrl: `/events/${id}`, location, ...more };
}
