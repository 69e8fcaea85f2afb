import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/common/ErrorState';
import { Header } from '@/components/common/Header';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SkeletonList } from '@/components/common/SkeletonList';
import { useRestAreaRecords } from '@/hooks/admin/useRestAreaRecords';

import { RestAreaForm } from './RestAreaForm';
import { createEmptyValues, formatRecord } from './restAreaValues';

interface RestAreaEditorScreenProps {
  /** Omitted to add a rest area. */
  restAreaId?: string;
}

export function RestAreaEditorScreen({ restAreaId }: RestAreaEditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const { items: records, error, refetch } = useRestAreaRecords();
  const isNew = restAreaId === undefined;
  const record = records?.find(({ id }) => id === restAreaId);

  if (records && !isNew && !record) return <NotFoundScreen />;
  return (
    <Screen
      header={
        <Header title={t(isNew ? 'admin.editor.newTitle' : 'admin.editor.title')} subtitle={restAreaId} hasBackButton />
      }
    >
      {records ? (
        <RestAreaForm
          key={restAreaId}
          isNew={isNew}
          defaultValues={record ? formatRecord(record) : createEmptyValues(records)}
        />
      ) : (
        <ScrollContent>
          {error ? <ErrorState error={error} onRetryPress={() => void refetch()} /> : <SkeletonList />}
        </ScrollContent>
      )}
    </Screen>
  );
}
