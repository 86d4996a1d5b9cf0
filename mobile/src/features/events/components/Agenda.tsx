import type { EventSummary } from "@meetup/contract";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SectionHeading } from "@/components/ui/Section";
import { space } from "@/constants/tokens";
import { useFirstLull } from "@/hooks/useFirstLull";
import { underDayHeadings, type AgendaItem } from "@/features/events/services/agenda";

// A phone's own default; a browser's is twice that. Rows out of sight wait until those in sight are there.
const DRAW_DISTANCE = 250;

type Props<Event> = {
  events: Event[];
  now: number;
  renderEvent: (event: Event) => ReactElement;
  empty: ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  refreshing: boolean;
  /** Left out while there is no network. */
  onRefresh?: () => void;
  onEndReached?: () => void;
};

/** Events under day headings, with pull to refresh. */
export function Agenda<Event extends EventSummary>({
  events,
  now,
  renderEvent,
  empty,
  header,
  footer,
  refreshing,
  onRefresh,
  onEndReached,
}: Props<Event>): ReactElement {
  const items = useMemo(() => underDayHeadings(events, now), [events, now]);
  const drawnBeyondView = useFirstLull() ? DRAW_DISTANCE : 0;
  const renderItem = useCallback(
    ({ item }: { item: AgendaItem<Event> }) =>
      typeof item === "string" ? (
        <View style={styles.heading}>
          <SectionHeading>{item}</SectionHeading>
        </View>
      ) : (
        <View style={styles.event}>{renderEvent(item)}</View>
      ),
    [renderEvent],
  );
  if (events.length === 0) {
    return (
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
        {empty}
      </ScrollView>
    );
  }
  return (
    <FlashList
      testID="agenda"
      data={items}
      keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={renderItem}
      drawDistance={drawnBeyondView}
      keyboardShouldPersistTaps="handled"
      refreshing={refreshing && onRefresh !== undefined}
      onRefresh={onRefresh}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.event}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.page, paddingVertical: space.small },
  event: { paddingHorizontal: space.page, paddingBottom: space.gap },
  empty: { flexGrow: 1 },
});
