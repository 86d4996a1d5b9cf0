import type { Removal, ReportReason, Warning } from "@meetup/contract";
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

export const WHAT_A_BLOCK_DOES =
  "You will not see each other in cards, chats or groups, and any match ends. They are not told.";

const REMOVED: Record<Removal["kind"], string> = {
  photo: "one of your photos",
  bio: "your bio",
  name: "your name",
  group_name: "your group’s name",
  message: "your message",
};

const QUOTED_CHARACTERS = 300;

type Words = { title: string; text: string };

export function warningWords({ reason }: Warning): Words {
  const about = reason === "other" ? "" : ` (${reasonLabels[reason].toLowerCase()})`;
  return {
    title: "A warning from a moderator",
    text: `Something that you did broke the terms of use${about}. If it happens again, your account may be suspended.`,
  };
}

export function removalWords({ kind, text }: Removal): Words {
  const quoted = text ? `“${[...text].slice(0, QUOTED_CHARACTERS).join("")}”\n\n` : "";
  const next = kind === "message" ? "" : ", and cannot be used again";
  return { title: `A moderator removed ${REMOVED[kind]}`, text: `${quoted}It broke the terms of use${next}.` };
}

export function dayOf(instant: string): string {
  return region.fullDate(dayjs(instant));
}

export function momentOf(instant: string): string {
  return `${dayOf(instant)}, ${region.clock(dayjs(instant))}`;
}
