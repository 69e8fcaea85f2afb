import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { brandColors, colorsByScheme } from '@/lib/colors';
import { FONT_FAMILY, fontSizes, fontWeights, MAX_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme';

import type { TimePickerProps } from '../types';

interface TimePickerSheetProps extends Omit<TimePickerProps, 'initialTime' | 'onConfirm'> {
  onConfirm: () => void;
  children: ReactNode;
}

/** The modal frame for a time control that has no dialog of its own. */
export function TimePickerSheet({
  title,
  confirmLabel,
  cancelLabel,
  colorScheme,
  onConfirm,
  onCancel,
  children,
}: TimePickerSheetProps): ReactElement {
  const colors = colorsByScheme[colorScheme];
  const { bottom } = useSafeAreaInsets();
  const buttons = [
    { label: cancelLabel, onPress: onCancel, backgroundColor: colors.surfaceTinted, color: colors.accent },
    {
      label: confirmLabel,
      onPress: onConfirm,
      backgroundColor: colors.primaryButton,
      color: colors.primaryButtonLabel,
    },
  ];

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <Pressable accessible={false} onPress={onCancel} style={styles.fill} />
        <View style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: bottom + spacing.lg }]}>
          <Text role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.title, { color: colors.text }]}>
            {title}
          </Text>
          <View style={styles.control}>{children}</View>
          <View style={styles.buttonRow}>
            {buttons.map(({ label, onPress, backgroundColor, color }) => (
              <Pressable
                key={label}
                role="button"
                onPress={onPress}
                style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
              >
                <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.label, { color }]}>
                  {label}
                </Text>
              </Pressable>
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: brandColors.scrim },
  sheet: { gap: spacing.lg, padding: spacing.lg, borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  title: { ...fontSizes.title, fontFamily: FONT_FAMILY, fontWeight: fontWeights.bold },
  control: { alignItems: 'center' },
  buttonRow: { flexDirection: 'row', gap: spacing.md },
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  pressed: { opacity: 0.7 },
  label: { ...fontSizes.body, fontFamily: FONT_FAMILY, fontWeight: fontWeights.bold },
});
