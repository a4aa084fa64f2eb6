import { describe, expect, it } from 'vitest';
import { encodeText } from './__tests__/bytes';
import { truPulseDriver } from './truPulse';

function decodeSentence(sentence: string) {
  return truPulseDriver.createDecoder().decodeChunk(encodeText(`${sentence}\r\n`));
}

describe('TruPulse decoder', () => {
  it('decodes the published sample', () => {
    expect(decodeSentence('$PLTIT,HV,6.30,M,156.50,D,-3.50,D,6.30,M*4B')).toEqual([
      { type: 'reading', reading: { rangeM: 6.3, azimuthDeg: 156.5, inclinationDeg: -3.5 } },
    ]);
  });

  it.each([
    ['yards', '$PLTIT,HV,98.50,Y,10.00,D,10.00,D,100.00,Y*52', 91.44],
    ['feet', '$PLTIT,HV,98.50,F,10.00,D,10.00,D,100.00,F*52', 30.48],
  ])('converts a slope distance in %s to metres', (_, sentence, expectedRangeM) => {
    expect(decodeSentence(sentence)).toMatchObject([
      { reading: { rangeM: expect.closeTo(expectedRangeM) } },
    ]);
  });

  it('reads an empty azimuth as null, not as north', () => {
    expect(decodeSentence('$PLTIT,HV,6.30,M,,,-3.50,D,6.30,M*16')).toMatchObject([
      { reading: { azimuthDeg: null } },
    ]);
  });

  it('reports empty distances as a miss', () => {
    expect(decodeSentence('$PLTIT,HV,,,153.50,D,-8.10,D,,*41')).toEqual([{ type: 'miss' }]);
  });

  it.each(['$OK', '$PLTIT,HT,22.10,M*07', '$PLTIT,ML,6.30,M,156.50,D,-3.50,D,6.30,M*54'])(
    'ignores %s',
    (sentence) => {
      expect(decodeSentence(sentence)).toEqual([]);
    },
  );
});
