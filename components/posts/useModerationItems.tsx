import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Author } from '@/api/generated';
import { Dialog } from '@/components/common/Dialog';
import type { MenuItem } from '@/components/common/MenuSheet';
import { useBlockActions } from '@/hooks/useBlockActions';
import { useOverlay } from '@/hooks/useOverlay';
import { useRequireMember } from '@/hooks/useUser';

interface ModerationTarget {
  author: Author | null;
  postId: string;
  commentId?: string;
}

/** Returns the function that builds the Block and Report items for another member's post or comment. */
export function useModerationItems(): (target: ModerationTarget) => MenuItem[] {
  const { t } = useTranslation();
  const { openOverlay } = useOverlay();
  const { blockUser } = useBlockActions();
  const requireMember = useRequireMember();

  function confirmBlock(author: Author): void {
    openOverlay(
      <Dialog
        title={t('posts.blockDialog.title', { nickname: author.nickname })}
        message={t('posts.blockDialog.message')}
        confirmLabel={t('posts.blockDialog.confirm')}
        isDestructive
        onConfirmPress={() => requireMember(() => void blockUser(author))}
      />,
    );
  }

  return ({ author, postId, commentId }) => {
    const params = commentId === undefined ? { id: postId } : { id: postId, commentId };
    const reportItem: MenuItem = {
      icon: 'flag-outline',
      label: t('posts.report'),
      isDestructive: true,
      onPress: () => requireMember(() => router.navigate({ pathname: '/posts/[id]/report', params })),
    };
    if (author === null) return [reportItem];
    const label = t('posts.block', { nickname: author.nickname });
    return [{ icon: 'ban-outline', label, onPress: () => confirmBlock(author) }, reportItem];
  };
}
