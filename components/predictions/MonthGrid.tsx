import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useTheme } from '@/hooks/common/useTheme';
import type { Forecast } from '@/hooks/predictions/useForecast';
import {
  formatCalendarDate,
  getDayOfMonth,
  listMonthWeeks,
  type CalendarDate,
  type CalendarWeek,
} from '@/lib/calendar';
import { formatLevel, parseLevel } from '@/lib/predictions';

import { DayTile, MAX_GRID_FONT_SCALE } from './DayTile';
import { LockedWeeks } from './LockedWeeks';
import { WeekRow } from './WeekRow';

interface MonthGridProps {
  monthStart: CalendarDate;
  forecast: Forecast;
  selectedDate: CalendarDate;
  onDayPress: (date: CalendarDate) => void;
}

export function MonthGrid({ monthStart, forecast, selectedDate, onDayPress }: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = forecast.today.date;

  function renderDay(date: CalendarDate): ReactElement | null {
    const prediction = forecast.predictionsByDate.get(date);
    if (!prediction) {
      if (forecast.isLocked && date > today) return null;
      return (
        <Text aria-hidden tone="textSecondary" align="center" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {getDayOfMonth(date)}
        </Text>
      );
    }

    const { isHoliday } = prediction;
    const level = parseLevel(prediction.peakLevel);
    const isSelected = date === selectedDate;
    const labelParts = [
      date === today && t('predictions.today'),
      formatCalendarDate(date, t('predictions.datePattern'), t),
      isHoliday && t('predictions.holiday'),
      level === null ? t('predictions.noData') : t('predictions.peak', { level: formatLevel(level, t) }),
    ];
    const tone = level === null ? colors.tones.neutral : colors.levelTones[level];
    return (
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-selected={isSelected}
        onPress={() => onDayPress(date)}
      >
        <DayTile date={date} level={level} tone={tone} isHoliday={isHoliday} isSelected={isSelected} />
      </Touchable>
    );
  }

  function renderWeeks(weeks: CalendarWeek[]): ReactElement[] {
    return weeks.map((week) => <WeekRow key={week.join()} week={week} renderDay={renderDay} />);
  }

  const weeks = listMonthWeeks(monthStart);
  if (!forecast.isLocked) return <View>{renderWeeks(weeks)}</View>;

  const remainingWeeks = weeks.filter((week) => week.some((date) => date !== null && date >= today));
  return (
    <View>
      {renderWeeks(weeks.filter((week) => !remainingWeeks.includes(week)))}
      <LockedWeeks weeks={remainingWeeks} today={today}>
        {renderWeeks(remainingWeeks.filter((week) => week.includes(today)))}
      </LockedWeeks>
    </View>
  );
}
