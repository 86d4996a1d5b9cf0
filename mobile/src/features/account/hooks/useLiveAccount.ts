import { useEffect } from "react";
import { useServerEvent } from "@/hooks/useServerEvent";
import { connectMember } from "@/services/socket/memberSocket";
import { refetchAccount } from "@/features/account/services/account.service";

/** Holds the member's socket open, and keeps their account current through it. */
export function useLiveAccount(): void {
  useEffect(() => connectMember(), []);
  useServerEvent("account:changed", refetchAccount);
  useServerEvent("connected", refetchAccount);
}
