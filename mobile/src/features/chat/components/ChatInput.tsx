import { messageText } from "@meetup/contract";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { size, space } from "@/constants/tokens";
import { useOnline } from "@/hooks/useOnline";
import { saveDraft, sendDraft, useOutbox } from "@/features/chat/services/outbox";
import { growingInput } from "./growingInput";

export function ChatInput({ conversationId }: { conversationId: string }): ReactElement {
  const draft = useOutbox(({ drafts }) => drafts[conversationId] ?? "");
  const online = useOnline();
  const [error, setError] = useState<string>();

  function send(): void {
    if (!online || !draft) return;
    const checked = messageText.safeParse(draft);
    setError(checked.error?.issues[0]?.message);
    if (checked.success) sendDraft(conversationId, checked.data);
  }

  function type(text: string): void {
    setError(undefined);
    saveDraft(conversationId, text);
  }

  const { style, ...behaviour } = growingInput(send);
  return (
    <View style={styles.row}>
      <TextField
        multiline
        hideLabel
        label="Message"
        placeholder="Write a message"
        value={draft}
        error={error}
        onChangeText={type}
        boxStyle={styles.box}
        style={[styles.input, style]}
        {...behaviour}
      />
      <Button label="Send" disabled={!online} onPress={send} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.small },
  box: { flex: 1 },
  input: { minHeight: size.control, maxHeight: 2.5 * size.control },
});
