import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';
import type { OverlayState } from '@/stores/overlayStore';

export function useOverlay(): Pick<OverlayState, 'openOverlay' | 'closeOverlay'> {
  const { overlayStore } = useRuntime();
  return useMemo(() => {
    const { openOverlay, closeOverlay } = overlayStore.getState();
    return {
      closeOverlay,
      openOverlay(element) {
        Keyboard.dismiss();
        openOverlay(element);
      },
    };
  }, [overlayStore]);
}

export function useCurrentOverlay(): OverlayState['overlay'] {
  return useStore(useRuntime().overlayStore, ({ overlay }) => overlay);
}
