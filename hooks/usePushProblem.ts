import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';

import { useIsOffline } from './useConnection';

interface PushProblem {
  type: 'denied' | 'undetermined' | 'unregistered';
  resolve: () => void;
}

/** Why this phone gets no alerts, with the action that resolves it. Null when nothing is known to be wrong. */
export function usePushProblem(): PushProblem | null {
  const { services, pushStore, runInBackground } = useRuntime();
  const { permission, hasRegistrationFailed, requestPermission, syncPushToken } = useStore(pushStore);
  const isOffline = useIsOffline();

  if (permission === 'denied')
    return { type: 'denied', resolve: () => runInBackground(services.systemSettings.open()) };
  if (permission === 'undetermined')
    return { type: 'undetermined', resolve: () => runInBackground(requestPermission()) };
  // The next connection repeats the registration.
  if (!hasRegistrationFailed || isOffline) return null;
  return { type: 'unregistered', resolve: () => runInBackground(syncPushToken()) };
}
