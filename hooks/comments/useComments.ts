import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Comment, ContentFilters, Post } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { useUser } from '@/hooks/auth/useUser';
import type { OutgoingMessage } from '@/hooks/chat/useComposer';
import { useToast } from '@/hooks/common/useToast';

interface CommentThread {
  /** Oldest first. */
  comments: Comment[];
  isLoading: boolean;
  /** Why the first page is missing; null once it has loaded. */
  error: unknown;
  retryLoad: () => void;
  hasOlder: boolean;
  isLoadingOlder: boolean;
  loadOlder: () => void;
  sendComment: (message: OutgoingMessage) => Promise<void>;
  deleteComment: (commentId: string) => void;
}

/** The only changes to a comment remove its text or its author, so the copy with more removals is the newer one. */
function countRemovals({ state, author }: Comment): number {
  return Number(state === 'deleted') + Number(author === null);
}

function mergeComments(comments: Comment[]): Comment[] {
  const commentsById = new Map<string, Comment>();
  for (const comment of comments) {
    const stored = commentsById.get(comment.id);
    if (!stored || countRemovals(comment) > countRemovals(stored)) commentsById.set(comment.id, comment);
  }
  return [...commentsById.values()].sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

function isCommentFiltered({ hiddenCommentIds, blockedUserIds }: ContentFilters, { id, userId }: Comment): boolean {
  return hiddenCommentIds.includes(id) || (userId !== null && blockedUserIds.includes(userId));
}

/** A post's comments, live for as long as the caller is mounted. */
export function useComments({ id: postId, restAreaId }: Post): CommentThread {
  const { api, socket, postSync, filterStore, draftStore, queryClient, runInBackground } = useRuntime();
  const { showError } = useToast();
  const userId = useUser()?.id;
  const filters = useStore(filterStore);
  // Kept apart from the pages, so that a response that was read before an event cannot overwrite it.
  const [liveComments, setLiveComments] = useState<Comment[]>([]);
  const query = useInfiniteQuery({
    queryKey: ['comments', postId],
    queryFn: async ({ pageParam: before }) =>
      (await api.listComments({ path: { id: postId }, query: { before } })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ comments, hasMore }) => (hasMore ? comments[0]?.createdAt : undefined),
  });

  const storeComment = useCallback(
    (comment: Comment) => {
      if (comment.postId === postId) setLiveComments((comments) => [...comments, comment]);
    },
    [postId],
  );

  useEffect(() => {
    /** A fetch that started before the room was joined can miss a comment. */
    async function refetchComments(): Promise<void> {
      const queryKey = ['comments', postId];
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }
    socket.on('comment:new', storeComment).on('comment:update', storeComment);
    const unsubscribe = postSync.subscribeToRoom(restAreaId, () => runInBackground(refetchComments()));
    return () => {
      unsubscribe();
      socket.off('comment:new', storeComment).off('comment:update', storeComment);
    };
  }, [socket, postSync, queryClient, runInBackground, postId, restAreaId, storeComment]);

  const pages = query.data?.pages;
  const comments = useMemo(
    () =>
      mergeComments([...(pages ?? []).flatMap((page) => page.comments), ...liveComments]).filter(
        (comment) => !isCommentFiltered(filters, comment),
      ),
    [pages, liveComments, filters],
  );

  // A comment proves that its draft reached the server, even if the response was lost.
  useEffect(() => {
    for (const comment of comments) {
      if (comment.userId !== userId) continue;
      draftStore.getState().clearSentDraft(userId, `comment:${postId}`, comment.idempotencyKey);
    }
  }, [comments, draftStore, userId, postId]);

  const deleteComment = useCallback(
    (id: string) => void api.deleteComment({ path: { id } }).then(({ data }) => storeComment(data), showError),
    [api, storeComment, showError],
  );

  return {
    comments,
    isLoading: query.isPending,
    error: pages ? null : query.error,
    retryLoad: () => void query.refetch(),
    hasOlder: query.hasNextPage,
    isLoadingOlder: query.isFetchingNextPage,
    loadOlder: () => void query.fetchNextPage(),
    deleteComment,
    async sendComment({ text, idempotencyKey }) {
      storeComment((await api.createComment({ path: { id: postId }, body: { text, idempotencyKey } })).data);
    },
  };
}
