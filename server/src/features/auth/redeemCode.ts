import { bounds } from "@meetup/contract";
import { sql, type Queries } from "../../infrastructure/database";
import { Refusal, refuseField } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { DAY, shifted } from "../../infrastructure/time";
import {
  applicantOf,
  codeHashOf,
  isKnownNetwork,
  isStoreReviewer,
  rememberNetwork,
  storeCode,
  type Applicant,
} from "./codes";

/**
 * Comparing a guess with a code is one chance in a million. An address grants 200 chances in any 24 hours, which is 1 in
 * 5,000. The less a caller looks like its owner, the sooner they are refused, so strangers cannot spend the last ones.
 */
const CHANCES_OPEN_TO = { anyNetwork: 40, networkThatAsked: 100, itsFirstGuesses: 170, knownNetwork: 200 };
const CHANCES_FOR_ONE_NETWORK = 20;
const FIRST_GUESSES = 2;

type LiveCode = { id: number; codeHash: string; ownNetwork: boolean; wrongTries: number };

/**
 * The code that this network asked for, and the newest one: a phone may change networks between asking and typing, and
 * its owner cannot tell their own mail from one that a stranger asked for.
 */
function liveCodes(tx: Queries, { address, network }: Applicant, now: Date): Promise<LiveCode[]> {
  return tx.many<LiveCode>(sql`
    SELECT id, code_hash AS "codeHash", network = ${network} AS "ownNetwork",
      (SELECT count(*) FROM wrong_guesses
       WHERE address_hash = ${address} AND network = ${network} AND code_id = code.id) AS "wrongTries"
    FROM sign_in_codes code
    WHERE address_hash = ${address} AND expires_at > ${now}
      AND (network = ${network} OR id = (SELECT max(id) FROM sign_in_codes WHERE address_hash = ${address}))
    ORDER BY "ownNetwork" DESC`);
}

async function chancesLeft(tx: Queries, applicant: Applicant, hasAsked: boolean, now: Date): Promise<number> {
  const { all, own } = await tx.one<{ all: number; own: number }>(sql`
    SELECT count(*) AS "all", count(*) FILTER (WHERE network = ${applicant.network}) AS own
    FROM wrong_guesses WHERE address_hash = ${applicant.address} AND created_at > ${shifted(now, -DAY)}`);
  const { anyNetwork, networkThatAsked, itsFirstGuesses, knownNetwork } = CHANCES_OPEN_TO;
  const forAsker = own < FIRST_GUESSES ? itsFirstGuesses : networkThatAsked;
  const open = (await isKnownNetwork(tx, applicant)) ? knownNetwork : hasAsked ? forAsker : anyNetwork;
  return Math.min(open - all, CHANCES_FOR_ONE_NETWORK - own);
}

/** Resolves to the refusal and does not throw it, since a wrong guess must be committed. */
async function judgeGuess(
  tx: Queries,
  applicant: Applicant,
  guessHash: string,
  now: Date,
): Promise<Refusal | undefined> {
  const codes = (await liveCodes(tx, applicant, now)).filter(({ wrongTries }) => wrongTries < bounds.signInCode.tries);
  if (!codes[0]) return refuseField("code", "That code no longer works. Ask for a new one.", "wrong_code");
  const chances = await chancesLeft(tx, applicant, codes[0].ownNetwork, now);
  if (chances <= 0) {
    const advice = "Ask for a new code on another network, best one where you have signed in before, or try tomorrow.";
    return new Refusal("rate_limited", `Too many wrong codes for this address today. ${advice}`);
  }

  const compared = codes.slice(0, chances);
  const right = compared.find(({ codeHash }) => codeHash === guessHash);
  if (right) {
    await tx.run(sql`DELETE FROM sign_in_codes WHERE address_hash = ${applicant.address} AND id = ${right.id}`);
    await rememberNetwork(tx, applicant, now);
    return undefined;
  }
  await tx.run(sql`
    INSERT INTO wrong_guesses (address_hash, network, code_id, created_at)
    SELECT ${applicant.address}, ${applicant.network}, unnest(${compared.map(({ id }) => id)}::bigint[]), ${now}`);
  return refuseField("code", "That code is not right. Check the latest e-mail.", "wrong_code");
}

/** Uses up one of the address's codes, or refuses. */
export async function redeemCode(services: Services, email: string, code: string, ip: string): Promise<void> {
  const { db, clock, keyedHash, settings } = services;
  const applicant = applicantOf(keyedHash, email, ip);
  const now = clock();
  const refusal = await db.transaction(async (tx) => {
    // One guess at a time, so that parallel ones gain nothing.
    await tx.run(sql`SELECT pg_advisory_xact_lock(hashtextextended(${applicant.address}, 0))`);
    // The reviewers' code works without being asked for.
    if (
      settings.storeReview &&
      isStoreReviewer(services, email) &&
      (await liveCodes(tx, applicant, now)).length === 0
    ) {
      await storeCode(tx, applicant, codeHashOf(services, email, settings.storeReview.code), now);
    }
    return judgeGuess(tx, applicant, codeHashOf(services, email, code), now);
  });
  if (refusal) throw refusal;
}
