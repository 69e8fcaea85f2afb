import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { RestArea } from '@/api/generated';
import type { LocationResult } from '@/services/types';
import { createFullRestArea, createRestArea } from '@/testing/fixtures';
import { pressButton } from '@/testing/queries';
import { createTestRuntime, renderWithRuntime, stubApi } from '@/testing/runtime';

import { RestAreaListScreen } from '../RestAreaListScreen';

const REST_AREAS = [
  createRestArea({
    id: 'umihotaru',
    name: 'Umihotaru',
    nameJa: '海ほたる',
    nameKana: 'うみほたる',
    lng: 139.87,
    sortOrder: 2,
  }),
  createRestArea({ id: 'shibaura', name: 'Shibaura', nameJa: '芝浦', nameKana: 'しばうら', lat: 35.64, sortOrder: 1 }),
  createRestArea({ sortOrder: 3 }),
];

/** FlashList recycles its rows, so the order of the rendered tree is not the order on screen. */
function getListedNames() {
  return screen.UNSAFE_getByType(FlashList).props.data.map(({ name }: RestArea) => name);
}

function renderWithLocation(result: LocationResult) {
  const getLocation = jest.fn(async () => result);
  renderWithRuntime(
    <RestAreaListScreen />,
    createTestRuntime({ restAreas: REST_AREAS, services: { location: { getLocation } } }),
  );
  return getLocation;
}

function selectNearest() {
  fireEvent.press(screen.getByRole('button', { name: 'Sort: Featured' }));
  fireEvent.press(screen.getByRole('radio', { name: /Nearest/ }));
}

it('shows the status and the age of the last report', () => {
  renderWithRuntime(<RestAreaListScreen />, createTestRuntime({ restAreas: [createFullRestArea(6.5)] }));

  expect(screen.getByRole('button', { name: /^Daikoku, Full, 6 min ago/ })).toBeOnTheScreen();
});

it('marks a cached status whose reports have expired as last known', () => {
  renderWithRuntime(
    <RestAreaListScreen />,
    createTestRuntime({ restAreas: [createFullRestArea(130)], isOffline: true }),
  );

  expect(screen.getByText('Last known 2 h ago')).toBeOnTheScreen();
});

it('does not read the location until distance sorting is chosen', async () => {
  const getLocation = renderWithLocation({ type: 'denied' });

  await pressButton('Sort: Featured');

  expect(getLocation).not.toHaveBeenCalled();
});

it('sorts by distance', async () => {
  renderWithLocation({ type: 'located', coordinates: { lat: 35.46, lng: 139.9 } });

  selectNearest();

  await waitFor(() => expect(getListedNames()).toEqual(['Umihotaru', 'Daikoku', 'Shibaura']));
});

describe('distance sorting while the position changes', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function renderAfterMinutes(minutes: number, nextResult: LocationResult) {
    const getLocation = renderWithLocation({ type: 'located', coordinates: { lat: 35.46, lng: 139.9 } });
    selectNearest();
    await screen.findByRole('button', { name: 'Sort: Nearest' });
    getLocation.mockResolvedValue(nextResult);
    await act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));
  }

  it('follows the position', async () => {
    await renderAfterMinutes(2, { type: 'located', coordinates: { lat: 35.64, lng: 139.68 } });

    expect(getListedNames()[0]).toBe('Shibaura');
  });

  it('keeps its order while no position is available', async () => {
    await renderAfterMinutes(5, { type: 'unavailable' });

    expect(getListedNames()[0]).toBe('Umihotaru');
  });

  it('discards a position that is over 10 minutes old', async () => {
    await renderAfterMinutes(12, { type: 'unavailable' });

    expect(screen.getByText(/Can’t find your location/)).toBeOnTheScreen();
  });
});

it('sorts alphabetically when the location permission is denied', async () => {
  renderWithLocation({ type: 'denied' });

  selectNearest();

  await screen.findByText('Location is off, so the list is in A–Z order.');
  expect(getListedNames()).toEqual(['Daikoku', 'Shibaura', 'Umihotaru']);
});

it('sorts Japanese names by their kana reading', () => {
  const runtime = createTestRuntime({ restAreas: REST_AREAS });
  runtime.settingsStore.setState({ language: 'ja', sortMode: 'name' });

  renderWithRuntime(<RestAreaListScreen />, runtime);

  expect(getListedNames()).toEqual(['Umihotaru', 'Shibaura', 'Daikoku']);
});

it('loads the list on Retry after a first start offline', async () => {
  const runtime = createTestRuntime({ isOffline: true });
  stubApi(runtime, 'listRestAreas', { restAreas: [createRestArea()] });
  renderWithRuntime(<RestAreaListScreen />, runtime);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Daikoku')).toBeOnTheScreen();
});

it('reloads the list on pull to refresh', async () => {
  const runtime = createTestRuntime({ restAreas: [createRestArea()] });
  stubApi(runtime, 'listRestAreas', { restAreas: [createFullRestArea(0)] });
  renderWithRuntime(<RestAreaListScreen />, runtime);

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Full')).toBeOnTheScreen();
});
