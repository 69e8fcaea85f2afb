import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';

import { useLanguageSync } from './useLanguageSync';
import { usePremiumSync } from './usePremiumSync';
import { usePushAlerts } from './usePushAlerts';
import { useSessionRejectionNotice } from './useSessionRejectionNotice';
import { useTheme } from './useTheme';

/** The effects that run for as long as the app does, whichever screen is open. */
export function useAppEffects(): void {
  const { background } = useTheme().colors;
  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => void SystemUI.setBackgroundColorAsync(background), [background]);
  useLanguageSync();
  useSessionRejectionNotice();
  usePremiumSync();
  usePushAlerts();
}
