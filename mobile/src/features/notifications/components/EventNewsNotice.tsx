import type { EventNews } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { space } from "@/constants/tokens";
import { shortStart } from "@/features/events/services/eventTimes";

function wordsFor({ change, event }: EventNews): { title: string; text: string } {
  const plan = [shortStart(event), event.venueName].filter(Boolean).join(" · ");
  if (change === "cancelled") return { title: `Cancelled: ${event.title}`, text: plan };
  if (change === "unlisted") return { title: `No longer listed: ${event.title}`, text: "Check with the organiser." };
  return { title: `Changed: ${event.title}`, text: `Now ${plan}` };
}

type Props = { news: EventNews; more: number; disabled: boolean; onOpen: () => void; onDismiss: () => void };

export function EventNewsNotice({ news, more, disabled, onOpen, onDismiss }: Props): ReactElement {
  return (
    <View style={styles.frame}>
      <Notice danger icon="alert-circle-outline" {...wordsFor(news)}>
        <View style={styles.choices}>
          <Button kind="link" label="View event" onPress={onOpen} />
          <Button
            kind="link"
            label={more > 0 ? `Next (${more} more)` : "Got it"}
            disabled={disabled}
            onPress={onDismiss}
          />
        </View>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.page, paddingTop: space.small },
  choices: { flexDirection: "row", flexWrap: "wrap", marginLeft: -space.card, marginBottom: -space.card },
});
