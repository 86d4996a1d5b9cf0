import { fillPath, routes, type Route, type RouteInput, type RouteReply, type Tokens } from "@meetup/contract";
import { onlineManager } from "@tanstack/react-query";
import type { AxiosRequestConfig } from "axios";
import { doubtConnection } from "@/services/connection";
import { wasDeletionAsked } from "@/services/deletionAsked";
import { endSession, keepTokens, useSession } from "@/services/session";
import { checkInput, failedWith, toApiError } from "./apiError";
import { http } from "./http";

async function send<Reply>(config: AxiosRequestConfig, token?: string): Promise<Reply> {
  try {
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    return (await http.request<Reply>({ ...config, headers })).data;
  } catch (cause) {
    const error = toApiError(cause);
    if (failedWith(error, "offline")) onlineManager.setOnline(false);
    if (failedWith(error, "timeout")) doubtConnection();
    if (failedWith(error, "suspended")) await endSession("suspended");
    if (failedWith(error, "underage")) await endSession("underage");
    throw error;
  }
}

let renewal: Promise<void> | undefined;

async function renew({ refreshToken }: Tokens): Promise<void> {
  const stillCurrent = (): boolean => useSession.getState().tokens?.refreshToken === refreshToken;
  try {
    const tokens = await api(routes.refreshSession, { body: { refreshToken } });
    if (stillCurrent()) await keepTokens(tokens);
  } catch (error) {
    // Only the server's own "no" signs a member out.
    if (failedWith(error, "unauthenticated") && stillCurrent())
      await endSession((await wasDeletionAsked()) ? "deleted" : "expired");
    throw error;
  }
}

/** Replaces a session token that the server refused. Callers that fail together share one refresh. */
async function renewSession(refusedToken: string): Promise<void> {
  const { tokens } = useSession.getState();
  if (tokens?.sessionToken !== refusedToken) return;
  await (renewal ??= renew(tokens).finally(() => (renewal = undefined)));
}

/** A request with the member's token, which is renewed if it has expired. */
export async function sendSignedIn<Reply>(config: AxiosRequestConfig): Promise<Reply> {
  const token = useSession.getState().tokens?.sessionToken;
  try {
    return await send<Reply>(config, token);
  } catch (error) {
    if (!token || !failedWith(error, "unauthenticated")) throw error;
    await renewSession(token);
    return send<Reply>(config, useSession.getState().tokens?.sessionToken);
  }
}

type Input<R extends Route> = Partial<RouteInput<R>> & { signal?: AbortSignal };

/** Calls a contract route. The body is checked first, so a form gets its field errors with no round trip. */
export async function api<R extends Route>(route: R, input?: Input<R>): Promise<RouteReply<R>> {
  const { params, query, body, signal } = (input ?? {}) as {
    params?: Record<string, unknown>;
    query?: object;
    body?: unknown;
    signal?: AbortSignal;
  };
  const config = {
    method: route.method,
    url: fillPath(route.path, params),
    params: query,
    data: route.body && checkInput(route.body, body),
    signal,
  };
  return route.access === "public" ? send(config) : sendSignedIn(config);
}
