import type { Database, Queryable } from '@sidehill/db/connection';
import { photos, records } from '@sidehill/db/schema/sync';
import { and, eq, ne, notExists, sum } from 'drizzle-orm';
import { lockAccount } from '../account/accountLock';
import { HttpError } from '../http/errors';

const MAX_ACCOUNT_PHOTO_BYTES = 5_000_000_000;

export async function readPhoto(
  database: Database,
  userId: string,
  id: string,
): Promise<Buffer<ArrayBuffer> | undefined> {
  const [row] = await database
    .select({ jpeg: photos.jpeg })
    .from(photos)
    .where(and(eq(photos.userId, userId), eq(photos.id, id)));
  return row?.jpeg;
}

/** Stores a photo unless `id` exists. Answers 413 if it would exceed the account's quota. */
export async function storePhoto(
  database: Database,
  userId: string,
  id: string,
  jpeg: Buffer<ArrayBuffer>,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockAccount(transaction, userId);
    await transaction
      .insert(photos)
      .values({ userId, id, jpeg, byteCount: jpeg.length })
      .onConflictDoNothing();
    if (await isWithinQuota(transaction, userId)) return;

    await deleteUnusedPhotos(transaction, userId, id);
    if (await isWithinQuota(transaction, userId)) return;
    const message = 'Your account holds its limit of 5 GB of photos. Delete some, then try again.';
    throw new HttpError(413, 'photo_quota_exceeded', message);
  });
}

async function isWithinQuota(transaction: Queryable, userId: string): Promise<boolean> {
  const [total] = await transaction
    .select({ byteCount: sum(photos.byteCount) })
    .from(photos)
    .where(eq(photos.userId, userId));
  return Number(total?.byteCount) <= MAX_ACCOUNT_PHOTO_BYTES;
}

/** A photo outlives its marker until the space is needed, so that a delete can be undone. */
async function deleteUnusedPhotos(
  transaction: Queryable,
  userId: string,
  excludedId: string,
): Promise<void> {
  const referringRecords = transaction
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.attachmentId, photos.id)));
  await transaction
    .delete(photos)
    .where(and(eq(photos.userId, userId), ne(photos.id, excludedId), notExists(referringRecords)));
}
