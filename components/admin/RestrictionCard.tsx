import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Restriction } from '@/api/generated';
import { Dialog } from '@/components/common/Dialog';
import { UserCard } from '@/components/lists/UserCard';
import { useNowSelector } from '@/hooks/useClock';
import { useModerationActions } from '@/hooks/useModeration';
import { useOverlay } from '@/hooks/useOverlay';
import { formatDateTime } from '@/lib/time';

interface RestrictionCardProps {
  restriction: Restriction;
}

export function RestrictionCard({ restriction: { user, restrictedUntil } }: RestrictionCardProps): ReactElement {
  const { t } = useTranslation();
  const { openOverlay } = useOverlay();
  const { liftRestriction, isPending } = useModerationActions();
  const { nickname } = user;
  const description = useNowSelector((nowMs) =>
    restrictedUntil === null
      ? t('admin.restrict.permanent')
      : t('admin.restrictions.until', { date: formatDateTime(restrictedUntil, nowMs, t) }),
  );

  function handleLift(): void {
    openOverlay(
      <Dialog
        title={t('admin.lift.title')}
        message={t('admin.lift.message', { nickname })}
        confirmLabel={t('admin.lift.label')}
        onConfirmPress={() => liftRestriction(user)}
      />,
    );
  }

  return (
    <UserCard
      user={user}
      description={description}
      action={{
        label: t('admin.lift.label'),
        accessibilityLabel: t('admin.lift.accessibilityLabel', { nickname }),
        isLoading: isPending,
        onPress: handleLift,
      }}
    />
  );
}
