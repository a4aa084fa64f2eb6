import { createAccountRoutes } from './account/routes';
import { createAuthRoutes } from './auth/routes';
import type { AppDependencies } from './dependencies';
import { createDesktopAppRoutes } from './desktopApp/routes';
import { createHealthRoutes } from './health/routes';
import { createErrorHandler, HttpError } from './http/errors';
import { publishOpenApiDocument } from './http/openApiDocument';
import { logRequests } from './http/requestLog';
import { createRouter, type Router } from './http/router';
import { addSecurityHeaders } from './http/securityHeaders';
import { createMapRoutes } from './map/routes';
import { createPhotoRoutes } from './photos/routes';
import { createSearchRoutes } from './search/routes';
import { createShareRoutes } from './share/routes';
import { createSyncRoutes } from './sync/routes';
import { createTrackPointRoutes } from './trackPoints/routes';
import { createWeatherRoutes } from './weather/routes';

/**
 * Answers map resources itself and passes every other request to the API. The API's middleware
 * would log, and slow, the up to 100,000 anonymous requests of one download.
 */
export function createApp(dependencies: AppDependencies): Router {
  const mapRoutes = createMapRoutes(dependencies);
  const api = createApi(dependencies);
  // This only lists them in the OpenAPI document.
  api.route('/', mapRoutes);

  const app = createRouter();
  app.onError(createErrorHandler(dependencies.logger));
  app.route('/', mapRoutes);
  app.notFound(({ req, env }) => api.fetch(req.raw, env));
  return app;
}

export function createApi(dependencies: AppDependencies): Router {
  const api = createRouter();
  api.onError(createErrorHandler(dependencies.logger));
  api.notFound(() => {
    throw new HttpError(404, 'not_found', 'Not found.');
  });

  api.use(logRequests(dependencies.logger), addSecurityHeaders());
  api.route('/', createHealthRoutes(dependencies));
  api.route('/', createAuthRoutes(dependencies));
  api.route('/', createAccountRoutes(dependencies));
  api.route('/', createWeatherRoutes(dependencies));
  api.route('/', createSyncRoutes(dependencies));
  api.route('/', createPhotoRoutes(dependencies));
  api.route('/', createTrackPointRoutes(dependencies));
  api.route('/', createShareRoutes(dependencies));
  api.route('/', createSearchRoutes(dependencies));
  publishOpenApiDocument(api, dependencies.publicUrl);
  api.route('/', createDesktopAppRoutes(dependencies));

  return api;
}
