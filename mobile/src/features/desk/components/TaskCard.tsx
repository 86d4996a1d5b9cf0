import type { DeskTask } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { Section } from "@/components/ui/Section";
import { space } from "@/constants/tokens";
import { FLAG_REASONS } from "@/features/desk/services/wording";
import { EventRow } from "./EventRow";

const KINDS = {
  flag: { badge: "Flagged", act: "Open", close: "Done" },
  double: { badge: "Likely double", act: "Merge", close: "Different" },
  time: { badge: "Odd time", act: "Correct", close: "It is right" },
};

type Props = {
  task: DeskTask;
  disabled: boolean;
  onOpen: (eventId: string) => void;
  onAct: () => void;
  onClose: () => void;
};

export function TaskCard({
  task: { kind, event, other, flags },
  disabled,
  onOpen,
  onAct,
  onClose,
}: Props): ReactElement {
  const words = KINDS[kind];
  return (
    <Section>
      <View style={styles.head}>
        <Badge label={words.badge} kind={kind === "flag" ? "tint" : "quiet"} />
      </View>
      <EventRow event={event} onPress={() => onOpen(event.id)} />
      {other && <EventRow event={other} onPress={() => onOpen(other.id)} />}
      <View style={styles.foot}>
        {flags.map(({ reason, note }, index) => (
          <Copy key={index} variant="meta">
            <Copy variant="label">{FLAG_REASONS[reason]}</Copy>
            {note ? `: ${note}` : ""}
          </Copy>
        ))}
        <View style={styles.buttons}>
          <Button kind="outline" label={words.act} style={styles.button} onPress={onAct} />
          <Button kind="outline" label={words.close} style={styles.button} disabled={disabled} onPress={onClose} />
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", paddingTop: space.small },
  foot: { gap: space.small, paddingVertical: space.small },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.gap },
  button: { flexGrow: 1, flexBasis: "45%" },
});
