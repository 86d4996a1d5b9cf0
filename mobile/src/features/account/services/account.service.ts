import { ageOn, routes, type Account } from "@meetup/contract";
import dayjs from "dayjs";
import { checkInput } from "@/services/api/apiError";
import { api } from "@/services/api/client";
import { provingAccountExists } from "@/services/deletionAsked";
import { queryClient } from "@/services/queryCache";
import { ask } from "@/services/questions";
import { region } from "@/services/region";

export const accountKey = ["account"] as const;

export function fetchAccount(): Promise<Account> {
  return provingAccountExists(() => api(routes.readAccount));
}

export function refetchAccount(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: accountKey });
}

/** Puts what a save returned into the cached account, ahead of any older read that is still under way. */
export function updateAccount(change: Partial<Account> | ((account: Account) => Partial<Account>)): void {
  void queryClient.cancelQueries({ queryKey: accountKey }, { revert: false, silent: true });
  queryClient.setQueryData<Account>(
    accountKey,
    (account) => account && { ...account, ...(typeof change === "function" ? change(account) : change) },
  );
}

/** The date is stored for good, so every try first shows the age that it gives. */
export async function confirmAge(form: { birthDate: string; acceptTerms: boolean }): Promise<void> {
  const today = dayjs();
  // With the offset, the server counts on the same date as this does.
  const body = checkInput(routes.confirmAge.body, { ...form, utcOffsetMinutes: today.utcOffset() });
  const age = ageOn(body.birthDate, today.format("YYYY-MM-DD"));
  const text = `You were born on ${region.fullDate(dayjs(body.birthDate))}. This cannot be changed later.`;
  if (age < 0 || (await ask({ title: `Are you ${age}?`, text, yes: `Yes, I am ${age}`, no: "Change the date" })))
    updateAccount(await api(routes.confirmAge, { body }));
}
