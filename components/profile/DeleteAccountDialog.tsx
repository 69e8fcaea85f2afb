import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';
import { Notice } from '@/components/common/Notice';
import { SwitchRow } from '@/components/common/SwitchRow';

interface DeleteAccountDialogProps {
  onConfirmPress: (options: { deleteMessages: boolean }) => void;
}

export function DeleteAccountDialog({ onConfirmPress }: DeleteAccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const [deleteMessages, setDeleteMessages] = useState(false);
  return (
    <Dialog
      title={t('profile.deleteAccount.title')}
      message={t('profile.deleteAccount.message')}
      confirmLabel={t('profile.deleteAccount.label')}
      isDestructive
      onConfirmPress={() => onConfirmPress({ deleteMessages })}
    >
      <SwitchRow
        label={t('profile.deleteAccount.deleteMessages')}
        value={deleteMessages}
        onValueChange={setDeleteMessages}
      />
      <Notice icon="card" message={t('profile.deleteAccount.subscription')} />
    </Dialog>
  );
}
