import { bounds, DELETED_USER, DELETION_WORD, deletionWord } from "@meetup/contract";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { TextField } from "@/components/ui/TextField";
import { useAction } from "@/hooks/useAction";
import { deleteOwnAccount } from "@/features/settings/services/ownData.service";

export function DeleteAccountScreen(): ReactElement {
  const [typed, setTyped] = useState("");
  const deletion = useAction(deleteOwnAccount, { ready: deletionWord.safeParse(typed).success });
  const footer = (
    <Button
      kind="danger"
      label="Delete my account"
      busy={deletion.busy}
      disabled={deletion.disabled}
      onPress={() => deletion.run()}
    />
  );
  return (
    <Page title="Delete account" footer={footer}>
      <Copy>Your profile, photos, events, likes and matches are removed at once. This cannot be undone.</Copy>
      <TextField
        label={`Type ${DELETION_WORD} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Notice
        title="What stays"
        text={`Messages that you sent stay in their chats, under “${DELETED_USER}”. Reports are kept without your name for ${bounds.reportDaysAfterDeletion} days. Any blocks of you still apply if you come back.`}
      />
    </Page>
  );
}
