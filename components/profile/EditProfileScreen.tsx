import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/Header';
import { MemberGate } from '@/components/common/MemberGate';
import { Screen } from '@/components/common/Screen';
import { useNavigateBack } from '@/hooks/common/useNavigateBack';
import { useToast } from '@/hooks/common/useToast';

import { ProfileForm } from './ProfileForm';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigateBack = useNavigateBack();
  const { showToast } = useToast();

  function handleSaved(): void {
    showToast({ type: 'success', message: t('profile.saved') });
    navigateBack();
  }

  return (
    <Screen header={<Header title={t('profile.editTitle')} hasBackButton />}>
      <MemberGate message={t('profile.signInMessage')}>
        {(user) => <ProfileForm user={user} submitLabel={t('common.save')} onSaved={handleSaved} />}
      </MemberGate>
    </Screen>
  );
}
