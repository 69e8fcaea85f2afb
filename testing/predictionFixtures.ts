import type { Prediction, PredictionCalendar } from '@/api/generated';
import { listForecastDates } from '@/lib/predictions';

/** One character per hour from 0 to 23: a level, or "-" for no data. */
export function parseHourly(pattern: string) {
  return [...pattern].map((character) => (character === '-' ? null : Number(character)));
}

export function createPrediction(date: string, overrides: Partial<Prediction> = {}): Prediction {
  return {
    restAreaId: 'daikoku',
    date,
    isHoliday: false,
    holidayName: null,
    holidayNameEn: null,
    hourly: parseHourly('11100001111-111111223332'),
    sampleCounts: Array(24).fill(3),
    peakLevel: 3,
    generatedAt: '2027-01-08T18:00:00.000Z',
    ...overrides,
  };
}

export function createPremiumCalendar(today: string, overrides: Partial<PredictionCalendar> = {}): PredictionCalendar {
  const predictions = listForecastDates(today).map((date) => createPrediction(date));
  return { today, predictions, lockedDates: [], closureHistory: [], ...overrides };
}

export function createFreeCalendar(today: string, overrides: Partial<PredictionCalendar> = {}): PredictionCalendar {
  const lockedDates = listForecastDates(today).slice(1);
  return { today, predictions: [createPrediction(today)], lockedDates, closureHistory: [], ...overrides };
}
