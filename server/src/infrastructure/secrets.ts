import { createHmac, hash, randomBytes } from "node:crypto";

/** A keyed hash. `purpose` keeps one use of the key from standing in for another. */
export type KeyedHash = (purpose: string, value: string) => string;

export function keyedHasher(secretKey: string): KeyedHash {
  return (purpose, value) => createHmac("sha256", secretKey).update(`${purpose}\n${value}`).digest("base64url");
}

export function randomToken(): string {
  return randomBytes(32).toString("base64url");
}

/** Enough for random tokens, which cannot be guessed from their hash. */
export function tokenHash(token: string): string {
  return hash("sha256", token, "base64url");
}

/** Compares hashes, so the time taken says nothing about where the two differ. */
export function sameSecret(given: string, expected: string): boolean {
  return tokenHash(given) === tokenHash(expected);
}
