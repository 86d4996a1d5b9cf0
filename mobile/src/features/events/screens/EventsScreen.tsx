import type { LocationSetting } from "@meetup/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Blank } from "@/components/feedback/Blank";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Page } from "@/components/ui/Page";
import { SearchField } from "@/components/ui/SearchField";
import { space } from "@/constants/tokens";
import { useOnline } from "@/hooks/useOnline";
import { useAccount } from "@/features/account/hooks/useAccount";
import { PlaceToggle } from "@/features/location/components/PlaceToggle";
import { TroubleNotice } from "@/features/location/components/TroubleNotice";
import { EventResults } from "@/features/events/components/EventResults";
import { FilterChips } from "@/features/events/components/FilterChips";
import { FilterSheet } from "@/features/events/components/FilterSheet";
import { RefreshButton } from "@/features/events/components/RefreshButton";
import { useFilters, type Filters } from "@/features/events/hooks/useFilters";
import type { EventsTabProps } from "@/navigation/types";

export function EventsScreen(): ReactElement | null {
  const { location } = useAccount();
  return location && <EventsAround location={location} />;
}

function EventsAround({ location }: { location: LocationSetting }): ReactElement {
  const navigation = useNavigation<EventsTabProps<"Events">["navigation"]>();
  const offline = !useOnline();
  const { filters, apply, typed, setTyped } = useFilters(location);
  const [filtering, setFiltering] = useState(false);
  const hasPlace = location.lat !== null || location.city !== null;

  function closeSheet(chosen: Filters): void {
    setFiltering(false);
    apply(chosen);
  }

  const actions = (
    <>
      <RefreshButton />
      <IconButton icon="bookmark-outline" label="Your events" onPress={() => navigation.navigate("OwnEvents")} />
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
          <SearchField label="Search events" placeholder="Title or venue" value={typed} onChangeText={setTyped} />
        )}
        <PlaceToggle location={location} />
        <TroubleNotice />
      </View>
      {hasPlace ? (
        <>
          <FilterChips filters={filters} onApply={apply} onOpenSheet={() => setFiltering(true)} />
          <EventResults location={location} filters={filters} onApply={apply} />
        </>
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
