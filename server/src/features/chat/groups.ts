import type { Person } from "@meetup/contract";
import type { Allowance } from "../../infrastructure/allowances";
import { sql, type Queries } from "../../infrastructure/database";
import { Refusal, refuseField } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { DAY } from "../../infrastructure/time";
import { pinEvent, requireOpenEvent } from "../eventRules";
import { isGoing } from "../interests";
import { lockMembers, spendByIdentity } from "../members";
import { notifyAddedToGroup } from "../notifications";
import { maySee, maySeeAtEvent, personJson } from "../people";
import { requireUnbarredText } from "../screening";
import { accountHidden, noSuchChat, membershipOf } from "./access";
import { announceToMembers, lockConversations, openConversation, membersIn, removeMembers } from "./membership";

const NEW_GROUPS: Allowance = { name: "groups", limit: 50, windowMs: DAY, message: "You can start 50 groups a day." };

async function requireGoing(db: Queries, userId: string, eventId: string): Promise<void> {
  const { going, shown } = await db.one<{ going: boolean; shown: boolean }>(sql`
    SELECT ${maySee(userId, userId)} AS shown, ${isGoing(userId, eventId)} AS going`);
  if (!going) throw new Refusal("interest_required", "Mark yourself as going to start a group.");
  if (!shown) throw accountHidden();
}

/** The member's matches who are going, less those who hide from them on this event. */
export async function listGroupCandidates(db: Queries, userId: string, givenId: string, now: Date): Promise<Person[]> {
  const eventId = await requireOpenEvent(db, givenId, now);
  await requireGoing(db, userId, eventId);
  const candidate = sql`matched.id`;
  const rows = await db.many<{ person: Person }>(sql`
    SELECT ${personJson(userId, candidate, now)} AS person
    FROM (
      SELECT user_b, created_at FROM matches WHERE user_a = ${userId} AND status = 'active'
      UNION ALL SELECT user_a, created_at FROM matches WHERE user_b = ${userId} AND status = 'active'
    ) matched (id, since)
    WHERE ${isGoing(candidate, eventId)} AND ${maySeeAtEvent(userId, candidate, eventId, now)}
    ORDER BY matched.since DESC, matched.id`);
  return rows.map(({ person }) => person);
}

type NewGroup = { eventId: string; name: string; memberIds: string[] };

// So that sending the request again, after its reply was lost, makes no second group.
async function findSameGroup(tx: Queries, userId: string, group: NewGroup): Promise<string | undefined> {
  const same = await tx.maybe<{ id: string }>(sql`
    SELECT id FROM conversations c
    WHERE type = 'group' AND created_by = ${userId} AND event_id = ${group.eventId} AND name = ${group.name}
      AND ${[userId, ...group.memberIds].sort()}::uuid[] = ARRAY(
        SELECT user_id FROM conversation_members WHERE conversation_id = c.id AND left_at IS NULL ORDER BY user_id)`);
  return same?.id;
}

export async function createGroup(
  { db, clock, keyedHash }: Services,
  userId: string,
  group: NewGroup,
): Promise<string> {
  const { name, memberIds } = group;
  const now = clock();
  return db.transaction(async (tx) => {
    // A block or an unmatch then comes wholly before or after the group.
    await lockMembers(tx, [userId, ...memberIds]);
    const eventId = await pinEvent(tx, group.eventId);
    const candidates = new Set((await listGroupCandidates(tx, userId, eventId, now)).map((person) => person.id));
    if (!memberIds.every((memberId) => candidates.has(memberId))) {
      throw refuseField("memberIds", "Everyone in a group must be your match and going to the event.", "forbidden");
    }
    const sameId = await findSameGroup(tx, userId, { ...group, eventId });
    if (sameId) return sameId;
    await requireUnbarredText(tx, keyedHash, userId, { name });
    await spendByIdentity(tx, NEW_GROUPS, userId, now);
    const id = await openConversation(tx, { type: "group", eventId, name, createdBy: userId }, memberIds, now);
    announceToMembers(tx, "conversation:changed", await membersIn(tx, [id]));
    await notifyAddedToGroup(tx, { id, name, createdBy: userId }, memberIds);
    return id;
  });
}

export async function leaveGroup({ db, clock }: Services, userId: string, conversationId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const chat = await tx.maybe<{ type: string }>(sql`SELECT c.type FROM ${membershipOf(userId, conversationId)}`);
    if (!chat) throw noSuchChat();
    if (chat.type !== "group") throw new Refusal("conflict", "Only a group can be left. To end this chat, unmatch.");
    const groupIds = await lockConversations(tx, sql`c.id = ${conversationId}`);
    await removeMembers(tx, groupIds, sql`membership.user_id = ${userId}`, clock());
  });
}
