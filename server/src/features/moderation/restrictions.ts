import { DELETED_USER, type Paged, type Restriction } from "@meetup/contract";
import { sql } from "../../infrastructure/database";
import { pageByOffset } from "../../infrastructure/paging";
import { Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { lockIdentity } from "../members";
import { logAction } from "./log";
import { isSomeoneElse } from "./queue";
import { reinstateIdentity, updateReview } from "./accountStatus";

const RESTRICTIONS_PER_PAGE = 50;
const IDENTITY = sql`x.auth_id`;

export function listRestrictions({ db }: Services, moderatorId: string, cursor?: string): Promise<Paged<Restriction>> {
  const query = sql`
    SELECT x.id, x.kind, x.user_id AS "userId", coalesce(p.display_name, ${DELETED_USER}) AS "displayName",
           x.report_id AS "reportId", x.reason, x.created_at AS "createdAt"
    FROM restrictions x LEFT JOIN profiles p ON p.user_id = x.user_id
    WHERE ${isSomeoneElse(IDENTITY, moderatorId)}
    ORDER BY x.created_at DESC, x.id`;
  return pageByOffset(db, query, RESTRICTIONS_PER_PAGE, cursor);
}

export async function liftRestriction({ db, clock }: Services, moderatorId: string, id: string): Promise<void> {
  await db.transaction(async (tx) => {
    const found = await tx.maybe<{ authId: string }>(sql`
      SELECT ${IDENTITY} AS "authId" FROM restrictions x WHERE x.id = ${id} AND ${isSomeoneElse(IDENTITY, moderatorId)}`);
    if (!found) throw new Refusal("not_found", "This has already been lifted.");
    await lockIdentity(tx, found.authId);
    const lifted = await tx.maybe<Pick<Restriction, "kind" | "userId" | "reportId">>(
      sql`DELETE FROM restrictions WHERE id = ${id} RETURNING kind, user_id AS "userId", report_id AS "reportId"`,
    );
    if (!lifted) return;
    await logAction(
      tx,
      { moderatorId, action: `lift_${lifted.kind}`, targetId: lifted.userId, reportId: lifted.reportId },
      clock(),
    );
    await (lifted.kind === "hide" ? updateReview(tx, found.authId) : reinstateIdentity(tx, found.authId));
  });
}
