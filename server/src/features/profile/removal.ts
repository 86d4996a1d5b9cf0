import { sql, type Queries } from "../../infrastructure/database";
import { lockMembers } from "../members";

const REPLACEMENTS = { bio: "", name: "Member" };

// Each takes the lock that a save takes, so that a save under way cannot put the content back.

/** False if the member no longer has the photo. Without its last one, a profile is hidden until they add another. */
export async function removeProfilePhoto(tx: Queries, userId: string, photoId: string): Promise<boolean> {
  await lockMembers(tx, [userId]);
  const removed = await tx.run(sql`UPDATE photos SET user_id = NULL WHERE id = ${photoId} AND user_id = ${userId}`);
  await tx.run(sql`UPDATE profiles SET photo_ids = array_remove(photo_ids, ${photoId}) WHERE user_id = ${userId}`);
  return removed > 0;
}

/** Resolves to the text that was there, if any was. */
export async function removeProfileText(
  tx: Queries,
  userId: string,
  field: "bio" | "name",
): Promise<string | undefined> {
  await lockMembers(tx, [userId]);
  const column = field === "bio" ? sql`bio` : sql`display_name`;
  const removed = await tx.maybe<{ text: string }>(sql`
    UPDATE profiles p SET ${column} = ${REPLACEMENTS[field]} FROM profiles was
    WHERE p.user_id = ${userId} AND was.user_id = p.user_id AND was.${column} <> ${REPLACEMENTS[field]}
    RETURNING was.${column} AS text`);
  return removed?.text;
}
