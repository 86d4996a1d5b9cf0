import type { EventSummary } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Copy } from "@/components/ui/Copy";
import { space } from "@/constants/tokens";
import type { EventOffer } from "@/features/events/hooks/useNextEvents";
import { toMeetLabel } from "@/features/events/services/wording";
import { EventTile } from "./EventTile";

type Props = { offers: EventOffer[]; now: number; disabled: boolean; onJoin: (event: EventSummary) => void };

/** Where else to meet people, at the end of a deck. */
export function NextEvents({ offers, now, disabled, onJoin }: Props): ReactElement {
  return (
    <View style={styles.offers}>
      {offers.map(({ title, events }) => (
        <View key={title} style={styles.offer}>
          <View>
            <Copy role="heading" aria-level={2} variant="cardTitle">
              {title}
            </Copy>
            <Copy variant="meta" tone="muted">
              Tap one to mark it Interested and see who is going.
            </Copy>
          </View>
          {events.map((event) => (
            <EventTile
              key={event.id}
              event={event}
              now={now}
              note={event.reason ?? toMeetLabel(event.toMeet)}
              disabled={disabled}
              onPress={() => onJoin(event)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ offers: { gap: space.section }, offer: { gap: space.gap } });
