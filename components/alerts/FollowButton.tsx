import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestArea } from '@/api/generated';
import { HeaderButton } from '@/components/common/HeaderButton';
import { useFollowToggle } from '@/hooks/alerts/useFollowToggle';
import { useIsOffline } from '@/hooks/common/useConnection';

interface FollowButtonProps {
  restArea: RestArea;
}

export function FollowButton({ restArea }: FollowButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isFollowing, toggleFollow } = useFollowToggle(restArea);
  const isOffline = useIsOffline();
  return (
    <HeaderButton
      icon={isFollowing ? 'notifications' : 'notifications-outline'}
      label={t(isFollowing ? 'alerts.follow.following' : 'alerts.follow.action')}
      disabled={isOffline}
      onPress={toggleFollow}
    />
  );
}
