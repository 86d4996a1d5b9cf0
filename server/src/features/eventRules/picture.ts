import { sql } from "../../infrastructure/database";

/** Of `events e`: the address of its picture, which is its source's or else its own page's. */
export const EVENT_PICTURE = sql`
  coalesce(e.image_url, (SELECT image_url FROM page_pictures WHERE page_key = md5(e.official_url) AND NOT is_logo))`;

/** Begins the address of a picture that staff uploaded. No provider's address can. */
export const POSTER_SCHEME = "poster:";

/** Differs from poster to poster, and is null for any other picture. */
export function posterVersion(url: string | null): string | null {
  return url?.startsWith(POSTER_SCHEME) ? url.slice(-8) : null;
}
