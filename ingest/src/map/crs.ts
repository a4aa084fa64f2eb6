import type { LonLat } from '@sidehill/core/geodesy';
import { type GeoKeys, toProj4 } from 'geotiff-geokeys-to-proj4';
import proj4, { type Converter } from 'proj4';

const USER_DEFINED_CODE = 32_767;
/** NAD27 lies up to 100 m from WGS 84, and the shift needs grid files that are not installed. */
const NAD27_ELLIPSOID = /clrk66|Clarke[ _]1866/i;
const ESRI_WKT_PATTERN = /ESRI PE String = (PROJCS\[.*\])/;

export interface Projection {
  toLonLat(x: number, y: number): LonLat;
  fromLonLat(lon: number, lat: number): [x: number, y: number];
}

function createConverter(crs: string): Converter {
  try {
    return proj4(crs, 'WGS84');
  } catch (cause) {
    throw new Error(`the coordinate system is not supported: ${JSON.stringify(crs)}`, { cause });
  }
}

export function assertSupportedDatum(crs: string): void {
  if (NAD27_ELLIPSOID.test(crs)) {
    throw new Error('the NAD27 datum is not supported; reproject the file to NAD83 or WGS 84');
  }
}

/** `crs` is a PROJ string or WKT. */
export function createProjection(crs: string): Projection {
  assertSupportedDatum(crs);
  const converter = createConverter(crs);
  return {
    toLonLat(x, y) {
      const [lon, lat] = converter.forward<LonLat>([x, y]);
      if (Math.abs(lon) <= 181 && Math.abs(lat) <= 90) return [lon, lat];
      throw new RangeError(`coordinates (${x}, ${y}) are outside the file's coordinate system`);
    },
    fromLonLat: (lon, lat) => converter.inverse<LonLat>([lon, lat]),
  };
}

/** Returns the horizontal coordinate system that `geoKeys` describe, as a PROJ string or WKT. */
export function convertGeoKeysToCrs(geoKeys: GeoKeys & { PCSCitationGeoKey?: string }): string {
  const { GeographicTypeGeoKey, ...projectedKeys } = geoKeys;
  const projectedCode = geoKeys.ProjectedCSTypeGeoKey ?? USER_DEFINED_CODE;
  // ArcGIS writes both codes, and toProj4 would then ignore the projected one.
  if (projectedCode !== USER_DEFINED_CODE) return buildProjString(projectedKeys);
  // The other keys only approximate this WKT: for Web Mercator they are about 20 km off.
  const esriWkt = geoKeys.PCSCitationGeoKey?.match(ESRI_WKT_PATTERN)?.[1];
  return esriWkt ?? buildProjString(geoKeys);
}

function buildProjString(geoKeys: GeoKeys): string {
  const { proj4: crs, errors, isGCS, conversionParameters } = toProj4(geoKeys);
  const unsupportedCode =
    errors.CRSNotSupported ??
    errors.conversionNotSupported ??
    errors.coordinateTransformationNotSupported;
  if (unsupportedCode) {
    throw new Error(`coordinate system code ${unsupportedCode} is not supported`);
  }
  // toProj4 does not distinguish the two variants, whose origins are thousands of kilometres apart.
  if (crs.includes('+proj=omerc')) {
    throw new Error('oblique Mercator is not supported; reproject the file to EPSG:4326');
  }
  // toProj4 leaves the linear unit out of a user-defined projection.
  return isGCS || /\+(to_meter|units)=/.test(crs)
    ? crs
    : `${crs} +to_meter=${conversionParameters.x}`;
}
