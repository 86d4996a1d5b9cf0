import { once } from "node:events";
import { fillPath, SOCKET_PATH } from "@meetup/contract";
import type {
  ErrorReply,
  Route,
  RouteInput,
  RouteReply,
  ServerEventData,
  ServerEventType,
  ServerFrame,
} from "@meetup/contract";
import { WebSocket } from "ws";

type LooseInput = { params?: Record<string, unknown>; query?: Record<string, unknown>; body?: unknown };

/** Calls the API over real HTTP, as one device would. `ip` is its address as a proxy on loopback would report it. */
export function apiClient(url: string, token?: string, ip?: string) {
  const headers = { ...(token && { authorization: `Bearer ${token}` }), ...(ip && { "x-forwarded-for": ip }) };

  function send(route: Route, { params, query = {}, body }: LooseInput = {}) {
    const search = new URLSearchParams(
      Object.entries(query).flatMap(([key, value]) => (value == null ? [] : [[key, String(value)]])),
    );
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${url}${fillPath(route.path, params)}?${search}`, {
      method: route.method,
      headers: { ...headers, ...(isJson && { "content-type": "application/json" }) },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
  }

  return {
    /** The raw response. */
    send,
    /** The reply, checked against the contract. Throws on any refusal. */
    async call<R extends Route>(route: R, input?: Partial<RouteInput<R>> | { body: FormData }): Promise<RouteReply<R>> {
      const response = await send(route, input as LooseInput);
      const text = await response.text();
      if (!response.ok) throw new Error(`${route.method} ${route.path}: ${response.status} ${text}`);
      const reply: unknown = route.reply && JSON.parse(text);
      route.reply?.parse(reply);
      return reply as RouteReply<R>;
    },
    /** The status and error of a call that must be refused. */
    async refused(route: Route, input?: LooseInput) {
      const response = await send(route, input);
      if (response.ok) throw new Error(`${route.method} ${route.path} was not refused.`);
      return { status: response.status, ...((await response.json()) as ErrorReply).error };
    },
    connect: (serverUrl = url) => connectSocket(serverUrl, headers),
  };
}

async function connectSocket(url: string, headers: Record<string, string>) {
  const socket = new WebSocket(url.replace("http", "ws") + SOCKET_PATH, { headers });
  const frames: ServerFrame[] = [];
  const taken = new Set<ServerFrame>();
  socket.on("message", (text: Buffer) => frames.push(JSON.parse(text.toString()) as ServerFrame));
  await once(socket, "open");
  return {
    socket,
    /** Every frame so far. */
    frames,
    send: (type: string, data: unknown) => socket.send(JSON.stringify({ type, data })),
    /** The oldest frame of this type that `next` has not returned yet. */
    async next<Type extends ServerEventType>(type: Type): Promise<ServerEventData<Type>> {
      const signal = AbortSignal.timeout(15_000);
      for (;;) {
        const frame = frames.find((candidate) => candidate.type === type && !taken.has(candidate));
        if (frame) {
          taken.add(frame);
          return frame.data as ServerEventData<Type>;
        }
        await once(socket, "message", { signal });
      }
    },
  };
}
