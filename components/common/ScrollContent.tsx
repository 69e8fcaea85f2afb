import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type RefreshControlProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/lib/theme';

/** Leaves room under the focused field for its counter and for a footer that follows the keyboard. */
const KEYBOARD_CLEARANCE = 140;

interface ScrollContentProps {
  children: ReactNode;
  /** True when a tab bar or `Footer` below the content already covers the bottom safe area. */
  hasBottomBar?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** The scrolling body of a screen, with the standard margins. It keeps a focused field above the keyboard. */
export function ScrollContent({ children, hasBottomBar = false, refreshControl }: ScrollContentProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + (hasBottomBar ? 0 : bottom) }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.md },
});
