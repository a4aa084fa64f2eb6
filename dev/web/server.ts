import path from 'node:path';
import { createServer } from 'vite';

/** A proxy key that starts with `^` is a regular expression. */
const API_PATH_PATTERN =
  '^/(account|auth|dev|glyphs|health|map-info|offline|openapi\\.json|photos|search|share|styles|sync|tiles|tracks|weather)([/?]|$)';

interface DesktopDevServerOptions {
  host: string;
  port: number;
  apiUrl: string;
}

/** Serves the desktop app with the billing fake and hot reload, and proxies the API. */
export async function startDesktopDevServer({
  host,
  port,
  apiUrl,
}: DesktopDevServerOptions): Promise<{ url: string; close: () => Promise<void> }> {
  const server = await createServer({
    configFile: path.resolve(import.meta.dirname, '../../web/vite.config.ts'),
    root: import.meta.dirname,
    logLevel: 'warn',
    clearScreen: false,
    server: {
      host,
      port,
      strictPort: true,
      proxy: { [API_PATH_PATTERN]: { target: apiUrl, ws: true } },
    },
  });
  await server.listen();
  return { url: `http://${host}:${port}`, close: () => server.close() };
}
