import { calculateUpdatedAt } from '../records';
import { pushChanges } from './api';
import { mergeServerChanges } from './conflicts';
import type { SyncContext } from './context';
import { formatKey, formatRecordKey } from './keys';
import { type Change, MAX_PUSH_CHANGE_COUNT } from './protocol';
import { isRecordEntry } from './queue';
import type { LocalRecord, RecordKey } from './storage';
import { enqueueUploads } from './uploads';

/** Far below `MAX_PUSH_BYTES`, so that a request completes on a weak signal. */
const TARGET_BATCH_JSON_LENGTH = 250_000;

interface QueuedChange {
  entry: RecordKey;
  change: Change;
}

/** Pushes each record that is pending at the time of the call. */
export async function pushPendingRecords(context: SyncContext): Promise<void> {
  const entries = context.queue.listPending().filter(isRecordEntry);
  for (let start = 0; start < entries.length; start += MAX_PUSH_CHANGE_COUNT) {
    const restampedEntries = await pushEntries(
      context,
      entries.slice(start, start + MAX_PUSH_CHANGE_COUNT),
    );
    if (restampedEntries.length > 0) await pushEntries(context, restampedEntries);
  }
}

/** Returns the entries whose records got a new `updatedAt` and must be sent again. */
async function pushEntries(context: SyncContext, entries: RecordKey[]): Promise<RecordKey[]> {
  const restampedEntries: RecordKey[] = [];
  for (const batch of splitIntoBatches(await readQueuedChanges(context, entries))) {
    restampedEntries.push(...(await pushBatch(context, batch)));
  }
  return restampedEntries;
}

/** Pairs `entries` with their records, and removes from the queue those that have no row. */
async function readQueuedChanges(
  { queue, records }: SyncContext,
  entries: RecordKey[],
): Promise<QueuedChange[]> {
  const changesByKey = new Map<string, Change>();
  for (const { syncedUpdatedAt, ...change } of await records.readRecords(entries)) {
    changesByKey.set(formatRecordKey(change), change);
  }
  queue.removeEntries(entries.filter((entry) => !changesByKey.has(formatKey(entry))));
  return entries.flatMap((entry) => {
    const change = changesByKey.get(formatKey(entry));
    return change ? [{ entry, change }] : [];
  });
}

/** A record that exceeds the target length by itself gets its own batch. */
function splitIntoBatches(queuedChanges: QueuedChange[]): QueuedChange[][] {
  const batches: QueuedChange[][] = [];
  let batchJsonLength = 0;
  for (const queuedChange of queuedChanges) {
    const jsonLength = JSON.stringify(queuedChange.change).length;
    const batch = batches.at(-1);
    if (batch && batchJsonLength + jsonLength <= TARGET_BATCH_JSON_LENGTH) {
      batch.push(queuedChange);
      batchJsonLength += jsonLength;
    } else {
      batches.push([queuedChange]);
      batchJsonLength = jsonLength;
    }
  }
  return batches;
}

async function pushBatch(context: SyncContext, batch: QueuedChange[]): Promise<RecordKey[]> {
  const { api, queue, records, serverClock } = context;
  const changes = batch.map(({ change }) => change);
  const response = await serverClock.calibrateWith(() => pushChanges(api, changes));

  const acknowledged: { entry: RecordKey; change: Change | null }[] = [];
  const futureEntries: RecordKey[] = [];
  for (const [index, { entry, change }] of batch.entries()) {
    const result = response.results[index];
    if (result === undefined) break;
    if (result.status === 'applied') acknowledged.push({ entry, change });
    else if (result.status === 'superseded') acknowledged.push({ entry, change: result.stored });
    else if (result.code === 'future_timestamp') futureEntries.push(entry);
    else queue.rejectEntry(entry, change.record.name, result.reason);
  }

  // Attachments are queued first, so the queue is never empty while one is unsent.
  await enqueueUploads(context, response.missingAttachments);
  await mergeServerChanges(
    records,
    acknowledged.flatMap(({ change }) => change ?? []),
  );
  queue.removeEntries(acknowledged.map(({ entry }) => entry));
  if (futureEntries.length > 0) await restampRecords(context, futureEntries);
  return futureEntries;
}

/** Uses the time of the edit, not the present, so a restamped edit cannot undo a later one. */
function restampRecords({ records, serverClock }: SyncContext, keys: RecordKey[]): Promise<void> {
  function isUnsyncedAndFuture({ record, syncedUpdatedAt }: LocalRecord): boolean {
    return (
      record.updatedAt !== syncedUpdatedAt && Date.parse(record.updatedAt) > serverClock.getNowMs()
    );
  }

  function restampRow<Row extends LocalRecord>(row: Row): Row {
    const editTimeMs = serverClock.estimateEditTimeMs(row.record.updatedAt);
    const updatedAt = calculateUpdatedAt(editTimeMs, row.syncedUpdatedAt ?? undefined);
    return { ...row, record: { ...row.record, updatedAt } };
  }

  return records.updateRecords(keys, (rows) => rows.filter(isUnsyncedAndFuture).map(restampRow));
}
