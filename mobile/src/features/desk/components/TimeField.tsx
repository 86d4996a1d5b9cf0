import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Labelled } from "@/components/ui/Labelled";
import { TextField } from "@/components/ui/TextField";
import { space } from "@/constants/tokens";
import { describeTime, type TypedTime } from "@/features/desk/services/typedTimes";

type Props = { name: string; hint: string; value: TypedTime; error?: string; onChange: (value: TypedTime) => void };

const KEYS = { keyboardType: "numbers-and-punctuation", autoCorrect: false, autoCapitalize: "none" } as const;

export function TimeField({ name, hint, value, error, onChange }: Props): ReactElement {
  return (
    <Labelled hint={describeTime(value) || hint} error={error}>
      <View style={styles.row}>
        <TextField
          {...KEYS}
          label={`${name} date`}
          placeholder="YYYY-MM-DD"
          boxStyle={styles.box}
          value={value.date}
          onChangeText={(date) => onChange({ ...value, date })}
        />
        <TextField
          {...KEYS}
          label={`${name} time`}
          placeholder="HH:MM"
          boxStyle={styles.box}
          value={value.time}
          onChangeText={(time) => onChange({ ...value, time })}
        />
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: space.gap }, box: { flex: 1 } });
