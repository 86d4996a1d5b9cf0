import type { QueuedReport, Restriction } from "@meetup/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { usePagedQuery, type PagedQuery } from "@/hooks/usePagedQuery";
import {
  fetchQueue,
  fetchReport,
  fetchRestrictions,
  moderationKeys,
} from "@/features/moderation/services/moderation.service";

// None of these is kept offline: others' messages must not rest on a moderator's phone.

export function useQueue(): PagedQuery<QueuedReport> {
  return usePagedQuery(moderationKeys.queue, fetchQueue);
}

export function useRestrictions(): PagedQuery<Restriction> {
  return usePagedQuery(moderationKeys.restrictions, fetchRestrictions);
}

export function useQueuedReport(id: string): UseQueryResult<QueuedReport> {
  return useQuery({ queryKey: moderationKeys.report(id), queryFn: () => fetchReport(id), staleTime: 0 });
}
