import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestArea } from '@/api/generated';
import { Chip, type ChipSize } from '@/components/common/Chip';
import { useIsStatusExpired } from '@/hooks/rest-areas/useRestArea';

import { STATUS_APPEARANCE } from './statusAppearance';

interface StatusChipProps {
  restArea: RestArea;
  size?: ChipSize;
  maxFontScale?: number;
}

/** A rest area's derived status. An expired one loses its colour, so that it does not read as current. */
export function StatusChip({ restArea, ...props }: StatusChipProps): ReactElement {
  const { t } = useTranslation();
  const appearance = useIsStatusExpired(restArea)
    ? ({ icon: 'time-outline', tone: 'neutral' } as const)
    : STATUS_APPEARANCE[restArea.status];
  return <Chip label={t(`status.${restArea.status}`)} {...props} {...appearance} />;
}
