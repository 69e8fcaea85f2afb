import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RestArea } from '@/api/generated';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { StatusChip } from '@/components/status/StatusChip';
import { useRestAreaLabels } from '@/hooks/rest-areas/useRestArea';
import { formatDistance } from '@/lib/distance';
import { spacing } from '@/lib/theme';

/** Where the name would be narrower than this at font scale 1, the status moves beneath it. */
const MIN_LABEL_WIDTH = 110;

interface NearbyRowProps {
  restArea: RestArea;
  distanceKm: number;
}

export function NearbyRow({ restArea, distanceKm }: NearbyRowProps): ReactElement {
  const { name, route } = useRestAreaLabels(restArea);
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable onPress={() => router.navigate(`/rest-areas/${restArea.id}`)} style={styles.row}>
      <View style={styles.content}>
        <View style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          <Text weight="bold">{name}</Text>
          <Text size="small" tone="textSecondary">
            {[formatDistance(distanceKm), route].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <StatusChip restArea={restArea} />
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  labels: { flexGrow: 1, flexShrink: 1 },
});
