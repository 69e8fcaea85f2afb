import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@/api/generated';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PostChips } from '@/components/posts/PostChips';
import { openPhotoViewer } from '@/components/posts/postNavigation';
import { PostReactions } from '@/components/posts/PostReactions';
import { PostThumbnail } from '@/components/posts/PostThumbnail';
import { RemovedLabel } from '@/components/posts/RemovedLabel';
import { usePostMenu } from '@/components/posts/usePostMenu';
import { formatAuthorName } from '@/lib/text';
import { spacing } from '@/lib/theme';

interface ThreadPostProps {
  post: Post;
}

/** The post at the top of its thread. */
export function ThreadPost({ post }: ThreadPostProps): ReactElement {
  const { t } = useTranslation();
  const openPostMenu = usePostMenu({ isInThread: true });
  const isRemoved = post.state === 'deleted';
  return (
    <Card testID="thread-post" style={styles.card}>
      <View style={styles.author}>
        <Avatar user={post.author} />
        <Text weight="bold" numberOfLines={1} style={styles.nickname}>
          {formatAuthorName(post.author, t)}
        </Text>
        {!isRemoved && (
          <IconButton
            icon="ellipsis-horizontal"
            size={20}
            accessibilityLabel={t('posts.moreActions')}
            onPress={() => openPostMenu(post)}
            style={styles.menuButton}
          />
        )}
      </View>
      <PostChips post={post} />
      {post.thumbnailUrl !== null && (
        <Touchable aria-label={t('photos.photo')} onPress={() => openPhotoViewer(post.id)}>
          <PostThumbnail url={post.thumbnailUrl} isPrivate={post.state === 'underReview'} style={styles.photo} />
        </Touchable>
      )}
      {isRemoved && <RemovedLabel />}
      {post.text !== '' && (
        <Text size="large" selectable>
          {post.text}
        </Text>
      )}
      <View style={styles.reactions}>
        <PostReactions post={post} isInThread />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: spacing.xs },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  nickname: { flex: 1 },
  menuButton: { margin: -spacing.sm },
  photo: { aspectRatio: 16 / 9 },
  reactions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginTop: -spacing.md },
});
