import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { BoundingBox, LonLat } from '@sidehill/core/geodesy';
import { listMapImages } from '@sidehill/core/markerIcons';
import {
  projectLatitude,
  projectLongitude,
  TILE_SIZE_PX,
  unprojectLatitude,
  unprojectLongitude,
} from '@sidehill/core/tiles';
import type { Browser, Locator } from 'playwright-core';
import { renderMap } from '../testing/renderMap';
import type { ViewNode } from './viewTree';

interface CameraStop {
  center: LonLat;
  zoom: number;
  bounds?: BoundingBox;
  padding?: Record<'top' | 'right' | 'bottom' | 'left', number>;
}

interface Size {
  width: number;
  height: number;
}

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const pngsBySceneKey = new Map<string, Buffer>();

/** Fills `element` with the map that `mapNode` describes, drawn by MapLibre GL JS from `serverUrl`. */
export async function drawMap(
  browser: Browser,
  element: Locator,
  mapNode: ViewNode,
  serverUrl: string,
): Promise<void> {
  const size = await element.evaluate(({ clientWidth, clientHeight }) => ({
    width: clientWidth,
    height: clientHeight,
  }));
  const { worldX, worldY, zoom } = resolveCamera(mapNode.props.camera as CameraStop, size);
  const styleJson = JSON.stringify(mapNode.props.mapStyle).replaceAll(
    /http:\/\/[\d.:]+/g,
    serverUrl,
  );
  const style = JSON.parse(styleJson) as StyleSpecification;
  const camera = {
    center: [unprojectLongitude(worldX), unprojectLatitude(worldY)] as LonLat,
    zoom,
  };
  const sceneKey = JSON.stringify({ style, camera, size });
  const png =
    pngsBySceneKey.get(sceneKey) ??
    (await renderMap(browser, { style, camera, size, pixelRatio: 2, images: listMapImages() })).png;
  pngsBySceneKey.set(sceneKey, png);

  const annotationOffsets = (mapNode.children as ViewNode[]).map(({ props }) => {
    const [lon, lat] = props.lngLat as LonLat;
    const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
    return {
      left: `${size.width / 2 + (projectLongitude(lon) - worldX) * worldSizePx}px`,
      top: `${size.height / 2 + (projectLatitude(lat) - worldY) * worldSizePx}px`,
    };
  });
  await element.evaluate(
    (map, [base64, offsets]) => {
      map.style.backgroundImage = `url(data:image/png;base64,${base64})`;
      offsets.forEach((offset, index) =>
        Object.assign((map.children[index] as HTMLElement).style, offset),
      );
    },
    [png.toString('base64'), annotationOffsets] as const,
  );
}

/** Returns the centre of the whole view in world coordinates, with padding and bounds applied. */
function resolveCamera(
  { center, zoom, bounds, padding = NO_PADDING }: CameraStop,
  size: Size,
): { worldX: number; worldY: number; zoom: number } {
  const [west, south, east, north] = bounds ?? [...center, ...center];
  const [left, right] = [projectLongitude(west), projectLongitude(east)];
  const [top, bottom] = [projectLatitude(north), projectLatitude(south)];
  const worldSizePx = bounds
    ? Math.min(
        (size.width - padding.left - padding.right) / (right - left),
        (size.height - padding.top - padding.bottom) / (bottom - top),
      )
    : TILE_SIZE_PX * 2 ** zoom;
  return {
    worldX: (left + right) / 2,
    worldY: (top + bottom + (padding.bottom - padding.top) / worldSizePx) / 2,
    zoom: Math.log2(worldSizePx / TILE_SIZE_PX),
  };
}
