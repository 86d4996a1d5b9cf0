import type { FullConversation } from "@meetup/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useAction, type Action } from "@/hooks/useAction";
import { useIsLooking } from "@/hooks/useIsLooking";
import { useOnline } from "@/hooks/useOnline";
import { useAccount } from "@/features/account/hooks/useAccount";
import { chatRows, type ChatRow } from "@/features/chat/services/chatRows";
import { markRead } from "@/features/chat/services/chats.service";
import { messageOutbox } from "@/features/chat/services/messageOutbox";
import { loadEarlier, transcriptQuery, type Transcript } from "@/features/chat/services/transcript";
import { useChats } from "./useChats";

export type ChatLogState = {
  query: UseQueryResult<Transcript>;
  /** Undefined while there is nothing to show yet. */
  rows: ChatRow[] | undefined;
  /** Undefined once the chat's first message is there. */
  earlier: Action<void> | undefined;
  /** Undefined while the reader is at the foot. Otherwise, how many messages have come since they scrolled up. */
  newBelow: number | undefined;
  onFootChange: (atFoot: boolean) => void;
};

const NOTHING_HELD = { messages: [], hasEarlier: false };

/** A chat's rows. Messages count as read only while the member is looking at the foot of them. */
export function useChatLog(chat: FullConversation): ChatLogState {
  const { id } = chat;
  const ownId = useAccount().id;
  const query = useQuery(transcriptQuery(id));
  const listed = useChats().data?.find((one) => one.id === id);
  const unsent = messageOutbox.useStore(({ entries }) => entries).filter(({ item }) => item.conversationId === id);
  const earlier = useAction(() => loadEarlier(id));
  const [leftFootAt, setLeftFootAt] = useState<number>();

  const messages = query.data?.messages;
  const newest = messages?.at(-1);
  const online = useOnline();
  const reading = useIsLooking() && online && messages !== undefined && leftFootAt === undefined;
  useEffect(() => {
    // If this fails, the unread badge stays until the chat is opened again.
    if (reading) markRead(id, newest?.id).catch(() => undefined);
  }, [reading, id, newest?.id]);

  const transcript = query.data ?? (listed && !online ? NOTHING_HELD : undefined);
  return {
    query,
    rows: transcript && chatRows({ chat, transcript, previewed: listed?.lastMessage, unsent, ownId }),
    earlier: transcript?.hasEarlier ? earlier : undefined,
    newBelow:
      leftFootAt === undefined
        ? undefined
        : (messages ?? []).filter(({ position, senderId }) => position > leftFootAt && senderId !== ownId).length,
    onFootChange: (atFoot) => setLeftFootAt((since) => (atFoot ? undefined : (since ?? newest?.position ?? 0))),
  };
}
