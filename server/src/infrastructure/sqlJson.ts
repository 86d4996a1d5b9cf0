import { sql, type Sql } from "./database";

/** A time inside JSON, spelled as the API spells it: PostgreSQL would write the session's offset. */
export function isoInstant(time: Sql): Sql {
  return sql`to_char(${time} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
