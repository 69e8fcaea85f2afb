import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Row, ROW_TEXT_STYLE, type RowIcon } from './Row';
import { useSystemColors } from './useSystemColors';

interface InputRowProps extends TextInputProps {
  icon: RowIcon;
  label: string;
}

export function InputRow({ icon, label, ...inputProps }: InputRowProps): ReactElement {
  const colors = useSystemColors();
  return (
    <Row icon={icon}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.hint}
        style={[ROW_TEXT_STYLE, styles.input, { color: colors.text }]}
        {...inputProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, paddingHorizontal: 0 },
});
