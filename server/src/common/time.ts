export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export function addMilliseconds(time: Date, durationMs: number): Date {
  return new Date(time.getTime() + durationMs);
}

export function isInFuture(time: Date | null, now: Date): time is Date {
  return time !== null && time > now;
}

export function findEarliest(times: (Date | null)[]): Date | null {
  let earliest: Date | null = null;
  for (const time of times) {
    if (time !== null && (earliest === null || time < earliest)) earliest = time;
  }
  return earliest;
}
