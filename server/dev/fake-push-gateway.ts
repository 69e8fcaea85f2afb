import { randomUUID } from 'node:crypto';
import type { Clock } from '../src/common/time.js';
import type { PushGateway, PushMessage } from '../src/notifications/push-gateway.js';

export interface RecordedPush extends PushMessage {
  id: string;
  sentAt: string;
}

export interface FakePushGateway extends PushGateway {
  /** Oldest first. */
  pushes: RecordedPush[];
}

export function createFakePushGateway(clock: Clock): FakePushGateway {
  const pushes: RecordedPush[] = [];
  return {
    pushes,
    send(message) {
      pushes.push({ ...message, id: randomUUID(), sentAt: clock.now().toISOString() });
      return Promise.resolve('accepted');
    },
  };
}
