import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { radii } from '@/lib/theme';

interface ChartSkeletonProps {
  height: number;
}

export function ChartSkeleton({ height }: ChartSkeletonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton width="40%" height={20} />
      <Skeleton width="70%" />
      <Skeleton height={height} borderRadius={radii.button} />
    </Card>
  );
}
