import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { LocationModeScreen } from "@/features/location/screens/LocationModeScreen";
import { QueueScreen } from "@/features/moderation/screens/QueueScreen";
import { RestrictionsScreen } from "@/features/moderation/screens/RestrictionsScreen";
import { BlockedScreen } from "@/features/safety/screens/BlockedScreen";
import { PastMatchesScreen } from "@/features/safety/screens/PastMatchesScreen";
import { SafetyTipsScreen } from "@/features/safety/screens/SafetyTipsScreen";
import { SettingsHomeScreen } from "@/features/settings/screens/SettingsHomeScreen";
import { stackOptions } from "@/navigation/stack";
import type { SettingsTabRoutes } from "@/navigation/types";

const Stack = createNativeStackNavigator<SettingsTabRoutes>();

export function SettingsTab(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Settings" component={SettingsHomeScreen} />
      <Stack.Screen name="LocationMode" component={LocationModeScreen} />
      <Stack.Screen name="Queue" component={QueueScreen} />
      <Stack.Screen name="Restrictions" component={RestrictionsScreen} />
      <Stack.Screen name="Blocked" component={BlockedScreen} />
      <Stack.Screen name="PastMatches" component={PastMatchesScreen} />
      <Stack.Screen name="SafetyTips" component={SafetyTipsScreen} />
    </Stack.Navigator>
  );
}
