import { z } from 'zod';
import {
  bearingSchema,
  defaultToNull,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  textSchema,
  timestampSchema,
} from '../fields';
import { MARKER_ICONS, RECORD_COLORS } from './appearance';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_TRACK_POINT_COUNT = 500_000;
export const MAX_SHAPE_VERTEX_COUNT = 100_000;
export const MIN_SHAPE_VERTEX_COUNTS = { line: 2, polygon: 3, circle: 1 } as const;

export const nameSchema = textSchema
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, 'Use at most 60 characters');
export const notesSchema = textSchema.max(MAX_NOTES_LENGTH, 'Use at most 1,000 characters');
export const markerIconSchema = z.enum(MARKER_ICONS);
export const recordColorSchema = z.enum(RECORD_COLORS);

const magnitudeSchema = z.number().nonnegative();
const verticesSchema = z.array(z.tuple([longitudeSchema, latitudeSchema]));

/** The fields of every synced record. The server adds `userId` from the session. */
const commonFields = {
  id: idSchema,
  name: nameSchema,
  updatedAt: timestampSchema,
  deletedAt: defaultToNull(timestampSchema),
};

export const markerSchema = z.object({
  ...commonFields,
  lat: latitudeSchema,
  lon: longitudeSchema,
  icon: markerIconSchema,
  color: recordColorSchema,
  notes: defaultToNull(notesSchema),
  kind: z.enum(['manual', 'photo', 'rangefinder']),
  photoId: defaultToNull(idSchema),
  /** Relative to the account's directory on the phone. */
  photoPath: defaultToNull(textSchema.max(255)),
  sourceLat: defaultToNull(latitudeSchema),
  sourceLon: defaultToNull(longitudeSchema),
  rangeM: defaultToNull(magnitudeSchema),
  /** True bearing from the source position to the marker. */
  bearingDeg: defaultToNull(bearingSchema),
  /** The game's direction of travel toward the stand, relative to true north. */
  approachBearingDeg: defaultToNull(bearingSchema),
  /** Height above mean sea level, from an imported file. */
  altM: defaultToNull(z.number()),
  /** When the marker was made. Null if its imported file gave no time. */
  recordedAt: defaultToNull(timestampSchema),
});
export type Marker = z.infer<typeof markerSchema>;

export const SHAPE_TOO_LARGE_MESSAGE = 'A shape can have at most 100,000 points';

export function countShapeVertices(shape: {
  coords: unknown[];
  holes?: unknown[][] | null;
}): number {
  return shape.coords.length + (shape.holes?.flat().length ?? 0);
}

export const shapeSchema = z
  .object({
    ...commonFields,
    type: z.enum(['line', 'polygon', 'circle']),
    /** `[lon, lat]` vertices. A ring does not repeat its first vertex; a circle has its centre. */
    coords: verticesSchema,
    holes: defaultToNull(z.array(verticesSchema.min(MIN_SHAPE_VERTEX_COUNTS.polygon))),
    radiusM: defaultToNull(z.number().positive()),
    lengthM: defaultToNull(magnitudeSchema),
    areaM2: defaultToNull(magnitudeSchema),
    color: defaultToNull(recordColorSchema),
    notes: defaultToNull(notesSchema),
  })
  .refine((shape) => shape.coords.length >= MIN_SHAPE_VERTEX_COUNTS[shape.type], {
    path: ['coords'],
    error: 'A line needs at least 2 points, a polygon 3 and a circle its centre',
  })
  .refine((shape) => shape.type !== 'circle' || shape.radiusM !== null, {
    path: ['radiusM'],
    error: 'A circle needs a radius',
  })
  .refine((shape) => countShapeVertices(shape) <= MAX_SHAPE_VERTEX_COUNT, {
    path: ['coords'],
    error: SHAPE_TOO_LARGE_MESSAGE,
  });
export type Shape = z.infer<typeof shapeSchema>;

export const trackSchema = z.object({
  ...commonFields,
  color: recordColorSchema,
  notes: defaultToNull(notesSchema),
  state: z.enum(['recording', 'paused', 'saved']),
  startedAt: timestampSchema,
  endedAt: defaultToNull(timestampSchema),
  distanceM: magnitudeSchema,
  gainM: magnitudeSchema,
  lossM: magnitudeSchema,
  movingSec: magnitudeSchema,
  /** The part of `distanceM` covered during `movingSec`. */
  movingDistanceM: defaultToNull(magnitudeSchema),
});
export type Track = z.infer<typeof trackSchema>;

/** One point of a track. Imported points may lack `t` and `accuracyM`. */
export const trackPointSchema = z.object({
  /** Increases after each pause; no distance is counted between segments. */
  segmentIndex: z.int().nonnegative().default(0),
  t: defaultToNull(timestampSchema),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** Height above mean sea level. */
  altM: defaultToNull(z.number()),
  accuracyM: defaultToNull(magnitudeSchema),
  speedMps: defaultToNull(magnitudeSchema),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

export const favoriteSchema = z.object({
  ...commonFields,
  lat: latitudeSchema,
  lon: longitudeSchema,
  zoom: z.number().min(0).max(24),
});
export type Favorite = z.infer<typeof favoriteSchema>;

export const RECORD_TYPES = ['marker', 'shape', 'track', 'favorite'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export interface RecordByType {
  marker: Marker;
  shape: Shape;
  track: Track;
  favorite: Favorite;
}

export const RECORD_SCHEMAS: { [Type in RecordType]: z.ZodType<RecordByType[Type]> } = {
  marker: markerSchema,
  shape: shapeSchema,
  track: trackSchema,
  favorite: favoriteSchema,
};

type WithoutGeneratedFields<Schema extends z.ZodType> = Omit<
  z.input<Schema>,
  'id' | 'updatedAt' | 'deletedAt'
>;

/** The fields that a caller supplies to create a record. */
export interface NewRecordByType {
  marker: WithoutGeneratedFields<typeof markerSchema>;
  shape: WithoutGeneratedFields<typeof shapeSchema>;
  track: WithoutGeneratedFields<typeof trackSchema>;
  favorite: WithoutGeneratedFields<typeof favoriteSchema>;
}
