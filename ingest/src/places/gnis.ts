import { decimalTextSchema } from '@sidehill/core/decimalText';
import { defaultToNull } from '@sidehill/core/fields';
import type { Position } from '@sidehill/core/geodesy';
import { z } from 'zod';
import { addErrorContext } from '../errorContext';
import { readFirstLine, readRows, type Row } from './delimitedFile';
import {
  featureIdFieldSchema,
  latitudeFieldSchema,
  longitudeFieldSchema,
  parseRow,
  textFieldSchema,
} from './fields';

/** A named feature. The position of a stream or a valley is its mouth. */
export interface GnisFeature extends Position {
  featureId: number;
  name: string;
  /** For example `Summit`, `Stream` or `Populated Place`. */
  featureClass: string;
  county: string | null;
  /** A name in the current layout, and a postal code in the layout used until 2021. */
  state: string | null;
  /** Absent from the current layout. */
  elevationM: number | null;
}

const REQUIRED_COLUMNS = [
  'feature_id',
  'feature_name',
  'feature_class',
  'prim_lat_dec',
  'prim_long_dec',
];

const rowSchema = z.object({
  feature_id: featureIdFieldSchema,
  feature_name: textFieldSchema,
  feature_class: textFieldSchema,
  county_name: defaultToNull(textFieldSchema),
  state_name: defaultToNull(textFieldSchema),
  state_alpha: defaultToNull(textFieldSchema),
  // GNIS writes an unknown position as 0, 0 or leaves it empty.
  prim_lat_dec: latitudeFieldSchema.default(0),
  prim_long_dec: longitudeFieldSchema.default(0),
  elev_in_m: defaultToNull(decimalTextSchema),
});

/**
 * Streams the features that have a position from a GNIS file in either layout, zipped or not.
 * @throws Error that names the file and the cause.
 */
export async function* readGnisFeatures(filePath: string): AsyncGenerator<GnisFeature> {
  let columnNames: string[] | undefined;
  try {
    // USGS publishes "|", and a spreadsheet saves one of the others.
    const delimiter = /[|\t;,]/.exec(await readFirstLine(filePath))?.[0];
    for await (const row of readRows(filePath, { delimiter })) {
      if (columnNames) {
        const feature = toFeature(parseRow(row, columnNames, rowSchema));
        if (feature.lat !== 0 && feature.lon !== 0) yield feature;
      } else {
        columnNames = parseHeader(row);
      }
    }
  } catch (error) {
    throw addErrorContext(filePath, error);
  }
}

function parseHeader({ fields, lineNumber }: Row): string[] {
  const columnNames = fields.map((field) => field.toLowerCase());
  const missingNames = REQUIRED_COLUMNS.filter((name) => !columnNames.includes(name));
  if (missingNames.length > 0) {
    throw new Error(`line ${lineNumber} is not a GNIS header: it lacks ${missingNames.join(', ')}`);
  }
  return columnNames;
}

function toFeature(row: z.infer<typeof rowSchema>): GnisFeature {
  return {
    featureId: row.feature_id,
    name: row.feature_name,
    featureClass: row.feature_class,
    county: row.county_name,
    state: row.state_name ?? row.state_alpha,
    lat: row.prim_lat_dec,
    lon: row.prim_long_dec,
    elevationM: row.elev_in_m,
  };
}
