import { StaticMapImageManager, type StyleSpecification } from '@maplibre/maplibre-react-native';
import type { BoundingBox } from '@sidehill/core/geodesy';
import { PixelRatio } from 'react-native';

const IMAGE_SIZE_PX = 2048;

export interface MapSnapshot {
  /**
   * Draws a square `bounds` off screen, from the same cache and packs as the map, and resolves with
   * a data URL. If a tile is unavailable, the promise may never settle.
   */
  renderImage(mapStyle: StyleSpecification, bounds: BoundingBox): Promise<string>;
}

export const nativeMapSnapshot: MapSnapshot = {
  renderImage(mapStyle, bounds) {
    // MapLibre multiplies the size by the screen's scale.
    const size = Math.round(IMAGE_SIZE_PX / PixelRatio.get());
    return StaticMapImageManager.createImage({
      mapStyle,
      bounds,
      width: size,
      height: size,
      output: 'base64',
    });
  },
};
