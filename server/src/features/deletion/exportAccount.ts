import type { AccountExport } from "@meetup/contract";
import type { Allowance } from "../../infrastructure/allowances";
import { sql, type Sql } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { HOUR } from "../../infrastructure/time";
import { readAccount } from "../account";

const EXPORTS: Allowance = { name: "exports", limit: 10, windowMs: HOUR, message: "At most 10 downloads an hour." };

const DATED = sql`x.created_at AS "createdAt"`;
const AT_EVENT = sql`${DATED}, x.event_id AS "eventId", (SELECT title FROM events WHERE id = x.event_id) AS "eventTitle"`;

export async function exportAccount({ db, clock, throttle }: Services, userId: string): Promise<AccountExport> {
  throttle(EXPORTS, userId, clock());
  const oldestFirst = <Row>(query: Sql): Promise<Row[]> => db.many<Row>(sql`${query} ORDER BY x.created_at`);
  return {
    ...(await readAccount(db, userId)),
    ...(await db.one<Pick<AccountExport, "createdAt" | "termsAcceptedAt">>(
      sql`SELECT ${DATED}, terms_accepted_at AS "termsAcceptedAt" FROM users x WHERE id = ${userId}`,
    )),
    interests: await oldestFirst(
      sql`SELECT ${AT_EVENT}, kind, hidden FROM event_interests x WHERE user_id = ${userId}`,
    ),
    swipes: await oldestFirst(
      sql`SELECT ${AT_EVENT}, to_user_id AS "toUserId", decision FROM swipes x WHERE from_user_id = ${userId}`,
    ),
    matches: await oldestFirst(
      sql`SELECT ${AT_EVENT}, id, ended_at AS "endedAt" FROM matches x WHERE ${userId} IN (user_a, user_b)`,
    ),
    groups: await oldestFirst(sql`
      SELECT ${AT_EVENT}, x.id, x.name, seat.left_at AS "leftAt"
      FROM conversations x JOIN conversation_members seat ON seat.conversation_id = x.id
      WHERE seat.user_id = ${userId} AND x.type = 'group'`),
    messages: await oldestFirst(
      sql`SELECT ${DATED}, conversation_id AS "conversationId", text FROM messages x WHERE sender_id = ${userId}`,
    ),
    blocks: await oldestFirst(
      sql`SELECT ${DATED}, display_name AS "displayName" FROM blocked_identities x WHERE blocker_id = ${userId}`,
    ),
    reports: await oldestFirst(sql`SELECT ${DATED}, reason, note FROM reports x WHERE reporter_id = ${userId}`),
    warnings: await oldestFirst(
      sql`SELECT ${DATED}, id, reason, acknowledged_at AS "acknowledgedAt" FROM warnings x WHERE user_id = ${userId}`,
    ),
  };
}
