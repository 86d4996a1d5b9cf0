import type { ReactElement } from "react";
import { AppNavigator } from "./navigation/AppNavigator";
import { Preloader } from "./navigation/partLoader";
import { AppFrame } from "./providers/AppFrame";
// These act as they load: the first list's filters, the background task, the offer to install, and what sign-out clears.
import "./features/events/services/filters";
import "./features/notifications/hooks/useBackgroundCheck";
import "./services/device/homeScreen";
import "./services/device/traces";

export function App(): ReactElement {
  return (
    <AppFrame>
      <AppNavigator />
      <Preloader />
    </AppFrame>
  );
}
