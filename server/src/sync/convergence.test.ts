import { RECORD_TYPES } from '@sidehill/core/records';
import fc from 'fast-check';
import { expect } from 'vitest';
import type { Device } from './__tests__/device';
import { it } from './__tests__/fixtures';
import { type Fault, runSimulation, type Step } from './__tests__/simulation';

const DAY_MS = 86_400_000;
const PARAMETERS = { seed: 4, numRuns: 25 };

const deviceIndex = fc.nat(2);
const skewMs = fc.oneof(
  fc.constantFrom(-DAY_MS, -120_000, 0, 120_000, DAY_MS),
  fc.integer({ min: -DAY_MS, max: DAY_MS }),
);
const skewsMs = fc.tuple(skewMs, skewMs, skewMs);

const fault: fc.Arbitrary<Fault> = fc.oneof(
  fc.record({ kind: fc.constantFrom('none', 'offline') }),
  fc.record({ kind: fc.constantFrom('lostResponse', 'delayedRequest'), requestIndex: fc.nat(2) }),
  fc.record({ kind: fc.constant('crash'), writeCount: fc.nat(5) }),
);

const step: fc.Arbitrary<Step> = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constant('edit'),
      deviceIndex,
      type: fc.constantFrom(...RECORD_TYPES),
      isDelete: fc.boolean(),
      crashesBeforeQueueing: fc.boolean(),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ kind: fc.constant('sync'), faults: fc.tuple(fault, fault, fault) }),
  },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('deliverDelayedRequests') }) },
);

const clockChange: fc.Arbitrary<Step> = fc.record({
  kind: fc.constant('changeClock'),
  deviceIndex,
  shiftMs: skewMs,
});

async function expectFullySynced(device: Device, expectedRecords: unknown[]) {
  expect(device.getStatus()).toMatchObject({ pendingCount: 0, rejectedChanges: [], failure: null });
  expect(device.listRecords()).toEqual(expectedRecords);
  for (const key of await device.storage.records.listReferencedAttachments()) {
    expect(await device.storage.attachments.hasAttachment(key)).toBe(true);
  }
}

it('ends with the last write of every record on three skewed, failing devices', async ({
  server,
  clock,
}) => {
  const scenario = fc.record({
    skewsMs,
    steps: fc.array(step, { minLength: 15, maxLength: 40 }),
    stepDurationMs: fc.constant(1000),
  });

  await fc.assert(
    fc.asyncProperty(scenario, async (options) => {
      const { devices, lastWrites, serverRecords } = await runSimulation(server, clock, options);

      expect(serverRecords).toEqual(lastWrites);
      for (const device of devices) await expectFullySynced(device, lastWrites);
    }),
    PARAMETERS,
  );
});

it('converges when edits tie and clocks change between syncs', async ({ server, clock }) => {
  const scenario = fc.record({
    skewsMs,
    steps: fc.array(fc.oneof({ weight: 5, arbitrary: step }, clockChange), {
      minLength: 15,
      maxLength: 40,
    }),
    stepDurationMs: fc.constantFrom(0, 1000),
  });

  await fc.assert(
    fc.asyncProperty(scenario, async (options) => {
      const { devices, serverRecords } = await runSimulation(server, clock, options);

      for (const device of devices) await expectFullySynced(device, serverRecords);
    }),
    PARAMETERS,
  );
});
