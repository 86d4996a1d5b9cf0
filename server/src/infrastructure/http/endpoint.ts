import type { Access, LocationSetting, Role, Route, RouteReply, RouteRequest } from "@meetup/contract";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import * as z from "zod";
import { parseInput } from "../refusal";
import type { Services } from "../services";

/** `location` is read with the session, which spares every list of events a round trip. */
export type Viewer = { id: string; role: Role; sessionId: string; location: LocationSetting | null };

export type Call<R extends Route> = RouteRequest<R> & {
  viewer: R extends { access: "public" } ? undefined : Viewer;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Answer<R extends Route> = R extends { produces: string }
  ? Buffer | string
  : R extends { reply: z.ZodType }
    ? RouteReply<R>
    : void;

export type Endpoint = { route: Route; handle: (services: Services, call: never) => unknown };

/** Pairs a contract route with its handler. Access, validation and the reply's shape all follow from the route. */
export function endpoint<R extends Route>(
  route: R,
  handle: (services: Services, call: Call<R>) => Promise<Answer<R>> | Answer<R>,
): Endpoint {
  return { route, handle };
}

export type Authorize = (authorization: string | undefined, access: Exclude<Access, "public">) => Promise<Viewer>;

declare module "fastify" {
  interface FastifyRequest {
    viewer: Viewer | undefined;
  }
  interface FastifyContextConfig {
    contract?: Route;
  }
}

export function jsonSchema(schema: z.ZodType, io: "input" | "output"): object {
  return z.toJSONSchema(schema, { target: "openapi-3.0", io });
}

export function addEndpoint(
  app: FastifyInstance,
  services: Services,
  authorize: Authorize,
  { route, handle }: Endpoint,
): void {
  const { method, path, access = "member" } = route;
  const replySchema = route.reply && jsonSchema(route.reply, "output");
  app.route({
    method,
    url: path,
    config: { contract: route },
    // A compressed reply's length can betray a secret that stands beside text which an attacker chose.
    compress: /token":/i.test(JSON.stringify(replySchema ?? {})) ? false : undefined,
    // The serializer writes only declared fields, so nothing else in a row can leak.
    schema: replySchema && { response: { 200: replySchema } },
    // Before the body is read, so a stranger cannot make the server parse one.
    onRequest: async (request) => {
      ignoreTypeOfEmptyBody(request);
      if (access !== "public") request.viewer = await authorize(request.headers.authorization, access);
    },
    handler: async (request, reply: FastifyReply) => {
      const call = {
        viewer: request.viewer,
        params: route.params && parseInput(route.params, request.params),
        query: route.query && parseInput(route.query, withoutBlanks(request.query as object)),
        body: route.body && parseInput(route.body, request.body ?? {}),
        request,
        reply,
      };
      const answer = await handle(services, call as never);
      if (route.produces) reply.type(route.produces);
      else if (!route.reply) reply.code(204);
      return answer;
    },
  });
}

// Many clients name a media type on every call, and Fastify would refuse those that have no body.
function ignoreTypeOfEmptyBody({ headers }: FastifyRequest): void {
  if (!headers["transfer-encoding"] && !Number(headers["content-length"])) delete headers["content-type"];
}

// `?range=&category=` means the same as leaving both out.
function withoutBlanks(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));
}
