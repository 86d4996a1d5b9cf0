import type { FullConversation, Message } from "@meetup/contract";
import type { Unsent } from "./messageOutbox";
import type { Transcript } from "./transcript";
import { groupOpening, sentAtLabel } from "./wording";

type NoticeRow = { type: "notice"; key: string; text: string };

export type MessageRow = {
  type: "message";
  key: string;
  message: Message;
  own: boolean;
  /** Above the bubble, in a group. */
  sender?: string;
  note: string;
};

export type UnsentRow = {
  type: "unsent";
  key: string;
  text: string;
  note: string;
  /** The first of a queue that is not moving, one that waits behind it, or neither. */
  trouble?: "stuck" | "behind";
};

export type ChatRow = NoticeRow | MessageRow | UnsentRow;

export function isStuck({ delayed, failure }: Unsent): boolean {
  return Boolean(delayed || failure);
}

function unsentRows(unsent: Unsent[]): UnsentRow[] {
  const isQueueStuck = unsent[0] && isStuck(unsent[0]);
  return unsent.map(({ id, item: { text }, failure }, index) => {
    const row = { type: "unsent", key: id, text } as const;
    if (!isQueueStuck) return { ...row, note: "Sending…" };
    if (index > 0) return { ...row, trouble: "behind", note: "Not sent. It follows the message above." };
    return { ...row, trouble: "stuck", note: failure ?? "Not sent yet. Trying again…" };
  });
}

type Parts = {
  chat: FullConversation;
  transcript: Pick<Transcript, "messages" | "hasEarlier">;
  /** What the chat's row previews, which the transcript may not have reached. */
  previewed: Message | null | undefined;
  unsent: Unsent[];
  ownId: string;
};

/** All that a chat shows, in order: its messages, who came and went, and what is still to be sent. */
export function chatRows({ chat, transcript: { messages, hasEarlier }, previewed, unsent, ownId }: Parts): ChatRow[] {
  const isGroup = chat.type === "group";
  const since = (hasEarlier && messages[0]?.createdAt) || "";
  const departures = chat.departures.filter(({ leftAt }) => leftAt > since);
  const rows: ChatRow[] = [];

  function addDepartures(before?: string): void {
    for (let [next] = departures; next && (!before || next.leftAt < before); [next] = departures) {
      rows.push({ type: "notice", key: `left ${next.id}`, text: `${next.displayName} left the group` });
      departures.shift();
    }
  }

  function addMessage(message: Message): void {
    addDepartures(message.createdAt);
    const own = message.senderId === ownId;
    const sender = isGroup && !own ? message.senderName : undefined;
    const key = message.clientId ?? message.id;
    rows.push({ type: "message", key, message, own, sender, note: sentAtLabel(message.createdAt) });
  }

  if (isGroup && !hasEarlier) rows.push({ type: "notice", key: "opening", text: groupOpening(chat, ownId) });
  messages.forEach(addMessage);
  const missing = previewed ? previewed.position - (messages.at(-1)?.position ?? 0) : 0;
  if (missing > 1) rows.push({ type: "notice", key: "gap", text: "Some messages have not loaded yet" });
  if (previewed && missing > 0) addMessage(previewed);
  addDepartures();
  return [...rows, ...unsentRows(unsent.filter(({ id }) => !rows.some(({ key }) => key === id)))];
}
