import {
  INFRASTRUCTURE_CLASSES,
  LAND_ACCESS_LEVELS,
  LAND_CLASSES,
  LANDCOVER_CLASSES,
  PLACE_KINDS,
  ROAD_CLASSES,
  STREAM_CLASSES,
} from '@sidehill/core/tiles';
import { z } from 'zod';

const fileFields = {
  /** A file or a glob, relative to the manifest. A backslash is a separator, as on Windows. */
  path: z
    .string()
    .min(1)
    .overwrite((pattern) => pattern.replaceAll('\\', '/')),
  attribution: z.string().min(1).optional(),
};

const attributeName = z.string().min(1);
const vectorFileFields = {
  ...fileFields,
  /** The layer or shapefile to read from a file that holds several. */
  layer: z.string().min(1).optional(),
};
const namedFileFields = { ...vectorFileFields, nameField: attributeName.optional() };
const classifiedFileFields = { ...namedFileFields, classField: attributeName.optional() };

const sourceSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('elevation'),
    ...fileFields,
    elevationUnit: z.enum(['meters', 'feet']).optional(),
  }),
  z.strictObject({ type: z.literal('imagery'), ...fileFields }),
  z.strictObject({ type: z.literal('osm'), ...fileFields }),
  z.strictObject({
    type: z.literal('places'),
    ...classifiedFileFields,
    class: z.enum(PLACE_KINDS).default('other'),
    classMapping: z.record(z.string(), z.enum(PLACE_KINDS).nullable()).optional(),
  }),
  z.strictObject({
    type: z.literal('roads'),
    ...classifiedFileFields,
    class: z.enum(ROAD_CLASSES).default('minor'),
    classMapping: z.record(z.string(), z.enum(ROAD_CLASSES).nullable()).optional(),
    numberField: attributeName.optional(),
    seasonField: attributeName.optional(),
  }),
  z.strictObject({ type: z.literal('trails'), ...namedFileFields }),
  z.strictObject({
    type: z.literal('infrastructure'),
    ...vectorFileFields,
    class: z.enum(INFRASTRUCTURE_CLASSES),
  }),
  z.strictObject({
    type: z.literal('streams'),
    ...classifiedFileFields,
    class: z.enum(STREAM_CLASSES).default('perennial'),
    classMapping: z.record(z.string(), z.enum(STREAM_CLASSES).nullable()).optional(),
  }),
  z.strictObject({ type: z.literal('water'), ...namedFileFields }),
  z.strictObject({
    type: z.literal('landcover'),
    ...vectorFileFields,
    class: z.enum(LANDCOVER_CLASSES).default('forest'),
    classField: attributeName.optional(),
    classMapping: z.record(z.string(), z.enum(LANDCOVER_CLASSES).nullable()).optional(),
  }),
  z.strictObject({ type: z.literal('buildings'), ...vectorFileFields }),
  z
    .strictObject({
      type: z.literal('land'),
      ...classifiedFileFields,
      class: z.enum(LAND_CLASSES).optional(),
      classMapping: z.record(z.string(), z.enum(LAND_CLASSES).nullable()).optional(),
      accessField: attributeName.optional(),
      accessMapping: z.record(z.string(), z.enum(LAND_ACCESS_LEVELS).nullable()).optional(),
    })
    .refine(
      (source) => source.class ?? source.classField,
      'A land source needs class or classField',
    ),
  z.strictObject({ type: z.literal('huntingUnits'), ...namedFileFields, nameField: attributeName }),
  z.strictObject({ type: z.literal('sections'), ...namedFileFields, nameField: attributeName }),
]);

const manifestSchema = z.object({ sources: z.array(sourceSchema).min(1) });

/** A manifest as it is written. docs/map-data.md describes the fields. */
export type Manifest = z.input<typeof manifestSchema>;
export type ManifestSource = z.output<typeof sourceSchema>;

export function parseManifest(text: string): ManifestSource[] {
  const result = manifestSchema.safeParse(JSON.parse(text));
  if (!result.success) throw new Error(`invalid manifest\n${z.prettifyError(result.error)}`);
  return result.data.sources;
}
