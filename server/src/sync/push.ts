import { isDeepStrictEqual } from 'node:util';
import {
  type Change,
  changeSchema,
  formatRecordKey,
  getAttachmentKey,
  isNewerVersion,
  MAX_CLOCK_LEAD_MS,
  type PushResponse,
  type PushResult,
} from '@sidehill/core/sync';
import type { Database } from '@sidehill/db/connection';
import { formatIssues } from '../http/router';
import { findMissingAttachments } from './missingAttachments';
import { upsertChanges } from './upsertChanges';

type Rejection = Extract<PushResult, { status: 'rejected' }>;

/** Applies the valid changes among `candidates` in one transaction, by last-writer-wins. */
export async function applyPush(
  database: Database,
  userId: string,
  candidates: unknown[],
  nowMs: number,
): Promise<Omit<PushResponse, 'serverTime'>> {
  const validated = candidates.map((candidate) => validateChange(candidate, nowMs));
  const changes = validated.filter((item) => 'record' in item);

  const storedChanges = await upsertChanges(database, userId, selectNewestVersions(changes));
  const storedByKey = new Map(storedChanges.map((change) => [formatRecordKey(change), change]));
  const results = validated.map((item) =>
    'record' in item ? createResult(item, storedByKey.get(formatRecordKey(item))!) : item,
  );

  const idsWithAttachment = changes.filter(getAttachmentKey).map(({ record }) => record.id);
  const missingAttachments = await findMissingAttachments(database, userId, idsWithAttachment);
  return { results, missingAttachments };
}

function validateChange(candidate: unknown, nowMs: number): Change | Rejection {
  const { data: change, error } = changeSchema.safeParse(candidate);
  if (error) return { status: 'rejected', code: 'invalid_record', reason: formatIssues(error) };
  if (Date.parse(change.record.updatedAt) > nowMs + MAX_CLOCK_LEAD_MS) {
    const reason = "This device's clock is more than 5 minutes ahead.";
    return { status: 'rejected', code: 'future_timestamp', reason };
  }
  return change;
}

function selectNewestVersions(changes: Change[]): Change[] {
  const newestByKey = new Map<string, Change>();
  for (const change of changes) {
    const key = formatRecordKey(change);
    const newest = newestByKey.get(key);
    if (!newest || isNewerVersion(change.record, newest.record)) newestByKey.set(key, change);
  }
  return [...newestByKey.values()];
}

function createResult(change: Change, stored: Change): PushResult {
  return isDeepStrictEqual(change, stored)
    ? { status: 'applied' }
    : { status: 'superseded', stored };
}
