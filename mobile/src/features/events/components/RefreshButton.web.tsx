import { IconButton } from "@/components/ui/IconButton";
import type * as Phone from "./RefreshButton";

/** Pull to refresh does nothing in a browser. */
export const RefreshButton: typeof Phone.RefreshButton = (props) => (
  <IconButton icon="refresh-outline" label="Refresh" {...props} />
);
