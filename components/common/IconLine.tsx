import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconLineProps {
  icon: IconName;
  children: string;
}

/** One fact in a card, led by an icon. */
export function IconLine({ icon, children }: IconLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} />
      <Text style={styles.text}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
