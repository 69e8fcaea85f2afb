import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  type: 'info' | 'success' | 'alert' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: (Toast & { id: number }) | null;
  showToast(toast: Toast): void;
  hideToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let nextId = 0;
  return createStore<ToastState>()((set) => ({
    toast: null,
    showToast: (toast) => set({ toast: { ...toast, id: nextId++ } }),
    hideToast: () => set({ toast: null }),
  }));
}
