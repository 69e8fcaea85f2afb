import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createAuthorizationHeader } from '@/api/createApi';
import { useRuntime } from '@/context/RuntimeContext';

/** Resolves a server-relative media URL. */
export function useMediaSource(url: string, isPrivate: boolean): ImageSource {
  const { services, sessionStore } = useRuntime();
  const token = useStore(sessionStore, (session) => (isPrivate ? session.token : null));
  const uri = `${services.config.apiUrl}${url}`;
  return useMemo(() => (token === null ? { uri } : { uri, headers: createAuthorizationHeader(token) }), [uri, token]);
}
