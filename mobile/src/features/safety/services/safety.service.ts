import { routes, type BlockedMember, type Paged, type PastMatch, type RouteInput } from "@meetup/contract";
import { api } from "@/services/api/client";
import { queryClient } from "@/services/queryCache";
import { accountKey } from "@/features/account/services/account.service";

export const blocksKey = ["blocks"] as const;
export const pastMatchesKey = ["pastMatches"] as const;

export function fetchBlocks(cursor?: string): Promise<Paged<BlockedMember>> {
  return api(routes.listBlocks, { query: { cursor } });
}

export function fetchPastMatches(cursor?: string): Promise<Paged<PastMatch>> {
  return api(routes.listPastMatches, { query: { cursor } });
}

const blockListeners = new Set<(userId: string) => void>();

/** For a feature that keeps people outside the query cache. */
export function onBlock(listener: (userId: string) => void): void {
  blockListeners.add(listener);
}

export async function blockMember(userId: string): Promise<void> {
  await api(routes.block, { params: { userId } });
  for (const listener of blockListeners) listener(userId);
  // They may be in any match list, chat or group.
  void queryClient.invalidateQueries();
}

export async function unblockMember(userId: string): Promise<void> {
  await api(routes.unblock, { params: { userId } });
  await queryClient.invalidateQueries();
}

export type ReportInput = RouteInput<typeof routes.report>["body"];

export async function sendReport(body: ReportInput): Promise<void> {
  await api(routes.report, { body });
}

export async function acknowledgeWarning(id: string): Promise<void> {
  await api(routes.acknowledgeWarning, { params: { id } });
  await queryClient.invalidateQueries({ queryKey: accountKey });
}

export async function acknowledgeRemoval(id: string): Promise<void> {
  await api(routes.acknowledgeRemoval, { params: { id } });
  await queryClient.invalidateQueries({ queryKey: accountKey });
}
