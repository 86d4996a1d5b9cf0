import type { PublicEvent } from "@meetup/contract";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useLinkingURL } from "expo-linking";
import { eventKeys } from "@/features/events/services/eventKeys";
import { fetchPublicEvent } from "@/features/events/services/events.service";

const EVENT_IN_LINK = /\/(?:e|events)\/([0-9a-f-]{36})/;

/** The event whose link brought a signed-out visitor here. */
export function useInvitation(): PublicEvent | undefined {
  const id = EVENT_IN_LINK.exec(useLinkingURL() ?? "")?.[1];
  const { data } = useQuery({
    queryKey: eventKeys.invitation(id ?? ""),
    queryFn: id ? () => fetchPublicEvent(id) : skipToken,
  });
  return data?.status === "scheduled" ? data : undefined;
}
