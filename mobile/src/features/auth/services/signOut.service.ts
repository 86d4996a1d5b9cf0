import { routes } from "@meetup/contract";
import { failedWith, isRetryable } from "@/services/api/apiError";
import { api } from "@/services/api/client";
import { loadEndedSessions, storeEndedSessions } from "@/services/device/tokenStore";
import { isAnythingUnsent } from "@/services/outbox";
import { queryClient } from "@/services/queryCache";
import { ask } from "@/services/questions";
import { endSession, useSession } from "@/services/session";

async function tellServer(): Promise<null> {
  for (const refreshToken of await loadEndedSessions()) {
    await api(routes.signOut, { body: { refreshToken } });
    await storeEndedSessions((await loadEndedSessions()).filter((other) => other !== refreshToken));
  }
  return null;
}

/** Ends on the server the sessions that this phone has signed out of. It waits for the network, and keeps trying. */
export async function finishSignOuts(): Promise<void> {
  const retry = (_: number, error: Error): boolean => isRetryable(error) || failedWith(error, "rate_limited");
  await queryClient.prefetchQuery({ queryKey: ["signOuts"], queryFn: tellServer, retry, staleTime: 0 });
}

function mayDropUnsent(): Promise<boolean> {
  const text = "Some messages or likes are not sent yet. If you sign out now, they never will be.";
  return ask({ title: "Sign out anyway?", text, yes: "Sign out", danger: true });
}

/** Works offline too: the phone forgets the member at once, and keeps only what it needs to tell the server later. */
export async function signOut(): Promise<void> {
  if (isAnythingUnsent() && !(await mayDropUnsent())) return;
  const refreshToken = useSession.getState().tokens?.refreshToken;
  const earlier = await loadEndedSessions();
  await endSession("signedOut");
  await storeEndedSessions(refreshToken ? [...earlier, refreshToken] : earlier);
  void finishSignOuts();
}
