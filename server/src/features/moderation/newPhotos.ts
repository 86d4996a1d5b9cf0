import { photoUrl, type NewPhoto, type Paged } from "@meetup/contract";
import { sql, type Sql } from "../../infrastructure/database";
import { pageByOffset } from "../../infrastructure/paging";
import { Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { lockIdentity } from "../members";
import { isNewPhoto } from "../people";
import { sweepPhotos } from "../profile";
import { removePhoto } from "./content";
import { logAction } from "./log";
import { isSomeoneElse } from "./queue";

const PHOTOS_PER_PAGE = 30;

function newPhotosFor(moderatorId: string, now: Date): Sql {
  return sql`photos JOIN users u ON u.id = photos.user_id JOIN profiles p ON p.user_id = u.id
    WHERE ${isNewPhoto(sql`photos`, now)} AND ${isSomeoneElse(sql`u.auth_id`, moderatorId)}`;
}

export function listNewPhotos({ db, clock }: Services, moderatorId: string, cursor?: string): Promise<Paged<NewPhoto>> {
  const query = sql`
    SELECT photos.id, ${photoUrl("")} || photos.id AS url, p.display_name AS "displayName", photos.created_at AS "createdAt"
    FROM ${newPhotosFor(moderatorId, clock())} ORDER BY photos.created_at DESC, photos.id`;
  return pageByOffset(db, query, PHOTOS_PER_PAGE, cursor);
}

export async function removeNewPhoto(services: Services, moderatorId: string, photoId: string): Promise<void> {
  const { db, clock } = services;
  await db.transaction(async (tx) => {
    const owner = await tx.maybe<{ targetId: string; authId: string }>(sql`
      SELECT u.id AS "targetId", u.auth_id AS "authId" FROM ${newPhotosFor(moderatorId, clock())} AND photos.id = ${photoId}`);
    if (!owner) throw new Refusal("not_found", "This photo is no longer among the new ones.");
    await lockIdentity(tx, owner.authId);
    await removePhoto(tx, services, owner, photoId);
    await logAction(tx, { moderatorId, action: "remove_photo", targetId: owner.targetId }, clock());
  });
  await sweepPhotos(services);
}
