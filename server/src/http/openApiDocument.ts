import packageJson from '../../package.json';
import type { Router } from './router';

/** Serves `/openapi.json`. A route requires a Bearer token unless it declares `security: []`. */
export function publishOpenApiDocument(app: Router, publicUrl: string): void {
  app.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });
  app.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Sidehill API', version: packageJson.version },
    servers: [{ url: publicUrl }],
    security: [{ session: [] }],
  });
}
