import { routes, type Paged, type ModeratorAction, type QueuedReport, type Restriction } from "@meetup/contract";
import { api } from "@/services/api/client";
import { queryClient } from "@/services/queryCache";

export const moderationKeys = {
  all: ["moderation"],
  queue: ["moderation", "queue"],
  restrictions: ["moderation", "restrictions"],
  report: (id: string) => ["moderation", "report", id],
} as const;

export function fetchQueue(cursor?: string): Promise<Paged<QueuedReport>> {
  return api(routes.listReports, { query: { cursor } });
}

export function fetchReport(id: string): Promise<QueuedReport> {
  return api(routes.readReport, { params: { id } });
}

export function fetchRestrictions(cursor?: string): Promise<Paged<Restriction>> {
  return api(routes.listRestrictions, { query: { cursor } });
}

// After a refusal too, which usually means that another moderator was first.
function refresh(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: moderationKeys.all });
}

export async function actOnReport(id: string, body: ModeratorAction): Promise<void> {
  await api(routes.actOnReport, { params: { id }, body }).finally(() => void refresh());
}

export async function liftRestriction(id: string): Promise<void> {
  await api(routes.liftRestriction, { params: { id } }).finally(() => void refresh());
}
