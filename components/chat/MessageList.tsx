import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReadyRoom } from '@/hooks/chat/useRoom';
import { spacing } from '@/lib/theme';

import { LoadOlderButton } from './LoadOlderButton';
import { MessageRow } from './MessageRow';
import { ScrollToLatestButton } from './ScrollToLatestButton';
import { useFollowLatest } from './useFollowLatest';

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

export interface MessageListHandle {
  scrollToLatest(): void;
}

interface MessageListProps {
  room: ReadyRoom;
  ref: Ref<MessageListHandle>;
}

export function MessageList({ room, ref }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { postIds, hasOlder, isLoadingOlder, loadOlder } = room;
  const listRef = useRef<FlashListRef<string>>(null);
  const { newPostCount, scrollToLatest, handleScroll, handleResize } = useFollowLatest(listRef, postIds);

  useImperativeHandle(ref, () => ({ scrollToLatest }));

  return (
    <View onLayout={handleResize} style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={postIds}
        keyExtractor={(postId) => postId}
        renderItem={({ item, index }) => (
          <MessageRow postId={item} previousPostId={postIds[index - 1]} isFirstInHistory={index === 0 && !hasOlder} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {hasOlder && <LoadOlderButton label={t('chat.loadOlder')} isLoading={isLoadingOlder} onPress={loadOlder} />}
          </View>
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        onContentSizeChange={handleResize}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {newPostCount !== null && <ScrollToLatestButton newMessageCount={newPostCount} onPress={scrollToLatest} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Its height stays the same without the button, so that the last page does not shift the list.
  header: { minHeight: 52, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
