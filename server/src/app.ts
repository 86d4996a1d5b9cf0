import { bounds } from "@meetup/contract";
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from "fastify";
import { authorize } from "./features/auth";
import type { Feature } from "./infrastructure/feature";
import { compressReplies } from "./infrastructure/http/compression";
import { drainOnClose } from "./infrastructure/http/draining";
import { addEndpoint, type Authorize } from "./infrastructure/http/endpoint";
import { sendFailure } from "./infrastructure/http/failures";
import { addSecurityHeaders } from "./infrastructure/http/headers";
import { shedLoad } from "./infrastructure/http/shedding";
import { serveWebApp } from "./infrastructure/http/webApp";
import { Refusal } from "./infrastructure/refusal";
import type { Services } from "./infrastructure/services";

declare module "fastify" {
  interface FastifyInstance {
    serviceName: string;
  }
}

/** Builds the server without listening. */
export async function buildApp(services: Services, features: Feature[]): Promise<FastifyInstance> {
  const { log, settings } = services;
  const app = fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: bounds.bodyBytes,
    requestTimeout: 120_000,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    return503OnClosing: false,
    frameworkErrors: sendFailure,
  });
  addSecurityHeaders(app.server, settings.publicUrl);
  shedLoad(app.server, services);
  drainOnClose(app);
  app.decorate("serviceName", settings.serviceName);
  app.decorateRequest("viewer");
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler((request, reply) =>
    sendFailure(new Refusal("not_found", "There is no such route."), request, reply),
  );
  // The route's pattern and not its URL, which holds ids and searches.
  app.addHook("onResponse", ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, "request");
    done();
  });

  await compressReplies(app);
  for (const feature of features) await feature.extend?.(app, services);
  const authorizeCaller: Authorize = (header, access) => authorize(services, header, access);
  for (const endpoint of features.flatMap((feature) => feature.endpoints ?? [])) {
    addEndpoint(app, services, authorizeCaller, endpoint);
  }
  await serveWebApp(app);
  return app;
}
