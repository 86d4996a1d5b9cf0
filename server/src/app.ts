import { bounds } from "@meetup/contract";
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from "fastify";
import { authorize } from "./features/auth";
import type { Feature } from "./infrastructure/feature";
import { addEndpoint, type Authorize } from "./infrastructure/http/endpoint";
import { sendFailure } from "./infrastructure/http/failures";
import { securityHeaders } from "./infrastructure/http/headers";
import { serveWebApp } from "./infrastructure/http/webApp";
import { Refusal } from "./infrastructure/refusal";
import type { Services } from "./infrastructure/services";

/** Builds the server without listening. */
export async function buildApp(services: Services, features: Feature[]): Promise<FastifyInstance> {
  const { log, settings } = services;
  const headers = securityHeaders(settings.publicUrl);
  const app = fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: bounds.bodyBytes,
    requestTimeout: 120_000,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    return503OnClosing: false,
    // A malformed address reaches no hook.
    frameworkErrors: (error, request, reply) => sendFailure(error, request, reply.headers(headers)),
  });
  app.decorateRequest("viewer");
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler((request, reply) =>
    sendFailure(new Refusal("not_found", "There is no such route."), request, reply),
  );
  app.addHook("onRequest", (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
  // The route's pattern and not its URL, which holds ids and searches.
  app.addHook("onResponse", ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, "request");
    done();
  });

  for (const feature of features) await feature.extend?.(app, services);
  const authorizeCaller: Authorize = (header, access) => authorize(services, header, access);
  for (const endpoint of features.flatMap((feature) => feature.endpoints ?? [])) {
    addEndpoint(app, services, authorizeCaller, endpoint);
  }
  await serveWebApp(app);
  return app;
}
