import type { AccountExport } from "@meetup/contract";
import type { Allowance } from "../../infrastructure/allowances";
import { sql, type Sql } from "../../infrastructure/database";
import { asRefusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { HOUR } from "../../infrastructure/time";
import { readAccount } from "../account";
import { flagsBy } from "../desk";
import { marksOf } from "../interests";
import { identityOfMember, spendByIdentity } from "../members";
import { reportsBy } from "../moderation";
import { readPhotoFile } from "../profile";

const EXPORTS: Allowance = { name: "exports", limit: 10, windowMs: HOUR, message: "At most 10 downloads an hour." };

const DATED = sql`x.created_at AS "createdAt"`;
const AT_EVENT = sql`${DATED}, x.event_id AS "eventId", (SELECT title FROM events WHERE id = x.event_id) AS "eventTitle"`;

/** A photo whose file is lost is left out, so that it cannot keep a member from the rest of their data. */
async function readPhotoFiles(dataDir: string, photoIds: string[]): Promise<AccountExport["photoFiles"]> {
  const files: AccountExport["photoFiles"] = [];
  for (const id of photoIds) {
    try {
      files.push({ name: `${id}.jpg`, base64: (await readPhotoFile(dataDir, id, "large")).toString("base64") });
    } catch (error) {
      if (asRefusal(error).code !== "not_found") throw error;
    }
  }
  return files;
}

export async function exportAccount({ db, clock, settings }: Services, userId: string): Promise<AccountExport> {
  await spendByIdentity(db, EXPORTS, userId, clock());
  const account = await readAccount(db, userId);
  const oldestFirst = <Row>(query: Sql): Promise<Row[]> => db.many<Row>(sql`${query} ORDER BY x.created_at`);
  return {
    ...account,
    photoFiles: await readPhotoFiles(settings.dataDir, account.profile?.photoIds ?? []),
    ...(await db.one<Pick<AccountExport, "createdAt" | "termsAcceptedAt">>(
      sql`SELECT ${DATED}, terms_accepted_at AS "termsAcceptedAt" FROM users x WHERE id = ${userId}`,
    )),
    interests: await oldestFirst(sql`SELECT ${AT_EVENT}, kind, hidden FROM ${marksOf(userId)} x`),
    swipes: await oldestFirst(
      sql`SELECT ${AT_EVENT}, to_user_id AS "toUserId", decision FROM swipes x WHERE from_user_id = ${userId}`,
    ),
    matches: await oldestFirst(
      sql`SELECT ${AT_EVENT}, id, ended_at AS "endedAt" FROM matches x WHERE ${userId} IN (user_a, user_b)`,
    ),
    groups: await oldestFirst(sql`
      SELECT ${AT_EVENT}, x.id, x.name, own.left_at AS "leftAt"
      FROM conversations x JOIN conversation_members own ON own.conversation_id = x.id
      WHERE own.user_id = ${userId} AND x.type = 'group'`),
    messages: await oldestFirst(
      sql`SELECT ${DATED}, conversation_id AS "conversationId", text FROM messages x WHERE sender_id = ${userId}`,
    ),
    blocks: await oldestFirst(
      sql`SELECT ${DATED}, display_name AS "displayName" FROM blocked_identities x WHERE blocker_id = ${userId}`,
    ),
    reports: await oldestFirst(sql`SELECT ${DATED}, reason, note FROM ${reportsBy(userId)} x`),
    flags: await oldestFirst(sql`SELECT ${AT_EVENT}, reason, note FROM ${flagsBy(userId)} x`),
    warnings: await oldestFirst(
      sql`SELECT ${DATED}, id, reason, acknowledged_at AS "acknowledgedAt" FROM warnings x WHERE auth_id = ${identityOfMember(userId)}`,
    ),
  };
}
