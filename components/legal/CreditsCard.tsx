import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { useOpenLink } from '@/hooks/common/useOpenLink';

import { SectionCard } from './SectionCard';

const CREDITS = [
  { name: 'coordinates', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'umihotaru', url: `https://ja.wikipedia.org/wiki/${encodeURIComponent('海ほたるパーキングエリア')}` },
  { name: 'holidays', url: 'https://github.com/holiday-jp/holiday_jp' },
] as const;

export function CreditsCard(): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <SectionCard icon="map" title={t('legal.about.credits.title')}>
      <RowGroup variant="plain">
        {CREDITS.map(({ name, url }) => (
          <ListRow
            key={name}
            label={t(`legal.about.credits.${name}.label`)}
            description={t(`legal.about.credits.${name}.source`)}
            hasChevron
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
    </SectionCard>
  );
}
