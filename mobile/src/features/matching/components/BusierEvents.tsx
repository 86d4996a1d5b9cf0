import type { ListedEvent } from "@meetup/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SectionHeading } from "@/components/ui/Section";
import { space } from "@/constants/tokens";
import { EventTile } from "@/features/events/components/EventTile";
import { useNow } from "@/features/events/hooks/useNow";
import { useBusierEvents } from "@/features/matching/hooks/useBusierEvents";

export function BusierEvents({ than }: { than: ListedEvent | undefined }): ReactElement | null {
  const navigation = useNavigation();
  const events = useBusierEvents(than);
  const now = useNow();
  if (events.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading>Nearby, with more people</SectionHeading>
      <View>
        {events.map((event) => (
          <EventTile
            key={event.id}
            event={event}
            now={now}
            onPress={() => navigation.navigate("Event", { eventId: event.id })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.small } });
