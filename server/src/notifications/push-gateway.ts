import { once } from 'node:events';
import type { Logger } from '../common/logger.js';
import { SECOND_MS } from '../common/time.js';
import type { AlertText } from './alert-text.js';

const SEND_TIMEOUT_MS = 10 * SECOND_MS;

export interface PushMessage extends AlertText {
  userId: string;
  token: string;
  /** The rest area to open when the notification is tapped. */
  restAreaId: string;
}

/** `unregistered`: the vendor reports that the token no longer reaches a device. */
export type PushResult = 'accepted' | 'unregistered';

export interface PushGateway {
  /** Rejects if the message may be retried. `signal` aborts when the caller stops waiting. */
  send(message: PushMessage, signal: AbortSignal): Promise<PushResult>;
}

/** Rejects after the timeout even if the gateway ignores its signal. */
export async function sendWithTimeout(gateway: PushGateway, message: PushMessage): Promise<PushResult> {
  const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
  const result = await Promise.race([gateway.send(message, signal), once(signal, 'abort').then(() => null)]);
  if (!result) throw new Error(`the push gateway did not answer within ${SEND_TIMEOUT_MS} ms`);
  return result;
}

/** For a deployment without a push vendor. */
export function createLoggingPushGateway(logger: Logger): PushGateway {
  return {
    send({ userId, restAreaId }) {
      logger.warn({ userId, restAreaId }, 'alert not delivered: no push vendor is configured');
      return Promise.resolve('accepted');
    },
  };
}
