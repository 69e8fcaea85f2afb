import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNowSelector } from '@/hooks/common/useClock';
import { useIsOffline, useLastUpdatedAt } from '@/hooks/common/useConnection';
import { spacing } from '@/lib/theme';
import { formatRelativeTime } from '@/lib/time';

import { Notice } from './Notice';

export function OfflineBar(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const updatedAt = useLastUpdatedAt();
  const message = useNowSelector((nowMs) =>
    updatedAt === null
      ? t('common.offline')
      : t('common.offlineUpdated', { time: formatRelativeTime(updatedAt, nowMs, t) }),
  );
  return isOffline ? <Notice icon="cloud-offline" message={message} style={styles.bar} /> : null;
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
});
