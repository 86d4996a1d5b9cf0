import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { palette, size, space } from "@/constants/tokens";
import { CATEGORIES } from "@/features/events/services/categories";
import type { KnownEvent } from "@/features/events/services/events.service";
import { isOver, lastDay, shortStart } from "@/features/events/services/eventTimes";
import {
  dotted,
  hostOf,
  howFar,
  INTEREST_LABELS,
  interestedLabel,
  newPeopleLabel,
} from "@/features/events/services/wording";
import { EventArt } from "./EventArt";

function newsOf(event: KnownEvent, now: number): ReactElement | undefined {
  if (event.status === "cancelled") return <Badge kind="danger" label="Cancelled" />;
  if (isOver(event, now)) return undefined;
  if (!event.listed) return <Badge kind="quiet" label="No longer listed" />;
  if (Date.parse(event.startsAt) <= now) return <Badge kind="quiet" label="Started" />;
  return event.movedFrom ? <Badge kind="quiet" label="Changed" /> : undefined;
}

type Props = {
  event: KnownEvent;
  now: number;
  /** Stands where the count would. */
  note?: string;
  disabled?: boolean;
  onPress: () => void;
  /** Given when the list has folded the show's later dates under this one. */
  onMoreDates?: () => void;
};

export function EventTile({ event, now, note, disabled, onPress, onMoreDates }: Props): ReactElement {
  const { title, category, interest, interestedCount, newPeople } = event;
  const crowd = note ?? (interestedCount > 0 ? interestedLabel(interestedCount) : undefined);
  const last = lastDay(event);
  return (
    <Card style={styles.card}>
      <Touchable testID="event-tile" style={styles.tile} disabled={disabled} onPress={onPress}>
        <EventArt event={event} />
        <View style={styles.words}>
          <Copy variant="label" tone="primary">
            {dotted(shortStart(event), last && `until ${last}`)}
          </Copy>
          <Copy variant="cardTitle" numberOfLines={2}>
            {title}
          </Copy>
          <View style={styles.place}>
            <Copy variant="meta" tone="muted" numberOfLines={1} style={styles.venue}>
              {hostOf(event)}
            </Copy>
            <Copy variant="meta" tone="muted" numberOfLines={1} style={styles.distance}>
              {`\u00a0· ${howFar(event)}`}
            </Copy>
          </View>
          <View style={styles.badges}>
            <Copy variant={crowd ? "label" : "meta"} tone={crowd ? "success" : "muted"} style={styles.count}>
              {crowd ?? CATEGORIES[category].label}
            </Copy>
            {newsOf(event, now)}
            {newPeople ? <Badge kind="solid" label={newPeopleLabel(newPeople)} /> : null}
            {interest && <Badge label={INTEREST_LABELS[interest.kind]} />}
          </View>
        </View>
      </Touchable>
      {onMoreDates && (
        <Touchable aria-label={`More dates of ${title}`} style={styles.more} onPress={onMoreDates}>
          <Icon name="repeat" tone="primary" size={size.smallIcon} />
          <Copy variant="label" tone="primary">
            More dates
          </Copy>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  tile: { flexDirection: "row", alignItems: "center", gap: space.gap, padding: space.card },
  words: { flex: 1, gap: space.hair },
  // A long venue name is cut short, and the distance is not.
  place: { flexDirection: "row" },
  venue: { flexShrink: 1 },
  distance: { flexShrink: 0, maxWidth: "70%" },
  badges: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.tight },
  count: { flexGrow: 1, flexShrink: 1 },
  more: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    paddingHorizontal: space.card,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
});
