import type { LocationSetting } from "@meetup/contract";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Blank } from "@/components/feedback/Blank";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Page } from "@/components/ui/Page";
import { SearchField } from "@/components/ui/SearchField";
import { space } from "@/constants/tokens";
import { useAction } from "@/hooks/useAction";
import { useOnline } from "@/hooks/useOnline";
import { useAccount } from "@/features/account/hooks/useAccount";
import { PlaceToggle } from "@/features/location/components/PlaceToggle";
import { TroubleNotice } from "@/features/location/components/TroubleNotice";
import { usePlaceToggle, useTroubleNotice } from "@/features/location/hooks/useLocationControls";
import { OwnEventsButton } from "@/features/events/components/OwnEventsButton";
import { RefreshButton } from "@/features/events/components/RefreshButton";
import { useOwnEvents } from "@/features/events/hooks/useEvents";
import { useFilters } from "@/features/events/hooks/useFilters";
import { refreshEvents } from "@/features/events/services/events.service";
import type { Filters } from "@/features/events/services/filters";
import { later } from "@/navigation/later";
import type { EventsTabProps } from "@/navigation/types";
import { EventResults } from "./EventResults";

// Its slider brings the whole of react-native-web with it.
const FilterSheet = later("FilterSheet");

type Navigation = EventsTabProps<"Events">["navigation"];

export function EventsScreen({ navigation }: EventsTabProps<"Events">): ReactElement | null {
  const { location } = useAccount();
  return location && <EventsAround location={location} navigation={navigation} />;
}

function EventsAround({ location, navigation }: { location: LocationSetting; navigation: Navigation }): ReactElement {
  const placeToggle = usePlaceToggle(location);
  const trouble = useTroubleNotice();
  const offline = !useOnline();
  const { filters, apply, typed, setTyped } = useFilters(location);
  const [filtering, setFiltering] = useState(false);
  const refresh = useAction(refreshEvents);
  const newPeople = useOwnEvents().data?.reduce((sum, event) => sum + event.newPeople, 0) ?? 0;
  const hasPlace = location.lat !== null || location.city !== null;

  function closeSheet(chosen: Filters): void {
    setFiltering(false);
    apply(chosen);
  }

  const actions = (
    <>
      <RefreshButton disabled={refresh.disabled} onPress={() => refresh.run()} />
      <OwnEventsButton newPeople={newPeople} onPress={() => navigation.navigate("OwnEvents")} />
      {typed === null ? (
        <IconButton icon="search-outline" label="Search" disabled={offline || !hasPlace} onPress={() => setTyped("")} />
      ) : (
        <IconButton icon="close" label="Close search" onPress={() => setTyped(null)} />
      )}
      <IconButton
        icon="options-outline"
        label="Filters"
        disabled={offline || !hasPlace}
        onPress={() => setFiltering(true)}
      />
    </>
  );

  return (
    <Page root title="Events" scroll={false} actions={actions}>
      <View style={styles.controls}>
        {typed !== null && (
          <SearchField
            label="Search events"
            placeholder="A band, a venue, hiking…"
            value={typed}
            onChangeText={setTyped}
          />
        )}
        <PlaceToggle {...placeToggle} />
        <TroubleNotice {...trouble} />
      </View>
      {hasPlace ? (
        <EventResults
          navigation={navigation}
          location={location}
          filters={filters}
          refresh={refresh}
          onApply={apply}
          onOpenFilters={() => setFiltering(true)}
        />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.blank}>
          <Blank icon="business-outline" title="Choose a city to see events" text="The app is not using your location.">
            <Button label="Choose a city" disabled={offline} onPress={() => navigation.navigate("CityPicker")} />
          </Blank>
        </ScrollView>
      )}
      {filtering && <FilterSheet filters={filters} onClosed={closeSheet} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.gap, paddingHorizontal: space.page, paddingBottom: space.small },
  blank: { flexGrow: 1 },
});
