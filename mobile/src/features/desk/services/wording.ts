import type { EventBrief, FlagReason, VenueSummary } from "@meetup/contract";
import { shortStart } from "@/features/events/services/eventTimes";

export const FLAG_REASONS: Record<FlagReason, string> = {
  wrong: "A detail is wrong",
  doubled: "It is listed twice",
  unsuitable: "It does not belong here",
};

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}

export function inLine(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function whenAndWhere(event: Omit<EventBrief, "id" | "status">): string {
  return inLine(shortStart(event), event.venueName);
}

export function placeOfVenue({ approximate, placedByStaff, town }: VenueSummary): string {
  if (!approximate) return `${placedByStaff ? "Placed by staff" : "Placed"} in ${town}`;
  return placedByStaff ? `Placed by staff somewhere in ${town}` : `No exact place, shown in ${town}`;
}
