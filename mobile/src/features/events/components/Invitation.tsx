import type { PublicEvent } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { space } from "@/constants/tokens";
import { shortStart } from "@/features/events/services/eventTimes";
import { dotted } from "@/features/events/services/wording";
import { EventArt } from "./EventArt";

/** The event that a visitor will land on once they have signed up. */
export function Invitation({ event }: { event: PublicEvent }): ReactElement {
  const { title, category, venueName, cityName, interestedBand } = event;
  return (
    <Card style={styles.card}>
      <EventArt event={{ category, imageUrl: null }} />
      <View style={styles.words}>
        <Copy variant="label" tone="primary">
          {shortStart(event)}
        </Copy>
        <Copy variant="cardTitle" numberOfLines={3}>
          {title}
        </Copy>
        <Copy variant="meta" tone="muted">
          {dotted(venueName || cityName, interestedBand > 0 && `${interestedBand}+ interested`)}
        </Copy>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  words: { flex: 1, gap: space.hair },
});
