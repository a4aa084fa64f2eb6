import { isDeepStrictEqual } from 'node:util';
import {
  type Change,
  formatRecordKey,
  getAttachmentKey,
  isNewerVersion,
  type PushResponse,
  type PushResult,
} from '@sidehill/core/sync';
import type { Database } from '@sidehill/db/connection';
import { findMissingAttachments } from './missingAttachments';
import { upsertChanges } from './upsertChanges';
import { validateChange } from './validateChange';

/** Applies the valid changes among `candidates` in one transaction, by last-writer-wins. */
export async function applyPush(
  database: Database,
  userId: string,
  candidates: unknown[],
  nowMs: number,
): Promise<Omit<PushResponse, 'serverTime'>> {
  const validated = candidates.map((candidate) => validateChange(candidate, nowMs));
  const changes = validated.filter((item) => 'record' in item);
  for (const { record } of changes) Object.assign(record, { userId });

  const storedChanges = await upsertChanges(database, userId, selectNewestVersions(changes));
  const storedByKey = new Map(storedChanges.map((change) => [formatRecordKey(change), change]));
  const results = validated.map((item) =>
    'record' in item ? createResult(item, storedByKey.get(formatRecordKey(item))!) : item,
  );

  const idsWithAttachment = changes.filter(getAttachmentKey).map(({ record }) => record.id);
  const missingAttachments = await findMissingAttachments(database, userId, idsWithAttachment);
  return { results, missingAttachments };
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
