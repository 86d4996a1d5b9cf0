import type { PhotoSize } from "@meetup/contract";
import { spend, type Allowance } from "../../infrastructure/allowances";
import { sql } from "../../infrastructure/database";
import type { Viewer } from "../../infrastructure/http/endpoint";
import { Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { DAY, shifted } from "../../infrastructure/time";
import { isReported } from "../moderation";
import { mayViewProfile } from "../people";
import { encodePhoto, readPhotoFile, removePhotoFiles, writePhotoFiles } from "./photoFiles";

const UPLOADS: Allowance = { name: "photos", limit: 60, windowMs: DAY, message: "At most 60 photo uploads a day." };

export async function storePhoto({ db, clock, settings }: Services, userId: string, upload: Buffer): Promise<string> {
  await spend(db, UPLOADS, userId, clock());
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
  const owner = sql`photos.user_id`;
  const asMember = mayViewProfile(viewer.id, owner, clock());
  const mayView = viewer.role === "moderator" ? sql`(${isReported(owner)} OR ${asMember})` : asMember;
  const allowed = await db.maybe(sql`
    SELECT FROM photos WHERE id = ${photoId} AND (user_id = ${viewer.id} OR (in_profile AND ${mayView}))`);
  if (!allowed) throw new Refusal("not_found", "There is no such photo.");
  return readPhotoFile(settings.dataDir, photoId, size);
}

/** Removes the photos that have lost their owner, and uploads that no profile took up within a day. */
export async function sweepPhotos({ db, clock, settings }: Services): Promise<void> {
  await db.run(sql`UPDATE photos SET user_id = NULL WHERE NOT in_profile AND created_at < ${shifted(clock(), -DAY)}`);
  const ids = (await db.many<{ id: string }>(sql`SELECT id FROM photos WHERE user_id IS NULL`)).map(({ id }) => id);
  for (const id of ids) await removePhotoFiles(settings.dataDir, id);
  await db.run(sql`DELETE FROM photos WHERE id = ANY (${ids})`);
}
