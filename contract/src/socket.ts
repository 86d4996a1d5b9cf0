import * as z from "zod";
import { message, messageText } from "./chat";
import { errorCode } from "./errors";
import { match } from "./matching";
import { pushKind } from "./notifications";
import { clientId, id } from "./values";

export const SOCKET_PATH = "/socket";

/** A browser cannot send the bearer header, so it offers two subprotocols: this one, then its token. */
export const BEARER_PROTOCOL = "bearer";

/** Why the server closed a socket. The answer to each is to connect again and fetch what was missed. */
export const closeCodes = {
  /** The server is stopping, or may have missed frames. */
  catchUp: 1012,
  /** One of the member's sessions ended, perhaps this one. */
  checkSession: 4001,
  /** The socket sent too many frames that were no message to store. */
  flooding: 1008,
} as const;

export const appEvents = {
  /** Answered with `pong`. A browser cannot see the protocol's own pings. */
  ping: z.object({}).optional(),
  "message:send": z.object({
    conversationId: id,
    text: messageText,
    clientId: clientId.optional(),
  }),
};

export const serverEvents = {
  "message:new": message,
  "match:new": match,
  "conversation:closed": z.object({ conversationId: id }),
  /** A group began, or a chat's members changed. */
  "conversation:changed": z.object({ conversationId: id }),
  "event:changed": z.object({ eventId: id }),
  /** Something in `GET /me` changed without the member's doing. */
  "account:changed": z.object({}),
  push: z.object({
    kind: pushKind,
    title: z.string(),
    body: z.string(),
    conversationId: id.optional(),
    eventId: id.optional(),
  }),
  pong: z.object({}),
  error: z.object({ code: errorCode, message: z.string(), clientId: z.string().optional() }),
};

type Frames<Events extends Record<string, z.ZodType>> = {
  [Type in keyof Events]: { type: Type; data: z.output<Events[Type]> };
}[keyof Events];

export type AppFrame = Frames<typeof appEvents>;
export type ServerFrame = Frames<typeof serverEvents>;
export type ServerEventType = keyof typeof serverEvents;
export type ServerEventData<Type extends ServerEventType> = z.output<(typeof serverEvents)[Type]>;
