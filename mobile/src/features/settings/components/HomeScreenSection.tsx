import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";

export function HomeScreenSection({ onAdd }: { onAdd: () => void }): ReactElement {
  return (
    <Section title="This device">
      <Row
        icon="phone-portrait-outline"
        label="Add to home screen"
        detail="Opens like an app, even with no signal"
        onPress={onAdd}
      />
    </Section>
  );
}
