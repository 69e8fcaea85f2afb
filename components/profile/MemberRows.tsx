import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/RowGroup';
import { useProfileCounts } from '@/hooks/profile/useProfileLists';

import { LinkRow } from './LinkRow';

interface MemberRowsProps {
  isAdmin: boolean;
}

export function MemberRows({ isAdmin }: MemberRowsProps): ReactElement {
  const { t } = useTranslation();
  const counts = useProfileCounts();
  return (
    <>
      <RowGroup>
        <LinkRow
          icon="chatbubbles-outline"
          label={t('profile.myPosts.title')}
          href="/profile/posts"
          count={counts?.postCount}
        />
        <LinkRow
          icon="eye-off-outline"
          label={t('profile.hiddenPosts.title')}
          href="/profile/hidden-posts"
          count={counts?.hiddenPostCount}
        />
        <LinkRow
          icon="ban-outline"
          label={t('profile.blockedUsers.title')}
          href="/profile/blocked-members"
          count={counts?.blockedUserCount}
        />
      </RowGroup>
      {isAdmin && (
        <RowGroup>
          <LinkRow
            icon="flag-outline"
            label={t('admin.queue.title')}
            href="/admin/reports"
            count={counts?.reportQueueCount}
          />
          <LinkRow icon="lock-closed-outline" label={t('admin.restrictions.title')} href="/admin/restrictions" />
          <LinkRow icon="list-outline" label={t('admin.restAreas.title')} href="/admin/rest-areas" />
        </RowGroup>
      )}
    </>
  );
}
