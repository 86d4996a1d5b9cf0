import { sql } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";

/** Adds the marks that were made while something else had locked their event's row, unless a later mark has done so. */
export async function settleCounts({ db }: Services): Promise<void> {
  const owed = await db.many<{ id: string }>(sql`SELECT event_id AS id FROM count_backlog WHERE steps <> 0`);
  for (const { id } of owed) await db.run(sql`SELECT change_interested_count(${id}, 0)`);
}
