import { describe, expect, it } from 'vitest';
import { parseHex } from './__tests__/bytes';
import { atnDriver } from './atn';

function decodeHex(hex: string) {
  return atnDriver.createDecoder().decodeChunk(parseHex(hex));
}

describe('ATN decoder', () => {
  it('decodes the published sample', () => {
    expect(decodeHex('10 01 10 02 0C 00 79 68')).toEqual([
      { type: 'reading', reading: { rangeM: 262, inclinationDeg: 12.1, azimuthDeg: null } },
    ]);
  });

  it('converts 100 yd to metres', () => {
    expect(decodeHex('10 01 21 00 C8 00 00 00')).toMatchObject([{ reading: { rangeM: 91.44 } }]);
  });

  it('decodes a downhill inclination', () => {
    expect(decodeHex('10 01 20 00 C8 FF 9C 00')).toMatchObject([
      { reading: { inclinationDeg: -10 } },
    ]);
  });

  it('decodes a frame whose flags and range repeat the header', () => {
    expect(decodeHex('10 01 10 01 90 00 00 00')).toMatchObject([{ reading: { rangeM: 200 } }]);
  });

  it('reports the published failure as a miss', () => {
    expect(decodeHex('10 01 A0 FF 58 01 55 B2')).toEqual([{ type: 'miss' }]);
  });

  it.each([
    ['a negative range', '10 01 20 FF 58 00 00 00'],
    ['an inclination above 90°', '10 01 20 00 C8 03 85 00'],
    ['a different header', '10 02 20 00 C8 00 00 00'],
  ])('ignores a frame with %s', (_, hex) => {
    expect(decodeHex(hex)).toEqual([]);
  });
});
