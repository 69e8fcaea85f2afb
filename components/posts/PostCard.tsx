import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@/api/generated';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useUser } from '@/hooks/auth/useUser';
import { useRestAreaName } from '@/hooks/rest-areas/useRestArea';
import { formatAuthorName } from '@/lib/text';
import { spacing } from '@/lib/theme';

import { PostChips } from './PostChips';
import { PostCount } from './PostCount';
import { openThread } from './postNavigation';
import { PostThumbnail } from './PostThumbnail';
import { PostTime } from './PostTime';
import { RemovedLabel } from './RemovedLabel';

interface PostCardProps {
  post: Post;
  /** The card's own actions, beneath the part that opens the thread. */
  footer?: ReactNode;
}

/** A post outside its chat. */
export function PostCard({ post, footer }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const restAreaName = useRestAreaName(post.restAreaId);
  const isOwn = useUser()?.id === post.userId;
  const authorName = isOwn ? undefined : formatAuthorName(post.author, t);
  return (
    <Card>
      <Touchable onPress={() => openThread(post.id)} style={styles.body}>
        <View style={styles.details}>
          <Text weight="bold" numberOfLines={1}>
            {[restAreaName, authorName].filter(Boolean).join(' · ')}
          </Text>
          <PostChips post={post} size="small" />
          {post.state === 'deleted' && <RemovedLabel />}
          {post.text !== '' && <Text numberOfLines={4}>{post.text}</Text>}
          <View style={styles.meta}>
            <PostTime createdAt={post.createdAt} isEdited={post.isEdited} />
            <View collapsable={false} aria-label={t('posts.likeCount', { count: post.likeCount })}>
              <PostCount icon={post.isLiked ? 'heart' : 'heart-outline'} count={post.likeCount} />
            </View>
            <View collapsable={false} aria-label={t('posts.commentCount', { count: post.commentCount })}>
              <PostCount icon="chatbubble-outline" count={post.commentCount} />
            </View>
          </View>
        </View>
        {post.thumbnailUrl !== null && (
          <PostThumbnail url={post.thumbnailUrl} isPrivate={post.state === 'underReview'} style={styles.thumbnail} />
        )}
      </Touchable>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, gap: 6 },
  meta: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  thumbnail: { width: 72, height: 72 },
});
