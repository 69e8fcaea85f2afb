import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';

import { PremiumContent } from './PremiumContent';

export function PremiumScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('common.tabs.premium')} />}>
      <ScrollContent hasBottomBar>
        <PremiumContent />
      </ScrollContent>
    </Screen>
  );
}
