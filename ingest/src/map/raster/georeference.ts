import type { GeoTIFFImage } from 'geotiff';
import { convertGeoKeysToCrs } from '../crs';

const PIXEL_IS_POINT = 2;

export interface Georeference {
  crs: string;
  /** The outer corner of the first pixel, in the units of `crs`. */
  originX: number;
  originY: number;
  pixelWidth: number;
  /** Negative when the first row is the northernmost. */
  pixelHeight: number;
}

function readGeoTransform({ fileDirectory }: GeoTIFFImage): Omit<Georeference, 'crs'> | undefined {
  const matrix = fileDirectory.getValue('ModelTransformation');
  if (matrix) {
    if (matrix[1] || matrix[4]) throw new Error('the image is rotated; resample it with gdalwarp');
    return {
      originX: matrix[3]!,
      originY: matrix[7]!,
      pixelWidth: matrix[0]!,
      pixelHeight: matrix[5]!,
    };
  }
  const [pixelWidth, scaleY] = fileDirectory.getValue('ModelPixelScale') ?? [];
  const [column = 0, row = 0, , x, y] = fileDirectory.getValue('ModelTiepoint') ?? [];
  if (!pixelWidth || !scaleY || x === undefined || y === undefined) return undefined;
  return {
    originX: x - column * pixelWidth,
    originY: y + row * scaleY,
    pixelWidth,
    pixelHeight: -scaleY,
  };
}

export function readGeoreference(image: GeoTIFFImage): Georeference {
  const transform = readGeoTransform(image);
  if (!transform) {
    throw new Error(
      'the file is not georeferenced: it has no origin or pixel size; if it has a world file (.tfw), embed that with gdal_translate -a_srs',
    );
  }
  const geoKeys = image.getGeoKeys();
  if (!geoKeys?.ProjectedCSTypeGeoKey && !geoKeys?.GeographicTypeGeoKey) {
    throw new Error('the file is not georeferenced: it has no coordinate system');
  }
  const originOffsetPx = geoKeys.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0.5 : 0;
  return {
    ...transform,
    crs: convertGeoKeysToCrs(geoKeys),
    originX: transform.originX - originOffsetPx * transform.pixelWidth,
    originY: transform.originY - originOffsetPx * transform.pixelHeight,
  };
}
