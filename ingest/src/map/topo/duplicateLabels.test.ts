import { describe, expect, it } from 'vitest';
import { removeDuplicateLabels } from './duplicateLabels';

const createPoint = (layer, name, kind?) => ({ layer, position: [-110, 45], tags: { name, kind } });
const createLake = (name) => [{ layer: 'water', tags: { name } }, createPoint('water_label', name)];

function listLabels(features) {
  return removeDuplicateLabels(features)
    .filter(({ position }) => position)
    .map(({ tags }) => tags!.name);
}

describe('removeDuplicateLabels', () => {
  it('labels a lake that two sources outline once', () => {
    expect(listLabels([...createLake('Elk Lake'), ...createLake('Elk Lake')])).toEqual([
      'Elk Lake',
    ]);
  });

  it('drops a place that calls a reservoir a lake', () => {
    const features = [
      createPoint('place', 'Vallecito Lake', 'lake'),
      ...createLake('Vallecito Reservoir'),
    ];

    expect(listLabels(features)).toEqual(['Vallecito Reservoir']);
  });

  it('keeps a town that is named after a lake', () => {
    const features = [createPoint('place', 'Grand Lake', 'town'), ...createLake('Grand Lake')];

    expect(listLabels(features)).toHaveLength(2);
  });

  it('leaves the name of a wide river to its line', () => {
    const river = { layer: 'stream', tags: { name: 'Green River' } };

    expect(listLabels([river, ...createLake('Green River')])).toEqual([]);
  });
});
