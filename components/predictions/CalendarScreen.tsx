import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestArea } from '@/api/generated';
import { ErrorState } from '@/components/common/ErrorState';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { useForecast } from '@/hooks/predictions/useForecast';
import { useRestAreaLabels } from '@/hooks/rest-areas/useRestArea';

import { ChartSkeleton } from './ChartSkeleton';
import { WEEK_HEIGHT } from './DayTile';
import { ForecastCalendar } from './ForecastCalendar';

interface CalendarScreenProps {
  restArea: RestArea;
}

export function CalendarScreen({ restArea }: CalendarScreenProps): ReactElement {
  const { t } = useTranslation();
  const { name } = useRestAreaLabels(restArea);
  const state = useForecast(restArea.id);
  return (
    <Screen header={<Header title={t('predictions.title')} subtitle={name} hasBackButton />}>
      <ScrollContent>
        {state.status === 'loading' && (
          <>
            <ChartSkeleton height={5 * WEEK_HEIGHT} />
            <ChartSkeleton height={3 * WEEK_HEIGHT} />
          </>
        )}
        {state.status === 'error' && <ErrorState error={state.error} onRetryPress={state.retryLoad} />}
        {state.status === 'ready' && <ForecastCalendar forecast={state.forecast} />}
      </ScrollContent>
    </Screen>
  );
}
