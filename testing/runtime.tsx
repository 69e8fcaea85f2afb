import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { NetworkError } from '@/api/errors';
import { AiteruApi, type RestArea, type User } from '@/api/generated';
import { OverlayHost } from '@/components/common/OverlayHost';
import { ToastHost } from '@/components/common/ToastHost';
import { createRuntime, type Runtime } from '@/context/createRuntime';
import { RuntimeProvider } from '@/context/RuntimeProvider';
import type { AppServices } from '@/services/types';

import { createFakeServices } from './fakeServices';

type ApiMethod = keyof AiteruApi;
type ApiData<Method extends ApiMethod> = Awaited<ReturnType<AiteruApi[Method]>>['data'];

const API_METHODS = Object.getOwnPropertyNames(AiteruApi.prototype).filter((name) => name !== 'constructor');

interface TestRuntimeOptions {
  user?: User;
  restAreas?: RestArea[];
  services?: Partial<AppServices>;
  isOffline?: boolean;
}

// A query that settles after a test's last assertion is an expected update.
notifyManager.setNotifyFunction((notify) => void act(notify));

// So is FlashList's state update in the frame after its first layout.
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) => requestFrame((time) => void act(() => callback(time)));

beforeEach(() => AsyncStorage.clear());

/** The app's real stores, without a connection. An API method that the test has not stubbed fails as unreachable. */
export function createTestRuntime({ user, restAreas, services, isOffline = false }: TestRuntimeOptions = {}): Runtime {
  const runtime = createRuntime(createFakeServices(services));
  for (const method of API_METHODS) {
    stubApiError(runtime, method as ApiMethod, new NetworkError(`${method} is not stubbed`));
  }
  runtime.queryClient.setDefaultOptions({
    queries: { ...runtime.queryClient.getDefaultOptions().queries, gcTime: Infinity },
    mutations: { ...runtime.queryClient.getDefaultOptions().mutations, gcTime: Infinity },
  });
  runtime.connectionStore.setState({ status: isOffline ? 'offline' : 'online', reconnect: jest.fn() });
  if (user) runtime.sessionStore.setState({ token: 'session-token', user });
  if (restAreas) runtime.restAreaStore.setState({ restAreas, updatedAtMs: Date.now() });
  return runtime;
}

export function stubApi<Method extends ApiMethod>(runtime: Runtime, method: Method, data: ApiData<Method>) {
  const stub = jest.fn().mockResolvedValue({ data });
  Object.assign(runtime.api, { [method]: stub });
  return stub;
}

export function stubApiError(runtime: Runtime, method: ApiMethod, error: Error) {
  const stub = jest.fn().mockRejectedValue(error);
  Object.assign(runtime.api, { [method]: stub });
  return stub;
}

/** Renders `element` with the app's providers, sheets, dialogs and toasts. */
export function renderWithRuntime(element: ReactElement, runtime: Runtime) {
  return render(element, {
    wrapper: ({ children }) => (
      <GestureHandlerRootView>
        <RuntimeProvider runtime={runtime}>
          <OverlayHost>{children}</OverlayHost>
          <ToastHost />
        </RuntimeProvider>
      </GestureHandlerRootView>
    ),
  });
}
