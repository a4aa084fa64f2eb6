import type { ApiClient } from '@sidehill/core/api';
import {
  fetchWeatherGrid,
  fetchWeatherSnapshot,
  interpolateGridHour,
} from '@sidehill/core/weather';
import { storeForecastRun } from '@sidehill/db/forecasts/runs';
import { generateSteps, storeDemoForecast, toWindComponents } from '@sidehill/dev/demo/forecast';
import { createFakeClock } from '@sidehill/dev/testing/fakeClock';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { replaceForecastRuns, type UniformRun } from '@sidehill/dev/testing/uniformForecast';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

const PRESENT_HOUR = '2027-09-04T18:00:00.000Z';
const clock = createFakeClock(Date.parse('2027-09-04T18:30:00Z'));
const POSITION = { lat: 45, lon: -110 };

let server: TestServer;
let token: string;
let api: ApiClient;

beforeAll(async () => {
  server = await startTestServer({ clock });
  ({ token } = await server.createAccount({ plan: 'pro' }));
  api = server.createApiClient(token);
});
afterAll(() => server.stop());

function createRun(forecastHours: number[], overrides: Partial<UniformRun> = {}): UniformRun {
  const steps = forecastHours.map((forecastHour) => ({ forecastHour, windKph: 10, windDeg: 270 }));
  return { issuedAt: PRESENT_HOUR, steps, ...overrides };
}

function storeRuns(...runs: UniformRun[]) {
  return replaceForecastRuns(server.database, runs);
}

function sendRawRequest(pathAndQuery: string) {
  return fetch(server.url + pathAndQuery, { headers: { Authorization: `Bearer ${token}` } });
}

describe('GET /weather', () => {
  it('interpolates wind in time as components', async () => {
    const steps = [
      { forecastHour: 0, windKph: 20, windDeg: 330 },
      { forecastHour: 1, windKph: 20, windDeg: 30 },
    ];
    await storeRuns({ issuedAt: PRESENT_HOUR, steps });

    expect(await fetchWeatherSnapshot(api, POSITION)).toMatchObject({ windKph: 17.3, windDeg: 0 });
  });

  it('interpolates wind in space as components', async () => {
    const run = { model: 'HRRR', resolutionKm: 3, issuedAt: new Date(PRESENT_HOUR) };
    const steps = generateSteps([-110.5, 44.5, -109.5, 45.5], 1, [0], ({ lon }) =>
      toWindComponents({ windKph: 20, windDeg: lon < -110 ? 330 : 30 }),
    );
    await storeForecastRun(server.database, run, steps);

    const { hourly } = await fetchWeatherSnapshot(api, POSITION);

    expect(hourly[0]).toMatchObject({ windKph: 17.3, windDeg: 0 });
  });

  it('prefers the finer model while it has data', async () => {
    const hrrr = { model: 'HRRR', resolutionKm: 3, issuedAt: '2027-09-04T17:00:00Z' };
    await storeRuns(createRun([0, 1, 2, 3]), createRun([0, 1, 2], hrrr));

    const { hourly } = await fetchWeatherSnapshot(api, POSITION);

    expect(hourly.map(({ model }) => model)).toEqual(['HRRR', 'HRRR', 'GFS', 'GFS']);
  });

  it("uses the coarser model outside the finer model's grid", async () => {
    await storeRuns(
      createRun([0, 1]),
      createRun([0, 1], { model: 'HRRR', resolutionKm: 3, bounds: [-109, 44, -108, 46] }),
    );

    expect((await fetchWeatherSnapshot(api, POSITION)).model).toBe('GFS');
  });

  it('prefers the newer run of a model', async () => {
    await storeRuns(createRun([6, 7], { issuedAt: '2027-09-04T12:00:00Z' }), createRun([0, 1]));

    expect((await fetchWeatherSnapshot(api, POSITION)).issuedAt).toBe(PRESENT_HOUR);
  });

  it('fills a three-hour step and leaves a longer gap empty', async () => {
    await storeRuns(createRun([0, 3, 7]));

    const { hourly } = await fetchWeatherSnapshot(api, POSITION);

    expect(hourly.map(({ t }) => new Date(t).getUTCHours())).toEqual([18, 19, 20, 21, 1]);
  });

  it('answers null for a variable that the run lacks', async () => {
    await storeRuns(createRun([0, 1]));

    expect(await fetchWeatherSnapshot(api, POSITION)).toMatchObject({ tempC: null, gustKph: null });
  });

  it("includes the day's sunrise and sunset", async () => {
    await storeRuns(createRun([0, 1]));

    const snapshot = await (await sendRawRequest('/weather?lat=45.68&lon=-111.04')).json();

    // PyEphem gives 12:48:56 and 01:56:33.
    expect(snapshot.sunrise).toMatch(/^2027-09-04T12:48/);
    expect(snapshot.sunset).toMatch(/^2027-09-05T01:56/);
  });

  it.each([
    ['no run is stored', []],
    ['the run has ended', [createRun([0, 5], { issuedAt: '2027-09-04T12:00:00Z' })]],
    ['the run starts in a later hour', [createRun([1, 2])]],
    ['the position is outside the run', [createRun([0, 1], { bounds: [0, 0, 1, 1] })]],
  ])('answers no_forecast if %s', async (_description, runs) => {
    await storeRuns(...runs);

    await expect(fetchWeatherSnapshot(api, POSITION)).rejects.toMatchObject({
      status: 404,
      code: 'no_forecast',
    });
  });

  it('serves the same run from a second instance', async () => {
    const secondServer = await startTestServer({ clock, databaseUrl: server.databaseUrl });
    onTestFinished(() => secondServer.stop());
    await storeRuns(createRun([0, 1]));

    const snapshot = await fetchWeatherSnapshot(secondServer.createApiClient(token), POSITION);

    expect(snapshot).toEqual(await fetchWeatherSnapshot(api, POSITION));
  });

  it.each(['lat=&lon=-110', 'lat=91&lon=0', 'lat=45'])('refuses the query %s', async (query) => {
    expect((await sendRawRequest(`/weather?${query}`)).status).toBe(400);
  });

  it('requires a session', async () => {
    const result = fetchWeatherSnapshot(server.createApiClient(), POSITION);

    await expect(result).rejects.toMatchObject({ status: 401 });
  });
});

