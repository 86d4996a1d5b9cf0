import type { InterestKind } from "@meetup/contract";
import { useState } from "react";
import { useAction } from "@/hooks/useAction";
import { failedWith } from "@/services/api/apiError";
import {
  refetchEvents,
  saveInterest,
  type KnownEvent,
  type WantedMark,
} from "@/features/events/services/events.service";
import { useOwnEvents } from "./useEvents";

type Marking = {
  disabled: boolean;
  /** Of the mark, or of the one that would be made. */
  hidden: boolean;
  setHidden: (hidden: boolean) => void;
  /** Marks the event, or removes a mark of this kind. */
  choose: (kind: InterestKind) => void;
  /** A member's first mark, which waits until they have read who will see it. */
  firstMark: InterestKind | undefined;
  settleFirstMark: (agreed: boolean) => void;
};

export function useMarking({ id, interest, startsHidden }: KnownEvent): Marking {
  const hasMarkedBefore = Boolean(useOwnEvents().data?.length);
  const [firstMark, setFirstMark] = useState<InterestKind>();
  // Undefined until the switch is touched, which leaves the member's last choice to the server.
  const [wantsHidden, setWantsHidden] = useState<boolean>();
  const mark = useAction((wanted: WantedMark | null) => saveInterest(id, wanted), {
    onSuccess: () => setWantsHidden(undefined),
    onError: (error) => failedWith(error, "event_cancelled", "event_past", "not_found") && refetchEvents(),
  });

  return {
    disabled: mark.disabled,
    hidden: interest?.hidden ?? wantsHidden ?? startsHidden ?? false,
    setHidden: (hidden) => (interest ? mark.run({ kind: interest.kind, hidden }) : setWantsHidden(hidden)),
    choose(kind) {
      if (interest) mark.run(interest.kind === kind ? null : { kind });
      else if (hasMarkedBefore) mark.run({ kind, hidden: wantsHidden });
      else setFirstMark(kind);
    },
    firstMark,
    settleFirstMark(agreed) {
      setFirstMark(undefined);
      if (agreed && firstMark) mark.run({ kind: firstMark, hidden: wantsHidden });
    },
  };
}
