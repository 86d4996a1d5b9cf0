import { createHash } from "node:crypto";
import { bounds } from "@meetup/contract";
import { raw, sql, type Sql } from "../../infrastructure/database";
import { ME, preferencesFit, THEM } from "../people";

const FIT_WEIGHT = 4;
const TAG_WEIGHT = 5;
const FAVOURED_PER_PAGE = bounds.cardsPerPage / 4;
/** Two more than a page takes, to stand in for the unlucky. */
export const ADMIRERS_READ = FAVOURED_PER_PAGE + 2;
/** Below 1, so that a card's absence from a page does not prove the absence of a like. */
const FAVOUR_CHANCE = 0.9;
/** As shares of a page: how far down a favoured card may start, and how far any card may then slip. */
const FAVOURED_REACH = 0.6;
const SLIP = 0.3;
/** How many people a cursor can remember as dealt before their rank. */
export const MOST_EARLY = 18;

const TAG_WEIGHTS = raw(`'{${Array.from({ length: 64 }, (_, shared) => TAG_WEIGHT ** shared).join()}}'::float8[]`);

/**
 * When `them` comes up in the viewer's deck: an exponential draw over the weight, so that ascending ranks are a
 * weighted shuffle. The draw is fixed for a viewer and an event, since averaging fresh ones would reveal the weights.
 */
export function rankOf(seed: Buffer, now: Date): Sql {
  const draw = sql`((uuid_hash_extended(them.user_id, ${seed.readBigInt64BE()}) & 9007199254740991) + 1)::float8`;
  return sql`(
    -ln(${draw} / 9007199254740992::float8)
    / (${TAG_WEIGHTS})[bit_count((them.tag_mask & me.tag_mask)::bit(64))::integer + 1]
    / CASE WHEN ${preferencesFit(THEM, ME, now)} THEN ${raw(String(FIT_WEIGHT))} ELSE 1 END::float8)`;
}

/** How far a reader has come: everyone up to the rank `after` has been dealt, and so has everyone in `early`. */
export type Progress = { pages: number; after: number; early: string[] };
export const START: Progress = { pages: 0, after: -1, early: [] };

export type Waiting = { id: string; rank: number };

/** Numbers from 0 to 1 that only the seed's holder can foresee. */
function drawsFor(seed: Buffer, occasion: string, count: number): (index: number) => number {
  const bytes = createHash("shake256", { outputLength: count * 4 })
    .update(seed)
    .update(occasion)
    .digest();
  return (index) => bytes.readUInt32BE(index * 4) / 2 ** 32;
}

// Every card slips a little, anew whenever the page's company changes, so a favoured card's move does not stand out.
function arrange(ordinary: Waiting[], favoured: Waiting[], seed: Buffer): string[] {
  const ids = [...ordinary, ...favoured].map(({ id }) => id);
  const draw = drawsFor(seed, ids.join(), ids.length * 2);
  return ids
    .map((id, index) => {
      const start = index < ordinary.length ? index / ordinary.length : FAVOURED_REACH * draw(ids.length + index);
      return { id, position: start + SLIP * draw(index) };
    })
    .sort((a, b) => a.position - b.position)
    .map(({ id }) => id);
}

type Table = {
  /** The next people by rank, one more than a page holds if there are that many. */
  inOrder: Waiting[];
  /** The first of those still to come who like the viewer, by rank. */
  admirers: Waiting[];
  /** Those of `progress.early` who are still in the deck with their rank still to come. */
  stillEarly: Waiting[];
};

/**
 * Admirers are brought forward and not given a larger weight, which would count for less the larger the event. Those
 * past a page's quarter keep their ordinary rank, so the end of a deck tells no more than its start.
 */
export function dealPage(
  { inOrder, admirers, stillEarly }: Table,
  progress: Progress,
  seed: Buffer,
  today: string,
): { ids: string[]; next: Progress | null } {
  const isDue = ({ id }: Waiting): boolean => inOrder.some((next) => next.id === id);
  const isLucky = ({ id }: Waiting): boolean =>
    drawsFor(seed, `${today} ${progress.pages} ${id}`, 1)(0) < FAVOUR_CHANCE;
  const favoured = admirers
    .filter((admirer) => isDue(admirer) || isLucky(admirer))
    .slice(0, Math.min(FAVOURED_PER_PAGE, MOST_EARLY - stillEarly.length));
  const others = inOrder.filter(({ id }) => !favoured.some((admirer) => admirer.id === id));
  const ordinary = others.slice(0, bounds.cardsPerPage - favoured.length);
  const ids = arrange(ordinary, favoured, seed);

  const after = ordinary.at(-1)?.rank;
  if (after === undefined || ordinary.length === others.length) return { ids, next: null };
  const early = [...stillEarly, ...favoured].filter(({ rank }) => rank > after).map(({ id }) => id);
  return { ids, next: { pages: progress.pages + 1, after, early } };
}
