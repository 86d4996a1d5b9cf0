import type { Message } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { space } from "@/constants/tokens";
import type { ChatRow } from "@/features/chat/services/chatRows";
import { FOLDED_TEXT } from "@/features/chat/services/wording";
import { Bubble } from "./Bubble";

export type RowActions = {
  /** Left out while nothing can be sent. */
  onRetry?: () => void;
  onDelete: (clientId: string) => void;
  /** Every message that can be reported offers it, and not only the folded ones. */
  picking: boolean;
  /** Undefined for a sender who cannot be reported from here. */
  reportOf: (message: Message) => (() => void) | undefined;
};

type Props = RowActions & {
  row: ChatRow;
  /** Set for a message that the word filter caught. */
  fold?: { open: boolean; onToggle: () => void };
};

export function ChatLogRow({ row, fold, picking, onRetry, onDelete, reportOf }: Props): ReactElement {
  if (row.type === "notice") {
    return (
      <Copy variant="meta" tone="muted" centered style={styles.notice}>
        {row.text}
      </Copy>
    );
  }
  if (row.type === "unsent") {
    const { key, text, note, trouble } = row;
    return (
      <Bubble own text={text} note={note} failed={trouble === "stuck"}>
        {trouble && (
          <View style={styles.choices}>
            <Button kind="link" label="Delete" onPress={() => onDelete(key)} />
            {trouble === "stuck" && <Button kind="link" label="Retry" disabled={!onRetry} onPress={onRetry} />}
          </View>
        )}
      </Bubble>
    );
  }
  const { message, own, sender, note } = row;
  const folded = fold && !fold.open;
  const onReport = (fold || picking) && !own ? reportOf(message) : undefined;
  return (
    <Bubble own={own} text={folded ? FOLDED_TEXT : message.text} standIn={folded} sender={sender} note={note}>
      {(fold || onReport) && (
        <View style={styles.choices}>
          {fold && <Button kind="link" label={folded ? "Show message" : "Hide message"} onPress={fold.onToggle} />}
          {onReport && <Button kind="link" label="Report" onPress={onReport} />}
        </View>
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.page, paddingTop: space.tight, paddingBottom: space.card },
  choices: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -space.card, marginTop: -space.small },
});
