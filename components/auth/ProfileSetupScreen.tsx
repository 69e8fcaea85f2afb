import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/Header';
import { HeaderButton } from '@/components/common/HeaderButton';
import { MemberGate } from '@/components/common/MemberGate';
import { Screen } from '@/components/common/Screen';
import { ProfileForm } from '@/components/profile/ProfileForm';
import { useResumeOnExit } from '@/hooks/auth/useResumeOnExit';
import { useNavigateBack } from '@/hooks/common/useNavigateBack';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const navigateBack = useNavigateBack();
  useResumeOnExit();
  const skipButton = <HeaderButton icon="play-skip-forward" label={t('auth.setup.skip')} onPress={navigateBack} />;
  return (
    <Screen header={<Header title={t('auth.setup.title')} subtitle={t('auth.setup.subtitle')} trailing={skipButton} />}>
      <MemberGate message={t('auth.tagline')}>
        {(user) => <ProfileForm user={user} submitLabel={t('auth.setup.submit')} onSaved={navigateBack} />}
      </MemberGate>
    </Screen>
  );
}
