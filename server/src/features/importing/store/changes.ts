import { isDeepStrictEqual } from "node:util";
import { isRelocated, isRetimed } from "./compose";
import { factsOf, type Shown } from "./listing";

export const changeKinds = ["added", "merged", "moved", "cancelled", "restored", "unlisted", "updated"] as const;
export type ChangeKind = (typeof changeKinds)[number];

export type Change = { kind: ChangeKind; eventId: string; title: string };

/** The most telling way in which an event changed, if it did. */
export function changeBetween(before: Shown, after: Shown): ChangeKind | undefined {
  const [wasCancelled, isCancelled] = [before.status === "cancelled", after.status === "cancelled"];
  if (after.status === "past") return undefined;
  if (wasCancelled !== isCancelled) return isCancelled ? "cancelled" : "restored";
  if (!isCancelled) {
    if (before.listed && !after.listed) return "unlisted";
    if (isRetimed(before, after) || isRelocated(before, after)) return "moved";
    if (!before.listed && after.listed) return "restored";
  }
  return before.source === after.source && isDeepStrictEqual(factsOf(before), factsOf(after)) ? undefined : "updated";
}

/** Whether members who marked the event are told. A new description or label is not worth a notification. */
export function isNews(kind: ChangeKind | undefined): boolean {
  return kind === "moved" || kind === "cancelled" || kind === "restored" || kind === "unlisted";
}
