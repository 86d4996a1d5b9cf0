import { routes, type EventChanges } from "@meetup/contract";
import { sql } from "../src/infrastructure/database";
import { importScene } from "./importing";
import { addModerator } from "./safety";

/** The importing scene, with a moderator at the desk. */
export async function deskScene() {
  const scene = await importScene();
  const { server } = scene;
  const staff = await addModerator(server);
  return {
    ...scene,
    staff,
    open: (id: string) => staff.call(routes.readDeskEvent, { params: { id } }),
    patch: (id: string, body: EventChanges) => staff.call(routes.correctEvent, { params: { id }, body }),
    ids: async () => (await scene.list()).map(({ id }) => id),
    news: async () => (await scene.member.call(routes.listEventNews)).items,
    logged: async () =>
      (
        await server.db.many<{ action: string }>(
          sql`SELECT action FROM moderation_log WHERE moderator_id = ${staff.id} AND subject IS NOT NULL ORDER BY id`,
        )
      ).map(({ action }) => action),
  };
}
