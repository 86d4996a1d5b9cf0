import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { InboxScreen } from "@/features/chat/screens/InboxScreen";
import { stackOptions } from "@/navigation/stack";
import type { MatchesTabRoutes } from "@/navigation/types";

const Stack = createNativeStackNavigator<MatchesTabRoutes>();

export function MatchesTab(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Inbox" component={InboxScreen} />
    </Stack.Navigator>
  );
}
