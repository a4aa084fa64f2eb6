import type { LonLat } from '@sidehill/core/geodesy';
import type { TerrainMesh } from '@sidehill/core/terrain';
import type { ThemeName } from '@sidehill/core/theme';
import type { FeatureCollection } from 'geojson';

/** Everything that the 3D web view draws. The web view itself makes no request. */
export interface TerrainScene {
  mesh: TerrainMesh;
  /** A data URL of the base map within `mesh.bounds`. */
  mapImageUrl: string;
  camera: { center: LonLat; bearing: number };
  records: Record<'shapes' | 'tracks' | 'markers', FeatureCollection>;
  themeName: ThemeName;
}
