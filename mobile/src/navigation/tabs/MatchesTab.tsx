import type { ReactElement } from "react";
import { InboxScreen } from "@/features/chat/screens/InboxScreen";
import { Stack, stackOptions } from "@/navigation/stack";

export function MatchesTab(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Inbox" component={InboxScreen} />
    </Stack.Navigator>
  );
}
