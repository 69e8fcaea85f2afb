import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/hooks/useTheme';
import { useCurrentToast, useToast } from '@/hooks/useToast';
import { radii, spacing, TRANSITION_MS } from '@/lib/theme';

import { Notice } from './Notice';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;

/** Below the header, where a toast covers neither Back, nor a footer, nor the keyboard. */
const HEADER_CLEARANCE = 78;

const TOAST_STYLES = {
  info: { tone: 'inverse', icon: 'information-circle' },
  success: { tone: 'inverse', icon: 'checkmark-circle' },
  alert: { tone: 'inverse', icon: 'notifications' },
  error: { tone: 'danger', icon: 'alert-circle' },
} as const;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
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
    <View style={[styles.position, { top: top + HEADER_CLEARANCE }, !action && styles.passive]}>
      <Animated.View key={toast.id} entering={FadeInUp.duration(TRANSITION_MS)}>
        <Notice
          {...TOAST_STYLES[toast.type]}
          message={toast.message}
          action={action && { label: action.label, onPress: handleAction }}
          isAnnounced
          style={styles.toast}
        />
      </Animated.View>
    </View>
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
