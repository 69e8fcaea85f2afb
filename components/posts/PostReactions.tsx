import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@/api/generated';
import { Touchable } from '@/components/common/Touchable';
import { useRequireMember } from '@/hooks/auth/useRequireMember';
import { useLikeState } from '@/hooks/posts/usePost';
import { usePostActions } from '@/hooks/posts/usePostActions';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme';

import { PostCount } from './PostCount';
import { openThread } from './postNavigation';
import { PostTime } from './PostTime';

interface PostReactionsProps {
  post: Post;
  isInThread?: boolean;
}

/** The time, the Like button and the comment count of a post, for the caller's row. */
export function PostReactions({ post, isInThread = false }: PostReactionsProps): ReactElement {
  const { t } = useTranslation();
  const { isLiked, likeCount } = useLikeState(post);
  const { setPostLiked } = usePostActions();
  const requireMember = useRequireMember();
  const commentsLabel = t('posts.commentCount', { count: post.commentCount });
  const commentCount = <PostCount icon="chatbubble-outline" count={post.commentCount} />;
  const hasThread = post.state !== 'deleted' || post.commentCount > 0;
  return (
    <>
      <View style={styles.time}>
        <PostTime createdAt={post.createdAt} isEdited={post.isEdited && post.state !== 'deleted'} />
      </View>
      {post.state === 'visible' && (
        <Touchable
          aria-label={`${t(isLiked ? 'posts.unlike' : 'posts.like')}, ${t('posts.likeCount', { count: likeCount })}`}
          onPress={() => requireMember(() => void setPostLiked(post, !isLiked))}
          style={styles.target}
        >
          <PostCount icon={isLiked ? 'heart' : 'heart-outline'} count={likeCount} />
        </Touchable>
      )}
      {isInThread && (
        <View accessible aria-label={commentsLabel} style={styles.target}>
          {commentCount}
        </View>
      )}
      {!isInThread && hasThread && (
        <Touchable aria-label={commentsLabel} onPress={() => openThread(post.id)} style={styles.target}>
          {commentCount}
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  time: { paddingRight: spacing.xs },
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
