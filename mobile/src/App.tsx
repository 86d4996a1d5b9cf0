import type { ReactElement } from "react";
import { AppNavigator } from "./navigation/AppNavigator";
import { AppFrame } from "./providers/AppFrame";

export function App(): ReactElement {
  return (
    <AppFrame>
      <AppNavigator />
    </AppFrame>
  );
}
