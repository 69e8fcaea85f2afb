import { setImmediate } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { createBatchLoader } from '../../src/db/batch-loader.js';

const loadUpperCase = async (keys: string[]) => new Map(keys.map((key) => [key, key.toUpperCase()]));

describe('createBatchLoader', () => {
  it('answers concurrent lookups with one load of the distinct keys', async () => {
    const loadValues = vi.fn(loadUpperCase);
    const load = createBatchLoader(loadValues);

    const values = await Promise.all([load('a'), load('b'), load('a')]);

    expect(values).toEqual(['A', 'B', 'A']);
    expect(loadValues.mock.calls).toEqual([[['a', 'b']]]);
  });

  it('does not answer a lookup from a load that started before it', async () => {
    const pendingLoad = new Promise<Map<string, string>>(() => undefined);
    const load = createBatchLoader<string>(vi.fn(loadUpperCase).mockReturnValueOnce(pendingLoad));
    void load('a');
    await setImmediate();

    expect(await load('a')).toBe('A');
  });

  it('rejects only the lookups of a failed load', async () => {
    const load = createBatchLoader<string>(vi.fn(loadUpperCase).mockRejectedValueOnce(new Error('connection lost')));

    await expect(load('a')).rejects.toThrow('connection lost');
    expect(await load('a')).toBe('A');
  });
});
