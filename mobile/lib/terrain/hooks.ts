import type { Position } from '@sidehill/core/geodesy';
import { loadThermalSite, type ThermalSite } from '@sidehill/core/thermals';
import {
  EYE_HEIGHTS_M,
  type LineOfSight,
  loadLineOfSight,
  loadViewshed,
  type Posture,
  type Viewshed,
} from '@sidehill/core/viewshed';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/lib/services/hooks';

export interface ViewshedRequest {
  position: Position;
  posture: Posture;
  /** The far end of a line of sight. */
  target?: Position;
}

export function useViewshed({
  position,
  posture,
}: ViewshedRequest): UseQueryResult<Viewshed | null> {
  const { elevation } = useAccount().terrain;
  return useQuery({
    queryKey: ['viewshed', position, posture],
    queryFn: () => loadViewshed(elevation, position, EYE_HEIGHTS_M[posture]),
  });
}

export function useLineOfSight({
  position,
  posture,
  target,
}: ViewshedRequest): UseQueryResult<LineOfSight> {
  const { elevation } = useAccount().terrain;
  return useQuery({
    queryKey: ['lineOfSight', position, posture, target],
    queryFn: target
      ? () => loadLineOfSight(elevation, position, target, EYE_HEIGHTS_M[posture])
      : skipToken,
  });
}

export function useThermalSite({ lat, lon }: Position): UseQueryResult<ThermalSite | null> {
  const { elevation } = useAccount().terrain;
  return useQuery({
    queryKey: ['thermalSite', lat, lon],
    queryFn: () => loadThermalSite(elevation, { lat, lon }),
    staleTime: Infinity,
  });
}
