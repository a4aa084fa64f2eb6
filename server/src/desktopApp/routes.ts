import { serveStatic } from '@hono/node-server/serve-static';
import type { MiddlewareHandler } from 'hono';
import type { AppDependencies } from '../dependencies';
import { createRouter, type Router } from '../http/router';

/** Only these paths get the page, so a mistyped API path answers 404 and not HTML. */
const PAGE_PATHS = ['/', '/sign-in'];

/** Serves the built desktop app. Add it last, because it looks on disk for any other path. */
export function createDesktopAppRoutes({ webDirectory }: AppDependencies): Router {
  const router = createRouter();
  if (webDirectory === undefined) return router;
  const serveFile = serveStatic({ root: webDirectory });

  router.on(
    'GET',
    PAGE_PATHS,
    setCacheControl('no-cache'),
    serveStatic({ root: webDirectory, path: 'index.html' }),
  );
  // Vite puts a content hash in each of these file names.
  router.get('/assets/*', setCacheControl('public, max-age=31536000, immutable'), serveFile);
  router.get('*', setCacheControl('no-cache'), serveFile);
  return router;
}

function setCacheControl(value: string): MiddlewareHandler {
  return async (context, next) => {
    await next();
    if (context.res.ok) context.header('Cache-Control', value);
  };
}
