import type { EventToMeetAt } from "@meetup/contract";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Loaded } from "@/components/feedback/Loaded";
import { Badge } from "@/components/ui/Badge";
import { Copy } from "@/components/ui/Copy";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { longStart } from "@/features/events/services/eventTimes";
import { INTEREST_LABELS, interestedLabel, toMeetLabel } from "@/features/events/services/wording";

type Props = { title: string; dates: UseQueryResult<EventToMeetAt[]>; onClosed: (chosenId?: string) => void };

/** The other dates of a show. Open while mounted. */
export function DatesSheet({ title, dates, onClosed }: Props): ReactElement {
  const [chosenId, setChosenId] = useState<string>();
  const row = (date: EventToMeetAt): ReactElement => (
    <Row
      key={date.id}
      label={longStart(date)}
      detail={
        toMeetLabel(date.toMeet) ?? (date.interestedCount > 0 ? interestedLabel(date.interestedCount) : undefined)
      }
      trailing={date.interest ? <Badge label={INTEREST_LABELS[date.interest.kind]} /> : undefined}
      onPress={() => setChosenId(date.id)}
    />
  );
  return (
    <Sheet open={!chosenId} title="More dates" onClosed={() => onClosed(chosenId)}>
      <Copy tone="muted" numberOfLines={2}>
        {title}
      </Copy>
      <Loaded query={dates}>
        {(found) => (found.length > 0 ? <View>{found.map(row)}</View> : <Copy>No other date is listed now.</Copy>)}
      </Loaded>
    </Sheet>
  );
}
