import { hash } from "node:crypto";
import { bounds, PEOPLE_BANDS, type Category } from "@meetup/contract";
import type { Point } from "../../infrastructure/geo";
import type { Tastes } from "./tastes";

/** What ranking knows of an event. All of it is public, so every member in an area can share it. */
export type Candidate = Point & {
  id: string;
  category: Category;
  /** The venue's date, `YYYY-MM-DD`. */
  day: string;
  show: string;
  /** The first words of its name, which the rooms of one house share. Empty when there is none. */
  venue: string;
  featured: boolean;
  interested: number;
  evening: boolean;
  sources: number;
  /** How good an outing it is, below 20. */
  appeal: number;
  tags: string[];
};

/** A candidate as one member sees it. `taste` is 2 when it is about their `tag`, and 1 when only its category suits. */
export type Rated = { event: Candidate; toMeet: number; taste: number; tag?: string };

// The rest of the row is the same for everyone, which is what brings the first members together.
const OWN_KIND = 3;
const COUNTED = { busiest: 16, ownKind: 6, withRoom: 4 };
const SHORTLISTED = { any: 80, withRoom: 40, ofAKind: 6 };
const AT_MOST = { category: 4, day: 3, venue: 2 } as const;
const FULL_FROM = 60;
const AHEAD_OF_FULL = 2;

/** Of candidates in their order, those that could be among anyone's picks: the best overall, with room, and of each kind. */
export function shortlist(candidates: Candidate[]): Candidate[] {
  const taken = new Map<string, number>();
  function takes(kind: string, most: number): boolean {
    const before = taken.get(kind) ?? 0;
    taken.set(kind, before + 1);
    return before < most;
  }
  return candidates.filter(({ category, tags, interested }) =>
    [
      takes("any", SHORTLISTED.any),
      interested <= FULL_FROM && takes("with room", SHORTLISTED.withRoom),
      ...[`category ${category}`, ...tags].map((kind) => takes(kind, SHORTLISTED.ofAKind)),
    ].includes(true),
  );
}

/** Before anyone is counted. */
export function rate(event: Candidate, tastes: Tastes): Rated {
  const tag = event.tags.find((each) => tastes.tags.has(each));
  return { event, toMeet: 0, taste: tag ? 2 : Number(tastes.categories.has(event.category)), tag };
}

/** The few events on which it pays to count who fits the member. `rated` is in the candidates' order. */
export function worthCounting(rated: Rated[]): Rated[] {
  const withPeople = rated.filter(({ event }) => event.interested > 0 || event.featured);
  const rest = withPeople.slice(COUNTED.busiest);
  const ownKind = rest.filter(({ taste }) => taste > 0).sort((one, other) => other.taste - one.taste);
  const withRoom = rest.filter(({ event }) => event.interested <= FULL_FROM);
  const further = new Set([...ownKind.slice(0, COUNTED.ownKind), ...withRoom.slice(0, COUNTED.withRoom)]);
  return [...withPeople.slice(0, COUNTED.busiest), ...further];
}

/** Each term outweighs all that follow. Below the first band, the public count says where the first members went. */
function merit({ event, toMeet }: Rated, taste: number): number {
  const firstComers = toMeet === 0 ? Math.min(event.interested, 3) : 0;
  return Number(event.featured) * 1e6 + toMeet * 1e4 + firstComers * 1e3 + taste * 100 + event.appeal;
}

function bestFirst(rated: Rated[], meritOf: (each: Rated) => number): Rated[] {
  return rated
    .map((each) => ({ each, merit: meritOf(each) }))
    .sort((one, other) => other.merit - one.merit)
    .map(({ each }) => each);
}

const toMember = (each: Rated): number => merit(each, each.taste);
const toAnyone = (each: Rated): number => merit(each, each.toMeet > 0 ? each.taste : 0);

function addsVariety({ event, toMeet }: Rated, row: Rated[]): boolean {
  if (event.featured || toMeet > 0) return true;
  const alike = (field: keyof typeof AT_MOST): number =>
    row.filter((other) => event[field] !== "" && other.event[field] === event[field]).length;
  return (["category", "day", "venue"] as const).every((field) => alike(field) < AT_MOST[field]);
}

function addsTaste({ event, tag }: Rated, row: Rated[]): boolean {
  return !row.some((other) => (tag ? other.tag === tag : other.event.category === event.category));
}

/** The row with more of `ranked`, up to `length`: one date of a show, and varied while there is a choice. */
function filled(row: Rated[], ranked: Rated[], length: number, isVaried = addsVariety): Rated[] {
  const longer = [...row];
  for (const varied of [true, false]) {
    for (const each of ranked) {
      if (longer.length >= length) return longer;
      const repeats = longer.some(({ event }) => event.show === each.event.show);
      if (!repeats && (!varied || isVaried(each, longer))) longer.push(each);
    }
  }
  return longer;
}

/** The larger a crowd, the fewer members it leads the row for. One who has few to meet there is never turned away. */
function isFullFor(viewerId: string, { event, toMeet }: Rated): boolean {
  if (event.featured || toMeet < PEOPLE_BANDS[0] || event.interested <= FULL_FROM) return false;
  const draw = hash("sha256", viewerId + event.id, "buffer").readUInt32BE() / 2 ** 32;
  return draw > (FULL_FROM / event.interested) ** 3;
}

/** The member's picks, best first. Ties keep the candidates' order, which is the same for everyone. */
export function choosePicks(viewerId: string, rated: Rated[]): Rated[] {
  const forAnyone = bestFirst(rated, toAnyone);
  const full = new Set(rated.filter((each) => isFullFor(viewerId, each)));
  const withRoom = forAnyone.filter((each) => !full.has(each));
  const featured = withRoom.filter(({ event }) => event.featured).length;
  const shared = bounds.picks - OWN_KIND;
  const common = filled(filled([], withRoom, Math.min(shared, featured + AHEAD_OF_FULL)), forAnyone, shared);
  const ownKind = bestFirst(
    rated.filter(({ taste }) => taste > 0),
    // What a tag names comes before a crowd here, or a rare taste would never be served.
    (each) => each.taste * 1e7 + toMember(each),
  );
  const row = bestFirst(filled(filled(common, ownKind, bounds.picks, addsTaste), forAnyone, bounds.picks), toMember);
  const leading = row.filter((each) => !full.has(each)).slice(0, featured + AHEAD_OF_FULL);
  return [...leading, ...row.filter((each) => !leading.includes(each))];
}