describe('GET /weather/grid', () => {
  beforeAll(async () => {
    await storeRuns();
    await storeDemoForecast(server.database, clock.getNowMs());
  });

  it('agrees with GET /weather in the 168th hour', async () => {
    const expectedHour = (await fetchWeatherSnapshot(api, POSITION)).hourly[167]!;

    const grid = await fetchWeatherGrid(api, [-110.1, 44.95, -109.95, 45.1]);

    const hour = interpolateGridHour(grid, POSITION, Date.parse(expectedHour.t))!;
    expect(hour).toMatchObject({ tempC: expectedHour.tempC, model: 'Synthetic demo data' });
    expect(Math.abs(hour.windDeg - expectedHour.windDeg)).toBeLessThanOrEqual(1);
  });

  it('widens the spacing to keep a large area within 64 nodes', async () => {
    const grid = await fetchWeatherGrid(api, [-110.6, 44.6, -109.4, 45.4]);

    expect(grid).toMatchObject({ spacingDeg: 0.2, columnCount: 7, rowCount: 5 });
  });

  it('compresses the response', async () => {
    const response = await sendRawRequest('/weather/grid?bbox=-110,45,-109.95,45.05');

    expect(response.headers.get('Content-Encoding')).toBe('gzip');
  });

  it('has no values at the nodes outside the run', async () => {
    const grid = await fetchWeatherGrid(api, [-111.3, 45, -111.1, 45.1]);

    const hourStartMs = Date.parse(PRESENT_HOUR);
    expect(interpolateGridHour(grid, { lat: 45, lon: -111.27 }, hourStartMs)).toBeNull();
    expect(interpolateGridHour(grid, { lat: 45, lon: -111.17 }, hourStartMs)).not.toBeNull();
  });

  it('answers no_forecast if every node is outside the run', async () => {
    await expect(fetchWeatherGrid(api, [0, 0, 1, 1])).rejects.toMatchObject({
      code: 'no_forecast',
    });
  });

  it('refuses an area that needs more than 256 nodes', async () => {
    const result = fetchWeatherGrid(api, [-180, -90, 180, 90]);

    await expect(result).rejects.toMatchObject({ status: 400, code: 'area_too_large' });
  });

  it('requires Pro', async () => {
    const freeApi = server.createApiClient((await server.createAccount()).token);

    const result = fetchWeatherGrid(freeApi, [-110, 45, -109.9, 45.1]);

    await expect(result).rejects.toMatchObject({ status: 403 });
  });
});
