/**
 * Lets the app open while the server is unreachable. It stores the files of the build and nothing
 * else: no API response, tile or photo.
 */
import { clientsClaim, type WorkboxPlugin } from 'workbox-core';
import { PrecacheFallbackPlugin, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;

const PAGE_PATH_PATTERN = /^\/(sign-in)?(\?|$)/;
const PAGE_TIMEOUT_SEC = 5;

/** A reverse proxy answers 502 to 504 for a server that is down. */
const rejectServerErrors: WorkboxPlugin = {
  fetchDidSucceed: ({ response }) =>
    response.status >= 500
      ? Promise.reject(new Error(`The page request failed with status ${response.status}`))
      : Promise.resolve(response),
};

// The page comes from the server whenever it answers, so a reload always runs the newest release.
// This route is registered first because the precache route also matches `/`.
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: PAGE_TIMEOUT_SEC,
      plugins: [rejectServerErrors, new PrecacheFallbackPlugin({ fallbackURL: 'index.html' })],
    }),
    { allowlist: [PAGE_PATH_PATTERN] },
  ),
);
precacheAndRoute(self.__WB_MANIFEST);

// A release replaces the stored files once all of its own have arrived, and reloads no open page.
void self.skipWaiting();
clientsClaim();
