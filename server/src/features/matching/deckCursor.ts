import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import { refuseField } from "../../infrastructure/refusal";
import { MOST_EARLY, type Progress } from "./shuffle";

// A rank would give away a weight, and the early list the likes. So a cursor is encrypted, and always equally long.
const CIPHER = "aes-256-gcm";
const NONCE = 12;
const TAG = 16;
const ID_BYTES = 16;
const AT = { after: 0, pages: 8, earlyCount: 12, early: 13 };

export function sealProgress({ pages, after, early }: Progress, key: Buffer): string {
  const plain = Buffer.alloc(AT.early + MOST_EARLY * ID_BYTES);
  plain.writeDoubleBE(after, AT.after);
  plain.writeUInt32BE(pages, AT.pages);
  plain.writeUInt8(early.length, AT.earlyCount);
  plain.write(early.join("").replaceAll("-", ""), AT.early, "hex");
  const nonce = randomBytes(NONCE);
  const cipher = createCipheriv(CIPHER, key, nonce);
  return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]).toString("base64url");
}

export function openProgress(cursor: string, key: Buffer): Progress {
  const sealed = Buffer.from(cursor, "base64url");
  try {
    const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE), { authTagLength: TAG });
    decipher.setAuthTag(sealed.subarray(-TAG));
    const plain = Buffer.concat([decipher.update(sealed.subarray(NONCE, -TAG)), decipher.final()]);
    const early = Array.from({ length: plain.readUInt8(AT.earlyCount) }, (_, index) =>
      plain
        .toString("hex", AT.early + index * ID_BYTES, AT.early + (index + 1) * ID_BYTES)
        .replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-"),
    );
    return { pages: plain.readUInt32BE(AT.pages), after: plain.readDoubleBE(AT.after), early };
  } catch {
    throw refuseField("cursor", "This cursor is not from this list. Start again without one.");
  }
}
