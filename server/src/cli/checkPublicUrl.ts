import { once } from "node:events";
import type { IncomingMessage } from "node:http";
import { routes, SOCKET_PATH } from "@meetup/contract";
import { WebSocket } from "ws";
import { CALLER_CHECK_PATH, callerCheckAuthorization, type Caller } from "../features/system";
import type { KeyedHash } from "../infrastructure/secrets";
import { CommandFailure } from "./failure";

const TIMEOUT_MS = 10_000;
// Only ever the text of a header. It is from the range that is reserved for examples.
const CLAIMED_ADDRESS = "192.0.2.1";

async function ask(url: string, headers = {}): Promise<Response> {
  return fetch(url, { headers, redirect: "manual", signal: AbortSignal.timeout(TIMEOUT_MS) }).catch((error: Error) => {
    const cause = error.cause instanceof Error ? error.cause.message : error.message;
    throw new CommandFailure(`${url} does not answer (${cause}). Check that the server and its proxy run.`);
  });
}

export async function checkHealth(publicUrl: string): Promise<string> {
  const response = await ask(publicUrl + routes.health.path);
  const health = routes.health.reply.safeParse(await response.json().catch(() => undefined)).data;
  if (!health) throw new CommandFailure(`${publicUrl} answers ${response.status}, and not as a healthy server does.`);
  if (health.problem) throw new CommandFailure(health.problem);
  return `${publicUrl} answers.`;
}

/** With no token the server refuses the handshake. A proxy that drops the upgrade gets "no such route" instead. */
export async function checkSocket(publicUrl: string): Promise<string> {
  const socket = new WebSocket(publicUrl + SOCKET_PATH, { handshakeTimeout: TIMEOUT_MS });
  const [, response] = (await once(socket, "unexpected-response")) as [unknown, IncomingMessage];
  response.destroy();
  if (response.statusCode === 401) return "A handshake reaches the server.";
  throw new CommandFailure(
    `A handshake gets ${response.statusCode}, so chat cannot work. Have the proxy pass WebSocket upgrades on ${SOCKET_PATH}.`,
  );
}

export async function checkCaller(publicUrl: string, port: number, keyedHash: KeyedHash): Promise<string> {
  const headers = { authorization: callerCheckAuthorization(keyedHash), "x-forwarded-for": CLAIMED_ADDRESS };
  const response = await ask(publicUrl + CALLER_CHECK_PATH, headers);
  if (!response.ok) throw new CommandFailure(`The server at ${publicUrl} does not run with this SECRET_KEY.`);
  const { peer, forwardedFor, isProxyTrusted } = (await response.json()) as Caller;
  const added = forwardedFor.split(",").at(-1)?.trim();
  if (!added || added === CLAIMED_ADDRESS) {
    if (publicUrl.startsWith("http:") && Number(new URL(publicUrl).port || 80) === port) return "There is no proxy.";
    throw new CommandFailure(
      "The proxy does not add the caller's address to X-Forwarded-For, so limits on sign-in cannot tell callers apart.",
    );
  }
  if (isProxyTrusted) return `The server sees this machine as ${added}.`;
  throw new CommandFailure(`All callers count as ${peer}, and share one limit on sign-in. Add it to TRUSTED_PROXIES.`);
}
