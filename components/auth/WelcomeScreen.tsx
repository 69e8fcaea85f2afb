import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { brandColors, levelColors } from '@/lib/colors';
import { radii, spacing } from '@/lib/theme';

import { BrandScreen } from './BrandScreen';

interface WelcomeScreenProps {
  onAcceptPress: () => void;
}

export function WelcomeScreen({ onAcceptPress }: WelcomeScreenProps): ReactElement {
  const { t } = useTranslation();
  const points: { icon: IconName; color: string; title: string; message: string }[] = [
    { icon: 'pulse', color: brandColors.mint, ...t('auth.welcome.live', { returnObjects: true }) },
    {
      icon: 'information-circle',
      color: brandColors.lavender,
      title: t('auth.welcome.disclaimerTitle'),
      message: t('common.disclaimer'),
    },
    { icon: 'warning', color: levelColors[2], ...t('auth.welcome.safety', { returnObjects: true }) },
  ];
  return (
    <BrandScreen
      tagline={t('auth.welcome.tagline')}
      footer={<Button label={t('auth.welcome.accept')} onPress={onAcceptPress} />}
    >
      <View style={styles.points}>
        {points.map(({ icon, color, title, message }) => (
          <View key={icon} accessible style={styles.point}>
            <Icon name={icon} size={24} color={color} />
            <View style={styles.texts}>
              <Text weight="bold" color={brandColors.white}>
                {title}
              </Text>
              <Text size="small" color={brandColors.lavender}>
                {message}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  points: { gap: spacing.lg, padding: spacing.lg, borderRadius: radii.panel, backgroundColor: brandColors.scrim },
  point: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
