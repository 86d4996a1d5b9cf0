import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import type { SettingsTabRoutes } from "@/navigation/types";

type Props = { onOpen: (screen: keyof SettingsTabRoutes) => void; onAdd: () => void };

export function DeskSection({ onOpen, onAdd }: Props): ReactElement {
  return (
    <Section title="Events desk">
      <Row icon="flag-outline" label="Events to check" onPress={() => onOpen("DeskQueue")} />
      <Row icon="pause-circle-outline" label="Held events" onPress={() => onOpen("HeldEvents")} />
      <Row icon="location-outline" label="Venues" onPress={() => onOpen("Venues")} />
      <Row icon="add-circle-outline" label="Add an event" onPress={onAdd} />
      <Row icon="cloud-download-outline" label="Sources" onPress={() => onOpen("Sources")} />
      <Row icon="bar-chart-outline" label="Figures" onPress={() => onOpen("Figures")} />
    </Section>
  );
}
