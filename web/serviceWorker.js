// Gives the browser build what a phone app has by being installed: it starts with no
// network. Packs are left alone, since the app downloads and stores those itself.
/* global self, caches, APP_FILES */

const CACHE = 'app';

async function keepApp() {
  const cache = await caches.open(CACHE);
  await cache.addAll(APP_FILES);
  for (const request of await cache.keys()) {
    if (!APP_FILES.includes(new URL(request.url).pathname)) {
      await cache.delete(request);
    }
  }
  await self.skipWaiting();
}

self.addEventListener('install', event => event.waitUntil(keepApp()));
self.addEventListener('activate', event =>
  event.waitUntil(self.clients.claim()),
);

self.addEventListener('fetch', event => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || !APP_FILES.includes(pathname)) return;
  // The network comes first, so that a rebuilt app shows at once.
  event.respondWith(fetch(event.request).catch(() => caches.match(pathname)));
});
