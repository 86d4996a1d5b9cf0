// The web app's service worker. It keeps the build's own files and nothing else: no reply of the API, and no photo.
import { clientsClaim, type WorkboxPlugin } from "workbox-core";
import { precacheAndRoute, PrecacheFallbackPlugin } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { NetworkOnly } from "workbox-strategies";

declare const self: ServiceWorkerGlobalScope;

const PAGE_WITHIN_SECONDS = 2;

/** A proxy answers for a server that is down. */
const gatewayErrorsFail: WorkboxPlugin = {
  fetchDidSucceed: ({ response }) =>
    response.status < 500 ? Promise.resolve(response) : Promise.reject(new Error(`Status ${response.status}`)),
};

// The page is asked for at each start, so a start runs the server's release whenever the server answers.
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: PAGE_WITHIN_SECONDS,
      plugins: [gatewayErrorsFail, new PrecacheFallbackPlugin({ fallbackURL: "index.html" })],
    }),
  ),
);
precacheAndRoute(self.__WB_MANIFEST);

// An open page holds all its code already and is never reloaded, so a new worker need not wait for it.
void self.skipWaiting();
clientsClaim();
