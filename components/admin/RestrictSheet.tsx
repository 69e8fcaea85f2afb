import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Author, NewRestriction, Restriction } from '@/api/generated';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { RowGroup } from '@/components/common/RowGroup';
import { Sheet } from '@/components/common/Sheet';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { useRestrictionEndFormatter } from '@/hooks/admin/useRestrictions';
import { useOverlay } from '@/hooks/common/useOverlay';

/** Null is permanent. */
const DURATIONS_DAYS = [1, 7, 30, null] as const;

interface RestrictSheetProps {
  user: Author;
  currentRestriction: Restriction | undefined;
  onConfirmPress: (restriction: NewRestriction) => void;
}

export function RestrictSheet({ user, currentRestriction, onConfirmPress }: RestrictSheetProps): ReactElement {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlay();
  const formatRestrictionEnd = useRestrictionEndFormatter();
  const [durationDays, setDurationDays] = useState<NewRestriction['durationDays']>(1);
  const [removeRecentPosts, setRemoveRecentPosts] = useState(false);

  function handleConfirm(): void {
    closeOverlay();
    onConfirmPress({ durationDays, removeRecentPosts });
  }

  return (
    <Sheet title={t('admin.restrict.title', { nickname: user.nickname })}>
      <Text size="small" tone="textSecondary">
        {t('admin.restrict.message')}
      </Text>
      {currentRestriction && (
        <Notice message={t('admin.restrict.replaces', { end: formatRestrictionEnd(currentRestriction) })} />
      )}
      <RowGroup variant="plain">
        {DURATIONS_DAYS.map((days) => (
          <ListRow
            key={String(days)}
            label={days === null ? t('admin.restrict.permanent') : t('admin.restrict.days', { count: days })}
            isSelected={days === durationDays}
            onPress={() => setDurationDays(days)}
          />
        ))}
      </RowGroup>
      <SwitchRow
        label={t('admin.restrict.removeRecentPosts')}
        value={removeRecentPosts}
        onValueChange={setRemoveRecentPosts}
      />
      <Button
        label={
          durationDays === null
            ? t('admin.restrict.confirmPermanent')
            : t('admin.restrict.confirm', { count: durationDays })
        }
        variant="danger"
        onPress={handleConfirm}
      />
    </Sheet>
  );
}
