import { createBundleRoutes } from '../bundles/routes';
import type { AppDependencies } from '../dependencies';
import { createGlyphRoutes } from '../glyphs/routes';
import { createRouter, type Router } from '../http/router';
import { createEstimateRoutes } from './estimateRoutes';
import { createStyleRoutes } from './styleRoutes';
import { createTileRoutes } from './tileRoutes';
import { createTilesetCatalog } from './tilesetCatalog';

/** Returns the map resources. They hold only public data and take no token, so a CDN can cache them. */
export function createMapRoutes({
  clock,
  database,
  mapDataDirectory,
  publicUrl,
  shutdownHooks,
}: AppDependencies): Router {
  const catalog = createTilesetCatalog(mapDataDirectory);
  shutdownHooks.addHook(catalog.close);

  const router = createRouter();
  router.route('/', createTileRoutes(catalog, clock));
  router.route('/', createGlyphRoutes());
  router.route('/', createStyleRoutes(catalog, publicUrl));
  router.route('/', createEstimateRoutes(catalog));
  router.route('/', createBundleRoutes(catalog, database));
  return router;
}
