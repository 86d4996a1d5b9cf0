import type { InterestKind } from "@meetup/contract";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { Sheet } from "@/components/ui/Sheet";
import { INTEREST_LABELS } from "@/features/events/services/wording";
import { HideSwitch } from "./HideSwitch";

type Props = {
  kind: InterestKind;
  hidden: boolean;
  onHide: (hidden: boolean) => void;
  onClosed: (agreed: boolean) => void;
};

/** Open while mounted. It comes before the mark, so nobody sees the member until they have agreed. */
export function FirstMarkSheet({ kind, hidden, onHide, onClosed }: Props): ReactElement {
  const [agreed, setAgreed] = useState(false);
  return (
    <Sheet open={!agreed} title="Who will see you here" onClosed={() => onClosed(agreed)}>
      <Copy>
        Other members who mark this event can see your photos, name, age, bio and interests, and whether you are
        interested or going. They never see your location or your other events.
      </Copy>
      <HideSwitch value={hidden} onChange={onHide} />
      <Copy variant="meta" tone="muted">
        You can change this on each event.
      </Copy>
      <Button label={`Mark as ${INTEREST_LABELS[kind]}`} onPress={() => setAgreed(true)} />
    </Sheet>
  );
}
