import { z } from 'zod';
import type { Clock } from '../clock';
import { MAX_CLOCK_LEAD_MS } from './protocol';
import { readState, writeState } from './state';
import type { SyncStateStorage } from './storage';

const calibrationSchema = z.object({
  /** The server's time minus the device's. */
  offsetMs: z.number(),
  /** How far ahead the corrected time was when it last exceeded `MAX_CLOCK_LEAD_MS`. */
  lastLeadMs: z.number(),
});

/** The device's clock, corrected by the last known offset from the server's. */
export interface ServerClock {
  loadOffset(): Promise<void>;
  getNowMs(): number;
  /** Calls `sendRequest`, and updates the offset from the response. */
  calibrateWith<Response extends { serverTime: string }>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response>;
  /** Returns when an edit was really made, given an `updatedAt` that is in the future. */
  estimateEditTimeMs(updatedAt: string): number;
}

export function createServerClock(clock: Clock, state: SyncStateStorage): ServerClock {
  let calibration = { offsetMs: 0, lastLeadMs: 0 };

  function getNowMs(): number {
    return clock.getNowMs() + calibration.offsetMs;
  }

  async function setOffset(offsetMs: number): Promise<void> {
    const leadMs = calibration.offsetMs - offsetMs;
    if (leadMs === 0) return;
    const lastLeadMs = leadMs > MAX_CLOCK_LEAD_MS ? leadMs : calibration.lastLeadMs;
    calibration = { offsetMs, lastLeadMs };
    await writeState(state, 'clock', calibration);
  }

  return {
    getNowMs,
    async loadOffset() {
      calibration = (await readState(state, 'clock', calibrationSchema)) ?? calibration;
    },
    async calibrateWith(sendRequest) {
      const sentAtMs = clock.getNowMs();
      const response = await sendRequest();
      // The server read its clock at an unknown moment during the request, so the response only
      // bounds the offset. Clamping keeps a slow request from moving a correct offset.
      const serverTimeMs = Date.parse(response.serverTime);
      const minOffsetMs = serverTimeMs - clock.getNowMs();
      const maxOffsetMs = serverTimeMs - sentAtMs;
      await setOffset(Math.min(Math.max(calibration.offsetMs, minOffsetMs), maxOffsetMs));
      return response;
    },
    estimateEditTimeMs: (updatedAt) =>
      Math.min(Date.parse(updatedAt) - calibration.lastLeadMs, getNowMs()),
  };
}
