import type { EventNews } from "@meetup/contract";
import { useQuery } from "@tanstack/react-query";
import { useAction, type Action } from "@/hooks/useAction";
import { useServerEvent } from "@/hooks/useServerEvent";
import { showStoredFirst } from "@/services/firstScreen";
import { keptOffline } from "@/services/queryCache";
import { dismissEventNews, eventNewsKey, fetchEventNews } from "@/features/notifications/services/eventNews.service";

/** What happened to the member's events. The server keeps each piece until they dismiss it, on any phone. */
export function useEventNews(): { news: EventNews[]; dismiss: Action<string> } {
  const { data, refetch } = useQuery({
    queryKey: eventNewsKey,
    queryFn: () => showStoredFirst(eventNewsKey, fetchEventNews),
    ...keptOffline,
  });
  useServerEvent("connected", () => refetch());
  useServerEvent("event:changed", () => refetch());
  return { news: data ?? [], dismiss: useAction(dismissEventNews) };
}
