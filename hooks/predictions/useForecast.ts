import { useQuery } from '@tanstack/react-query';

import type { ClosureHistory, Prediction } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { useNowSelector } from '@/hooks/common/useClock';
import { useIsPremium } from '@/hooks/premium/usePremium';
import { getJapanDate, type CalendarDate } from '@/lib/calendar';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';

const STALE_TIME_MS = 10 * MINUTE_MS;

/** The app's midnight can be some seconds away from the server's, so one refetch is not enough. */
const DATE_CHANGE_REFETCH_INTERVAL_MS = 3 * SECOND_MS;

export interface Forecast {
  today: Prediction;
  /** The days that the user may see, from today on. */
  predictionsByDate: Map<CalendarDate, Prediction>;
  closureHistory: ClosureHistory[];
  /** True when the days after today need premium. */
  isLocked: boolean;
}

type ForecastState =
  | { status: 'loading' }
  | { status: 'error'; error: unknown; retryLoad: () => void }
  | { status: 'ready'; forecast: Forecast };

/** The response stays cached past midnight and the end of premium, so both are applied to it on every render. */
export function useForecast(restAreaId: string): ForecastState {
  const { api } = useRuntime();
  const todayDate = useNowSelector(getJapanDate);
  const isPremium = useIsPremium();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['predictions', restAreaId],
    queryFn: async () => (await api.getPredictions({ path: { id: restAreaId } })).data,
    staleTime: STALE_TIME_MS,
    // A rest area that was opened once still has its estimate after the connection has dropped.
    gcTime: Infinity,
    refetchInterval({ state }) {
      const isOtherDate = state.status === 'success' && state.data?.today !== todayDate;
      return isOtherDate ? DATE_CHANGE_REFETCH_INTERVAL_MS : false;
    },
  });

  const isLocked = !isPremium || data?.lockedDates.length !== 0;
  const predictions = data?.predictions.filter(({ date }) => (isLocked ? date === todayDate : date >= todayDate));
  const predictionsByDate = new Map(predictions?.map((prediction) => [prediction.date, prediction]));
  const today = predictionsByDate.get(todayDate);

  if (data && today) {
    return { status: 'ready', forecast: { today, predictionsByDate, closureHistory: data.closureHistory, isLocked } };
  }
  return error && !isFetching ? { status: 'error', error, retryLoad: () => void refetch() } : { status: 'loading' };
}
