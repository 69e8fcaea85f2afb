import { AppState } from 'react-native';

import { createRestArea } from '@/testing/fixtures';
import { createTestRuntime } from '@/testing/runtime';

import { startRuntime } from '../runtimeLifecycle';

const LOADED_AT_MS = 1000;
const DROPPED_AT_MS = 9000;

/** Returns the time that the offline bar shows after the connection has dropped in `appState`. */
function dropConnection(appState: 'active' | 'background') {
  const runtime = createTestRuntime({ restAreas: [createRestArea()] });
  runtime.restAreaStore.setState({ updatedAtMs: LOADED_AT_MS });
  runtime.connectionStore.setState({ start: () => () => {} });
  const stopRuntime = startRuntime(runtime);
  AppState.currentState = appState;
  runtime.clockStore.setState({ nowMs: DROPPED_AT_MS });
  runtime.connectionStore.setState({ status: 'offline' });
  stopRuntime();
  return runtime.restAreaStore.getState().updatedAtMs;
}

it('counts the list as current until the connection drops', () => {
  expect(dropConnection('active')).toBe(DROPPED_AT_MS);
});

it('does not count the time for which the app was suspended', () => {
  expect(dropConnection('background')).toBe(LOADED_AT_MS);
});
