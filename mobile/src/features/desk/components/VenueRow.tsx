import type { VenueSummary } from "@meetup/contract";
import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { counted, inLine, placeOfVenue } from "@/features/desk/services/wording";

export function VenueRow({ venue, onPress }: { venue: VenueSummary; onPress: () => void }): ReactElement {
  const { name, addressText, upcoming } = venue;
  const lines = [addressText !== name && addressText, inLine(counted(upcoming, "event"), placeOfVenue(venue))];
  return <Row label={name} detail={lines.filter(Boolean).join("\n")} onPress={onPress} />;
}
