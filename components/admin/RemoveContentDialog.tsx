import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';
import type { ContentReference } from '@/hooks/admin/useModerationActions';

interface RemoveContentDialogProps {
  targetType: ContentReference['targetType'];
  onConfirmPress: () => void;
}

export function RemoveContentDialog({ targetType, onConfirmPress }: RemoveContentDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t(`admin.remove.${targetType}.title`)}
      message={t('admin.remove.message')}
      confirmLabel={t(`admin.remove.${targetType}.label`)}
      isDestructive
      onConfirmPress={onConfirmPress}
    />
  );
}
