import type { ReportReason } from "@meetup/contract";
import dayjs from "dayjs";
import { region } from "@/services/region";

export const reasonLabels: Record<ReportReason, string> = {
  fake_profile: "Fake profile",
  harassment: "Harassment",
  inappropriate_photos: "Inappropriate photos",
  underage: "Underage",
  spam: "Spam",
  other: "Other",
};

export function dayOf(instant: string): string {
  return region.fullDate(dayjs(instant));
}

export function momentOf(instant: string): string {
  return `${dayOf(instant)}, ${region.clock(dayjs(instant))}`;
}
