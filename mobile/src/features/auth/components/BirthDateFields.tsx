import { useRef, type ReactElement } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { Labelled } from "@/components/ui/Labelled";
import { TextField } from "@/components/ui/TextField";
import { space } from "@/constants/tokens";
import { region, type DatePart } from "@/services/region";

export type DateParts = Record<DatePart, string>;

type Props = { parts: DateParts; error?: string; onChange: (parts: DateParts) => void };

const BOXES: Record<DatePart, { label: string; placeholder: string; maxLength: number }> = {
  day: { label: "Day", placeholder: "DD", maxLength: 2 },
  month: { label: "Month", placeholder: "MM", maxLength: 2 },
  year: { label: "Year", placeholder: "YYYY", maxLength: 4 },
};

/** Three labelled boxes in the region's order, since 01/02 means different days in different countries. */
export function BirthDateFields({ parts, error, onChange }: Props): ReactElement {
  const inputs = useRef<(TextInput | null)[]>([]);

  function type(part: DatePart, position: number, text: string): void {
    const digits = text.normalize("NFKC").replace(/\D/g, "");
    onChange({ ...parts, [part]: digits });
    if (digits.length === BOXES[part].maxLength) inputs.current[position + 1]?.focus();
  }

  return (
    <Labelled error={error}>
      <View style={styles.row}>
        {region.dateOrder.map((part, position) => (
          <TextField
            key={part}
            {...BOXES[part]}
            ref={(input) => void (inputs.current[position] = input)}
            inputMode="numeric"
            boxStyle={styles.box}
            value={parts[part]}
            onChangeText={(text) => type(part, position, text)}
          />
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: space.gap }, box: { flex: 1 } });
