import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestArea } from '@/api/generated';
import { Header } from '@/components/common/Header';
import { MemberGate } from '@/components/common/MemberGate';
import { Screen } from '@/components/common/Screen';
import { useRestAreaLabels } from '@/hooks/rest-areas/useRestArea';

import { StatusReportForm } from './StatusReportForm';

interface StatusReportScreenProps {
  restArea: RestArea;
}

export function StatusReportScreen({ restArea }: StatusReportScreenProps): ReactElement {
  const { t } = useTranslation();
  const { name } = useRestAreaLabels(restArea);
  return (
    <Screen header={<Header title={t('statusReport.title')} subtitle={name} hasBackButton />}>
      <MemberGate message={t('statusReport.signInMessage')}>
        {(user) => <StatusReportForm userId={user.id} restArea={restArea} />}
      </MemberGate>
    </Screen>
  );
}
