import type { ReportReason } from "@meetup/contract";
import dayjs from "dayjs";

export const reasonLabels: Record<ReportReason, string> = {
  fake_profile: "Fake profile",
  harassment: "Harassment",
  inappropriate_photos: "Inappropriate photos",
  underage: "Underage",
  spam: "Spam",
  other: "Other",
};

export function dayOf(instant: string): string {
  return dayjs(instant).format("D MMM YYYY");
}

export function momentOf(instant: string): string {
  return dayjs(instant).format("D MMM YYYY, HH:mm");
}
