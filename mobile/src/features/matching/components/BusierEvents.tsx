import type { ListedEvent } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SectionHeading } from "@/components/ui/Section";
import { space } from "@/constants/tokens";
import { EventTile } from "@/features/events/components/EventTile";
import { useNow } from "@/features/events/hooks/useNow";

type Props = { events: ListedEvent[]; onOpen: (eventId: string) => void };

export function BusierEvents({ events, onOpen }: Props): ReactElement | null {
  const now = useNow();
  if (events.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading>Nearby, with more people</SectionHeading>
      <View>
        {events.map((event) => (
          <EventTile key={event.id} event={event} now={now} onPress={() => onOpen(event.id)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.small } });
