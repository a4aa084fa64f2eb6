import { defaultToNull } from '@sidehill/core/fields';
import type { Place } from '@sidehill/core/search';
import { z } from 'zod';
import { addErrorContext } from '../errorContext';
import { readFirstLine, readRows } from './delimitedFile';
import {
  featureIdFieldSchema,
  latitudeFieldSchema,
  longitudeFieldSchema,
  parseRow,
  textFieldSchema,
} from './fields';
import { getGeoNamesKind } from './kinds';

const DIALECT = { delimiter: '\t', quote: false };

/** The files have no header. */
const COLUMN_NAMES = [
  'geonameid',
  'name',
  'asciiname',
  'alternatenames',
  'latitude',
  'longitude',
  'feature_class',
  'feature_code',
  'country_code',
  'cc2',
  'admin1_code',
  'admin2_code',
  'admin3_code',
  'admin4_code',
  'population',
  'elevation',
  'dem',
  'timezone',
  'modification_date',
];

const rowSchema = z.object({
  geonameid: featureIdFieldSchema,
  name: textFieldSchema,
  latitude: latitudeFieldSchema,
  longitude: longitudeFieldSchema,
  feature_class: z.string().default(''),
  feature_code: z.string().default(''),
  country_code: defaultToNull(z.string().regex(/^[A-Z]{2}$/, 'Expected two capital letters')),
  admin1_code: defaultToNull(textFieldSchema),
});

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** Returns whether the file's first row starts as in GeoNames: with an integer and a tab. */
export async function isGeoNamesFile(filePath: string): Promise<boolean> {
  try {
    return /^\d+ *\t/.test(await readFirstLine(filePath));
  } catch (error) {
    throw addErrorContext(filePath, error);
  }
}

/**
 * Streams the places of a GeoNames dump, zipped or not.
 * @throws Error that names the file and the cause.
 */
export async function* readGeoNamesPlaces(filePath: string): AsyncGenerator<Place> {
  try {
    for await (const row of readRows(filePath, DIALECT)) {
      yield toPlace(parseRow(row, COLUMN_NAMES, rowSchema));
    }
  } catch (error) {
    throw addErrorContext(filePath, error);
  }
}

function toPlace(row: z.infer<typeof rowSchema>): Place {
  const countryName = row.country_code && countryNames.of(row.country_code);
  return {
    id: `geonames:${row.geonameid}`,
    name: row.name,
    kind: getGeoNamesKind(row.feature_class, row.feature_code),
    // The dump has only numeric codes for counties, and for states outside the US.
    county: null,
    region: row.country_code === 'US' ? row.admin1_code : (countryName ?? null),
    lat: row.latitude,
    lon: row.longitude,
  };
}
