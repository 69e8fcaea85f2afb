import { act, render } from '@testing-library/react-native';
import * as ExpoLinking from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { DeviceEventEmitter, Linking } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Runtime } from '@/context/createRuntime';
import { RuntimeProvider } from '@/context/RuntimeProvider';

const addUrlListener = jest.spyOn(ExpoLinking, 'addEventListener');

/** Renders the routes in app/. Unlike `renderRouter`, it gives the router its URL as iOS and Android do. */
export async function launchApp(runtime: Runtime, launchUrl = 'aiteru:///') {
  jest.useFakeTimers();
  jest.spyOn(ExpoLinking, 'getLinkingURL').mockReturnValue(launchUrl);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
  render(
    <GestureHandlerRootView>
      <RuntimeProvider runtime={runtime}>
        <ExpoRoot context={getMockContext('./app')} />
      </RuntimeProvider>
    </GestureHandlerRootView>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Delivers `url` to the running app. */
export function openUrl(url: string) {
  return act(async () => addUrlListener.mock.lastCall?.[1]({ url }));
}

export function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
