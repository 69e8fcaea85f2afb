import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radii, spacing } from '@/lib/theme';

/** The master switch, then two followed rest areas. */
const ROW_COUNTS = [1, 3, 3];

export function AlertSettingsSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.cards}>
      {ROW_COUNTS.map((rowCount, cardIndex) => (
        <Card key={cardIndex}>
          {Array.from({ length: rowCount }, (_, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              <Skeleton width={rowIndex === 0 ? '35%' : '55%'} />
              <Skeleton width={50} height={30} borderRadius={radii.pill} />
            </View>
          ))}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
