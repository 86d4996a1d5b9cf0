import { setTimeout as pause } from "node:timers/promises";
import type { RouteReply, routes } from "@meetup/contract";
import { sql } from "../../infrastructure/database";
import { IDLE_CONNECTION_MS } from "../../infrastructure/deadlines";
import { unavailable } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { MINUTE } from "../../infrastructure/time";

const HEALTH_DEADLINE_MS = 1800;
const MAIL_CHECK_MS = 2 * MINUTE;

/** Dead mail is no 503: a load balancer would then take chat and events from those who are signed in. */
export async function readHealth({ db, mailer, settings }: Services): Promise<RouteReply<typeof routes.health>> {
  const reached = await Promise.race([db.run(sql`SELECT 1`), pause(HEALTH_DEADLINE_MS, 0, { ref: false })]);
  if (!reached) throw unavailable();
  const { demo, serviceName } = settings;
  return mailer.problem()
    ? {
        status: "degraded",
        problem: "Mail is not going out, so nobody can sign in. The log says why.",
        demo,
        serviceName,
      }
    : { status: "ok", demo, serviceName };
}

async function repeat(ms: number, signal: AbortSignal, work: () => Promise<unknown>): Promise<void> {
  while (!signal.aborted) {
    await work().catch(() => undefined);
    await pause(ms, undefined, { signal }).catch(() => undefined);
  }
}

/** Each server checks its own way to the mail server, and keeps one database connection proven and ready. */
export function keepWatch({ db, mailer, stopping }: Services): void {
  void repeat(MAIL_CHECK_MS, stopping, mailer.check);
  void repeat(IDLE_CONNECTION_MS / 2, stopping, () => db.run(sql`SELECT 1`));
}
