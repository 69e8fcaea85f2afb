import type { Clock } from '../common/time.js';
import type { Queryable } from '../db/database.js';
import { loadSnapshot, type RestAreaSnapshot } from './snapshot.js';

export interface RestAreaCache {
  /** Concurrent callers share one load. */
  getSnapshot(): Promise<RestAreaSnapshot>;
  invalidate(): void;
  /** Caching is correct only while the process receives change notifications, so it starts disabled. */
  setEnabled(isEnabled: boolean): void;
}

export function createRestAreaCache(db: Queryable, clock: Clock): RestAreaCache {
  let isEnabled = false;
  let cachedLoad: Promise<RestAreaSnapshot> | undefined;

  function evictLoad(load: Promise<RestAreaSnapshot>): void {
    if (cachedLoad === load) cachedLoad = undefined;
  }

  async function getSnapshot(): Promise<RestAreaSnapshot> {
    const now = clock.now();
    if (!isEnabled) return loadSnapshot(db, now);

    const load = (cachedLoad ??= loadSnapshot(db, now));
    try {
      const snapshot = await load;
      if (!snapshot.expiresAt || now < snapshot.expiresAt) return snapshot;
    } catch (error) {
      evictLoad(load);
      throw error;
    }
    evictLoad(load);
    return getSnapshot();
  }

  return {
    getSnapshot,
    invalidate() {
      cachedLoad = undefined;
    },
    setEnabled(value) {
      isEnabled = value;
      cachedLoad = undefined;
    },
  };
}
