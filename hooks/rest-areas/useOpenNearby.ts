import { useStore } from 'zustand';

import type { RestArea } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { sortByDistance } from '@/lib/restAreaOrder';
import { isStatusExpired } from '@/lib/status';

const MAX_NEARBY_COUNT = 2;

/** The nearest open alternatives to a rest area that is full or closed, and none for any other status. */
export function useOpenNearby(restArea: RestArea): RestArea[] {
  const { restAreaStore, clockStore } = useRuntime();
  const restAreas = useStore(restAreaStore, (state) => state.restAreas) ?? [];
  const nowMs = useStore(clockStore, (state) => state.nowMs);
  if (restArea.status !== 'full' && restArea.status !== 'closed') return [];

  const openRestAreas = restAreas.filter((other) => other.status === 'open' && !isStatusExpired(other, nowMs));
  return sortByDistance(openRestAreas, restArea).slice(0, MAX_NEARBY_COUNT);
}
