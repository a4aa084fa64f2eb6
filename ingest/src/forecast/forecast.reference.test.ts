import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { calculateTurnDeg, type Position, toDegrees, toRadians } from '@sidehill/core/geodesy';
import { weatherSnapshotSchema } from '@sidehill/core/weather';
import { createGridLocator } from '@sidehill/db/forecasts/modelGrid';
import { findExecutable } from '@sidehill/dev/testing/executables';
import { createFakeClock } from '@sidehill/dev/testing/fakeClock';
import { getReferencePath, hasReferenceData } from '@sidehill/dev/testing/referenceData';
import { startTestServer } from '@sidehill/dev/testing/testServer';
import { describe, expect, it, onTestFinished } from 'vitest';
import { type DecodedMessages, decodeMessages, type GribMessage } from './grib/decodeMessages';
import { readFileRange, scanGribFile } from './grib/gribFile';
import { parseIndexFile } from './grib/indexFile';
import { importForecastFiles } from './importForecast';

const IDAHO_FILES = ['15', '16', '17'].map((cycle) => `hrrr_idaho_20180722_${cycle}z_f01`);
const IDAHO = { lat: 43.07, lon: -116.75 };
const MONTANA = { lat: 45, lon: -110 };
const CALIFORNIA = { lat: 37.9, lon: -122.6 };

/** The nearest-node values of `grib_get` (ecCodes 2.28), in GRIB units. */
const ECCODES_VALUES: [string, Position, Record<string, number>][] = [
  ['gfs_0p25_20210604_12z_f000_wind', MONTANA, { UGRD: -0.656, VGRD: 0.775 }],
  ['gfs_0p25_20210604_12z_f003_wind', MONTANA, { UGRD: 1.265, VGRD: 1.952 }],
  ['gfs_0p25_20260911_00z_f006_prmsl_2t_2r', MONTANA, { PRMSL: 101427.9, TMP: 278.498, RH: 48.3 }],
  [
    'gfs_0p25_20260814_06z_f000_crop',
    { lat: 30, lon: 120 },
    { GUST: 0.402, UGRD: -0.312, TMP: 302.801 },
  ],
  [
    'hrrr_idaho_20180722_15z_f01',
    IDAHO,
    { UGRD: -2.088, VGRD: -1.273, GUST: 2.864, TMP: 292.628, RH: 18.3 },
  ],
  ['hrrr_idaho_20180722_16z_f01', IDAHO, { UGRD: -1.907, VGRD: -0.917 }],
  ['hrrr_idaho_20180722_17z_f01', IDAHO, { UGRD: -0.752, VGRD: -2.503 }],
  [
    'hrrr_california_20260914_03z_f00',
    CALIFORNIA,
    { UGRD: 1.88, VGRD: -4.453, GUST: 6.558, MSLMA: 101416 },
  ],
  ['hrrr_california_20260914_03z_f01', CALIFORNIA, { UGRD: 0.826, VGRD: -4.289 }],
  ['hrrr_california_20260914_03z_f02', CALIFORNIA, { UGRD: -0.401, VGRD: -4.72 }],
];

function getGribPath(name: string) {
  return getReferencePath(`geodata/weather/${name}.grib2`);
}

function readNearestValues({ grid, bands }: DecodedMessages, position: Position) {
  const { column, row } = createGridLocator(grid)(position);
  return bands.map((band) => band[Math.round(row) * grid.columnCount + Math.round(column)]!);
}

/** Imports the files, and returns a function that calls `GET /weather` at the time `now`. */
async function serveFiles(names: string[], now: string) {
  const server = await startTestServer({ clock: createFakeClock(Date.parse(now)) });
  onTestFinished(() => server.stop());
  await importForecastFiles(server.database, names.map(getGribPath));
  const api = server.createApiClient((await server.createAccount()).token);
  return ({ lat, lon }: Position) =>
    api.sendRequest({
      method: 'GET',
      path: '/weather',
      query: { lat, lon },
      responseSchema: weatherSnapshotSchema,
    });
}

/** Returns the position and value of every node, as ecCodes decodes them. */
function readEccodesNodes(name: string, shortName: string) {
  const commandArguments = ['-L', '%.6f %.6f', '-w', `shortName=${shortName}`, getGribPath(name)];
  const lines = execFileSync('grib_get_data', commandArguments).toString().trim().split('\n');
  return lines.slice(1).map((line) => {
    const [lat, eastLon, value] = line.trim().split(/\s+/).map(Number);
    return { lat: lat!, lon: eastLon! - 360, value: value! };
  });
}

