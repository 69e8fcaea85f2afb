import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common/Text';
import type { Forecast } from '@/hooks/predictions/useForecast';

import { DayCard } from './DayCard';
import { MonthCard } from './MonthCard';

interface ForecastCalendarProps {
  forecast: Forecast;
}

export function ForecastCalendar({ forecast }: ForecastCalendarProps): ReactElement {
  const { t } = useTranslation();
  const [pickedDate, setPickedDate] = useState(forecast.today.date);
  // The picked day can pass or become locked while the screen is open.
  const prediction = forecast.predictionsByDate.get(pickedDate) ?? forecast.today;
  return (
    <>
      <MonthCard forecast={forecast} selectedDate={prediction.date} onDayPress={setPickedDate} />
      <DayCard prediction={prediction} closureHistory={forecast.closureHistory} />
      <Text size="caption" tone="textSecondary" align="center">
        {t('predictions.method')}
      </Text>
    </>
  );
}
