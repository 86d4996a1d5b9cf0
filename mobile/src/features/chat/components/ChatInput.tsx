import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { size, space } from "@/constants/tokens";
import type { Composer } from "@/features/chat/hooks/useComposer";
import { growingInput } from "./growingInput";

export function ChatInput({ draft, error, disabled, onType, onSend }: Composer): ReactElement {
  const { style, ...behaviour } = growingInput(onSend);
  return (
    <View style={styles.row}>
      <TextField
        multiline
        noVisibleLabel
        label="Message"
        placeholder="Write a message"
        value={draft}
        error={error}
        onChangeText={onType}
        boxStyle={styles.box}
        style={[styles.input, style]}
        {...behaviour}
      />
      <Button label="Send" disabled={disabled} onPress={onSend} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.small },
  box: { flex: 1 },
  input: { minHeight: size.control, maxHeight: 2.5 * size.control },
});
