import type { DeskBrief } from "@meetup/contract";
import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { counted, inLine, whenAndWhere } from "@/features/desk/services/wording";

type Props = { event: DeskBrief; note?: string; onPress: () => void };

export function EventRow({ event, note, onPress }: Props): ReactElement {
  const origin = inLine(event.source, event.interestedCount > 0 && counted(event.interestedCount, "mark"));
  const detail = [whenAndWhere(event), origin, note].filter(Boolean).join("\n");
  return <Row label={event.title} detail={detail} onPress={onPress} />;
}
