import { createStore, type StoreApi } from 'zustand';

import { SECOND_MS } from '@/lib/time';

/** The server's `Date` header has a resolution of one second, and a slow response adds its transit time. */
const OFFSET_TOLERANCE_MS = 20 * SECOND_MS;

export interface ClockState {
  /** The server's time at the last tick. */
  nowMs: number;
  tick(): void;
  setServerTime(serverTimeMs: number): void;
}

export type ClockStore = StoreApi<ClockState>;

/** Follows the server's clock, so that ages and countdowns are right on a phone whose own clock is wrong. */
export function createClockStore(): ClockStore {
  let offsetMs = 0;
  return createStore<ClockState>()((set, get) => ({
    nowMs: Date.now(),
    tick: () => set({ nowMs: Date.now() + offsetMs }),
    setServerTime(serverTimeMs) {
      const measuredOffsetMs = serverTimeMs - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) offsetMs = measuredOffsetMs;
      get().tick();
    },
  }));
}
