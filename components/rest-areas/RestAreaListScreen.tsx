import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { AdBanner } from '@/components/premium/AdBanner';
import { useIsOffline } from '@/hooks/common/useConnection';
import { useRestAreaOrder } from '@/hooks/rest-areas/useRestAreaOrder';

import { RestAreaList } from './RestAreaList';
import { SortButton } from './SortButton';

export function RestAreaListScreen(): ReactElement {
  const { t } = useTranslation();
  const order = useRestAreaOrder();
  const subtitle = t(useIsOffline() ? 'restAreas.subtitle' : 'restAreas.subtitleLive');
  return (
    <Screen header={<Header title={t('common.appName')} subtitle={subtitle} trailing={<SortButton order={order} />} />}>
      <RestAreaList order={order} />
      <AdBanner />
    </Screen>
  );
}
