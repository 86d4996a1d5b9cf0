import type { ReactElement } from "react";
import { SettingsHomeScreen } from "../../features/settings/screens/SettingsHomeScreen";
import { Stack, stackOptions } from "../stack";

export function SettingsTab(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Settings" component={SettingsHomeScreen} />
    </Stack.Navigator>
  );
}
