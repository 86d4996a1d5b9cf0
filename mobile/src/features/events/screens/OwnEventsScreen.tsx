import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { Loaded } from "@/components/feedback/Loaded";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { useAction } from "@/hooks/useAction";
import { useOnline } from "@/hooks/useOnline";
import type { EventsTabProps } from "@/navigation/types";
import { WhileFocused } from "@/navigation/WhileFocused";
import { Agenda } from "@/features/events/components/Agenda";
import { EventTile } from "@/features/events/components/EventTile";
import { RefreshButton } from "@/features/events/components/RefreshButton";
import { useOwnEvents } from "@/features/events/hooks/useEvents";
import { useNow } from "@/features/events/hooks/useNow";
import { refreshEvents } from "@/features/events/services/events.service";

export function OwnEventsScreen({ navigation }: EventsTabProps<"OwnEvents">): ReactElement {
  const own = useOwnEvents({ fresh: true });
  const [online, now] = [useOnline(), useNow()];
  const refresh = useAction(refreshEvents);
  const empty = (
    <Blank
      icon="bookmark-outline"
      title="Nothing marked yet"
      text="Events that you mark as Interested or Going stay here, with their addresses, even with no signal."
    >
      <Button label="Find an event" onPress={() => navigation.popTo("Events")} />
    </Blank>
  );
  return (
    <Page
      title="Your events"
      scroll={false}
      actions={<RefreshButton disabled={refresh.disabled} onPress={() => refresh.run()} />}
    >
      <Loaded query={own}>
        {(events) => (
          <WhileFocused>
            <Agenda
              events={events}
              now={now}
              renderEvent={(event) => (
                <EventTile
                  event={event}
                  now={now}
                  onPress={() => navigation.navigate("Event", { eventId: event.id })}
                />
              )}
              empty={empty}
              refreshing={refresh.busy}
              onRefresh={online ? () => refresh.run() : undefined}
            />
          </WhileFocused>
        )}
      </Loaded>
    </Page>
  );
}
