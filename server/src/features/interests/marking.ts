import { bounds, type Interest, type InterestKind } from "@meetup/contract";
import { spend, type Allowance } from "../../infrastructure/allowances";
import { sql } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { DAY } from "../../infrastructure/time";
import { pinEvent, requireOpenEvent } from "../eventRules";
import { lockMembers } from "../people";

const NEW_MARKS: Allowance = {
  name: "marks",
  limit: bounds.marksPerDay,
  windowMs: DAY,
  message: `You can mark at most ${bounds.marksPerDay} events a day.`,
};

/** Without `hidden`, a new mark shows and an existing one keeps its choice. */
export function markEvent(
  { db, clock }: Services,
  userId: string,
  givenId: string,
  { kind, hidden }: { kind: InterestKind; hidden?: boolean },
): Promise<Interest> {
  const now = clock();
  return db.transaction(async (tx) => {
    await lockMembers(tx, [userId]);
    const eventId = await requireOpenEvent(tx, givenId, now, { pin: true });
    const changed = await tx.maybe<Interest>(sql`
      UPDATE event_interests SET kind = ${kind}, hidden = coalesce(${hidden}, hidden)
      WHERE user_id = ${userId} AND event_id = ${eventId}
      RETURNING kind, hidden`);
    if (changed) return changed;
    await spend(tx, NEW_MARKS, userId, now);
    return tx.one<Interest>(sql`
      INSERT INTO event_interests (user_id, event_id, kind, hidden, created_at)
      VALUES (${userId}, ${eventId}, ${kind}, ${hidden ?? false}, ${now})
      RETURNING kind, hidden`);
  });
}

/** Likes, passes and matches made on the event stay. */
export function unmarkEvent({ db }: Services, userId: string, givenId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockMembers(tx, [userId]);
    const eventId = await pinEvent(tx, givenId);
    await tx.run(sql`DELETE FROM event_interests WHERE user_id = ${userId} AND event_id = ${eventId}`);
  });
}
