import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme';

const CARD_COUNT = 3;

/** The loading state of a list of posts, each with its actions beneath it. */
export function ContentSkeletons(): ReactElement {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Skeleton width="35%" height={18} />
          <Skeleton width="90%" />
          <Skeleton width="55%" />
          <Skeleton height={MIN_TOUCH_SIZE} borderRadius={radii.button} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
