import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface OverlayState {
  overlay: { id: number; element: ReactElement } | null;
  /** Shows a `Sheet` or a `Dialog`, in place of the one that is open. */
  openOverlay(element: ReactElement): void;
  closeOverlay(): void;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  let nextId = 0;
  return createStore<OverlayState>()((set) => ({
    overlay: null,
    openOverlay: (element) => set({ overlay: { id: nextId++, element } }),
    closeOverlay: () => set({ overlay: null }),
  }));
}
