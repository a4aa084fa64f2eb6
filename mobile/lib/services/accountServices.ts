import type { SyncClient } from '@sidehill/core/sync';
import { createWeatherService, type WeatherService } from '@sidehill/core/weather';
import { loadMapService, type MapService } from '@/lib/map/mapService';
import { loadMapInfoService, type MapInfoService } from '@/lib/mapInfo/mapInfoService';
import { createMeasureService, type MeasureService } from '@/lib/measure/measureService';
import {
  createNavigationService,
  type NavigationService,
} from '@/lib/navigation/navigationService';
import {
  createOfflineAreaService,
  type OfflineAreaService,
} from '@/lib/offline/offlineAreaService';
import { createPhotoService, type PhotoService } from '@/lib/photos/photoService';
import { createProfileService, type ProfileService } from '@/lib/profile/profileService';
import {
  loadRangefinderService,
  type RangefinderService,
} from '@/lib/rangefinder/rangefinderService';
import { createRecordCache } from '@/lib/records/recordCache';
import { createRecordService, type RecordService } from '@/lib/records/recordService';
import type { Profile } from '@/lib/session/sessionStorage';
import { loadPeerService, type PeerService } from '@/lib/share/peerService';
import { loadShareService, type ShareService } from '@/lib/share/shareService';
import { openAccountStorage } from '@/lib/storage/accountStorage';
import { createSyncService } from '@/lib/sync/syncService';
import { createTerrainService, type TerrainService } from '@/lib/terrain/terrainService';
import { createRecorderService, type RecorderService } from '@/lib/tracks/recorderService';
import {
  createTrackSummaryService,
  type TrackSummaryService,
} from '@/lib/tracks/trackSummaryService';
import {
  createAreaForecastService,
  type AreaForecastService,
} from '@/lib/weather/areaForecastService';
import type { AccountContext, AppContext } from './context';

/** The services of the signed-in account. */
export interface AccountServices extends AccountContext {
  map: MapService;
  profile: ProfileService;
  records: RecordService;
  sync: SyncClient;
  photos: PhotoService;
  trackSummaries: TrackSummaryService;
  recorder: RecorderService;
  measure: MeasureService;
  navigation: NavigationService;
  offlineAreas: OfflineAreaService;
  share: ShareService;
  peers: PeerService;
  rangefinders: RangefinderService;
  weather: WeatherService;
  areaForecasts: AreaForecastService;
  mapInfo: MapInfoService;
  terrain: TerrainService;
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
  const recorder = createRecorderService({ ...context, records, trackSummaries });
  const measure = createMeasureService(map);
  const navigation = createNavigationService(context, map, records);
  await navigation.restoreTarget();
  const offlineAreas = createOfflineAreaService(context, profile);
  const share = await loadShareService(context, profile);
  const peers = await loadPeerService(context, { navigation, profile, share });
  const rangefinders = await loadRangefinderService(context);
  const weather = createWeatherService({
    api: context.api,
    clock: context.adapters.clock,
    storage: context.keyValueStorage,
  });
  const areaForecasts = createAreaForecastService(context, offlineAreas, profile);
  const mapInfo = await loadMapInfoService(context);
  const terrain = createTerrainService(context, offlineAreas, profile);

  async function closeAccount(): Promise<void> {
    for (const cleanup of cleanups) await cleanup();
  }

  return {
    ...context,
    closeAccount,
    areaForecasts,
    map,
    mapInfo,
    measure,
    navigation,
    offlineAreas,
    peers,
    photos,
    profile,
    rangefinders,
    recorder,
    records,
    share,
    sync,
    terrain,
    trackSummaries,
    weather,
  };
}
