import { isDeepStrictEqual } from "node:util";
import { sql } from "../../../infrastructure/database";
import { planOf } from "../../eventRules";
import { markersOf, rememberPlans } from "../../interests";
import { lockMembers } from "../../members";
import { announceEventChanges } from "../../notifications";
import { changeOf, differenceBetween, type Change, type Difference } from "../deriving/changes";
import { deriveEvent, type Surroundings } from "../deriving/deriveEvent";
import { idsIn, type Derived, type Dossier } from "../dossier";
import type { Draft } from "./draft";
import { FOLLOWERS, referredToAmong } from "./followers";
import { insertEvents, insertListings, updateEvents, updateListings, writeMerges } from "./tables";

/** How an event that members knew, by `knownId`, differs from the one that it now is. */
type Transition = Difference & { knownId: string; before: Derived; id: string; after: Derived };

type Outcome = { derived: Map<Dossier, Derived>; transitions: Transition[] };

async function touchPlacedEvents(draft: Draft): Promise<void> {
  const spellingIds = await draft.memory.venues.save(draft.tx);
  if (spellingIds.length === 0) return;
  const listings = await draft.tx.many<{ id: string }>(
    sql`SELECT id FROM listings WHERE spelling_id = ANY (${spellingIds})`,
  );
  await draft.touch(listings.map(({ id }) => id));
}

function deriveAll(draft: Draft): Outcome {
  const { memory, now } = draft;
  const surroundings: Surroundings = { venueOf: memory.venues.venueOf, rules: memory.rules, now };
  const derived = new Map<Dossier, Derived>();
  for (const dossier of draft.touched) derived.set(dossier, deriveEvent(dossier, surroundings));
  const known = [...draft.touched, ...draft.absorbed.map(({ gone }) => gone)];
  const transitions = known.flatMap(({ id: knownId, before }) => {
    const dossier = before && draft.get(knownId);
    const after = dossier && derived.get(dossier);
    if (!after) return [];
    return { ...differenceBetween(before, after, dossier, surroundings), knownId, before, id: dossier.id, after };
  });
  return { derived, transitions };
}

/** Marks and swipes that are under way finish first, and later ones wait for the commit. */
async function lockRegrouped({ tx, absorbed, parted }: Draft): Promise<void> {
  const pairs = [
    ...absorbed.flatMap(({ gone, into }) => (gone.before ? { leaving: gone.id, other: into } : [])),
    ...parted.map(({ part, from }) => ({ leaving: from, other: part.id })),
  ];
  if (pairs.length === 0) return;
  const leavingIds = pairs.map(({ leaving }) => leaving);
  await lockMembers(tx, await markersOf(tx, leavingIds));
  const ids = pairs.flatMap(({ leaving, other }) => [leaving, other]);
  await tx.run(sql`SELECT FROM events WHERE id = ANY (${ids}) ORDER BY id FOR UPDATE`);
}

async function writeKnownEvents(draft: Draft, transitions: Transition[]): Promise<void> {
  const { tx, now, absorbed, parted } = draft;
  const partedIds = new Set(parted.map(({ part }) => part.id));
  const revisedIds = new Set(transitions.flatMap(({ id, knownId, news }) => (news || id !== knownId ? id : [])));
  const writes = transitions
    .filter(({ id, knownId }) => id === knownId)
    .filter(({ id, before, after }) => partedIds.has(id) || revisedIds.has(id) || !isDeepStrictEqual(before, after))
    .map(({ id, after }) => ({ id, event: after, revised: revisedIds.has(id) }));
  // A listing that was merged as it arrived never had a row.
  const revived = writes.filter(({ id }) => partedIds.has(id));
  await insertEvents(tx, revived, now, sql`ON CONFLICT (id) DO NOTHING`);
  const regrouped = [...absorbed.map(({ into }) => into), ...parted.flatMap(({ part, from }) => [part.id, from])];
  await writeMerges(tx, [...new Set(regrouped.flatMap((id) => draft.get(id) ?? []))]);
  await updateEvents(tx, writes);
}

/** Each member is told what changed from the event that they had marked, and their marks and matches follow it. */
async function tellAndMove(draft: Draft, transitions: Transition[]): Promise<void> {
  const { tx, now, parted } = draft;
  for (const { part, from } of parted) {
    for (const follower of FOLLOWERS) await follower.part(tx, from, part.id, idsIn(part));
  }
  const moves = transitions.filter(({ moved, id }) => moved && !parted.some(({ part }) => part.id === id));
  await rememberPlans(
    tx,
    moves.map(({ knownId, before }) => ({ eventId: knownId, plan: planOf(before) })),
  );
  await announceEventChanges(
    tx,
    transitions.flatMap(({ news, knownId }) => (news ? knownId : [])),
    now,
  );
  const gone = transitions.flatMap(({ id, knownId }) => (id === knownId ? [] : knownId));
  for (const goneId of await referredToAmong(tx, gone)) {
    for (const follower of FOLLOWERS) await follower.merge(tx, goneId, draft.get(goneId)?.id ?? goneId);
  }
}

function changesIn(draft: Draft, { derived, transitions }: Outcome): Change[] {
  const grown = new Set(draft.absorbed.map(({ into }) => draft.get(into)?.id));
  const changes: Change[] = [];
  for (const [{ id, before }, event] of derived) {
    if (!before) changes.push(changeOf(event.holdReason === null ? "added" : "held", id, event));
    else if (grown.has(id)) changes.push(changeOf("merged", id, event));
  }
  for (const { id, knownId, before, after, news } of transitions) {
    if (id !== knownId || grown.has(id)) continue;
    // That one source lacks an event for now is no change to it.
    const isUpdated = !isDeepStrictEqual({ ...before, sourceIds: after.sourceIds }, after);
    if (news || isUpdated) changes.push(changeOf(news ?? "updated", id, after));
  }
  return changes;
}

/** Rows that members may be waiting for are locked last, and so only briefly. */
export async function saveDraft(draft: Draft): Promise<Change[]> {
  const { tx, now } = draft;
  await touchPlacedEvents(draft);
  const outcome = deriveAll(draft);
  const added = [...outcome.derived].flatMap(([{ id, before }, event]) => (before ? [] : { id, event }));
  await insertEvents(tx, added, now);
  await insertListings(tx, [...draft.newListings]);
  await updateListings(tx, [...draft.changedListings]);
  await lockRegrouped(draft);
  await writeKnownEvents(draft, outcome.transitions);
  await tellAndMove(draft, outcome.transitions);
  return changesIn(draft, outcome);
}
