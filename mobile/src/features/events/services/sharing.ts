import type { Account } from "@meetup/contract";
import { shareLink } from "@/services/device/shareLink";
import type { KnownEvent } from "./events.service";
import { longStart } from "./eventTimes";

/** Undefined while there is no page to share. */
export function sharerOf(event: KnownEvent | undefined): (() => void) | undefined {
  if (!event?.shareUrl || event.withdrawn) return undefined;
  const { title, venueName, shareUrl } = event;
  const sentence = `Want to come to ${title}${venueName && ` at ${venueName}`} on ${longStart(event)}?`;
  return () => void shareLink(sentence, shareUrl);
}

/** The member has marked the event, and the public count holds nobody else. */
export function isFirstOn({ interest, interestedCount, toMeet }: KnownEvent, profile: Account["profile"]): boolean {
  const counted = !interest?.hidden && !profile?.onlyPeopleIWouldSee;
  return interest !== null && toMeet === 0 && interestedCount <= Number(counted);
}
