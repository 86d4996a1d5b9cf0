import type { PhotoSize } from "@meetup/contract";
import { refund, type Allowance } from "../../infrastructure/allowances";
import { sql } from "../../infrastructure/database";
import type { Viewer } from "../../infrastructure/http/endpoint";
import { asRefusal } from "../../infrastructure/refusal";
import type { Picture } from "../../infrastructure/resizing";
import type { Services } from "../../infrastructure/services";
import { DAY, shifted } from "../../infrastructure/time";
import { spendByIdentity } from "../members";
import { isEvidence, mayViewProfile, moderatorMaySee } from "../people";
import { encodePhoto } from "./photoEncoding";
import { noSuchPhoto, readPhotoFile, removePhotoFiles, writePhotoFiles } from "./photoFiles";

const UPLOADS: Allowance = { name: "photos", limit: 60, windowMs: DAY, message: "At most 60 photo uploads a day." };

async function savePhoto({ db, clock, settings }: Services, userId: string, picture: Picture): Promise<string> {
  const copies = await encodePhoto(picture);
  const { id } = await db.one<{ id: string }>(
    sql`INSERT INTO photos (user_id, created_at) VALUES (${userId}, ${clock()}) RETURNING id`,
  );
  await writePhotoFiles(settings.dataDir, id, copies).catch(async (error: unknown) => {
    // Left to the sweep, with whatever was written.
    await db.run(sql`UPDATE photos SET user_id = NULL WHERE id = ${id}`);
    throw error;
  });
  // The account may have been deleted, and this row swept, before the files were there.
  const owned = await db.maybe(sql`SELECT FROM photos WHERE id = ${id} AND user_id IS NOT NULL`);
  if (!owned) await removePhotoFiles(settings.dataDir, id);
  return id;
}

/** A failure of ours costs the member no allowance. A picture that is refused does, since it had to be opened. */
export async function storePhoto(services: Services, userId: string, picture: Picture): Promise<string> {
  const authId = await spendByIdentity(services.db, UPLOADS, userId, services.clock());
  return savePhoto(services, userId, picture).catch(async (error: unknown) => {
    if (asRefusal(error).code === "unavailable") await refund(services.db, UPLOADS, authId);
    throw error;
  });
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
  if (!allowed) throw noSuchPhoto();
  return readPhotoFile(settings.dataDir, photoId, size);
}

/** Removes the photos that have lost their owner and that no report holds, and uploads that no profile took up within a day. */
export async function sweepPhotos({ db, clock, log, settings }: Services): Promise<void> {
  await db.run(sql`UPDATE photos SET user_id = NULL WHERE NOT in_profile AND created_at < ${shifted(clock(), -DAY)}`);
  const ids = (
    await db.many<{ id: string }>(sql`SELECT id FROM photos WHERE user_id IS NULL AND NOT ${isEvidence(sql`photos`)}`)
  ).map(({ id }) => id);
  const removedIds: string[] = [];
  for (const id of ids) {
    await removePhotoFiles(settings.dataDir, id).then(
      () => removedIds.push(id),
      (err: unknown) => log.error({ err }, "could not remove a photo's files; the next sweep tries again"),
    );
  }
  await db.run(sql`DELETE FROM photos WHERE id = ANY (${removedIds})`);
}
