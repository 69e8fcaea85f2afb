import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useNowSelector } from '@/hooks/common/useClock';
import { useForecast } from '@/hooks/predictions/useForecast';
import { formatWeekday } from '@/lib/calendar';
import { isClosureLikely, roundTime } from '@/lib/closureHistory';

interface ClosureWarningProps {
  restAreaId: string;
}

/** Renders nothing except around the time at which the rest area usually closes on this weekday. */
export function ClosureWarning({ restAreaId }: ClosureWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const state = useForecast(restAreaId);
  const closureHistory = state.status === 'ready' ? state.forecast.closureHistory : [];
  const message = useNowSelector((nowMs) => {
    const history = closureHistory.find((candidate) => isClosureLikely(candidate, nowMs));
    if (!history) return null;
    const weekday = formatWeekday(history.weekday, 'dddd', t);
    return t('predictions.closureWarning', { weekday, time: roundTime(history.medianTime) });
  });
  return message === null ? null : <Notice icon="warning" message={message} />;
}
