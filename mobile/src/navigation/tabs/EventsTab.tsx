import type { ReactElement } from "react";
import { EventsScreen } from "@/features/events/screens/EventsScreen";
import { OwnEventsScreen } from "@/features/events/screens/OwnEventsScreen";
import { Stack, stackOptions } from "@/navigation/stack";

export function EventsTab(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Events" component={EventsScreen} />
      <Stack.Screen name="OwnEvents" component={OwnEventsScreen} />
    </Stack.Navigator>
  );
}
