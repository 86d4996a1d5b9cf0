import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";
import { outline, palette, radius, size, space, typeScale } from "@/constants/tokens";
import { Labelled } from "./Labelled";

type Props = TextInputProps & {
  label: string;
  /** For a search box or a chat input, where only a screen reader needs the label. */
  noVisibleLabel?: boolean;
  hint?: string;
  error?: string;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({ label, noVisibleLabel, hint, error, boxStyle, style, ...rest }: Props): ReactElement {
  return (
    <Labelled label={noVisibleLabel ? undefined : label} hint={hint} error={error} style={boxStyle}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        style={[styles.input, rest.multiline && styles.multiline, error ? styles.invalid : null, style]}
        {...rest}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: {
    ...outline,
    minHeight: size.control,
    paddingHorizontal: space.card,
    paddingVertical: space.card,
    borderRadius: radius.control,
    fontSize: typeScale.body.fontSize,
    color: palette.text,
    outlineColor: palette.primary,
  },
  multiline: { minHeight: 2 * size.control, textAlignVertical: "top" },
  invalid: { borderColor: palette.danger },
});
