import { useStore } from 'zustand';

import type { User } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';

/** Null for a guest. */
export function useUser(): User | null {
  return useStore(useRuntime().sessionStore, ({ user }) => user);
}
