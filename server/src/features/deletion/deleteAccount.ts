import { sql } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { forgetCode } from "../auth";
import { refreshChatsWith, withholdFromBlocked } from "../chat";
import { endMatchesOf } from "../matching";
import { lockIdentityOf, removeAccount } from "../members";
import { anonymiseReports } from "../moderation";
import { sweepPhotos } from "../profile";
import { anonymiseBlocks, keepReportable } from "../safety";

/** One transaction, then the photo files. If the server dies between the two, the `sweep-photos` job finishes. */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { db, clock, keyedHash, log } = services;
  const now = clock();
  await db.transaction(async (tx) => {
    const user = await lockIdentityOf(tx, userId);
    if (!user) return;
    // Waits for whatever is being written about the member, and lets nothing new in.
    await tx.run(sql`SELECT FROM users WHERE id = ${userId} FOR UPDATE`);
    await keepReportable(tx, keyedHash, { userId, authId: user.authId }, now);
    await anonymiseReports(tx, userId, user.authId, now);
    await anonymiseBlocks(tx, userId);
    await endMatchesOf(tx, userId, now);
    await withholdFromBlocked(tx, userId);
    tx.disconnect(userId);
    await refreshChatsWith(tx, userId);
    await forgetCode(tx, keyedHash, user.email);
    await removeAccount(tx, userId);
  });
  await sweepPhotos(services).catch((err: unknown) => log.error({ err }, "photo files are left for the next sweep"));
}
