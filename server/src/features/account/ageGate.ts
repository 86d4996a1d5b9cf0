import { ageOn, bounds } from "@meetup/contract";
import { sql } from "../../infrastructure/database";
import { refuseField } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { MINUTE, shifted, utcDate } from "../../infrastructure/time";
import { forgetCode } from "../auth";
import { refusalFor, refuseIdentity, removeAccount, requireWelcomeIdentity, storeBirthDate } from "../members";

/** Stores an adult's birth date for good. For a minor, nothing remains but the refusal of their identity. */
export async function confirmAge(
  { db, clock, keyedHash }: Services,
  userId: string,
  birthDate: string,
  utcOffsetMinutes = 0,
): Promise<void> {
  const now = clock();
  const age = ageOn(birthDate, utcDate(shifted(now, utcOffsetMinutes * MINUTE)));
  // A slip of the finger must not refuse an identity for good.
  if (age < 0) throw refuseField("birthDate", "That date is in the future.");
  if (age > bounds.oldestAge) throw refuseField("birthDate", "Check the year.");

  const adult = age >= bounds.adultAge;
  await db.transaction(async (tx) => {
    const user = await tx.one<{ authId: string; email: string; stored: string | null }>(sql`
      SELECT auth_id AS "authId", email, birth_date AS stored FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
    if (user.stored === birthDate) return;
    if (user.stored) throw refuseField("birthDate", "Your date of birth cannot be changed.", "conflict");
    if (adult) {
      await requireWelcomeIdentity(tx, user.authId);
      await storeBirthDate(tx, userId, birthDate, now);
    } else {
      await refuseIdentity(tx, user.authId, "underage", now);
      await forgetCode(tx, keyedHash, user.email);
      await removeAccount(tx, userId);
    }
  });
  if (!adult) throw refusalFor("underage");
}
