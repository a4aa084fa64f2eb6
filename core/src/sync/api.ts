import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { type ApiClient, emptyResponseSchema } from '../api';
import type { TrackPoint } from '../records';
import {
  type Change,
  isJpeg,
  type ReceivedPage,
  receivedPageSchema,
  type ReceivedPushResponse,
  receivedPushResponseSchema,
  trackPointsBodySchema,
} from './protocol';

const RECORD_TIMEOUT_MS = 40_000;
const ATTACHMENT_TIMEOUT_MS = 10 * millisecondsInMinute;

/** The signature check keeps a captive portal's page from being stored as a photo. */
const photoResponseSchema = z.custom<ArrayBuffer>((data) =>
  isJpeg(new Uint8Array(data as ArrayBuffer)),
);

export function pushChanges(api: ApiClient, changes: Change[]): Promise<ReceivedPushResponse> {
  return api.sendRequest({
    method: 'POST',
    path: '/sync/push',
    body: { changes },
    responseSchema: receivedPushResponseSchema,
    timeoutMs: RECORD_TIMEOUT_MS,
  });
}

/** Returns the page after `cursor`, or the first page if `cursor` is null. */
export function pullChanges(api: ApiClient, cursor: string | null): Promise<ReceivedPage> {
  return api.sendRequest({
    method: 'GET',
    path: '/sync/pull',
    query: { since: cursor ?? undefined },
    responseSchema: receivedPageSchema,
    timeoutMs: RECORD_TIMEOUT_MS,
  });
}

export async function uploadPhoto(
  api: ApiClient,
  photoId: string,
  bytes: ArrayBuffer,
): Promise<void> {
  await api.sendRequest({
    method: 'PUT',
    path: `/photos/${photoId}`,
    headers: { 'Content-Type': 'image/jpeg' },
    body: bytes,
    responseSchema: emptyResponseSchema,
    timeoutMs: ATTACHMENT_TIMEOUT_MS,
  });
}

export function downloadPhoto(api: ApiClient, photoId: string): Promise<ArrayBuffer> {
  return api.sendRequest({
    method: 'GET',
    path: `/photos/${photoId}`,
    responseType: 'arraybuffer',
    responseSchema: photoResponseSchema,
    timeoutMs: ATTACHMENT_TIMEOUT_MS,
  });
}

export async function uploadTrackPoints(
  api: ApiClient,
  trackId: string,
  points: TrackPoint[],
): Promise<void> {
  await api.sendRequest({
    method: 'PUT',
    path: `/tracks/${trackId}/points`,
    body: { points },
    responseSchema: emptyResponseSchema,
    timeoutMs: ATTACHMENT_TIMEOUT_MS,
  });
}

export async function downloadTrackPoints(api: ApiClient, trackId: string): Promise<TrackPoint[]> {
  const { points } = await api.sendRequest({
    method: 'GET',
    path: `/tracks/${trackId}/points`,
    responseSchema: trackPointsBodySchema,
    timeoutMs: ATTACHMENT_TIMEOUT_MS,
  });
  return points;
}
