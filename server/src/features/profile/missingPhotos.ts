import { sql, type Queries } from "../../infrastructure/database";
import { readPhotoFile } from "./photoFiles";

const LOOKED_FOR = 200;

/** Among a sample of the photos that profiles show. */
export async function countMissingPhotos(db: Queries, dataDir: string): Promise<{ missing: number; looked: number }> {
  const photos = await db.many<{ id: string }>(
    sql`SELECT id FROM photos WHERE in_profile AND user_id IS NOT NULL ORDER BY id LIMIT ${LOOKED_FOR}`,
  );
  const reads = await Promise.allSettled(photos.map(({ id }) => readPhotoFile(dataDir, id, "small")));
  return { missing: reads.filter(({ status }) => status === "rejected").length, looked: photos.length };
}
