import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ClosureHistory, Prediction } from '@/api/generated';
import { Card } from '@/components/common/Card';
import { useNowSelector } from '@/hooks/common/useClock';
import { formatCalendarDate, getJapanDate } from '@/lib/calendar';
import { spacing } from '@/lib/theme';
import { getJapanHour } from '@/lib/time';

import { ClosureNote } from './ClosureNote';
import { EstimateHeading } from './EstimateHeading';
import { HourlyChart } from './HourlyChart';

interface DayCardProps {
  prediction: Prediction;
  closureHistory: ClosureHistory[];
}

/** The hours of the day that is selected in the calendar. */
export function DayCard({ prediction, closureHistory }: DayCardProps): ReactElement {
  const { t } = useTranslation();
  const { date, peakLevel } = prediction;
  const currentHour = useNowSelector((nowMs) => (date === getJapanDate(nowMs) ? getJapanHour(nowMs) : null));
  return (
    <Card style={styles.card}>
      <EstimateHeading title={formatCalendarDate(date, t('predictions.datePattern'), t)} prediction={prediction} />
      {peakLevel !== null && <HourlyChart prediction={prediction} currentHour={currentHour} />}
      {closureHistory.map((history) => (
        <ClosureNote key={history.weekday} history={history} date={date} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
