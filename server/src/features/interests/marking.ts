import { bounds, type Interest, type InterestKind } from "@meetup/contract";
import type { Allowance } from "../../infrastructure/allowances";
import { sql, type Queries, type Sql } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { DAY } from "../../infrastructure/time";
import { eventMeantBy, pinEvent, requireOpenEvent } from "../eventRules";
import { lockMembers, spendByIdentity } from "../members";

const NEW_MARKS: Allowance = {
  name: "marks",
  limit: bounds.marksPerDay,
  windowMs: DAY,
  message: `You can mark at most ${bounds.marksPerDay} events a day. Your marks so far stay; try again tomorrow.`,
};

/** Without `hidden`, a mark keeps the choice last made on this event, also across its removal. The first one shows. */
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
    await spendByIdentity(tx, NEW_MARKS, userId, now);
    const hidBefore = await tx.run(sql`
      DELETE FROM removed_hidden_marks removed
      WHERE user_id = ${userId} AND ${eventMeantBy(sql`removed.event_id`)} = ${eventId}`);
    return tx.one<Interest>(sql`
      INSERT INTO event_interests (user_id, event_id, kind, hidden, created_at)
      VALUES (${userId}, ${eventId}, ${kind}, ${hidden ?? hidBefore > 0}, ${now})
      RETURNING kind, hidden`);
  });
}

/** Likes, passes and matches made on the event stay. */
export function unmarkEvent({ db }: Services, userId: string, givenId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockMembers(tx, [userId]);
    const eventId = await pinEvent(tx, givenId);
    await tx.run(sql`
      WITH removed AS (DELETE FROM event_interests WHERE user_id = ${userId} AND event_id = ${eventId} RETURNING *)
      INSERT INTO removed_hidden_marks (user_id, event_id) SELECT user_id, event_id FROM removed WHERE hidden
      ON CONFLICT DO NOTHING`);
  });
}

/** Stores a query's rows (member, event, kind, time) as marks, with no rule or limit: for sample data. */
export async function addMarks(db: Queries, rows: Sql): Promise<void> {
  await db.run(sql`INSERT INTO event_interests (user_id, event_id, kind, created_at) ${rows} ON CONFLICT DO NOTHING`);
}
