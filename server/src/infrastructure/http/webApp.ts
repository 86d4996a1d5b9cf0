import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { packagePath } from "../paths";

export const WEB_APP_ROUTE = "/app/*";
const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** Serves the app's web build under `/app/`. Any path there without a file is one of the app's own screens. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: packagePath("mobile/dist/web"),
    serve: false,
    preCompressed: true,
  });
  for (const path of ["/", "/app"]) app.get(path, (_, reply) => reply.redirect("/app/"));
  app.get<{ Params: { "*": string } }>(WEB_APP_ROUTE, ({ params }, reply) => {
    const path = params["*"];
    if (!/\.\w+$/.test(path)) return reply.sendFile("index.html");
    reply.header("vary", "accept-encoding");
    return reply.sendFile(path, HASHED_NAME.test(path) ? { maxAge: "1y", immutable: true } : {});
  });
}
