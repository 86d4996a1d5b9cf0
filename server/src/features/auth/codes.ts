import { randomInt } from "node:crypto";
import { bounds } from "@meetup/contract";
import { spend, type Allowance } from "../../infrastructure/allowances";
import { sql, type Queries } from "../../infrastructure/database";
import { refuseField } from "../../infrastructure/refusal";
import type { KeyedHash } from "../../infrastructure/secrets";
import type { Services } from "../../infrastructure/services";
import { DAY, MINUTE, shifted } from "../../infrastructure/time";
import { identityOf } from "../members";

const { digits, minutes, tries } = bounds.signInCode;

const ADDRESS_ALLOWANCES: Allowance[] = [
  {
    name: "codes",
    limit: 5,
    windowMs: 10 * MINUTE,
    message: "At most 5 codes in 10 minutes. Use the last one, or wait a little.",
  },
  { name: "codes-a-day", limit: 20, windowMs: DAY, message: "At most 20 codes a day. Try again tomorrow." },
];

// Loose, because a whole venue can share one address.
const NETWORK_ALLOWANCE: Allowance = {
  name: "network-codes",
  limit: 2000,
  windowMs: 10 * MINUTE,
  message: "At most 2,000 codes in 10 minutes from one network. Try again shortly.",
};

/** Does the same whether or not the address has an account. */
export async function mailCode({ db, clock, keyedHash, sendMail }: Services, email: string, ip: string): Promise<void> {
  const now = clock();
  const identity = identityOf(keyedHash, email);
  await spend(db, NETWORK_ALLOWANCE, keyedHash("network", ip), now);
  for (const allowance of ADDRESS_ALLOWANCES) await spend(db, allowance, identity, now);

  const code = String(randomInt(10 ** digits)).padStart(digits, "0");
  await db.run(sql`
    INSERT INTO sign_in_codes (address_hash, code_hash, expires_at)
    VALUES (${keyedHash("address", email)}, ${keyedHash("code", email + code)}, ${shifted(now, minutes * MINUTE)})
    ON CONFLICT (address_hash) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`);
  await sendMail({
    to: email,
    subject: `${code} is your Event Meetup code`,
    text: `Your code is ${code}.\n\nIt works once, for ${minutes} minutes. If you did not ask for it, ignore this mail.\n`,
  });
}

/** Uses up the address's code, or refuses. */
export async function redeemCode({ db, clock, keyedHash }: Services, email: string, code: string): Promise<void> {
  // One statement counts the try and, for the right code, uses up all the rest, so parallel guesses gain nothing.
  const codeHash = keyedHash("code", email + code);
  const attempt = await db.maybe<{ right: boolean }>(sql`
    UPDATE sign_in_codes SET tries = CASE WHEN code_hash = ${codeHash} THEN ${tries} ELSE tries + 1 END
    WHERE address_hash = ${keyedHash("address", email)} AND tries < ${tries} AND expires_at > ${clock()}
    RETURNING code_hash = ${codeHash} AS "right"`);
  if (!attempt) throw refuseField("code", "That code no longer works. Ask for a new one.", "wrong_code");
  if (!attempt.right) throw refuseField("code", "That code is not right. Check the latest e-mail.", "wrong_code");
}

export async function forgetCode(db: Queries, keyedHash: KeyedHash, email: string): Promise<void> {
  await db.run(sql`DELETE FROM sign_in_codes WHERE address_hash = ${keyedHash("address", email)}`);
}
