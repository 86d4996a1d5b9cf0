import { bounds } from "@meetup/contract";
import { sql, type Queries } from "../../infrastructure/database";
import { networkOf } from "../../infrastructure/networks";
import type { KeyedHash } from "../../infrastructure/secrets";
import type { Services } from "../../infrastructure/services";
import { DAY, MINUTE, shifted } from "../../infrastructure/time";
import { identityOf } from "../members";

const NETWORK_KNOWN_MS = 90 * DAY;

/** An address, and the network from which someone wants to sign in to it, both as keyed hashes. */
export type Applicant = { address: string; network: string };

export function applicantOf(keyedHash: KeyedHash, email: string, ip: string): Applicant {
  return {
    address: keyedHash("address", email),
    // Mixed with the identity, so that the database does not tell which members share a network.
    network: keyedHash("sign-in network", `${identityOf(keyedHash, email)} ${networkOf(ip)}`),
  };
}

/** The reviewers' code is hashed apart from mailed ones, so that a stored one ends with its setting. */
export function codeHashOf(services: Services, email: string, code: string): string {
  return services.keyedHash(isStoreReviewer(services, email) ? "review code" : "code", email + code);
}

export function isStoreReviewer({ settings }: Services, email: string): boolean {
  return settings.storeReview?.email === email;
}

/** Replaces the code that the same network asked for earlier, and no other network's. */
export async function storeCode(
  db: Queries,
  { address, network }: Applicant,
  codeHash: string,
  now: Date,
): Promise<void> {
  await db.run(sql`
    INSERT INTO sign_in_codes (address_hash, network, code_hash, expires_at)
    VALUES (${address}, ${network}, ${codeHash}, ${shifted(now, bounds.signInCode.minutes * MINUTE)})
    ON CONFLICT (address_hash, network)
    DO UPDATE SET id = DEFAULT, code_hash = excluded.code_hash, expires_at = excluded.expires_at`);
}

/** Whether the address has signed in from this network before. */
export async function isKnownNetwork(db: Queries, { address, network }: Applicant): Promise<boolean> {
  return (await db.run(sql`SELECT FROM known_networks WHERE address_hash = ${address} AND network = ${network}`)) > 0;
}

export async function rememberNetwork(db: Queries, { address, network }: Applicant, now: Date): Promise<void> {
  await db.run(sql`
    INSERT INTO known_networks (address_hash, network, signed_in_at) VALUES (${address}, ${network}, ${now})
    ON CONFLICT (address_hash, network) DO UPDATE SET signed_in_at = excluded.signed_in_at`);
}

/** For a deleted account. Wrong guesses stay for their day, since the address can sign up again. */
export async function forgetCode(db: Queries, keyedHash: KeyedHash, email: string): Promise<void> {
  const address = keyedHash("address", email);
  await db.run(sql`DELETE FROM sign_in_codes WHERE address_hash = ${address}`);
  await db.run(sql`DELETE FROM known_networks WHERE address_hash = ${address}`);
}

export async function forgetOldCodes(db: Queries, now: Date): Promise<void> {
  await db.run(sql`DELETE FROM sign_in_codes WHERE expires_at <= ${now}`);
  await db.run(sql`DELETE FROM wrong_guesses WHERE created_at <= ${shifted(now, -DAY)}`);
  await db.run(sql`DELETE FROM known_networks WHERE signed_in_at <= ${shifted(now, -NETWORK_KNOWN_MS)}`);
}
