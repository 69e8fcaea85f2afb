import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';
import type { MenuItem } from '@/components/common/MenuSheet';
import { useOverlay } from '@/hooks/common/useOverlay';

/** Returns the function that builds a Delete item, which asks `question` before it calls `onDelete`. */
export function useDeleteItem(question: string): (onDelete: () => void) => MenuItem {
  const { t } = useTranslation();
  const { openOverlay } = useOverlay();
  return (onDelete) => ({
    icon: 'trash-outline',
    label: t('common.delete'),
    isDestructive: true,
    onPress: () =>
      openOverlay(
        <Dialog
          title={question}
          message={t('posts.deleteWarning')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirmPress={onDelete}
        />,
      ),
  });
}
