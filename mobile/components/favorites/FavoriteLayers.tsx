import { buildFavoriteFeatures, buildFavoriteSources } from '@sidehill/core/recordLayers';
import { type ReactNode, useMemo } from 'react';
import { RecordSources } from '@/components/map/RecordSources';
import { useRecords } from '@/lib/records/hooks';

export function FavoriteLayers(): ReactNode {
  const favorites = useRecords('favorite');
  const features = useMemo(() => buildFavoriteFeatures(favorites), [favorites]);
  return <RecordSources slot="markers" buildSources={buildFavoriteSources} features={features} />;
}
