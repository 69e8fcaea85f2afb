import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { QueryList } from '@/components/lists/QueryList';
import { useRestrictions } from '@/hooks/admin/useRestrictions';

import { RestrictionCard } from './RestrictionCard';

export function RestrictionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <Header title={t('admin.restrictions.title')} subtitle={t('admin.restrictions.subtitle')} hasBackButton />
      }
    >
      <QueryList
        query={useRestrictions()}
        getKey={({ user }) => user.id}
        renderItem={(restriction) => <RestrictionCard key={restriction.user.id} restriction={restriction} />}
        emptyState={{
          icon: 'lock-open',
          title: t('admin.restrictions.emptyTitle'),
          message: t('admin.restrictions.emptyMessage'),
        }}
      />
    </Screen>
  );
}
