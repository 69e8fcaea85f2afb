import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { brandColors } from '@/lib/colors';
import { MIN_TOUCH_SIZE, radii } from '@/lib/theme';

interface SendButtonProps {
  disabled: boolean;
  isSending?: boolean;
  onPress?: () => void;
}

export function SendButton({ disabled, isSending = false, onPress }: SendButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('chat.send')}
      aria-busy={isSending}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      {isSending ? <ActivityIndicator color={brandColors.white} /> : <Icon name="send" color={brandColors.white} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: brandColors.violet,
  },
});
