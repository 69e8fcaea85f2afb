import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';
import type { ToastState } from '@/stores/toastStore';

import { useErrorMessage } from './useErrorMessage';

interface ToastActions extends Pick<ToastState, 'showToast' | 'hideToast'> {
  /** Tells the user why an action failed, and reports the error when it is a defect. */
  showError: (error: unknown) => void;
}

export function useToast(): ToastActions {
  const { toastStore, reportUnexpectedError } = useRuntime();
  const { showToast, hideToast } = toastStore.getState();
  const getErrorMessage = useErrorMessage();
  const showError = useCallback(
    (error: unknown) => {
      reportUnexpectedError(error);
      showToast({ type: 'error', message: getErrorMessage(error) });
    },
    [reportUnexpectedError, showToast, getErrorMessage],
  );
  return { showToast, hideToast, showError };
}

export function useCurrentToast(): ToastState['toast'] {
  return useStore(useRuntime().toastStore, ({ toast }) => toast);
}
