import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/hooks/common/useTheme';
import { brandColors } from '@/lib/colors';
import { MIN_TOUCH_SIZE, radii, spacing, TRANSITION_MS } from '@/lib/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_SIZE = 26;
const THUMB_OFFSET = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  description?: string;
  accessibilityLabel?: string;
  disabled?: boolean;
}

/** A labelled switch. The whole row is the touch target. */
export function SwitchRow({
  label,
  value,
  onValueChange,
  description,
  accessibilityLabel = label,
  disabled,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: TRANSITION_MS }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text weight="semibold">{label}</Text>
        {description !== undefined && (
          <Text size="small" tone="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.track, { backgroundColor: value ? brandColors.violet : colors.switchTrack }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  track: { width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING, padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: brandColors.white },
});
