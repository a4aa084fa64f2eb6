import { getErrorMessage } from '@sidehill/core/api';
import type { BoundingBox } from '@sidehill/core/geodesy';
import type { Marker } from '@sidehill/core/records';
import { canRequestViewportGrid, getStandGridKey, VIEWPORT_GRID_KEY } from '@sidehill/core/weather';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../services/context';
import { Notice } from '../../ui/Notice';

interface ForecastNoticesProps {
  stand?: Marker;
  viewport: BoundingBox;
}

export function ForecastNotices({ stand, viewport }: ForecastNoticesProps): ReactNode {
  const { errors } = useStore(useAccount().weather.grids.statusStore);
  const error = errors[stand ? getStandGridKey(stand) : VIEWPORT_GRID_KEY];
  return (
    <>
      {!canRequestViewportGrid(viewport) && (
        <Notice tone="info">Zoom in to see the wind arrows.</Notice>
      )}
      {error !== undefined && <Notice tone="warning">{getErrorMessage(error)}</Notice>}
    </>
  );
}
