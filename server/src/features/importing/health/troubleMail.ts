import type { SourceHealth } from "@meetup/contract";
import { sql } from "../../../infrastructure/database";
import { queueMail, type MailKind } from "../../../infrastructure/mailQueue";
import type { Services } from "../../../infrastructure/services";
import { DAY, shifted } from "../../../infrastructure/time";
import { listSourceHealth } from ".";

const MODERATORS = sql`SELECT id AS "userId" FROM users WHERE role = 'moderator' AND status = 'active'`;

function describeTrouble({ id, label, state, problem, troubledSince }: SourceHealth): string {
  const since = `since ${troubledSince?.slice(0, 10)}`;
  return `${label} (${id}) ${state === "failing" ? `has failed ${since}. ${problem}` : `has had no events ${since}.`}`;
}

export const SOURCE_TROUBLE_MAIL: MailKind = {
  name: "sourceTrouble",
  async compose({ db, clock, settings }, { userId }) {
    if (!(await db.maybe(sql`${MODERATORS} AND id = ${userId}`))) return undefined;
    const dayAgo = shifted(clock(), -DAY).toISOString();
    const troubled = (await listSourceHealth(db, clock())).filter(
      ({ troubledSince }) => troubledSince && troubledSince <= dayAgo,
    );
    if (troubled.length === 0) return undefined;
    const subject =
      troubled.length === 1 ? "1 event source needs a look" : `${troubled.length} event sources need a look`;
    const lines = troubled.map(describeTrouble).join("\n\n");
    return {
      subject,
      text: `${lines}\n\nThe desk in the app's Settings shows every source:\n\n${settings.publicUrl}/app/\n`,
    };
  },
};

/** One mail when sources have failed or been empty for a day, and no more about them until they have recovered. */
export function mailAboutTroubledSources({ db, clock }: Services): Promise<void> {
  const now = clock();
  return db.transaction(async (tx) => {
    const moderators = await tx.many<{ userId: string }>(MODERATORS);
    if (moderators.length === 0) return;
    const untold = await tx.run(sql`
      UPDATE import_sources SET trouble_told = true
      WHERE troubled_since <= ${shifted(now, -DAY)} AND NOT trouble_told AND NOT removed`);
    if (untold > 0) await queueMail(tx, SOURCE_TROUBLE_MAIL, moderators, now);
  });
}
