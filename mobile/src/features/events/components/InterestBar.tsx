import { interestKind, type Interest, type InterestKind, type ListedEvent } from "@meetup/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Choice } from "@/components/ui/Choice";
import { space } from "@/constants/tokens";
import type { Action } from "@/hooks/useAction";
import { useOwnEvents } from "@/features/events/hooks/useEvents";
import { INTEREST_LABELS } from "@/features/events/services/wording";
import { FirstMarkSheet } from "./FirstMarkSheet";

type Props = { event: ListedEvent; mark: Action<Interest | null> };

/** Interested or Going, where a second tap removes the mark, and the way to the people. */
export function InterestBar({ event: { id, interest, status }, mark }: Props): ReactElement {
  const navigation = useNavigation();
  const hasMarkedBefore = Boolean(useOwnEvents().data?.length);
  const [firstMark, setFirstMark] = useState<InterestKind>();
  const isOpen = status === "scheduled";

  function choose(kind: InterestKind): void {
    if (interest) mark.run(interest.kind === kind ? null : { ...interest, kind });
    else if (hasMarkedBefore) mark.run({ kind, hidden: false });
    else setFirstMark(kind);
  }

  function closeSheet(agreed: Interest | undefined): void {
    setFirstMark(undefined);
    if (agreed) mark.run(agreed);
  }

  return (
    <>
      <View style={styles.toggle}>
        {interestKind.options.map((kind) => {
          const chosen = interest?.kind === kind;
          return (
            <Choice
              key={kind}
              wide
              label={INTEREST_LABELS[kind]}
              icon={chosen ? "checkmark" : undefined}
              chosen={chosen}
              disabled={mark.disabled || !(isOpen || chosen)}
              onPress={() => choose(kind)}
            />
          );
        })}
      </View>
      <Button
        label="People going"
        disabled={mark.disabled || !isOpen || !interest}
        onPress={() => navigation.navigate("People", { eventId: id })}
      />
      {firstMark && <FirstMarkSheet kind={firstMark} onClosed={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({ toggle: { flexDirection: "row", gap: space.gap } });
