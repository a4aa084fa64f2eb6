import { type AreaDefinition, type AreaEstimate, fetchAreaEstimate } from '@sidehill/core/offline';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/lib/services/hooks';

const DEBOUNCE_MS = 250;

export function useAreaEstimate(area: AreaDefinition): UseQueryResult<AreaEstimate> {
  const { publicApi } = useServices();
  return useQuery({
    queryKey: ['areaEstimate', area],
    async queryFn({ signal }) {
      // Each step of a drag aborts the previous query, so only the last one sends its request.
      await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_MS));
      return fetchAreaEstimate(publicApi, area, signal);
    },
  });
}
