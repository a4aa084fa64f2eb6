import { describe, expect, it } from 'vitest';
import { findLayerProblems, findStyleProblems } from './nativeStyleSupport';

const DASHES_BY_FEATURE = ['case', ['has', 'season'], ['literal', [1, 2]], ['literal', [2, 1]]];

describe('findLayerProblems', () => {
  it.each([
    ['color expected', { type: 'line', paint: { 'line-color': 'reddish' } }],
    ['icon-overlap is not supported', { type: 'symbol', layout: { 'icon-overlap': 'always' } }],
    [
      'data-driven line-dasharray is not supported',
      { type: 'line', paint: { 'line-dasharray': DASHES_BY_FEATURE } },
    ],
    [
      'global-state is not supported',
      { type: 'line', filter: ['==', ['global-state', 'mode'], 'day'] },
    ],
  ])('reports "%s"', (expected, layer) => {
    expect(findLayerProblems([{ id: 'layer', ...layer }])).toEqual([
      expect.stringContaining(expected),
    ]);
  });
});

describe('findStyleProblems', () => {
  it('reports 3D terrain', () => {
    const sources = { terrain: { type: 'raster-dem', tiles: ['https://api.test/{z}/{x}/{y}'] } };

    const problems = findStyleProblems({
      version: 8,
      sources,
      layers: [],
      terrain: { source: 'terrain' },
    });

    expect(problems).toEqual(['terrain is not supported by MapLibre Native']);
  });
});
