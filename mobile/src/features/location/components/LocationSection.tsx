import type { LocationMode } from "@meetup/contract";
import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { MODES } from "@/features/location/services/wording";

export function LocationSection({ mode, onOpen }: { mode?: LocationMode; onOpen: () => void }): ReactElement {
  return (
    <Section title="Location">
      <Row icon="navigate-outline" label="Location mode" detail={mode && MODES[mode].label} onPress={onOpen} />
    </Section>
  );
}
