import type { EventBrief, Person } from "@meetup/contract";
import type { MenuItem } from "@/components/ui/MenuButton";
import { shareText } from "@/services/device/shareLink";
import { longStart } from "@/features/events/services/eventTimes";

/** The row, or button, that opens the share sheet with whom the member is meeting, when and where. */
export function tellAFriend({ person, event }: { person: Person; event: EventBrief }): MenuItem {
  const plan = [
    `I plan to meet ${person.displayName}, a match of mine, at ${event.title}.`,
    `When: ${longStart(event)}`,
    ...(event.venueName ? [`Where: ${event.venueName}`] : []),
  ];
  return { label: "Tell a friend", icon: "share-outline", onPress: () => void shareText(plan.join("\n")) };
}
