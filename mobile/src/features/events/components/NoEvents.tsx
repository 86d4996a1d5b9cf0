import type { LocationSetting } from "@meetup/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { Waiting } from "@/components/feedback/Waiting";
import { Button } from "@/components/ui/Button";
import { useAction } from "@/hooks/useAction";
import { chooseCity } from "@/features/location/services/location.service";
import { useSuggestions } from "@/features/events/hooks/useEvents";
import type { Filters } from "@/features/events/hooks/useFilters";
import { refetchEvents } from "@/features/events/services/events.service";
import { kilometres, suggestionLabel, whyEmpty } from "@/features/events/services/wording";

type Props = { location: LocationSetting; filters: Filters; onApply: (filters: Filters) => void };

/** Says why the list is empty, and offers only what the server has found to have results. */
export function NoEvents({ location, filters, onApply }: Props): ReactElement {
  const navigation = useNavigation();
  const { data, isLoading } = useSuggestions(location, filters);
  const travel = useAction(chooseCity, { onSuccess: () => onApply({ radiusKm: filters.radiusKm }) });
  const place = location.lat === null && location.city ? location.city.name : "you";
  const { disabled } = travel;

  return (
    <Blank icon="calendar-outline" title="No events found" text={whyEmpty(filters, place)}>
      {isLoading && <Waiting />}
      {data?.searches.map((search) => (
        <Button
          key={search.loosens}
          kind="outline"
          label={suggestionLabel(search)}
          disabled={disabled}
          onPress={() => onApply(search.filters)}
        />
      ))}
      {data?.cities.map((city) => (
        <Button
          key={city.id}
          kind="outline"
          label={`See ${city.name} (${kilometres(city.distanceKm)} away)`}
          disabled={disabled}
          onPress={() => travel.run(city)}
        />
      ))}
      <Button
        kind="link"
        label="Choose another city"
        disabled={disabled}
        onPress={() => navigation.navigate("CityPicker")}
      />
      {data?.searches.length === 0 && data.cities.length === 0 && (
        <Button kind="link" label="Look again" disabled={disabled} onPress={refetchEvents} />
      )}
    </Blank>
  );
}
