import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { useNavigateBack } from '@/hooks/common/useNavigateBack';
import { useIsPostHidden } from '@/hooks/posts/usePost';
import { usePostActions } from '@/hooks/posts/usePostActions';

interface UnavailablePostProps {
  postId: string;
}

/** Replaces the thread of a post that is hidden, under review, or by a blocked member. */
export function UnavailablePost({ postId }: UnavailablePostProps): ReactElement {
  const { t } = useTranslation();
  const navigateBack = useNavigateBack();
  const { unhidePost } = usePostActions();
  const isHidden = useIsPostHidden(postId);
  const reason = isHidden ? 'hidden' : 'unavailable';
  return (
    <EmptyState
      icon="eye-off"
      title={t(`comments.${reason}.title`)}
      message={t(`comments.${reason}.message`)}
      action={{
        label: t(`comments.${reason}.action`),
        onPress: isHidden ? () => void unhidePost(postId) : navigateBack,
      }}
    />
  );
}
