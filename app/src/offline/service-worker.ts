import { addRoute, matchPrecache, precache, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// The page comes from the server whenever that answers, so it is never stale. It names its other
// files by their contents, so it cannot load another build's. Only the files of the build are
// kept, and a worker takes over only once it has all of them.

/** Filled in by scripts/make-installable.ts. */
declare const BUILD_FILES: PrecacheEntry[];
declare const self: EventTarget & { skipWaiting(): Promise<void> };

const PATIENCE_MS = 3000;

async function pageFor({ request }: { request: Request }): Promise<Response> {
  const served = await Promise.race([
    fetch(request).catch(() => null),
    new Promise<null>((resolve) => setTimeout(resolve, PATIENCE_MS, null)),
  ]);
  return served ?? (await matchPrecache('/index.html')) ?? Response.error();
}

precache(BUILD_FILES);
// The first route that matches answers.
registerRoute(new NavigationRoute(pageFor));
addRoute();

// An older build must not start offline on a database that a newer one has migrated.
self.addEventListener('install', () => void self.skipWaiting());
