import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useTheme } from '@/hooks/common/useTheme';
import { MAX_FONT_SCALE } from '@/lib/theme';

import { useComposerStyles } from './composerStyles';

const MAX_HEIGHT = 130;

interface ComposerInputProps {
  label: string;
  placeholder: string;
  value: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** It has no `maxLength`, because cutting the input would break an IME conversion or lose pasted text. */
export function ComposerInput({
  label,
  placeholder,
  value,
  isInvalid,
  onChangeText,
}: ComposerInputProps): ReactElement {
  const composerStyles = useComposerStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[composerStyles.field, isFocused && composerStyles.focusedField, isInvalid && composerStyles.invalidField]}
    >
      {/* An invisible copy sizes the field, so it also follows text that was restored or cleared instead of typed. */}
      <Text aria-hidden style={[composerStyles.fieldText, styles.sizer]}>
        {`${value || placeholder}\u200B`}
      </Text>
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        multiline
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[composerStyles.fieldText, styles.input, { color: colors.text }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sizer: { maxHeight: MAX_HEIGHT, overflow: 'hidden', opacity: 0 },
  input: { ...StyleSheet.absoluteFillObject, outlineStyle: 'solid', outlineWidth: 0, textAlignVertical: 'top' },
});
