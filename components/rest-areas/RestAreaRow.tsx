import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RestArea } from '@/api/generated';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { StatusChip } from '@/components/status/StatusChip';
import { useNowSelector } from '@/hooks/common/useClock';
import { useIsNarrow } from '@/hooks/common/useIsNarrow';
import { useRestAreaLabels } from '@/hooks/rest-areas/useRestArea';
import { formatDistance } from '@/lib/distance';
import { isStatusExpired } from '@/lib/status';
import { spacing } from '@/lib/theme';
import { formatRelativeTime } from '@/lib/time';

import { RestAreaThumbnail } from './RestAreaThumbnail';

interface RestAreaRowProps {
  restArea: RestArea;
  distanceKm: number | null;
}

export const RestAreaRow = memo(function RestAreaRow({ restArea, distanceKm }: RestAreaRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { name, route } = useRestAreaLabels(restArea);
  const { id, status, lastReportAt } = restArea;
  const details = [route, distanceKm === null ? '' : formatDistance(distanceKm)].filter(Boolean).join(' · ');
  const age = useNowSelector((nowMs) => {
    if (status === 'unknown' || lastReportAt === null) return t('status.noRecentReports');
    const time = formatRelativeTime(lastReportAt, nowMs, t);
    return isStatusExpired(restArea, nowMs) ? t('restAreas.lastKnownAge', { time }) : time;
  });

  return (
    <Card
      aria-label={[name, t(`status.${status}`), age, details].join(', ')}
      onPress={() => router.navigate(`/rest-areas/${id}`)}
      style={styles.card}
    >
      <RestAreaThumbnail restArea={restArea} />
      <View style={[styles.content, isNarrow && styles.narrowContent]}>
        <View style={!isNarrow && styles.labels}>
          <Text size="large" weight="bold">
            {name}
          </Text>
          <Text size="small" tone="textSecondary">
            {details}
          </Text>
        </View>
        <View style={isNarrow ? styles.narrowStatus : styles.status}>
          <StatusChip restArea={restArea} />
          <Text size="caption" tone="textSecondary">
            {age}
          </Text>
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm, padding: 10, paddingRight: spacing.md },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  narrowContent: { flexDirection: 'column', alignItems: 'stretch' },
  labels: { flex: 1, gap: 2 },
  status: { alignItems: 'flex-end', gap: spacing.xs },
  narrowStatus: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
