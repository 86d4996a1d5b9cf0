import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { useBlock, WHAT_A_BLOCK_DOES, type Someone } from "@/features/safety/hooks/useBlock";

export function ReportSent({ person }: { person: Someone }): ReactElement {
  const navigation = useNavigation();
  const block = useBlock(() => navigation.goBack());
  const footer = (
    <>
      <Button
        kind="danger"
        label={`Block ${person.displayName}`}
        busy={block.busy}
        disabled={block.disabled}
        onPress={() => block.run(person)}
      />
      <Button kind="outline" label="Not now" onPress={() => navigation.goBack()} />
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
