import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/Header';
import { MemberGate } from '@/components/common/MemberGate';
import { Screen } from '@/components/common/Screen';

import { BlockedUserList } from './BlockedUserList';

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <Header title={t('profile.blockedUsers.title')} subtitle={t('profile.blockedUsers.subtitle')} hasBackButton />
      }
    >
      <MemberGate message={t('profile.signInMessage')}>{() => <BlockedUserList />}</MemberGate>
    </Screen>
  );
}
