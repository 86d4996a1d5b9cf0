import fastifySwagger from "@fastify/swagger";
import { errorReply, routes, type Route } from "@meetup/contract";
import type { FastifyInstance, FastifySchema } from "fastify";
import { jsonSchema } from "./endpoint";

const BYTES = { type: "string", format: "binary" };

function success({ reply, produces }: Route): object {
  if (reply) return { 200: { ...jsonSchema(reply, "output"), description: "Done" } };
  if (produces) return { 200: { content: { [produces]: { schema: BYTES } }, description: "Done" } };
  return { 204: { type: "null", description: "Done" } };
}

// Fastify is given no schema for a route's input, because zod checks it.
function schemaOf(route: Route): FastifySchema {
  const { summary, access, params, query, body, upload } = route;
  return {
    operationId: Object.entries(routes).find(([, listed]) => listed === route)?.[0],
    summary,
    security: access === "public" ? [] : [{ bearer: [] }],
    params: params && jsonSchema(params, "input"),
    querystring: query && jsonSchema(query, "input"),
    body: body && jsonSchema(body, "input"),
    ...(upload && {
      consumes: ["multipart/form-data"],
      body: { type: "object", required: [upload], properties: { [upload]: BYTES } },
    }),
    response: { ...success(route), default: { $ref: "error#", description: "Refused or failed" } },
  };
}

/** Serves `/openapi.json`, which describes the endpoints that are added after this. */
export async function describeApi(app: FastifyInstance, version: string): Promise<void> {
  app.addSchema({ $id: "error", ...jsonSchema(errorReply, "output") });
  await app.register(fastifySwagger, {
    openapi: {
      openapi: "3.0.3",
      info: { title: "Event Meetup Dating", version },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    refResolver: { buildLocalReference: ({ $id }) => String($id) },
    transform: ({ url, route: { config } }) => ({
      url,
      schema: config?.contract ? schemaOf(config.contract) : { hide: true },
    }),
  });
  let document: string | undefined;
  app.get("/openapi.json", (_, reply) =>
    reply.type("application/json").send((document ??= JSON.stringify(app.swagger()))),
  );
}
