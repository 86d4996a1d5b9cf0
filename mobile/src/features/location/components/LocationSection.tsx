import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { useAccount } from "@/features/account/hooks/useAccount";
import { MODES } from "@/features/location/services/wording";
import type { SettingsTabProps } from "@/navigation/types";

export function LocationSection(): ReactElement {
  const navigation = useNavigation<SettingsTabProps<"Settings">["navigation"]>();
  const { location } = useAccount();
  return (
    <Section title="Location">
      <Row
        icon="navigate-outline"
        label="Location mode"
        detail={location ? MODES[location.mode].label : undefined}
        onPress={() => navigation.navigate("LocationMode")}
      />
    </Section>
  );
}
