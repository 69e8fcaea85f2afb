import { useEffect, type ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/hooks/common/useTheme';
import { useCurrentToast, useToast } from '@/hooks/common/useToast';
import { radii, spacing, TRANSITION_MS } from '@/lib/theme';

import { Notice } from './Notice';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;

/** Above a footer or the tab bar with its banner, and away from the status at the top of a screen. */
const FOOTER_CLEARANCE = 132;

const TOAST_STYLES = {
  info: { tone: 'inverse', icon: 'information-circle' },
  success: { tone: 'inverse', icon: 'checkmark-circle' },
  alert: { tone: 'inverse', icon: 'notifications' },
  error: { tone: 'danger', icon: 'alert-circle' },
} as const;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useCurrentToast();
  const { hideToast } = useToast();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { action } = toast;

  function handleAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView style={[styles.position, { bottom: bottom + FOOTER_CLEARANCE }, !action && styles.passive]}>
      <Animated.View key={toast.id} entering={FadeInDown.duration(TRANSITION_MS)}>
        <Notice
          {...TOAST_STYLES[toast.type]}
          message={toast.message}
          action={action && { label: action.label, onPress: handleAction }}
          isAnnounced
          style={styles.toast}
        />
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  passive: { pointerEvents: 'none' },
  // The border separates a navy toast from a navy card beneath it.
  toast: {
    minHeight: 48,
    borderWidth: 1.5,
    borderColor: colors.background,
    borderRadius: radii.card,
    boxShadow: `0 6px 20px ${colors.floatingShadow}`,
  },
}));
