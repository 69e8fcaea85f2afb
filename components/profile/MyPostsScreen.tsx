import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/Header';
import { MemberGate } from '@/components/common/MemberGate';
import { Screen } from '@/components/common/Screen';

import { MyPostList } from './MyPostList';

export function MyPostsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('profile.myPosts.title')} hasBackButton />}>
      <MemberGate message={t('profile.signInMessage')}>{() => <MyPostList />}</MemberGate>
    </Screen>
  );
}
