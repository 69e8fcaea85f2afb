import { describe, expect, it, vi } from 'vitest';
import { repeatUntilAborted } from '../../src/common/repeat.js';
import { HOUR_MS } from '../../src/common/time.js';

describe('repeatUntilAborted', () => {
  it('reports a failure, and runs the work again', async () => {
    const controller = new AbortController();
    const error = new Error('connection lost');
    const work = vi.fn(async () => controller.abort()).mockRejectedValueOnce(error);
    const onError = vi.fn();

    await repeatUntilAborted(work, { delayMs: 0, signal: controller.signal, onError });

    expect(work).toHaveBeenCalledTimes(2);
    expect(onError).toHaveBeenCalledExactlyOnceWith(error);
  });

  it('ends the delay after a failure when the signal aborts', async () => {
    const controller = new AbortController();
    const work = vi.fn().mockRejectedValue(new Error('connection lost'));
    const onError = vi.fn();
    const onEnd = vi.fn();
    void repeatUntilAborted(work, { delayMs: HOUR_MS, signal: controller.signal, onError }).then(onEnd);
    await expect.poll(() => onError).toHaveBeenCalled();

    controller.abort();

    await expect.poll(() => onEnd).toHaveBeenCalled();
  });
});
