import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '@/components/common/HeaderButton';
import type { IconName } from '@/components/common/Icon';
import { MenuSheet } from '@/components/common/MenuSheet';
import { useOverlay } from '@/hooks/common/useOverlay';
import type { RestAreaOrder } from '@/hooks/rest-areas/useRestAreaOrder';
import { SORT_MODES, type SortMode } from '@/lib/restAreaOrder';

const SORT_ICONS: Record<SortMode, IconName> = { featured: 'sparkles', distance: 'navigate', name: 'swap-vertical' };

interface SortButtonProps {
  order: RestAreaOrder;
}

export function SortButton({ order }: SortButtonProps): ReactElement {
  const { t } = useTranslation();
  const { openOverlay } = useOverlay();
  const label = t(`restAreas.sort.${order.appliedMode}`);

  function handlePress(): void {
    const items = SORT_MODES.map((mode) => ({
      icon: SORT_ICONS[mode],
      label: t(`restAreas.sort.${mode}`),
      description: mode === 'distance' ? t('restAreas.sort.distanceHint') : undefined,
      isSelected: mode === order.appliedMode,
      onPress: () => order.selectMode(mode),
    }));
    openOverlay(<MenuSheet title={t('restAreas.sort.title')} items={items} />);
  }

  return (
    <HeaderButton
      icon={SORT_ICONS[order.appliedMode]}
      label={label}
      accessibilityLabel={t('restAreas.sort.button', { mode: label })}
      isLoading={order.isLocating}
      onPress={handlePress}
    />
  );
}
