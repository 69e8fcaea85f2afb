import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RestArea } from '@/api/generated';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { useNowSelector } from '@/hooks/common/useClock';
import { useIsOffline } from '@/hooks/common/useConnection';
import { useForecast } from '@/hooks/predictions/useForecast';
import { spacing } from '@/lib/theme';
import { getJapanHour } from '@/lib/time';

import { ChartSkeleton } from './ChartSkeleton';
import { ClosureNote } from './ClosureNote';
import { EstimateHeading } from './EstimateHeading';
import { HourlyBars } from './HourlyBars';

const BAR_HEIGHT = 52;

interface TodayCardProps {
  restArea: RestArea;
}

/** Today's estimate on a rest area's screen. It opens the calendar. */
export function TodayCard({ restArea }: TodayCardProps): ReactElement {
  const { t } = useTranslation();
  const state = useForecast(restArea.id);
  const hour = useNowSelector(getJapanHour);
  const isOffline = useIsOffline();

  if (isOffline && state.status !== 'ready') {
    return <Notice tone="neutral" icon="stats-chart" message={t('predictions.offline')} />;
  }
  if (state.status === 'loading') return <ChartSkeleton height={2 * BAR_HEIGHT} />;
  if (state.status === 'error') {
    const action = { label: t('common.retry'), onPress: state.retryLoad };
    return <Notice tone="neutral" icon="stats-chart" message={t('predictions.loadFailed')} action={action} />;
  }

  const { today, closureHistory } = state.forecast;
  return (
    <Card
      accessibilityHint={t('predictions.openCalendarHint')}
      onPress={() => router.navigate(`/rest-areas/${restArea.id}/calendar`)}
      style={styles.card}
    >
      <EstimateHeading title={t('predictions.today')} prediction={today} hasChevron />
      {today.peakLevel !== null && (
        <HourlyBars hourly={today.hourly} height={BAR_HEIGHT} currentHour={hour} selectedHour={hour} />
      )}
      {closureHistory.map((history) => (
        <ClosureNote key={history.weekday} history={history} date={today.date} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
