import { bounds, DELETED_USER, type Conversation, type FullConversation, type Paged } from "@meetup/contract";
import { openCursor, sealCursor } from "../../infrastructure/cursors";
import { empty, sql, type Queries, type Sql } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { isoInstant } from "../../infrastructure/sqlJson";
import { eventBriefJson } from "../eventRules";
import { identityOfMember } from "../members";
import { maySee, personJson } from "../people";
import {
  chatClosed,
  isReadable,
  otherMembers,
  requireReadable,
  membershipOf,
  unreadMessages,
  visibleMessages,
} from "./access";
import { messageJson } from "./history";

// A blocked member goes by the name that the blocker saw, and by this once that account is deleted.
const UNNAMED_BLOCKED_MEMBER = "A former contact";

const viewer = sql`membership.user_id`;
const other = sql`other.user_id`;

type Derived = Pick<Conversation, "name" | "memberCount" | "readOnly">;
type Stored<Whole> = Omit<Whole, keyof Derived> & { name: string | null };

function derive({ type, name, person, memberIds }: Stored<Conversation>): Derived {
  return {
    name: name ?? person?.displayName ?? DELETED_USER,
    memberCount: memberIds.length,
    readOnly: type === "direct" && !person,
  };
}

/** A stored conversation for `membership` and `c`. No part reads more than a page of messages. */
function conversationColumns(now: Date): Sql {
  return sql`
    c.id, c.type, c.name, c.match_id AS "matchId", c.event_id AS "eventId", ${eventBriefJson(sql`c.event_id`)} AS event,
    (SELECT ${personJson(viewer, other, now)} FROM ${otherMembers(viewer)} AND c.type = 'direct') AS person,
    c.created_by AS "createdBy", c.created_at AS "createdAt", membership.opened,
    CASE WHEN c.type = 'group' THEN (
      SELECT display_name FROM profiles WHERE user_id = c.created_by AND ${maySee(viewer, sql`c.created_by`)}
    ) END AS "creatorName",
    ARRAY(
      SELECT ${viewer} UNION ALL SELECT ${other} FROM ${otherMembers(viewer)} AND ${maySee(viewer, other)}
      ORDER BY 1) AS "memberIds",
    (SELECT ${messageJson()} FROM ${visibleMessages()} ORDER BY m.position DESC LIMIT 1) AS "lastMessage",
    (SELECT count(*) FROM (
      SELECT FROM ${unreadMessages()} ORDER BY m.position LIMIT ${bounds.unreadCounted}) unread) AS "unreadCount"`;
}

type ListKey = [activeAt: string, id: string];

export async function listConversations(
  { db, clock, keyedHash }: Services,
  userId: string,
  cursor?: string,
): Promise<Paged<Conversation>> {
  const start = openCursor<ListKey>(keyedHash, "chats", cursor);
  const older = start ? sql`AND (c.last_activity_at, c.id) < (${start[0]}::timestamptz, ${start[1]}::uuid)` : empty;
  // The subquery hides the id from the planner, which then reuses one plan: planning costs as much as running.
  const rows = await db.many<Stored<Conversation> & { activeAt: string }>(sql`
    SELECT ${conversationColumns(clock())}, c.last_activity_at AS "activeAt"
    FROM conversation_members membership JOIN conversations c ON c.id = membership.conversation_id
    WHERE membership.user_id = (SELECT ${userId}::uuid) AND ${isReadable()} ${older}
    ORDER BY c.last_activity_at DESC, c.id DESC LIMIT ${bounds.chatsPerPage + 1}`);
  const items = rows.slice(0, bounds.chatsPerPage).map((row) => ({ ...row, ...derive(row) }));
  const last = rows.length > items.length ? items.at(-1) : undefined;
  return { items, nextCursor: last ? sealCursor(keyedHash, "chats", [last.activeAt, last.id]) : null };
}

export async function readConversation(
  db: Queries,
  userId: string,
  conversationId: string,
  now: Date,
): Promise<FullConversation> {
  await requireReadable(db, userId, conversationId);
  const conversation = await db.maybe<Stored<FullConversation>>(sql`
    SELECT ${conversationColumns(now)},
      to_json(ARRAY(
        SELECT ${personJson(viewer, other, now)} FROM ${otherMembers(viewer)} AND ${maySee(viewer, other)}
        ORDER BY ${other})) AS members,
      to_json(ARRAY(
        SELECT json_build_object('id', ${other}, 'displayName', display_name, 'leftAt', ${isoInstant(sql`other.left_at`)})
        FROM conversation_members other JOIN profiles USING (user_id)
        WHERE other.conversation_id = c.id AND other.left_at IS NOT NULL AND ${maySee(viewer, other)}
        ORDER BY other.left_at)) AS departures,
      ARRAY(
        SELECT coalesce(barred.display_name, ${UNNAMED_BLOCKED_MEMBER}) FROM blocked_identities barred
        WHERE barred.blocker_id = ${viewer} AND barred.auth_id IN (SELECT ${identityOfMember(other)} FROM ${otherMembers(viewer)})
        ORDER BY 1) AS "blockedNames"
    FROM ${membershipOf(userId, conversationId)} AND ${isReadable()}`);
  if (!conversation) throw chatClosed();
  return { ...conversation, ...derive(conversation) };
}
