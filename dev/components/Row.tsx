import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSystemColors } from './useSystemColors';

export type RowIcon = ComponentProps<typeof Ionicons>['name'];

export const ROW_TEXT_STYLE = { flex: 1, paddingVertical: 12, fontSize: 16 } as const;

interface RowProps {
  icon: RowIcon;
  children: ReactNode;
}

export function Row({ icon, children }: RowProps): ReactElement {
  const colors = useSystemColors();
  return (
    <View style={[styles.row, { backgroundColor: colors.row }]}>
      <Ionicons aria-hidden name={icon} size={22} color={colors.link} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48, paddingHorizontal: 14 },
});
