import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/Header';
import { MemberGate } from '@/components/common/MemberGate';
import { Screen } from '@/components/common/Screen';
import { ContentReportForm } from '@/components/moderation/ContentReportForm';

export default function ReportContentScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, commentId } = useLocalSearchParams<{ id: string; commentId?: string }>();
  const title = t(commentId === undefined ? 'moderation.title.post' : 'moderation.title.comment');
  return (
    <Screen header={<Header title={title} hasBackButton />}>
      <MemberGate message={t('moderation.signInMessage')}>
        {() => <ContentReportForm postId={id} commentId={commentId} />}
      </MemberGate>
    </Screen>
  );
}
