import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/Header';
import { MemberGate } from '@/components/common/MemberGate';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { useFollows } from '@/hooks/alerts/useFollows';

import { AlertSettings } from './AlertSettings';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const followCount = useFollows().data?.length ?? 0;
  const subtitle = followCount > 0 ? t('alerts.followCount', { count: followCount }) : undefined;
  return (
    <Screen header={<Header title={t('common.tabs.alerts')} subtitle={subtitle} />}>
      <MemberGate message={t('alerts.guestMessage')}>
        {() => (
          <ScrollContent hasBottomBar>
            <AlertSettings />
          </ScrollContent>
        )}
      </MemberGate>
    </Screen>
  );
}
