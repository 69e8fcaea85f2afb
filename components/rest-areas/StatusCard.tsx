import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RestArea } from '@/api/generated';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Text } from '@/components/common/Text';
import { ClosureWarning } from '@/components/predictions/ClosureWarning';
import { StatusChip } from '@/components/status/StatusChip';
import { useNowSelector } from '@/hooks/common/useClock';
import { useIsNarrow } from '@/hooks/common/useIsNarrow';
import { useIsStatusExpired, useStatusSource } from '@/hooks/rest-areas/useRestArea';
import { spacing } from '@/lib/theme';
import { formatRelativeTime } from '@/lib/time';

import { StatusConfirmation } from './StatusConfirmation';
import { StatusHints } from './StatusHints';
import { StatusNote } from './StatusNote';

interface StatusCardProps {
  restArea: RestArea;
  onReportPress: () => void;
}

export function StatusCard({ restArea, onReportPress }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, status, lastReportAt, supportingReport } = restArea;
  const isNarrow = useIsNarrow();
  const align = isNarrow ? undefined : 'right';
  const source = useStatusSource(restArea);
  const isCurrent = !useIsStatusExpired(restArea) && status !== 'unknown';
  const lastReportTime = useNowSelector((nowMs) => lastReportAt && formatRelativeTime(lastReportAt, nowMs, t));
  return (
    <Card testID="status-card">
      <View accessible style={isNarrow ? styles.narrowSummary : styles.summary}>
        <StatusChip restArea={restArea} size="large" />
        <View style={!isNarrow && styles.source}>
          <Text weight="bold" align={align}>
            {source}
          </Text>
          {isCurrent && (
            <Text size="small" tone="textSecondary" align={align}>
              {t('restAreas.lastReport', { time: lastReportTime })}
            </Text>
          )}
        </View>
      </View>
      <StatusNote restArea={restArea} />
      {status !== 'closed' && <ClosureWarning restAreaId={id} />}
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
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  narrowSummary: { alignItems: 'flex-start', gap: spacing.sm },
  source: { flex: 1 },
});
