import { errorReply, type Route, type RouteTable } from "@meetup/contract";
import type * as z from "zod";
import { jsonSchema } from "./endpoint";

function parameters(place: "path" | "query", fields: z.ZodObject | undefined): object[] {
  return Object.entries<z.ZodType>(fields?.shape ?? {}).map(([name, schema]) => ({
    name,
    in: place,
    required: !schema.safeParse(undefined).success,
    schema: jsonSchema(schema, "input"),
  }));
}

function json(schema: z.ZodType, io: "input" | "output"): object {
  return { "application/json": { schema: jsonSchema(schema, io) } };
}

function requestBody({ body, upload }: Route): object | undefined {
  if (body) return { required: true, content: json(body, "input") };
  if (!upload) return undefined;
  const schema = { type: "object", required: [upload], properties: { [upload]: { type: "string", format: "binary" } } };
  return { required: true, content: { "multipart/form-data": { schema } } };
}

function success({ reply, produces }: Route): object {
  if (reply) return { 200: { description: "Done", content: json(reply, "output") } };
  return produces ? { 200: { description: "Done", content: { [produces]: {} } } } : { 204: { description: "Done" } };
}

export function openApiDocument(table: RouteTable, version: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, route] of Object.entries(table)) {
    (paths[route.path.replace(/:(\w+)/g, "{$1}")] ??= {})[route.method.toLowerCase()] = {
      operationId,
      summary: route.summary,
      security: route.access === "public" ? [] : [{ bearer: [] }],
      parameters: [...parameters("path", route.params), ...parameters("query", route.query)],
      requestBody: requestBody(route),
      responses: { ...success(route), default: { $ref: "#/components/responses/error" } },
    };
  }
  return {
    openapi: "3.0.3",
    info: { title: "Event Meetup Dating", version },
    paths,
    components: {
      securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
      responses: { error: { description: "Refused or failed", content: json(errorReply, "output") } },
    },
  };
}
