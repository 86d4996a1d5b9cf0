import { bounds } from "@meetup/contract";
import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Labelled } from "@/components/ui/Labelled";
import { palette, size } from "@/constants/tokens";
import { region } from "@/services/region";

// In the region's own unit.
const STEP = 5;
const { min, max } = bounds.radiusKm;

function toKm(units: number): number {
  return Math.min(max, Math.max(min, Math.round(units * region.kmPerUnit)));
}

/** The buttons serve keyboards and screen readers, which the slider does not on every platform. */
export function RadiusField({ value, onChange }: { value: number; onChange: (km: number) => void }): ReactElement {
  const units = Math.round(value / region.kmPerUnit);
  return (
    <Labelled label={`Within ${region.distance(value)}`}>
      <View style={styles.row}>
        <IconButton
          repeats
          icon="remove"
          label="Smaller radius"
          disabled={value <= min}
          onPress={() => onChange(toKm((Math.ceil(units / STEP) - 1) * STEP))}
        />
        <View aria-hidden style={styles.track}>
          <Slider
            style={styles.slider}
            value={units}
            minimumValue={0}
            maximumValue={Math.round(max / region.kmPerUnit)}
            step={STEP}
            minimumTrackTintColor={palette.primary}
            maximumTrackTintColor={palette.border}
            thumbTintColor={palette.primary}
            onValueChange={(chosen) => onChange(toKm(chosen))}
          />
        </View>
        <IconButton
          repeats
          icon="add"
          label="Larger radius"
          disabled={value >= max}
          onPress={() => onChange(toKm((Math.floor(units / STEP) + 1) * STEP))}
        />
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  track: { flex: 1 },
  slider: { height: size.touch },
});
