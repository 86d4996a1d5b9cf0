import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { space } from "@/constants/tokens";
import { Copy } from "./Copy";

type Props = { label?: string; hint?: string; error?: string; style?: StyleProp<ViewStyle>; children: ReactNode };

/** A form control under its label, with its error or hint below. */
export function Labelled({ label, hint, error, style, children }: Props): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Copy variant="label" tone="onQuiet">
          {label}
        </Copy>
      ) : null}
      {children}
      {error || hint ? (
        <Copy variant="meta" tone={error ? "danger" : "muted"} role={error ? "alert" : undefined}>
          {error || hint}
        </Copy>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.tight } });
