import type { Server } from "node:http";
import helmet from "helmet";

/** On the HTTP server itself, since a malformed address reaches none of Fastify's hooks. */
export function addSecurityHeaders(server: Server, publicUrl: string): void {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      // Among the defaults is upgrade-insecure-requests, which blanks the app over plain HTTP on a local network.
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        // react-native-web writes its styles inline, and photos are fetched with a token and shown as blobs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "blob:", "data:"],
        fontSrc: ["'self'"],
        connectSrc: ["'self'", "blob:", "data:"],
        manifestSrc: ["'self'"],
        workerSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: publicUrl.startsWith("https:") && { includeSubDomains: false },
    // The content policy covers these, or they are for browsers that cannot run the app.
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  server.prependListener("request", (request, response) =>
    setHeaders(request, response, () => {
      response.setHeader("permissions-policy", "geolocation=(self), camera=(), microphone=()");
      response.setHeader("cache-control", "no-store");
    }),
  );
}
