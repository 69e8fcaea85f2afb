import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/Header';
import { MemberGate } from '@/components/common/MemberGate';
import { Screen } from '@/components/common/Screen';

import { HiddenPostList } from './HiddenPostList';

export function HiddenPostsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <Header title={t('profile.hiddenPosts.title')} subtitle={t('profile.hiddenPosts.subtitle')} hasBackButton />
      }
    >
      <MemberGate message={t('profile.signInMessage')}>{() => <HiddenPostList />}</MemberGate>
    </Screen>
  );
}
