import type { LocationSetting } from "@meetup/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Choice } from "@/components/ui/Choice";
import { space } from "@/constants/tokens";
import { useAction } from "@/hooks/useAction";
import { ask } from "@/services/questions";
import { switchAwayFromDevice, switchToDevice } from "@/features/location/services/location.service";

const LEAVE_OFF = {
  title: "Turn location on?",
  text: "Location is off. “Near me” reads your position and stores it, rounded to about 1 km. No member ever sees it.",
  yes: "Use my location",
  no: "Keep it off",
};

export function PlaceToggle({ location: { mode, city } }: { location: LocationSetting }): ReactElement {
  const navigation = useNavigation();
  const locate = useAction(switchToDevice);
  const leaveDevice = useAction(switchAwayFromDevice);
  const nearMe = mode === "device";

  async function chooseNearMe(): Promise<void> {
    if (mode !== "off" || (await ask(LEAVE_OFF))) locate.run();
  }

  return (
    <View role="radiogroup" aria-label="Where to look" style={styles.toggle}>
      <Choice
        wide
        role="radio"
        icon="navigate-outline"
        label={locate.busy ? "Locating…" : "Near me"}
        chosen={nearMe}
        disabled={locate.disabled}
        onPress={chooseNearMe}
      />
      <Choice
        wide
        role="radio"
        label={city?.name ?? "Choose city"}
        trailingIcon={nearMe && city ? undefined : "chevron-down"}
        chosen={!nearMe && city !== null}
        disabled={leaveDevice.disabled}
        onPress={() => (nearMe && city ? leaveDevice.run("city") : navigation.navigate("CityPicker"))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ toggle: { flexDirection: "row", gap: space.gap } });
