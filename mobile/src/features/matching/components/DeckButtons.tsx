import type { Decision } from "@meetup/contract";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { outline, radius, size, space } from "@/constants/tokens";

type Props = { disabled: boolean; onDecide: (decision: Decision) => void; onUndo?: () => void };

export const DeckButtons = memo(function DeckButtons({ disabled, onDecide, onUndo }: Props): ReactElement {
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo last pass"
        disabled={disabled || !onUndo}
        style={styles.undo}
        onPress={onUndo}
      />
      <Button
        kind="outline"
        icon="close"
        label="Pass"
        disabled={disabled}
        style={styles.choice}
        onPress={() => onDecide("pass")}
      />
      <Button icon="heart" label="Like" disabled={disabled} style={styles.choice} onPress={() => onDecide("like")} />
    </View>
  );
});

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: space.gap },
  undo: { ...outline, width: size.control, height: "auto", borderRadius: radius.control },
  choice: { flex: 1 },
});
