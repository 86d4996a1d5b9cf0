import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import type { SettingsTabRoutes } from "@/navigation/types";

export function SafetySection({ onOpen }: { onOpen: (screen: keyof SettingsTabRoutes) => void }): ReactElement {
  return (
    <Section title="Safety">
      <Row icon="shield-checkmark-outline" label="Safety tips" onPress={() => onOpen("SafetyTips")} />
      <Row icon="ban-outline" label="Blocked" onPress={() => onOpen("Blocked")} />
      <Row icon="flag-outline" label="Report a past match" onPress={() => onOpen("PastMatches")} />
    </Section>
  );
}
