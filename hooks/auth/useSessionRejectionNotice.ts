import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';

import { useRequireMember } from './useRequireMember';

/** A rejected session turns the member into a guest on whichever screen they are, so they are told why. */
export function useSessionRejectionNotice(): void {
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
