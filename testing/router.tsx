import { act } from '@testing-library/react-native';
import { router, Stack, type Href } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayHost } from '@/components/common/OverlayHost';
import { ToastHost } from '@/components/common/ToastHost';
import type { Runtime } from '@/context/createRuntime';
import { RuntimeProvider } from '@/context/RuntimeProvider';

function TestLayout() {
  return (
    <>
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false }} />
      </OverlayHost>
      <ToastHost />
    </>
  );
}

/** Pushes `href` onto an empty first screen, so that a test can observe Back. `routes` are keyed by file name. */
export function renderRoute(href: string, routes: Record<string, ComponentType>, runtime: Runtime) {
  const result = renderRouter(
    { _layout: TestLayout, index: () => null, ...routes },
    {
      wrapper: ({ children }) => (
        <GestureHandlerRootView>
          <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>
        </GestureHandlerRootView>
      ),
    },
  );
  act(() => router.push(href as Href));
  return result;
}
