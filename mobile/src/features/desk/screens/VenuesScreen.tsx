import type { VenueSummary } from "@meetup/contract";
import { useState, type ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { Page } from "@/components/ui/Page";
import { SearchField } from "@/components/ui/SearchField";
import { useAction } from "@/hooks/useAction";
import { useSettled } from "@/hooks/useSettled";
import type { MemberProps, SettingsTabProps } from "@/navigation/types";
import { ask } from "@/services/questions";
import { PagedRows } from "@/features/desk/components/PagedRows";
import { VenueRow } from "@/features/desk/components/VenueRow";
import { useVenue, useVenues } from "@/features/desk/hooks/useDesk";
import { joinVenues } from "@/features/desk/services/desk.service";

function VenueSearch({
  exceptId,
  onChoose,
}: {
  exceptId?: string;
  onChoose: (venue: VenueSummary) => void;
}): ReactElement {
  const [typed, setTyped] = useState("");
  const q = useSettled(typed.trim());
  const venues = useVenues(q);
  const advice = q ? "Try part of a name or an address." : "Venues come with the events of your sources.";
  return (
    <>
      <SearchField
        label="Search venues"
        placeholder="Name or address"
        autoFocus={false}
        value={typed}
        onChangeText={setTyped}
      />
      <PagedRows
        query={venues}
        exceptId={exceptId}
        empty={<Blank icon="location-outline" title="No venues" text={advice} />}
      >
        {(venue) => <VenueRow venue={venue} onPress={() => onChoose(venue)} />}
      </PagedRows>
    </>
  );
}

export function VenuesScreen({ navigation }: SettingsTabProps<"Venues">): ReactElement {
  return (
    <Page title="Venues" subtitle="Those that need a place first">
      <VenueSearch onChoose={({ id }) => navigation.navigate("Venue", { venueId: id })} />
    </Page>
  );
}

export function JoinVenueScreen({ route: { params }, navigation }: MemberProps<"JoinVenue">): ReactElement {
  const name = useVenue(params.venueId).data?.name ?? "this venue";
  const join = useAction(joinVenues, { onSuccess: () => navigation.goBack() });

  async function askToJoin(other: VenueSummary): Promise<void> {
    const text = `“${other.name}” becomes a spelling of “${name}”, and their events share one place. This cannot be undone.`;
    if (await ask({ title: "Are they one venue?", text, yes: "Join them" }))
      join.run({ id: other.id, intoId: params.venueId });
  }

  return (
    <Page title="Join another spelling" subtitle={name}>
      <VenueSearch exceptId={params.venueId} onChoose={(other) => void askToJoin(other)} />
    </Page>
  );
}
