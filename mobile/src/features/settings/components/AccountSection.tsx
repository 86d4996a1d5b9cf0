import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import type { Action } from "@/hooks/useAction";

type Props = { email: string; download: Action<void>; onSignOut: () => void; onDelete: () => void };

export function AccountSection({ email, download, onSignOut, onDelete }: Props): ReactElement {
  return (
    <Section title="Account">
      <Row
        icon="download-outline"
        label="Download my data"
        trailing={null}
        disabled={download.disabled}
        onPress={() => download.run()}
      />
      <Row icon="log-out-outline" label="Sign out" detail={email} trailing={null} onPress={onSignOut} />
      <Row danger icon="trash-outline" label="Delete account" onPress={onDelete} />
    </Section>
  );
}
