import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { later } from "@/navigation/later";
import { stackOptions } from "@/navigation/stack";
import type { MatchesTabRoutes } from "@/navigation/types";

const Stack = createNativeStackNavigator<MatchesTabRoutes>();

export function MatchesTab(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Inbox" component={later("InboxScreen")} />
    </Stack.Navigator>
  );
}
