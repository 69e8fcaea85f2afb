import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, Text, TextInput, type TextInputProps, View } from 'react-native';

import { useSystemColors } from './useSystemColors';

interface RowProps {
  icon: ComponentProps<typeof Ionicons>['name'];
  label: string;
}

export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.group, { backgroundColor: useSystemColors().border }]}>{children}</View>;
}

function Row({ icon, children }: Pick<RowProps, 'icon'> & { children: ReactNode }): ReactElement {
  const colors = useSystemColors();
  return (
    <View style={[styles.row, { backgroundColor: colors.row }]}>
      <Ionicons aria-hidden name={icon} size={22} color={colors.link} />
      {children}
    </View>
  );
}

export function ActionRow({
  icon,
  label,
  detail,
  onPress,
}: RowProps & { detail?: string; onPress: () => void }): ReactElement {
  const colors = useSystemColors();
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} style={({ pressed }) => pressed && styles.pressed}>
      <Row icon={icon}>
        <Text style={[styles.label, { color: colors.text }]}>{label}</Text>
        {detail !== undefined && <Text style={[styles.detail, { color: colors.hint }]}>{detail}</Text>}
      </Row>
    </Pressable>
  );
}

export function SwitchRow({
  icon,
  label,
  ...switchProps
}: RowProps & { value: boolean; onValueChange: (value: boolean) => void }): ReactElement {
  return (
    <Row icon={icon}>
      <Text style={[styles.label, { color: useSystemColors().text }]}>{label}</Text>
      <Switch aria-label={label} {...switchProps} />
    </Row>
  );
}

export function InputRow({ icon, label, ...inputProps }: RowProps & TextInputProps): ReactElement {
  const colors = useSystemColors();
  return (
    <Row icon={icon}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.hint}
        style={[styles.label, styles.input, { color: colors.text }]}
        {...inputProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { gap: StyleSheet.hairlineWidth, borderRadius: 12, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48, paddingHorizontal: 14 },
  label: { flex: 1, paddingVertical: 12, fontSize: 16 },
  input: { minWidth: 0, paddingHorizontal: 0 },
  detail: { fontSize: 14 },
  pressed: { opacity: 0.7 },
});
