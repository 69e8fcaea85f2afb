import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/hooks/common/useTheme';
import { radii, spacing } from '@/lib/theme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  if (onPress) return <Touchable onPress={onPress} style={[styles.card, style]} {...props} />;
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
}));
