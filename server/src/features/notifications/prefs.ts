import type { PushKind } from "@meetup/contract";
import { raw, sql, type Sql } from "../../infrastructure/database";
import type { Who } from "../people";

export const toggleColumns: Record<PushKind, Sql> = {
  match: raw("on_match"),
  message: raw("on_message"),
  group: raw("on_group"),
  eventReminder: raw("on_event_reminder"),
};

function toggleOn(kind: PushKind | Sql): Sql {
  return sql`CASE ${kind}::text
    WHEN 'match' THEN on_match WHEN 'message' THEN on_message
    WHEN 'group' THEN on_group WHEN 'eventReminder' THEN on_event_reminder END`;
}

export function wantsMail(member: Who, kind: PushKind | Sql): Sql {
  return sql`EXISTS (SELECT FROM notification_prefs WHERE user_id = ${member} AND ${toggleOn(kind)})`;
}

export function wantsPush(member: Who, kind: PushKind | Sql): Sql {
  return sql`EXISTS (
    SELECT FROM notification_prefs WHERE user_id = ${member} AND push_token IS NOT NULL AND ${toggleOn(kind)})`;
}
