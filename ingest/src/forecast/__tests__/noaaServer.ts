/** A local HTTP server with the directory layout, cycles and steps that NOAA publishes. */
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createMessages, createWindFields, TEST_MODELS } from './gribFixtures';

type ModelKey = keyof typeof TEST_MODELS;
export type Fault = 'serverError' | 'connectionReset' | 'stall' | 'shortBody' | 'ignoreRange';

export interface NoaaServer {
  url: string;
  files: Map<string, Buffer>;
  requests: { path: string; range?: string }[];
  /** Publishes the run's files up to `lastForecastHour`, by default all of them. */
  publishRun(model: ModelKey, issuedAt: string, lastForecastHour?: number): void;
  /** Makes the next `requestCount` requests for `path` fail. */
  injectFault(path: string, fault: Fault, requestCount: number): void;
  stop(): Promise<void>;
}

export async function startNoaaServer(): Promise<NoaaServer> {
  const files = new Map<string, Buffer>();
  const faults = new Map<string, { fault: Fault; requestCount: number }>();
  const requests: NoaaServer['requests'] = [];

  function handleRequest(request: IncomingMessage, response: ServerResponse): unknown {
    const path = request.url!;
    const { range } = request.headers;
    requests.push({ path, range });
    const file = files.get(path);
    const injection = faults.get(path);
    const fault = injection && injection.requestCount-- > 0 ? injection.fault : null;

    if (fault === 'stall') return undefined;
    if (fault === 'connectionReset') return response.destroy();
    if (fault === 'serverError') return response.writeHead(503).end();
    if (!file) return response.writeHead(404).end();
    if (!range || fault === 'ignoreRange') return response.end(file);
    const [firstByte, lastByte] = range.replace('bytes=', '').split('-');
    const body = file.subarray(Number(firstByte), lastByte ? Number(lastByte) + 1 : undefined);
    return response.writeHead(206).end(fault === 'shortBody' ? body.subarray(0, -10) : body);
  }

  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    files,
    requests,
    publishRun(model, issuedAt, lastForecastHour = Infinity) {
      for (const forecastHour of listPublishedHours(model, issuedAt)) {
        if (forecastHour > lastForecastHour) break;
        const path = getPublishedPath(model, issuedAt, forecastHour);
        const { file, index } = createStepFiles(model, issuedAt, forecastHour);
        files.set(path, file).set(`${path}.idx`, index);
      }
    },
    injectFault: (path, fault, requestCount) => faults.set(path, { fault, requestCount }),
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

function listPublishedHours(model: ModelKey, issuedAt: string): number[] {
  const hours = Array.from({ length: 385 }, (_, hour) => hour);
  if (model === 'gfs') return hours.filter((hour) => hour <= 120 || hour % 3 === 0);
  return hours.slice(0, ['00', '06', '12', '18'].includes(issuedAt.slice(11, 13)) ? 49 : 19);
}

function getPublishedPath(model: ModelKey, issuedAt: string, forecastHour: number): string {
  const [year, month, day, cycle] = issuedAt.split(/\D/);
  const step = String(forecastHour);
  return model === 'gfs'
    ? `/gfs.${year}${month}${day}/${cycle}/atmos/gfs.t${cycle}z.pgrb2.0p25.f${step.padStart(3, '0')}`
    : `/hrrr.${year}${month}${day}/conus/hrrr.t${cycle}z.wrfsfcf${step.padStart(2, '0')}.grib2`;
}

/** Each file holds three messages of equal length: visibility, which is not needed, and the wind. */
function createStepFiles(model: ModelKey, issuedAt: string, forecastHour: number) {
  const fields = { 'VIS:surface': 20_000, ...createWindFields(5, 0) };
  const messages = createMessages({ ...TEST_MODELS[model], issuedAt, forecastHour }, fields);
  const cycle = issuedAt.slice(0, 13).replace(/\D/g, '');
  const time = forecastHour === 0 ? 'anl' : `${forecastHour} hour fcst`;
  const records = Object.keys(fields).map(
    (name, index) => `${index + 1}:${index * messages[0]!.length}:d=${cycle}:${name}:${time}:\n`,
  );
  return { file: Buffer.concat(messages), index: Buffer.from(records.join('')) };
}
