import { setImmediate } from 'node:timers/promises';

/** Resolves to undefined if `key` has no row. */
export type BatchLoader<Value> = (key: string) => Promise<Value | undefined>;

/**
 * Merges the lookups of one turn of the event loop into one call of `loadValues`, so that a busier process sends fewer
 * queries per request. Nothing is cached: a lookup sees every transaction that was committed before it.
 */
export function createBatchLoader<Value>(
  loadValues: (keys: string[]) => Promise<Map<string, Value>>,
): BatchLoader<Value> {
  const pendingKeys = new Set<string>();
  let pendingBatch: Promise<Map<string, Value>> | undefined;

  async function loadBatch(): Promise<Map<string, Value>> {
    await setImmediate();
    const keys = [...pendingKeys];
    pendingKeys.clear();
    pendingBatch = undefined;
    return loadValues(keys);
  }

  return async (key) => {
    pendingKeys.add(key);
    pendingBatch ??= loadBatch();
    return (await pendingBatch).get(key);
  };
}
