import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RestArea } from '@/api/generated';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { StatusChip } from '@/components/status/StatusChip';
import { useRestAreaLabels } from '@/hooks/useRestArea';
import { formatDistance } from '@/lib/distance';
import { spacing } from '@/lib/theme';

interface NearbyRowProps {
  restArea: RestArea;
  distanceKm: number;
}

export function NearbyRow({ restArea, distanceKm }: NearbyRowProps): ReactElement {
  const { name, route } = useRestAreaLabels(restArea);
  return (
    <Touchable onPress={() => router.navigate(`/rest-areas/${restArea.id}`)} style={styles.row}>
      <View style={styles.labels}>
        <Text weight="bold">{name}</Text>
        <Text size="small" tone="textSecondary">
          {[formatDistance(distanceKm), route].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <StatusChip restArea={restArea} />
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  labels: { flex: 1 },
});
