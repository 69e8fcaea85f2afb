import { setTimeout } from 'node:timers/promises';

interface RepeatOptions {
  delayMs: number;
  signal: AbortSignal;
  onError: (error: unknown) => void;
}

/** Runs `work` again `delayMs` after each completion or failure. Resolves after the run during which `signal` aborts. */
export async function repeatUntilAborted(
  work: () => Promise<void>,
  { delayMs, signal, onError }: RepeatOptions,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await work();
      await setTimeout(delayMs, undefined, { signal });
    } catch (error) {
      if (signal.aborted) return;
      onError(error);
      await setTimeout(delayMs);
    }
  }
}
