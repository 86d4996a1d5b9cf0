import type { NewPhoto, QueuedReport, Restriction } from "@meetup/contract";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { usePagedQuery, type PagedQuery } from "@/hooks/usePagedQuery";
import {
  fetchNewPhotos,
  fetchReport,
  fetchReports,
  fetchRestrictions,
  moderationKeys,
  type ReportFilter,
} from "@/features/moderation/services/moderation.service";

// None of these is kept offline: others' messages must not rest on a moderator's phone.

export function useReports(filter: ReportFilter): PagedQuery<QueuedReport> {
  return usePagedQuery(moderationKeys.reports(filter), (cursor) => fetchReports(filter, cursor));
}

export function useNewPhotos(): PagedQuery<NewPhoto> {
  return usePagedQuery(moderationKeys.newPhotos, fetchNewPhotos);
}

export function useRestrictions(): PagedQuery<Restriction> {
  return usePagedQuery(moderationKeys.restrictions, fetchRestrictions);
}

export function useQueuedReport(id: string, withEarlier: boolean): UseQueryResult<QueuedReport> {
  return useQuery({
    queryKey: moderationKeys.report(id, withEarlier),
    queryFn: () => fetchReport(id, withEarlier),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}
