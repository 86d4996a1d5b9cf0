import type { LocationSetting } from "@meetup/contract";
import { useNavigation } from "@react-navigation/native";
import { useAction } from "@/hooks/useAction";
import { ask } from "@/services/questions";
import type { PlaceToggleProps } from "@/features/location/components/PlaceToggle";
import type { TroubleNoticeProps } from "@/features/location/components/TroubleNotice";
import {
  dismissTrouble,
  switchAwayFromDevice,
  switchToDevice,
  useLocationTrouble,
} from "@/features/location/services/location.service";

const LEAVE_OFF = {
  title: "Turn location on?",
  text: "Location is off. “Near me” reads your position and stores it, rounded to about 1 km. No member ever sees it.",
  yes: "Use my location",
  no: "Keep it off",
};

export function usePlaceToggle({ mode, city }: LocationSetting): PlaceToggleProps {
  const navigation = useNavigation();
  const locate = useAction(switchToDevice);
  const leaveDevice = useAction(switchAwayFromDevice);
  const nearMe = mode === "device";

  async function chooseNearMe(): Promise<void> {
    if (mode !== "off" || (await ask(LEAVE_OFF))) locate.run();
  }

  return {
    nearMe,
    cityName: city?.name,
    locating: locate.busy,
    nearMeDisabled: locate.disabled,
    cityDisabled: leaveDevice.disabled,
    onNearMe: () => void chooseNearMe(),
    onCity: () => (nearMe && city ? leaveDevice.run("city") : navigation.navigate("CityPicker")),
  };
}

/** `onLocated` runs if a new try works. */
export function useTroubleNotice(onLocated?: () => void): TroubleNoticeProps {
  const trouble = useLocationTrouble();
  const { busy, disabled, run } = useAction(async () => {
    if (!(await switchToDevice())) onLocated?.();
  });
  return { trouble, locating: busy, disabled, onRetry: () => run(), onDismiss: dismissTrouble };
}
