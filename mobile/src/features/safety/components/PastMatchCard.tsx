import type { PastMatch } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { space } from "@/constants/tokens";
import { momentOf } from "@/features/safety/services/wording";

type Props = { past: PastMatch; disabled: boolean; onReport: () => void; onBlock: () => void };

export function PastMatchCard({ past, disabled, onReport, onBlock }: Props): ReactElement {
  const { displayName, event, inGroup, createdAt, endedAt, blocked } = past;
  return (
    <Card>
      <View>
        <Copy role="heading" aria-level={2} variant="cardTitle">
          {displayName}
        </Copy>
        <Copy>{event.title}</Copy>
        <Copy variant="meta" tone="muted">
          {`${inGroup ? "In your group from" : "Matched"} ${momentOf(createdAt)}\nEnded ${momentOf(endedAt)}`}
        </Copy>
      </View>
      <View style={styles.actions}>
        <Button
          kind="outline"
          label="Report"
          aria-label={`Report ${displayName}`}
          style={styles.action}
          onPress={onReport}
        />
        <Button
          kind="outline"
          label={blocked ? "Blocked" : "Block"}
          aria-label={`${blocked ? "Blocked" : "Block"} ${displayName}`}
          disabled={blocked || disabled}
          style={styles.action}
          onPress={onBlock}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
  action: { flexGrow: 1, flexBasis: "40%" },
});
