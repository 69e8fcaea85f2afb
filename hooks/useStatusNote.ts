import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Post } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { STATUS_WINDOW_MS } from '@/lib/status';
import { getAgeMs } from '@/lib/time';
import { getPosts } from '@/stores/postStore';

import { useNowSelector } from './useClock';
import { useIsPostShown } from './usePost';

/** The newest report with a note among those that count towards the status, live for as long as the caller is mounted. */
export function useStatusNote(restAreaId: string): Post | undefined {
  const { postStore, postSync } = useRuntime();
  const isPostShown = useIsPostShown();
  const post = useStore(postStore, (state) =>
    getPosts(state, state.rooms[restAreaId]?.postIds ?? []).findLast(
      (candidate) =>
        candidate.kind === 'status' && candidate.state === 'visible' && candidate.text !== '' && isPostShown(candidate),
    ),
  );
  const isCurrent = useNowSelector(
    (nowMs) => post !== undefined && getAgeMs(post.createdAt, nowMs) <= STATUS_WINDOW_MS,
  );

  useEffect(() => postSync.subscribeToRoom(restAreaId), [postSync, restAreaId]);

  return isCurrent ? post : undefined;
}
