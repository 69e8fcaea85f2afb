import { useEffect } from 'react';

import { useRuntime } from '@/context/RuntimeContext';
import { runPendingAction } from '@/stores/sessionStore';

/** Resumes the guest's action when the caller's screen closes, whether by its own button, Back or a swipe. */
export function useResumeOnExit(): void {
  const { sessionStore } = useRuntime();
  useEffect(() => () => runPendingAction(sessionStore), [sessionStore]);
}
