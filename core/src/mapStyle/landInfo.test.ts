import { describe, expect, it } from 'vitest';
import { describeLand } from '.';

const FOREST = {
  class: 'usfs',
  name: 'White River National Forest',
  access: 'open',
  source: 'PAD-US',
};
const PARCEL = { class: 'private', name: 'Lazy K Ranch', source: 'Eagle County' };
const UNIT = { name: '444', source: 'CPW' };

const describePoint = (...propertySets) =>
  describeLand(propertySets.map((properties) => ({ properties })));

describe('describeLand', () => {
  it('gives the owner, access, unit and sources', () => {
    expect(describePoint(UNIT, FOREST)).toMatchObject({
      ownerText: 'US Forest Service',
      nameText: 'White River National Forest',
      accessText: 'Open to the public',
      unitText: 'Unit 444',
      sourceText: 'PAD-US, CPW',
    });
  });

  it('reads a point with no data as unknown', () => {
    expect(describePoint()).toMatchObject({
      ownerText: 'Owner unknown',
      accessText: 'Access unknown',
      unitText: 'Unit unknown',
      sourceText: null,
    });
  });

  it('does not call public land open unless its source does', () => {
    expect(describePoint({ class: 'state', source: 'BLM' }).accessText).toBe('Access unknown');
  });

  it('reports a private inholding instead of the forest around it', () => {
    expect(describePoint(FOREST, PARCEL)).toMatchObject({
      ownerText: 'Private land',
      nameText: 'Lazy K Ranch',
      accessText: 'Permission needed',
    });
  });

  it('reports the stricter access where sources disagree', () => {
    expect(describePoint(FOREST, { ...FOREST, access: 'closed' }).accessText).toBe(
      'Closed to the public',
    );
  });

  it('takes the name from a parcel file where another source has none', () => {
    expect(describePoint({ class: 'private', source: 'BLM' }, PARCEL)).toMatchObject({
      nameText: 'Lazy K Ranch',
      sourceText: 'BLM, Eagle County',
    });
  });

  it('lists overlapping units once each', () => {
    const elkZone = { name: 'Sawtooth Zone', source: 'IDFG' };

    expect(describePoint(UNIT, UNIT, elkZone).unitText).toBe('Unit 444, Sawtooth Zone');
  });

  it('reads a class from a newer tileset as unknown', () => {
    expect(describePoint({ ...PARCEL, class: 'landTrust' })).toMatchObject({
      ownerText: 'Owner unknown',
      unitText: 'Unit unknown',
    });
  });
});
