import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { palette, radius, space } from "@/constants/tokens";
import { newPeopleLabel } from "@/features/events/services/wording";

export function OwnEventsButton({ newPeople, onPress }: { newPeople: number; onPress: () => void }): ReactElement {
  const label = newPeople > 0 ? `Your events, ${newPeopleLabel(newPeople)}` : "Your events";
  return (
    <View>
      <IconButton icon="bookmark-outline" label={label} onPress={onPress} />
      {newPeople > 0 && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: "absolute",
    top: space.tight,
    right: space.tight,
    padding: space.tight,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.primary,
    backgroundColor: palette.primary,
    pointerEvents: "none",
  },
});
