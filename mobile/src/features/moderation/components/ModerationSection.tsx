import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import type { SettingsTabRoutes } from "@/navigation/types";

export function ModerationSection({ onOpen }: { onOpen: (screen: keyof SettingsTabRoutes) => void }): ReactElement {
  return (
    <Section title="Moderation">
      <Row icon="file-tray-full-outline" label="Moderation queue" onPress={() => onOpen("Queue")} />
      <Row icon="archive-outline" label="Closed reports" onPress={() => onOpen("ClosedReports")} />
      <Row icon="images-outline" label="New photos" onPress={() => onOpen("NewPhotos")} />
      <Row icon="eye-off-outline" label="Hidden and suspended" onPress={() => onOpen("Restrictions")} />
    </Section>
  );
}
