import { appEvents, type ErrorCode, type Match, type Message, type ServerFrame } from "@meetup/contract";
import type { ConnectionHandlers, OpenConnection } from "./connection";

type Member = { id: string; displayName: string };
type Chat = { memberIds: string[]; messages: Message[]; closed: boolean };

export type MemoryServer = {
  openConnection: OpenConnection;
  admit: (token: string, member: Member) => void;
  /** Opens the match's chat and sends `match:new` to both. `asSeenBy` gives each their own view of it. */
  match: (memberIds: string[], asSeenBy: (memberId: string) => Match) => void;
  closeChat: (conversationId: string) => void;
};

function memoryId(count: number): string {
  return `00000000-0000-0000-0000-${String(count).padStart(12, "0")}`;
}

/** A stand-in for the server's socket, with the same events and nothing stored beyond this object. */
export function createMemoryServer(): MemoryServer {
  const members = new Map<string, Member>();
  const chats = new Map<string, Chat>();
  const connections = new Map<ConnectionHandlers, Member>();
  let stored = 0;

  // Like a network, it never answers within the call.
  function emit(connection: ConnectionHandlers, frame: ServerFrame): void {
    void Promise.resolve().then(() => connections.has(connection) && connection.onFrame(frame));
  }

  function emitTo(memberIds: string[], frameFor: (memberId: string) => ServerFrame): void {
    for (const [connection, { id }] of connections) if (memberIds.includes(id)) emit(connection, frameFor(id));
  }

  function store(connection: ConnectionHandlers, sender: Member, data: { clientId?: string }): void {
    const refuse = (code: ErrorCode, message: string): void =>
      emit(connection, { type: "error", data: { code, message, clientId: data.clientId } });
    const checked = appEvents["message:send"].safeParse(data);
    if (!checked.success) return refuse("invalid_input", checked.error.issues.map(({ message }) => message).join(" "));
    const { conversationId, clientId } = checked.data;
    const chat = chats.get(conversationId);
    if (!chat?.memberIds.includes(sender.id)) return refuse("not_found", "You are not in this chat.");
    const earlier = chat.messages.find((one) => clientId && one.clientId === clientId && one.senderId === sender.id);
    if (earlier) return emitTo([sender.id], () => ({ type: "message:new", data: earlier }));
    if (chat.closed) return refuse("conversation_closed", "This chat is closed.");

    const own: Message = {
      ...checked.data,
      id: memoryId(++stored),
      position: chat.messages.length + 1,
      senderId: sender.id,
      senderName: sender.displayName,
      createdAt: new Date().toISOString(),
    };
    chat.messages.push(own);
    emitTo(chat.memberIds, (id) => ({
      type: "message:new",
      data: id === sender.id ? own : { ...own, clientId: undefined },
    }));
  }

  return {
    openConnection(token, connection) {
      const member = members.get(token);
      if (member) connections.set(connection, member);
      void Promise.resolve().then(() =>
        member ? connections.has(connection) && connection.onOpen() : connection.onClose(),
      );
      return {
        send(frame) {
          if (frame.type === "ping") emit(connection, { type: "pong", data: {} });
          else if (member) store(connection, member, frame.data);
        },
        close: () => void connections.delete(connection),
      };
    },
    admit: (token, member) => void members.set(token, member),
    match(memberIds, asSeenBy) {
      for (const id of memberIds) chats.set(asSeenBy(id).conversationId, { memberIds, messages: [], closed: false });
      emitTo(memberIds, (id) => ({ type: "match:new", data: asSeenBy(id) }));
    },
    closeChat(conversationId) {
      const chat = chats.get(conversationId);
      if (!chat) return;
      chat.closed = true;
      emitTo(chat.memberIds, () => ({ type: "conversation:closed", data: { conversationId } }));
    },
  };
}
