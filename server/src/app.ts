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

export function createApp(dependencies: AppDependencies): Router {
  const app = createRouter();
  app.onError(createErrorHandler(dependencies.logger));
  app.notFound(() => {
    throw new HttpError(404, 'not_found', 'Not found.');
  });

  // These precede the middleware: one download makes up to 100,000 anonymous requests.
  app.route('/', createMapRoutes(dependencies));

  app.use(logRequests(dependencies.logger), addSecurityHeaders());
  app.route('/', createHealthRoutes(dependencies));
  app.route('/', createAuthRoutes(dependencies));
  app.route('/', createAccountRoutes(dependencies));
  app.route('/', createWeatherRoutes(dependencies));
  app.route('/', createSyncRoutes(dependencies));
  app.route('/', createPhotoRoutes(dependencies));
  app.route('/', createTrackPointRoutes(dependencies));
  app.route('/', createShareRoutes(dependencies));
  app.route('/', createSearchRoutes(dependencies));
  publishOpenApiDocument(app, dependencies.publicUrl);
  app.route('/', createDesktopAppRoutes(dependencies));

  return app;
}
