import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import { brandColors, type Colors, type Tone } from '@/lib/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'plainOnNavy';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Needed when the label alone does not name the action's target. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getVariantTone(variant: ButtonVariant, colors: Colors): Tone {
  return {
    primary: { background: colors.primaryButton, label: colors.primaryButtonLabel },
    secondary: { background: colors.surfaceTinted, label: colors.accent },
    danger: colors.tones.danger,
    plain: { background: brandColors.transparent, label: colors.accent },
    plainOnNavy: { background: brandColors.transparent, label: brandColors.mint },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const tone = getVariantTone(variant, useTheme().colors);
  const isCompact = size === 'compact';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: tone.background }, style]}
    >
      {isLoading && <ActivityIndicator color={tone.label} />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={tone.label} />}
      <Text size={isCompact ? 'body' : 'large'} weight="bold" color={tone.label} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
});
