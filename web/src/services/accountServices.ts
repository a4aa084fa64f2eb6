import { type Billing, deleteAccount, type Session, signOut } from '@sidehill/core/account';
import { type ApiClient, createApiClient } from '@sidehill/core/api';
import type { Clock } from '@sidehill/core/clock';
import { createPlaceSearch, type PlaceSearch } from '@sidehill/core/search';
import {
  type AttachmentStorage,
  countUnsyncedChanges,
  createSyncClient,
  type SyncClient,
} from '@sidehill/core/sync';
import { createWeatherService, type WeatherService } from '@sidehill/core/weather';
import { type AccountDatabase, openAccountDatabase } from '../storage/accountDatabase';
import { createAttachmentStorage } from '../storage/attachmentStorage';
import { createRecordCache, type RecordCache } from '../storage/recordCache';
import { createRecordStorage } from '../storage/recordStorage';
import { createSyncStateStorage } from '../storage/syncStateStorage';
import { createWeatherStorage } from '../storage/weatherStorage';
import { createProfileService, type ProfileService } from './profile';
import { createRecordSaver, type SaveRecords } from './records';
import { startRefreshTriggers } from './refreshTriggers';
import type { SessionService } from './session';
import { createUndoHistory, type UndoHistory } from './undoHistory';
import { createWorkspaceService, type WorkspaceService } from './workspace';

/** The services of one account. Their API client never carries another account's token. */
export interface AccountServices {
  userId: string;
  database: AccountDatabase;
  attachments: AttachmentStorage;
  recordCache: RecordCache;
  saveRecords: SaveRecords;
  undoHistory: UndoHistory;
  sync: SyncClient;
  profile: ProfileService;
  placeSearch: PlaceSearch;
  weather: WeatherService;
  workspace: WorkspaceService;
  /** Continues with `token`, which must belong to the same account. */
  setToken(token: string): void;
  /** Removes the account's data from this browser, unless part of it exists nowhere else. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Stops all activity and keeps the stored data. */
  close(): Promise<void>;
}

interface AccountDependencies {
  clock: Clock;
  session: SessionService;
  createBilling: (api: ApiClient) => Billing;
}

export function createAccountServices(
  { clock, session, createBilling }: AccountDependencies,
  { token: initialToken, user }: Session,
): AccountServices {
  let token = initialToken;
  const api = createApiClient({
    baseUrl: location.origin,
    getToken: () => token,
    onUnauthorized: session.expireSession,
  });
  const database = openAccountDatabase(user.id);
  const recordCache = createRecordCache(database);
  const records = createRecordStorage(database, recordCache.publishRows);
  const attachments = createAttachmentStorage(database, recordCache.publishTrackGeometry);
  const state = createSyncStateStorage(database);
  const sync = createSyncClient({ api, clock, records, attachments, state });
  const saveRecords = createRecordSaver(records, sync);
  const billing = createBilling(api);
  const profile = createProfileService({ api, billing, clock, session }, user);
  const stopRefreshTriggers = startRefreshTriggers(clock, sync, profile);

  async function closeServices(): Promise<void> {
    stopRefreshTriggers();
    await sync.stop();
    recordCache.close();
    database.close();
  }

  async function isFullySynced(): Promise<boolean> {
    // The rows also reveal changes that only another tab has queued.
    const unsyncedKeys = await records.listUnsyncedKeys();
    return unsyncedKeys.length + countUnsyncedChanges(sync.status.getState()) === 0;
  }

  async function deleteLocalData(): Promise<void> {
    await closeServices();
    await database.delete();
  }

  return {
    userId: user.id,
    database,
    attachments,
    recordCache,
    saveRecords,
    undoHistory: createUndoHistory(saveRecords),
    sync,
    profile,
    placeSearch: createPlaceSearch({ api, clock }),
    weather: createWeatherService({ api, clock, storage: createWeatherStorage(database) }),
    workspace: createWorkspaceService(),
    close: closeServices,
    setToken(newToken) {
      if (newToken === token) return;
      token = newToken;
      void sync.syncNow();
      void profile.refreshProfile();
    },
    async signOut() {
      if (await isFullySynced()) await deleteLocalData();
      else await closeServices();
      // The token is removed locally even if the request to revoke it fails.
      session.endSession();
      await Promise.allSettled([signOut(api)]);
    },
    async deleteAccount() {
      await deleteAccount(api);
      await deleteLocalData();
      session.endSession();
    },
  };
}
