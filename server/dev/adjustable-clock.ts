import { addMilliseconds, type Clock } from '../src/common/time.js';

export interface AdjustableClock extends Clock {
  advance(durationMs: number): void;
}

/** Runs ahead of `baseClock` by the sum of all advances. */
export function createAdjustableClock(baseClock: Clock): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => addMilliseconds(baseClock.now(), offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}
