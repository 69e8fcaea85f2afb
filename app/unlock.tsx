import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { PremiumContent } from '@/components/premium/PremiumContent';
import { navigateBack } from '@/hooks/navigation';

/** Premium above the calendar in the stack, so that the calendar is still there after unlocking. */
export default function UnlockRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('common.tabs.premium')} hasBackButton />}>
      <ScrollContent>
        <PremiumContent returnAction={{ label: t('premium.backToCalendar'), onPress: navigateBack }} />
      </ScrollContent>
    </Screen>
  );
}
