import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radii, spacing } from '@/lib/theme';

const BUBBLE_WIDTHS = ['72%', '48%', '84%'] as const;

interface MessageSkeletonsProps {
  rowCount: number;
  style?: StyleProp<ViewStyle>;
}

export function MessageSkeletons({ rowCount, style }: MessageSkeletonsProps): ReactElement {
  return (
    <SkeletonGroup style={[styles.list, style]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={34} height={34} borderRadius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width={64} height={12} />
            <Skeleton width={BUBBLE_WIDTHS[index % BUBBLE_WIDTHS.length]} height={44} borderRadius={radii.input} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xl },
  row: { flexDirection: 'row', gap: spacing.sm },
  lines: { flex: 1, gap: 6 },
});
