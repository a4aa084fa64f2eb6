import type { SyncClient } from '@sidehill/core/sync';
import { loadMapService, type MapService } from '@/lib/map/mapService';
import { createPhotoService, type PhotoService } from '@/lib/photos/photoService';
import { createProfileService, type ProfileService } from '@/lib/profile/profileService';
import { createRecordCache } from '@/lib/records/recordCache';
import { createRecordService, type RecordService } from '@/lib/records/recordService';
import type { Profile } from '@/lib/session/sessionStorage';
import { openAccountStorage } from '@/lib/storage/accountStorage';
import { createSyncService } from '@/lib/sync/syncService';
import {
  createTrackSummaryService,
  type TrackSummaryService,
} from '@/lib/tracks/trackSummaryService';
import type { AccountContext, AppContext } from './context';

/** The services of the signed-in account. */
export interface AccountServices extends AccountContext {
  map: MapService;
  profile: ProfileService;
  records: RecordService;
  sync: SyncClient;
  photos: PhotoService;
  trackSummaries: TrackSummaryService;
  /** Runs the registered cleanups, newest first. */
  closeAccount(): Promise<void>;
}

/** Opens the account from local storage alone: nothing here waits for the network. */
export async function openAccountServices(
  app: AppContext,
  storedProfile: Profile,
): Promise<AccountServices> {
  const userId = storedProfile.user.id;
  const cleanups: (() => unknown)[] = [];
  const context: AccountContext = {
    ...app,
    ...(await openAccountStorage(app.adapters, userId)),
    userId,
    api: app.session.createAccountClient(userId),
    addCleanup: (cleanup) => cleanups.unshift(cleanup),
  };

  const map = await loadMapService(context);
  const profile = createProfileService(context, storedProfile);
  const recordCache = createRecordCache(context.database);
  const trackSummaries = createTrackSummaryService(context.database);
  const sync = createSyncService(context, recordCache, trackSummaries);
  const records = createRecordService(context, recordCache, sync);
  const photos = createPhotoService(context);

  async function closeAccount(): Promise<void> {
    for (const cleanup of cleanups) await cleanup();
  }

  return {
    ...context,
    closeAccount,
    map,
    photos,
    profile,
    records,
    sync,
    trackSummaries,
  };
}
