import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/lib/theme';

import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

interface SkeletonListProps {
  rowCount?: number;
  /** The size of the picture at the start of each row. */
  imageSize?: number;
}

/** The loading state of a list of cards. */
export function SkeletonList({ rowCount = 4, imageSize = 44 }: SkeletonListProps): ReactElement {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={imageSize} height={imageSize} borderRadius={radii.button} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="45%" height={12} />
          </View>
          <Skeleton width={72} height={28} borderRadius={radii.pill} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  lines: { flex: 1, gap: spacing.sm },
});
