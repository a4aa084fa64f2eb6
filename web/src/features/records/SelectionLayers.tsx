import {
  buildMarkerFeatures,
  buildShapeFeatures,
  buildTrackFeatures,
  type RecordLayer,
  UNCLUSTERED_MIN_ZOOM,
} from '@sidehill/core/recordLayers';
import { THEME_COLORS } from '@sidehill/core/theme';
import { type ReactNode, useMemo } from 'react';
import { useThemeName } from '../../ui/useThemeName';
import { SourceLayers } from '../map/SourceLayers';
import { listDrawnTracks } from '../tracks/drawnTracks';
import { filterRecordsOfType, useSelectedRecords, useTrackGeometries } from './hooks';

const LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** Draws a halo below each selected record. */
export function SelectionLayers(): ReactNode {
  const { accent, onAccent } = THEME_COLORS[useThemeName()];
  const selectedRecords = useSelectedRecords();
  const trackGeometries = useTrackGeometries();

  const data = useMemo(() => {
    const markers = buildMarkerFeatures(filterRecordsOfType(selectedRecords, 'marker'));
    const shapes = buildShapeFeatures(filterRecordsOfType(selectedRecords, 'shape'));
    const tracks = buildTrackFeatures(
      listDrawnTracks(filterRecordsOfType(selectedRecords, 'track'), trackGeometries),
    );
    return { ...markers, features: [...markers.features, ...shapes.features, ...tracks.features] };
  }, [selectedRecords, trackGeometries]);

  const layers: RecordLayer[] = [
    {
      id: 'selection-edge',
      type: 'line',
      layout: LINE_LAYOUT,
      paint: { 'line-color': accent, 'line-width': 14 },
    },
    {
      id: 'selection-line',
      type: 'line',
      layout: LINE_LAYOUT,
      paint: { 'line-color': onAccent, 'line-width': 11 },
    },
    {
      id: 'selection-disc',
      type: 'circle',
      minzoom: UNCLUSTERED_MIN_ZOOM,
      filter: ['==', ['geometry-type'], 'Point'],
      paint: { 'circle-color': accent, 'circle-radius': 21 },
    },
  ];

  return (
    <SourceLayers
      sources={[{ id: 'selection', options: {}, layers }]}
      data={data}
      isVisible={data.features.length > 0}
    />
  );
}
