import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { WelcomeGate } from '@/components/auth/WelcomeGate';
import { OverlayHost } from '@/components/common/OverlayHost';
import { ToastHost } from '@/components/common/ToastHost';
import { useTheme } from '@/hooks/common/useTheme';
import { useAppEffects } from '@/hooks/useAppEffects';

export { CrashScreen as ErrorBoundary } from '@/components/common/CrashScreen';

/** Puts the tabs beneath a screen that a link opens, so that Back works from a cold start. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  const { colors } = useTheme();
  useAppEffects();
  return (
    <>
      <StatusBar style="light" />
      <WelcomeGate>
        <OverlayHost>
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="(auth)/sign-in" options={{ animation: 'slide_from_bottom' }} />
            {/* From iOS 26 a swipe anywhere goes back, which would intercept a drag across the hourly chart. */}
            <Stack.Screen name="rest-areas/[id]/calendar" options={{ fullScreenGestureEnabled: false }} />
          </Stack>
        </OverlayHost>
      </WelcomeGate>
      <ToastHost />
    </>
  );
}
