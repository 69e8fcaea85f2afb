import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Author } from '@/api/generated';
import { useAdminItems } from '@/components/admin/useAdminItems';
import { Dialog } from '@/components/common/Dialog';
import type { MenuItem } from '@/components/common/MenuSheet';
import { useRuntime } from '@/context/RuntimeContext';
import { useRequireMember } from '@/hooks/auth/useRequireMember';
import { useOverlay } from '@/hooks/common/useOverlay';
import { useBlockActions } from '@/hooks/moderation/useBlockActions';

interface ModerationTarget {
  author: Author | null;
  postId: string;
  commentId?: string;
}

/**
 * Returns the function that builds the items for another member's post or comment: Block and Report, and for an
 * administrator Restrict and Delete in place of Report.
 */
export function useModerationItems(): (target: ModerationTarget) => MenuItem[] {
  const { t } = useTranslation();
  const { openOverlay } = useOverlay();
  const { blockUser } = useBlockActions();
  const { sessionStore } = useRuntime();
  const requireMember = useRequireMember();
  const getAdminItems = useAdminItems();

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
    const isAdmin = sessionStore.getState().user?.role === 'admin';
    const targetType = commentId === undefined ? 'post' : 'comment';
    const items = isAdmin ? getAdminItems({ targetType, targetId: commentId ?? postId }, author) : [reportItem];
    if (author === null) return items;
    const label = t('posts.block', { nickname: author.nickname });
    return [{ icon: 'ban-outline', label, onPress: () => confirmBlock(author) }, ...items];
  };
}
