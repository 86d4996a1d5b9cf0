import { readFile } from "node:fs/promises";
import { byId, peopleBand, routes, sharedPages, type Category, type ListedEvent } from "@meetup/contract";
import type { FastifyInstance, FastifyReply } from "fastify";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { packagePath } from "../../infrastructure/paths";
import { Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { cityById } from "../cities";
import { noSuchEvent } from "../eventRules";
import { readPublicEvent } from "../events";
import { readEventImage } from "../importing";
import { html, sendPage } from "../pages";
import { cityPicks } from "../picks";
import { cityPage, eventPage, type SharedPage } from "./pages";

function categoryArt(category: Category): Promise<Buffer> {
  return readFile(packagePath(`server/data/art/${category}.jpg`));
}

async function pictureOf(services: Services, { id, imageUrl, category }: ListedEvent): Promise<Buffer> {
  try {
    if (imageUrl) return await readEventImage(services, id);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
  return categoryArt(category);
}

function sendShared(reply: FastifyReply, page: SharedPage | undefined): FastifyReply {
  if (page) return sendPage(reply, page.title, page.body, page.head);
  const advice = html`<p>It may have been taken down. <a href="/app/">Find other events</a>.</p>`;
  return sendPage(reply.code(404), "This page is not available", advice);
}

/** Other sites show these in their previews of a link. */
function sendPicture(reply: FastifyReply, picture: Buffer): FastifyReply {
  const headers = { "cache-control": "public, max-age=3600", "cross-origin-resource-policy": "cross-origin" };
  return reply.headers(headers).type("image/jpeg").send(picture);
}

function addPages(app: FastifyInstance, services: Services): void {
  const { settings } = services;
  async function eventAt(params: unknown): Promise<ListedEvent | undefined> {
    const given = byId.safeParse(params).data;
    return given && readPublicEvent(services, given.id);
  }

  app.get(sharedPages.event, async ({ params }, reply) => {
    const event = await eventAt(params);
    return sendShared(reply, event && eventPage(event, settings));
  });
  app.get(sharedPages.eventPicture, async ({ params }, reply) => {
    const event = await eventAt(params);
    if (!event) throw noSuchEvent();
    return sendPicture(reply, await pictureOf(services, event));
  });
  app.get(sharedPages.plainPicture, async (_, reply) => sendPicture(reply, await categoryArt("other")));
  app.get<{ Params: { id: string } }>(sharedPages.city, async ({ params }, reply) => {
    const city = cityById(params.id);
    return sendShared(reply, city && cityPage(city, await cityPicks(services, city), settings));
  });
}

export const eventPagesFeature: Feature = {
  endpoints: [
    endpoint(routes.readPublicEvent, async (services, { params }) => {
      const event = await readPublicEvent(services, params.id);
      if (!event) throw noSuchEvent();
      return { ...event, interestedBand: peopleBand(event.interestedCount) };
    }),
  ],
  extend: addPages,
};
