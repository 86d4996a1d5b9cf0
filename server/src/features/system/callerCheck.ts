import type { FastifyInstance } from "fastify";
import { Refusal } from "../../infrastructure/refusal";
import { sameSecret, type KeyedHash } from "../../infrastructure/secrets";

export const CALLER_CHECK_PATH = "/health/caller";

/** What a server sees of a request. `isProxyTrusted`: it believes what `peer` says in X-Forwarded-For. */
export type Caller = { peer: string; forwardedFor: string; isProxyTrusted: boolean };

/** Only the operator can make it, since the answer shows addresses behind the proxy. */
export function callerCheckAuthorization(keyedHash: KeyedHash): string {
  return `Bearer ${keyedHash("caller check", "")}`;
}

export function addCallerCheck(app: FastifyInstance, keyedHash: KeyedHash): void {
  app.get(CALLER_CHECK_PATH, { schema: { hide: true } }, ({ headers, ips = [], socket }): Caller => {
    if (!sameSecret(headers.authorization ?? "", callerCheckAuthorization(keyedHash)))
      throw new Refusal("unauthenticated", "This is for the `check` command.");
    const forwardedFor = String(headers["x-forwarded-for"] ?? "");
    return { peer: socket.remoteAddress ?? "", forwardedFor, isProxyTrusted: ips.length > 1 };
  });
}
