import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import { RoadSignIllustration } from '@/icons/RoadSignIllustration';
import { brandColors } from '@/lib/colors';
import { spacing } from '@/lib/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  /** Drawn on the illustration's road sign. */
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <RoadSignIllustration colors={colors}>
        <Icon name={icon} size={34} color={brandColors.white} />
      </RoadSignIllustration>
      <Text role="heading" size="large" weight="bold" align="center" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.xl },
  title: { marginTop: spacing.md },
  action: { minWidth: 200, marginTop: spacing.lg },
});
