import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { createFakePushGateway } from '@/testing/fakePushGateway';
import { createRestArea, createUser } from '@/testing/fixtures';
import { launchApp, openUrl, pressHardwareBack } from '@/testing/launchApp';
import { pressButton } from '@/testing/queries';
import { createTestRuntime } from '@/testing/runtime';

jest.mock('expo-application', () => ({ applicationId: 'app.aiteru' }));

const OAUTH_REDIRECT_URL = 'app.aiteru:/oauthredirect?code=abc&state=xyz';
const TAPPED_ALERT = { title: 'Daikoku', body: 'Full', restAreaId: 'daikoku', isOpened: true };

function createAppRuntime(options: Parameters<typeof createTestRuntime>[0] = {}) {
  const restAreas = [createRestArea(), createRestArea({ id: 'oi', name: 'Oi' })];
  const runtime = createTestRuntime({ restAreas, ...options });
  runtime.settingsStore.setState({ hasSeenWelcome: true });
  return runtime;
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

describe('a link from a cold start', () => {
  it('opens its rest area', async () => {
    await launchApp(createAppRuntime(), 'aiteru://rest-areas/daikoku');

    expect(getHeading('Daikoku')).toBeOnTheScreen();
  });

  it('has the list beneath it', async () => {
    await launchApp(createAppRuntime(), 'aiteru://rest-areas/daikoku');

    act(() => router.back());

    expect(screen.getByRole('button', { name: /^Daikoku,/ })).toBeOnTheScreen();
  });

  it('keeps its destination while Welcome is shown', async () => {
    const runtime = createAppRuntime();
    runtime.settingsStore.setState({ hasSeenWelcome: false });
    await launchApp(runtime, 'aiteru://rest-areas/daikoku');

    await pressButton('I understand');

    expect(getHeading('Daikoku')).toBeOnTheScreen();
  });

  it.each(['aiteru://no/such/screen', 'aiteru://rest-areas/nowhere'])('leads from %s to the list', async (url) => {
    await launchApp(createAppRuntime(), url);

    await pressButton('Go to rest areas');

    expect(screen.getByRole('button', { name: /^Daikoku,/ })).toBeOnTheScreen();
  });
});

describe("Google's redirect", () => {
  it('opens the list from a cold start', async () => {
    await launchApp(createAppRuntime(), OAUTH_REDIRECT_URL);

    expect(screen.getByRole('button', { name: /^Daikoku,/ })).toBeOnTheScreen();
  });

  it('leaves Sign in open', async () => {
    await launchApp(createAppRuntime(), 'aiteru://sign-in');

    await openUrl(OAUTH_REDIRECT_URL);

    expect(screen.getByRole('button', { name: /Google/ })).toBeOnTheScreen();
  });
});

it('opens a link in the running app', async () => {
  await launchApp(createAppRuntime());

  await openUrl('aiteru://rest-areas/oi');

  expect(getHeading('Oi')).toBeOnTheScreen();
});

describe('a tapped alert', () => {
  function createLaunchedRuntime() {
    const pushGateway = createFakePushGateway('granted');
    jest.spyOn(pushGateway, 'onReceive').mockImplementationOnce((handler) => {
      handler(TAPPED_ALERT);
      return () => undefined;
    });
    return createAppRuntime({ services: { pushGateway } });
  }

  it('opens its rest area from a cold start', async () => {
    await launchApp(createLaunchedRuntime());

    expect(getHeading('Daikoku')).toBeOnTheScreen();
  });

  it('has the list beneath it after a cold start', async () => {
    await launchApp(createLaunchedRuntime());

    act(() => router.back());

    expect(screen.getByRole('button', { name: /^Daikoku,/ })).toBeOnTheScreen();
  });

  it('opens its rest area above another one', async () => {
    const pushGateway = createFakePushGateway('granted');
    await launchApp(createAppRuntime({ services: { pushGateway } }), 'aiteru://rest-areas/oi');

    await act(async () => pushGateway.deliverAlert(TAPPED_ALERT));
    expect(getHeading('Daikoku')).toBeOnTheScreen();

    act(() => router.back());
    expect(getHeading('Oi')).toBeOnTheScreen();
  });
});

it('recovers from an error in a screen on Retry', async () => {
  // React logs every error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const Banner = jest.fn((): null => {
    throw new Error('render failed');
  });
  await launchApp(createAppRuntime({ services: { bannerAds: { Banner } } }));
  expect(logError).toHaveBeenCalledTimes(1);
  Banner.mockReturnValue(null);

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: /^Daikoku,/ })).toBeOnTheScreen();
});

describe("Android's Back", () => {
  if (Platform.OS !== 'android') return;

  async function editNickname() {
    await launchApp(createAppRuntime({ user: createUser() }), 'aiteru://profile/edit');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Nickname'), 'Mio2'));
  }

  it('asks before it leaves a changed form', async () => {
    await editNickname();

    await pressHardwareBack();

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes the confirmation and keeps the changes', async () => {
    await editNickname();

    await pressHardwareBack();
    await pressHardwareBack();

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Mio2');
  });

  it('exits from Welcome instead of closing the screen beneath it', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    const runtime = createAppRuntime();
    runtime.settingsStore.setState({ hasSeenWelcome: false });
    await launchApp(runtime, 'aiteru://rest-areas/daikoku');

    await pressHardwareBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});
