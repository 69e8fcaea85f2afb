import { useTranslation } from 'react-i18next';

import type { Author } from '@/api/generated';
import type { MenuItem } from '@/components/common/MenuSheet';
import type { ContentReference } from '@/hooks/admin/useModerationActions';
import { useOverlay } from '@/hooks/common/useOverlay';

import { RemoveOverlay } from './RemoveOverlay';
import { RestrictOverlay } from './RestrictOverlay';

/**
 * Returns the function that builds an administrator's Restrict and Delete items. Every row of a chat calls this hook,
 * so the requests belong to the overlays.
 */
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
