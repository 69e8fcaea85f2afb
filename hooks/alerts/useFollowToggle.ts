import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { FollowUpdate, RestArea } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { useRequireMember } from '@/hooks/auth/useRequireMember';
import { useOpenSystemSettings } from '@/hooks/common/useOpenSystemSettings';
import { useToast } from '@/hooks/common/useToast';
import { useRestAreaLabels } from '@/hooks/rest-areas/useRestArea';

import { useFollows } from './useFollows';

interface FollowToggle {
  isFollowing: boolean;
  toggleFollow: () => void;
}

export function useFollowToggle(restArea: RestArea): FollowToggle {
  const { t } = useTranslation();
  const { pushStore, runInBackground } = useRuntime();
  const openSystemSettings = useOpenSystemSettings();
  const { showToast } = useToast();
  const { name } = useRestAreaLabels(restArea);
  const requireMember = useRequireMember();
  const { data: follows, submitChange } = useFollows();
  const restAreaId = restArea.id;
  const follow = follows?.find((candidate) => candidate.restAreaId === restAreaId);

  /** Tells the member whether this follow will produce alerts. */
  function showFollowToast(isPaused: boolean): void {
    if (pushStore.getState().permission !== 'granted') {
      const action = { label: t('common.openSettings'), onPress: openSystemSettings };
      showToast({ type: 'info', message: t('alerts.follow.withoutPermission', { name }), action });
    } else if (isPaused) {
      const action = { label: t('common.tabs.premium'), onPress: () => router.navigate('/unlock') };
      showToast({ type: 'info', message: t('alerts.follow.paused', { name }), action });
    } else {
      showToast({ type: 'success', message: t('alerts.follow.followed', { name }) });
    }
  }

  function startFollowing(): void {
    const permissionRequest = pushStore.getState().requestPermission();
    runInBackground(permissionRequest);
    submitChange({ restAreaId, toggles: {} }, (savedFollow) => {
      const showOutcome = (): void => showFollowToast(savedFollow?.isPaused === true);
      permissionRequest.then(showOutcome, showOutcome);
    });
  }

  function stopFollowing({ notifyFull, notifyOpen }: FollowUpdate): void {
    const undoUnfollow = (): void => submitChange({ restAreaId, toggles: { notifyFull, notifyOpen } });
    const action = { label: t('common.undo'), onPress: undoUnfollow };
    showToast({ type: 'info', message: t('alerts.follow.unfollowed', { name }), action });
    submitChange({ restAreaId, toggles: null });
  }

  return {
    isFollowing: follow !== undefined,
    toggleFollow: () => (follow ? stopFollowing(follow) : requireMember(startFollowing)),
  };
}
