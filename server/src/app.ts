import { createAccountRoutes } from './account/routes';
import { createAuthRoutes } from './auth/routes';
import type { AppDependencies } from './dependencies';
import { createHealthRoutes } from './health/routes';
import { createErrorHandler, HttpError } from './http/errors';
import { publishOpenApiDocument } from './http/openApiDocument';
import { logRequests } from './http/requestLog';
import { createRouter, type Router } from './http/router';

export function createApp(dependencies: AppDependencies): Router {
  const app = createRouter();
  app.onError(createErrorHandler(dependencies.logger));
  app.notFound(() => {
    throw new HttpError(404, 'not_found', 'Not found.');
  });

  app.use(logRequests(dependencies.logger));
  app.route('/', createHealthRoutes(dependencies));
  app.route('/', createAuthRoutes(dependencies));
  app.route('/', createAccountRoutes(dependencies));

  publishOpenApiDocument(app, dependencies.publicUrl);
  return app;
}
