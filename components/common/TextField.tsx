import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { createThemedStyles, useTheme } from '@/hooks/common/useTheme';
import { countCharacters } from '@/lib/text';
import { FONT_FAMILY, fontSizes, MAX_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme';

import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  label: string;
  value: string;
  error?: string;
  ref?: Ref<TextInput>;
  /** Shows a counter. Input is never cut, because that would break an IME conversion or lose pasted text. */
  maxCharacters?: number;
}

export function TextField({ label, value, error, maxCharacters, onBlur, ...props }: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCharacters(value);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text weight="bold" style={styles.label}>
          {label}
        </Text>
        {maxCharacters !== undefined && (
          <Text size="small" tone={length > maxCharacters ? 'danger' : 'textSecondary'}>
            {t('common.characterCount', { length, maxLength: maxCharacters })}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        {...props}
      />
      {error !== undefined && (
        <Text role="alert" size="small" weight="semibold" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surfaceTinted,
    color: colors.text,
    fontFamily: FONT_FAMILY,
    fontSize: fontSizes.body.fontSize,
  },
  multiline: { minHeight: 84, maxHeight: 180, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
