import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenLink } from '@/hooks/common/useOpenLink';
import { useTheme } from '@/hooks/common/useTheme';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const OFFICIAL_RESTRICTIONS_URL = 'https://www.shutoko.jp/traffic/control/blockinfo/';

/** The disclaimer is fixed on screen, so it grows less than text that can scroll away. */
const MAX_TEXT_FONT_SCALE = 1.2;

/** The whole line is the link, which gives it a full touch target. */
export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const linkText = t('common.disclaimerLink');
  const [textBefore, textAfter] = t('common.disclaimer').split(linkText);
  return (
    <Touchable role="link" onPress={() => openLink(OFFICIAL_RESTRICTIONS_URL)} style={styles.row}>
      <Icon name="information-circle-outline" size={18} color={colors.textSecondary} />
      <Text size="caption" tone="textSecondary" maxFontSizeMultiplier={MAX_TEXT_FONT_SCALE} style={styles.text}>
        {textBefore}
        <Text
          size="caption"
          weight="bold"
          tone="accent"
          maxFontSizeMultiplier={MAX_TEXT_FONT_SCALE}
          style={styles.link}
        >
          {linkText}
        </Text>
        {textAfter}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  text: { flex: 1 },
  link: { textDecorationLine: 'underline' },
});
