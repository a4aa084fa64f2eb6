import { fetchWeatherSnapshot } from '@sidehill/core/weather';
import { formatRunName } from '@sidehill/db/forecasts/runs';
import { forecastRuns } from '@sidehill/db/schema/forecasts';
import { createFakeClock } from '@sidehill/dev/testing/fakeClock';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { type Fault, type NoaaServer, startNoaaServer } from './__tests__/noaaServer';
import { GFS } from './models/gfs';
import { HRRR } from './models/hrrr';
import type { ForecastModel } from './models/model';
import { updateForecast } from './updateForecast';

const clock = createFakeClock(Date.parse('2027-10-10T17:20:00Z'));
const HRRR_12Z_STEP_PATH = '/hrrr.20271010/conus/hrrr.t12z.wrfsfcf02.grib2';
const HRRR_15Z_STEP_PATH = '/hrrr.20271010/conus/hrrr.t15z.wrfsfcf02.grib2';
/** Loads three steps of each run, for the tests that do not depend on the schedule. */
const SHORT_HRRR: ForecastModel = {
  ...HRRR,
  cycleIntervalsHours: [1],
  listForecastHours: () => [0, 2, 5],
};

let server: TestServer;
let token: string;
let noaa: NoaaServer;

beforeAll(async () => {
  server = await startTestServer({ clock });
  ({ token } = await server.createAccount());
});
beforeEach(async () => {
  noaa = await startNoaaServer();
  await server.database.delete(forecastRuns);
});
afterEach(() => noaa.stop());
afterAll(() => server.stop());

function runUpdate(models: ForecastModel[], timeoutMs = 60_000) {
  return updateForecast({
    database: server.database,
    clock,
    sources: models.map((model) => ({ model, baseUrl: noaa.url })),
    bounds: [-111, 44, -109, 46],
    downloadPolicy: { timeoutMs, retryCount: 3, firstRetryDelayMs: 1 },
  });
}

function fetchSnapshot(position = { lat: 45, lon: -110 }) {
  return fetchWeatherSnapshot(server.createApiClient(token), position);
}

async function listStoredRunNames() {
  return (await server.database.select().from(forecastRuns)).map(formatRunName).sort();
}

describe('choosing runs', () => {
  it('serves seven days of hours from a GFS run that is 11 hours old', async () => {
    noaa.publishRun('gfs', '2027-10-10T06:00Z');
    noaa.publishRun('gfs', '2027-10-10T12:00Z', 120);

    await runUpdate([GFS]);

    const snapshot = await fetchSnapshot();
    expect(snapshot).toMatchObject({ model: 'GFS', issuedAt: '2027-10-10T06:00:00.000Z' });
    expect(snapshot.hourly).toHaveLength(168);
  });

  it('finds a GFS run under the file names of version 17', async () => {
    noaa.publishRun('gfs', '2027-10-10T12:00Z', 0);
    for (const suffix of ['', '.idx']) {
      const oldPath = `/gfs.20271010/12/atmos/gfs.t12z.pgrb2.0p25.f000${suffix}`;
      const newPath = `/gfs.20271010/12/products/atmos/grib2/0p25/gfs.t12z.pres_a.0p25.f000.grib2${suffix}`;
      noaa.files.set(newPath, noaa.files.get(oldPath)!).delete(oldPath);
    }

    const { storedRuns } = await runUpdate([{ ...GFS, listForecastHours: () => [0] }]);

    expect(storedRuns.map(formatRunName)).toEqual(['GFS run 2027-10-10T12:00Z']);
  });

  it('stores the newest 48-hour and the newest 18-hour HRRR run', async () => {
    for (const hour of ['06', '12', '14', '15']) noaa.publishRun('hrrr', `2027-10-10T${hour}:00Z`);
    noaa.publishRun('hrrr', '2027-10-10T16:00Z', 17);

    await runUpdate([HRRR]);

    expect(await listStoredRunNames()).toEqual([
      'HRRR run 2027-10-10T12:00Z',
      'HRRR run 2027-10-10T15:00Z',
    ]);
  });

  it('skips a run that lacks a step before its last', async () => {
    noaa.publishRun('hrrr', '2027-10-10T12:00Z');
    noaa.publishRun('hrrr', '2027-10-10T15:00Z');
    noaa.files.delete(`${HRRR_15Z_STEP_PATH}.idx`);

    await runUpdate([SHORT_HRRR]);

    expect(await listStoredRunNames()).toEqual(['HRRR run 2027-10-10T12:00Z']);
  });

  it('downloads no message when the newest run is stored', async () => {
    noaa.publishRun('hrrr', '2027-10-10T15:00Z');
    await runUpdate([SHORT_HRRR]);
    noaa.requests.length = 0;

    await runUpdate([SHORT_HRRR]);

    expect(noaa.requests.filter(({ range }) => range)).toEqual([]);
  });

  it('prunes the run that a newer one replaces', async () => {
    noaa.publishRun('hrrr', '2027-10-10T12:00Z');
    await runUpdate([SHORT_HRRR]);
    noaa.publishRun('hrrr', '2027-10-10T15:00Z');

    await runUpdate([SHORT_HRRR]);

    expect(await listStoredRunNames()).toEqual(['HRRR run 2027-10-10T15:00Z']);
  });

  it('updates one source when the other has no run', async () => {
    noaa.publishRun('hrrr', '2027-10-10T15:00Z');

    const { storedRuns, errors } = await runUpdate([GFS, SHORT_HRRR]);

    expect(storedRuns).toMatchObject([{ model: 'HRRR' }]);
    expect(errors[0]?.message).toMatch(/^GFS update failed: .* no complete run from the last 36/);
  });
});

