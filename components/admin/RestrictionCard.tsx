import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Restriction } from '@/api/generated';
import { Dialog } from '@/components/common/Dialog';
import { UserCard } from '@/components/lists/UserCard';
import { useModerationActions } from '@/hooks/admin/useModerationActions';
import { useRestrictionEndFormatter } from '@/hooks/admin/useRestrictions';
import { useOverlay } from '@/hooks/common/useOverlay';

interface RestrictionCardProps {
  restriction: Restriction;
}

export function RestrictionCard({ restriction }: RestrictionCardProps): ReactElement {
  const { t } = useTranslation();
  const { openOverlay } = useOverlay();
  const { liftRestriction, isPending } = useModerationActions();
  const formatRestrictionEnd = useRestrictionEndFormatter();
  const { user } = restriction;
  const { nickname } = user;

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
      description={formatRestrictionEnd(restriction)}
      action={{
        label: t('admin.lift.label'),
        accessibilityLabel: t('admin.lift.accessibilityLabel', { nickname }),
        isLoading: isPending,
        onPress: handleLift,
      }}
    />
  );
}
