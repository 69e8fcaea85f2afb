import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import type { NewReport } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';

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
    runInBackground(notificationAsync(NotificationFeedbackType.Success));
  };
}
