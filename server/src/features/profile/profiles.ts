import { allTags, photoUrl, profileInput, type OwnProfile, type ProfileChange } from "@meetup/contract";
import type * as z from "zod";
import { sql, type Queries } from "../../infrastructure/database";
import { parseInput, refuseField } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { refreshChatsWith } from "../chat";
import { announceAccountChange, lockMembers } from "../members";
import { requireUnbarredPhotos, requireUnbarredText } from "../screening";
import { keepFormerName } from "./formerNames";
import { readPhotoFile } from "./photoFiles";

const TAG_BITS = new Map(allTags.map(({ id }, index) => [id, 1n << BigInt(index)]));

export function tagMask(tags: readonly string[]): bigint {
  return tags.reduce((mask, tag) => mask | (TAG_BITS.get(tag) ?? 0n), 0n);
}

const OWN_COLUMNS = sql`
  display_name AS "displayName", bio, photo_ids AS "photoIds", tags, gender, show_me AS "showMe",
  min_age AS "minAge", max_age AS "maxAge", only_people_i_would_see AS "onlyPeopleIWouldSee"`;

type WholeProfile = z.output<typeof profileInput>;
type ProfileRow = Omit<OwnProfile, "photos">;

function withPhotoUrls(row: ProfileRow): OwnProfile {
  return { ...row, photos: row.photoIds.map(photoUrl) };
}

export async function readOwnProfile(db: Queries, userId: string): Promise<OwnProfile | null> {
  const row = await db.maybe<ProfileRow>(sql`SELECT ${OWN_COLUMNS} FROM profiles WHERE user_id = ${userId}`);
  return row ? withPhotoUrls(row) : null;
}

async function keepOnlyPhotos(tx: Queries, userId: string, photoIds: string[]): Promise<void> {
  const owned = await tx.run(
    sql`UPDATE photos SET in_profile = true WHERE user_id = ${userId} AND id = ANY (${photoIds})`,
  );
  if (owned < photoIds.length) throw refuseField("photoIds", "One of these photos is no longer there. Add it again.");
  await tx.run(
    sql`UPDATE photos SET user_id = NULL WHERE user_id = ${userId} AND in_profile AND id <> ALL (${photoIds})`,
  );
}

function newText(saved: OwnProfile | null, input: WholeProfile): Record<string, string> {
  const changed = (["displayName", "bio"] as const).filter((field) => input[field] !== saved?.[field]);
  return Object.fromEntries(changed.map((field) => [field, input[field]]));
}

function storeProfile(
  { db, clock, keyedHash, settings }: Services,
  userId: string,
  next: (saved: OwnProfile | null) => WholeProfile,
): Promise<OwnProfile> {
  return db.transaction(async (tx) => {
    // Saves from two devices wait for each other, so that neither discards a photo that the other keeps.
    await lockMembers(tx, [userId]);
    const saved = await readOwnProfile(tx, userId);
    const input = next(saved);
    const selective = input.onlyPeopleIWouldSee ?? saved?.onlyPeopleIWouldSee ?? false;
    await keepOnlyPhotos(tx, userId, input.photoIds);
    await requireUnbarredText(tx, keyedHash, userId, newText(saved, input));
    const addedIds = input.photoIds.filter((id) => !saved?.photoIds.includes(id));
    await requireUnbarredPhotos(tx, userId, () =>
      Promise.all(addedIds.map((id) => readPhotoFile(settings.dataDir, id, "small"))),
    );
    if (saved && saved.displayName !== input.displayName) await keepFormerName(tx, userId, saved.displayName, clock());
    const row = await tx.one<ProfileRow>(sql`
      INSERT INTO profiles (user_id, display_name, bio, photo_ids, tags, tag_mask, gender, show_me, min_age, max_age,
                            only_people_i_would_see, updated_at)
      VALUES (${userId}, ${input.displayName}, ${input.bio}, ${input.photoIds}, ${input.tags}, ${tagMask(input.tags)},
              ${input.gender}, ${input.showMe}, ${input.minAge}, ${input.maxAge}, ${selective}, ${clock()})
      ON CONFLICT (user_id) DO UPDATE SET
        display_name = excluded.display_name, bio = excluded.bio, photo_ids = excluded.photo_ids, tags = excluded.tags,
        tag_mask = excluded.tag_mask, gender = excluded.gender, show_me = excluded.show_me, min_age = excluded.min_age,
        max_age = excluded.max_age, only_people_i_would_see = excluded.only_people_i_would_see, updated_at = excluded.updated_at
      RETURNING ${OWN_COLUMNS}`);
    if (saved) announceAccountChange(tx, userId);
    // Their chats were hidden while they had no photo.
    if (saved?.photoIds.length === 0) await refreshChatsWith(tx, userId);
    return withPhotoUrls(row);
  });
}

export function saveProfile(services: Services, userId: string, input: WholeProfile): Promise<OwnProfile> {
  return storeProfile(services, userId, () => input);
}

/** Lays the change over what is stored, so that a phone with an old copy undoes nothing. */
export function changeProfile(services: Services, userId: string, change: ProfileChange): Promise<OwnProfile> {
  return storeProfile(services, userId, (saved) => parseInput(profileInput, { ...saved, ...change }));
}
