import { useSession } from "@/services/session";
import { useAccountQuery } from "./useAccount";

export type Stage = "starting" | "signedOut" | "age" | "profile" | "location" | "ready";

/** Derived from the tokens and the account, and never stored. */
export function useStage(): Stage {
  const signedIn = useSession(({ tokens }) => (tokens === undefined ? undefined : tokens !== null));
  const { data: account } = useAccountQuery();
  if (signedIn === false) return "signedOut";
  if (!signedIn || !account) return "starting";
  if (!account.birthDate) return "age";
  if (!account.profile) return "profile";
  return account.location ? "ready" : "location";
}
