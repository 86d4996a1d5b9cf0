import { readFile } from "node:fs/promises";
import { join } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance, FastifyReply } from "fastify";
import { packagePath } from "../paths";

const WEB_BUILD = "mobile/dist/web";
const MANIFEST = "manifest.webmanifest";
const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** It gives the name under the icon on a home screen, which is the operator's. */
async function sendManifest(reply: FastifyReply): Promise<FastifyReply> {
  const built = JSON.parse(await readFile(join(packagePath(WEB_BUILD), MANIFEST), "utf8")) as object;
  const { serviceName } = reply.server;
  return reply.type("application/manifest+json").send({ ...built, name: serviceName, short_name: serviceName });
}

/** Serves the app's web build under `/app/`. Any path there without a file is one of the app's own screens. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: packagePath(WEB_BUILD),
    serve: false,
    preCompressed: true,
  });
  for (const path of ["/", "/app"]) app.get(path, (_, reply) => reply.redirect("/app/"));
  app.get<{ Params: { "*": string } }>("/app/*", ({ params }, reply) => {
    const path = params["*"];
    if (path === MANIFEST) return sendManifest(reply);
    if (!/\.\w+$/.test(path)) return reply.sendFile("index.html");
    reply.header("vary", "accept-encoding");
    return reply.sendFile(path, HASHED_NAME.test(path) ? { maxAge: "1y", immutable: true } : {});
  });
}
