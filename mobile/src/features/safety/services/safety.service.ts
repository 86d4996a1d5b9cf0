import { routes, type BlockedMember, type Paged, type PastMatch, type RouteInput } from "@meetup/contract";
import { api } from "@/services/api/client";
import { queryClient } from "@/services/queryCache";
import { accountKey } from "@/features/account/services/account.service";
import { dropFromDecks } from "@/features/matching/services/deck";

export const blocksKey = ["blocks"] as const;
export const pastMatchesKey = ["pastMatches"] as const;

export function fetchBlocks(cursor?: string): Promise<Paged<BlockedMember>> {
  return api(routes.listBlocks, { query: { cursor } });
}

export function fetchPastMatches(cursor?: string): Promise<Paged<PastMatch>> {
  return api(routes.listPastMatches, { query: { cursor } });
}

export async function blockMember(userId: string): Promise<void> {
  await api(routes.block, { params: { userId } });
  dropFromDecks(userId);
  // They may be in any match list, chat or group.
  void queryClient.invalidateQueries();
}

export async function unblockMember(userId: string): Promise<void> {
  await api(routes.unblock, { params: { userId } });
  await queryClient.invalidateQueries();
}

export async function sendReport(body: RouteInput<typeof routes.report>["body"]): Promise<void> {
  await api(routes.report, { body });
}

export async function acknowledgeWarning(id: string): Promise<void> {
  await api(routes.acknowledgeWarning, { params: { id } });
  await queryClient.invalidateQueries({ queryKey: accountKey });
}
