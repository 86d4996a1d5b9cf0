import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { space } from "@/constants/tokens";
import { useAccount } from "@/features/account/hooks/useAccount";
import { useWarningDialog } from "@/features/safety/hooks/useWarningDialog";

/** What moderators have done to the member's account, above every tab. */
export function StandingNotices(): ReactElement | null {
  const navigation = useNavigation();
  const { underReview, profile, warnings } = useAccount();
  useWarningDialog(warnings[0]);

  const needsPhoto = profile?.photos.length === 0;
  if (!underReview && !needsPhoto) return null;
  return (
    <View style={styles.notices}>
      {underReview && (
        <Notice
          danger
          icon="eye-off-outline"
          title="Your account is under review"
          text="Others cannot see you until a moderator has finished."
        />
      )}
      {needsPhoto && (
        <Notice
          danger
          icon="image-outline"
          title="A moderator removed your photo"
          text="You are hidden until you add one."
        >
          <Button
            kind="outline"
            label="Add a photo"
            style={styles.button}
            onPress={() => navigation.navigate("EditProfile")}
          />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.small, paddingHorizontal: space.page, paddingTop: space.small },
  button: { marginTop: space.tight },
});
