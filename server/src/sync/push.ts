import {
  type Change,
  changeSchema,
  formatKey,
  getAttachmentKey,
  getRecordKey,
  isNewerVersion,
  MAX_CLOCK_LEAD_MS,
  type PushResponse,
  type PushResult,
} from '@sidehill/core/sync';
import type { Database } from '@sidehill/db/connection';
import { formatIssues } from '../http/router';
import { lockAccount } from './accountLock';
import { findMissingAttachments } from './missingAttachments';
import { readChanges, writeChanges } from './recordTable';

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

  const results = await database.transaction(async (transaction) => {
    await lockAccount(transaction, userId);
    const stored = await readChanges(
      transaction,
      userId,
      changes.map(({ record }) => record.id),
    );
    const newestByKey = new Map(stored.map((change) => [formatKey(getRecordKey(change)), change]));
    const results = validated.map((item) =>
      'record' in item ? resolveChange(item, newestByKey) : item,
    );
    const winners = changes.filter(
      (change) => newestByKey.get(formatKey(getRecordKey(change))) === change,
    );
    await writeChanges(transaction, userId, winners);
    return results;
  });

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

/** Puts `change` in `newestByKey` if it wins against the version there. */
function resolveChange(change: Change, newestByKey: Map<string, Change>): PushResult {
  const key = formatKey(getRecordKey(change));
  const stored = newestByKey.get(key);
  if (stored === undefined || isNewerVersion(change.record, stored.record)) {
    newestByKey.set(key, change);
    return { status: 'applied' };
  }
  // Both went through `changeSchema`, which fixes the order of the fields.
  const isRetry = JSON.stringify(change.record) === JSON.stringify(stored.record);
  return isRetry ? { status: 'applied' } : { status: 'superseded', stored };
}
