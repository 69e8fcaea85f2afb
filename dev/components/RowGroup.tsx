import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSystemColors } from './useSystemColors';

interface RowGroupProps {
  children: ReactNode;
}

export function RowGroup({ children }: RowGroupProps): ReactElement {
  return <View style={[styles.group, { backgroundColor: useSystemColors().border }]}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: StyleSheet.hairlineWidth, borderRadius: 12, overflow: 'hidden' },
});
