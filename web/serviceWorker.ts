/// <reference lib="webworker" />
import { clientsClaim } from 'workbox-core';
import { getCacheKeyForURL, precacheAndRoute, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

import { openAlert } from './openAlert';

declare const self: ServiceWorkerGlobalScope;

// Pages come from the network when it answers, so a reload always gets the newest build.
const newestPage = new NetworkOnly({
  networkTimeoutSeconds: 2,
  plugins: [
    {
      fetchDidSucceed: async ({ response }) =>
        response.status >= 500 ? Response.error() : response,
    },
    new PrecacheFallbackPlugin({ fallbackURL: '/index.html' }),
  ],
});
registerRoute(new NavigationRoute(newestPage, { denylist: [/^\/api\//] }));

precacheAndRoute(self.__WB_MANIFEST);
clientsClaim();

// Taking over deletes the old build's files, so it waits for a page that already runs this build.
self.addEventListener('message', ({ data }) => {
  const pageScripts = data as string[];
  if (pageScripts.every((script) => getCacheKeyForURL(script))) void self.skipWaiting();
});

self.addEventListener('notificationclick', (event) =>
  event.waitUntil(openAlert(event.notification)),
);
