import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/hooks/common/useTheme';
import { radii, spacing } from '@/lib/theme';

interface FooterPanelProps {
  children: ReactNode;
}

/** The panel at the bottom of a screen. It stays above the home indicator, and leaves the keyboard to its parent. */
export function FooterPanel({ children }: FooterPanelProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 16px ${colors.shadow}`,
  },
}));
