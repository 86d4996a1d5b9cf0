import type { Paged, PastMatch } from "@meetup/contract";
import { sql } from "../../infrastructure/database";
import { pageByOffset } from "../../infrastructure/paging";
import type { Services } from "../../infrastructure/services";
import { eventBriefJson } from "../eventRules";
import { maySee } from "../people";

const PAST_MATCHES_PER_PAGE = 100;

/** An unmatch, a departure, a block and a suspension all look the same here. */
export function listPastMatches({ db }: Services, viewerId: string, cursor?: string): Promise<Paged<PastMatch>> {
  const query = sql`
    SELECT theirs.user_id AS "targetId", c.id AS "conversationId", c.type = 'group' AS "inGroup",
           ${eventBriefJson(sql`c.event_id`)} AS event, c.created_at AS "createdAt"
    FROM conversation_members mine JOIN conversation_members theirs USING (conversation_id)
    JOIN conversations c ON c.id = mine.conversation_id
    WHERE mine.user_id = ${viewerId} AND theirs.user_id <> ${viewerId}
      AND (c.closed_at IS NOT NULL OR theirs.left_at IS NOT NULL OR NOT ${maySee(viewerId, sql`theirs.user_id`)})
    ORDER BY c.created_at DESC, c.id, theirs.user_id`;
  return pageByOffset(db, query, PAST_MATCHES_PER_PAGE, cursor);
}
