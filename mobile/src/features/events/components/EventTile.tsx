import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import { size, space } from "@/constants/tokens";
import type { KnownEvent } from "@/features/events/services/events.service";
import { isOver, shortStart } from "@/features/events/services/eventTimes";
import { howFar, INTEREST_LABELS } from "@/features/events/services/wording";
import { EventArt } from "./EventArt";

function newsOf(event: KnownEvent, now: number): ReactElement | undefined {
  if (event.status === "cancelled") return <Badge kind="danger" label="Cancelled" />;
  if (isOver(event, now)) return undefined;
  if (!event.listed) return <Badge kind="quiet" label="Not listed" />;
  if (Date.parse(event.startsAt) <= now) return <Badge kind="quiet" label="Started" />;
  return event.movedFrom ? <Badge kind="quiet" label="Changed" /> : undefined;
}

type Props = { event: KnownEvent; now: number; onPress: () => void };

export function EventTile({ event, now, onPress }: Props): ReactElement {
  return (
    <Card style={styles.tile} onPress={onPress}>
      <EventArt event={event} />
      <View style={styles.words}>
        <Copy variant="label" tone="primary">
          {shortStart(event)}
        </Copy>
        <Copy variant="cardTitle" numberOfLines={2}>
          {event.title}
        </Copy>
        <View style={styles.place}>
          <Copy variant="meta" tone="muted" numberOfLines={1} style={styles.venue}>
            {event.venueName}
          </Copy>
          <Copy variant="meta" tone="muted" numberOfLines={1} style={styles.distance}>
            {event.venueName ? `\u00a0· ${howFar(event)}` : howFar(event)}
          </Copy>
        </View>
        <View style={styles.standing}>
          <Icon name="people-outline" tone="muted" size={size.smallIcon} />
          <Copy variant="meta" tone="muted" style={styles.count}>
            {`${event.interestedCount.toLocaleString("en")} interested`}
          </Copy>
          {newsOf(event, now)}
          {event.interest && <Badge label={INTEREST_LABELS[event.interest.kind]} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: "row", alignItems: "center", marginBottom: space.gap },
  words: { flex: 1, gap: space.hair },
  // A long venue name is cut short, and the distance is not.
  place: { flexDirection: "row" },
  venue: { flexShrink: 1 },
  distance: { flexShrink: 0 },
  standing: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.tight },
  count: { flexGrow: 1 },
});
