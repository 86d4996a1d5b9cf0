import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useLiveAccount } from "@/features/account/hooks/useLiveAccount";
import { useLiveChats } from "@/features/chat/hooks/useLiveChats";
import { ChatScreen } from "@/features/chat/screens/ChatScreen";
import { GroupMembersScreen } from "@/features/chat/screens/GroupMembersScreen";
import { NewGroupScreen } from "@/features/chat/screens/NewGroupScreen";
import { useLiveEvents } from "@/features/events/hooks/useEvents";
import { EventScreen } from "@/features/events/screens/EventScreen";
import { useFreshPosition } from "@/features/location/hooks/useFreshPosition";
import { CityPickerScreen } from "@/features/location/screens/CityPickerScreen";
import { MatchModal } from "@/features/matching/components/MatchModal";
import { PeopleScreen } from "@/features/matching/screens/PeopleScreen";
import { PersonScreen } from "@/features/matching/screens/PersonScreen";
import { ReviewScreen } from "@/features/moderation/screens/ReviewScreen";
import { usePush } from "@/features/notifications/hooks/usePush";
import { useReminders } from "@/features/notifications/hooks/useReminders";
import { EditProfileScreen } from "@/features/profile/screens/EditProfileScreen";
import { ReportScreen } from "@/features/safety/screens/ReportScreen";
import { DeleteAccountScreen } from "@/features/settings/screens/DeleteAccountScreen";
import { HomeTabs } from "./HomeTabs";
import { stackOptions } from "./stack";
import type { MemberRoutes } from "./types";

const Stack = createNativeStackNavigator<MemberRoutes>();

export function MemberFlow(): ReactElement {
  useLiveAccount();
  useFreshPosition();
  useLiveEvents();
  useLiveChats();
  usePush();
  useReminders();
  return (
    <>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="Event" component={EventScreen} />
        <Stack.Screen name="CityPicker" component={CityPickerScreen} />
        {/* A drag to the right is a like here, so only the screen's edge leads back. */}
        <Stack.Screen name="People" component={PeopleScreen} options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="Person" component={PersonScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="GroupMembers" component={GroupMembersScreen} />
        <Stack.Screen name="NewGroup" component={NewGroupScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
      <MatchModal />
    </>
  );
}
