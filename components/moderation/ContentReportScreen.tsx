import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/Header';
import { MemberGate } from '@/components/common/MemberGate';
import { Screen } from '@/components/common/Screen';

import { ContentReportForm } from './ContentReportForm';

interface ContentReportScreenProps {
  postId: string;
  commentId: string | undefined;
}

export function ContentReportScreen({ postId, commentId }: ContentReportScreenProps): ReactElement {
  const { t } = useTranslation();

  const title = t(commentId === undefined ? 'moderation.title.post' : 'moderation.title.comment');
  return (
    <Screen header={<Header title={title} hasBackButton />}>
      <MemberGate message={t('moderation.signInMessage')}>
        {() => <ContentReportForm postId={postId} commentId={commentId} />}
      </MemberGate>
    </Screen>
  );
}
