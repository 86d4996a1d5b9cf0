import { bounds } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { palette, radius } from "@/constants/tokens";

export function DeckIntro({ onDismiss }: { onDismiss: () => void }): ReactElement {
  return (
    <View style={styles.intro}>
      <View style={styles.words}>
        <Notice
          icon="lock-closed-outline"
          title="Likes are private"
          text={`Nobody is told unless they like you too. A pass hides someone for ${bounds.passDays} days.`}
        />
      </View>
      <IconButton icon="close" label="Got it" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: "row", borderRadius: radius.card, backgroundColor: palette.quiet },
  words: { flex: 1 },
});
