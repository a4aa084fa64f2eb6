import {
  OfflineManager,
  type OfflinePack,
  type OfflinePackStatus,
} from '@maplibre/maplibre-react-native';
import type { BoundingBox } from '@sidehill/core/geodesy';

export interface PackDefinition {
  areaId: string;
  styleUrl: string;
  bbox: BoundingBox;
  minZoom: number;
  maxZoom: number;
}

export interface PackStatus {
  isComplete: boolean;
  /** The resources stored so far: the style, glyph ranges and tiles. */
  resourceCount: number;
  tileCount: number;
  byteCount: number;
}

export interface PackListeners {
  onProgress: (status: PackStatus) => void;
  /** MapLibre retries a failed request forever, so an error does not end the download. */
  onError: (error: Error) => void;
}

/** MapLibre's offline packs, one for each area. */
export interface OfflinePacks {
  /** Creates or resumes the area's pack. Resources that are already stored are not requested. */
  startDownload(definition: PackDefinition, listeners: PackListeners): Promise<void>;
  stopDownload(areaId: string): Promise<void>;
  deletePack(areaId: string): Promise<void>;
  listAreaIds(): Promise<string[]>;
  /** Deletes the tiles in no pack: those that the user viewed, and the rest of deleted packs. */
  clearCache(): Promise<void>;
}

async function findPack(areaId: string): Promise<OfflinePack | undefined> {
  return (await OfflineManager.getPacks()).find(({ metadata }) => metadata.areaId === areaId);
}

function convertStatus(status: OfflinePackStatus): PackStatus {
  return {
    isComplete: status.state === 'complete',
    resourceCount: status.completedResourceCount,
    tileCount: status.completedTileCount,
    // Android truncates the size to a signed 32-bit integer, which is negative from 2.1 GB.
    byteCount: status.completedResourceSize >>> 0,
  };
}

export const nativeOfflinePacks: OfflinePacks = {
  async startDownload({ areaId, styleUrl, bbox, minZoom, maxZoom }, { onProgress, onError }) {
    const handleProgress = (_pack: OfflinePack, status: OfflinePackStatus): void =>
      onProgress(convertStatus(status));
    const handleError = (_pack: OfflinePack, { message }: { message: string }): void =>
      onError(new Error(message));

    const pack = await findPack(areaId);
    if (pack) {
      await OfflineManager.addListener(pack.id, handleProgress, handleError);
      await pack.resume();
      // A pack that is already complete sends no event.
      handleProgress(pack, await pack.status());
    } else {
      const options = { mapStyle: styleUrl, bounds: bbox, minZoom, maxZoom, metadata: { areaId } };
      await OfflineManager.createPack(options, handleProgress, handleError);
    }
  },
  async stopDownload(areaId) {
    const pack = await findPack(areaId);
    if (!pack) return;
    OfflineManager.removeListener(pack.id);
    await pack.pause();
  },
  async deletePack(areaId) {
    const pack = await findPack(areaId);
    if (pack) await OfflineManager.deletePack(pack.id);
  },
  clearCache: () => OfflineManager.clearAmbientCache(),
  listAreaIds: async () =>
    (await OfflineManager.getPacks()).map(({ metadata }) => String(metadata.areaId)),
};
