import { listMapImages } from '@sidehill/core/markerIcons';
import { renderMeshTile, type TerrainMesh } from '@sidehill/core/terrain';
import { projectLongitude, TERRARIUM_CHANNEL_COUNT, TILE_SIZE_PX } from '@sidehill/core/tiles';
import { addProtocol, Map, setWorkerUrl } from 'maplibre-gl';
import workerSource from 'maplibre-gl/dist/maplibre-gl-worker.mjs';
import type { TerrainScene } from '@/lib/terrain3d/terrainScene';
import { buildSceneStyle, MESH_PROTOCOL, MESH_TILE_SIZE_PX } from './sceneStyle';

const RGBA_CHANNEL_COUNT = 4;
/** The opening view shows this share of the scene's width. */
const INITIAL_WIDTH_FRACTION = 0.4;

// A page loaded from file:// cannot start a worker from a file.
setWorkerUrl(URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' })));

/** Resolves with a map of `scene` in `container`, once its style has loaded. */
export async function createSceneMap(container: HTMLElement, scene: TerrainScene): Promise<Map> {
  addProtocol(MESH_PROTOCOL, async ({ url }) => ({
    data: await createTileBitmap(scene.mesh, url),
  }));
  const images = listMapImages().map(({ id, svg }) =>
    Object.assign(new Image(), { id, src: `data:image/svg+xml,${encodeURIComponent(svg)}` }),
  );
  await Promise.all(images.map((image) => image.decode()));

  const [west, , east] = scene.mesh.bounds;
  const visibleWorldWidth =
    (projectLongitude(east) - projectLongitude(west)) * INITIAL_WIDTH_FRACTION;
  const zoom = Math.log2(container.clientWidth / TILE_SIZE_PX / visibleWorldWidth);
  const map = new Map({
    container,
    style: buildSceneStyle(scene),
    ...scene.camera,
    zoom,
    minZoom: zoom - 1.5,
    maxZoom: zoom + 2.5,
    pitch: 62,
    maxPitch: 80,
    attributionControl: false,
  });
  await map.once('style.load');
  for (const image of images) map.addImage(image.id, image);
  return map;
}

function createTileBitmap(mesh: TerrainMesh, url: string): Promise<ImageBitmap> {
  const [z, x, y] = url.split('/').slice(-3).map(Number) as [number, number, number];
  const rgb = renderMeshTile(mesh, { z, x, y }, MESH_TILE_SIZE_PX);
  const image = new ImageData(MESH_TILE_SIZE_PX, MESH_TILE_SIZE_PX);
  image.data.fill(255);
  rgb.forEach((value, index) => {
    const pixelIndex = Math.floor(index / TERRARIUM_CHANNEL_COUNT);
    image.data[pixelIndex * RGBA_CHANNEL_COUNT + (index % TERRARIUM_CHANNEL_COUNT)] = value;
  });
  return createImageBitmap(image);
}
