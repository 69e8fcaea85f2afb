import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Author } from '@/api/generated';
import type { MenuItem } from '@/components/common/MenuSheet';
import { useModerationActions, useRestrictions, type ContentReference } from '@/hooks/useModeration';
import { useOverlay } from '@/hooks/useOverlay';

import { RemoveContentDialog } from './RemoveContentDialog';
import { RestrictSheet } from './RestrictSheet';

// The overlays own their requests, because every row of a chat calls `useAdminItems`.

function RemoveOverlay({ content }: { content: ContentReference }): ReactElement {
  const { removeContent } = useModerationActions();
  return <RemoveContentDialog targetType={content.targetType} onConfirmPress={() => removeContent(content)} />;
}

function RestrictOverlay({ author }: { author: Author }): ReactElement {
  const { restrictUser } = useModerationActions();
  const currentRestriction = useRestrictions().items?.find(({ user }) => user.id === author.id);
  return (
    <RestrictSheet
      user={author}
      currentRestriction={currentRestriction}
      onConfirmPress={(restriction) => restrictUser(author, restriction)}
    />
  );
}

/** Returns the function that builds Restrict and Delete, with which an administrator acts without waiting for a report. */
export function useAdminItems(): (content: ContentReference, author: Author | null) => MenuItem[] {
  const { t } = useTranslation();
  const { openOverlay } = useOverlay();
  return (content, author) => {
    const removeItem: MenuItem = {
      icon: 'trash-outline',
      label: t(`admin.remove.${content.targetType}.label`),
      isDestructive: true,
      onPress: () => openOverlay(<RemoveOverlay content={content} />),
    };
    if (author === null) return [removeItem];
    const restrictItem: MenuItem = {
      icon: 'hand-left-outline',
      label: t('admin.restrict.title', { nickname: author.nickname }),
      isDestructive: true,
      onPress: () => openOverlay(<RestrictOverlay author={author} />),
    };
    return [restrictItem, removeItem];
  };
}
