import { allTags, photoUrl, type OwnProfile, type profileInput } from "@meetup/contract";
import type * as z from "zod";
import { sql, type Queries } from "../../infrastructure/database";
import { refuseField } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { lockMembers } from "../people";

const TAG_BITS = new Map(allTags.map(({ id }, place) => [id, 1n << BigInt(place)]));

export function tagMask(tags: readonly string[]): bigint {
  return tags.reduce((mask, tag) => mask | (TAG_BITS.get(tag) ?? 0n), 0n);
}

const OWN_COLUMNS = sql`
  display_name AS "displayName", bio, photo_ids AS "photoIds", tags, gender, show_me AS "showMe",
  min_age AS "minAge", max_age AS "maxAge", only_people_i_would_see AS "onlyPeopleIWouldSee"`;

type ProfileRow = Omit<OwnProfile, "photos">;

function withPhotoUrls(row: ProfileRow): OwnProfile {
  return { ...row, photos: row.photoIds.map(photoUrl) };
}

export async function readOwnProfile(db: Queries, userId: string): Promise<OwnProfile | null> {
  const row = await db.maybe<ProfileRow>(sql`SELECT ${OWN_COLUMNS} FROM profiles WHERE user_id = ${userId}`);
  return row ? withPhotoUrls(row) : null;
}

export function saveProfile(
  { db, clock }: Services,
  userId: string,
  input: z.output<typeof profileInput>,
): Promise<OwnProfile> {
  return db.transaction(async (tx) => {
    // Saves from two devices take turns, so that neither discards a photo that the other keeps.
    await lockMembers(tx, [userId]);
    const owned = await tx.run(
      sql`UPDATE photos SET in_profile = true WHERE user_id = ${userId} AND id = ANY (${input.photoIds})`,
    );
    if (owned < input.photoIds.length)
      throw refuseField("photoIds", "One of these photos is no longer there. Add it again.");
    await tx.run(
      sql`UPDATE photos SET user_id = NULL WHERE user_id = ${userId} AND in_profile AND id <> ALL (${input.photoIds})`,
    );
    const row = await tx.one<ProfileRow>(sql`
      INSERT INTO profiles (user_id, display_name, bio, photo_ids, tags, tag_mask, gender, show_me, min_age, max_age,
                            only_people_i_would_see, updated_at)
      VALUES (${userId}, ${input.displayName}, ${input.bio}, ${input.photoIds}, ${input.tags}, ${tagMask(input.tags)},
              ${input.gender}, ${input.showMe}, ${input.minAge}, ${input.maxAge}, ${input.onlyPeopleIWouldSee}, ${clock()})
      ON CONFLICT (user_id) DO UPDATE SET
        display_name = excluded.display_name, bio = excluded.bio, photo_ids = excluded.photo_ids, tags = excluded.tags,
        tag_mask = excluded.tag_mask, gender = excluded.gender, show_me = excluded.show_me, min_age = excluded.min_age,
        max_age = excluded.max_age, only_people_i_would_see = excluded.only_people_i_would_see, updated_at = excluded.updated_at
      RETURNING ${OWN_COLUMNS}`);
    return withPhotoUrls(row);
  });
}
