import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fetchWeatherSnapshot } from '@sidehill/core/weather';
import { forecastRuns } from '@sidehill/db/schema/forecasts';
import { createFakeClock } from '@sidehill/dev/testing/fakeClock';
import { encodeGeographicGrid } from '@sidehill/dev/testing/gribEncoder';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createMessages, createWindFields, TEST_MODELS } from './__tests__/gribFixtures';
import { importForecastFiles } from './importForecast';

const ISSUED_AT = '2027-10-10T12:00Z';
const GFS_STEP = { ...TEST_MODELS.gfs, issuedAt: ISSUED_AT };
const HRRR_STEP = { ...TEST_MODELS.hrrr, issuedAt: ISSUED_AT };
const WEST_WIND = createWindFields(5, 0);

let server: TestServer;
let token: string;
let directory: string;

beforeAll(async () => {
  server = await startTestServer({ clock: createFakeClock(Date.parse(ISSUED_AT)) });
  ({ token } = await server.createAccount());
  directory = await mkdtemp(path.join(tmpdir(), 'sidehill-forecast-'));
});
beforeEach(async () => {
  await server.database.delete(forecastRuns);
});
afterAll(() => Promise.all([server.stop(), rm(directory, { recursive: true })]));

/** Writes each list of messages to `file<index>.grib2` and imports the files together. */
async function importFiles(...files: Buffer[][]) {
  const filePaths = files.map((_, index) => path.join(directory, `file${index}.grib2`));
  await Promise.all(files.map((messages, index) => writeFile(filePaths[index]!, messages)));
  return importForecastFiles(server.database, filePaths);
}

function fetchSnapshot(position = { lat: 45, lon: -110 }) {
  return fetchWeatherSnapshot(server.createApiClient(token), position);
}

describe('values', () => {
  it('converts each parameter from its GRIB unit', async () => {
    await importFiles(
      createMessages(GFS_STEP, {
        ...WEST_WIND,
        'GUST:surface': 10,
        'TMP:2 m above ground': 268.15,
        'RH:2 m above ground': 80,
        'PRMSL:mean sea level': 101_320,
        'PRATE:surface': 0.0005,
        'CSNOW:surface': 1,
        'TCDC:entire atmosphere': 95,
      }),
    );

    expect(await fetchSnapshot()).toMatchObject({
      windKph: 18,
      windDeg: 270,
      gustKph: 36,
      tempC: -5,
      humidity: 80,
      pressureMb: 1013.2,
      precipitationMmPerHour: 1.8,
      isSnow: true,
      cloudCover: 95,
    });
  });

  it('rotates grid-relative HRRR wind to true north', async () => {
    await importFiles(createMessages(HRRR_STEP, WEST_WIND));

    // The meridian convergence is sin(38.5°) × (-110° + 97.5°) = -7.8°.
    expect(await fetchSnapshot()).toMatchObject({ model: 'HRRR', windKph: 18, windDeg: 262 });
  });

  it('has no HRRR forecast at the south pole, where its projection is undefined', async () => {
    await importFiles(createMessages(HRRR_STEP, WEST_WIND));

    await expect(fetchSnapshot({ lat: -90, lon: 0 })).rejects.toMatchObject({ status: 404 });
  });

  it.each([179.5, -179.5, 180])('interpolates a global grid at longitude %d', async (lon) => {
    const grid = encodeGeographicGrid({
      west: 0,
      north: 1,
      spacingDeg: 1,
      columnCount: 360,
      rowCount: 3,
    });
    const getEastLongitudeAsKelvin = (nodeIndex: number) => 273.15 + (nodeIndex % 360);
    const fields = { ...WEST_WIND, 'TMP:2 m above ground': getEastLongitudeAsKelvin };

    await importFiles(createMessages({ ...GFS_STEP, grid }, fields));

    expect((await fetchSnapshot({ lat: 0, lon })).tempC).toBe((lon + 360) % 360);
  });

  it('combines the messages of one step from several files', async () => {
    await importFiles(
      createMessages(GFS_STEP, WEST_WIND),
      createMessages(GFS_STEP, { 'RH:2 m above ground': 40 }),
    );

    expect(await fetchSnapshot()).toMatchObject({ windKph: 18, humidity: 40 });
  });

  it('replaces a run that is imported again', async () => {
    await importFiles(createMessages(GFS_STEP, WEST_WIND));

    await importFiles(createMessages(GFS_STEP, createWindFields(0, 5)));

    expect((await fetchSnapshot()).windDeg).toBe(180);
  });
});

describe('refusals', () => {
  const validFile = Buffer.concat(createMessages(GFS_STEP, WEST_WIND));

  it.each([
    ['a truncated file', [validFile.subarray(0, -100)], /truncated after \d+ of \d+ bytes/],
    ['a corrupt end section', [validFile.subarray(0, -4), Buffer.from('0000')], /corrupt/],
    ['an empty file', [], /holds no supported weather parameter/],
    ['an HTML page', [Buffer.from('<html>Not Found</html>')], /not a GRIB2 message/],
    ['GRIB edition 1', [Buffer.from('GRIB\0\0\0\x01________')], /GRIB edition 1/],
    [
      'CCSDS packing',
      createMessages({ ...GFS_STEP, packingTemplate: 42 }, WEST_WIND),
      /CCSDS packing \(template 5\.42\) is not supported/,
    ],
    [
      'another model',
      createMessages({ ...GFS_STEP, processId: 84 }, WEST_WIND),
      /generating process 84 is not GFS or HRRR/,
    ],
    [
      'a corrupt forecast hour',
      createMessages({ ...GFS_STEP, forecastHour: 2e9 }, WEST_WIND),
      /the forecast hour is 2000000000/,
    ],
    ['a step without wind', createMessages(GFS_STEP, { 'GUST:surface': 3 }), /lacks the 10 m wind/],
  ])('names the file and the cause for %s', async (_description, messages, expectedCause) => {
    const result = importFiles(messages);

    await expect(result).rejects.toThrow('file0.grib2');
    await expect(result).rejects.toThrow(expectedCause);
  });

  it('refuses a run whose steps are on different grids', async () => {
    const otherStep = { ...GFS_STEP, grid: HRRR_STEP.grid, forecastHour: 1 };

    const result = importFiles(
      createMessages(GFS_STEP, WEST_WIND),
      createMessages(otherStep, WEST_WIND),
    );

    await expect(result).rejects.toThrow('forecast hour 1 is not on the grid of the earlier hours');
  });

  it('stores no run if a later one is refused', async () => {
    const result = importFiles(
      createMessages(GFS_STEP, WEST_WIND),
      createMessages(HRRR_STEP, { 'GUST:surface': 3 }),
    );

    await expect(result).rejects.toThrow('file1.grib2');
    expect(await server.database.$count(forecastRuns)).toBe(0);
  });
});
