import type { Tokens } from "@meetup/contract";
import { create } from "zustand";
import { onStoredByOtherTab } from "./device/otherTabs";
import { eraseTokens, loadTokens, storeTokens } from "./device/tokenStore";

export type SessionEnd = "signedOut" | "expired" | "suspended" | "underage" | "deleted";

type Session = {
  /** Undefined until the stored tokens have been read. */
  tokens: Tokens | null | undefined;
  ended?: SessionEnd;
};

export const useSession = create<Session>(() => ({ tokens: undefined }));

export async function restoreSession(): Promise<void> {
  // A keychain entry that cannot be read, as after a restore onto another phone, means signing in again.
  useSession.setState({ tokens: await loadTokens().catch(() => null) });
}

export async function keepTokens(tokens: Tokens): Promise<void> {
  useSession.setState({ tokens, ended: undefined });
  await storeTokens(tokens);
}

// A tab that kept its tokens through another's renewals would be refused, and sign both out.
onStoredByOtherTab(({ oldValue, newValue }) => {
  const renewed = newValue && oldValue === JSON.stringify(useSession.getState().tokens);
  if (renewed) useSession.setState({ tokens: JSON.parse(newValue) as Tokens });
});

const cleanups = new Set<(ended: SessionEnd) => unknown>();

/** For whatever keeps a member's data on the phone. Call it once, at the top level of that module. */
export function onSessionEnd(cleanup: (ended: SessionEnd) => unknown): void {
  cleanups.add(cleanup);
}

export async function endSession(ended: SessionEnd): Promise<void> {
  useSession.setState({ tokens: null, ended });
  await Promise.allSettled([eraseTokens, ...cleanups].map(async (cleanup) => cleanup(ended)));
}
