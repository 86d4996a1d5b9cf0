import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { EventsScreen } from "@/features/events/screens/EventsScreen";
import { later } from "@/navigation/later";
import { stackOptions } from "@/navigation/stack";
import type { EventsTabRoutes } from "@/navigation/types";

const Stack = createNativeStackNavigator<EventsTabRoutes>();

export function EventsTab(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Events" component={EventsScreen} />
      <Stack.Screen name="OwnEvents" component={later("OwnEventsScreen")} />
    </Stack.Navigator>
  );
}
