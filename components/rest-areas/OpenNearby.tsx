import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestArea } from '@/api/generated';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionTitle } from '@/components/common/SectionTitle';
import { useOpenNearby } from '@/hooks/rest-areas/useOpenNearby';
import { getDistanceKm } from '@/lib/distance';

import { NearbyRow } from './NearbyRow';

interface OpenNearbyProps {
  restArea: RestArea;
}

export function OpenNearby({ restArea }: OpenNearbyProps): ReactElement | null {
  const { t } = useTranslation();
  const alternatives = useOpenNearby(restArea);
  if (alternatives.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('restAreas.openNearby')}</SectionTitle>
      <RowGroup>
        {alternatives.map((alternative) => (
          <NearbyRow key={alternative.id} restArea={alternative} distanceKm={getDistanceKm(restArea, alternative)} />
        ))}
      </RowGroup>
    </>
  );
}
