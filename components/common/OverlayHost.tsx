import { usePathname } from 'expo-router';
import { Fragment, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '@/hooks/common/useHardwareBack';
import { useCurrentOverlay, useOverlay } from '@/hooks/common/useOverlay';
import { brandColors } from '@/lib/colors';
import { spacing, TRANSITION_MS } from '@/lib/theme';

interface OverlayHostProps {
  children: ReactNode;
}

/**
 * Shows the current sheet or dialog above `children`. It is a plain view, not a native modal: iOS drops a modal or a
 * system picker that is presented while another modal is being dismissed.
 */
export function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const overlay = useCurrentOverlay();
  const { closeOverlay } = useOverlay();
  const pathname = usePathname();
  const isOpen = overlay !== null;

  // A tapped alert or a link can navigate while an overlay is open.
  useEffect(() => closeOverlay(), [pathname, closeOverlay]);
  useHardwareBack(isOpen, closeOverlay);

  return (
    <>
      {/* A collapsible view is native only while it is hidden, so each overlay would re-parent the navigator. */}
      <View aria-hidden={isOpen} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {overlay && (
        <View accessibilityViewIsModal onAccessibilityEscape={closeOverlay} style={StyleSheet.absoluteFill}>
          <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: top + spacing.xl }]}>
            <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={styles.scrim}>
              <Pressable role="button" aria-label={t('common.close')} onPress={closeOverlay} style={styles.fill} />
            </Animated.View>
            <Fragment key={overlay.id}>{overlay.element}</Fragment>
          </KeyboardAvoidingView>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: brandColors.scrim },
});
