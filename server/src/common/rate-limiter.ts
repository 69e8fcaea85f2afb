import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { createRateLimitError } from './errors.js';

interface RateLimiter {
  /** Rejects with RATE_LIMITED once `key` has used up the current window. */
  consume(key: string): Promise<void>;
}

/** A fixed-window limit within one process. Per-member limits are quotas, which are kept in SQL. */
export function createRateLimiter(limit: number, windowSeconds: number, unit: string): RateLimiter {
  const limiter = new RateLimiterMemory({ points: limit, duration: windowSeconds });
  return {
    async consume(key) {
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw createRateLimitError(`${limit} ${unit} in ${windowSeconds} s`, rejection.msBeforeNext);
      }
    },
  };
}
