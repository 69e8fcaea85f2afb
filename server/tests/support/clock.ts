import { createAdjustableClock } from '../../dev/adjustable-clock.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/common/time.js';

/** Saturday, 12:00 in Japan. */
export const START_TIME = new Date('2027-01-09T03:00:00Z');

/** Returns START_TIME until a test advances it. */
export function createTestClock() {
  const clock = createAdjustableClock({ now: () => START_TIME });
  return {
    ...clock,
    advanceMinutes: (minutes: number) => clock.advance(minutes * MINUTE_MS),
    advanceHours: (hours: number) => clock.advance(hours * HOUR_MS),
    advanceDays: (days: number) => clock.advance(days * DAY_MS),
    advanceTo: (time: string) => clock.advance(Date.parse(time) - clock.now().getTime()),
  };
}
