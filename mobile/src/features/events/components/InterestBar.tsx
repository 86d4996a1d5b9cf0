import { interestKind, type InterestKind } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Choice } from "@/components/ui/Choice";
import { space } from "@/constants/tokens";
import { INTEREST_LABELS } from "@/features/events/services/wording";

type Props = {
  marked: InterestKind | undefined;
  /** A closed event's mark can only be removed. */
  open: boolean;
  disabled: boolean;
  onChoose: (kind: InterestKind) => void;
  onOpenPeople: () => void;
};

/** Interested or Going, where a second tap removes the mark, and the way to the people. */
export function InterestBar({ marked, open, disabled, onChoose, onOpenPeople }: Props): ReactElement {
  return (
    <>
      <View style={styles.toggle}>
        {interestKind.options.map((kind) => (
          <Choice
            key={kind}
            wide
            label={INTEREST_LABELS[kind]}
            icon={marked === kind ? "checkmark" : undefined}
            chosen={marked === kind}
            disabled={disabled || !(open || marked === kind)}
            onPress={() => onChoose(kind)}
          />
        ))}
      </View>
      <Button label="People going" disabled={disabled || !open || !marked} onPress={onOpenPeople} />
    </>
  );
}

const styles = StyleSheet.create({ toggle: { flexDirection: "row", gap: space.gap } });
