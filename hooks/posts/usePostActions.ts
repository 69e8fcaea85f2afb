import { useTranslation } from 'react-i18next';

import type { Post } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { useToast } from '@/hooks/common/useToast';
import { getLikeState } from '@/stores/postStore';

/** A failure is shown in a toast, except that `editPost` rejects so that its form can show it. */
interface PostActions {
  /** Shows the result at once, and rolls it back on failure. */
  setPostLiked: (post: Post, isLiked: boolean) => Promise<void>;
  /** Offers Undo. */
  hidePost: (postId: string) => Promise<void>;
  unhidePost: (postId: string) => Promise<void>;
  editPost: (postId: string, text: string) => Promise<void>;
  deletePost: (postId: string) => Promise<void>;
}

export function usePostActions(): PostActions {
  const { t } = useTranslation();
  const { api, postStore, postSync, filterStore, queryClient, runInBackground } = useRuntime();
  const { showToast, showError } = useToast();
  const { setFilter } = filterStore.getState();
  const { setPendingLike, setIsLiked } = postStore.getState();

  function refreshMemberQueries(): void {
    runInBackground(queryClient.invalidateQueries({ queryKey: ['me'] }));
  }

  /** Sends one request at a time, so that the server ends in the state of the last tap. */
  async function sendLike(postId: string, isLiked: boolean): Promise<void> {
    const options = { path: { id: postId } };
    await postSync.storeResponse(isLiked ? api.likePost(options) : api.unlikePost(options));
    // A broadcast, which lacks `isLiked`, may have been newer than the response.
    setIsLiked(postId, isLiked);
    const pendingLike = postStore.getState().pendingLikes[postId];
    if (pendingLike && pendingLike.isLiked !== isLiked) await sendLike(postId, pendingLike.isLiked);
  }

  async function setPostLiked(post: Post, isLiked: boolean): Promise<void> {
    const state = postStore.getState();
    const shownLike = getLikeState(state, post);
    if (shownLike.isLiked === isLiked) return;
    setPendingLike(post.id, { isLiked, likeCount: shownLike.likeCount + (isLiked ? 1 : -1) });
    if (state.pendingLikes[post.id]) return;
    await sendLike(post.id, isLiked).then(refreshMemberQueries, showError);
    setPendingLike(post.id, undefined);
  }

  async function unhidePost(postId: string): Promise<void> {
    try {
      await api.unhidePost({ path: { id: postId } });
      // Removing a filter reloads the rooms, so it must follow the server's change.
      setFilter('hiddenPostIds', postId, false);
      refreshMemberQueries();
    } catch (error) {
      showError(error);
    }
  }

  async function hidePost(postId: string): Promise<void> {
    setFilter('hiddenPostIds', postId, true);
    try {
      await api.hidePost({ path: { id: postId } });
      refreshMemberQueries();
      const action = { label: t('common.undo'), onPress: () => void unhidePost(postId) };
      showToast({ type: 'success', message: t('posts.hidden'), action });
    } catch (error) {
      setFilter('hiddenPostIds', postId, false);
      showError(error);
    }
  }

  return {
    setPostLiked,
    hidePost,
    unhidePost,
    editPost: (postId, text) =>
      postSync.storeResponse(api.updatePost({ path: { id: postId }, body: { text } })).then(refreshMemberQueries),
    deletePost: (postId) =>
      postSync.storeResponse(api.deletePost({ path: { id: postId } })).then(refreshMemberQueries, showError),
  };
}