describe('downloading', () => {
  beforeEach(() => noaa.publishRun('hrrr', '2027-10-10T12:00Z'));

  it('requests only the byte ranges of the needed messages', async () => {
    const messageLength = noaa.files.get(HRRR_12Z_STEP_PATH)!.length / 3;

    await runUpdate([SHORT_HRRR]);

    const requests = noaa.requests.filter(({ path }) => path === HRRR_12Z_STEP_PATH);
    expect(requests.map(({ range }) => range).sort()).toEqual([
      `bytes=${messageLength}-${2 * messageLength - 1}`,
      `bytes=${2 * messageLength}-`,
    ]);
  });

  it('stores nothing outside the bounds', async () => {
    noaa.publishRun('gfs', '2027-10-10T12:00Z');

    await runUpdate([{ ...GFS, listForecastHours: () => [5] }]);

    await expect(fetchSnapshot({ lat: 46, lon: -111 })).resolves.toMatchObject({ windKph: 18 });
    await expect(fetchSnapshot({ lat: 46, lon: -112 })).rejects.toMatchObject({ status: 404 });
  });

  it.each<Fault>(['serverError', 'connectionReset', 'shortBody', 'ignoreRange'])(
    'retries after the fault %s',
    async (fault) => {
      noaa.injectFault(HRRR_12Z_STEP_PATH, fault, 2);

      expect(await runUpdate([SHORT_HRRR])).toMatchObject({ storedRuns: [{}], errors: [] });
    },
  );

  it('retries a request that times out', async () => {
    noaa.injectFault(HRRR_12Z_STEP_PATH, 'stall', 1);

    expect(await runUpdate([SHORT_HRRR], 2000)).toMatchObject({ storedRuns: [{}], errors: [] });
  });

  it('names the cause when the source refuses connections', async () => {
    await noaa.stop();

    const { errors } = await runUpdate([SHORT_HRRR]);

    expect(errors[0]?.message).toContain('ECONNREFUSED');
  });

  it('refuses a file that holds another step', async () => {
    const otherStep = noaa.files.get(HRRR_12Z_STEP_PATH.replace('f02', 'f03'))!;
    noaa.files.set(HRRR_12Z_STEP_PATH, otherStep);

    const { errors } = await runUpdate([SHORT_HRRR]);

    expect(errors[0]?.message).toContain('is not forecast hour 2 of HRRR run 2027-10-10T12:00Z');
  });
});

describe('switching runs', () => {
  beforeEach(async () => {
    noaa.publishRun('hrrr', '2027-10-10T12:00Z');
    await runUpdate([SHORT_HRRR]);
    noaa.publishRun('hrrr', '2027-10-10T15:00Z');
  });

  const lastStepPath = HRRR_15Z_STEP_PATH.replace('f02', 'f05');

  it('keeps the previous run in service after a failed update', async () => {
    noaa.injectFault(lastStepPath, 'serverError', Infinity);

    const { errors } = await runUpdate([SHORT_HRRR]);

    expect(errors[0]?.message).toContain(`${lastStepPath}: status 503`);
    expect((await fetchSnapshot()).issuedAt).toBe('2027-10-10T12:00:00.000Z');
  });

  it('serves the previous run while the new one is partly stored', async () => {
    noaa.injectFault(lastStepPath, 'stall', Infinity);
    const update = runUpdate([SHORT_HRRR]);
    await vi.waitUntil(() => noaa.requests.some(({ path }) => path === lastStepPath), 60_000);

    const snapshot = await fetchSnapshot();
    await noaa.stop();
    await update;

    expect(snapshot.issuedAt).toBe('2027-10-10T12:00:00.000Z');
  });
});
