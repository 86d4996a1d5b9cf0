import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { WHAT_A_BLOCK_DOES } from "@/features/safety/services/wording";

type Props = { name: string; busy: boolean; disabled: boolean; onBlock: () => void; onLeave: () => void };

export function ReportSent({ name, busy, disabled, onBlock, onLeave }: Props): ReactElement {
  const footer = (
    <>
      <Button kind="danger" label={`Block ${name}`} busy={busy} disabled={disabled} onPress={onBlock} />
      <Button kind="outline" label="Not now" onPress={onLeave} />
    </>
  );
  return (
    <Page title="Report" footer={footer}>
      <Blank
        icon="checkmark"
        title="Report sent"
        text={`A moderator will look at it. Do you want to block them too? ${WHAT_A_BLOCK_DOES}`}
      />
    </Page>
  );
}
