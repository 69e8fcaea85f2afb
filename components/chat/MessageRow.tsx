import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PostBubble } from '@/components/posts/PostBubble';
import { usePost, usePostCreatedAt } from '@/hooks/posts/usePost';
import { spacing } from '@/lib/theme';
import { isSameJapanDay } from '@/lib/time';

import { DateSeparator } from './DateSeparator';

interface MessageRowProps {
  postId: string;
  previousPostId: string | undefined;
  isFirstInHistory: boolean;
}

/** It reads its own post from the store, so a change to one post re-renders one row. */
export const MessageRow = memo(function MessageRow({
  postId,
  previousPostId,
  isFirstInHistory,
}: MessageRowProps): ReactElement | null {
  const post = usePost(postId);
  const previousCreatedAt = usePostCreatedAt(previousPostId);
  if (!post) return null;

  const isFirstOfDay = previousCreatedAt ? !isSameJapanDay(previousCreatedAt, post.createdAt) : isFirstInHistory;
  return (
    <View style={styles.row}>
      {isFirstOfDay && <DateSeparator createdAt={post.createdAt} />}
      <PostBubble post={post} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
});
