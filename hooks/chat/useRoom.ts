import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { NetworkError } from '@/api/errors';
import { useRuntime } from '@/context/RuntimeContext';
import { useIsOffline } from '@/hooks/common/useConnection';
import { useIsPostShown } from '@/hooks/posts/usePost';

const OFFLINE_ERROR = new NetworkError('the socket is offline and the room is not cached');

export interface ReadyRoom {
  status: 'ready';
  /** The posts that this user sees, oldest first. A like or an edit leaves the array identical. */
  postIds: string[];
  hasOlder: boolean;
  isLoadingOlder: boolean;
  loadOlder: () => void;
  /** True when the posts may have a gap although the app is online. */
  hasSyncFailed: boolean;
  retryLoad: () => void;
}

type RoomState = { status: 'loading' } | { status: 'error'; error: unknown; retryLoad: () => void } | ReadyRoom;

/** It selects the few excluded ids, because comparing every shown id on each store change is slow in a long chat. */
function useShownPostIds(restAreaId: string): string[] {
  const { postStore } = useRuntime();
  const isPostShown = useIsPostShown();
  const postIds = useStore(postStore, ({ rooms }) => rooms[restAreaId]?.postIds);
  const excludedIds = useStore(
    postStore,
    useShallow(({ postsById }) =>
      postIds?.filter((postId) => {
        const post = postsById.get(postId);
        return !post || !isPostShown(post);
      }),
    ),
  );
  return useMemo(() => {
    const excludedIdSet = new Set(excludedIds);
    return postIds?.filter((postId) => !excludedIdSet.has(postId)) ?? [];
  }, [postIds, excludedIds]);
}

/** A rest area's chat, live for as long as the caller is mounted. */
export function useRoom(restAreaId: string): RoomState {
  const { postStore, postSync, connectionStore, runInBackground } = useRuntime();
  const isOffline = useIsOffline();
  const hasOlder = useStore(postStore, ({ rooms }) => rooms[restAreaId]?.hasOlder);
  const syncError = useStore(postStore, ({ syncErrors }) => syncErrors[restAreaId] ?? null);
  const postIds = useShownPostIds(restAreaId);
  const olderPageMutation = useMutation({ mutationFn: () => postSync.loadOlderPosts(restAreaId) });

  useEffect(() => postSync.subscribeToRoom(restAreaId), [postSync, restAreaId]);

  function retryLoad(): void {
    if (isOffline) connectionStore.getState().reconnect();
    else runInBackground(postSync.syncRoom(restAreaId));
  }

  function loadOlder(): void {
    if (hasOlder && !isOffline && !olderPageMutation.isPending) olderPageMutation.mutate();
  }

  if (hasOlder === undefined) {
    const error = syncError ?? (isOffline ? OFFLINE_ERROR : null);
    return error === null ? { status: 'loading' } : { status: 'error', error, retryLoad };
  }
  return {
    status: 'ready',
    postIds,
    hasOlder,
    isLoadingOlder: olderPageMutation.isPending,
    loadOlder,
    hasSyncFailed: syncError !== null && !isOffline,
    retryLoad,
  };
}
