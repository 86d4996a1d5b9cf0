import type { PhotoSize } from "@meetup/contract";
import type { Allowance } from "../../infrastructure/allowances";
import { sql } from "../../infrastructure/database";
import type { Viewer } from "../../infrastructure/http/endpoint";
import { Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { DAY, shifted } from "../../infrastructure/time";
import { spendByIdentity } from "../members";
import { isEvidence, mayViewProfile, moderatorMaySee } from "../people";
import { encodePhoto, readPhotoFile, removePhotoFiles, writePhotoFiles } from "./photoFiles";

const UPLOADS: Allowance = { name: "photos", limit: 60, windowMs: DAY, message: "At most 60 photo uploads a day." };

export async function storePhoto({ db, clock, settings }: Services, userId: string, upload: Buffer): Promise<string> {
  await spendByIdentity(db, UPLOADS, userId, clock());
  const copies = await encodePhoto(upload);
  const { id } = await db.one<{ id: string }>(
    sql`INSERT INTO photos (user_id, created_at) VALUES (${userId}, ${clock()}) RETURNING id`,
  );
  await writePhotoFiles(settings.dataDir, id, copies);
  // The account may have been deleted, and this row swept, before the files were there.
  const owned = await db.maybe(sql`SELECT FROM photos WHERE id = ${id} AND user_id IS NOT NULL`);
  if (!owned) await removePhotoFiles(settings.dataDir, id);
  return id;
}

export async function loadPhoto(
  { db, clock, settings }: Services,
  viewer: Viewer,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer> {
  const asModerator = viewer.role === "moderator" ? moderatorMaySee(sql`photos`, clock()) : sql`false`;
  const allowed = await db.maybe(sql`
    SELECT FROM photos WHERE id = ${photoId} AND (
      user_id = ${viewer.id} OR ${asModerator} OR in_profile AND ${mayViewProfile(viewer.id, sql`photos.user_id`, clock())})`);
  if (!allowed) throw new Refusal("not_found", "There is no such photo.");
  return readPhotoFile(settings.dataDir, photoId, size);
}

/** Removes the photos that have lost their owner and that no report holds, and uploads that no profile took up within a day. */
export async function sweepPhotos({ db, clock, settings }: Services): Promise<void> {
  await db.run(sql`UPDATE photos SET user_id = NULL WHERE NOT in_profile AND created_at < ${shifted(clock(), -DAY)}`);
  const ids = (
    await db.many<{ id: string }>(sql`SELECT id FROM photos WHERE user_id IS NULL AND NOT ${isEvidence(sql`photos`)}`)
  ).map(({ id }) => id);
  for (const id of ids) await removePhotoFiles(settings.dataDir, id);
  await db.run(sql`DELETE FROM photos WHERE id = ANY (${ids})`);
}
