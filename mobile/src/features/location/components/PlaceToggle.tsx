import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Choice } from "@/components/ui/Choice";
import { space } from "@/constants/tokens";

export type PlaceToggleProps = {
  nearMe: boolean;
  cityName?: string;
  locating: boolean;
  nearMeDisabled: boolean;
  cityDisabled: boolean;
  onNearMe: () => void;
  onCity: () => void;
};

export function PlaceToggle(props: PlaceToggleProps): ReactElement {
  const { nearMe, cityName, locating, nearMeDisabled, cityDisabled, onNearMe, onCity } = props;
  return (
    <View role="radiogroup" aria-label="Where to look" style={styles.toggle}>
      <Choice
        wide
        role="radio"
        icon="navigate-outline"
        label={locating ? "Locating…" : "Near me"}
        chosen={nearMe}
        disabled={nearMeDisabled}
        onPress={onNearMe}
      />
      <Choice
        wide
        role="radio"
        label={cityName ?? "Choose city"}
        trailingIcon={nearMe && cityName ? undefined : "chevron-down"}
        chosen={!nearMe && cityName !== undefined}
        disabled={cityDisabled}
        onPress={onCity}
      />
    </View>
  );
}

const styles = StyleSheet.create({ toggle: { flexDirection: "row", gap: space.gap } });
