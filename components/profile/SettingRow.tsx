import type { ReactElement } from 'react';

import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { MenuSheet } from '@/components/common/MenuSheet';
import { useOverlay } from '@/hooks/common/useOverlay';

interface SettingRowProps<Value extends string> {
  icon: IconName;
  title: string;
  options: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onValueChange: (value: Value) => void;
}

/** Shows a preference, and opens a sheet of its options. */
export function SettingRow<Value extends string>({
  icon,
  title,
  options,
  value,
  getLabel,
  onValueChange,
}: SettingRowProps<Value>): ReactElement {
  const { openOverlay } = useOverlay();
  const items = options.map((option) => ({
    label: getLabel(option),
    isSelected: option === value,
    onPress: () => onValueChange(option),
  }));
  return (
    <ListRow
      icon={icon}
      label={title}
      value={getLabel(value)}
      hasChevron
      onPress={() => openOverlay(<MenuSheet title={title} items={items} />)}
    />
  );
}
