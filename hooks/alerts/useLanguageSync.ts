import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';
import { useUser } from '@/hooks/auth/useUser';
import { useIsOnline } from '@/hooks/common/useConnection';
import { resolveLanguage } from '@/stores/settingsStore';

/** Alerts are written in the language that the server has stored for the member. */
export function useLanguageSync(): void {
  const { settingsStore, sessionStore, sessionActions, runInBackground } = useRuntime();
  const language = useStore(settingsStore, (settings) => resolveLanguage(settings.language));
  const isOnline = useIsOnline();
  const userId = useUser()?.id;

  useEffect(() => {
    const { user } = sessionStore.getState();
    if (isOnline && user && user.language !== language) runInBackground(sessionActions.updateProfile({ language }));
  }, [isOnline, userId, language, sessionStore, sessionActions, runInBackground]);
}
