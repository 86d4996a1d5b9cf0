import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { palette, radius, space } from "@/constants/tokens";
import { Row, type RowProps } from "./Row";

type Props = Omit<RowProps, "trailing" | "onPress"> & { value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch, so the label can be tapped and a screen reader meets one control. */
export function SwitchRow({ value, onChange, ...rest }: Props): ReactElement {
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={track} {...rest} />;
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: space.hair,
    borderRadius: radius.round,
    backgroundColor: palette.muted,
    flexDirection: "row",
  },
  on: { backgroundColor: palette.primary, justifyContent: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: palette.page },
});
