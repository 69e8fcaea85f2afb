import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Comment, Post } from '@/api/generated';
import { Composer } from '@/components/chat/Composer';
import { ConversationLayout } from '@/components/chat/ConversationLayout';
import { LoadOlderButton } from '@/components/chat/LoadOlderButton';
import { MessageSkeletons } from '@/components/chat/MessageSkeletons';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Notice } from '@/components/common/Notice';
import type { OutgoingMessage } from '@/hooks/chat/useComposer';
import { useComments } from '@/hooks/comments/useComments';
import { TEXT_LIMITS } from '@/lib/text';
import { spacing } from '@/lib/theme';

import { CommentRow } from './CommentRow';
import { ThreadPost } from './ThreadPost';

/** Earlier comments load by a button under the post, and appear right there. */
const SCROLL_ANCHORING = { disabled: true };

interface ThreadProps {
  post: Post;
}

export function Thread({ post }: ThreadProps): ReactElement {
  const { t } = useTranslation();
  const thread = useComments(post);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const isOpen = post.state === 'visible';

  async function handleSend(message: OutgoingMessage): Promise<void> {
    await thread.sendComment(message);
    listRef.current?.scrollToEnd({ animated: true });
  }

  function renderPlaceholder(): ReactElement | null {
    if (thread.isLoading) return <MessageSkeletons rowCount={2} />;
    if (thread.error) return <ErrorState error={thread.error} onRetryPress={thread.retryLoad} />;
    if (thread.comments.length > 0 || !isOpen) return null;
    return (
      <EmptyState icon="chatbubble-ellipses" title={t('comments.empty.title')} message={t('comments.empty.message')} />
    );
  }

  const composer = isOpen ? (
    <Composer
      draftKey={`comment:${post.id}`}
      limits={TEXT_LIMITS.comment}
      sendMessage={handleSend}
      label={t('comments.inputLabel')}
      placeholder={t('comments.placeholder')}
      signInPrompt={t('comments.signInPrompt')}
    />
  ) : (
    <Notice tone="neutral" icon="lock-closed" message={t('comments.closed')} />
  );

  return (
    <ConversationLayout composer={composer}>
      <FlashList
        ref={listRef}
        data={thread.comments}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CommentRow comment={item} onDelete={thread.deleteComment} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <ThreadPost post={post} />
            {thread.hasOlder && (
              <LoadOlderButton
                label={t('comments.loadOlder')}
                isLoading={thread.isLoadingOlder}
                onPress={thread.loadOlder}
              />
            )}
          </View>
        }
        ListFooterComponent={renderPlaceholder()}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </ConversationLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
