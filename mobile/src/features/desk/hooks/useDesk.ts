import { bounds, routes } from "@meetup/contract";
import type { DeskEvent, DeskTask, DeskVenue, EventSummary, Figures, HeldEvent, NearbyTown } from "@meetup/contract";
import type { SourceHealth, VenueSummary } from "@meetup/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { usePagedQuery, type PagedQuery } from "@/hooks/usePagedQuery";
import { api } from "@/services/api/client";
import { deskKeys } from "@/features/desk/services/desk.service";

export function useTasks(): PagedQuery<DeskTask> {
  return usePagedQuery(deskKeys.tasks, (cursor) => api(routes.listDeskTasks, { query: { cursor } }));
}

export function useHeldEvents(q: string): PagedQuery<HeldEvent> {
  return usePagedQuery(deskKeys.held(q), (cursor) =>
    api(routes.listHeldEvents, { query: { q, cursor, byShow: true } }),
  );
}

export function useVenues(q: string): PagedQuery<VenueSummary> {
  return usePagedQuery(deskKeys.venues(q), (cursor) => api(routes.listVenues, { query: { q, cursor } }));
}

export function useSources(): PagedQuery<SourceHealth> {
  return usePagedQuery(deskKeys.sources, () => api(routes.listSources));
}

/** Events around the moderator's own city: those of one day, or with a search those of any. */
export function usePossibleTwins(day: string, q: string): PagedQuery<EventSummary> {
  const query = { ...(q ? { q } : { day }), radiusKm: bounds.radiusKm.max, brief: true };
  return usePagedQuery(deskKeys.twins(day, q), (cursor) => api(routes.listEvents, { query: { ...query, cursor } }));
}

export function useNearbyTowns(id: string, q: string): PagedQuery<NearbyTown> {
  return usePagedQuery(deskKeys.towns(id, q), () => api(routes.listNearbyTowns, { params: { id }, query: { q } }));
}

export function useDeskEvent(id: string): UseQueryResult<DeskEvent> {
  const queryFn = (): Promise<DeskEvent> => api(routes.readDeskEvent, { params: { id } });
  return useQuery({ queryKey: deskKeys.event(id), queryFn, staleTime: 0 });
}

export function useVenue(id: string): UseQueryResult<DeskVenue> {
  const queryFn = (): Promise<DeskVenue> => api(routes.readVenue, { params: { id } });
  return useQuery({ queryKey: deskKeys.venue(id), queryFn, staleTime: 0 });
}

export function useFigures(): UseQueryResult<Figures> {
  return useQuery({ queryKey: deskKeys.figures, queryFn: () => api(routes.readFigures), staleTime: 0 });
}
