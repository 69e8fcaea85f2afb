import type { Follow, FollowUpdate } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';

import { useMemberSetting, type MemberSetting } from './useMemberSetting';

export type FollowSettings = Omit<Follow, 'createdAt'>;

interface FollowChange {
  restAreaId: string;
  /** Null unfollows the rest area. */
  toggles: FollowUpdate | null;
}

function applyFollowChange(follows: FollowSettings[], { restAreaId, toggles }: FollowChange): FollowSettings[] {
  if (toggles === null) return follows.filter((follow) => follow.restAreaId !== restAreaId);
  if (follows.some((follow) => follow.restAreaId === restAreaId)) {
    return follows.map((follow) => (follow.restAreaId === restAreaId ? { ...follow, ...toggles } : follow));
  }
  return [...follows, { restAreaId, notifyFull: true, notifyOpen: true, isPaused: false, ...toggles }];
}

/** The member's follows, oldest first. The result of a change is the saved follow, or null after an unfollow. */
export function useFollows(): MemberSetting<FollowSettings[], FollowChange, Follow | null> {
  const { api } = useRuntime();
  return useMemberSetting({
    name: 'follows',
    fetchData: async (): Promise<FollowSettings[]> => (await api.listFollows()).data.follows,
    applyChange: applyFollowChange,
    async saveChange({ restAreaId, toggles }) {
      if (toggles !== null) return (await api.followRestArea({ path: { restAreaId }, body: toggles })).data;
      await api.unfollowRestArea({ path: { restAreaId } });
      return null;
    },
  });
}
