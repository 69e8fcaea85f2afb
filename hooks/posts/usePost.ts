import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Post } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { useUser } from '@/hooks/auth/useUser';
import { isPostFiltered } from '@/stores/filterStore';
import { canViewPost, getLikeState, type LikeState } from '@/stores/postStore';

/** The stored copy of a post. Only a change to that post causes a re-render. */
export function usePost(postId: string): Post | undefined {
  return useStore(useRuntime().postStore, ({ postsById }) => postsById.get(postId));
}

/** Selects one field, so that a like or an edit of that post causes no re-render. */
export function usePostCreatedAt(postId: string | undefined): string | undefined {
  return useStore(useRuntime().postStore, ({ postsById }) => (postId ? postsById.get(postId)?.createdAt : undefined));
}

/** Fetches a post into the store and keeps it live, for a screen that a link or Profile can open without its room. */
export function usePostRequest(postId: string): UseQueryResult<string> {
  const { api, postSync } = useRuntime();
  const restAreaId = usePost(postId)?.restAreaId;
  useEffect(
    () => (restAreaId === undefined ? undefined : postSync.subscribeToRoom(restAreaId)),
    [postSync, restAreaId],
  );
  return useQuery({
    queryKey: ['posts', postId],
    queryFn: async () => (await postSync.storeResponse(api.getPost({ path: { id: postId } }))).id,
  });
}

export function useLikeState(post: Post): LikeState {
  return useStore(
    useRuntime().postStore,
    useShallow((state) => getLikeState(state, post)),
  );
}

export function useIsPostHidden(postId: string): boolean {
  return useStore(useRuntime().filterStore, ({ hiddenPostIds }) => hiddenPostIds.includes(postId));
}

/** Returns the predicate that applies the user's hides and blocks and the visibility of a post under review. */
export function useIsPostShown(): (post: Post) => boolean {
  const filters = useStore(useRuntime().filterStore);
  const user = useUser();
  return useCallback(
    (post) => canViewPost(post, user) && !isPostFiltered(filters, post.id, post.userId),
    [filters, user],
  );
}
