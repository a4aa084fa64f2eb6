import { RECORD_TYPES, type RecordType } from '@sidehill/core/records';
import type { Change } from '@sidehill/core/sync';
import type { FakeClock } from '@sidehill/dev/testing/fakeClock';
import {
  buildFavorite,
  buildJpegBytes,
  buildMarker,
  buildShape,
  buildTrack,
  buildTrackPoints,
} from '@sidehill/dev/testing/recordFixtures';
import { createShiftableClock } from '@sidehill/dev/testing/shiftableClock';
import type { TestServer } from '@sidehill/dev/testing/testServer';
import {
  createDevice,
  type Device,
  listServerRecords,
  LOSING_RESPONSES,
  OFFLINE,
  sortById,
} from './device';

export type Fault =
  | { kind: 'none' | 'offline' }
  | { kind: 'lostResponse' | 'delayedRequest'; requestIndex: number }
  | { kind: 'crash'; writeCount: number };

export interface EditStep {
  kind: 'edit';
  deviceIndex: number;
  type: RecordType;
  isDelete: boolean;
  /** The process ends after the row is written and before it is queued. */
  crashesBeforeQueueing: boolean;
}

export type Step =
  | EditStep
  /** All devices sync concurrently, each with the fault at its index. */
  | { kind: 'sync'; faults: Fault[] }
  /** Requests that had timed out reach the server. */
  | { kind: 'deliverDelayedRequests' }
  | { kind: 'changeClock'; deviceIndex: number; shiftMs: number };

const BUILDERS = {
  marker: buildMarker,
  shape: buildShape,
  track: buildTrack,
  favorite: buildFavorite,
};

/** Runs `steps` on devices that edit one record of each type, then lets them sync without faults. */
export async function runSimulation(
  server: TestServer,
  clock: FakeClock,
  { skewsMs, steps, stepDurationMs }: { skewsMs: number[]; steps: Step[]; stepDurationMs: number },
) {
  const { token } = await server.createAccount();
  const recordIds = new Map(RECORD_TYPES.map((type) => [type, crypto.randomUUID()]));
  const lastWrites = new Map<RecordType, Change['record']>();
  const delayedRequests: (() => Promise<unknown>)[] = [];
  // No timer fires, so the steps alone decide when a device syncs.
  const deviceClocks = skewsMs.map(() =>
    createShiftableClock({ ...clock, startTimer: () => () => undefined }),
  );
  deviceClocks.forEach((deviceClock, index) => deviceClock.shiftTime(skewsMs[index]!));
  const devices = deviceClocks.map((deviceClock) => createDevice(server.url, token, deviceClock));

  async function relaunchOffline(device: Device) {
    await device.restart();
    await device.syncThrough(OFFLINE);
  }

  async function runEdit(
    { deviceIndex, type, isDelete, crashesBeforeQueueing }: EditStep,
    name: string,
  ) {
    const device = devices[deviceIndex]!;
    const id = recordIds.get(type)!;
    const photoId = crypto.randomUUID();
    if (type === 'marker') device.storage.photos.set(photoId, buildJpegBytes());
    if (type === 'track') device.storage.trackPoints.set(id, buildTrackPoints(2));
    const deletedAt = isDelete ? new Date(clock.getNowMs()).toISOString() : null;
    const change = { type, record: BUILDERS[type]({ id, name, deletedAt, photoId }) } as Change;

    const { record } = crashesBeforeQueueing
      ? device.writeRecord(change)
      : device.saveRecord(change);
    lastWrites.set(type, record);
    if (crashesBeforeQueueing) await relaunchOffline(device);
  }

  async function syncWithFault(device: Device, fault: Fault) {
    let requestIndex = -1;
    if (fault.kind === 'crash') device.remainingWriteCount = fault.writeCount;
    await device.syncThrough((request, forwardRequest) => {
      requestIndex += 1;
      if (fault.kind === 'offline') return OFFLINE(request, forwardRequest);
      if (!('requestIndex' in fault) || fault.requestIndex !== requestIndex)
        return forwardRequest();
      if (fault.kind === 'lostResponse') return LOSING_RESPONSES(request, forwardRequest);
      delayedRequests.push(() =>
        server.createApiClient(token).sendRequest({ ...request, signal: undefined }),
      );
      return OFFLINE(request, forwardRequest);
    });
    if (fault.kind === 'crash') await relaunchOffline(device);
  }

  function runStep(step: Step, stepIndex: number) {
    switch (step.kind) {
      case 'edit':
        return runEdit(step, `Edit ${stepIndex}`);
      case 'sync':
        return Promise.all(
          devices.map((device, index) => syncWithFault(device, step.faults[index]!)),
        );
      case 'deliverDelayedRequests':
        return Promise.allSettled(delayedRequests.splice(0).map((sendRequest) => sendRequest()));
      case 'changeClock':
        return deviceClocks[step.deviceIndex]!.shiftTime(step.shiftMs);
    }
  }

  const cleanSync: Step = { kind: 'sync', faults: devices.map(() => ({ kind: 'none' })) };
  // The first sync is the one at sign-in. Of the last two, one pushes and the other pulls the rest.
  const allSteps: Step[] = [
    cleanSync,
    ...steps,
    cleanSync,
    { kind: 'deliverDelayedRequests' },
    cleanSync,
  ];
  for (const [stepIndex, step] of allSteps.entries()) {
    clock.advanceTime(stepDurationMs);
    await runStep(step, stepIndex);
  }
  return {
    devices,
    lastWrites: sortById([...lastWrites.values()]),
    serverRecords: await listServerRecords(server.url, token),
  };
}
