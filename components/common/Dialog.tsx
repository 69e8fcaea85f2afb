import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlay } from '@/hooks/common/useOverlay';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { radii, spacing } from '@/lib/theme';

import { Button } from './Button';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Runs after the dialog has closed. */
  onConfirmPress: () => void;
  isDestructive?: boolean;
  /** Extra content between the message and the buttons. */
  children?: ReactNode;
}

/** A confirmation, to be passed to `openOverlay`. */
export function Dialog({
  title,
  message,
  confirmLabel,
  onConfirmPress,
  isDestructive = false,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { closeOverlay } = useOverlay();

  function handleConfirm(): void {
    closeOverlay();
    onConfirmPress();
  }

  return (
    <View style={[styles.position, { paddingBottom: bottom + spacing.xl }]}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text role="heading" size="title" weight="bold">
            {title}
          </Text>
          <Text tone="textSecondary">{message}</Text>
          {children}
          <View style={styles.actions}>
            <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={handleConfirm} />
            <Button label={t('common.cancel')} variant="plain" size="compact" onPress={closeOverlay} />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 380,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.xs, marginTop: spacing.md },
}));
