import type { Paged, PastMatch } from "@meetup/contract";
import { sql } from "../../infrastructure/database";
import { pageByOffset } from "../../infrastructure/paging";
import type { Services } from "../../infrastructure/services";
import { eventBriefJson } from "../eventRules";
import { identityOfMember } from "../members";
import { contacts, pastMatchCutoff } from "./contacts";

const PAST_MATCHES_PER_PAGE = 100;

/** An unmatch, a departure, a block, a suspension and a deletion all look the same here. */
export function listPastMatches({ db, clock }: Services, viewerId: string, cursor?: string): Promise<Paged<PastMatch>> {
  const cutoff = pastMatchCutoff(clock());
  const query = sql`
    SELECT past.id AS "targetId", past.display_name AS "displayName", c.id AS "conversationId", c.type = 'group' AS "inGroup",
           ${eventBriefJson(sql`c.event_id`)} AS event, c.created_at AS "createdAt", past.lost_at AS "endedAt",
           EXISTS (SELECT FROM blocked_identities WHERE blocker_id = ${viewerId} AND auth_id = past.auth_id) AS blocked
    FROM (
      SELECT other_id AS id, ${identityOfMember(sql`other_id`)} AS auth_id, conversation_id, display_name, lost_at
      FROM ${contacts()} contact
      WHERE viewer_id = ${viewerId} AND lost_at IS NOT NULL AND (ended_at IS NULL OR ended_at > ${cutoff})
      UNION ALL
      SELECT id, auth_id, conversation_id, display_name, ended_at FROM former_contacts JOIN former_members ON id = former_id
      WHERE viewer_id = ${viewerId} AND ended_at > ${cutoff}) past
    JOIN conversations c ON c.id = past.conversation_id
    ORDER BY past.lost_at DESC, c.id, past.id`;
  return pageByOffset(db, query, PAST_MATCHES_PER_PAGE, cursor);
}
