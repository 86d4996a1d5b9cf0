import { useState, type ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { Page } from "@/components/ui/Page";
import { SearchField } from "@/components/ui/SearchField";
import { useSettled } from "@/hooks/useSettled";
import type { SettingsTabProps } from "@/navigation/types";
import { EventRow } from "@/features/desk/components/EventRow";
import { PagedRows } from "@/features/desk/components/PagedRows";
import { useHeldEvents } from "@/features/desk/hooks/useDesk";
import { inLine } from "@/features/desk/services/wording";

export function HeldEventsScreen({ navigation }: SettingsTabProps<"HeldEvents">): ReactElement {
  const [typed, setTyped] = useState("");
  const q = useSettled(typed.trim());
  const held = useHeldEvents(q);
  const advice = q
    ? "Try part of a title, a venue, a source or a reason."
    : "What is no outing is kept from members, and comes here.";
  return (
    <Page title="Held events" subtitle="The next date of each show">
      <SearchField
        label="Search held events"
        placeholder="Title, venue, source or reason"
        autoFocus={false}
        value={typed}
        onChangeText={setTyped}
      />
      <PagedRows query={held} empty={<Blank icon="pause-circle-outline" title="No held events" text={advice} />}>
        {(event) => (
          <EventRow
            event={event}
            note={inLine(event.dates > 1 && `${event.dates} dates`, event.reason)}
            onPress={() => navigation.navigate("DeskEvent", { eventId: event.id })}
          />
        )}
      </PagedRows>
    </Page>
  );
}
