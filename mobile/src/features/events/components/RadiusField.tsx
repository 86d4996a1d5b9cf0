import { bounds } from "@meetup/contract";
import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Labelled } from "@/components/ui/Labelled";
import { palette, size } from "@/constants/tokens";

const STEP_KM = 5;
const { min, max } = bounds.radiusKm;

/** The buttons serve keyboards and screen readers, which the slider does not on every platform. */
export function RadiusField({ value, onChange }: { value: number; onChange: (km: number) => void }): ReactElement {
  const step = (km: number): void => onChange(Math.min(max, Math.max(min, value + km)));
  return (
    <Labelled label={`Within ${value} km`}>
      <View style={styles.line}>
        <IconButton
          repeats
          icon="remove"
          label="Smaller radius"
          disabled={value <= min}
          onPress={() => step(-STEP_KM)}
        />
        <View aria-hidden style={styles.track}>
          <Slider
            style={styles.slider}
            value={value}
            minimumValue={min}
            maximumValue={max}
            step={STEP_KM}
            minimumTrackTintColor={palette.primary}
            maximumTrackTintColor={palette.border}
            thumbTintColor={palette.primary}
            onValueChange={onChange}
          />
        </View>
        <IconButton repeats icon="add" label="Larger radius" disabled={value >= max} onPress={() => step(STEP_KM)} />
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  track: { flex: 1 },
  slider: { height: size.touch },
});
