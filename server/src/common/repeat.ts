import { setTimeout } from 'node:timers/promises';

interface RepeatOptions {
  delayMs: number;
  signal: AbortSignal;
  onError: (error: unknown) => void;
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
async function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  try {
    await setTimeout(delayMs, undefined, { signal });
  } catch (error) {
    if (!signal.aborted) throw error;
  }
}

/** Runs `work` again `delayMs` after each completion or failure. Resolves after the run during which `signal` aborts. */
export async function repeatUntilAborted(
  work: () => Promise<void>,
  { delayMs, signal, onError }: RepeatOptions,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await work();
    } catch (error) {
      if (!signal.aborted) onError(error);
    }
    await waitForDelay(delayMs, signal);
  }
}
