import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Post, RestArea } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { useNowSelector } from '@/hooks/common/useClock';
import { useIsPostShown } from '@/hooks/posts/usePost';
import { getReportValue, getSupportedStatus, STATUS_WINDOW_MS } from '@/lib/status';
import { getAgeMs } from '@/lib/time';
import { getPosts } from '@/stores/postStore';

/** A note that disagrees with the status is out of date, unless its report is the newest one. */
function isStatusExplanation(post: Post, { status, lastReportAt }: RestArea): boolean {
  const value = getReportValue(post);
  if (value === null || post.state !== 'visible' || post.text === '') return false;
  return getSupportedStatus(value) === status || post.createdAt === lastReportAt;
}

/** The newest report whose note explains the status, live for as long as the caller is mounted. */
export function useStatusNote(restArea: RestArea): Post | undefined {
  const { postStore, postSync } = useRuntime();
  const isPostShown = useIsPostShown();
  const post = useStore(postStore, (state) =>
    getPosts(state, state.rooms[restArea.id]?.postIds ?? []).findLast(
      (candidate) => isStatusExplanation(candidate, restArea) && isPostShown(candidate),
    ),
  );
  const isCurrent = useNowSelector(
    (nowMs) => post !== undefined && getAgeMs(post.createdAt, nowMs) <= STATUS_WINDOW_MS,
  );

  useEffect(() => postSync.subscribeToRoom(restArea.id), [postSync, restArea.id]);

  return isCurrent ? post : undefined;
}
