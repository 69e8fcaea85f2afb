import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useTheme } from '@/hooks/common/useTheme';
import type { ToneName } from '@/lib/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Where the message would be narrower than this at font scale 1, the action moves beneath it. */
const MIN_MESSAGE_WIDTH = 150;

interface NoticeProps {
  message: string;
  tone?: ToneName;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Whether a screen reader speaks the message at once. By default it does for the tone `danger`. */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An inline banner for a condition that lasts: offline, restricted, a denied permission or a failed save. */
export function Notice({
  message,
  tone = 'warning',
  icon = 'alert-circle',
  action,
  isAnnounced = tone === 'danger',
  style,
}: NoticeProps): ReactElement {
  const { background, label } = useTheme().colors.tones[tone];
  const { fontScale } = useWindowDimensions();
  useAnnouncement(isAnnounced ? message : undefined);
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: background }, style]}>
      <View style={[styles.content, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon name={icon} size={18} color={label} />
        <Text size="small" weight="bold" color={label} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text size="small" weight="extraBold" color={label} align="center" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  content: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1, paddingVertical: 10 },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
