import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNavigateBack } from '@/hooks/common/useNavigateBack';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { brandColors } from '@/lib/colors';
import { MAX_HEADER_FONT_SCALE, radii, spacing } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, subtitle, hasBackButton = false, leading, trailing }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigateBack = useNavigateBack();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + spacing.md }]}>
      {hasBackButton && (
        <IconButton
          icon="chevron-back"
          size={26}
          color={brandColors.white}
          accessibilityLabel={t('common.back')}
          onPress={navigateBack}
          style={styles.backButton}
        />
      )}
      {leading}
      <View style={styles.titles}>
        <Text
          role="heading"
          size="title"
          weight="bold"
          color={brandColors.white}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="small" color={brandColors.white} numberOfLines={2} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
    backgroundColor: colors.header,
  },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.md },
  titles: { flex: 1, minHeight: 46, justifyContent: 'center' },
}));
