import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import { spacing } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  description?: string;
  value?: string;
  hasChevron?: boolean;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

/** One action or choice in a `RowGroup` or a sheet. */
export function ListRow({
  label,
  onPress,
  icon,
  description,
  value,
  hasChevron = false,
  isSelected,
  isDestructive = false,
  disabled,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const isRadio = isSelected !== undefined;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
    >
      {icon && <Icon name={icon} size={22} color={isDestructive ? colors.danger : colors.accent} />}
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text weight="semibold" tone={isDestructive ? 'danger' : 'text'}>
            {label}
          </Text>
          {description !== undefined && (
            <Text size="small" tone="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text size="small" tone="textSecondary">
            {value}
          </Text>
        )}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color={colors.textSecondary} />}
      {isRadio && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? colors.accent : colors.textSecondary}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  // A value that does not fit beside the label moves beneath it.
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  labels: { flexGrow: 1, flexShrink: 1 },
});
