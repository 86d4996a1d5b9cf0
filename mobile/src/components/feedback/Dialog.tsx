import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { palette, size, space } from "@/constants/tokens";
import { useQuestion } from "@/services/questions";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { Overlay } from "@/components/ui/Overlay";

/** Shows what `ask` asks. `Alert` does nothing in a browser. */
export function Dialog(): ReactElement | null {
  const question = useQuestion();
  if (!question) return null;
  const { title, text, yes, no = "Cancel", danger, answer } = question;
  return (
    <Overlay label={title} onEscape={() => answer(false)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card style={styles.dialog}>
          <Copy role="heading" aria-level={2} variant="heading">
            {title}
          </Copy>
          <Copy style={styles.text}>{text}</Copy>
          <Button kind={danger ? "danger" : "primary"} label={yes} onPress={() => answer(true)} />
          {no !== null && <Button kind="outline" label={no} onPress={() => answer(false)} />}
        </Card>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.section },
  dialog: { width: "100%", maxWidth: size.column - 2 * space.section, padding: space.page },
  text: { marginBottom: space.small },
});
