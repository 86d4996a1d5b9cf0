import { routes, type AppFrame } from "@meetup/contract";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { api } from "@/services/api/client";
import { onSessionEnd, useSession } from "@/services/session";
import { keepSocketOpen, type SocketEvent, type SteadySocket } from "./steadySocket";
import { openWebSocket } from "./webSocket";

export type SocketEventType = SocketEvent["type"];
export type SocketEventData<Type extends SocketEventType> = Extract<SocketEvent, { type: Type }>["data"];

const listeners = new Set<(event: SocketEvent) => void>();
let socket: SteadySocket | undefined;

/** Returns the function that stops listening. */
export function onServerEvent<Type extends SocketEventType>(
  type: Type,
  handle: (data: SocketEventData<Type>) => unknown,
): () => void {
  const listener = (event: SocketEvent): void => {
    if (event.type === type) handle(event.data as SocketEventData<Type>);
  };
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function sendFrame(frame: AppFrame): void {
  socket?.send(frame);
}

/** Connects the signed-in member, and returns the function that disconnects them. */
export function connectMember(): () => void {
  const opened = keepSocketOpen({
    openConnection: openWebSocket,
    currentToken: () => useSession.getState().tokens?.sessionToken,
    checkSession: () => api(routes.readAccount),
    onEvent: (event) => [...listeners].forEach((listener) => listener(event)),
  });
  socket = opened;
  const endings = [
    opened.stop,
    onlineManager.subscribe((online) => online && opened.wake()),
    focusManager.subscribe((focused) => focused && opened.wake()),
    useSession.subscribe(({ tokens }) => tokens && opened.wake()),
  ];
  return () => endings.forEach((end) => end());
}

// At once, and not when the screens go: a late frame would put the member's data back in the cache.
onSessionEnd(() => socket?.stop());
