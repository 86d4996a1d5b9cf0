import { hash } from "node:crypto";
import { memoized } from "../../../infrastructure/memo";
import type { Hold } from "../../classification";
import { showTitleKey } from "../../likeness";
import type { Voice } from "./voices";

export const HOLD_SCOPES = ["show", "venue", "source"] as const;
export type HoldScope = (typeof HOLD_SCOPES)[number];

/** Staff's word on whether a whole show, venue or source is listed, by its key or id. */
export type HoldRules = Record<HoldScope, Map<string, boolean>>;

function digest(text: string): string {
  return hash("sha1", text, "base64url").slice(0, 11);
}

const titleDigest = memoized((title) => digest(showTitleKey(title)));

/** The same on every date of one show at one venue. It ends with the venue's id, so that joining venues can mend it. */
export function showKeyOf({ said, sourceId }: Voice, venueId: string | null): string {
  return `${titleDigest(said.title)}@${venueId ?? digest(`${said.organiser || sourceId} ${said.cityId}`)}`;
}

export function subjectsOf(scope: HoldScope, voices: Voice[]): string[] {
  if (scope === "source") return voices.map(({ sourceId }) => sourceId);
  if (scope === "venue") return voices.flatMap(({ place }) => place.venueId ?? []);
  return voices.map((voice) => showKeyOf(voice, voice.place.venueId));
}

/** Why an event is held, if it is. The narrowest word of staff decides, and without any, what we make of it. */
export function holdReasonOf(
  listed: boolean | undefined,
  rules: HoldRules,
  voices: Voice[],
  inferred: Hold | null,
): string | null {
  if (listed !== undefined) return listed ? null : "Staff hold this event.";
  for (const scope of HOLD_SCOPES) {
    if (rules[scope].size === 0) continue;
    const words = subjectsOf(scope, voices).map((subject) => rules[scope].get(subject));
    if (words.includes(false)) return `Staff hold this ${scope}.`;
    if (words.includes(true)) return null;
  }
  return inferred?.reason ?? null;
}
