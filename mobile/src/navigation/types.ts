import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams, ParamListBase } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

// Parameters are ids and short text only: on the web they stand in the address.

export type SignInRoutes = {
  Welcome: undefined;
  Email: { returning: boolean };
  Code: { email: string };
};

export type SetupRoutes = {
  Age: undefined;
  ProfileSetup: undefined;
  LocationPrompt: undefined;
  DeleteAccount: undefined;
  CityPicker: undefined;
};

export type EventsTabRoutes = {
  Events: undefined;
  OwnEvents: undefined;
};

export type MatchesTabRoutes = {
  Inbox: undefined;
};

export type SettingsTabRoutes = {
  Settings: undefined;
  LocationMode: undefined;
  Blocked: undefined;
  PastMatches: undefined;
  SafetyTips: undefined;
  Queue: undefined;
  ClosedReports: undefined;
  NewPhotos: undefined;
  Restrictions: undefined;
  DeskQueue: undefined;
  HeldEvents: undefined;
  Venues: undefined;
  Sources: undefined;
  Figures: undefined;
};

export type HomeRoutes = {
  EventsTab: NavigatorScreenParams<EventsTabRoutes> | undefined;
  MatchesTab: NavigatorScreenParams<MatchesTabRoutes> | undefined;
  SettingsTab: NavigatorScreenParams<SettingsTabRoutes> | undefined;
};

/** The tabs, and the screens that cover them because any tab can lead there. */
export type MemberRoutes = {
  Home: NavigatorScreenParams<HomeRoutes> | undefined;

  Event: { eventId: string };
  CityPicker: undefined;

  People: { eventId: string };
  Person: { userId: string; groupId?: string };

  Chat: { conversationId: string };
  GroupMembers: { conversationId: string };
  NewGroup: { eventId: string };

  EditProfile: undefined;
  DeleteAccount: undefined;

  Report: { targetId: string; name?: string; conversationId?: string; pickedMessage?: { id: string; text: string } };
  Review: { reportId: string };

  FlagEvent: { eventId: string };
  DeskEvent: { eventId: string };
  CorrectEvent: { eventId: string };
  MergeEvent: { eventId: string; otherId?: string };
  AddEvent: undefined;
  Venue: { venueId: string };
  JoinVenue: { venueId: string };
};

export type SignInProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<SignInRoutes, Name>;
export type SetupProps<Name extends keyof SetupRoutes> = NativeStackScreenProps<SetupRoutes, Name>;
export type MemberProps<Name extends keyof MemberRoutes> = NativeStackScreenProps<MemberRoutes, Name>;

/** A screen in a tab can go to its own stack, to another tab, and to the screens above the tabs. */
type InTab<Routes extends ParamListBase, Name extends keyof Routes & string> = CompositeScreenProps<
  NativeStackScreenProps<Routes, Name>,
  CompositeScreenProps<BottomTabScreenProps<HomeRoutes>, MemberProps<"Home">>
>;

export type EventsTabProps<Name extends keyof EventsTabRoutes> = InTab<EventsTabRoutes, Name>;
export type MatchesTabProps<Name extends keyof MatchesTabRoutes> = InTab<MatchesTabRoutes, Name>;
export type SettingsTabProps<Name extends keyof SettingsTabRoutes> = InTab<SettingsTabRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/consistent-type-definitions, @typescript-eslint/no-empty-object-type
    interface RootParamList extends MemberRoutes {}
  }
}
