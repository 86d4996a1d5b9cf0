import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { Loaded } from "@/components/feedback/Loaded";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import type { EventsTabProps } from "@/navigation/types";
import { Agenda } from "@/features/events/components/Agenda";
import { RefreshButton } from "@/features/events/components/RefreshButton";
import { useOwnEvents } from "@/features/events/hooks/useEvents";

export function OwnEventsScreen({ navigation }: EventsTabProps<"OwnEvents">): ReactElement {
  const own = useOwnEvents();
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
    <Page title="Your events" scroll={false} actions={<RefreshButton />}>
      <Loaded query={own}>{(events) => <Agenda events={events} empty={empty} onRefresh={own.refetch} />}</Loaded>
    </Page>
  );
}
