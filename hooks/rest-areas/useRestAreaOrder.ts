import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { RestArea } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { useSetting } from '@/hooks/common/useSetting';
import type { Coordinates } from '@/lib/distance';
import { sortByDistance, sortByFeaturedOrder, sortByName, type SortMode } from '@/lib/restAreaOrder';
import { MINUTE_MS } from '@/lib/time';
import type { LocationResult } from '@/services/types';

const LOCATION_QUERY_KEY = ['location'];
const LOCATION_REFRESH_INTERVAL_MS = MINUTE_MS;

/** A tunnel gives no position, so the previous one is kept for this long. */
const MAX_LOCATION_AGE_MS = 10 * MINUTE_MS;

export interface RestAreaOrder {
  /** The order on screen, which is `name` while distance sorting has no location. */
  appliedMode: SortMode;
  coordinates: Coordinates | null;
  locationProblem: 'denied' | 'unavailable' | null;
  isLocating: boolean;
  selectMode: (mode: SortMode) => void;
  sortRestAreas: (restAreas: RestArea[]) => RestArea[];
}

export function useRestAreaOrder(): RestAreaOrder {
  const { i18n } = useTranslation();
  const { services, queryClient } = useRuntime();
  const [sortMode, setSortMode] = useSetting('sortMode');
  const isDistanceMode = sortMode === 'distance';

  // Only the user's own choice of distance sorting may show the permission prompt; later reads are silent.
  const promptMutation = useMutation({
    mutationFn: () => services.location.getLocation({ canPrompt: true }),
    onSuccess(result) {
      queryClient.setQueryData(LOCATION_QUERY_KEY, result);
      setSortMode('distance');
    },
  });

  /** Rejects to leave the query with its previous position. */
  async function refreshLocation(): Promise<LocationResult> {
    const result = await services.location.getLocation({ canPrompt: false });
    const previous = queryClient.getQueryState<LocationResult>(LOCATION_QUERY_KEY);
    const hasRecentPosition =
      previous?.data?.type === 'located' && Date.now() - previous.dataUpdatedAt < MAX_LOCATION_AGE_MS;
    if (result.type === 'unavailable' && hasRecentPosition) throw new Error('no position is available');
    return result;
  }

  const locationQuery = useQuery({
    queryKey: LOCATION_QUERY_KEY,
    queryFn: refreshLocation,
    refetchInterval: LOCATION_REFRESH_INTERVAL_MS,
    enabled: isDistanceMode,
    staleTime: Infinity,
  });

  const location = isDistanceMode ? locationQuery.data : undefined;
  const coordinates = location?.type === 'located' ? location.coordinates : null;
  return {
    appliedMode: isDistanceMode && coordinates === null ? 'name' : sortMode,
    coordinates,
    locationProblem: location && location.type !== 'located' ? location.type : null,
    isLocating: promptMutation.isPending || locationQuery.isLoading,
    selectMode: (mode) => (mode === 'distance' ? promptMutation.mutate() : setSortMode(mode)),
    sortRestAreas(restAreas) {
      if (coordinates) return sortByDistance(restAreas, coordinates);
      return sortMode === 'featured' ? sortByFeaturedOrder(restAreas) : sortByName(restAreas, i18n.language);
    },
  };
}
