import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/tokens";
import { Card } from "./Card";
import { Copy } from "./Copy";

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <Copy role="heading" aria-level={2} variant="label" tone="muted">
      {children}
    </Copy>
  );
}

/** A card of rows under a small heading. */
export function Section({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      {title ? <SectionHeading>{title}</SectionHeading> : null}
      <Card style={styles.rows}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.small },
  rows: { gap: 0, paddingVertical: space.tight },
});
