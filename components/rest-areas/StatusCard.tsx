import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RestArea } from '@/api/generated';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Text } from '@/components/common/Text';
import { StatusChip } from '@/components/status/StatusChip';
import { useNowSelector } from '@/hooks/useClock';
import { useIsStatusExpired, useStatusSource } from '@/hooks/useRestArea';
import { spacing } from '@/lib/theme';
import { formatRelativeTime } from '@/lib/time';

import { StatusConfirmation } from './StatusConfirmation';
import { StatusHints } from './StatusHints';

interface StatusCardProps {
  restArea: RestArea;
  onReportPress: () => void;
}

export function StatusCard({ restArea, onReportPress }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, status, lastReportAt, supportingReport } = restArea;
  const source = useStatusSource(restArea);
  const isCurrent = !useIsStatusExpired(restArea) && status !== 'unknown';
  const lastReportTime = useNowSelector((nowMs) => lastReportAt && formatRelativeTime(lastReportAt, nowMs, t));
  return (
    <Card testID="status-card">
      <View aria-live="polite" style={styles.summary}>
        <StatusChip restArea={restArea} size="large" />
        <View style={styles.source}>
          <Text weight="bold" align="right">
            {source}
          </Text>
          {isCurrent && (
            <Text size="small" tone="textSecondary" align="right">
              {t('restAreas.lastReport', { time: lastReportTime })}
            </Text>
          )}
        </View>
      </View>
      <Divider />
      {isCurrent && supportingReport ? (
        <StatusConfirmation
          restAreaId={id}
          status={status}
          supportingReport={supportingReport}
          onChangedPress={onReportPress}
        />
      ) : (
        <StatusHints restArea={restArea} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  source: { flexGrow: 1, flexBasis: 110 },
});
