import { expect, it } from 'vitest';
import { parseIndexFile } from './indexFile';

const INDEX_TEXT = `593:421488399:d=2026110300:PRATE:surface:9 hour fcst:
595:422768852:d=2026110300:PRATE:surface:6-9 hour ave fcst:
`;

it('selects the instantaneous message and not the average of the same parameter', () => {
  expect(parseIndexFile(INDEX_TEXT)).toMatchObject([{ firstByte: 421488399, lastByte: 422768851 }]);
});

it('selects every variable of an HRRR index', () => {
  const fieldNames = [
    'var discipline=0 center=7 local_table=1 parmcat=16 parm=201:entire atmosphere',
    'GUST:surface',
    'MSLMA:mean sea level',
    'UGRD:80 m above ground',
    'TMP:2 m above ground',
    'RH:2 m above ground',
    'UGRD:10 m above ground',
    'VGRD:10 m above ground',
    'PRATE:surface',
    'CSNOW:surface',
    'TCDC:boundary layer cloud layer',
    'TCDC:entire atmosphere',
  ];
  const text = fieldNames
    .map((name, index) => `${index + 1}:${index * 100}:d=2024101214:${name}:10 hour fcst:`)
    .join('\n');

  expect(parseIndexFile(text).map(({ parameter }) => parameter.variable)).toEqual([
    'gustKph',
    'pressureMb',
    'tempC',
    'humidity',
    'windEastKph',
    'windNorthKph',
    'precipitationMmPerHour',
    'snowFraction',
    'cloudCover',
  ]);
});

it('reads a file with a byte-order mark and CRLF line ends', () => {
  const text = `\uFEFF${INDEX_TEXT.replaceAll('\n', '\r\n')}`;

  expect(parseIndexFile(text)).toEqual(parseIndexFile(INDEX_TEXT));
});

it('refuses text that is not an index', () => {
  expect(() => parseIndexFile('<html>Over rate limit</html>')).toThrow('not in the .idx format');
});
