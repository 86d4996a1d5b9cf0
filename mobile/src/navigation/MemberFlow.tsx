import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { BehindTheScreens } from "./BehindTheScreens";
import { HomeTabs } from "./HomeTabs";
import { later } from "./later";
import { stackOptions } from "./stack";
import type { MemberRoutes } from "./types";

const Stack = createNativeStackNavigator<MemberRoutes>();

export function MemberFlow(): ReactElement {
  return (
    <>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="Event" component={later("EventScreen")} />
        <Stack.Screen name="CityPicker" component={later("CityPickerScreen")} />
        {/* A drag to the right is a like here, so only the screen's edge leads back. */}
        <Stack.Screen name="People" component={later("PeopleScreen")} options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="Person" component={later("PersonScreen")} />
        <Stack.Screen name="Chat" component={later("ChatScreen")} />
        <Stack.Screen name="GroupMembers" component={later("GroupMembersScreen")} />
        <Stack.Screen name="NewGroup" component={later("NewGroupScreen")} />
        <Stack.Screen name="EditProfile" component={later("EditProfileScreen")} />
        <Stack.Screen name="Report" component={later("ReportScreen")} />
        <Stack.Screen name="Review" component={later("ReviewScreen")} />
        <Stack.Screen name="FlagEvent" component={later("FlagEventScreen")} />
        <Stack.Screen name="DeskEvent" component={later("DeskEventScreen")} />
        <Stack.Screen name="CorrectEvent" component={later("CorrectEventScreen")} />
        <Stack.Screen name="MergeEvent" component={later("MergeEventScreen")} />
        <Stack.Screen name="AddEvent" component={later("AddEventScreen")} />
        <Stack.Screen name="Venue" component={later("VenueScreen")} />
        <Stack.Screen name="JoinVenue" component={later("JoinVenueScreen")} />
        <Stack.Screen name="DeleteAccount" component={later("DeleteAccountScreen")} />
      </Stack.Navigator>
      <BehindTheScreens />
    </>
  );
}
