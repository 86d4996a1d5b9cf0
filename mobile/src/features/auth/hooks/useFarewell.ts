import { useEffect, useState } from "react";
import { useSession, type SessionEnd } from "@/services/session";
import { holdsUnsent } from "@/services/unsentStorage";

const FAREWELLS: Partial<Record<SessionEnd, string>> = {
  expired: "You were signed out. Sign in again to continue.",
  deleted: "Your account has been deleted.",
};

const UNSENT_KEPT = "You were signed out with messages or likes not sent yet. Sign in again here to keep them.";

/** What a member who did not choose to sign out needs to know. */
export function useFarewell(): string | undefined {
  const ended = useSession((session) => session.ended);
  const [unsentKept, setUnsentKept] = useState(false);
  useEffect(() => void holdsUnsent().then(setUnsentKept), []);
  return unsentKept && (ended ?? "expired") === "expired" ? UNSENT_KEPT : ended && FAREWELLS[ended];
}
