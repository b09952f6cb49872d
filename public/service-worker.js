// Keeps the web app's own files, so that it opens with no network. It never
// touches the API. scripts/build-web.js puts BUILD above this line.
/* global BUILD */

const HOME = '/app/index.html';

self.addEventListener('install', (event) => {
  self.skipWaiting();
  event.waitUntil(
    caches.open(BUILD.version).then((cache) => cache.addAll(BUILD.files))
  );
});

async function activate() {
  // The build before this one stays, for pages that are still running it.
  const older = (await caches.keys()).filter((name) => name !== BUILD.version);
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

self.addEventListener('activate', (event) => event.waitUntil(activate()));

async function respond(request) {
  const cache = await caches.open(BUILD.version);
  const key = request.mode === 'navigate' ? HOME : request;
  const options = { ignoreVary: true };
  const kept =
    (await cache.match(key, options)) ?? (await caches.match(key, options));
  if (kept) return kept;

  // Large files, such as the card reader's, are kept from their first use.
  const response = await fetch(request);
  if (response.status === 200) cache.put(request, response.clone());
  return response;
}

self.addEventListener('fetch', (event) => {
  const { method, url } = event.request;
  if (method === 'GET' && url.startsWith(self.registration.scope)) {
    event.respondWith(respond(event.request));
  }
});
