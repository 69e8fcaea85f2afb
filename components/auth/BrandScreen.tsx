import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useIsNarrow } from '@/hooks/common/useIsNarrow';
import { AppLogo } from '@/icons/AppLogo';
import { LoopRoadBackdrop } from '@/icons/LoopRoadBackdrop';
import { brandColors } from '@/lib/colors';
import { spacing } from '@/lib/theme';

interface BrandScreenProps {
  tagline: string;
  onClosePress?: () => void;
  /** Shown at the bottom. */
  children: ReactNode;
  /** Stays on screen when the content scrolls. */
  footer?: ReactNode;
}

/** The navy frame of Welcome and Sign in. */
export function BrandScreen({ tagline, onClosePress, children, footer }: BrandScreenProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <LoopRoadBackdrop />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <AppLogo size={isNarrow ? 56 : 88} />
          <Text role="heading" size="display" weight="extraBold" color={brandColors.white}>
            {t('common.appName')}
          </Text>
          <Text size={isNarrow ? 'body' : 'large'} color={brandColors.lavender} align="center">
            {tagline}
          </Text>
        </View>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
      {onClosePress && (
        <IconButton
          icon="close"
          size={28}
          color={brandColors.white}
          accessibilityLabel={t('common.close')}
          onPress={onClosePress}
          style={[styles.close, { top: top + spacing.sm }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: brandColors.navy },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  footer: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  close: { position: 'absolute', right: spacing.md },
});
