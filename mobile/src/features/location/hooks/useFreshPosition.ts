import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useOnline } from "@/hooks/useOnline";
import { navigationRef } from "@/navigation/linking";
import { whenFirstScreenPainted } from "@/services/firstScreen";
import { useAccount } from "@/features/account/hooks/useAccount";
import { refreshPosition } from "@/features/location/services/location.service";

/** Refreshes the position at the start, on each return to the app, and when the connection comes back. */
export function useFreshPosition(): void {
  const online = useOnline();
  const { location } = useAccount();
  const refresh = useEffectEvent(async () => {
    await whenFirstScreenPainted();
    // Nobody asked for this, so a failed call just waits for the next return.
    const trouble = await refreshPosition().catch(() => undefined);
    if (trouble === "revoked" && !location?.city) navigationRef.navigate("CityPicker");
  });

  useEffect(() => {
    if (!online) return undefined;
    void refresh();
    return focusManager.subscribe((focused) => focused && void refresh());
  }, [online]);
}
