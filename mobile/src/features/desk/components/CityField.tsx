import type { City } from "@meetup/contract";
import { useState, type ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { TextField } from "@/components/ui/TextField";
import { whereabouts } from "@/features/location/services/wording";
import type { EventForm } from "@/features/desk/hooks/useEventForm";

const CITIES_OFFERED = 5;

type Props = EventForm["citySearch"] & { name: string; error?: string; onChoose: (city: City) => void };

export function CityField({ name, typed, onType, found, error, onChoose }: Props): ReactElement {
  const [searching, setSearching] = useState(false);

  function search(text: string): void {
    setSearching(true);
    onType(text);
  }

  function choose(city: City): void {
    setSearching(false);
    onChoose(city);
  }

  const advice = `${found?.length === 0 ? "No city by that name" : "Choose one below"}.${name ? ` It is ${name} until you do.` : ""}`;
  return (
    <>
      <TextField
        label="City"
        hint={searching ? advice : "For a smaller town, name it in the address."}
        error={error}
        autoCorrect={false}
        selectTextOnFocus
        value={searching ? typed : name}
        onChangeText={search}
      />
      {searching && found?.length ? (
        <Section>
          {found.slice(0, CITIES_OFFERED).map((city) => (
            <Row
              key={city.id}
              label={city.name}
              detail={whereabouts(city)}
              trailing={null}
              onPress={() => choose(city)}
            />
          ))}
        </Section>
      ) : null}
    </>
  );
}
