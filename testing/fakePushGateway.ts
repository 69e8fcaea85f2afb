import type { PermissionState, PushAlert } from '@/services/types';

/** A gateway whose prompt is answered with `promptAnswer`. `deliverAlert` simulates an incoming notification. */
export function createFakePushGateway(permission: PermissionState, promptAnswer: PermissionState = 'granted') {
  const handlers = new Set<(alert: PushAlert) => void>();
  const getPermission = jest.fn(async () => permission);
  return {
    getPermission,
    requestPermission: jest.fn(async () => {
      getPermission.mockResolvedValue(promptAnswer);
      return promptAnswer;
    }),
    register: jest.fn(async () => 'push-token'),
    onReceive(handler: (alert: PushAlert) => void) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    deliverAlert: (alert: PushAlert) => handlers.forEach((handler) => handler(alert)),
  };
}
