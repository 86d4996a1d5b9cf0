import { hash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Category } from "@meetup/contract";
import { sql } from "../src/infrastructure/database";
import { DAY, HOUR } from "../src/infrastructure/time";
import { fromWallClock } from "../src/infrastructure/zones";
import { createDatabase } from "./cluster";
import { startTestServer, type TestServer } from "./testServer";

/** A number from 0 to 1 that follows from its arguments, so that every order meets the same tastes. */
export function chance(...labels: (string | number)[]): number {
  return hash("md5", labels.join(), "buffer").readUInt32BE() / 2 ** 32;
}

/** A Saturday morning in America, and the day on which the recorded cities were saved. */
export const OPENING = process.env.RECORDED_CITY_NOW ?? "2026-08-22T12:00:00Z";

const DAYS = 21;
// From Sunday. A mid-sized American city's calendars hold about 1,000 outings a fortnight.
const EVENTS_A_DAY = [65, 45, 55, 70, 80, 90, 110];
const KINDS: [Category, share: number, eveningShare: number, subjects: string[]][] = [
  ["concert", 30, 0.8, ["Jazz", "Bluegrass", "Rock", "Indie", "Soul"]],
  ["community", 20, 0.35, ["Book club", "Language", "Volunteer", "Board game"]],
  ["arts", 15, 0.35, ["Gallery", "Pottery", "Theatre", "Poetry"]],
  ["sports", 10, 0.3, ["Hike", "Yoga", "Run", "Soccer"]],
  ["food", 8, 0.3, ["Wine", "Beer", "Cooking"]],
  ["nightlife", 7, 0.95, ["Trivia", "Karaoke", "Dance"]],
  ["other", 4, 0.4, []],
  ["comedy", 2, 0.95, ["Improv"]],
  ["festival", 2, 0.2, ["Fair"]],
  ["film", 2, 0.8, ["Screening"]],
];
const KIND_DRAWS = KINDS.flatMap((kind) => Array<typeof kind>(kind[1]).fill(kind));

/** A third of the events repeat weekly, a third have a title that names their subject, and none has a picture. */
async function inventCity(server: TestServer, seed: number): Promise<string> {
  const zone = "America/Denver";
  const firstDay = Math.floor(Date.parse(OPENING) / DAY) * DAY;
  for (let day = 0; day < DAYS; day++) {
    const midnight = firstDay + day * DAY;
    for (let n = 0; n < EVENTS_A_DAY[new Date(midnight).getUTCDay()]!; n++) {
      const show = n % 3 === 0 ? `weekly ${day % 7} ${n}` : `single ${day} ${n}`;
      const draw = (what: string) => chance(seed, show, what);
      const oneOf = <Item>(items: Item[], what: string) => items[Math.floor(draw(what) * items.length)];
      const [category, , eveningShare, subjects] = oneOf(KIND_DRAWS, "kind")!;
      const hour = draw("evening") < eveningShare ? 17 + draw("hour") * 5 : 8 + draw("hour") * 9;
      await server.addEvent({
        title: `${(draw("named") < 0.33 && oneOf(subjects, "subject")) || "Event"} ${show}`,
        category,
        show_key: show,
        starts_at: new Date(fromWallClock(zone, midnight + (Math.floor(hour * 2) / 2) * HOUR)),
        time_zone: zone,
        venue_name: draw("venue") < 0.8 ? `Venue ${Math.floor(draw("which") ** 2 * 150)}` : "",
        source_ids: ["one", "two", "three"].slice(0, 1 + Math.floor(draw("sources") ** 4 * 3)),
        city_id: "boise",
        lat: 43.61 + (draw("lat") - 0.5) * 0.2,
        lng: -116.2 + (draw("lng") - 0.5) * 0.2,
        approximate: draw("placed") < 0.7,
      });
    }
  }
  return "boise";
}

async function importCity(server: TestServer, sourcesFile: string): Promise<string> {
  await server.runJob("import-events");
  return (JSON.parse(await readFile(sourcesFile, "utf8")) as { cityId: string }[])[0]!.cityId;
}

/**
 * A city's catalogue with no members: invented, or read from the folder with a `sources.json` that RECORDED_CITY names.
 * Each call of `open` starts a server on a copy of its own.
 */
export async function prepareCity(seed: number) {
  const sourcesFile = process.env.RECORDED_CITY && join(process.env.RECORDED_CITY, "sources.json");
  const server = await startTestServer({ now: OPENING, settings: { sourcesFile } });
  const cityId = await (sourcesFile ? importCity(server, sourcesFile) : inventCity(server, seed));
  await server.db.run(sql`VACUUM ANALYZE`);
  await server.stop();
  const template = new URL(server.db.url).pathname.slice(1);
  const open = async () => startTestServer({ now: OPENING, databaseUrl: await createDatabase(undefined, template) });
  return { cityId, open };
}

export type SimulatedCity = Awaited<ReturnType<typeof prepareCity>>;
