import { useRef, type ReactElement } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { Labelled } from "@/components/ui/Labelled";
import { TextField } from "@/components/ui/TextField";
import { space } from "@/constants/tokens";

export type DateParts = { day: string; month: string; year: string };

type Props = { parts: DateParts; error?: string; onChange: (parts: DateParts) => void };

/** Three labelled boxes, since 01/02 means different days in different countries. */
export function BirthDateFields({ parts, error, onChange }: Props): ReactElement {
  const month = useRef<TextInput>(null);
  const year = useRef<TextInput>(null);

  function type(part: keyof DateParts, text: string): void {
    const digits = text.normalize("NFKC").replace(/\D/g, "");
    onChange({ ...parts, [part]: digits });
    if (digits.length === 2 && part !== "year") (part === "day" ? month : year).current?.focus();
  }

  const shared = { inputMode: "numeric", boxStyle: styles.box } as const;
  return (
    <Labelled error={error}>
      <View style={styles.row}>
        <TextField
          {...shared}
          label="Day"
          placeholder="DD"
          maxLength={2}
          value={parts.day}
          onChangeText={(text) => type("day", text)}
        />
        <TextField
          {...shared}
          ref={month}
          label="Month"
          placeholder="MM"
          maxLength={2}
          value={parts.month}
          onChangeText={(text) => type("month", text)}
        />
        <TextField
          {...shared}
          ref={year}
          label="Year"
          placeholder="YYYY"
          maxLength={4}
          value={parts.year}
          onChangeText={(text) => type("year", text)}
        />
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: space.gap }, box: { flex: 1 } });
