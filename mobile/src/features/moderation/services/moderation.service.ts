import {
  routes,
  type Paged,
  type ModeratorAction,
  type NewPhoto,
  type QueuedReport,
  type Restriction,
} from "@meetup/contract";
import { api } from "@/services/api/client";
import { queryClient } from "@/services/queryCache";

export type ReportFilter = { status: "open" | "closed"; q?: string };

export const moderationKeys = {
  all: ["moderation"],
  reports: (filter: ReportFilter) => ["moderation", "reports", filter],
  newPhotos: ["moderation", "newPhotos"],
  restrictions: ["moderation", "restrictions"],
  report: (id: string, earlier: boolean) => ["moderation", "report", id, earlier],
} as const;

export function fetchReports(filter: ReportFilter, cursor?: string): Promise<Paged<QueuedReport>> {
  return api(routes.listReports, { query: { ...filter, cursor } });
}

export function fetchReport(id: string, earlier: boolean): Promise<QueuedReport> {
  return api(routes.readReport, { params: { id }, query: { earlier } });
}

export function fetchNewPhotos(cursor?: string): Promise<Paged<NewPhoto>> {
  return api(routes.listNewPhotos, { query: { cursor } });
}

export function fetchRestrictions(cursor?: string): Promise<Paged<Restriction>> {
  return api(routes.listRestrictions, { query: { cursor } });
}

// After a refusal too, which usually means that another moderator was first.
function refresh(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: moderationKeys.all });
}

export function actOnReport(id: string, body: ModeratorAction): Promise<QueuedReport> {
  return api(routes.actOnReport, { params: { id }, body }).finally(() => void refresh());
}

export async function liftRestriction(id: string): Promise<void> {
  await api(routes.liftRestriction, { params: { id } }).finally(() => void refresh());
}

export async function removeNewPhoto(id: string): Promise<void> {
  await api(routes.removeNewPhoto, { params: { id } }).finally(() => void refresh());
}
