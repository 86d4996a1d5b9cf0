import { routes, type Account } from "@meetup/contract";
import { api } from "@/services/api/client";
import { queryClient } from "@/services/queryCache";

export const accountKey = ["account"] as const;

export function fetchAccount(): Promise<Account> {
  return api(routes.readAccount);
}

/** Puts what a save returned into the cached account, ahead of any older read that is still under way. */
export function updateAccount(change: Partial<Account>): void {
  void queryClient.cancelQueries({ queryKey: accountKey }, { revert: false, silent: true });
  queryClient.setQueryData<Account>(accountKey, (account) => account && { ...account, ...change });
}

export async function confirmAge(birthDate: string): Promise<void> {
  updateAccount(await api(routes.confirmAge, { body: { birthDate, acceptTerms: true } }));
}
