import * as Location from 'expo-location';

import type { LocationProvider } from './types';

const MAX_POSITION_AGE_MS = 60_000;
export const POSITION_TIMEOUT_MS = 10_000;

/** expo-location has no timeout of its own, and a tunnel gives no position. */
function getCurrentPosition(canPrompt: boolean): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: canPrompt })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const deviceLocation: LocationProvider = {
  async getLocation({ canPrompt }) {
    const permission = canPrompt
      ? await Location.requestForegroundPermissionsAsync()
      : await Location.getForegroundPermissionsAsync();
    if (!permission.granted) return { type: 'denied' };
    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentPosition(canPrompt));
    return position
      ? { type: 'located', coordinates: { lat: position.coords.latitude, lng: position.coords.longitude } }
      : { type: 'unavailable' };
  },
};
