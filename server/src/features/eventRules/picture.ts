import { sql } from "../../infrastructure/database";

/** Of `events e`: the address of its picture, which is its source's or else its own page's. */
export const EVENT_PICTURE = sql`
  coalesce(e.image_url, (SELECT image_url FROM page_pictures WHERE page_key = md5(e.official_url) AND NOT is_logo))`;
