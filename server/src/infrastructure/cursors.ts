import { refuseField } from "./refusal";
import { sameSecret, type KeyedHash } from "./secrets";

/** The sort key at which a list goes on, as an opaque cursor. It is signed, so what comes back needs no further checking. */
export function sealCursor(keyedHash: KeyedHash, list: string, key: unknown): string {
  const text = Buffer.from(JSON.stringify(key)).toString("base64url");
  return `${text}.${keyedHash(`${list} cursor`, text)}`;
}

export function openCursor<Key>(keyedHash: KeyedHash, list: string, cursor?: string): Key | undefined {
  if (cursor === undefined) return undefined;
  const [text = "", signature = ""] = cursor.split(".");
  if (!sameSecret(signature, keyedHash(`${list} cursor`, text))) {
    throw refuseField("cursor", "This cursor is not from this list. Start again from the first page.");
  }
  return JSON.parse(Buffer.from(text, "base64url").toString()) as Key;
}
