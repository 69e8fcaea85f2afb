import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import type { Forecast } from '@/hooks/predictions/useForecast';
import { formatCalendarDate, formatWeekday, getMonthStart, type CalendarDate } from '@/lib/calendar';
import { listForecastDates } from '@/lib/predictions';
import { spacing } from '@/lib/theme';

import { CalendarLegend } from './CalendarLegend';
import { MAX_GRID_FONT_SCALE } from './DayTile';
import { MonthGrid } from './MonthGrid';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

interface MonthCardProps {
  forecast: Forecast;
  selectedDate: CalendarDate;
  onDayPress: (date: CalendarDate) => void;
}

/** Pages through the months that the 30 days touch. */
export function MonthCard({ forecast, selectedDate, onDayPress }: MonthCardProps): ReactElement {
  const { t } = useTranslation();
  const today = forecast.today.date;
  const monthStarts = listForecastDates(today).map(getMonthStart);
  const [pickedMonthStart, setPickedMonthStart] = useState<CalendarDate>();
  const monthStart = monthStarts.find((candidate) => candidate === pickedMonthStart) ?? getMonthStart(today);
  const previousMonthStart = monthStarts.findLast((candidate) => candidate < monthStart);
  const nextMonthStart = monthStarts.find((candidate) => candidate > monthStart);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('predictions.previousMonth')}
          disabled={previousMonthStart === undefined}
          onPress={() => setPickedMonthStart(previousMonthStart)}
        />
        <Text role="heading" size="large" weight="bold" align="center" style={styles.fill}>
          {formatCalendarDate(monthStart, t('predictions.monthPattern'), t)}
        </Text>
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={t('predictions.nextMonth')}
          disabled={nextMonthStart === undefined}
          onPress={() => setPickedMonthStart(nextMonthStart)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            size="small"
            weight="bold"
            tone="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.fill}
          >
            {formatWeekday(weekday, 'dd', t)}
          </Text>
        ))}
      </View>
      <MonthGrid monthStart={monthStart} forecast={forecast} selectedDate={selectedDate} onDayPress={onDayPress} />
      <View style={styles.legend}>
        <CalendarLegend />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  legend: { marginTop: spacing.sm },
});
