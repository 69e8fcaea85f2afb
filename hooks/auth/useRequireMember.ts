import { router } from 'expo-router';
import { useCallback } from 'react';

import { useRuntime } from '@/context/RuntimeContext';

/**
 * Returns a function that runs `action` at once for a member. A guest is sent to Sign in, and `action` runs when they
 * come back signed in, so it must read the member from the stores and not from the render that created it.
 */
export function useRequireMember(): (action?: () => void) => void {
  const { sessionStore } = useRuntime();
  return useCallback(
    (action) => {
      if (sessionStore.getState().user !== null) {
        action?.();
        return;
      }
      sessionStore.setState({ pendingAction: action ?? null });
      router.navigate('/sign-in');
    },
    [sessionStore],
  );
}
