import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';
import { useIsOffline } from '@/hooks/common/useConnection';
import { useOpenSystemSettings } from '@/hooks/common/useOpenSystemSettings';

interface PushProblem {
  type: 'denied' | 'undetermined' | 'unregistered';
  resolveProblem: () => void;
}

/** Why this phone gets no alerts, with the action that resolves it. Null when nothing is known to be wrong. */
export function usePushProblem(): PushProblem | null {
  const { pushStore, runInBackground } = useRuntime();
  const openSystemSettings = useOpenSystemSettings();
  const { permission, hasRegistrationFailed, requestPermission, syncPushToken } = useStore(pushStore);
  const isOffline = useIsOffline();

  if (permission === 'denied') return { type: 'denied', resolveProblem: openSystemSettings };
  if (permission === 'undetermined') {
    return { type: 'undetermined', resolveProblem: () => runInBackground(requestPermission()) };
  }
  // The next connection repeats the registration.
  if (!hasRegistrationFailed || isOffline) return null;
  return { type: 'unregistered', resolveProblem: () => runInBackground(syncPushToken()) };
}
