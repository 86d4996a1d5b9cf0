// Everything that the first screen can do without. A new screen gets a line here, and `later("Name")` in its stack.
// Nothing else imports this file or, on the way to the first screen, anything in it.
export { SheetStack } from "@/components/ui/SheetStack";
export { AgeScreen } from "@/features/auth/screens/AgeScreen";
export { ChatScreen } from "@/features/chat/screens/ChatScreen";
export { GroupMembersScreen } from "@/features/chat/screens/GroupMembersScreen";
export { InboxScreen } from "@/features/chat/screens/InboxScreen";
export { NewGroupScreen } from "@/features/chat/screens/NewGroupScreen";
export { EventScreen } from "@/features/events/screens/EventScreen";
export { OwnEventsScreen } from "@/features/events/screens/OwnEventsScreen";
export { CityPickerScreen } from "@/features/location/screens/CityPickerScreen";
export { LocationModeScreen } from "@/features/location/screens/LocationModeScreen";
export { LocationPromptScreen } from "@/features/location/screens/LocationPromptScreen";
export { PeopleScreen } from "@/features/matching/screens/PeopleScreen";
export { PersonScreen } from "@/features/matching/screens/PersonScreen";
export { ClosedReportsScreen } from "@/features/moderation/screens/ClosedReportsScreen";
export { NewPhotosScreen } from "@/features/moderation/screens/NewPhotosScreen";
export { QueueScreen } from "@/features/moderation/screens/QueueScreen";
export { RestrictionsScreen } from "@/features/moderation/screens/RestrictionsScreen";
export { ReviewScreen } from "@/features/moderation/screens/ReviewScreen";
export { EditProfileScreen } from "@/features/profile/screens/EditProfileScreen";
export { ProfileSetupScreen } from "@/features/profile/screens/ProfileSetupScreen";
export { BlockedScreen } from "@/features/safety/screens/BlockedScreen";
export { PastMatchesScreen } from "@/features/safety/screens/PastMatchesScreen";
export { ReportScreen } from "@/features/safety/screens/ReportScreen";
export { SafetyTipsScreen } from "@/features/safety/screens/SafetyTipsScreen";
export { DeleteAccountScreen } from "@/features/settings/screens/DeleteAccountScreen";
export { SettingsHomeScreen } from "@/features/settings/screens/SettingsHomeScreen";
