import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { useOpenSystemSettings } from '@/hooks/common/useOpenSystemSettings';
import type { RestAreaOrder } from '@/hooks/rest-areas/useRestAreaOrder';
import { spacing } from '@/lib/theme';

interface LocationNoticeProps {
  order: RestAreaOrder;
}

/** Explains why a list that should be sorted by distance is alphabetical. */
export function LocationNotice({ order }: LocationNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  if (order.locationProblem === null) return null;

  const action =
    order.locationProblem === 'denied'
      ? { label: t('common.openSettings'), onPress: openSystemSettings }
      : { label: t('common.retry'), onPress: () => order.selectMode('distance') };
  return (
    <Notice
      tone="neutral"
      icon="location"
      message={t(`restAreas.sort.${order.locationProblem}`)}
      action={action}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
