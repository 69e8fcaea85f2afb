import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Within this distance of the end, the list counts as being at the bottom. */
const BOTTOM_TOLERANCE = 24;

interface FollowLatest {
  /** How many posts arrived since the user scrolled up; null while the list follows the latest post. */
  newPostCount: number | null;
  scrollToLatest: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** For a change in the size of the list or of its content. */
  handleResize: () => void;
}

function countPostsAfter(postIds: string[], postId: string): number {
  const index = postIds.lastIndexOf(postId);
  return index === -1 ? 0 : postIds.length - 1 - index;
}

/**
 * Keeps the list at the bottom until the user scrolls up. FlashList's `autoscrollToBottomThreshold` goes by distance
 * alone, so it stops following when posts arrive faster than it scrolls.
 */
export function useFollowLatest(listRef: RefObject<FlashListRef<string> | null>, postIds: string[]): FollowLatest {
  const [lastSeenPostId, setLastSeenPostId] = useState<string | null>(null);
  // Resize events can arrive before `lastSeenPostId` renders.
  const isFollowing = useRef(true);
  const previousOffset = useRef(0);

  function startFollowing(): void {
    isFollowing.current = true;
    setLastSeenPostId(null);
  }

  function scrollToEndIfFollowing(): void {
    if (isFollowing.current) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return {
    newPostCount: lastSeenPostId === null ? null : countPostsAfter(postIds, lastSeenPostId),
    handleResize: scrollToEndIfFollowing,

    scrollToLatest() {
      startFollowing();
      scrollToEndIfFollowing();
    },

    handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const isScrollingUp = contentOffset.y < previousOffset.current;
      previousOffset.current = contentOffset.y;
      if (contentSize.height - layoutMeasurement.height - contentOffset.y <= BOTTOM_TOLERANCE) {
        startFollowing();
      } else if (isScrollingUp && isFollowing.current) {
        isFollowing.current = false;
        setLastSeenPostId(postIds.at(-1) ?? null);
      } else {
        // FlashList corrects the offset as it measures rows, so a jump to the end can stop above it.
        scrollToEndIfFollowing();
      }
    },
  };
}
