import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { RowWords } from "@/components/ui/Row";

type Props = { name: string; detail?: string; verb: string; disabled: boolean; onUndo: () => void };

/** Someone who is blocked, with the button that ends it. */
export function UndoCard({ name, detail, verb, disabled, onUndo }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <RowWords label={name} detail={detail} />
      <Button kind="outline" label={verb} aria-label={`${verb} ${name}`} disabled={disabled} onPress={onUndo} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: "row", alignItems: "center" } });
