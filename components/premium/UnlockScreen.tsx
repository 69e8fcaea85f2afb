import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Footer } from '@/components/common/Footer';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { useNavigateBack } from '@/hooks/common/useNavigateBack';
import { useIsPremium } from '@/hooks/premium/usePremium';

import { PremiumContent } from './PremiumContent';

interface UnlockScreenProps {
  isFromCalendar: boolean;
}

/** Premium as a stack screen, so that the locked feature that opened it is still beneath it after unlocking. */
export function UnlockScreen({ isFromCalendar }: UnlockScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigateBack = useNavigateBack();

  const isPremium = useIsPremium();
  return (
    <Screen header={<Header title={t('common.tabs.premium')} hasBackButton />}>
      <ScrollContent hasBottomBar={isPremium}>
        <PremiumContent hasMainAction={isPremium} />
      </ScrollContent>
      {isPremium && (
        <Footer>
          <Button label={t(isFromCalendar ? 'premium.backToCalendar' : 'premium.continue')} onPress={navigateBack} />
        </Footer>
      )}
    </Screen>
  );
}
