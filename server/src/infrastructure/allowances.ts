import { sql, type Queries } from "./database";
import { Refusal } from "./refusal";
import { shifted } from "./time";

export type Allowance = { name: string; limit: number; windowMs: number; message: string };

/**
 * Counts uses in PostgreSQL, so the limit holds across servers, and resolves to the uses so far. A rolled-back
 * transaction gives it back.
 */
export async function spend(db: Queries, allowance: Allowance, subject: string, now: Date, uses = 1): Promise<number> {
  const counted = await db.maybe<{ spent: number }>(sql`
    INSERT INTO allowances AS a (key, spent, resets_at)
    VALUES (${`${allowance.name}:${subject}`}, ${uses}, ${shifted(now, allowance.windowMs)})
    ON CONFLICT (key) DO UPDATE SET
      spent = CASE WHEN a.resets_at <= ${now} THEN 0 ELSE a.spent END + excluded.spent,
      resets_at = CASE WHEN a.resets_at <= ${now} THEN excluded.resets_at ELSE a.resets_at END
    WHERE a.resets_at <= ${now} OR a.spent + excluded.spent <= ${allowance.limit}
    RETURNING spent`);
  if (!counted) throw new Refusal("rate_limited", allowance.message);
  return counted.spent;
}

/** Gives back a use whose work then failed outside the database. */
export async function refund(db: Queries, { name }: Allowance, subject: string): Promise<void> {
  await db.run(sql`UPDATE allowances SET spent = spent - 1 WHERE key = ${`${name}:${subject}`} AND spent > 0`);
}

export async function forgetSpentAllowances(db: Queries, now: Date): Promise<void> {
  await db.run(sql`DELETE FROM allowances WHERE resets_at <= ${now}`);
}

export type Throttle = (allowance: Allowance, subject: string, now: Date) => void;

/** Counts in this process only: for limits on hot paths, where a database write would double the cost. */
export function createThrottle(): Throttle {
  // Each map is in order of expiry, because a window is added when it opens and all last equally long.
  const windowsByName = new Map<string, Map<string, { spent: number; resetsAt: number }>>();
  return ({ name, limit, windowMs, message }, subject, now) => {
    let windows = windowsByName.get(name);
    if (!windows) windowsByName.set(name, (windows = new Map()));
    for (const [key, { resetsAt }] of windows) {
      if (resetsAt > now.getTime()) break;
      windows.delete(key);
    }
    let window = windows.get(subject);
    if (!window) windows.set(subject, (window = { spent: 0, resetsAt: now.getTime() + windowMs }));
    if (++window.spent > limit) throw new Refusal("rate_limited", message);
  };
}
