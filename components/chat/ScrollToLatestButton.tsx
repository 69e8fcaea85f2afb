import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles, useTheme } from '@/hooks/common/useTheme';
import { MIN_TOUCH_SIZE, radii, spacing, TRANSITION_MS } from '@/lib/theme';

interface ScrollToLatestButtonProps {
  newMessageCount: number;
  onPress: () => void;
}

export function ScrollToLatestButton({ newMessageCount, onPress }: ScrollToLatestButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onAccent } = useTheme().colors;
  const label = newMessageCount > 0 ? t('chat.newMessages', { count: newMessageCount }) : undefined;
  return (
    <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={styles.position}>
      <Touchable aria-label={label ?? t('chat.scrollToLatest')} onPress={onPress} style={styles.button}>
        <Icon name="arrow-down" color={onAccent} />
        {label !== undefined && (
          <Text size="small" weight="bold" color={onAccent} style={styles.label}>
            {label}
          </Text>
        )}
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px ${colors.floatingShadow}`,
  },
  label: { paddingHorizontal: spacing.xs },
}));
