import {
  decodeTerrarium,
  encodeTerrarium,
  TERRARIUM_CHANNEL_COUNT,
  TILE_SIZE_PX,
} from '@sidehill/core/tiles';
import sharp from 'sharp';
import type { PixelFormat } from '../raster/renderPyramidTile';
import { sampleBilinear } from './resampleElevations';
import { warpElevation } from './warpElevation';

function downsampleElevations(elevationsM: Float32Array, size: number): Float32Array {
  const half = size / 2;
  const output = new Float32Array(half * half);
  for (let row = 0; row < half; row++) {
    for (let column = 0; column < half; column++) {
      const index = 2 * (row * size + column);
      output[row * half + column] = sampleBilinear(elevationsM, size, index, 0.5, 0.5);
    }
  }
  return output;
}

export function encodeTerrariumPng(
  elevationsM: Float32Array,
  fillElevationsM?: Float32Array,
): Promise<Uint8Array> {
  const raw = {
    width: TILE_SIZE_PX,
    height: TILE_SIZE_PX,
    channels: TERRARIUM_CHANNEL_COUNT,
  } as const;
  return sharp(encodeTerrarium(elevationsM, fillElevationsM), { raw })
    .png({ adaptiveFiltering: true })
    .toBuffer();
}

export const ELEVATION_FORMAT: PixelFormat<Float32Array> = {
  createEmpty: (size) => new Float32Array(size * size).fill(NaN),
  isEmpty: (elevationsM) => elevationsM.every(Number.isNaN),
  warp: warpElevation,
  downsample: downsampleElevations,
  encodeTile: encodeTerrariumPng,
  decodeTile: async (data) => decodeTerrarium(await sharp(data).raw().toBuffer()),
};
