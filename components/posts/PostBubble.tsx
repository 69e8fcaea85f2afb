import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Post } from '@/api/generated';
import { Touchable } from '@/components/common/Touchable';

import { Bubble } from './Bubble';
import { PostChips } from './PostChips';
import { openPhotoViewer } from './postNavigation';
import { PostReactions } from './PostReactions';
import { PostThumbnail } from './PostThumbnail';
import { usePostMenu } from './usePostMenu';

interface PostBubbleProps {
  post: Post;
}

export function PostBubble({ post }: PostBubbleProps): ReactElement {
  const { t } = useTranslation();
  const openPostMenu = usePostMenu();
  return (
    <Bubble
      testID="message"
      author={post.author}
      text={post.text}
      isRemoved={post.state === 'deleted'}
      onMenuPress={() => openPostMenu(post)}
      meta={<PostReactions post={post} />}
      renderAttachments={(onLongPress) => (
        <>
          <PostChips post={post} />
          {post.thumbnailUrl !== null && (
            <Touchable
              aria-label={t('photos.photo')}
              onPress={() => openPhotoViewer(post.id, { source: 'chat', restAreaId: post.restAreaId })}
              onLongPress={onLongPress}
              style={styles.photo}
            >
              <PostThumbnail
                url={post.thumbnailUrl}
                isPrivate={post.state === 'underReview'}
                style={StyleSheet.absoluteFill}
              />
            </Touchable>
          )}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 220, maxWidth: '100%', height: 146 },
});
