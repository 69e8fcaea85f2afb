import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import type { ReadyRoom } from '@/hooks/useRoom';
import { spacing } from '@/lib/theme';

import { LoadOlderButton } from './LoadOlderButton';
import { MessageRow } from './MessageRow';
import { ScrollToLatestButton } from './ScrollToLatestButton';

/** Within this fraction of the list's height from the bottom, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.2;

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: FOLLOW_THRESHOLD };

export interface MessageListHandle {
  scrollToLatest(): void;
}

interface MessageListProps {
  room: ReadyRoom;
  ref: Ref<MessageListHandle>;
}

function isNearBottom({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
  return distance <= layoutMeasurement.height * FOLLOW_THRESHOLD;
}

function countPostsAfter(postIds: string[], postId: string): number {
  const index = postIds.lastIndexOf(postId);
  return index === -1 ? 0 : postIds.length - 1 - index;
}

export function MessageList({ room, ref }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { postIds, hasOlder, isLoadingOlder, loadOlder } = room;
  const listRef = useRef<FlashListRef<string>>(null);
  // The newest post at the time the user scrolled up; undefined while they are at the bottom.
  const [lastSeenPostId, setLastSeenPostId] = useState<string>();

  function scrollToLatest(): void {
    listRef.current?.scrollToEnd({ animated: true });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setLastSeenPostId(isNearBottom(nativeEvent) ? undefined : (lastSeenPostId ?? postIds.at(-1)));
  }

  useImperativeHandle(ref, () => ({ scrollToLatest }));

  return (
    <View style={styles.container}>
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
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {lastSeenPostId !== undefined && (
        <ScrollToLatestButton newMessageCount={countPostsAfter(postIds, lastSeenPostId)} onPress={scrollToLatest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Its height stays the same without the button, so that the last page does not shift the list.
  header: { minHeight: 52, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
