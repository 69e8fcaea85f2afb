import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useTheme } from '@/hooks/common/useTheme';
import { spacing } from '@/lib/theme';

interface PostCountProps {
  icon: 'heart' | 'heart-outline' | 'chatbubble-outline';
  count: number;
}

export function PostCount({ icon, count }: PostCountProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.count}>
      <Icon name={icon} size={16} color={icon === 'heart' ? colors.like : colors.textSecondary} />
      <Text size="caption" weight="semibold" tone="textSecondary">
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
