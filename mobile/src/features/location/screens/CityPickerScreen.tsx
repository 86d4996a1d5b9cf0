import { bounds, type City } from "@meetup/contract";
import { useState, type ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { Loaded } from "@/components/feedback/Loaded";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import { Page } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";
import { SearchField } from "@/components/ui/SearchField";
import { Section } from "@/components/ui/Section";
import { useAction } from "@/hooks/useAction";
import type { MemberProps } from "@/navigation/types";
import { region } from "@/services/region";
import { useAccount } from "@/features/account/hooks/useAccount";
import { TroubleNotice } from "@/features/location/components/TroubleNotice";
import { useTroubleNotice } from "@/features/location/hooks/useLocationControls";
import { useCitySearch } from "@/features/location/hooks/useCitySearch";
import { useRecentCities } from "@/features/location/services/cities.service";
import { whereabouts } from "@/features/location/services/wording";
import { chooseCity } from "@/features/location/services/location.service";

export function CityPickerScreen({ navigation }: MemberProps<"CityPicker">): ReactElement {
  const { location } = useAccount();
  const [typed, setTyped] = useState("");
  const search = useCitySearch(typed);
  const recent = useRecentCities(({ cities }) => cities);
  // In onboarding, the saved setting replaces the whole flow.
  const leave = (): void => (location && navigation.isFocused() ? navigation.goBack() : undefined);
  const trouble = useTroubleNotice(leave);
  const choose = useAction(chooseCity, { onSuccess: leave });
  const searching = typed.trim() !== "";

  const rowOf = (city: City): ReactElement => (
    <Row
      key={city.id}
      label={city.name}
      detail={whereabouts(city)}
      trailing={city.id === location?.cityId ? <Icon name="checkmark" tone="primary" /> : null}
      disabled={choose.disabled}
      onPress={() => choose.run(city)}
    />
  );

  return (
    <Page title="Choose a city">
      <SearchField label="Search cities" placeholder="Search cities" value={typed} onChangeText={setTyped} />
      {!searching && <TroubleNotice {...trouble} />}
      {!searching && recent.length > 0 && <Section title="Recent">{recent.map(rowOf)}</Section>}
      <Loaded query={search}>
        {(cities) =>
          cities.length > 0 ? (
            <Section title={searching ? undefined : "Largest cities"}>{cities.map(rowOf)}</Section>
          ) : (
            <Blank
              icon="search-outline"
              title="No city by that name"
              text={`The list has places of 15,000 people or more. Choose one nearby: you can look up to ${region.distance(bounds.radiusKm.max)} around it.`}
            />
          )
        }
      </Loaded>
      <Copy variant="meta" tone="muted" centered>
        City list from GeoNames (geonames.org), CC BY 4.0
      </Copy>
    </Page>
  );
}
