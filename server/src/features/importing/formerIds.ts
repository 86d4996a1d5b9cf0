import { byId } from "@meetup/contract";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { sql, type Queries } from "../../infrastructure/database";
import { Refusal } from "../../infrastructure/refusal";

/** The event that one with this id was merged into, if any. */
export async function currentEventId(db: Queries, formerId: string): Promise<string | undefined> {
  return (
    await db.maybe<{ event_id: string }>(sql`SELECT event_id FROM former_event_ids WHERE former_id = ${formerId}`)
  )?.event_id;
}

/**
 * Lets every `/events/:id` route take the id of an event that has since been merged, as an open screen or a link
 * may. The id is looked up only after a refusal, so other requests pay nothing. A redirect would not do: iOS drops
 * the bearer header when it follows one.
 */
export function followMergedEvents(app: FastifyInstance, db: Queries): void {
  async function follow(request: FastifyRequest): Promise<boolean> {
    const params = byId.safeParse(request.params).data;
    const id = params && (await currentEventId(db, params.id));
    if (id) request.params = { ...(request.params as object), id };
    return Boolean(id);
  }

  app.addHook("onRoute", (route) => {
    if (!route.url.startsWith("/events/:id")) return;
    const handle = route.handler.bind(app);
    route.handler = async (request, reply) => {
      // Removing what is not there is never refused.
      if (request.method === "DELETE") await follow(request);
      try {
        return await handle(request, reply);
      } catch (error) {
        const isUnknown = error instanceof Refusal && ["not_found", "interest_required"].includes(error.code);
        if (isUnknown && (await follow(request))) return handle(request, reply);
        throw error;
      }
    };
  });
}
