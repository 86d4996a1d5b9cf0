import { createNavigationContainerRef, getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import * as Linking from "expo-linking";
import { serverUrl } from "@/services/api/serverUrl";
import { forgetOpenedLink } from "@/services/device/links";
import { onSessionEnd } from "@/services/session";
import type { MemberRoutes } from "./types";

/** For navigating from outside a screen, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef<MemberRoutes>();

/** Links look like `https://<server>/app/events/<id>`, or `eventmeetup://app/events/<id>`. */
export const linking: LinkingOptions<MemberRoutes> = {
  prefixes: [Linking.createURL("/"), serverUrl],
  // The latest link and not the launching one, since one may have arrived during sign-in.
  getInitialURL: () => Linking.getLinkingURL(),
  // An event's public page, /e/<id>, is what members share.
  getStateFromPath: (path, config) => getStateFromPath(path.replace(/^\/?e\//, "/app/events/"), config),
  config: {
    path: "app",
    initialRouteName: "Home",
    screens: {
      Home: {
        screens: {
          EventsTab: { initialRouteName: "Events", screens: { Events: "", OwnEvents: "your-events" } },
          MatchesTab: { screens: { Inbox: "matches" } },
          SettingsTab: {
            initialRouteName: "Settings",
            screens: {
              Settings: "settings",
              LocationMode: "settings/location",
              Blocked: "settings/blocked",
              PastMatches: "settings/past-matches",
              SafetyTips: "settings/safety-tips",
              Queue: "moderation",
              ClosedReports: "moderation/closed",
              NewPhotos: "moderation/photos",
              Restrictions: "moderation/restrictions",
              DeskQueue: "desk",
              HeldEvents: "desk/held",
              Venues: "desk/venues",
              Sources: "desk/sources",
              Figures: "desk/figures",
            },
          },
        },
      },
      Event: "events/:eventId",
      People: "events/:eventId/people",
      Person: "people/:userId",
      Chat: "chats/:conversationId",
      GroupMembers: "chats/:conversationId/members",
      NewGroup: "events/:eventId/new-group",
      CityPicker: "cities",
      EditProfile: "profile",
      DeleteAccount: "delete-account",
      Report: "report/:targetId",
      Review: "moderation/reports/:reportId",
      FlagEvent: "events/:eventId/flag",
      DeskEvent: "desk/events/:eventId",
      CorrectEvent: "desk/events/:eventId/correct",
      MergeEvent: "desk/events/:eventId/merge",
      AddEvent: "desk/add",
      Venue: "desk/venues/:venueId",
      JoinVenue: "desk/venues/:venueId/join",
    },
  },
};

onSessionEnd(forgetOpenedLink);
