import type { PushKind } from "@meetup/contract";
import { sql, type Sql } from "../../infrastructure/database";
import type { MailKind, QueuedMail } from "../../infrastructure/mailQueue";
import { MINUTE, shifted } from "../../infrastructure/time";
import { wantsMail } from "./prefs";
import { seenSince } from "./presence";
import { unsubscribeUrl } from "./unsubscribe";

// Several heartbeats long, so that a tunnel or a server's restart makes nobody away.
const AWAY_AFTER_MS = 2 * MINUTE;

type AwayMail = Pick<MailKind, "name" | "quietMs"> & {
  toggle: PushKind;
  /** No names, titles or message text: an inbox is often seen by others. */
  subject: string;
  text: string;
  /** A condition that is tested when the mail is about to go. */
  stillNews: (mail: QueuedMail, now: Date) => Sql;
};

/** A mail that waits until its member is away, obeys a toggle, and carries a link that turns that toggle off. */
export function awayMail({ toggle, subject, text, stillNews, ...kind }: AwayMail): MailKind {
  return {
    ...kind,
    waitsWhile: (userId, now) => seenSince(userId, shifted(now, -AWAY_AFTER_MS)),
    async compose(services, mail) {
      const { db, clock, settings } = services;
      const wanted = await db.maybe(
        sql`SELECT WHERE ${wantsMail(mail.userId, toggle)} AND ${stillNews(mail, clock())}`,
      );
      if (!wanted) return undefined;
      const unsubscribe = unsubscribeUrl(services, mail.userId, toggle);
      return {
        subject,
        text: `${text}\n\nOpen ${settings.serviceName}: ${settings.publicUrl}/app/\n\nUnsubscribe: ${unsubscribe}\n`,
        headers: { "List-Unsubscribe": `<${unsubscribe}>`, "List-Unsubscribe-Post": "List-Unsubscribe=One-Click" },
      };
    },
  };
}

/** For `stillNews`: what a member has been back for is no longer news. */
export function awaySinceQueued({ userId, queuedAt }: QueuedMail): Sql {
  return sql`NOT ${seenSince(userId, queuedAt)}`;
}
