import type { PickedEvent } from "@meetup/contract";
import { memo, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { palette, radius, size, space } from "@/constants/tokens";
import { useFirstLull } from "@/hooks/useFirstLull";
import { shortStart } from "@/features/events/services/eventTimes";
import { dotted, hostOf, howFar } from "@/features/events/services/wording";
import { EventArt } from "./EventArt";

// These fill the widest column.
const DRAWN_AT_ONCE = 3;

function PickCard({ pick, onPress }: { pick: PickedEvent; onPress: () => void }): ReactElement {
  return (
    <Card testID="pick" style={styles.card} onPress={onPress}>
      <EventArt shape="band" event={pick} />
      <View style={styles.words}>
        <Copy variant="label" tone="primary">
          {shortStart(pick)}
        </Copy>
        <Copy variant="cardTitle" numberOfLines={2}>
          {pick.title}
        </Copy>
        <Copy variant="meta" tone="muted" numberOfLines={1}>
          {dotted(hostOf(pick), howFar(pick))}
        </Copy>
        <Copy variant="label" tone="success" style={styles.reason}>
          {pick.reason}
        </Copy>
      </View>
    </Card>
  );
}

type Props = { picks: PickedEvent[] | "loading"; onOpen: (eventId: string) => void };

/** While it loads it holds its room, so that the list below does not jump under a thumb. */
export const PicksRow = memo(function PicksRow({ picks, onOpen }: Props): ReactElement | null {
  const drawn = useFirstLull() ? undefined : DRAWN_AT_ONCE;
  if (picks.length === 0) return null;
  return (
    <View style={styles.section}>
      <Copy role="heading" aria-level={2} variant="cardTitle" style={styles.heading}>
        Picks for you
      </Copy>
      <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
        {picks === "loading"
          ? [1, 2].map((key) => <View key={key} style={[styles.card, styles.waiting]} />)
          : picks.slice(0, drawn).map((pick) => <PickCard key={pick.id} pick={pick} onPress={() => onOpen(pick.id)} />)}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: space.small, paddingVertical: space.small },
  heading: { paddingHorizontal: space.page },
  row: { gap: space.gap, paddingHorizontal: space.page },
  card: { ...size.pick, gap: 0, padding: 0, overflow: "hidden" },
  waiting: { borderRadius: radius.card, backgroundColor: palette.quiet },
  words: { flexGrow: 1, gap: space.hair, padding: space.card },
  reason: { marginTop: "auto" },
});
