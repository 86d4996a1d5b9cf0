import type { Account } from "@meetup/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { showStoredFirst } from "@/services/firstScreen";
import { keptOffline } from "@/services/queryCache";
import { useSession } from "@/services/session";
import { accountKey, fetchAccount } from "@/features/account/services/account.service";

export function useAccountQuery(): UseQueryResult<Account> {
  const signedIn = useSession(({ tokens }) => Boolean(tokens));
  return useQuery({
    queryKey: accountKey,
    queryFn: () => showStoredFirst(accountKey, fetchAccount),
    enabled: signedIn,
    ...keptOffline,
  });
}

/** For screens behind sign-in, which are shown only once the account is known. */
export function useAccount(): Account {
  const { data } = useAccountQuery();
  // Signing out empties the cache a moment before the screen goes.
  const [atMount] = useState(data);
  const account = data ?? atMount;
  if (!account) throw new Error("useAccount was called before sign-in.");
  return account;
}

/** Reads the account again when a screen opens. `fresh` turns true once that read has succeeded, and stays so. */
export function useFreshAccount(): { query: UseQueryResult<Account>; fresh: boolean } {
  const query = useAccountQuery();
  const [openedAt] = useState(() => Date.now());
  const { refetch } = query;
  useEffect(() => void refetch(), [refetch]);
  return { query, fresh: query.dataUpdatedAt >= openedAt };
}
