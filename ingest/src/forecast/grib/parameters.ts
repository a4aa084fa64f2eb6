import { KPH_PER_MPS } from '@sidehill/core/units';
import type { WeatherVariable } from '@sidehill/core/weather';
import { secondsInHour } from 'date-fns/constants';

export interface GribParameter {
  variable: WeatherVariable;
  /** The abbreviation and level in an `.idx` file. */
  indexName: string;
  /** `discipline.category.number` (code table 4.2) `@` `surface type:level` (code table 4.5). */
  code: string;
  /** The variable's value is the GRIB value times `scale` plus `offset`. */
  scale?: number;
  offset?: number;
}

export const GRIB_PARAMETERS: GribParameter[] = [
  {
    variable: 'windEastKph',
    indexName: 'UGRD:10 m above ground',
    code: '0.2.2@103:10',
    scale: KPH_PER_MPS,
  },
  {
    variable: 'windNorthKph',
    indexName: 'VGRD:10 m above ground',
    code: '0.2.3@103:10',
    scale: KPH_PER_MPS,
  },
  { variable: 'gustKph', indexName: 'GUST:surface', code: '0.2.22@1:0', scale: KPH_PER_MPS },
  { variable: 'tempC', indexName: 'TMP:2 m above ground', code: '0.0.0@103:2', offset: -273.15 },
  { variable: 'humidity', indexName: 'RH:2 m above ground', code: '0.1.1@103:2' },
  // GFS publishes PRMSL, and HRRR publishes MSLMA.
  { variable: 'pressureMb', indexName: 'PRMSL:mean sea level', code: '0.3.1@101:0', scale: 0.01 },
  { variable: 'pressureMb', indexName: 'MSLMA:mean sea level', code: '0.3.198@101:0', scale: 0.01 },
  {
    variable: 'precipitationMmPerHour',
    indexName: 'PRATE:surface',
    code: '0.1.7@1:0',
    scale: secondsInHour,
  },
  // NCEP's local number, and the WMO number that some tools rewrite it to.
  { variable: 'snowFraction', indexName: 'CSNOW:surface', code: '0.1.195@1:0' },
  { variable: 'snowFraction', indexName: 'CSNOW:surface', code: '0.1.36@1:0' },
  { variable: 'cloudCover', indexName: 'TCDC:entire atmosphere', code: '0.6.1@10:0' },
];

export function includesWind(parameters: GribParameter[]): boolean {
  const variables = parameters.map(({ variable }) => variable);
  return variables.includes('windEastKph') && variables.includes('windNorthKph');
}
