import { sql, type Queries } from "../../infrastructure/database";
import { Refusal } from "../../infrastructure/refusal";
import { requireOpenEvent } from "../eventRules";
import { marksOf } from "../interests";

/**
 * Resolves to the event that the id means. Someone whom others cannot see does not browse them either, and so cannot
 * complete a match.
 */
export async function requireBrowsing(
  db: Queries,
  viewerId: string,
  givenId: string,
  now: Date,
  { pin = false } = {},
): Promise<string> {
  const eventId = await requireOpenEvent(db, givenId, now, { pin });
  const mark = await db.maybe<{ active: boolean; hasPhoto: boolean }>(sql`
    SELECT active, has_photo AS "hasPhoto" FROM ${marksOf(viewerId)} mine WHERE event_id = ${eventId}`);
  if (!mark) throw new Refusal("interest_required", "Mark this event as Interested or Going to see who else is.");
  if (!mark.active) throw new Refusal("forbidden", "People going is paused while your account is under review.");
  if (!mark.hasPhoto) throw new Refusal("forbidden", "Add a photo to your profile to see who is going.");
  return eventId;
}
