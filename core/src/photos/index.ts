import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../fields';
import type { Position } from '../geodesy';

const exifSchema = z.object({
  GPSLatitude: latitudeSchema,
  GPSLongitude: longitudeSchema,
  GPSLatitudeRef: z.string().nullish(),
  GPSLongitudeRef: z.string().nullish(),
});

/**
 * Returns where a photo was taken, from the EXIF object of the phone's camera or picker. Android
 * reports signed degrees; iOS reports unsigned degrees, with the sign in the Ref tags.
 */
export function readExifPosition(exif: unknown): Position | null {
  const { data: tags } = exifSchema.safeParse(exif);
  // Android's picker replaces a location that it redacts with 0, 0.
  if (!tags || (tags.GPSLatitude === 0 && tags.GPSLongitude === 0)) return null;
  return {
    lat: tags.GPSLatitudeRef === 'S' ? -Math.abs(tags.GPSLatitude) : tags.GPSLatitude,
    lon: tags.GPSLongitudeRef === 'W' ? -Math.abs(tags.GPSLongitude) : tags.GPSLongitude,
  };
}
