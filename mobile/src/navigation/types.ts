import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParams = {
  EventsTab: NavigatorScreenParams<Screens> | undefined;
  MatchesTab: NavigatorScreenParams<Screens> | undefined;
  SettingsTab: NavigatorScreenParams<Screens> | undefined;
};

/** Every screen and its parameters, which are ids and short text only: on the web they stand in the address. */
type Screens = {
  Welcome: undefined;
  Email: { returning: boolean };
  Code: { email: string };

  Age: undefined;
  ProfileSetup: undefined;
  LocationPrompt: undefined;

  Events: undefined;
  OwnEvents: undefined;
  Event: { eventId: string };
  CityPicker: undefined;

  People: { eventId: string };
  Person: { userId: string; groupId?: string };

  Inbox: undefined;
  Chat: { conversationId: string };
  GroupMembers: { conversationId: string };
  NewGroup: { eventId: string };

  Settings: undefined;
  LocationMode: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;

  Report: { targetId: string; name?: string; conversationId?: string };
  PastMatches: undefined;
  Blocked: undefined;
  SafetyTips: undefined;

  Queue: undefined;
  Review: { reportId: string };
  Restrictions: undefined;
};

export type ScreenParams = Screens & { Home: NavigatorScreenParams<TabParams> | undefined };

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<ScreenParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/consistent-type-definitions, @typescript-eslint/no-empty-object-type
    interface RootParamList extends ScreenParams {}
  }
}
