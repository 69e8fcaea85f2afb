import type { InfiniteData } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';

import type { Comment, CommentPage, NewReport, Post } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { usePost } from '@/hooks/posts/usePost';

/** The comment, or else the post, if the screen beneath has loaded it. */
export function useReportTarget(postId: string, commentId: string | undefined): Post | Comment | undefined {
  const { queryClient } = useRuntime();
  const post = usePost(postId);
  if (commentId === undefined) return post;
  const pages = queryClient.getQueryData<InfiniteData<CommentPage>>(['comments', postId])?.pages;
  return pages?.flatMap(({ comments }) => comments).find(({ id }) => id === commentId);
}

/** Returns the function that reports the comment, or else the post, and hides it for the reporter. */
export function useReportContent(postId: string, commentId: string | undefined): (report: NewReport) => Promise<void> {
  const { api, filterStore, runInBackground } = useRuntime();
  const { setFilter } = filterStore.getState();
  return async (body) => {
    if (commentId === undefined) {
      await api.reportPost({ path: { id: postId }, body });
      setFilter('hiddenPostIds', postId, true);
    } else {
      await api.reportComment({ path: { id: commentId }, body });
      setFilter('hiddenCommentIds', commentId, true);
    }
    runInBackground(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
  };
}
