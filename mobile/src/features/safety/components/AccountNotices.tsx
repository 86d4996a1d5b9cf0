import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { space } from "@/constants/tokens";

type Props = { underReview: boolean; needsPhoto: boolean; onAddPhoto: () => void };

export function AccountNotices({ underReview, needsPhoto, onAddPhoto }: Props): ReactElement | null {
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
          <Button kind="outline" label="Add a photo" style={styles.button} onPress={onAddPhoto} />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.small, paddingHorizontal: space.page, paddingTop: space.small },
  button: { marginTop: space.tight },
});
