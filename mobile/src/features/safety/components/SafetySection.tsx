import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import type { SettingsTabProps } from "@/navigation/types";

export function SafetySection(): ReactElement {
  const navigation = useNavigation<SettingsTabProps<"Settings">["navigation"]>();
  return (
    <Section title="Safety">
      <Row icon="shield-checkmark-outline" label="Safety tips" onPress={() => navigation.navigate("SafetyTips")} />
      <Row icon="ban-outline" label="Blocked" onPress={() => navigation.navigate("Blocked")} />
      <Row icon="flag-outline" label="Report a past match" onPress={() => navigation.navigate("PastMatches")} />
    </Section>
  );
}
