import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { ContentSkeletons } from '@/components/lists/ContentSkeletons';
import { QueryList } from '@/components/lists/QueryList';
import { useReportQueue } from '@/hooks/admin/useReportQueue';
import { useRestrictions } from '@/hooks/admin/useRestrictions';

import { QueueCard } from './QueueCard';

export function ReportQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const queue = useReportQueue();
  const restrictions = useRestrictions().items ?? [];
  const subtitle = queue.totalCount ? t('admin.queue.waiting', { count: queue.totalCount }) : undefined;
  return (
    <Screen header={<Header title={t('admin.queue.title')} subtitle={subtitle} hasBackButton />}>
      <QueryList
        query={queue}
        skeleton={<ContentSkeletons />}
        getKey={({ targetId }) => targetId}
        // The key keeps a recycled cell from passing its expanded or pending state to another post.
        renderItem={(item) => <QueueCard key={item.targetId} item={item} restrictions={restrictions} />}
        emptyState={{
          icon: 'checkmark-done',
          title: t('admin.queue.emptyTitle'),
          message: t('admin.queue.emptyMessage'),
        }}
      />
    </Screen>
  );
}
