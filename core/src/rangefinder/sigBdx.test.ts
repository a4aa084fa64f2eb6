import { describe, expect, it } from 'vitest';
import { encodeText } from './__tests__/bytes';
import { sigBdxDriver } from './sigBdx';

function decodeSentence(sentence: string) {
  return sigBdxDriver.createDecoder().decodeChunk(encodeText(`${sentence}\r`));
}

describe('SIG BDX decoder', () => {
  it('decodes 500 yd at 10°', () => {
    expect(decodeSentence(':AB,2,0,0,0,500,0,0,0,0,0,10,B5')).toEqual([
      { type: 'reading', reading: { rangeM: 457.2, inclinationDeg: 10, azimuthDeg: null } },
    ]);
  });

  it('decodes a downhill inclination', () => {
    expect(decodeSentence(':AB,2,0,0,0,500,0,0,0,0,0,-12.5,81')).toMatchObject([
      { reading: { inclinationDeg: -12.5 } },
    ]);
  });

  it('reports a range of 0 as a miss', () => {
    expect(decodeSentence(':AB,2,0,0,0,0,0,0,0,0,0,10,B0')).toEqual([{ type: 'miss' }]);
  });

  it('ignores a sentence without an inclination field', () => {
    expect(decodeSentence(':AB,2,0,0,0,500,84')).toEqual([]);
  });
});
