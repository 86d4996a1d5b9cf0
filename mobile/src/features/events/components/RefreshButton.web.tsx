import type { ReactElement } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { useAction } from "@/hooks/useAction";
import { refetchEvents } from "@/features/events/services/events.service";

/** Pull to refresh does nothing in a browser. */
export function RefreshButton(): ReactElement {
  const refresh = useAction(refetchEvents);
  return (
    <IconButton icon="refresh-outline" label="Refresh" disabled={refresh.disabled} onPress={() => refresh.run()} />
  );
}
