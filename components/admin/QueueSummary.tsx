import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportQueueItem } from '@/api/generated';
import { Chip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { REPORT_REASONS } from '@/components/moderation/reportReasons';

interface QueueSummaryProps {
  item: ReportQueueItem;
  isAuthorRestricted: boolean;
}

/** The report count, what has happened to the content so far, and the reasons with the most frequent first. */
export function QueueSummary({ item, isAuthorRestricted }: QueueSummaryProps): ReactElement {
  const { t } = useTranslation();
  const reasonSummary = REPORT_REASONS.map((reason) => ({
    reason,
    reportCount: item.reports.filter((report) => report.reason === reason).length,
  }))
    .filter(({ reportCount }) => reportCount > 0)
    .sort((first, second) => second.reportCount - first.reportCount)
    .map(({ reason, reportCount }) => `${t(`moderation.reasons.${reason}.label`)} ${reportCount}`)
    .join(' · ');

  return (
    <View style={styles.summary}>
      <Chip tone="danger" icon="flag" label={t('admin.queue.reportCount', { count: item.reports.length })} />
      {item.state === 'underReview' && (
        <Chip size="small" tone="warning" icon="eye-off" label={t('admin.queue.autoHidden')} />
      )}
      {item.state === 'deleted' && <Chip size="small" icon="trash" label={t('admin.queue.alreadyDeleted')} />}
      {isAuthorRestricted && <Chip size="small" icon="lock-closed" label={t('admin.queue.authorRestricted')} />}
      <Text size="small" tone="textSecondary" style={styles.reasons}>
        {reasonSummary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  reasons: { flexShrink: 1 },
});
