import type { FastifyInstance } from "fastify";
import type { Settings } from "../../infrastructure/services";

// The app's screens and an event's shared page. Unsubscribing and the policies stay in the browser.
const OPENED_BY_APP = ["/app/*", "/e/*"];

/** The two files by which iOS and Android learn that this server's links may open the store apps. */
export function addAppLinks(app: FastifyInstance, { storeApps }: Settings): void {
  app.get("/.well-known/apple-app-site-association", (_, reply) => {
    if (!storeApps?.appleTeamId) return reply.callNotFound();
    const appIDs = [`${storeApps.appleTeamId}.${storeApps.id}`];
    return reply.send({
      applinks: { details: [{ appIDs, components: OPENED_BY_APP.map((path) => ({ "/": path })) }] },
    });
  });

  app.get("/.well-known/assetlinks.json", (_, reply) => {
    if (!storeApps?.androidFingerprints) return reply.callNotFound();
    const target = {
      namespace: "android_app",
      package_name: storeApps.id,
      sha256_cert_fingerprints: storeApps.androidFingerprints,
    };
    return reply.send([{ relation: ["delegate_permission/common.handle_all_urls"], target }]);
  });
}
