import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';

import { useLanguageSync } from '@/hooks/alerts/useLanguageSync';
import { usePushAlerts } from '@/hooks/alerts/usePushAlerts';
import { useSessionRejectionNotice } from '@/hooks/auth/useSessionRejectionNotice';
import { useTheme } from '@/hooks/common/useTheme';
import { usePremiumSync } from '@/hooks/premium/usePremiumSync';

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
