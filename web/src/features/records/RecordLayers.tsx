import {
  buildFavoriteFeatures,
  buildFavoriteSources,
  buildMarkerFeatures,
  buildMarkerSources,
  buildShapeFeatures,
  buildShapeSources,
  buildTrackSources,
} from '@sidehill/core/recordLayers';
import { type ReactNode, useMemo } from 'react';
import { usePreferences, useWorkspace } from '../../services/hooks';
import { useThemeName } from '../../ui/useThemeName';
import { SourceLayers } from '../map/SourceLayers';
import { buildStoredTrackFeatures } from '../tracks/trackFeatures';
import { useRecordsOfType, useTrackGeometries } from './hooks';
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

  const markerData = useMemo(() => buildMarkerFeatures(markers), [markers]);
  const favoriteData = useMemo(() => buildFavoriteFeatures(favorites), [favorites]);
  const shapeData = useMemo(
    () => buildShapeFeatures(shapes.filter(({ id }) => id !== editedId)),
    [shapes, editedId],
  );
  const trackData = useMemo(
    () => buildStoredTrackFeatures(tracks, trackGeometries),
    [tracks, trackGeometries],
  );

  return (
    <>
      <SelectionLayers />
      <SourceLayers
        sources={buildShapeSources(themeName)}
        data={shapeData}
        isVisible={isVisible.shape}
      />
      <SourceLayers
        sources={buildTrackSources(themeName)}
        data={trackData}
        isVisible={isVisible.track}
      />
      <SourceLayers
        sources={buildFavoriteSources(themeName)}
        data={favoriteData}
        isVisible={isVisible.favorite}
      />
      <SourceLayers
        sources={buildMarkerSources(themeName)}
        data={markerData}
        isVisible={isVisible.marker}
      />
    </>
  );
}
