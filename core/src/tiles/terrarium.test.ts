import { describe, expect, it } from 'vitest';
import { decodeTerrarium, encodeTerrarium } from './terrarium';

describe('Terrarium encoding', () => {
  it('decodes a pixel of a Mapzen terrain tile', () => {
    expect(decodeTerrarium(Uint8Array.of(135, 150, 190))[0]).toBeCloseTo(1942.74, 2);
  });

  it('rounds elevations to an eighth of a metre', () => {
    const rgb = encodeTerrarium(Float32Array.of(-85.94, 0, 4401.2));

    expect([...decodeTerrarium(rgb)]).toEqual([-86, 0, 4401.25]);
  });

  it('decodes a filled pixel as having no data', () => {
    const rgb = encodeTerrarium(Float32Array.of(NaN), Float32Array.of(2000));

    expect(decodeTerrarium(rgb)[0]).toBeNaN();
  });

  it('gives a renderer the fill elevation of a pixel with no data', () => {
    const [red, green, blue] = encodeTerrarium(Float32Array.of(NaN), Float32Array.of(2000));

    expect(red! * 256 + green! + blue! / 256 - 32_768).toBeCloseTo(2000, 2);
  });
});
