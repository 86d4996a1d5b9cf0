import { publicPages } from "@meetup/contract";
import type { ReactElement } from "react";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { size } from "@/constants/tokens";
import { serverUrl } from "@/services/api/serverUrl";
import { openOutside } from "@/services/device/links";

const { terms, privacy, childSafety, contact } = publicPages;

export function AboutSection(): ReactElement {
  return (
    <Section title="About">
      {[terms, privacy, childSafety, contact].map(({ path, title }) => (
        <Row
          key={path}
          role="link"
          label={title}
          trailing={<Icon name="open-outline" tone="muted" size={size.smallIcon} />}
          onPress={() => openOutside(serverUrl + path)}
        />
      ))}
    </Section>
  );
}
