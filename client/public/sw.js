// Keeps the built app for starting offline. Only the build's own files are stored, never an API reply.
// scripts/build.js puts `const BUILD = {id, files}` above this, so each build is a new worker.
/* global BUILD */

const PAGE = '/index.html';
const PAGE_PATIENCE_MS = 1500;
// A tab that is still on the previous build may yet ask for one of its lazy chunks.
const BUILDS_KEPT = 2;

async function install() {
  await (await caches.open(BUILD.id)).addAll(BUILD.files);
  await self.skipWaiting();
}

async function activate() {
  const others = (await caches.keys()).filter((name) => name !== BUILD.id);
  await Promise.all(
    others
      .reverse()
      .slice(BUILDS_KEPT - 1)
      .map((name) => caches.delete(name)),
  );
  await self.clients.claim();
}

/** The server's page if it comes promptly, since that names the newest build; otherwise this build's. */
async function openPage(request) {
  const fresh = fetch(request);
  const prompt = await Promise.race([
    fresh.catch(() => null),
    new Promise((resolve) => setTimeout(resolve, PAGE_PATIENCE_MS)),
  ]);
  if (prompt?.status < 500) return prompt;
  return (await caches.match(PAGE, { cacheName: BUILD.id, ignoreVary: true })) ?? fresh;
}

const openFile = async (request) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (request.mode === 'navigate' && /^\/(app\/|$)/.test(pathname)) event.respondWith(openPage(request));
  else if (/^\/(_expo\/|assets\/|favicon\.ico$)/.test(pathname)) event.respondWith(openFile(request));
});
