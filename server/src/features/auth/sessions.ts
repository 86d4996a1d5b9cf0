import type { Tokens } from "@meetup/contract";
import { sql, type Queries } from "../../infrastructure/database";
import { Refusal } from "../../infrastructure/refusal";
import { randomToken, tokenHash } from "../../infrastructure/secrets";
import type { Services } from "../../infrastructure/services";
import { DAY, HOUR, shifted } from "../../infrastructure/time";
import { refusalFor } from "../members";

const SESSION_TOKEN_MS = HOUR;
const REFRESH_TOKEN_MS = 90 * DAY;

export function signedOut(): Refusal {
  return new Refusal("unauthenticated", "Sign in to continue.");
}

export async function openSession(db: Queries, userId: string, now: Date): Promise<Tokens> {
  const tokens = { sessionToken: randomToken(), refreshToken: randomToken() };
  await db.run(sql`
    INSERT INTO sessions (user_id, token_hash, token_expires_at, refresh_hash, refresh_expires_at)
    VALUES (${userId}, ${tokenHash(tokens.sessionToken)}, ${shifted(now, SESSION_TOKEN_MS)},
            ${tokenHash(tokens.refreshToken)}, ${shifted(now, REFRESH_TOKEN_MS)})`);
  return tokens;
}

/** The next tokens derive from the one presented, so a repeated refresh gets the same answer as the first. */
export async function rotateSession({ db, clock, keyedHash }: Services, refreshToken: string): Promise<Tokens> {
  const now = clock();
  const presented = tokenHash(refreshToken);
  const next = { sessionToken: keyedHash("session", refreshToken), refreshToken: keyedHash("refresh", refreshToken) };
  const owner = await db.maybe<{ status: string }>(sql`
    UPDATE sessions s SET
      token_hash = ${tokenHash(next.sessionToken)}, token_expires_at = ${shifted(now, SESSION_TOKEN_MS)},
      refresh_hash = ${tokenHash(next.refreshToken)}, refresh_expires_at = ${shifted(now, REFRESH_TOKEN_MS)},
      prior_refresh_hash = ${presented}
    FROM users u
    WHERE u.id = s.user_id AND u.status = 'active' AND s.refresh_expires_at > ${now}
      AND (s.refresh_hash = ${presented} OR s.prior_refresh_hash = ${presented})
    RETURNING u.status`);
  if (owner) return next;
  const suspended = await db.maybe(sql`
    SELECT 1 FROM sessions s JOIN users u ON u.id = s.user_id
    WHERE u.status = 'suspended' AND (s.refresh_hash = ${presented} OR s.prior_refresh_hash = ${presented})`);
  throw suspended ? refusalFor("suspended") : signedOut();
}

export async function closeSession({ db }: Services, refreshToken: string): Promise<void> {
  const presented = tokenHash(refreshToken);
  await db.transaction(async (tx) => {
    const closed = await tx.maybe<{ userId: string }>(sql`
      DELETE FROM sessions WHERE refresh_hash = ${presented} OR prior_refresh_hash = ${presented}
      RETURNING user_id AS "userId"`);
    if (closed) tx.disconnect(closed.userId);
  });
}

export async function closeSessionsOf(tx: Queries, userIds: string[]): Promise<void> {
  await tx.run(sql`DELETE FROM sessions WHERE user_id = ANY (${userIds})`);
}
