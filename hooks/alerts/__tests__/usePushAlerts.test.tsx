import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { ToastHost } from '@/components/common/ToastHost';
import { RuntimeProvider } from '@/context/RuntimeProvider';
import { createFakePushGateway } from '@/testing/fakePushGateway';
import { createTestRuntime } from '@/testing/runtime';

import { usePushAlerts } from '../usePushAlerts';

const alert = { title: 'Daikoku', body: 'Now Closed', restAreaId: 'daikoku' };

function Layout() {
  usePushAlerts();
  return (
    <>
      <Stack />
      <ToastHost />
    </>
  );
}

function renderApp(pushGateway) {
  const runtime = createTestRuntime({ services: { pushGateway } });
  renderRouter(
    { _layout: Layout, index: () => null, 'rest-areas/[id]/index': () => null },
    { wrapper: ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider> },
  );
  return runtime;
}

it('shows a foreground alert without leaving the screen', () => {
  const pushGateway = createFakePushGateway('granted');
  renderApp(pushGateway);

  act(() => pushGateway.deliverAlert({ ...alert, isOpened: false }));

  expect(screen.getByText(/Daikoku\sNow Closed/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/');
});

it("opens the rest area from a foreground alert's action", () => {
  const pushGateway = createFakePushGateway('granted');
  renderApp(pushGateway);
  act(() => pushGateway.deliverAlert({ ...alert, isOpened: false }));

  fireEvent.press(screen.getByText('View'));

  expect(screen).toHavePathname('/rest-areas/daikoku');
});

it('opens the rest area of a tapped notification', () => {
  const pushGateway = createFakePushGateway('granted');
  renderApp(pushGateway);

  act(() => pushGateway.deliverAlert({ ...alert, isOpened: true }));

  expect(screen).toHavePathname('/rest-areas/daikoku');
});

it('opens the rest area of the notification that launched the app', async () => {
  renderApp({
    ...createFakePushGateway('granted'),
    onReceive(handler) {
      handler({ ...alert, isOpened: true });
      return () => {};
    },
  });

  await waitFor(() => expect(screen).toHavePathname('/rest-areas/daikoku'));
});

it('reads the permission again on return to the app', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const runtime = renderApp(createFakePushGateway('denied'));

  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(runtime.pushStore.getState().permission).toBe('denied');
});
