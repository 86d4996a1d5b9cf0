import { useIsFocused } from "@react-navigation/native";
import { focusManager, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { useOnline } from "@/hooks/useOnline";
import { keptOffline } from "@/services/queryCache";
import { markRead } from "@/features/chat/services/chats.service";
import { transcriptQuery, type Transcript } from "@/features/chat/services/transcript";

const watchForeground = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/** A chat's messages, which count as read while the member is looking at them. */
export function useTranscript(id: string): UseQueryResult<Transcript> {
  const query = useQuery({
    ...transcriptQuery(id),
    ...keptOffline,
    refetchOnMount: "always",
    // The socket keeps it current, and a refetch would drop the earlier pages that the member is reading.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  const inForeground = useSyncExternalStore(watchForeground, () => focusManager.isFocused());
  const looking = useIsFocused() && inForeground;
  const online = useOnline();
  const newest = query.data?.messages.at(-1);

  useEffect(() => {
    // If this fails, the unread badge stays until the chat is opened again.
    if (newest && looking && online) markRead(newest).catch(() => undefined);
  }, [newest, looking, online]);
  return query;
}
