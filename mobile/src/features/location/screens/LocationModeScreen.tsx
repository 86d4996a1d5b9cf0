import { locationMode } from "@meetup/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { useAction } from "@/hooks/useAction";
import type { SettingsTabProps } from "@/navigation/types";
import { useAccount } from "@/features/account/hooks/useAccount";
import { TroubleNotice } from "@/features/location/components/TroubleNotice";
import { useTroubleNotice } from "@/features/location/hooks/useLocationControls";
import { switchAwayFromDevice, switchToDevice } from "@/features/location/services/location.service";
import { MODES, whatIsStored } from "@/features/location/services/wording";

export function LocationModeScreen({ navigation }: SettingsTabProps<"LocationMode">): ReactElement {
  const { location } = useAccount();
  const trouble = useTroubleNotice();
  const locate = useAction(switchToDevice);
  const leaveDevice = useAction(switchAwayFromDevice, {
    onSuccess: (_, mode) => mode === "city" && !location?.city && navigation.navigate("CityPicker"),
  });

  return (
    <Page title="Location mode">
      <TroubleNotice {...trouble} />
      <Section>
        <View role="radiogroup" aria-label="Location mode">
          {locationMode.options.map((mode) => {
            const chosen = location?.mode === mode;
            return (
              <Row
                key={mode}
                role="radio"
                aria-checked={chosen}
                label={MODES[mode].label}
                detail={mode === "device" && locate.busy ? "Finding your position…" : MODES[mode].detail}
                trailing={
                  <Icon name={chosen ? "radio-button-on" : "radio-button-off"} tone={chosen ? "primary" : "muted"} />
                }
                disabled={mode === "device" ? locate.disabled : leaveDevice.disabled}
                onPress={() => (mode === "device" ? locate.run() : leaveDevice.run(mode))}
              />
            );
          })}
        </View>
      </Section>
      <Section>
        <Row
          icon="business-outline"
          label="City"
          detail={location?.city?.name ?? "None chosen"}
          disabled={leaveDevice.disabled}
          onPress={() => navigation.navigate("CityPicker")}
        />
      </Section>
      {location && <Notice icon="lock-closed-outline" title="What is stored now" text={whatIsStored(location)} />}
    </Page>
  );
}
