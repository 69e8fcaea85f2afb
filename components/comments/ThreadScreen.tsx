import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { MessageSkeletons } from '@/components/chat/MessageSkeletons';
import { ErrorState } from '@/components/common/ErrorState';
import { Header } from '@/components/common/Header';
import { HeaderButton } from '@/components/common/HeaderButton';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { useIsPostShown, usePost, usePostRequest } from '@/hooks/posts/usePost';
import { useRestAreaName } from '@/hooks/rest-areas/useRestArea';

import { Thread } from './Thread';
import { UnavailablePost } from './UnavailablePost';

interface ThreadScreenProps {
  postId: string;
}

export function ThreadScreen({ postId }: ThreadScreenProps): ReactElement {
  const { t } = useTranslation();
  const post = usePost(postId);
  const { error, refetch } = usePostRequest(postId);
  const isPostShown = useIsPostShown();
  const restAreaName = useRestAreaName(post?.restAreaId);

  if (hasErrorCode(error, 'NOT_FOUND') || hasErrorCode(error, 'VALIDATION_FAILED')) return <NotFoundScreen />;

  function renderPlaceholder(): ReactElement {
    if (post) return <UnavailablePost postId={postId} />;
    return error ? <ErrorState error={error} onRetryPress={() => void refetch()} /> : <MessageSkeletons rowCount={3} />;
  }

  const chatButton = post && restAreaName !== undefined && (
    <HeaderButton
      icon="chatbubbles"
      label={t('comments.openChat')}
      onPress={() => router.dismissTo({ pathname: '/rest-areas/[id]/chat', params: { id: post.restAreaId } })}
    />
  );
  return (
    <Screen header={<Header title={t('comments.title')} subtitle={restAreaName} hasBackButton trailing={chatButton} />}>
      {post && isPostShown(post) ? <Thread post={post} /> : <ScrollContent>{renderPlaceholder()}</ScrollContent>}
    </Screen>
  );
}
