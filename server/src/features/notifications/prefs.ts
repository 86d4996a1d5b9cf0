import type { NotificationPrefs, NotificationToggles, PushKind } from "@meetup/contract";
import { sql, type Queries, type Sql } from "../../infrastructure/database";

function toggleOn(kind: PushKind | Sql): Sql {
  return sql`CASE ${kind}::text
    WHEN 'match' THEN on_match WHEN 'message' THEN on_message
    WHEN 'group' THEN on_group WHEN 'eventReminder' THEN on_event_reminder END`;
}

export function wantsMail(member: string | Sql, kind: PushKind | Sql): Sql {
  return sql`EXISTS (SELECT FROM notification_prefs WHERE user_id = ${member} AND ${toggleOn(kind)})`;
}

export function wantsPush(member: string | Sql, kind: PushKind | Sql): Sql {
  return sql`EXISTS (
    SELECT FROM notification_prefs WHERE user_id = ${member} AND push_token IS NOT NULL AND ${toggleOn(kind)})`;
}

/** All four toggles start on. */
export async function createPrefs(tx: Queries, userId: string): Promise<void> {
  await tx.run(sql`INSERT INTO notification_prefs (user_id) VALUES (${userId}) ON CONFLICT DO NOTHING`);
}

/** Changes only what is given. Resolves to undefined when the member is gone. */
export function savePrefs(
  db: Queries,
  userId: string,
  { match, message, group, eventReminder, pushToken }: Partial<NotificationToggles> & { pushToken?: string | null },
): Promise<NotificationPrefs | undefined> {
  return db.maybe<NotificationPrefs>(sql`
    UPDATE notification_prefs SET
      on_match = coalesce(${match}, on_match), on_message = coalesce(${message}, on_message),
      on_group = coalesce(${group}, on_group), on_event_reminder = coalesce(${eventReminder}, on_event_reminder),
      push_token = CASE WHEN ${pushToken === undefined} THEN push_token ELSE ${pushToken} END
    WHERE user_id = ${userId}
    RETURNING on_match AS match, on_message AS message, on_group AS "group", on_event_reminder AS "eventReminder",
              push_token AS "pushToken"`);
}
