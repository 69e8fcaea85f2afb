import * as Location from 'expo-location';

import { deviceLocation, POSITION_TIMEOUT_MS } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const position = { coords: { latitude: 35.46, longitude: 139.68 } };
const locatedResult = { type: 'located', coordinates: { lat: 35.46, lng: 139.68 } };

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  library.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  library.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  library.getLastKnownPositionAsync.mockResolvedValue(null);
});

it('shows no prompt when canPrompt is false', async () => {
  expect(await deviceLocation.getLocation({ canPrompt: false })).toEqual({ type: 'denied' });
  expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('uses a recent position', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(position);

  expect(await deviceLocation.getLocation({ canPrompt: true })).toEqual(locatedResult);
});

it('measures the position when there is no recent one', async () => {
  library.getCurrentPositionAsync.mockResolvedValue(position);

  expect(await deviceLocation.getLocation({ canPrompt: true })).toEqual(locatedResult);
});

it('is unavailable when location services are off', async () => {
  library.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await deviceLocation.getLocation({ canPrompt: true })).toEqual({ type: 'unavailable' });
});

it('is unavailable when no position arrives before the timeout', async () => {
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const resultPromise = deviceLocation.getLocation({ canPrompt: true });
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await resultPromise).toEqual({ type: 'unavailable' });
});
