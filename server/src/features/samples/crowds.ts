import { sql } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { addMarks, marksOn } from "../interests";
import { swipe } from "../matching";
import { SAMPLE_SOURCE } from "./events";
import { SAMPLE_ADDRESSES } from "./members";

/** Has about two in three sample members mark each new sample event. In bulk, as it is far past a day's marks. */
export async function gatherCrowds({ db, clock }: Services): Promise<void> {
  await addMarks(
    db,
    sql`
    SELECT u.id, e.id, CASE WHEN draw % 2 = 0 THEN 'going' ELSE 'interested' END, ${clock()}
    FROM events e, users u, abs(hashtext(e.provider_id || u.email)::bigint) draw
    WHERE e.source = ${SAMPLE_SOURCE.label} AND e.status = 'scheduled' AND e.interested_count = 0
      AND u.email LIKE ${SAMPLE_ADDRESSES} AND (draw % 5 < 3 OR u.email < 'sample-d')`,
  );
}

/** Most samples at an event like whoever marks it, through the real swipe. The rest show what no match looks like. */
export async function likeNewcomer(services: Services, newcomerId: string, eventId: string): Promise<void> {
  const samples = await services.db.many<{ id: string }>(sql`
    SELECT u.id FROM ${marksOn(eventId)} mark JOIN users u ON u.id = user_id
    WHERE u.email LIKE ${SAMPLE_ADDRESSES} AND u.email < 'sample-j'
      AND u.status = 'active' AND u.id <> ${newcomerId}`);
  for (const { id } of samples) await swipe(services, id, eventId, { toUserId: newcomerId, decision: "like" });
}
