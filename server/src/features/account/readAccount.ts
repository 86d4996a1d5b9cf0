import type { Account } from "@meetup/contract";
import { sql, type Queries } from "../../infrastructure/database";
import { readLocation } from "../location";
import { pendingRemovals, pendingWarnings } from "../moderation";
import { readOwnProfile } from "../profile";

export async function readAccount(db: Queries, userId: string): Promise<Account> {
  const [user, profile, location, warnings, removals] = await Promise.all([
    db.one<Omit<Account, "profile" | "location" | "warnings" | "removals">>(sql`
      SELECT u.id, u.email, u.role, u.birth_date AS "birthDate", u.under_review AS "underReview",
             json_build_object('match', n.on_match, 'message', n.on_message, 'group', n.on_group,
                               'eventReminder', n.on_event_reminder, 'pushToken', n.push_token) AS notifications
      FROM users u JOIN notification_prefs n ON n.user_id = u.id
      WHERE u.id = ${userId}`),
    readOwnProfile(db, userId),
    readLocation(db, userId),
    pendingWarnings(db, userId),
    pendingRemovals(db, userId),
  ]);
  return { ...user, profile, location, warnings, removals };
}
