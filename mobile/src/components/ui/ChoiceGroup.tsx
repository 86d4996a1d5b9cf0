import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/tokens";
import { Choice } from "./Choice";
import { Labelled } from "./Labelled";

export type Option<Value> = { value: Value; label: string };

type Props<Value> = {
  label: string;
  hint?: string;
  error?: string;
  options: readonly Option<Value>[];
  /** One value makes radio buttons, and a list makes checkboxes. */
  chosen: Value | Value[];
  onChoose: (value: Value) => void;
};

export function ChoiceGroup<Value>({ options, chosen, onChoose, ...labels }: Props<Value>): ReactElement {
  const many = Array.isArray(chosen);
  return (
    <Labelled {...labels}>
      <View role={many ? "group" : "radiogroup"} aria-label={labels.label} style={styles.chips}>
        {options.map(({ value, label }) => (
          <Choice
            key={label}
            role={many ? "checkbox" : "radio"}
            label={label}
            chosen={many ? chosen.includes(value) : chosen === value}
            onPress={() => onChoose(value)}
          />
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.small } });
