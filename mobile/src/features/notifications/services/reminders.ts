import type { ListedEvent } from "@meetup/contract";
import dayjs from "dayjs";
import type { Reminder } from "@/services/device/notificationTypes";
import { shortStart } from "@/features/events/services/eventTimes";

// iOS keeps only 64 scheduled notifications.
const MOST_REMINDERS = 60;
const HOURS_AHEAD = 2;
// An event with no time is stored at 23:59 at its venue, so this leads to 09:00 there.
const MINUTES_FROM_MORNING = 14 * 60 + 59;

function reminderFor(event: ListedEvent): Reminder {
  const { id, title, startsAt, hasTime, venueName } = event;
  const start = dayjs(startsAt);
  const at = hasTime ? start.subtract(HOURS_AHEAD, "hour") : start.subtract(MINUTES_FROM_MORNING, "minute");
  // The clock time, because Android may ring an hour late.
  const when = hasTime ? shortStart(event) : "Today";
  const body = `${venueName ? `${when} at ${venueName}` : when}. Confirm the details with the organiser, and meet in public.`;
  return { title, body, at: at.toDate(), target: { eventId: id } };
}

/** The soonest reminders that the member's marked events still call for. */
export function planReminders(marked: ListedEvent[], now: Date): Reminder[] {
  return marked
    .filter(({ status, listed, interest }) => status === "scheduled" && listed && interest)
    .map(reminderFor)
    .filter(({ at }) => at > now)
    .sort((one, other) => one.at.getTime() - other.at.getTime())
    .slice(0, MOST_REMINDERS);
}
