import { tagLabel } from "@meetup/contract";
import type { Candidate, Rated } from "./ranking";

const WEEKDAYS = new Intl.DateTimeFormat("en", { weekday: "long", timeZone: "UTC" });

function asAnOuting({ day, evening, sources }: Candidate): string {
  const outing = `A ${WEEKDAYS.format(Date.parse(day))} ${evening ? "night out" : "outing"}`;
  return sources > 1 ? `${outing}, on ${sources} local calendars` : outing;
}

/** Why an event was picked, in at most two short parts. It says no more of the people than their band and the public count. */
export function reasonFor({ event, toMeet, tag }: Rated): string {
  const people = toMeet > 0 ? `${toMeet}+ people to meet` : event.interested > 0 && "Members have marked it";
  const reasons = [event.featured && "Featured by our team", people, tag && `You like ${tagLabel(tag)}`];
  return reasons.filter(Boolean).slice(0, 2).join(" · ") || asAnOuting(event);
}
