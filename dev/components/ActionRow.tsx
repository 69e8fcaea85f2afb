import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { Row, ROW_TEXT_STYLE, type RowIcon } from './Row';
import { useSystemColors } from './useSystemColors';

interface ActionRowProps {
  icon: RowIcon;
  label: string;
  detail?: string;
  onPress: () => void;
}

export function ActionRow({ icon, label, detail, onPress }: ActionRowProps): ReactElement {
  const colors = useSystemColors();
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} style={({ pressed }) => pressed && styles.pressed}>
      <Row icon={icon}>
        <Text style={[ROW_TEXT_STYLE, { color: colors.text }]}>{label}</Text>
        {detail !== undefined && <Text style={[styles.detail, { color: colors.hint }]}>{detail}</Text>}
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  detail: { fontSize: 14 },
  pressed: { opacity: 0.7 },
});
