import type { EventSummary } from "@meetup/contract";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SectionHeading } from "@/components/ui/Section";
import { space } from "@/constants/tokens";
import { underDayHeadings, type AgendaItem } from "@/features/events/services/agenda";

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
      // A phone's own default. A browser's is twice that, all drawn before the first paint.
      drawDistance={250}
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
