import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import type { ToneName } from '@/lib/colors';
import { MAX_FONT_SCALE, radii, spacing } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const CHIP_SIZES = {
  small: { textSize: 'caption', iconSize: 13, paddingHorizontal: spacing.sm, paddingVertical: 2 },
  regular: { textSize: 'body', iconSize: 16, paddingHorizontal: 10, paddingVertical: 3 },
  large: { textSize: 'title', iconSize: 26, paddingHorizontal: 14, paddingVertical: spacing.sm },
} as const;

export type ChipSize = keyof typeof CHIP_SIZES;

interface ChipProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
  size?: ChipSize;
  maxFontScale?: number;
}

export function Chip({
  label,
  tone = 'neutral',
  icon,
  size = 'regular',
  maxFontScale = MAX_FONT_SCALE,
}: ChipProps): ReactElement {
  const { background, label: labelColor } = useTheme().colors.tones[tone];
  const { textSize, iconSize, ...padding } = CHIP_SIZES[size];
  return (
    <View style={[styles.chip, padding, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={iconSize} color={labelColor} />}
      <Text
        size={textSize}
        weight={size === 'large' ? 'extraBold' : 'bold'}
        color={labelColor}
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', gap: 5, borderRadius: radii.pill },
});
