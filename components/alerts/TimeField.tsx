import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useRuntime } from '@/context/RuntimeContext';
import { createThemedStyles, useTheme } from '@/hooks/common/useTheme';
import { radii, spacing } from '@/lib/theme';

interface TimeFieldProps {
  label: string;
  pickerTitle: string;
  /** A wall-clock time as "HH:mm". */
  time: string;
  disabled: boolean;
  onChange: (time: string) => void;
}

/** Shows a time, and opens the platform's time picker to change it. */
export function TimeField({ label, pickerTitle, time, disabled, onChange }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const { TimePicker } = useRuntime().services;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(pickedTime: string): void {
    setIsPickerOpen(false);
    onChange(pickedTime);
  }

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={`${label} ${time}`}
        disabled={disabled}
        onPress={() => setIsPickerOpen(true)}
        style={styles.field}
      >
        <Text size="small" tone="textSecondary">
          {label}
        </Text>
        <Text size="title" weight="bold">
          {time}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <TimePicker
          title={pickerTitle}
          initialTime={time}
          confirmLabel={t('common.save')}
          cancelLabel={t('common.cancel')}
          colorScheme={scheme}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  field: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceTinted,
  },
}));
