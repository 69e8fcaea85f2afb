import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/Header';
import { HeaderButton } from '@/components/common/HeaderButton';
import { Screen } from '@/components/common/Screen';
import { QueryList } from '@/components/lists/QueryList';
import { useRestAreaRecords } from '@/hooks/admin/useRestAreaRecords';

import { RestAreaRecordCard } from './RestAreaRecordCard';

function openNewRestArea(): void {
  router.navigate('/admin/new-rest-area');
}

export function RestAreaRecordsScreen(): ReactElement {
  const { t } = useTranslation();
  const addButton = (
    <HeaderButton
      icon="add"
      label={t('admin.restAreas.add')}
      accessibilityLabel={t('admin.editor.newTitle')}
      onPress={openNewRestArea}
    />
  );
  return (
    <Screen header={<Header title={t('admin.restAreas.title')} hasBackButton trailing={addButton} />}>
      <QueryList
        query={useRestAreaRecords()}
        getKey={({ id }) => id}
        renderItem={(record) => <RestAreaRecordCard record={record} />}
        emptyState={{
          icon: 'car-sport',
          title: t('admin.restAreas.emptyTitle'),
          action: { label: t('admin.editor.newTitle'), onPress: openNewRestArea },
        }}
      />
    </Screen>
  );
}
