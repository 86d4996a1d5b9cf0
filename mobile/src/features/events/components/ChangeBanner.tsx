import type { FormerPlan } from "@meetup/contract";
import type { ReactElement } from "react";
import { Notice } from "@/components/ui/Notice";
import type { KnownEvent } from "@/features/events/services/events.service";
import { longStart } from "@/features/events/services/eventTimes";

function placeOf({ venueName, addressText }: FormerPlan): string {
  return [venueName, addressText].filter(Boolean).join(", ");
}

/** The one thing that a member most needs to know has changed. */
export function ChangeBanner({ event }: { event: KnownEvent }): ReactElement | null {
  const { status, listed, withdrawn, movedFrom } = event;
  if (status === "cancelled") {
    const text = "People going is closed. Your matches and chats stay.";
    return <Notice danger icon="close-circle-outline" title="This event was cancelled" text={text} />;
  }
  if (status === "past")
    return <Notice icon="time-outline" title="This event is over" text="Your matches and chats stay." />;
  if (!listed) {
    const text = withdrawn
      ? "People going is closed. Your matches and chats stay."
      : "It may have been postponed or withdrawn. Check with the organiser before you go.";
    return <Notice danger icon="alert-circle-outline" title="This event is no longer listed" text={text} />;
  }
  if (!movedFrom) return null;
  const changes = [
    longStart(movedFrom) !== longStart(event) && `The time was ${longStart(movedFrom)}.`,
    placeOf(movedFrom) !== placeOf(event) && `The place was ${placeOf(movedFrom) || "not given"}.`,
  ];
  return <Notice danger icon="swap-horizontal" title="This event has moved" text={changes.filter(Boolean).join(" ")} />;
}
