import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { devicePushGateway } from '../pushGateway';

jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);
const handler = jest.fn();
const alert = { title: 'Daikoku', body: 'Full', restAreaId: 'daikoku' };

function createNotification(data = { restAreaId: 'daikoku' }) {
  return { request: { content: { title: 'Daikoku', body: 'Full', data } } };
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getLastNotificationResponse.mockReturnValue(null);
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
});

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
])('reports the permission as %s for %j', async (expectedState, response) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await devicePushGateway.getPermission()).toBe(expectedState);
});

it('creates a channel for the prompt on Android only', async () => {
  await devicePushGateway.requestPermission();

  expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('registers with the native device token', async () => {
  expect(await devicePushGateway.register()).toBe('device-token');
});

it('delivers a foreground notification as not opened', () => {
  devicePushGateway.onReceive(handler);

  library.addNotificationReceivedListener.mock.calls[0][0](createNotification());

  expect(handler.mock.calls).toEqual([[{ ...alert, isOpened: false }]]);
});

it('delivers a tapped notification as opened', () => {
  devicePushGateway.onReceive(handler);

  library.addNotificationResponseReceivedListener.mock.calls[0][0]({ notification: createNotification() });

  expect(handler.mock.calls).toEqual([[{ ...alert, isOpened: true }]]);
});

it('delivers the notification that launched the app once', () => {
  library.getLastNotificationResponse.mockReturnValue({ notification: createNotification() });

  devicePushGateway.onReceive(handler);
  devicePushGateway.onReceive(handler);

  expect(handler.mock.calls).toEqual([[{ ...alert, isOpened: true }]]);
});

it.each([null, {}, { restAreaId: 7 }])('ignores a notification whose data is %j', (data) => {
  devicePushGateway.onReceive(handler);

  library.addNotificationReceivedListener.mock.calls[0][0](createNotification(data));

  expect(handler).not.toHaveBeenCalled();
});

it('removes both listeners on unsubscribe', () => {
  devicePushGateway.onReceive(handler)();

  expect(library.addNotificationReceivedListener.mock.results[0].value.remove).toHaveBeenCalled();
  expect(library.addNotificationResponseReceivedListener.mock.results[0].value.remove).toHaveBeenCalled();
});
