import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { createRuntime } from '@/context/createRuntime';
import { restoreRuntime, startRuntime } from '@/context/runtimeLifecycle';
import { RuntimeProvider } from '@/context/RuntimeProvider';
import type { AppServices } from '@/services/types';

const routes = require.context('./app');

// The root layout hides the splash screen, after the stored data has been read.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactElement | null {
  const [runtime] = useState(() => createRuntime(services));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    runtime.runInBackground(restoreRuntime(runtime).finally(() => setIsRestored(true)));
  }, [runtime]);

  useEffect(() => (isRestored ? startRuntime(runtime) : undefined), [runtime, isRestored]);

  if (!isRestored) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <RuntimeProvider runtime={runtime}>
          <ExpoRoot context={routes} />
        </RuntimeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
