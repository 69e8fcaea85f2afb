import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { brandColors } from '@/lib/colors';
import { MAX_HEADER_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  isLoading?: boolean;
  disabled?: boolean;
}

export function HeaderButton({
  icon,
  label,
  onPress,
  accessibilityLabel = label,
  isLoading = false,
  disabled,
}: HeaderButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        {isLoading ? (
          <ActivityIndicator color={brandColors.white} />
        ) : (
          <Icon name={icon} size={15} color={brandColors.white} />
        )}
        <Text size="small" weight="bold" color={brandColors.white} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: brandColors.shade,
  },
});
