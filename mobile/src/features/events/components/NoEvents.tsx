import type { City, EventSuggestions } from "@meetup/contract";
import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { Waiting } from "@/components/feedback/Waiting";
import { Button } from "@/components/ui/Button";
import { region } from "@/services/region";
import type { Filters } from "@/features/events/services/filters";
import { suggestionLabel } from "@/features/events/services/wording";

type Props = {
  why: string;
  suggestions: EventSuggestions | undefined;
  loading: boolean;
  disabled: boolean;
  onApply: (filters: Filters) => void;
  onTravel: (city: City) => void;
  onChooseCity: () => void;
  onLookAgain: () => void;
};

/** Says why the list is empty, and offers only what the server has found to have results. */
export function NoEvents({ why, suggestions, loading, disabled, ...on }: Props): ReactElement {
  return (
    <Blank icon="calendar-outline" title="No events found" text={why}>
      {loading && <Waiting />}
      {suggestions?.searches.map((search) => (
        <Button
          key={search.loosens}
          kind="outline"
          label={suggestionLabel(search)}
          disabled={disabled}
          onPress={() => on.onApply(search.filters)}
        />
      ))}
      {suggestions?.cities.map((city) => (
        <Button
          key={city.id}
          kind="outline"
          label={`See ${city.name} (${region.distance(city.distanceKm)} away)`}
          disabled={disabled}
          onPress={() => on.onTravel(city)}
        />
      ))}
      <Button kind="link" label="Choose another city" disabled={disabled} onPress={on.onChooseCity} />
      {suggestions?.searches.length === 0 && suggestions.cities.length === 0 && (
        <Button kind="link" label="Look again" disabled={disabled} onPress={on.onLookAgain} />
      )}
    </Blank>
  );
}
