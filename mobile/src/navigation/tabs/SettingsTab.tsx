import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { later } from "@/navigation/later";
import { stackOptions } from "@/navigation/stack";
import type { SettingsTabRoutes } from "@/navigation/types";

const Stack = createNativeStackNavigator<SettingsTabRoutes>();

export function SettingsTab(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Settings" component={later("SettingsHomeScreen")} />
      <Stack.Screen name="LocationMode" component={later("LocationModeScreen")} />
      <Stack.Screen name="Queue" component={later("QueueScreen")} />
      <Stack.Screen name="ClosedReports" component={later("ClosedReportsScreen")} />
      <Stack.Screen name="NewPhotos" component={later("NewPhotosScreen")} />
      <Stack.Screen name="Restrictions" component={later("RestrictionsScreen")} />
      <Stack.Screen name="DeskQueue" component={later("DeskQueueScreen")} />
      <Stack.Screen name="HeldEvents" component={later("HeldEventsScreen")} />
      <Stack.Screen name="Venues" component={later("VenuesScreen")} />
      <Stack.Screen name="Sources" component={later("SourcesScreen")} />
      <Stack.Screen name="Figures" component={later("FiguresScreen")} />
      <Stack.Screen name="Blocked" component={later("BlockedScreen")} />
      <Stack.Screen name="PastMatches" component={later("PastMatchesScreen")} />
      <Stack.Screen name="SafetyTips" component={later("SafetyTipsScreen")} />
    </Stack.Navigator>
  );
}
