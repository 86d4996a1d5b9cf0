import { useEffect } from "react";
import { useServerEvent } from "@/hooks/useServerEvent";
import { queryClient } from "@/services/queryCache";
import { connectMember } from "@/services/socket/memberSocket";
import { accountKey } from "@/features/account/services/account.service";

function refetchAccount(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: accountKey });
}

/** Holds the member's socket open, and keeps their account current through it. */
export function useLiveAccount(): void {
  useEffect(() => connectMember(), []);
  useServerEvent("account:changed", refetchAccount);
  useServerEvent("connected", refetchAccount);
}
