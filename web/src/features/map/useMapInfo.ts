import { fetchMapInfo, type MapInfo } from '@sidehill/core/mapStyle';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAppServices } from '../../services/context';

export function useMapInfo(): UseQueryResult<MapInfo> {
  const { anonymousApi } = useAppServices();
  return useQuery({
    queryKey: ['mapInfo'],
    queryFn: () => fetchMapInfo(anonymousApi),
    staleTime: Infinity,
  });
}
