import {
  buildFavoriteFeatures,
  buildFavoriteSources,
  buildMarkerFeatures,
  buildMarkerSources,
  buildShapeFeatures,
  buildShapeSources,
  buildTrackFeatures,
  buildTrackSources,
} from '@sidehill/core/recordLayers';
import { type ReactNode, useMemo } from 'react';
import { usePreferences, useWorkspace } from '../../services/hooks';
import { useThemeName } from '../../ui/useThemeName';
import { listDrawnTracks } from '../tracks/drawnTracks';
import { useRecordsOfType, useTrackGeometries } from './hooks';
import { RecordSourceLayers } from './RecordSourceLayers';
import { SelectionLayers } from './SelectionLayers';
import { useMarkerImages } from './useMarkerImages';

/** Draws the user's records, from bottom to top. */
export function RecordLayers(): ReactNode {
  const themeName = useThemeName();
  const { visibleRecordTypes: isVisible } = usePreferences();
  const markers = useRecordsOfType('marker');
  const shapes = useRecordsOfType('shape');
  const tracks = useRecordsOfType('track');
  const favorites = useRecordsOfType('favorite');
  const trackGeometries = useTrackGeometries();
  // The shape editor draws its own copy.
  const editedId = useWorkspace(({ panel }) =>
    panel?.kind === 'editor' ? panel.savedRecord.record.id : null,
  );
  useMarkerImages();

  const drawnShapes = useMemo(() => shapes.filter(({ id }) => id !== editedId), [shapes, editedId]);
  const drawnTracks = useMemo(
    () => listDrawnTracks(tracks, trackGeometries),
    [tracks, trackGeometries],
  );

  return (
    <>
      <SelectionLayers />
      <RecordSourceLayers
        sources={buildShapeSources(themeName)}
        records={drawnShapes}
        buildFeatures={buildShapeFeatures}
        isVisible={isVisible.shape}
      />
      <RecordSourceLayers
        sources={buildTrackSources(themeName)}
        records={drawnTracks}
        buildFeatures={buildTrackFeatures}
        isVisible={isVisible.track}
      />
      <RecordSourceLayers
        sources={buildFavoriteSources(themeName)}
        records={favorites}
        buildFeatures={buildFavoriteFeatures}
        isVisible={isVisible.favorite}
      />
      <RecordSourceLayers
        sources={buildMarkerSources(themeName)}
        records={markers}
        buildFeatures={buildMarkerFeatures}
        isVisible={isVisible.marker}
      />
    </>
  );
}
