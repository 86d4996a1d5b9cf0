import { appEvents, type ServerFrame } from "@meetup/contract";
import type { RawData } from "ws";
import * as z from "zod";
import { writeTo } from "../../infrastructure/hub";
import { asRefusal, parseInput, Refusal } from "../../infrastructure/refusal";
import type { Clock } from "../../infrastructure/time";
import type { MessageIntake } from "../chat";
import type { MemberSocket } from "./memberSocket";

const SHAPE = 'A frame is JSON text like {"type": "message:send", "data": {…}}.';
const envelope = z.object({ type: z.keyof(z.object(appEvents)), data: z.unknown().optional() });
const namesClientId = z.object({ data: z.object({ clientId: z.string() }) });

function parseJson(bytes: RawData): unknown {
  try {
    return JSON.parse(bytes.toString());
  } catch {
    return undefined;
  }
}

/** Acts on one frame from the app. A bad frame is answered with `error`, and the socket stays open unless they keep coming. */
export function handleFrame(intake: MessageIntake, clock: Clock, socket: MemberSocket, bytes: RawData): void {
  // A client can keep sending after it was told to close.
  if (socket.readyState !== socket.OPEN) return;
  const frame = parseJson(bytes);
  function reply(answer: ServerFrame): void {
    writeTo(socket, JSON.stringify(answer));
    socket.countStrayFrame(clock());
  }
  const refuse = ({ code, message }: Refusal): void =>
    reply({ type: "error", data: { code, message, clientId: namesClientId.safeParse(frame).data?.data.clientId } });
  try {
    const known = envelope.safeParse(frame).data;
    if (!known) throw new Refusal("invalid_input", SHAPE);
    if (known.type === "ping") return reply({ type: "pong", data: {} });
    intake.submit({
      ...parseInput(appEvents["message:send"], known.data ?? {}),
      senderId: socket.userId,
      refuse,
    });
  } catch (error) {
    refuse(asRefusal(error));
  }
}
