import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { MemberGate } from '@/components/common/MemberGate';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { useUser } from '@/hooks/auth/useUser';

interface AdminGateProps {
  children: ReactNode;
}

/** Renders `children` for an administrator. Anyone else, who can arrive by a link, gets an explanation. */
export function AdminGate({ children }: AdminGateProps): ReactElement {
  const { t } = useTranslation();
  if (useUser()?.role === 'admin') return <>{children}</>;
  return (
    <Screen header={<Header title={t('admin.gate.header')} hasBackButton />}>
      <MemberGate message={t('admin.gate.message')}>
        {() => (
          <ScrollContent>
            <EmptyState
              icon="lock-closed"
              title={t('admin.gate.title')}
              message={t('admin.gate.message')}
              action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
            />
          </ScrollContent>
        )}
      </MemberGate>
    </Screen>
  );
}
