import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { useOverlay } from '@/hooks/common/useOverlay';
import { useAccountActions } from '@/hooks/profile/useAccountActions';

import { DeleteAccountDialog } from './DeleteAccountDialog';

interface AccountRowsProps {
  userId: string;
}

export function AccountRows({ userId }: AccountRowsProps): ReactElement {
  const { t } = useTranslation();
  const { openOverlay } = useOverlay();
  const { signOut, deleteAccount, isDeleting } = useAccountActions(userId);

  function handleSignOut(): void {
    openOverlay(
      <Dialog
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.label')}
        isDestructive
        onConfirmPress={signOut}
      />,
    );
  }

  return (
    <RowGroup>
      <ListRow
        icon="log-out-outline"
        label={t('profile.signOut.label')}
        disabled={isDeleting}
        onPress={handleSignOut}
      />
      <ListRow
        icon="trash-outline"
        label={t(isDeleting ? 'profile.deleteAccount.inProgress' : 'profile.deleteAccount.label')}
        isDestructive
        disabled={isDeleting}
        onPress={() => openOverlay(<DeleteAccountDialog onConfirmPress={deleteAccount} />)}
      />
    </RowGroup>
  );
}
