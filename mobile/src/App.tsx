import type { ReactElement } from "react";
import { AppNavigator } from "./navigation/AppNavigator";
import { Preloader } from "./navigation/partLoader";
import { AppFrame } from "./providers/AppFrame";
import "./services/device/traces";

export function App(): ReactElement {
  return (
    <AppFrame>
      <AppNavigator />
      <Preloader />
    </AppFrame>
  );
}
