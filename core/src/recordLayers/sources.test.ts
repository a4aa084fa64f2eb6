import { findLayerProblems } from '@sidehill/dev/testing/nativeStyleSupport';
import { describe, expect, it } from 'vitest';
import {
  buildFavoriteSources,
  buildMarkerSources,
  buildSelectedMarkerSources,
  buildShapeSources,
  buildTrackSources,
} from '.';

const SOURCE_BUILDERS = [
  buildFavoriteSources,
  buildMarkerSources,
  buildSelectedMarkerSources,
  buildShapeSources,
  buildTrackSources,
];

const buildAllSources = (themeName) =>
  SOURCE_BUILDERS.flatMap((buildSources) => buildSources(themeName));
const hasText = (layer) => layer.layout?.['text-field'] !== undefined;

describe('the record sources', () => {
  it.each(['light', 'dark', 'night'])(
    'are valid for MapLibre Native in the %s theme',
    (themeName) => {
      expect(findLayerProblems(buildAllSources(themeName).flatMap(({ layers }) => layers))).toEqual(
        [],
      );
    },
  );

  it('never mix text with other layers, which a missing glyph would hide', () => {
    const mixedSources = buildAllSources('light').filter(
      ({ layers }) => layers.some(hasText) && !layers.every(hasText),
    );

    expect(mixedSources).toEqual([]);
  });

  it('cluster only the markers, with no clusterProperties', () => {
    const clustered = buildAllSources('light').filter(({ options }) => options.cluster);

    expect(clustered).toMatchObject([{ id: 'markers' }]);
    expect(clustered[0].options).not.toHaveProperty('clusterProperties');
  });
});
