import { routes } from "@meetup/contract";
import { api } from "@/services/api/client";
import { queryClient } from "@/services/queryCache";
import { keepTokens } from "@/services/session";

/** Resolves to the address that the code went to. */
export async function requestCode({ email }: { email: string }): Promise<string> {
  await api(routes.requestCode, { body: { email } });
  return email.trim();
}

export async function verifyCode(body: { email: string; code: string }): Promise<void> {
  const tokens = await api(routes.verifyCode, { body });
  // A phone restored from a backup has an earlier member's cache without their tokens.
  queryClient.clear();
  await keepTokens(tokens);
}

export type Service = { demo: boolean; serviceName: string };

export function describeService(): Promise<Service> {
  return api(routes.health);
}
