import { useNowSelector } from '@/hooks/common/useClock';
import { parseLevel, type Level } from '@/lib/predictions';
import { getJapanHour } from '@/lib/time';

import { useForecast } from './useForecast';

/** The estimate for this hour. Null while it loads, and for an hour without data. */
export function useCurrentHourLevel(restAreaId: string): Level | null {
  const state = useForecast(restAreaId);
  const hour = useNowSelector(getJapanHour);
  return state.status === 'ready' ? parseLevel(state.forecast.today.hourly[hour]) : null;
}
