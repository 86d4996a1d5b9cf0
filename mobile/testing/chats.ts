import { routes, type Match, type ServerFrame } from "@meetup/contract";
import { waitFor } from "@testing-library/react-native";
import type { OpenConnection } from "@/services/socket/connection";
import { openWebSocket } from "@/services/socket/webSocket";
import { server, type Member } from ".";

/** A member who is through onboarding. */
export async function addReadyMember(displayName: string) {
  const member = await server.addMember({ displayName });
  await server.call(member, routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
  return member;
}

export async function matchUp(first: Member, second: Member, eventId: string): Promise<Match> {
  const params = { id: eventId };
  for (const member of [first, second])
    await server.call(member, routes.markEvent, { params, body: { kind: "going" } });
  await server.call(first, routes.swipe, { params, body: { toUserId: second.id, decision: "like" } });
  const { match } = await server.call(second, routes.swipe, { params, body: { toUserId: first.id, decision: "like" } });
  for (const member of [first, second])
    await server.call(member, routes.markMatchSeen, { params: { id: match.id }, body: {} });
  return match;
}

const opened: { close: () => void }[] = [];
afterEach(() => opened.splice(0).forEach((connection) => connection.close()));

/** Another member's phone. Rejects if the handshake is refused. */
export async function connectPeer(
  { sessionToken }: { sessionToken: string },
  openConnection: OpenConnection = openWebSocket,
) {
  const frames: ServerFrame[] = [];
  const connection = await new Promise<ReturnType<OpenConnection>>((resolve, reject) => {
    const opening = openConnection(sessionToken, {
      onOpen: () => resolve(opening),
      onFrame: (frame) => frames.push(frame),
      onClose: () => reject(new Error("Refused")),
    });
    opened.push(opening);
  });
  return {
    connection,
    say: (conversationId: string, text: string, clientId?: string) =>
      connection.send({ type: "message:send", data: { conversationId, text, clientId } }),
    /** The data of the first `count` frames of a type, once they have come. */
    heard: (type: ServerFrame["type"], count = 1) =>
      waitFor(() => {
        const found = frames.filter((frame) => frame.type === type).map(({ data }) => data);
        expect(found.length).toBeGreaterThanOrEqual(count);
        return found.slice(0, count);
      }),
  };
}
