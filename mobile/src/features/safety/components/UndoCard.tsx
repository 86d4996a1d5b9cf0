import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { Copy } from "../../../components/ui/Copy";

type Props = { name: string; detail?: string; verb: string; disabled: boolean; onUndo: () => void };

/** Someone who is blocked, hidden or suspended, with the button that ends it. */
export function UndoCard({ name, detail, verb, disabled, onUndo }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Copy variant="strong">{name}</Copy>
        {detail ? (
          <Copy variant="meta" tone="muted">
            {detail}
          </Copy>
        ) : null}
      </View>
      <Button kind="outline" label={verb} aria-label={`${verb} ${name}`} disabled={disabled} onPress={onUndo} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: "row", alignItems: "center" }, words: { flex: 1 } });
