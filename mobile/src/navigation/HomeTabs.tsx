import { createBottomTabNavigator, type BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/ui/Icon";
import { palette, size, space, typeScale } from "@/constants/tokens";
import { useUnreadChatCount } from "@/features/chat/hooks/useChats";
import { AccountNoticeBar } from "@/features/safety/screens/AccountNoticeBar";
import { EventNewsBar } from "@/features/notifications/screens/EventNewsBar";
import { EventsTab } from "./tabs/EventsTab";
import { MatchesTab } from "./tabs/MatchesTab";
import { SettingsTab } from "./tabs/SettingsTab";
import type { HomeRoutes } from "./types";

const Tabs = createBottomTabNavigator<HomeRoutes>();

function tab(title: string, chosenIcon: IconName, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? chosenIcon : icon} tone={focused ? "primary" : "muted"} size={24} />
    ),
  };
}

export function HomeTabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const unreadChats = useUnreadChatCount();
  return (
    <Tabs.Navigator
      layout={({ children }) => (
        <>
          <AccountNoticeBar />
          <EventNewsBar />
          {children}
        </>
      )}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelStyle: { ...typeScale.meta, fontFamily: "System" },
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: size.header + 2 + bottom, elevation: 0 },
      }}
    >
      <Tabs.Screen name="EventsTab" component={EventsTab} options={tab("Events", "calendar", "calendar-outline")} />
      <Tabs.Screen
        name="MatchesTab"
        component={MatchesTab}
        options={{ ...tab("Matches", "chatbubbles", "chatbubbles-outline"), tabBarBadge: unreadChats || undefined }}
      />
      <Tabs.Screen
        name="SettingsTab"
        component={SettingsTab}
        options={tab("Settings", "settings", "settings-outline")}
      />
    </Tabs.Navigator>
  );
}

// Off the icon and ringed, since the chosen icon is the same blue.
const styles = StyleSheet.create({
  badge: {
    end: -space.gap,
    backgroundColor: palette.primary,
    outlineColor: palette.page,
    outlineWidth: space.hair,
    outlineStyle: "solid",
  },
});
