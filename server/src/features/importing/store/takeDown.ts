import { sql, type Database } from "../../../infrastructure/database";
import { eventMeantBy } from "../../eventRules";
import { takeTurn } from "./neighbours";
import { queueNotices } from "./notices";

/** Takes an event down or restores it. Resolves to its title, or to nothing when there is no such event. */
export function setTakenDown(db: Database, givenId: string, takenDown: boolean): Promise<string | undefined> {
  return db.transaction(async (tx) => {
    await takeTurn(tx);
    const { id } = await tx.one<{ id: string }>(sql`SELECT ${eventMeantBy(givenId)} AS id`);
    const changed = await tx.run(
      sql`UPDATE events SET taken_down = ${takenDown} WHERE id = ${id} AND taken_down <> ${takenDown}`,
    );
    if (changed) await queueNotices(tx, [id]);
    return (await tx.maybe<{ title: string }>(sql`SELECT title FROM events WHERE id = ${id}`))?.title;
  });
}
