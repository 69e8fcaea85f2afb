import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionState, PushAlert, PushGateway, Unsubscribe } from './types';

/** Equals `defaultChannel` in app.json. */
const ANDROID_CHANNEL_ID = 'alerts';

function getPermissionState({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionState {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 and later report `denied` before the first prompt, too.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Android shows neither the permission prompt nor an alert until the app has a channel. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Aiteru',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function subscribeToAlerts(handler: (alert: PushAlert) => void): Unsubscribe {
  // expo-notifications fills `data` from the `body` key of an APNs payload, and from the `data` key of an FCM message.
  function deliverAlert({ request }: Notifications.Notification, isOpened: boolean): void {
    const { title, body, data } = request.content;
    if (typeof data?.restAreaId === 'string') {
      handler({ title: title ?? '', body: body ?? '', restAreaId: data.restAreaId, isOpened });
    }
  }

  function deliverResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive the same tap again.
    Notifications.clearLastNotificationResponse();
    deliverAlert(response.notification, true);
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) => deliverAlert(notification, false)),
    Notifications.addNotificationResponseReceivedListener(deliverResponse),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    deliverResponse(launchResponse);
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Sets no notification handler, so the system shows nothing in the foreground, where the app shows the alert. */
export const devicePushGateway: PushGateway = {
  async getPermission() {
    return getPermissionState(await Notifications.getPermissionsAsync());
  },
  async requestPermission() {
    await createAndroidChannel();
    return getPermissionState(await Notifications.requestPermissionsAsync());
  },
  async register() {
    await createAndroidChannel();
    const { data: token } = await Notifications.getDevicePushTokenAsync();
    return token;
  },
  onReceive: subscribeToAlerts,
};
