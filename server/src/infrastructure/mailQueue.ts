import { empty, join, sql, type Queries, type Sql } from "./database";
import type { Mail } from "./mail";
import type { Services } from "./services";
import { shifted } from "./time";

/** `subjectId` names what the mail is about. One mail waits for each member, kind and subject. */
export type MailAddressee = { userId: string; subjectId?: string };
export type QueuedMail = Required<MailAddressee> & { queuedAt: string };

/** A feature lists its kinds under `mails`. The queue stores no text: a mail is written when it is sent. */
export type MailKind = {
  name: string;
  /** Resolves to nothing when there is no longer anything to say. */
  compose: (services: Services, mail: QueuedMail) => Promise<Omit<Mail, "to"> | undefined>;
  /** A condition on the member that keeps their mail waiting. */
  waitsWhile?: (userId: Sql, now: Date) => Sql;
  /** For this long after a mail, another like it is not queued. `Infinity` lasts until `forgetMail`. */
  quietMs?: number;
};

/**
 * The mail goes out if the caller's transaction commits. Where one like it is waiting already, that one stays, or
 * with `renew` counts as queued now.
 */
export async function queueMail(
  tx: Queries,
  { name, quietMs = Infinity }: Pick<MailKind, "name" | "quietMs">,
  addressees: readonly MailAddressee[],
  now: Date,
  { renew = false } = {},
): Promise<void> {
  if (addressees.length === 0) return;
  if (Number.isFinite(quietMs)) {
    await tx.run(sql`DELETE FROM mail_queue WHERE kind = ${name} AND sent_at <= ${shifted(now, -quietMs)}`);
  }
  const given = JSON.stringify(addressees, ["userId", "subjectId"]);
  // The lock skips a member who is being deleted, where the foreign key would fail the caller's transaction.
  await tx.run(sql`
    INSERT INTO mail_queue (user_id, subject_id, kind, created_at, due_at)
    SELECT u.id, subject_id, ${name}, ${now}, ${now}
    FROM (SELECT DISTINCT "userId", coalesce("subjectId", '') AS subject_id
          FROM json_to_recordset(${given}) AS given ("userId" uuid, "subjectId" text)) addressee,
      LATERAL (SELECT id FROM users WHERE id = addressee."userId" FOR KEY SHARE) u
    ON CONFLICT (user_id, subject_id, kind)
    ${renew ? sql`DO UPDATE SET created_at = ${now}, due_at = ${now}, tries = 0, sent_at = NULL` : sql`DO NOTHING`}`);
}

/** Drops what waits about a subject, for one member or all, and ends the quiet after what was sent about it. */
export async function forgetMail(
  tx: Queries,
  about: { subjectId: string } & ({ userId: string } | { kind: MailKind }),
): Promise<void> {
  const whose = "userId" in about ? sql`user_id = ${about.userId}` : sql`kind = ${about.kind.name}`;
  await tx.run(sql`DELETE FROM mail_queue WHERE subject_id = ${about.subjectId} AND ${whose}`);
}

// The pause between tries doubles from a minute to an hour, so this is three days.
const MAX_TRIES = 78;
// Leaves most connections to the mail server free for sign-in codes.
const MAILS_AT_ONCE = 4;
// Shorter than the first pause, so that no other server takes the mail meanwhile.
const SEND_DEADLINE_MS = 50_000;

type DueMail = QueuedMail & { kind: string; email: string; deliverable: boolean };

/** Sets each row's next try before sending, so that a failure or a dead server only delays its mail. */
function claimDue({ db, clock, mailKinds }: Services): Promise<DueMail[]> {
  const now = clock();
  const readyByKind = mailKinds.map(
    ({ name, waitsWhile }) =>
      sql`WHEN ${name} THEN true ${waitsWhile ? sql`AND NOT ${waitsWhile(sql`waiting.user_id`, now)}` : empty}`,
  );
  return db.many<DueMail>(sql`
    WITH due AS MATERIALIZED (
      SELECT user_id, subject_id, kind FROM mail_queue waiting
      WHERE due_at <= ${now} AND CASE kind ${join(readyByKind, " ")} END
      ORDER BY due_at LIMIT ${MAILS_AT_ONCE} FOR UPDATE SKIP LOCKED)
    UPDATE mail_queue mail
    SET tries = tries + 1, due_at = ${now}::timestamptz + least(2 ^ least(tries, 6), 60) * interval '1 minute'
    FROM due JOIN users u ON u.id = due.user_id
    WHERE (mail.user_id, mail.subject_id, mail.kind) = (due.user_id, due.subject_id, due.kind)
    RETURNING mail.user_id AS "userId", mail.subject_id AS "subjectId", mail.kind, mail.created_at AS "queuedAt",
              u.email, u.status = 'active' AND mail.tries <= ${MAX_TRIES} AS deliverable`);
}

async function deliver(services: Services, { kind: name, email, deliverable, ...mail }: DueMail): Promise<void> {
  const { db, clock, log, mailer, mailKinds } = services;
  const kind = mailKinds.find((known) => known.name === name);
  if (!kind) return;
  const composing = deliverable ? kind.compose(services, mail) : Promise.resolve(undefined);
  const content = await composing.catch((err: unknown) => {
    log.error({ err, kind: name }, "could not write a mail");
    throw err;
  });
  if (content) await mailer.send({ ...content, to: email }, SEND_DEADLINE_MS);
  const row = sql`user_id = ${mail.userId} AND subject_id = ${mail.subjectId} AND kind = ${name}
    AND created_at = ${mail.queuedAt}`;
  await db.run(
    content && kind.quietMs
      ? sql`UPDATE mail_queue SET due_at = NULL, sent_at = ${clock()} WHERE ${row}`
      : sql`DELETE FROM mail_queue WHERE ${row}`,
  );
}

/** Any number of servers may run this at once. No transaction is open while the mail server is spoken to. */
export async function sendQueuedMail(services: Services): Promise<void> {
  while (!services.stopping.aborted) {
    const outcomes = await Promise.allSettled((await claimDue(services)).map((due) => deliver(services, due)));
    // Nothing is due, or the mail server is down.
    if (outcomes.every(({ status }) => status === "rejected")) return;
  }
}
