import type { BlockedMember, PastMatch } from "@meetup/contract";
import { usePagedQuery, type PagedQuery } from "@/hooks/usePagedQuery";
import { blocksKey, fetchBlocks, fetchPastMatches, pastMatchesKey } from "@/features/safety/services/safety.service";

export function useBlockedMembers(): PagedQuery<BlockedMember> {
  return usePagedQuery(blocksKey, fetchBlocks);
}

export function usePastMatches(): PagedQuery<PastMatch> {
  return usePagedQuery(pastMatchesKey, fetchPastMatches);
}
