import { z } from '@hono/zod-openapi';
import { timeOfDaySchema, timestampSchema } from '../common/schemas.js';
import { restAreaIdSchema } from '../rest-areas/schemas.js';

const dateSchema = z.iso.date().openapi({ description: 'Calendar date in Japan.' });
const levelSchema = z.int().min(0).max(3).nullable();

export const predictionSchema = z
  .object({
    restAreaId: restAreaIdSchema,
    date: dateSchema,
    isHoliday: z.boolean(),
    holidayName: z.string().nullable().openapi({ description: 'In Japanese.' }),
    holidayNameEn: z.string().nullable(),
    hourly: z.array(levelSchema).openapi({ description: 'Hours 0 to 23: 0 (Empty) to 3 (Full), null without data.' }),
    sampleCounts: z.array(z.int()).openapi({ description: 'Number of reports behind each element of `hourly`.' }),
    peakLevel: levelSchema.openapi({ description: 'null if no hour has data.' }),
    generatedAt: timestampSchema,
  })
  .openapi('Prediction');

export const closureHistorySchema = z
  .object({
    weekday: z.int().min(0).max(6).openapi({ description: '0 is Sunday. The day runs from 06:00 to 06:00.' }),
    closedDayCount: z.int(),
    observedDayCount: z.int(),
    medianTime: timeOfDaySchema.openapi({ description: "Median of each day's first Closed report, in Japan time." }),
  })
  .openapi('ClosureHistory');

export const predictionCalendarSchema = z
  .object({
    today: dateSchema,
    predictions: z.array(predictionSchema).openapi({ description: '30 days from today; only today without premium.' }),
    lockedDates: z.array(dateSchema).openapi({ description: 'The dates that premium unlocks.' }),
    closureHistory: z.array(closureHistorySchema).openapi({
      description: "Without premium, only the weekdays of today's date and of the running 06:00 day.",
    }),
  })
  .openapi('PredictionCalendar');

export type Prediction = z.infer<typeof predictionSchema>;
export type ClosureHistory = z.infer<typeof closureHistorySchema>;
export type PredictionCalendar = z.infer<typeof predictionCalendarSchema>;
