import sharp from "sharp";
import { sql, type Queries } from "../../infrastructure/database";
import { refuseField } from "../../infrastructure/refusal";
import type { KeyedHash } from "../../infrastructure/secrets";
import type { Services } from "../../infrastructure/services";
import { foldText } from "../../infrastructure/text";
import { DAY, shifted } from "../../infrastructure/time";
import { identityOfMember } from "../members";

const BARRED_DAYS = 90;
const GRID = 8;
/** The mean difference, of 255, up to which two grids are one picture that was resized or saved again. */
const SAME_PICTURE = 3;

// Case, accents, spaces and punctuation make no new text.
function hashOf(keyedHash: KeyedHash, text: string): string {
  return keyedHash("barred text", foldText(text).replaceAll(" ", "") || text);
}

function coloursOf(picture: Buffer): Promise<Buffer> {
  return sharp(picture).resize(GRID, GRID, { fit: "fill" }).toColourspace("srgb").raw().toBuffer();
}

function looksLike(one: Buffer, other: Buffer): boolean {
  const difference = one.reduce((sum, value, index) => sum + Math.abs(value - other.readUInt8(index)), 0);
  return difference / one.length <= SAME_PICTURE;
}

export async function barText(
  tx: Queries,
  { keyedHash, clock }: Services,
  authId: string,
  text: string,
): Promise<void> {
  await tx.run(sql`
    INSERT INTO barred_content (auth_id, text_hash, created_at) VALUES (${authId}, ${hashOf(keyedHash, text)}, ${clock()})`);
}

export async function barPhoto(tx: Queries, authId: string, picture: Buffer, now: Date): Promise<void> {
  await tx.run(sql`
    INSERT INTO barred_content (auth_id, colours, created_at) VALUES (${authId}, ${await coloursOf(picture)}, ${now})`);
}

/** Refuses the first of these fields whose text a moderator has removed from the member before. */
export async function requireUnbarredText(
  db: Queries,
  keyedHash: KeyedHash,
  userId: string,
  fields: Record<string, string>,
): Promise<void> {
  const barred = await db.many<{ hash: string }>(sql`
    SELECT text_hash AS hash FROM barred_content WHERE auth_id = ${identityOfMember(userId)} AND text_hash IS NOT NULL`);
  for (const [field, text] of Object.entries(fields)) {
    if (barred.some(({ hash }) => hash === hashOf(keyedHash, text))) {
      throw refuseField(field, "A moderator removed this text. Write something else.");
    }
  }
}

/** `readPictures` is called only for the few members who have had a photo removed. */
export async function requireUnbarredPhotos(
  db: Queries,
  userId: string,
  readPictures: () => Promise<Buffer[]>,
): Promise<void> {
  const barred = await db.many<{ colours: Buffer }>(sql`
    SELECT colours FROM barred_content WHERE auth_id = ${identityOfMember(userId)} AND colours IS NOT NULL`);
  if (barred.length === 0) return;
  const grids = await Promise.all((await readPictures()).map(coloursOf));
  if (grids.some((grid) => barred.some(({ colours }) => looksLike(grid, colours)))) {
    throw refuseField("photoIds", "A moderator removed one of the photos that you added. Choose another.");
  }
}

export async function forgetBarredContent({ db, clock }: Services): Promise<void> {
  await db.run(sql`DELETE FROM barred_content WHERE created_at <= ${shifted(clock(), -BARRED_DAYS * DAY)}`);
}
