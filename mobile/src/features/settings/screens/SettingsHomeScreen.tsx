import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import { Page } from "@/components/ui/Page";
import { Portrait } from "@/components/ui/Portrait";
import { size } from "@/constants/tokens";
import { useAction } from "@/hooks/useAction";
import type { SettingsTabProps, SettingsTabRoutes } from "@/navigation/types";
import { useHomeScreenOffer } from "@/services/device/homeScreen";
import { useAccount } from "@/features/account/hooks/useAccount";
import { signOut } from "@/features/auth/services/signOut.service";
import { DeskSection } from "@/features/desk/components/DeskSection";
import { LocationSection } from "@/features/location/components/LocationSection";
import { ModerationSection } from "@/features/moderation/components/ModerationSection";
import { NotificationSection } from "@/features/notifications/components/NotificationSection";
import { useNotificationToggles } from "@/features/notifications/hooks/useNotificationToggles";
import { SafetySection } from "@/features/safety/components/SafetySection";
import { AboutSection } from "@/features/settings/components/AboutSection";
import { AccountSection } from "@/features/settings/components/AccountSection";
import { HomeScreenSection } from "@/features/settings/components/HomeScreenSection";
import { downloadOwnData } from "@/features/settings/services/ownData.service";

export function SettingsHomeScreen({ navigation }: SettingsTabProps<"Settings">): ReactElement {
  const { email, role, profile, location } = useAccount();
  const open = (screen: keyof SettingsTabRoutes): void => navigation.navigate(screen);
  const homeScreen = useHomeScreenOffer();
  const notifications = useNotificationToggles();
  const download = useAction(downloadOwnData);
  return (
    <Page root title="Settings">
      <Card style={styles.profile} onPress={() => navigation.navigate("EditProfile")}>
        <Portrait photo={profile?.photos[0]} size={size.header} />
        <View style={styles.words}>
          <Copy variant="cardTitle" numberOfLines={1}>
            {profile?.displayName}
          </Copy>
          <Copy tone="primary">Edit profile</Copy>
        </View>
        <Icon name="chevron-forward" tone="muted" size={size.smallIcon} />
      </Card>

      {role === "moderator" && <ModerationSection onOpen={open} />}
      {role === "moderator" && <DeskSection onOpen={open} onAdd={() => navigation.navigate("AddEvent")} />}
      {homeScreen && <HomeScreenSection onAdd={homeScreen.add} />}
      <NotificationSection {...notifications} />
      <LocationSection mode={location?.mode} onOpen={() => open("LocationMode")} />
      <SafetySection onOpen={open} />
      <AboutSection />
      <AccountSection
        email={email}
        download={download}
        onSignOut={signOut}
        onDelete={() => navigation.navigate("DeleteAccount")}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ profile: { flexDirection: "row", alignItems: "center" }, words: { flex: 1 } });
