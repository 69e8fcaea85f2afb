import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';
import { resolveLanguage } from '@/stores/settingsStore';

import { useIsOnline } from './useConnection';
import { usePremiumSync } from './usePremiumSync';
import { usePushAlerts } from './usePushAlerts';
import { useTheme } from './useTheme';
import { useRequireMember, useUser } from './useUser';

/** Alerts are written in the language that the server has stored for the member. */
function useLanguageSync(): void {
  const { settingsStore, sessionStore, sessionActions, runInBackground } = useRuntime();
  const language = useStore(settingsStore, (settings) => resolveLanguage(settings.language));
  const isOnline = useIsOnline();
  const userId = useUser()?.id;

  useEffect(() => {
    const { user } = sessionStore.getState();
    if (isOnline && user && user.language !== language) runInBackground(sessionActions.updateProfile({ language }));
  }, [isOnline, userId, language, sessionStore, sessionActions, runInBackground]);
}

/** A rejected session turns the member into a guest on whichever screen they are, so they are told why. */
function useSessionRejectionNotice(): void {
  const { t } = useTranslation();
  const { sessionStore, overlayStore, toastStore } = useRuntime();
  const requireMember = useRequireMember();
  const isSessionRejected = useStore(sessionStore, (session) => session.isSessionRejected);

  useEffect(() => {
    if (!isSessionRejected) return;
    sessionStore.setState({ isSessionRejected: false });
    overlayStore.getState().closeOverlay();
    const action = { label: t('common.signIn'), onPress: () => requireMember() };
    toastStore.getState().showToast({ type: 'info', message: t('errors.UNAUTHENTICATED'), action });
  }, [isSessionRejected, sessionStore, overlayStore, toastStore, requireMember, t]);
}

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
