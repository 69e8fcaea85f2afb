import type { Logger } from '../common/logger.js';
import type { AlertText } from './alert-text.js';

export interface PushMessage extends AlertText {
  userId: string;
  token: string;
  /** The rest area to open when the notification is tapped. */
  restAreaId: string;
}

/** `unregistered`: the vendor reports that the token no longer reaches a device. */
export type PushResult = 'accepted' | 'unregistered';

export interface PushGateway {
  /** Rejects if the message may be retried, and must do so once `signal` aborts. */
  send(message: PushMessage, signal: AbortSignal): Promise<PushResult>;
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
