import type { LonLat } from '@sidehill/core/geodesy';
import { type GeoKeys, toProj4 } from 'geotiff-geokeys-to-proj4';
import proj4 from 'proj4';

const USER_DEFINED_CODE = 32_767;
/** NAD27 lies up to 100 m from WGS 84, and the shift needs grid files that proj4 does not ship. */
const NAD27_ELLIPSOID = /clrk66|Clarke[ _]1866/i;

export interface Projection {
  toLonLat(x: number, y: number): LonLat;
  fromLonLat(lon: number, lat: number): [x: number, y: number];
}

/** `crs` is a PROJ string or WKT. */
export function createProjection(crs: string): Projection {
  if (NAD27_ELLIPSOID.test(crs)) {
    throw new Error('the NAD27 datum is not supported; reproject the file to NAD83 or WGS 84');
  }
  const converter = proj4(crs, 'WGS84');
  return {
    toLonLat(x, y) {
      const [lon, lat] = converter.forward<LonLat>([x, y]);
      if (Math.abs(lon) <= 181 && Math.abs(lat) <= 90) return [lon, lat];
      throw new RangeError(`coordinates (${x}, ${y}) are outside the file's coordinate system`);
    },
    fromLonLat: (lon, lat) => converter.inverse<LonLat>([lon, lat]),
  };
}

/** Returns the PROJ string of the horizontal coordinate system that `geoKeys` describe. */
export function convertGeoKeysToCrs(geoKeys: GeoKeys): string {
  const { GeographicTypeGeoKey, ...projectedKeys } = geoKeys;
  const projectedCode = geoKeys.ProjectedCSTypeGeoKey ?? USER_DEFINED_CODE;
  // ArcGIS writes both codes, and toProj4 would then ignore the projected one.
  const { proj4: crs, errors } = toProj4(
    projectedCode === USER_DEFINED_CODE ? geoKeys : projectedKeys,
  );
  const unsupportedCode =
    errors.CRSNotSupported ??
    errors.conversionNotSupported ??
    errors.coordinateTransformationNotSupported;
  if (unsupportedCode)
    throw new Error(`coordinate system code ${unsupportedCode} is not supported`);
  return crs;
}
