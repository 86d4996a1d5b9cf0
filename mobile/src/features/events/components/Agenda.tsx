import type { ListedEvent } from "@meetup/contract";
import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SectionHeading } from "@/components/ui/Section";
import { space } from "@/constants/tokens";
import { useOnline } from "@/hooks/useOnline";
import { useNow } from "@/features/events/hooks/useNow";
import { underDayHeadings } from "@/features/events/services/eventTimes";
import { EventTile } from "./EventTile";

type Props = {
  events: ListedEvent[];
  empty: ReactElement;
  footer?: ReactElement;
  onRefresh: () => Promise<unknown>;
  onEndReached?: () => void;
};

/** Events under day headings, with pull to refresh. */
export function Agenda({ events, empty, footer, onRefresh, onEndReached }: Props): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const now = useNow();
  const lines = useMemo(() => underDayHeadings(events, now), [events, now]);
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  }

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
      data={lines}
      keyExtractor={(line) => (typeof line === "string" ? line : line.id)}
      getItemType={(line) => typeof line}
      renderItem={({ item }) =>
        typeof item === "string" ? (
          <View style={styles.heading}>
            <SectionHeading>{item}</SectionHeading>
          </View>
        ) : (
          <EventTile event={item} now={now} onPress={() => navigation.navigate("Event", { eventId: item.id })} />
        )
      }
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="handled"
      refreshing={refreshing && online}
      onRefresh={online ? refresh : undefined}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.page, paddingBottom: space.small },
  heading: { paddingVertical: space.small },
  empty: { flexGrow: 1 },
});