describe.skipIf(!hasReferenceData)('real model files', () => {
  it.each(ECCODES_VALUES)('decodes %s as ecCodes does', async (name, position, expectedValues) => {
    const locations = await scanGribFile(getGribPath(name));
    const messages = await Promise.all(
      locations.map(async ({ header, filePath, offset, length }) => ({
        header,
        bytes: await readFileRange(filePath, offset, length),
      })),
    );

    const values = readNearestValues(await decodeMessages(messages), position);

    const abbreviations = locations.map(({ header }) => header.parameter.indexName.split(':')[0]);
    for (const [abbreviation, expectedValue] of Object.entries(expectedValues)) {
      const value = values[abbreviations.indexOf(abbreviation)];
      expect(value).toBeCloseTo(Math.fround(expectedValue), 3);
    }
  });

  it('decodes complex packing on the full HRRR grid as ecCodes does', async () => {
    // The file holds surface temperature, which the scanner skips.
    const bytes = await readFile(getGribPath('hrrr_conus_06z_f01_temperature'));

    const decoded = await decodeMessages([{ bytes, header: { isProjected: true } } as GribMessage]);

    expect(readNearestValues(decoded, MONTANA)[0]).toBeCloseTo(283.05, 3);
  });

  it('refuses the ECMWF file by the name of its packing', async () => {
    await expect(scanGribFile(getGribPath('ecmwf_0p25_10u'))).rejects.toThrow(
      /ecmwf_0p25_10u\.grib2.*CCSDS packing/,
    );
  });

  it('finds each of the nine variables once in a GFS index', async () => {
    const indexPath = getReferencePath('geodata/weather/gfs_20261103T00Z_f009.idx');

    const ranges = parseIndexFile(await readFile(indexPath, 'utf8'));

    expect(ranges.map(({ parameter, firstByte }) => [parameter.variable, firstByte])).toEqual([
      ['pressureMb', 0],
      ['gustKph', 6366426],
      ['tempC', 412356289],
      ['humidity', 415353666],
      ['windEastKph', 418416676],
      ['windNorthKph', 419381386],
      ['precipitationMmPerHour', 421488399],
      ['snowFraction', 424913583],
      ['cloudCover', 441750744],
    ]);
  });

  it('interpolates GFS wind components between steps three hours apart', async () => {
    const names = ['f000', 'f003'].map((step) => `gfs_0p25_20210604_12z_${step}_wind`);
    const fetchSnapshot = await serveFiles(names, '2021-06-04T13:30Z');

    const snapshot = await fetchSnapshot(MONTANA);

    // The mean of the two steps is u = 0.3045 m/s and v = 1.3635 m/s: 5.03 km/h from 192.6°.
    expect(snapshot.windKph).toBeCloseTo(5.03, 0);
    expect(Math.abs(snapshot.windDeg - 192.6)).toBeLessThan(1);
  });

  it.skipIf(!findExecutable('grib_get_data'))(
    'serves the Idaho HRRR wind with its speed and true direction',
    async () => {
      const fetchSnapshot = await serveFiles(IDAHO_FILES, '2018-07-22T16:00Z');

      for (const [hourIndex, name] of IDAHO_FILES.entries()) {
        const uNodes = readEccodesNodes(name, '10u');
        const vNodes = readEccodesNodes(name, '10v');
        // Nodes in the south, centre and north of the 41 × 78 grid.
        for (const nodeIndex of [215, 1695, 3025]) {
          const { value: uMps, ...position } = uNodes[nodeIndex]!;
          const vMps = vNodes[nodeIndex]!.value;
          // The meridian convergence of the Lambert projection, about -12° here.
          const rotationDeg = Math.sin(toRadians(38.5)) * (position.lon + 97.5);
          const expectedDeg = toDegrees(Math.atan2(-uMps, -vMps)) + rotationDeg;

          const hour = (await fetchSnapshot(position)).hourly[hourIndex]!;

          expect(Math.abs(hour.windKph - Math.hypot(uMps, vMps) * 3.6)).toBeLessThan(0.1);
          expect(Math.abs(calculateTurnDeg(hour.windDeg, expectedDeg))).toBeLessThan(1);
        }
      }
    },
  );
});
