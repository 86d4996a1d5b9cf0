import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import type { SettingsTabProps } from "@/navigation/types";

export function ModerationSection(): ReactElement {
  const navigation = useNavigation<SettingsTabProps<"Settings">["navigation"]>();
  return (
    <Section title="Moderation">
      <Row icon="file-tray-full-outline" label="Moderation queue" onPress={() => navigation.navigate("Queue")} />
      <Row icon="eye-off-outline" label="Hidden and suspended" onPress={() => navigation.navigate("Restrictions")} />
    </Section>
  );
}
