import type { DeskVenue, VenuePosition } from "@meetup/contract";
import type { ReactElement } from "react";
import { Loaded } from "@/components/feedback/Loaded";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { Page } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";
import { Section, SectionHeading } from "@/components/ui/Section";
import { TextField } from "@/components/ui/TextField";
import { useSettled } from "@/hooks/useSettled";
import type { MemberProps } from "@/navigation/types";
import { region } from "@/services/region";
import { openInMaps } from "@/features/events/services/outsideLinks";
import { RuleChoice } from "@/features/desk/components/RuleChoice";
import { useNearbyTowns, useVenue } from "@/features/desk/hooks/useDesk";
import { usePlacing } from "@/features/desk/hooks/usePlacing";
import { useRule } from "@/features/desk/hooks/useRule";
import { writeCoordinates } from "@/features/desk/services/coordinates";
import { counted, inLine, placeOfVenue } from "@/features/desk/services/wording";

export function VenueScreen({ route: { params }, navigation }: MemberProps<"Venue">): ReactElement {
  const query = useVenue(params.venueId);
  return (
    <Page title="Venue">
      <Loaded query={query}>
        {(venue) => <VenueDesk venue={venue} onJoin={() => navigation.navigate("JoinVenue", params)} />}
      </Loaded>
    </Page>
  );
}

function VenueDesk({ venue, onJoin }: { venue: DeskVenue; onJoin: () => void }): ReactElement {
  const { id, name, listed, approximate, placedByStaff, spellings } = venue;
  const { pasted, setPasted, town, setTown, savePasted, choose } = usePlacing(venue);
  const sought = useSettled(town.trim());
  const rule = useRule();
  return (
    <>
      <Card>
        <Copy role="heading" aria-level={2} variant="cardTitle">
          {name}
        </Copy>
        <Copy variant="meta">
          {`${counted(venue.upcoming, "listed event")}\n${inLine(placeOfVenue(venue), !approximate && writeCoordinates(venue))}`}
        </Copy>
        <Button
          kind="outline"
          icon="map-outline"
          label="Find it on a map"
          onPress={() => openInMaps({ ...venue, venueName: name, cityName: venue.town })}
        />
        {placedByStaff && (
          <Button
            kind="link"
            label="Leave its place to the sources"
            disabled={choose.disabled}
            onPress={() => choose.run(null)}
          />
        )}
      </Card>

      <TextField
        label="Coordinates"
        hint="Paste them from a map app, or a map link."
        error={savePasted.fields.position}
        autoCorrect={false}
        autoCapitalize="none"
        value={pasted}
        onChangeText={setPasted}
      />
      <Button
        label="Place it here"
        busy={savePasted.busy}
        disabled={savePasted.disabled}
        onPress={() => savePasted.run()}
      />
      <TextField
        label="Or choose its town"
        hint="Type a small town's whole name."
        autoCorrect={false}
        value={town}
        onChangeText={setTown}
      />
      {sought && town ? <Towns venueId={id} q={sought} disabled={choose.disabled} onChoose={choose.run} /> : null}

      <SectionHeading>Spellings</SectionHeading>
      <Card>
        {spellings.map(({ venueName, addressText }) => (
          <Copy key={`${venueName}\n${addressText}`} variant="meta" selectable>
            {inLine(venueName, addressText)}
          </Copy>
        ))}
        <Button kind="outline" label="Join another spelling" onPress={onJoin} />
      </Card>
      <RuleChoice
        label="Everything at this venue"
        listed={listed}
        disabled={rule.disabled}
        onChoose={(chosen) => rule.choose({ scope: "venue", id, name, listed }, chosen)}
      />
    </>
  );
}

type TownsProps = { venueId: string; q: string; disabled: boolean; onChoose: (position: VenuePosition) => void };

function Towns({ venueId, q, disabled, onChoose }: TownsProps): ReactElement {
  return (
    <Loaded query={useNearbyTowns(venueId, q)}>
      {(towns) =>
        towns.length === 0 ? (
          <Copy tone="muted">No town by that name. Try one nearby, or paste coordinates.</Copy>
        ) : (
          <Section>
            {towns.map(({ name, area, lat, lng, distanceKm }) => (
              <Row
                key={`${lat} ${lng}`}
                label={name}
                detail={inLine(area, `${region.distance(distanceKm)} away`)}
                trailing={null}
                disabled={disabled}
                onPress={() => onChoose({ lat, lng, town: name })}
              />
            ))}
          </Section>
        )
      }
    </Loaded>
  );
}
